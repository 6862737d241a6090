import { randomUUID } from 'node:crypto';
import { createClosedOrder } from '../support/order-factories.js';
import {
  createDispatchedStop,
  createPlannedRun,
  createPlannedStop,
  fetchOrder,
  fetchRunPlan,
  sendCompletion,
  sendSkip,
} from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { DELIVERY_DATE } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const NEXT_DATE = '2027-01-13';

const server = useTestServer();

it('returns the order to approved with the reason', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);

  await sendSkip(tenant.driver, stop, { reason: 'Road closed' });

  const order = await fetchOrder(tenant, stop.order);
  expect(order.status).toBe('approved');
  expect(order.events.at(-1)).toMatchObject({
    kind: 'returned',
    reason: 'Road closed',
  });
});

it('creates no invoice', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);

  await sendSkip(tenant.driver, stop);

  const { documents } = await fetchOrder(tenant, stop.order);
  expect(documents.map(document => document.kind)).not.toContain('invoice');
});

it('requires a reason', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);

  const response = await sendSkip(tenant.driver, stop, { reason: ' ' });

  expect(response.body.details.fields).toMatchObject([{ path: 'reason' }]);
});

it('treats delivering 0 of everything as a skip', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);

  await sendCompletion(tenant.driver, stop, {
    deliveredQuantities: [0],
    comment: 'Refused',
  });

  expect((await fetchRunPlan(tenant)).runs[0].stops).toMatchObject([
    { status: 'skipped', comment: 'Refused', order: { status: 'approved' } },
  ]);
});

it('skips a stop that is waiting for approval, so the run can finish', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(
    tenant,
    await createClosedOrder(tenant),
  );

  await sendSkip(tenant.driver, stop);

  expect((await fetchRunPlan(tenant)).runs).toMatchObject([
    { status: 'done', stops: [{ order: { status: 'closed' } }] },
  ]);
});

it.each([DELIVERY_DATE, NEXT_DATE])(
  'offers the skipped order in the plan of %s',
  async date => {
    const tenant = await createTestTenant(server);
    const stop = await createDispatchedStop(tenant);

    await sendSkip(tenant.driver, stop, { reason: 'Road closed' });

    expect((await fetchRunPlan(tenant, date)).unassignedOrders).toMatchObject([
      { id: stop.order.id, skipReason: 'Road closed' },
    ]);
  },
);

it('sets the delivery date when the order joins a later run', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);
  await sendSkip(tenant.driver, stop);

  await createPlannedRun(tenant, [stop.order], { date: NEXT_DATE });

  const order = await fetchOrder(tenant, stop.order);
  expect(order.deliveryDate).toBe(NEXT_DATE);
  expect(order.events.at(-1).kind).toBe('rescheduled');
});

it('ignores a replayed skip once the order is on another run', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);
  const clientId = randomUUID();
  await sendSkip(tenant.driver, stop, { clientId });
  await createDispatchedStop(tenant, stop.order);

  const response = await sendSkip(tenant.driver, stop, { clientId });

  expect(response.body).toEqual({ conflictReason: null });
  expect((await fetchOrder(tenant, stop.order)).status).toBe(
    'out_for_delivery',
  );
});

it('keeps the skipped stop when staff cancel the order', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);
  await sendSkip(tenant.driver, stop);
  const { id, version } = await fetchOrder(tenant, stop.order);

  await tenant.staff.post(`/orders/${id}/cancel`, {
    version,
    reason: 'Not needed',
  });

  expect((await fetchRunPlan(tenant)).runs[0].stops).toMatchObject([
    { status: 'skipped', order: { status: 'cancelled' } },
  ]);
});

it('records the reason of a skip on a run that was never started', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createPlannedStop(tenant);

  await sendSkip(tenant.staff, stop);

  const { events } = await fetchOrder(tenant, stop.order);
  expect(events.at(-1)).toMatchObject({
    kind: 'returned',
    reason: 'Nobody there',
  });
});
