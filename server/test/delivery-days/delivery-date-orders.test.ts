import {
  createClosedOrder,
  createOpenOrder,
} from '../support/order-factories.js';
import { updateRows } from '../support/row-updates.js';
import {
  createDispatchedStop,
  createPlannedStop,
  fetchOrder,
} from '../support/run-factories.js';
import { closeDate } from '../support/schedule-actions.js';
import {
  createTestSite,
  createTestTenant,
} from '../support/tenant-factories.js';
import { DELIVERY_DATE, TODAY } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const ORDERS_URL = `/delivery-schedule/dates/${DELIVERY_DATE}/orders`;
const NEXT_DATE = '2027-01-13';

const server = useTestServer();

function moveOrders(tenant, orders, newDate = NEXT_DATE) {
  return tenant.staff.post(`${ORDERS_URL}/move`, {
    orderIds: orders.map(order => order.id),
    newDate,
  });
}

function cancelOrders(tenant, orders, reason = 'Bank holiday') {
  return tenant.staff.post(`${ORDERS_URL}/cancel`, {
    orderIds: orders.map(order => order.id),
    reason,
  });
}

it("lists only the date's undelivered orders", async () => {
  const tenant = await createTestTenant(server);
  await cancelOrders(tenant, [await createOpenOrder(tenant)]);
  await createOpenOrder(tenant, { deliveryDate: NEXT_DATE });
  const order = await createOpenOrder(tenant);

  const { body } = await tenant.staff.get(ORDERS_URL);

  expect(body.items).toMatchObject([{ id: order.id }]);
});

describe('moving orders', () => {
  it('gives an open order the new date and its cut-off', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);

    await moveOrders(tenant, [order]);

    expect(await fetchOrder(tenant, order)).toMatchObject({
      status: 'open',
      deliveryDate: NEXT_DATE,
      cutoffAt: '2027-01-12T22:00:00.000+00:00',
    });
  });

  it('records who rescheduled the order', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);

    await moveOrders(tenant, [order]);

    expect((await fetchOrder(tenant, order)).events.at(-1)).toMatchObject({
      kind: 'rescheduled',
      actorName: 'Test staff',
    });
  });

  it('keeps a closed order closed', async () => {
    const tenant = await createTestTenant(server);
    const order = await createClosedOrder(tenant);

    await moveOrders(tenant, [order]);

    expect(await fetchOrder(tenant, order)).toMatchObject({
      status: 'closed',
      deliveryDate: NEXT_DATE,
    });
  });

  it('reissues the delivery note of an approved order', async () => {
    const tenant = await createTestTenant(server);
    const { order } = await createPlannedStop(tenant);

    await moveOrders(tenant, [order]);

    const { documents } = await fetchOrder(tenant, order);
    expect(documents).toMatchObject([{ kind: 'delivery_note' }]);
    expect(documents[0].id).not.toBe(order.documents[0].id);
  });

  it('removes the order from its planned run', async () => {
    const tenant = await createTestTenant(server);
    const { order, run } = await createPlannedStop(tenant);

    await moveOrders(tenant, [order]);

    const { body } = await tenant.staff.get(`/runs?date=${DELIVERY_DATE}`);
    expect(body.runs).toMatchObject([{ id: run.id, stops: [] }]);
  });

  it('rejects an order that is out for delivery', async () => {
    const tenant = await createTestTenant(server);
    const { order } = await createDispatchedStop(tenant);

    expect((await moveOrders(tenant, [order])).body.code).toBe(
      'INVALID_TRANSITION',
    );
  });

  it('allows the date to close afterwards', async () => {
    const tenant = await createTestTenant(server);

    await moveOrders(tenant, [await createOpenOrder(tenant)]);

    expect((await closeDate(tenant, DELIVERY_DATE)).status).toBe(204);
  });

  it('returns 409 when the site has an open order on the new date', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);
    await createOpenOrder(tenant, { deliveryDate: NEXT_DATE });

    const { body } = await moveOrders(tenant, [order]);

    expect(body).toMatchObject({
      code: 'ORDER_EXISTS',
      details: { orderIds: [order.id] },
    });
  });

  it('moves no order when one is rejected', async () => {
    const tenant = await createTestTenant(server);
    const movableOrder = await createOpenOrder(tenant, {
      siteId: await createTestSite(tenant),
    });
    const blockedOrder = await createOpenOrder(tenant);
    await createOpenOrder(tenant, { deliveryDate: NEXT_DATE });

    await moveOrders(tenant, [movableOrder, blockedOrder]);

    expect((await fetchOrder(tenant, movableOrder)).deliveryDate).toBe(
      DELIVERY_DATE,
    );
  });

  it('rejects a closed new date', async () => {
    const tenant = await createTestTenant(server);
    await closeDate(tenant, NEXT_DATE);

    const { body } = await moveOrders(tenant, [await createOpenOrder(tenant)]);

    expect(body.code).toBe('DELIVERY_DATE_UNAVAILABLE');
  });

  it('rejects a new date in the past', async () => {
    const tenant = await createTestTenant(server);
    const order = await createClosedOrder(tenant);

    const { body } = await moveOrders(tenant, [order], TODAY);

    expect(body.code).toBe('DELIVERY_DATE_UNAVAILABLE');
  });

  it('rejects an order that was cancelled meanwhile', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);
    await cancelOrders(tenant, [order]);

    expect((await moveOrders(tenant, [order])).body.code).toBe(
      'INVALID_TRANSITION',
    );
  });
});

describe('cancelling orders', () => {
  it('stores the reason', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);

    await cancelOrders(tenant, [order], 'Snow');

    expect(await fetchOrder(tenant, order)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Snow',
    });
  });

  it('returns 400 for a blank reason', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);

    expect((await cancelOrders(tenant, [order], ' ')).status).toBe(400);
  });

  it('rejects an order that was moved meanwhile', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);
    await moveOrders(tenant, [order]);

    expect((await cancelOrders(tenant, [order])).body.code).toBe(
      'INVALID_TRANSITION',
    );
  });
});

describe("a customer's permitted weekdays", () => {
  async function createTuesdayOnlyOrder() {
    const tenant = await createTestTenant(server);
    await updateRows(tenant, 'customers', { deliveryWeekdays: [2] });
    return { tenant, order: await createOpenOrder(tenant) };
  }

  it('are listed with each order', async () => {
    const { tenant } = await createTuesdayOnlyOrder();

    const { body } = await tenant.staff.get(ORDERS_URL);

    expect(body.items).toMatchObject([{ deliveryWeekdays: [2] }]);
  });

  it('do not prevent a move to another weekday', async () => {
    const { tenant, order } = await createTuesdayOnlyOrder();

    const response = await moveOrders(tenant, [order]);

    expect(response.status).toBe(204);
  });
});
