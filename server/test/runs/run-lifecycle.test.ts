import {
  createClosedOrder,
  createOpenOrder,
} from '../support/order-factories.js';
import {
  createApprovedOrder,
  sendApproval,
} from '../support/review-factories.js';
import {
  createDispatchedStop,
  createDispatchedStops,
  createPlannedStop,
  createPlannedStops,
  fetchOrder,
  fetchRunPlan,
  sendCompletion,
  sendSkip,
  startRun,
} from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const NEXT_MORNING = '2027-01-13T06:00:00.000Z';

const server = useTestServer();

describe('starting a run', () => {
  it('dispatches only its approved orders', async () => {
    const tenant = await createTestTenant(server);
    const [{ run }] = await createPlannedStops(tenant, [
      await createApprovedOrder(tenant),
      await createClosedOrder(tenant),
    ]);

    await startRun(tenant, run);

    expect((await fetchRunPlan(tenant)).runs[0]).toMatchObject({
      status: 'in_progress',
      stops: [
        { order: { status: 'out_for_delivery' } },
        { order: { status: 'closed' } },
      ],
    });
  });

  it('changes nothing when repeated', async () => {
    const tenant = await createTestTenant(server);
    const { run } = await createDispatchedStop(tenant);
    const expectedPlan = await fetchRunPlan(tenant);
    server.clock.setNow('2027-01-12T07:00:00.000Z');

    await startRun(tenant, run);

    expect(await fetchRunPlan(tenant)).toEqual(expectedPlan);
  });

  it('has no effect for a driver who was replaced', async () => {
    const tenant = await createTestTenant(server);
    const { run } = await createPlannedStop(tenant);
    await tenant.staff.put(`/runs/${run.id}`, {
      name: run.name,
      driverId: null,
    });

    await startRun(tenant, run);

    expect((await fetchRunPlan(tenant)).runs[0].status).toBe('planned');
  });

  it('dispatches an order that is approved later', async () => {
    const tenant = await createTestTenant(server);
    const { order } = await createDispatchedStop(
      tenant,
      await createClosedOrder(tenant),
    );

    const response = await sendApproval(tenant, order);

    expect(response.body.status).toBe('out_for_delivery');
  });

  it('dispatches an order that is added later', async () => {
    const tenant = await createTestTenant(server);
    const { run } = await createDispatchedStop(tenant);
    const order = await createApprovedOrder(tenant);

    await tenant.staff.post(`/runs/${run.id}/stops`, { orderIds: [order.id] });

    expect((await fetchOrder(tenant, order)).status).toBe('out_for_delivery');
  });

  it('dispatches orders that are approved or added at the same time', async () => {
    const tenant = await createTestTenant(server);
    const orders = await Promise.all(
      [1, 2, 3, 4].map(() => createClosedOrder(tenant)),
    );
    const [addedOrder, ...plannedOrders] = orders;
    const [{ run }] = await createPlannedStops(tenant, plannedOrders);

    await Promise.all([
      getSuccessBody(
        tenant.staff.post(`/runs/${run.id}/stops`, {
          orderIds: [addedOrder.id],
        }),
      ),
      startRun(tenant, run),
      ...orders.map(order => getSuccessBody(sendApproval(tenant, order))),
    ]);

    const { runs } = await fetchRunPlan(tenant);
    expect(runs[0].stops.map(stop => stop.order.status)).toEqual(
      Array(4).fill('out_for_delivery'),
    );
  });
});

describe('cancelling an order', () => {
  it.each(['customer', 'staff'] as const)(
    'removes its pending stop for role %s',
    async role => {
      const tenant = await createTestTenant(server);
      const { order } = await createPlannedStop(
        tenant,
        await createOpenOrder(tenant),
      );

      await tenant[role].post(`/orders/${order.id}/cancel`, {
        version: order.version,
        reason: 'Closed today',
      });

      expect((await fetchRunPlan(tenant)).runs[0].stops).toEqual([]);
    },
  );
});

