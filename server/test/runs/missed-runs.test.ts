import {
  createDispatchedStop,
  createPlannedRun,
  createPlannedStop,
  fetchRunPlan,
  sendCompletion,
} from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const NEXT_DATE = '2027-01-13';
const NEXT_MORNING = '2027-01-13T05:00:00.000Z';

const server = useTestServer();

describe('an order on a past run that was never started', () => {
  async function createMissedStop() {
    const stop = await createPlannedStop(await createTestTenant(server));
    server.clock.setNow(NEXT_MORNING);
    return stop;
  }

  it("is offered in today's plan", async () => {
    const { tenant, order } = await createMissedStop();

    const plan = await fetchRunPlan(tenant, NEXT_DATE);

    expect(plan.unassignedOrders).toMatchObject([{ id: order.id }]);
  });

  it('is not offered in the plan of its own date', async () => {
    const { tenant } = await createMissedStop();

    const plan = await fetchRunPlan(tenant);

    expect(plan.unassignedOrders).toEqual([]);
  });

  it("leaves that run when it joins one of today's", async () => {
    const { tenant, order } = await createMissedStop();

    await createPlannedRun(tenant, [order], { date: NEXT_DATE });

    expect((await fetchRunPlan(tenant)).runs[0].stops).toEqual([]);
  });

  it("keeps an offline driver's later report as a conflict", async () => {
    const stop = await createMissedStop();
    await createPlannedRun(stop.tenant, [stop.order], { date: NEXT_DATE });

    const { body } = await sendCompletion(stop.tenant.driver, stop);

    expect(body.conflictReason).toBe('stop_removed');
  });
});

it('does not offer an order on a past run that is in progress', async () => {
  const tenant = await createTestTenant(server);
  await createDispatchedStop(tenant);
  server.clock.setNow(NEXT_MORNING);

  const plan = await fetchRunPlan(tenant, NEXT_DATE);

  expect(plan.unassignedOrders).toEqual([]);
});
