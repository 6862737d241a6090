import { addDays } from '../../src/common/dates.js';
import type { Order } from '../../src/orders/orders.dto.js';
import {
  createRunRequest,
  sendCompletion,
  sendSkip,
  type TestStop,
} from '../support/run-factories.js';
import type { TestTenant } from '../support/tenant-factories.js';
import { getSuccessBody, type TestClient } from '../support/test-client.js';

export interface ActionContext {
  tenant: TestTenant;
  /** Sends the action's request; its role may not be permitted to. */
  client: TestClient;
  order: Order;
  /** Every stop that the order has had, oldest first. */
  stops: TestStop[];
}

type ActionResult = Awaited<ReturnType<TestClient['get']>> | undefined;
type Action = (context: ActionContext) => Promise<ActionResult> | undefined;

function createOrderAction(name: string, body = {}): Action {
  return ({ client, order: { id, version } }) =>
    client.post(`/orders/${id}/${name}`, { version, ...body });
}

/** The action does nothing until the order has a stop at `stopIndex`. */
function createStopAction(
  sendRequest: (client: TestClient, stop: TestStop) => Promise<ActionResult>,
  stopIndex = -1,
): Action {
  return ({ client, order, stops }) => {
    const stop = stops.at(stopIndex);
    return stop && sendRequest(client, { ...stop, order });
  };
}

function createDateAction(
  name: string,
  createBody: (order: Order) => object,
): Action {
  return ({ client, order }) =>
    client.post(
      `/delivery-schedule/dates/${order.deliveryDate}/orders/${name}`,
      {
        orderIds: [order.id],
        ...createBody(order),
      },
    );
}

/** Everything that can change an order. Each returns its response, if it sends a request. */
export const ORDER_ACTIONS = {
  passCutoff({ tenant, order }) {
    const { clock } = tenant.server;
    if (!clock.hasPassed(order.cutoffAt)) {
      clock.setNow(order.cutoffAt);
    }
    return undefined;
  },
  editOrder: ({ client, order: { id, version, lines } }) =>
    client.put(`/orders/${id}`, { version, lines, note: `Version ${version}` }),
  cancelOrder: createOrderAction('cancel', { reason: 'Duplicate' }),
  approveOrder: createOrderAction('approve'),
  reopenOrder: createOrderAction('reopen'),
  approveReadyOrders: ({ client, order: { id, version } }) =>
    client.post('/review-queue/approve', { orders: [{ id, version }] }),
  moveDateOrders: createDateAction('move', order => ({
    newDate: addDays(order.deliveryDate, 1),
  })),
  cancelDateOrders: createDateAction('cancel', () => ({ reason: 'Snow' })),
  async createRun({ tenant, client, order, stops }) {
    const response = await client.post(
      '/runs',
      createRunRequest(tenant, [order]),
    );
    if (response.status === 200) {
      const run = response.body;
      stops.push({ tenant, run, order, stopId: run.stops[0].id });
    }
    return response;
  },
  startRun: createStopAction((client, { run }) =>
    client.post(`/runs/${run.id}/start`, {}),
  ),
  deleteRun: createStopAction((client, { run }) =>
    client.delete(`/runs/${run.id}`),
  ),
  addStop: createStopAction((client, { run, order }) =>
    client.post(`/runs/${run.id}/stops`, { orderIds: [order.id] }),
  ),
  removeStop: createStopAction((client, { stopId }) =>
    client.delete(`/stops/${stopId}`),
  ),
  skipStop: createStopAction(sendSkip),
  completeStop: createStopAction(sendCompletion),
  completeOldestStop: createStopAction(sendCompletion, 0),
  async acceptConflict({ tenant, client }) {
    const { items } = await getSuccessBody(
      tenant.staff.get('/delivery-conflicts'),
    );
    return (
      items[0] &&
      client.post(`/delivery-conflicts/${items[0].id}/settle`, {
        resolution: 'accepted',
      })
    );
  },
} satisfies Record<string, Action>;