describe('run status', () => {
  it('is done when its last stops are recorded concurrently', async () => {
    const tenant = await createTestTenant(server);
    const [first, second, third] = await createDispatchedStops(tenant, 3);

    await Promise.all([
      sendCompletion(tenant.driver, first),
      sendCompletion(tenant.driver, second),
      sendSkip(tenant.driver, third),
    ]);

    expect((await fetchRunPlan(tenant)).runs[0].status).toBe('done');
  });

  it('returns to in progress when a finished run gains a stop', async () => {
    const tenant = await createTestTenant(server);
    const stop = await createDispatchedStop(tenant);
    await sendCompletion(tenant.driver, stop);
    const orderIds = [(await createApprovedOrder(tenant)).id];

    const { body } = await tenant.staff.post(`/runs/${stop.run.id}/stops`, {
      orderIds,
    });

    expect(body.status).toBe('in_progress');
  });
});

describe('run position', () => {
  it('counts delivered and skipped stops, plus 1', async () => {
    const tenant = await createTestTenant(server);
    const stops = await createDispatchedStops(tenant, 5);
    await sendCompletion(tenant.driver, stops[0]);
    await sendSkip(tenant.driver, stops[1]);

    const { body } = await tenant.customer.get(`/orders/${stops[4].order.id}`);

    expect(body.runPosition).toEqual({ stopNumber: 5, driverStopNumber: 3 });
  });

  it('is past a stop that the driver passed over', async () => {
    const tenant = await createTestTenant(server);
    const [first, second] = await createDispatchedStops(tenant, 2);
    await sendCompletion(tenant.driver, second);

    const { body } = await tenant.customer.get(`/orders/${first.order.id}`);

    expect(body.runPosition).toEqual({ stopNumber: 1, driverStopNumber: 2 });
  });
});

describe('GET /runs/today', () => {
  it('returns each stop with its site and approved lines', async () => {
    const tenant = await createTestTenant(server);
    await createPlannedStop(tenant);

    const { body } = await tenant.driver.get('/runs/today');

    expect(body.items[0].stops).toMatchObject([
      {
        site: { customerName: 'The Anchor', postcode: 'BS1 4RW' },
        isApproved: true,
        lines: [{ name: 'Whole milk', approvedQty: 2 }],
      },
    ]);
  });

  it('returns no prices', async () => {
    const tenant = await createTestTenant(server);
    await createPlannedStop(tenant);

    const runs = await getSuccessBody(tenant.driver.get('/runs/today'));

    expect(JSON.stringify(runs)).not.toMatch(/price|minor|vat/i);
  });

  it('marks a stop that is waiting for approval', async () => {
    const tenant = await createTestTenant(server);
    await createPlannedStop(tenant, await createClosedOrder(tenant));

    const { body } = await tenant.driver.get('/runs/today');

    expect(body.items[0].stops).toMatchObject([
      { isApproved: false, lines: [] },
    ]);
  });

  it('keeps only the runs in progress of an earlier date', async () => {
    const tenant = await createTestTenant(server);
    const { run } = await createDispatchedStop(tenant);
    await createPlannedStop(tenant);
    await sendCompletion(tenant.driver, await createDispatchedStop(tenant));
    server.clock.setNow(NEXT_MORNING);

    const { body } = await tenant.driver.get('/runs/today');

    expect(body.items).toMatchObject([{ id: run.id }]);
  });

  it("uses the supplier's time zone for today", async () => {
    const tenant = await createTestTenant(server, {
      timezone: 'America/New_York',
    });
    await createPlannedStop(tenant, await createOpenOrder(tenant));
    server.clock.setNow('2027-01-12T02:00:00.000Z');

    const { body } = await tenant.driver.get('/runs/today');

    expect(body.items).toEqual([]);
  });
});
