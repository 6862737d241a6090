import { randomUUID } from 'node:crypto';
import type { ProblemReport } from '../../src/credits/credits.dto.js';
import type { DocumentKind } from '../../src/database/tables.generated.js';
import type { Order } from '../../src/orders/orders.dto.js';
import { createRequestedLine } from './order-factories.js';
import { readPdfText } from './pdf-text.js';
import { createTestProduct } from './product-factories.js';
import { createDeliveredOrder, fetchOrder } from './run-factories.js';
import type { TestTenant } from './tenant-factories.js';
import { getSuccessBody, type TestClient } from './test-client.js';

/** Downloads the order's current document of `kind`, as the customer. */
export async function downloadDocument(
  tenant: TestTenant,
  order: { id: string },
  kind: DocumentKind,
): Promise<Buffer> {
  const { documents } = await fetchOrder(tenant, order);
  const document = documents.find(candidate => candidate.kind === kind);
  return getSuccessBody(tenant.customer.get(`/documents/${document?.id}`));
}

export async function readDocumentText(
  tenant: TestTenant,
  order: { id: string },
  kind: DocumentKind,
) {
  return readPdfText(await downloadDocument(tenant, order, kind));
}

/** Returns `lineCount` requested lines, each for a new product. */
export async function createRequestedLines(
  tenant: TestTenant,
  lineCount: number,
) {
  const products = await Promise.all(
    Array.from({ length: lineCount }, () => createTestProduct(tenant)),
  );
  return products.map(product => createRequestedLine(product));
}

/** Returns a body that reports `reportedQty` of the order's first line as damaged. */
export function createReportRequest(order: Order, reportedQty = 1) {
  return {
    clientId: randomUUID(),
    lines: [
      { productId: order.lines[0].productId, reason: 'damaged', reportedQty },
    ],
  };
}

/** Reports a problem when `client` is a customer, and raises a credit when it is staff. */
export function sendReport(
  client: TestClient,
  order: Order,
  reportedQty = 1,
  overrides: Record<string, unknown> = {},
) {
  return client.post(`/orders/${order.id}/problem-reports`, {
    ...createReportRequest(order, reportedQty),
    ...overrides,
  });
}

/** Reports the first line of `order`, or of a new delivered order of 2 bottles at £1.68. */
export async function createOpenReport(
  tenant: TestTenant,
  order?: Order,
  reportedQty = 1,
): Promise<ProblemReport> {
  return getSuccessBody(
    sendReport(
      tenant.customer,
      order ?? (await createDeliveredOrder(tenant)),
      reportedQty,
    ),
  );
}
