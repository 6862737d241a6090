import type {
  CreditableLine,
  DocumentSummary,
  Order,
  ProblemReport,
} from '../../src/api/api.generated';
import { createTestLine } from './orderFactories';

export function createTestInvoice(
  overrides: Partial<DocumentSummary> = {},
): DocumentSummary {
  return {
    id: 'invoice-1',
    kind: 'invoice',
    reference: 'INV-0001',
    orderId: 'order-1',
    orderNumber: 1001,
    deliveryDate: '2027-01-08',
    siteName: 'The Anchor, Quayside',
    issueDate: '2027-01-08',
    dueDate: '2027-02-07',
    totalMinor: 336,
    createdAt: '2027-01-08T07:00:00.000+00:00',
    ...overrides,
  };
}

export function createTestDeliveryNote(): DocumentSummary {
  return createTestInvoice({
    id: 'note-1',
    kind: 'delivery_note',
    reference: 'DN-1001',
    dueDate: null,
    totalMinor: null,
  });
}

/** Overrides that make a test order delivered and invoiced. */
export const INVOICED_ORDER: Partial<Order> = {
  id: 'order-1',
  status: 'delivered',
  allowedActions: ['repeat'],
  documents: [createTestDeliveryNote(), createTestInvoice()],
};

/** Returns 2 invoiced bottles at £1.68, none of them credited. */
export function createCreditableLine(
  overrides: Partial<CreditableLine> = {},
): CreditableLine {
  return {
    ...createTestLine({ productId: 'milk', approvedQty: 2 }),
    invoicedQty: 2,
    creditedQty: 0,
    pendingQty: 0,
    availableQty: 2,
    ...overrides,
  };
}

/** Returns an open report of 1 damaged bottle. */
export function createTestReport(
  overrides: Partial<ProblemReport> = {},
): ProblemReport {
  return {
    id: 'report-1',
    status: 'open',
    isRaisedByStaff: false,
    reportedAt: '2027-01-11T09:00:00.000+00:00',
    orderId: 'order-1',
    orderNumber: 1001,
    deliveryDate: '2027-01-11',
    customerName: 'The Anchor',
    siteName: 'The Anchor, Quayside',
    productNames: ['Whole milk'],
    creditNote: null,
    note: '',
    response: '',
    resolvedAt: null,
    lines: [
      {
        ...createCreditableLine(),
        reason: 'damaged',
        reportedQty: 1,
        acceptedQty: null,
      },
    ],
    ...overrides,
  };
}
