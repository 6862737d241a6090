import type { Role } from '../api/api.generated';

export const ROLE_LABELS: Record<Role, string> = {
  customer: 'Customer',
  staff: 'Staff',
  driver: 'Driver',
};
