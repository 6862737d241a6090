import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import {
  type SupplierUser,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
} from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import {
  ActionBar,
  Button,
  useDialogs,
  useToast,
} from '../../../design-system';

export function InvitationActions({
  user: { id, email },
}: {
  user: SupplierUser;
}): ReactNode {
  const dialogs = useDialogs();
  const showToast = useToast();
  const [resendInvitation, resendState] = useResendInvitationMutation();
  const [revokeInvitation, revokeState] = useRevokeInvitationMutation();

  async function handleResend(): Promise<void> {
    revokeState.reset();
    const { error } = await resendInvitation({ id });
    if (!error) {
      showToast('A new code is on its way');
    }
  }

  async function handleRevoke(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Revoke this invitation?',
      message: `The code sent to ${email} will stop working.`,
      confirmLabel: 'Revoke invitation',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    resendState.reset();
    const { error } = await revokeInvitation({ id });
    if (!error) {
      showToast('Invitation revoked');
    }
  }

  return (
    <>
      <ErrorBanner error={resendState.error ?? revokeState.error} />
      <ActionBar>
        <Button
          label="Revoke"
          variant="danger"
          fill
          isLoading={revokeState.isLoading}
          onPress={handleRevoke}
        />
        <Button
          label="Resend"
          icon={Send}
          fill
          isLoading={resendState.isLoading}
          onPress={handleResend}
        />
      </ActionBar>
    </>
  );
}
