import { randomUUID } from 'node:crypto';
import { sendApproval } from '../support/review-factories.js';
import {
  createDeliveryConflict,
  createDispatchedStops,
  createPlannedRun,
  createPlannedStop,
  fetchOrder,
  fetchRunPlan,
  sendCompletion,
  startRun,
  type TestStop,
} from '../support/run-factories.js';
import {
  createTestMember,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function cancelOrder({ tenant, order: { id, version } }: TestStop) {
  return tenant.staff.post(`/orders/${id}/cancel`, {
    version,
    reason: 'Duplicate',
  });
}

function reopenOrder({ tenant, order: { id, version } }: TestStop) {
  return tenant.staff.post(`/orders/${id}/reopen`, { version });
}

async function reduceApprovedQty(stop: TestStop) {
  const order = await getSuccessBody(reopenOrder(stop));
  return sendApproval(stop.tenant, order, [
    { productId: order.lines[0].productId, approvedQty: 1 },
  ]);
}

async function moveStop({ tenant, stopId }: TestStop) {
  const { id: runId } = await createPlannedRun(tenant);
  return tenant.staff.post(`/stops/${stopId}/move`, { runId });
}

function deleteRun({ tenant, run }: TestStop) {
  return tenant.staff.delete(`/runs/${run.id}`);
}

async function replaceDriver({ tenant, run }: TestStop) {
  const { membershipId: driverId } = await createTestMember(tenant, 'driver');
  return tenant.staff.put(`/runs/${run.id}`, { name: run.name, driverId });
}

function recordDelivery(stop: TestStop) {
  return sendCompletion(stop.tenant.staff, stop);
}

/** Staff make a change while the driver is offline; the driver's Start and completion follow. */
async function replayAfterChange(makeChange: typeof deleteRun) {
  const tenant = await createTestTenant(server);
  const stop = await createPlannedStop(tenant);
  await getSuccessBody(makeChange(stop));
  await startRun(tenant, stop.run);
  const clientId = randomUUID();
  const response = await sendCompletion(tenant.driver, stop, {
    clientId,
    comment: 'Left with Sam',
  });
  const [conflict] = await fetchConflicts(tenant);
  return { tenant, stop, clientId, response, conflict };
}

async function fetchConflicts(tenant: TestTenant) {
  return (await getSuccessBody(tenant.staff.get('/delivery-conflicts'))).items;
}

function settleConflict(tenant: TestTenant, { id }, resolution: string) {
  return tenant.staff.post(`/delivery-conflicts/${id}/settle`, { resolution });
}

describe("a driver's late report", () => {
  it.each([
    ['cancelled the order', cancelOrder, 'order_cancelled'],
    ['reopened the order', reopenOrder, 'order_changed'],
    ['changed a quantity', reduceApprovedQty, 'order_changed'],
    ['moved the stop', moveStop, 'stop_removed'],
    ['deleted the run', deleteRun, 'stop_removed'],
    ['replaced the driver', replaceDriver, 'run_reassigned'],
    ['recorded the delivery', recordDelivery, 'already_recorded'],
  ])(
    'is kept as a conflict when staff %s',
    async (_title, makeChange, reason) => {
      const { response, conflict } = await replayAfterChange(makeChange);

      expect(response).toMatchObject({
        status: 200,
        body: { conflictReason: reason },
      });
      expect(conflict).toMatchObject({
        reason,
        reporterName: 'Test driver',
        comment: 'Left with Sam',
        lines: [{ name: 'Whole milk', reportedQty: 2 }],
      });
    },
  );

  it('is applied when staff only reordered the run', async () => {
    const tenant = await createTestTenant(server);
    const [first, second] = await createDispatchedStops(tenant, 2);
    await tenant.staff.put(`/runs/${first.run.id}/sequence`, {
      stopIds: [second.stopId, first.stopId],
    });

    await sendCompletion(tenant.driver, first);

    expect((await fetchOrder(tenant, first.order)).status).toBe('delivered');
  });

  it('is applied when staff approved the same quantities again', async () => {
    const { response } = await replayAfterChange(async stop =>
      sendApproval(stop.tenant, await getSuccessBody(reopenOrder(stop))),
    );

    expect(response.body).toEqual({ conflictReason: null });
  });

  it('creates one conflict when it is replayed', async () => {
    const { tenant, stop, clientId } = await replayAfterChange(cancelOrder);

    const response = await sendCompletion(tenant.driver, stop, { clientId });

    expect(response.body).toEqual({ conflictReason: 'order_cancelled' });
    expect(await fetchConflicts(tenant)).toHaveLength(1);
  });

  it("is marked on the driver's stop", async () => {
    const { tenant, clientId } = await replayAfterChange(reduceApprovedQty);

    const { body } = await tenant.driver.get('/runs/today');

    expect(body.items[0].stops[0].conflict).toEqual({
      clientId,
      isSettled: false,
    });
  });
});

describe('settling a conflict', () => {
  it('delivers at most the approved quantity when accepted', async () => {
    const { tenant, stop, conflict } =
      await replayAfterChange(reduceApprovedQty);

    await settleConflict(tenant, conflict, 'accepted');

    expect(await fetchOrder(tenant, stop.order)).toMatchObject({
      status: 'delivered',
      lines: [{ deliveredQty: 1 }],
      lastDeliveryAttempt: { comment: 'Left with Sam' },
    });
  });

  it.each([
    ['moved stop', moveStop],
    ['deleted run', deleteRun],
  ])('restores a %s when accepted', async (_title, makeChange) => {
    const { tenant, stop, conflict } = await replayAfterChange(makeChange);

    await settleConflict(tenant, conflict, 'accepted');

    const { runs } = await fetchRunPlan(tenant);
    expect(runs.flatMap(run => run.stops)).toMatchObject([
      { id: stop.stopId, status: 'delivered' },
    ]);
  });

  it.each([
    ['cancelled', cancelOrder, 'INVALID_TRANSITION'],
    ['reopened', reopenOrder, 'ORDER_NOT_APPROVED'],
  ])(
    'rejects accepting the report of a %s order',
    async (_title, makeChange, code) => {
      const { tenant, conflict } = await replayAfterChange(makeChange);

      const response = await settleConflict(tenant, conflict, 'accepted');

      expect(conflict.canAccept).toBe(false);
      expect(response.body.code).toBe(code);
    },
  );

  it('leaves the order unchanged when dismissed', async () => {
    const tenant = await createTestTenant(server);
    const conflict = await createDeliveryConflict(tenant);

    await settleConflict(tenant, conflict, 'dismissed');

    expect((await fetchOrder(tenant, conflict.order)).status).toBe('approved');
    expect(await fetchConflicts(tenant)).toEqual([]);
  });

  it('returns 409 the second time', async () => {
    const tenant = await createTestTenant(server);
    const conflict = await createDeliveryConflict(tenant);
    await settleConflict(tenant, conflict, 'dismissed');

    const response = await settleConflict(tenant, conflict, 'accepted');

    expect(response.body.code).toBe('ALREADY_RESOLVED');
  });
});
