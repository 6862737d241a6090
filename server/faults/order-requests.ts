import { randomUUID } from 'node:crypto';
import type { ApiProcess } from '../dev/api-process.js';
import type { DriverRun } from '../src/deliveries/deliveries.dto.js';
import type { Order } from '../src/orders/orders.dto.js';
import {
  type ApiRequest,
  fetchSuccessBody,
  type Member,
} from './api-client.js';
import {
  createLines,
  type Customer,
  type SupplierFixture,
} from './supplier-fixture.js';

export const PLACED_QTY = 2;
export const EDITED_QTY = 3;
export const DELIVERED_QTY = 1;

type OrderVersion = Pick<Order, 'id' | 'version'>;

export function createPlacement(
  supplier: SupplierFixture,
  customer: Customer,
): ApiRequest {
  return {
    method: 'POST',
    path: '/orders',
    member: customer,
    body: {
      clientId: randomUUID(),
      siteId: customer.siteId,
      deliveryDate: supplier.deliveryDate,
      lines: createLines(supplier, PLACED_QTY),
    },
  };
}

export function createEdit(
  supplier: SupplierFixture,
  customer: Customer,
  { id, version }: OrderVersion,
): ApiRequest {
  return {
    method: 'PUT',
    path: `/orders/${id}`,
    member: customer,
    body: { version, lines: createLines(supplier, EDITED_QTY) },
  };
}

export function createApproval(
  { staff }: SupplierFixture,
  { id, version }: OrderVersion,
): ApiRequest {
  return {
    method: 'POST',
    path: `/orders/${id}/approve`,
    member: staff,
    body: { version },
  };
}

/** Plans and starts a run of `orderIds`, and returns the requests that complete its stops. */
export async function dispatchOrders(
  instance: ApiProcess,
  { staff, deliveryDate }: SupplierFixture,
  driver: Member,
  orderIds: string[],
): Promise<ApiRequest[]> {
  const { id: runId } = await fetchSuccessBody<{ id: string }>(instance, {
    method: 'POST',
    path: '/runs',
    member: staff,
    body: {
      name: `Run ${orderIds[0].slice(0, 8)}`,
      date: deliveryDate,
      driverId: driver.membershipId,
      orderIds,
    },
  });
  await fetchSuccessBody(instance, {
    method: 'POST',
    path: `/runs/${runId}/start`,
    member: driver,
    body: {},
  });
  const { items: runs } = await fetchSuccessBody<{ items: DriverRun[] }>(
    instance,
    {
      method: 'GET',
      path: '/runs/today',
      member: driver,
    },
  );
  return runs
    .filter(run => run.id === runId)
    .flatMap(run => run.stops)
    .map(stop => ({
      method: 'POST',
      path: `/stops/${stop.id}/complete`,
      member: driver,
      body: {
        clientId: randomUUID(),
        completedAt: new Date().toISOString(),
        lines: stop.lines.map(({ id, approvedQty }) => ({
          lineId: id,
          approvedQty,
          deliveredQty: DELIVERED_QTY,
        })),
      },
    }));
}
