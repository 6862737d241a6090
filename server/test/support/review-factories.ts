import Big from 'big.js';
import type { Order } from '../../src/orders/orders.dto.js';
import type { LineEdit } from '../../src/review/review.dto.js';
import { createClosedOrder, createRequestedLine } from './order-factories.js';
import type { TestProduct } from './product-factories.js';
import type { TestTenant } from './tenant-factories.js';
import { getSuccessBody } from './test-client.js';

export function sendReview(
  tenant: TestTenant,
  { id, version }: Pick<Order, 'id' | 'version'>,
  lines: LineEdit[],
) {
  return tenant.staff.put(`/orders/${id}/review`, { version, lines });
}

export function sendApproval(
  tenant: TestTenant,
  { id, version }: Pick<Order, 'id' | 'version'>,
  lines: LineEdit[] = [],
) {
  return tenant.staff.post(`/orders/${id}/approve`, { version, lines });
}

export function createClosedOrderOf(
  tenant: TestTenant,
  product: TestProduct,
  orderedQty: number,
) {
  return createClosedOrder(tenant, {
    lines: [createRequestedLine(product, orderedQty)],
  });
}

/**
 * Places a closed order from `overrides` and approves it with `lineEdits`. A line that is sold by
 * weight gets its nominal weight unless `lineEdits` changes it.
 */
export async function createApprovedOrder(
  tenant: TestTenant,
  {
    lineEdits = [],
    ...overrides
  }: { lineEdits?: LineEdit[] } & Record<string, unknown> = {},
): Promise<Order> {
  const order = await createClosedOrder(tenant, overrides);
  const edits = order.lines.map(line => {
    const edit = lineEdits.find(
      ({ productId }) => productId === line.productId,
    );
    const nominalWeightKg = Big(edit?.approvedQty ?? line.orderedQty)
      .times(line.nominalWeightKg ?? 0)
      .round(3)
      .toNumber();
    return {
      productId: line.productId,
      actualWeightKg: nominalWeightKg || null,
      ...edit,
    };
  });
  const additions = lineEdits.filter(edit =>
    order.lines.every(line => line.productId !== edit.productId),
  );
  return getSuccessBody(sendApproval(tenant, order, [...edits, ...additions]));
}
