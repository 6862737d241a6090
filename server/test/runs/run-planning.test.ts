import {
  createClosedOrder,
  createOpenOrder,
} from '../support/order-factories.js';
import { createApprovedOrder } from '../support/review-factories.js';
import {
  createDeliveredOrder,
  createDispatchedStop,
  createDispatchedStops,
  createPlannedRun,
  createPlannedStop,
  createRunRequest,
  fetchOrder,
  fetchRunPlan,
  sendCompletion,
} from '../support/run-factories.js';
import {
  createTestMember,
  createTestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('GET /runs', () => {
  it('lists the orders of the date that are not on a run', async () => {
    const tenant = await createTestTenant(server);
    await createOpenOrder(tenant, { deliveryDate: '2027-01-13' });
    await createPlannedStop(tenant);
    const order = await createClosedOrder(tenant);

    const plan = await fetchRunPlan(tenant);

    expect(plan.unassignedOrders).toMatchObject([{ id: order.id }]);
  });

  it('shows the shortages and comment of a delivered stop', async () => {
    const tenant = await createTestTenant(server);
    const stop = await createDispatchedStop(tenant);
    await sendCompletion(tenant.driver, stop, {
      deliveredQuantities: [1],
      comment: 'One leaked',
    });

    const { runs } = await fetchRunPlan(tenant);

    expect(runs[0].stops[0]).toMatchObject({
      comment: 'One leaked',
      shortages: [{ name: 'Whole milk', approvedQty: 2, deliveredQty: 1 }],
    });
  });
});

describe('POST /runs', () => {
  it('plans a run before approval', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);

    const run = await createPlannedRun(tenant, [order], {
      name: 'Harbour run',
    });

    expect(run).toMatchObject({
      name: 'Harbour run',
      status: 'planned',
      driverName: 'Test driver',
      stops: [{ status: 'pending', order: { id: order.id, status: 'open' } }],
    });
  });

  it('rejects a name that the date already has', async () => {
    const tenant = await createTestTenant(server);
    await createPlannedRun(tenant, [], { name: 'Harbour run' });

    const response = await tenant.staff.post(
      '/runs',
      createRunRequest(tenant, [], { name: 'harbour RUN' }),
    );

    expect(response.body.code).toBe('NAME_TAKEN');
  });

  it('rejects a driverId that is not a driver', async () => {
    const tenant = await createTestTenant(server);
    const driverId = tenant.customer.membershipId;

    const response = await tenant.staff.post(
      '/runs',
      createRunRequest(tenant, [], { driverId }),
    );

    expect(response.body.details.fields).toMatchObject([{ path: 'driverId' }]);
  });

  it('gives an order one pending stop under concurrent requests', async () => {
    const tenant = await createTestTenant(server);
    const order = await createApprovedOrder(tenant);

    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        tenant.staff.post('/runs', createRunRequest(tenant, [order])),
      ),
    );

    expect(responses.flatMap(response => response.body.code ?? [])).toEqual([
      'ORDER_ALREADY_ON_RUN',
      'ORDER_ALREADY_ON_RUN',
    ]);
  });

  it('rejects a delivered order', async () => {
    const tenant = await createTestTenant(server);
    const order = await createDeliveredOrder(tenant);

    const response = await tenant.staff.post(
      '/runs',
      createRunRequest(tenant, [order]),
    );

    expect(response.body.code).toBe('INVALID_TRANSITION');
  });

  it('rejects an open order of another date', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);

    const response = await tenant.staff.post(
      '/runs',
      createRunRequest(tenant, [order], { date: '2027-01-13' }),
    );

    expect(response.body.code).toBe('DELIVERY_DATE_UNAVAILABLE');
  });
});

