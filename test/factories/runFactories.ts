import type { DriverRun, DriverStop } from '../../src/api/api.generated';

export function createTestDriverStop(
  number: number,
  overrides: Partial<DriverStop> = {},
): DriverStop {
  return {
    id: `stop-${number}`,
    status: 'pending',
    completedAt: null,
    comment: '',
    recipientName: '',
    signaturePath: null,
    site: {
      name: `Site ${number}`,
      customerName: `Site ${number}`,
      addressLines: [`${number} Mill Lane`, 'Bristol'],
      postcode: 'BS1 6QA',
      phone: '0117 496 0123',
      lat: null,
      lng: null,
      deliveryInstructions: 'Side door in the yard.',
    },
    orderNumber: 1000 + number,
    orderNote: '',
    isApproved: true,
    lines: [
      {
        id: `line-${number}`,
        name: 'Whole milk',
        unit: 'bottle',
        packSize: '2 l',
        categoryIcon: 'dairy',
        soldByWeight: false,
        approvedQty: 3,
        actualWeightKg: null,
        deliveredQty: null,
      },
    ],
    conflict: null,
    ...overrides,
  };
}

/** Returns today's run, in progress, with `stopCount` pending stops. */
export function createTestDriverRun(
  stopCount: number,
  overrides: Partial<DriverRun> = {},
): DriverRun {
  return {
    id: 'run-1',
    name: 'Harbour run',
    date: '2027-01-11',
    status: 'in_progress',
    startedAt: '2027-01-11T20:00:00.000+00:00',
    stops: Array.from({ length: stopCount }, (_, index) =>
      createTestDriverStop(index + 1),
    ),
    ...overrides,
  };
}
