import type { Role } from '../../../api/api.generated';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  customer: 'Orders for one business, at its prices',
  staff: 'Reviews orders and manages everything',
  driver: 'Delivers their own runs, and sees no prices',
};
