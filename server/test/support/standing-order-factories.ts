import type { StandingOrder } from '../../src/standing-orders/standing-orders.dto.js';
import { createOrderRequest } from './order-factories.js';
import { createTestTenant, type TestTenant } from './tenant-factories.js';
import { getSuccessBody } from './test-client.js';
import type { TestServer } from './test-server.js';

export const [TUESDAY, WEDNESDAY, FRIDAY] = [2, 3, 5];
export const WEDNESDAY_DATE = '2027-01-13';

/** Returns a body for POST /standing-orders. Its Wednesday delivery is not yet due at NOW. */
export function createStandingOrderRequest(
  tenant: TestTenant,
  overrides: Record<string, unknown> = {},
) {
  return createOrderRequest(tenant, {
    deliveryDate: undefined,
    weekdays: [WEDNESDAY],
    ...overrides,
  });
}

export async function sendStandingOrderRequest(
  tenant: TestTenant,
  overrides: Record<string, unknown> = {},
) {
  return tenant.customer.post(
    '/standing-orders',
    await createStandingOrderRequest(tenant, overrides),
  );
}

export function createStandingOrder(
  tenant: TestTenant,
  overrides: Record<string, unknown> = {},
): Promise<StandingOrder> {
  return getSuccessBody(sendStandingOrderRequest(tenant, overrides));
}

export async function listStandingOrders({
  customer,
  siteId,
}: TestTenant): Promise<StandingOrder[]> {
  const { items } = await getSuccessBody(
    customer.get(`/standing-orders?siteId=${siteId}`),
  );
  return items;
}

export async function createTenantWithStandingOrder(
  server: TestServer,
  overrides = {},
) {
  const tenant = await createTestTenant(server);
  const { id } = await createStandingOrder(tenant, overrides);
  return { ...tenant, url: `/standing-orders/${id}` };
}

export async function listOrders({ staff }: TestTenant) {
  return (await staff.get('/orders')).body.items;
}

export async function listOccurrences(tenant: TestTenant) {
  return (await listStandingOrders(tenant))[0].occurrences;
}
