import type { Order, OrderPage } from '../../src/api/api.generated';
import { FakeApiError, type FakeApiServer } from './FakeApiServer';

/** Returns the stored order, and answers 409 when `version` is given and stale. */
export function getStoredOrder(orders: Order[], id: string, version?: number) {
  const order = orders.find(candidate => candidate.id === id);
  if (!order) {
    throw new FakeApiError(404, 'NOT_FOUND');
  }
  if (version !== undefined && version !== order.version) {
    throw new FakeApiError(409, 'VERSION_CONFLICT');
  }
  return order;
}

function matchesFilter({ status }: Order, filter = 'all') {
  return (
    filter === 'all' ||
    filter === status ||
    (filter === 'upcoming' && status !== 'delivered' && status !== 'cancelled')
  );
}

export function addOrderRoutes(
  server: FakeApiServer,
  data: { orders: Order[] },
) {
  server.setHandler('GET /orders', ({ query }): OrderPage => ({
    items: data.orders.filter(order => matchesFilter(order, query.filter)),
  }));
  server.setHandler('GET /orders/:id', ({ params }): Order =>
    getStoredOrder(data.orders, params.id),
  );
  server.setHandler('POST /orders/:id/cancel', ({ params, body }): Order =>
    Object.assign(getStoredOrder(data.orders, params.id, body.version), {
      status: 'cancelled',
      version: body.version + 1,
      cancelReason: body.reason ?? null,
      allowedActions: ['repeat'],
    }),
  );
}
