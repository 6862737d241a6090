import type {
  DriverRun,
  DriverStop,
  Run,
  RunPlan,
  RunStop,
  UnassignedOrder,
} from '../../src/api/api.generated';

const PENDING_STOP = {
  status: 'pending',
  completedAt: null,
  comment: '',
  recipientName: '',
  signaturePath: null,
} as const;

export function createTestDriverStop(
  number: number,
  overrides: Partial<DriverStop> = {},
): DriverStop {
  return {
    id: `stop-${number}`,
    ...PENDING_STOP,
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
        photoStoragePath: null,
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

export function createTestRunOrder(
  number: number,
  overrides: Partial<UnassignedOrder> = {},
): UnassignedOrder {
  return {
    id: `order-${number}`,
    number: 1000 + number,
    status: 'approved',
    deliveryDate: '2027-01-11',
    lineCount: 1,
    customerName: `Site ${number}`,
    siteId: `site-${number}`,
    siteName: `Site ${number}`,
    postcode: 'BS1 6QA',
    skipReason: null,
    ...overrides,
  };
}

export function createTestRunStop(
  number: number,
  overrides: Partial<RunStop> = {},
): RunStop {
  return {
    id: `stop-${number}`,
    orderId: `order-${number}`,
    order: createTestRunOrder(number),
    ...PENDING_STOP,
    shortages: [],
    ...overrides,
  };
}

export function createTestRun(overrides: Partial<Run> = {}): Run {
  return {
    id: 'run-1',
    revision: 'revision-1',
    name: 'Harbour run',
    date: '2027-01-11',
    status: 'planned',
    startedAt: null,
    driverId: 'driver-1',
    driverName: 'Dan Price',
    stops: [createTestRunStop(1), createTestRunStop(2)],
    ...overrides,
  };
}

export function createTestRunPlan(overrides: Partial<RunPlan> = {}): RunPlan {
  return {
    date: '2027-01-11',
    runs: [createTestRun()],
    unassignedOrders: [],
    drivers: [
      { id: 'driver-1', name: 'Dan Price' },
      { id: 'driver-2', name: 'Ola Nowak' },
    ],
    previousPlanDate: null,
    ...overrides,
  };
}
