import type { SupplierUser } from '../../../api/api.generated';
import { isInvitation } from './userStatuses';

export interface UserFilter {
  label: string;
  emptyTitle: string;
  /** Replaces the prompt to invite someone. */
  emptyMessage?: string;
  includesUser: (user: SupplierUser) => boolean;
}

export const USER_FILTERS: UserFilter[] = [
  { label: 'All', emptyTitle: 'No users yet', includesUser: () => true },
  {
    label: 'Invited',
    emptyTitle: 'No invitations waiting',
    includesUser: isInvitation,
  },
  {
    label: 'Customers',
    emptyTitle: 'No customer users yet',
    includesUser: ({ role }) => role === 'customer',
  },
  {
    label: 'Staff',
    emptyTitle: 'No staff yet',
    includesUser: ({ role }) => role === 'staff',
  },
  {
    label: 'Drivers',
    emptyTitle: 'No drivers yet',
    includesUser: ({ role }) => role === 'driver',
  },
  {
    label: 'Disabled',
    emptyTitle: 'No disabled accounts',
    emptyMessage: 'Users appear here when you disable their access.',
    includesUser: ({ status }) => status === 'disabled',
  },
];

export function getSearchableText({
  displayName,
  email,
  customerName,
}: SupplierUser): string {
  return [displayName, email, customerName].join(' ');
}
