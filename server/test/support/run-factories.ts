import { randomUUID } from 'node:crypto';
import type { Order } from '../../src/orders/orders.dto.js';
import type { Run, RunPlan } from '../../src/runs/runs.dto.js';
import { createApprovedOrder } from './review-factories.js';
import type { TestTenant } from './tenant-factories.js';
import { getSuccessBody, type TestClient } from './test-client.js';
import { DELIVERY_DATE } from './test-dates.js';

/** A stop, with its order as the driver saw it. */
export interface TestStop {
  tenant: TestTenant;
  run: Run;
  stopId: string;
  order: Order;
}

type CompletionOverrides = Record<string, unknown> & {
  /** By line index; a line without one is delivered in full. */
  deliveredQuantities?: number[];
};

export function fetchOrder(
  tenant: TestTenant,
  { id }: { id: string },
): Promise<Order> {
  return getSuccessBody(tenant.staff.get(`/orders/${id}`));
}

export function fetchRunPlan(
  tenant: TestTenant,
  date = DELIVERY_DATE,
): Promise<RunPlan> {
  return getSuccessBody(tenant.staff.get(`/runs?date=${date}`));
}

export function createRunRequest(
  tenant: TestTenant,
  orders: Order[] = [],
  overrides: Record<string, unknown> = {},
) {
  return {
    date: orders[0]?.deliveryDate ?? DELIVERY_DATE,
    name: `Run ${randomUUID().slice(0, 8)}`,
    driverId: tenant.driver.membershipId,
    orderIds: orders.map(order => order.id),
    ...overrides,
  };
}

/** Creates a run for the tenant's driver with one stop for each of `orders`. */
export function createPlannedRun(
  tenant: TestTenant,
  orders: Order[] = [],
  overrides: Record<string, unknown> = {},
): Promise<Run> {
  return getSuccessBody(
    tenant.staff.post('/runs', createRunRequest(tenant, orders, overrides)),
  );
}

export function startRun(tenant: TestTenant, run: Run, body: object = {}) {
  return getSuccessBody(tenant.driver.post(`/runs/${run.id}/start`, body));
}

export async function createPlannedStops(
  tenant: TestTenant,
  orders: Order[],
): Promise<TestStop[]> {
  const run = await createPlannedRun(tenant, orders);
  return orders.map((order, index) => ({
    tenant,
    run,
    stopId: run.stops[index].id,
    order,
  }));
}

/** Puts `order`, or a new approved order, on a run of its own. */
export async function createPlannedStop(tenant: TestTenant, order?: Order) {
  const [stop] = await createPlannedStops(tenant, [
    order ?? (await createApprovedOrder(tenant)),
  ]);
  return stop;
}

/** As createPlannedStop, and starts the run. */
export async function createDispatchedStop(tenant: TestTenant, order?: Order) {
  const stop = await createPlannedStop(tenant, order);
  await startRun(tenant, stop.run);
  return stop;
}

/** Starts one run of `stopCount` new approved orders. */
export async function createDispatchedStops(
  tenant: TestTenant,
  stopCount: number,
) {
  const orders = [];
  for (let index = 0; index < stopCount; index += 1) {
    orders.push(await createApprovedOrder(tenant));
  }
  const stops = await createPlannedStops(tenant, orders);
  await startRun(tenant, stops[0].run);
  return stops;
}

export function createCompletionRequest(
  { tenant, order }: TestStop,
  { deliveredQuantities = [], ...overrides }: CompletionOverrides = {},
) {
  return {
    clientId: randomUUID(),
    completedAt: tenant.server.clock.getNow(),
    lines: order.lines.map(({ id, approvedQty, orderedQty }, index) => ({
      lineId: id,
      approvedQty: approvedQty ?? orderedQty,
      deliveredQty: deliveredQuantities[index] ?? approvedQty ?? orderedQty,
    })),
    ...overrides,
  };
}

export function createSkipRequest(
  { tenant }: TestStop,
  overrides: Record<string, unknown> = {},
) {
  return {
    clientId: randomUUID(),
    completedAt: tenant.server.clock.getNow(),
    reason: 'Nobody there',
    ...overrides,
  };
}

export function sendCompletion(
  client: TestClient,
  stop: TestStop,
  overrides?: CompletionOverrides,
) {
  return client.post(
    `/stops/${stop.stopId}/complete`,
    createCompletionRequest(stop, overrides),
  );
}

export function sendSkip(
  client: TestClient,
  stop: TestStop,
  overrides?: Record<string, unknown>,
) {
  return client.post(
    `/stops/${stop.stopId}/skip`,
    createSkipRequest(stop, overrides),
  );
}

export async function deliverOrder(
  tenant: TestTenant,
  approvedOrder: Order,
  overrides?: CompletionOverrides,
): Promise<Order> {
  const stop = await createDispatchedStop(tenant, approvedOrder);
  await getSuccessBody(sendCompletion(tenant.driver, stop, overrides));
  return fetchOrder(tenant, approvedOrder);
}

/** Approves an order placed from `overrides`, and delivers it. */
export async function createDeliveredOrder(
  tenant: TestTenant,
  { deliveredQuantities, ...overrides }: CompletionOverrides = {},
): Promise<Order> {
  return deliverOrder(tenant, await createApprovedOrder(tenant, overrides), {
    deliveredQuantities,
  });
}

/** Returns a conflict that staff can accept: the driver delivered a stop that they had removed. */
export async function createDeliveryConflict(tenant: TestTenant) {
  const stop = await createDispatchedStop(tenant);
  await getSuccessBody(tenant.staff.delete(`/stops/${stop.stopId}`));
  await getSuccessBody(sendCompletion(tenant.driver, stop));
  const { items } = await getSuccessBody(
    tenant.staff.get('/delivery-conflicts'),
  );
  return items.at(-1);
}
