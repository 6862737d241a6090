import type { DemoRoute } from '../demo-supplier.js';

export const HARBOUR_ROUTES: DemoRoute[] = [
  {
    name: 'Harbour run',
    driverEmail: 'driver@harbour.example',
    stops: [
      {
        siteName: 'Corn Street Deli',
        quantityBySku: {
          'CH-001': 1,
          'BA-005': 3,
          'VE-008': 1,
          'CH-002': 2,
          'FI-007': 2,
          'KI-004': 1,
        },
      },
      {
        siteName: 'The Wharf Kitchen',
        quantityBySku: {
          'FI-002': 4,
          'FI-009': 2,
          'VE-002': 3,
          'FI-001': 2,
          'DA-003': 2,
          'FR-001': 1,
          'HE-001': 6,
        },
      },
      {
        siteName: 'Mill Lane Café',
        quantityBySku: { 'DA-001': 8, 'DA-009': 3, 'BA-001': 2 },
      },
      {
        siteName: 'Park Row Hotel',
        poPrefix: 'PRH',
        quantityBySku: {
          'DA-009': 6,
          'ME-009': 3,
          'ME-011': 2,
          'DA-001': 18,
          'BA-001': 3,
          'FI-007': 3,
          'ME-002': 1,
          'DA-004': 2,
          'FR-006': 2,
          'VE-017': 2,
          'DR-001': 4,
          'KI-001': 2,
        },
      },
      {
        siteName: 'The Anchor, Quayside',
        note: 'Skin on and pin-boned, please.',
        quantityBySku: {
          'ME-001': 2,
          'FI-001': 1,
          'DA-001': 12,
          'DA-009': 3,
          'VE-001': 1,
          'BA-001': 1,
          'FR-001': 1,
          'ME-015': 2,
          'DR-001': 2,
        },
      },
      {
        siteName: 'Redcliffe Bakehouse',
        quantityBySku: {
          'PA-001': 4,
          'DA-007': 40,
          'DA-009': 5,
          'PA-003': 2,
          'FR-003': 1,
          'PA-016': 1,
        },
      },
      {
        siteName: 'Saffron House',
        quantityBySku: {
          'ME-015': 4,
          'ME-006': 2,
          'VE-005': 2,
          'PA-004': 1,
          'HE-003': 10,
          'VE-019': 1.5,
        },
      },
      {
        siteName: 'Totterdown Canteen',
        quantityBySku: {
          'PA-013': 6,
          'ME-008': 1,
          'DA-004': 2,
          'VE-022': 5,
          'VE-001': 1,
        },
      },
    ],
  },
  {
    name: 'Clifton run',
    driverEmail: 'driver2@harbour.example',
    awaitsReviewToday: true,
    stops: [
      {
        siteName: 'The Clifton Grill',
        note: 'The largest sirloin you have, please.',
        quantityBySku: {
          'ME-002': 1,
          'ME-001': 6,
          'FI-001': 2,
          'FZ-001': 3,
          'BA-006': 1,
          'KI-005': 2,
        },
      },
      {
        siteName: 'Park Row Townhouse',
        poPrefix: 'PRT',
        quantityBySku: {
          'FI-001': 1,
          'DA-001': 6,
          'DA-009': 2,
          'BA-001': 1,
          'FR-007': 6,
        },
      },
      {
        siteName: 'Gorge View Care Home',
        quantityBySku: {
          'ME-001': 5,
          'FI-003': 3.5,
          'DA-001': 20,
          'VE-002': 1,
          'BA-004': 8,
          'FZ-003': 1,
        },
      },
      {
        siteName: 'Little Acorns Nursery',
        quantityBySku: { 'DA-001': 10, 'FR-005': 4, 'FR-004': 3, 'VE-010': 1 },
      },
    ],
  },
];
