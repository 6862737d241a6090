import { randomUUID } from 'node:crypto';
import type { Order } from '../../src/orders/orders.dto.js';
import { createTestProduct, type TestProduct } from './product-factories.js';
import type { TestTenant } from './tenant-factories.js';
import { getSuccessBody } from './test-client.js';
import { DELIVERY_DATE, DELIVERY_MORNING } from './test-dates.js';

export function createRequestedLine(product: TestProduct, orderedQty = 1) {
  return {
    productId: product.id,
    orderedQty,
    unitPriceMinor: product.unitPriceMinor ?? 0,
  };
}

/** Returns a body for POST /orders; without `lines`, it orders a new product. */
export async function createOrderRequest(
  tenant: TestTenant,
  overrides: Record<string, unknown> = {},
) {
  return {
    clientId: randomUUID(),
    siteId: tenant.siteId,
    deliveryDate: DELIVERY_DATE,
    lines: overrides.lines ?? [
      createRequestedLine(await createTestProduct(tenant), 2),
    ],
    ...overrides,
  };
}

export async function sendOrderRequest(
  tenant: TestTenant,
  overrides: Record<string, unknown> = {},
) {
  return tenant.customer.post(
    '/orders',
    await createOrderRequest(tenant, overrides),
  );
}

export function createOpenOrder(
  tenant: TestTenant,
  overrides: Record<string, unknown> = {},
): Promise<Order> {
  return getSuccessBody(sendOrderRequest(tenant, overrides));
}

/** Moves the clock to DELIVERY_MORNING, when an order that staff place starts closed. */
export async function createClosedOrder(
  tenant: TestTenant,
  overrides: Record<string, unknown> = {},
): Promise<Order> {
  tenant.server.clock.setNow(DELIVERY_MORNING);
  return getSuccessBody(
    tenant.staff.post('/orders', await createOrderRequest(tenant, overrides)),
  );
}
