import type { ReactNode } from 'react';
import {
  type SupplierUser,
  useUpdateMembershipMutation,
} from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import {
  ActionBar,
  Button,
  useDialogs,
  useToast,
} from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';

const DISABLE_MESSAGES = {
  self: 'You lose access at once. Only another member of staff can enable you again.',
  customer: 'They lose access at once. Their orders are kept.',
  staff: 'They lose access at once. You can enable it again later.',
  driver:
    'They lose access at once, so give any planned runs to another driver.',
};

export function MembershipActions({ user }: { user: SupplierUser }): ReactNode {
  const dialogs = useDialogs();
  const showToast = useToast();
  const isSelf = useActiveContext().membership.id === user.id;
  const [updateMembership, { error, isLoading }] =
    useUpdateMembershipMutation();

  async function setActive(active: boolean): Promise<void> {
    const result = await updateMembership({
      id: user.id,
      membershipRequest: { active },
    });
    if (!result.error) {
      showToast(active ? 'Access enabled' : 'Access disabled');
    }
  }

  async function handleDisable(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Disable ${isSelf ? 'your own access' : user.displayName}?`,
      message: DISABLE_MESSAGES[isSelf ? 'self' : user.role],
      confirmLabel: 'Disable',
      isDestructive: true,
    });
    if (isConfirmed) {
      await setActive(false);
    }
  }

  return (
    <>
      <ErrorBanner error={error} />
      <ActionBar>
        {user.status === 'active' ? (
          <Button
            label="Disable access"
            variant="danger"
            fill
            isLoading={isLoading}
            onPress={handleDisable}
          />
        ) : (
          <Button
            label="Enable access"
            fill
            isLoading={isLoading}
            onPress={() => setActive(true)}
          />
        )}
      </ActionBar>
    </>
  );
}
