import type { DemoCustomer, DemoMember } from '../demo-supplier.js';

/** A customer of both demo suppliers. */
export const PARK_ROW_HOTELS: Omit<DemoCustomer, 'priceListName'> = {
  name: 'Park Row Hotels',
  contactName: 'Helen Marsh',
  contactEmail: 'buyer@parkrow.example',
  contactPhone: '0117 496 0140',
  billingAddressLines: ['Accounts Office', '40 Park Row', 'Bristol'],
  billingPostcode: 'BS1 5LJ',
  paymentTermsDays: 45,
  notes: 'Accounts return any invoice that has no PO number.',
  sites: [
    {
      name: 'Park Row Hotel',
      addressLines: ['40 Park Row', 'Bristol'],
      postcode: 'BS1 5LJ',
      phone: '0117 496 0141',
      deliveryInstructions:
        'Loading bay on Woodland Road. Ring for the kitchen porter.',
    },
    {
      name: 'Park Row Townhouse',
      addressLines: ['9 Sion Hill', 'Clifton', 'Bristol'],
      postcode: 'BS8 4BA',
      phone: '0117 496 0142',
      deliveryInstructions: 'Basement steps, left of the front door.',
    },
  ],
};

export const PARK_ROW_BUYER: DemoMember = {
  email: 'buyer@parkrow.example',
  displayName: 'Helen Marsh',
  role: 'customer',
  customerName: PARK_ROW_HOTELS.name,
};