describe('changing a run', () => {
  it('passes the run to its new driver only', async () => {
    const tenant = await createTestTenant(server);
    const { run } = await createPlannedStop(tenant);
    const newDriver = await createTestMember(tenant, 'driver');

    await tenant.staff.put(`/runs/${run.id}`, {
      name: run.name,
      driverId: newDriver.membershipId,
    });

    expect((await newDriver.get('/runs/today')).body.items).toHaveLength(1);
    expect((await tenant.driver.get('/runs/today')).body.items).toEqual([]);
  });

  it('appends added stops in the requested order', async () => {
    const tenant = await createTestTenant(server);
    const { run, order } = await createPlannedStop(tenant);
    const orderIds = [
      (await createClosedOrder(tenant)).id,
      (await createClosedOrder(tenant)).id,
    ];

    const { body } = await tenant.staff.post(`/runs/${run.id}/stops`, {
      orderIds,
    });

    expect(body.stops.map(stop => stop.orderId)).toEqual([
      order.id,
      ...orderIds,
    ]);
  });

  it('shows the driver the reordered sequence', async () => {
    const tenant = await createTestTenant(server);
    const [first, second, third] = await createDispatchedStops(tenant, 3);
    const stopIds = [third.stopId, first.stopId, second.stopId];

    await tenant.staff.put(`/runs/${first.run.id}/sequence`, { stopIds });

    const { body } = await tenant.driver.get('/runs/today');
    expect(body.items[0].stops.map(stop => stop.id)).toEqual(stopIds);
  });

  it('rejects a sequence that omits a stop', async () => {
    const tenant = await createTestTenant(server);
    const [{ run, stopId }] = await createDispatchedStops(tenant, 2);

    const response = await tenant.staff.put(`/runs/${run.id}/sequence`, {
      stopIds: [stopId],
    });

    expect(response.body.code).toBe('RUN_CHANGED');
  });

  it('returns the order of a removed stop to approved, with no reason', async () => {
    const tenant = await createTestTenant(server);
    const stop = await createDispatchedStop(tenant);

    await tenant.staff.delete(`/stops/${stop.stopId}`);

    const order = await fetchOrder(tenant, stop.order);
    expect(order.status).toBe('approved');
    expect(order.events.at(-1)).toMatchObject({
      kind: 'returned',
      reason: null,
    });
  });

  it('rejects removing a delivered stop', async () => {
    const tenant = await createTestTenant(server);
    const stop = await createDispatchedStop(tenant);
    await sendCompletion(tenant.driver, stop);

    const response = await tenant.staff.delete(`/stops/${stop.stopId}`);

    expect(response.body.code).toBe('RUN_CHANGED');
  });

  it('returns an order to approved when it moves to a planned run', async () => {
    const tenant = await createTestTenant(server);
    const { stopId, order } = await createDispatchedStop(tenant);
    const { id: runId } = await createPlannedRun(tenant);

    const { body } = await tenant.staff.post(`/stops/${stopId}/move`, {
      runId,
    });

    expect(body.stops).toMatchObject([
      { order: { id: order.id, status: 'approved' } },
    ]);
  });

  it('records no event when an order moves between runs in progress', async () => {
    const tenant = await createTestTenant(server);
    const stop = await createDispatchedStop(tenant);
    const { run } = await createDispatchedStop(tenant);
    const { events } = await fetchOrder(tenant, stop.order);

    await tenant.staff.post(`/stops/${stop.stopId}/move`, { runId: run.id });

    expect(await fetchOrder(tenant, stop.order)).toMatchObject({
      events,
      runPosition: { stopNumber: 2 },
    });
  });

  it('unassigns the orders of a deleted run', async () => {
    const tenant = await createTestTenant(server);
    const { run, order } = await createDispatchedStop(tenant);

    await tenant.staff.delete(`/runs/${run.id}`);

    expect(await fetchRunPlan(tenant)).toMatchObject({
      runs: [],
      unassignedOrders: [{ id: order.id, status: 'approved' }],
    });
  });

  it('rejects deleting a run with a delivered stop', async () => {
    const tenant = await createTestTenant(server);
    const stop = await createDispatchedStop(tenant);
    await sendCompletion(tenant.driver, stop);

    const response = await tenant.staff.delete(`/runs/${stop.run.id}`);

    expect(response.body.code).toBe('RESOURCE_IN_USE');
  });
});
