import type { Customer, CustomerSite } from '../../src/api/api.generated';

export function createTestSite(
  overrides: Partial<CustomerSite> = {},
): CustomerSite {
  return {
    id: 'site-1',
    revision: 'revision-1',
    name: 'Quayside',
    addressLines: ['3 Quay Street', 'Bristol'],
    postcode: 'BS1 4RW',
    phone: '',
    deliveryInstructions: '',
    lat: null,
    lng: null,
    archived: false,
    hasOrders: true,
    ...overrides,
  };
}

export function createTestCustomer(
  overrides: Partial<Customer> = {},
): Customer {
  return {
    id: 'customer-1',
    revision: 'revision-1',
    name: 'The Anchor',
    contactName: 'Sam Reed',
    contactEmail: 'chef@anchor.example',
    contactPhone: '0117 496 0111',
    priceListId: 'price-list-1',
    priceListName: 'Standard',
    notes: '',
    billingAddressLines: [],
    billingPostcode: '',
    paymentTermsDays: null,
    defaultPaymentTermsDays: 30,
    minimumOrderMinor: 0,
    deliveryWeekdays: null,
    onHold: false,
    archived: false,
    siteCount: 1,
    orderCount: 1,
    lastDeliveryDate: null,
    sites: [createTestSite()],
    users: [],
    ...overrides,
  };
}
