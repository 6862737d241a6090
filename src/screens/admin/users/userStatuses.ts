import type { SupplierUser } from '../../../api/api.generated';
import type { Tone } from '../../../design-system';

export const USER_STATUSES: Record<
  SupplierUser['status'],
  { label: string; tone: Tone; explanation?: string }
> = {
  active: { label: 'Active', tone: 'success' },
  disabled: {
    label: 'Disabled',
    tone: 'danger',
    explanation: 'They can’t use this account until you enable it again.',
  },
  sending: {
    label: 'Sending',
    tone: 'brand',
    explanation: 'The email is waiting to be sent. Dawnrun keeps trying.',
  },
  invited: {
    label: 'Invited',
    tone: 'warning',
    explanation: 'Waiting for them to enter the code from their email.',
  },
  expired: {
    label: 'Expired',
    tone: 'danger',
    explanation:
      'The code has expired. Resend the invitation to email a new one.',
  },
};

export function isInvitation({ status }: SupplierUser): boolean {
  return status !== 'active' && status !== 'disabled';
}
