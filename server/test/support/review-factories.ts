import Big from 'big.js';
import type { Order } from '../../src/orders/orders.dto.js';
import type { LineEdit } from '../../src/review/review.dto.js';
import { createClosedOrder } from './order-factories.js';
import type { TestTenant } from './tenant-factories.js';
import { getSuccessBody } from './test-client.js';

export function sendApproval(
  tenant: TestTenant,
  { id, version }: Pick<Order, 'id' | 'version'>,
  lines: LineEdit[] = [],
) {
  return tenant.staff.post(`/orders/${id}/approve`, { version, lines });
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
  const nominalWeights = order.lines
    .filter(line => line.soldByWeight)
    .map(({ productId, orderedQty, nominalWeightKg }) => ({
      productId,
      actualWeightKg: Big(orderedQty)
        .times(nominalWeightKg ?? 1)
        .round(3)
        .toNumber(),
    }));
  return getSuccessBody(
    sendApproval(tenant, order, [...nominalWeights, ...lineEdits]),
  );
}
