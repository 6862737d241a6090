import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import {
  Button,
  useDialogs,
  useUnsavedChangesCheck,
} from '../../design-system';
import { formatCount } from '../../domain/quantities';
import { selectUnsentDeliveryCount } from '../../store/deliveryQueue/deliveryQueueSlice';
import { endSession } from '../../store/session/sessionThunks';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';

export function SignOutButton(): ReactNode {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const hasUnsavedChanges = useUnsavedChangesCheck();
  const unsentCount = useAppSelector(selectUnsentDeliveryCount);
  const isCustomer = useAppSelector(state =>
    state.session.memberships.some(({ role }) => role === 'customer'),
  );
  const question =
    unsentCount > 0
      ? {
          title: `${formatCount(unsentCount, 'delivery update')} not sent`,
          message:
            'What you recorded stays on this device, but can’t be sent until you sign in here again.',
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          message: isCustomer
            ? 'Your baskets are removed from this device. Orders you have placed are kept.'
            : 'You will need your password and a connection to sign in again.',
          confirmLabel: 'Yes, sign out',
        };

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      ...question,
      message: hasUnsavedChanges()
        ? `Your unsaved changes on another tab will be lost. ${question.message}`
        : question.message,
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(endSession());
    }
  }

  return (
    <Button
      label="Sign out"
      variant="danger"
      icon={LogOut}
      onPress={confirmSignOut}
    />
  );
}
