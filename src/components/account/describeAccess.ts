import type { Membership } from '../../api/api.generated';
import { ROLE_LABELS } from '../roleLabels';

/** Returns "Driver" or "Customer · The Anchor". */
export function describeAccess({
  role,
  customerName,
}: Pick<Membership, 'role' | 'customerName'>): string {
  return customerName
    ? `${ROLE_LABELS[role]} · ${customerName}`
    : ROLE_LABELS[role];
}
