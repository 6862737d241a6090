import type { Role } from '../../../api/api.generated';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  customer: 'Orders for one business',
  staff: 'Has full access, including Admin',
  driver: 'Delivers their own runs',
};

export const ROLE_PERMISSIONS: Record<Role, string[]> = {
  customer: [
    'Order for every site of their business',
    'Track deliveries and report problems',
    'Open invoices and delivery notes',
  ],
  staff: [
    'Weigh and approve orders, and plan runs',
    'Change products, prices and customers',
    'Invite and disable users',
  ],
  driver: [
    'See their own runs, without prices',
    'Record deliveries and shortages',
  ],
};
