import { v4 as generateId } from 'uuid';
import type { Order, OrderLine } from '../../src/api/api.generated';
import {
  calculateLineAmounts,
  calculateTotals,
} from '../../src/domain/lineAmounts';

export function createTestLine(overrides: Partial<OrderLine> = {}): OrderLine {
  const line = {
    id: generateId(),
    productId: generateId(),
    name: 'Whole milk',
    sku: 'DA-001',
    unit: 'bottle',
    packSize: '',
    categoryIcon: 'dairy' as const,
    photoStoragePath: null,
    soldByWeight: false,
    nominalWeightKg: null,
    vatRate: 0,
    unitPriceMinor: 168,
    orderedQty: 2,
    approvedQty: null,
    actualWeightKg: null,
    deliveredQty: null,
    isShort: false,
    note: '',
    batchReference: '',
    substitutesProductId: null,
    ...overrides,
  };
  return { ...calculateLineAmounts(line), ...line };
}

/** Returns 2 packs of about 1 kg at £8.00 per kg. */
export function createWeighedLine(
  overrides: Partial<OrderLine> = {},
): OrderLine {
  return createTestLine({
    name: 'Beef mince',
    sku: 'ME-001',
    unit: 'pack',
    categoryIcon: 'meat',
    soldByWeight: true,
    nominalWeightKg: 1,
    unitPriceMinor: 800,
    ...overrides,
  });
}

export function createTestOrder(overrides: Partial<Order> = {}): Order {
  const lines = overrides.lines ?? [createTestLine()];
  return {
    id: generateId(),
    number: 1001,
    version: 1,
    status: 'open',
    allowedActions: ['edit', 'cancel'],
    customerId: 'customer-1',
    customerName: 'The Anchor',
    siteId: 'site-1',
    siteName: 'The Anchor, Quayside',
    deliveryDate: '2027-01-12',
    cutoffAt: '2027-01-11T22:00:00.000+00:00',
    note: '',
    poReference: '',
    cancelReason: null,
    repeatedFromId: null,
    lines,
    lineCount: lines.length,
    shortLineCount: 0,
    events: [],
    documents: [],
    runPosition: null,
    lastDeliveryAttempt: null,
    ...calculateTotals(lines),
    ...overrides,
  };
}
