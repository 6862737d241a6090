import type { Membership, Profile, Role } from '../../src/api/api.generated';

export function createTestMembership(
  role: Role,
  overrides: Partial<Membership> = {},
): Membership {
  const isCustomer = role === 'customer';
  return {
    id: `membership-${role}`,
    role,
    customerId: isCustomer ? 'customer-1' : null,
    customerName: isCustomer ? 'The Anchor' : null,
    supplier: {
      id: 'supplier-1',
      name: 'Harbour Foods',
      timezone: 'Europe/London',
      contactEmail: 'office@harbour.example',
      contactPhone: '0117 496 0100',
      isVatRegistered: true,
    },
    sites: isCustomer
      ? [
          {
            id: 'site-1',
            name: 'The Anchor, Quayside',
            addressLines: ['3 Quay Street', 'Bristol'],
            postcode: 'BS1 4RW',
          },
        ]
      : [],
    ...overrides,
  };
}

export function createTestProfile(memberships: Membership[]): Profile {
  return {
    user: {
      id: 'user-1',
      email: 'user@test.example',
      displayName: 'Test User',
    },
    memberships,
  };
}
