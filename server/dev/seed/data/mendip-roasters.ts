import { getDemoId } from '../demo-ids.js';
import { readDemoProducts } from '../demo-products.js';
import type { DemoSupplier } from '../demo-supplier.js';
import { PARK_ROW_BUYER, PARK_ROW_HOTELS } from './park-row-hotels.js';

export const MENDIP_ROASTERS: DemoSupplier = {
  id: getDemoId('supplier', 'Mendip Roasters'),
  details: {
    name: 'Mendip Roasters',
    addressLines: ['The Old Cider Barn', 'Bath Road', 'Wells'],
    postcode: 'BA5 3LQ',
    contactEmail: 'hello@mendip.example',
    contactPhone: '01632 960210',
    vatNumber: 'GB999999681',
    paymentDetails:
      'Mendip Roasters Ltd, sort code 00-00-00, account 87654321.',
    defaultCutoffTime: '16:00',
    defaultPaymentTermsDays: 14,
    invoicePrefix: 'MR-',
  },
  weeklyPattern: [2, 5].map(weekday => ({
    weekday,
    cutoffTime: '16:00',
    cutoffDaysBefore: 1,
  })),
  categories: [
    { name: 'Coffee', icon: 'coffee' },
    { name: 'Tea and chocolate', icon: 'drinks' },
    { name: 'Counter', icon: 'sweets' },
  ],
  products: readDemoProducts('mendip-products.csv'),
  priceLists: [{ name: 'Wholesale', percentOfBasePrice: 100 }],
  offers: [{ sku: '0102', priceMinor: 1950, dayOffsets: [-5, 9] }],
  customers: [{ ...PARK_ROW_HOTELS, priceListName: 'Wholesale' }],
  routes: [
    {
      name: 'Bristol run',
      driverEmail: 'driver@mendip.example',
      stops: [
        {
          siteName: 'Park Row Hotel',
          poPrefix: 'PRH',
          quantityBySku: {
            '0101': 8,
            '0201': 2,
            '0104': 1,
            '0103': 2,
            '0302': 2,
          },
        },
        {
          siteName: 'Park Row Townhouse',
          poPrefix: 'PRT',
          quantityBySku: { '0101': 3, '0102': 1, '0202': 1, '0204': 1 },
        },
      ],
    },
  ],
  standingOrders: [],
  problems: [],
  members: [
    { email: 'staff@mendip.example', displayName: 'Owen Price', role: 'staff' },
    {
      email: 'driver@mendip.example',
      displayName: 'Jess Coombes',
      role: 'driver',
    },
    PARK_ROW_BUYER,
  ],
};
