import { createOpenOrder } from '../support/order-factories.js';
import { createPlannedRun } from '../support/run-factories.js';
import {
  createTestSite,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const FIRST_TUESDAY = '2027-01-12';
const SECOND_TUESDAY = '2027-01-19';
const SECOND_WEDNESDAY = '2027-01-20';
const THIRD_TUESDAY = '2027-01-26';

const server = useTestServer();

function createOrders(
  tenant: TestTenant,
  deliveryDate: string,
  siteIds = [tenant.siteId],
) {
  return Promise.all(
    siteIds.map(siteId => createOpenOrder(tenant, { siteId, deliveryDate })),
  );
}

function copyRuns(tenant: TestTenant, date: string) {
  return tenant.staff.post('/runs/copy', { date });
}

it('copies the runs, drivers and sequence of sites', async () => {
  const tenant = await createTestTenant(server);
  const siteIds = [
    await createTestSite(tenant, { postcode: 'BS9 1AA' }),
    tenant.siteId,
  ];
  await createPlannedRun(
    tenant,
    await createOrders(tenant, FIRST_TUESDAY, siteIds),
    { name: 'Harbour run' },
  );
  const orders = await createOrders(tenant, SECOND_TUESDAY, siteIds);

  const { body } = await copyRuns(tenant, SECOND_TUESDAY);

  expect(body.runs).toMatchObject([
    {
      name: 'Harbour run',
      driverId: tenant.driver.membershipId,
      stops: orders.map(order => ({ orderId: order.id })),
    },
  ]);
});

it('leaves a new site unassigned', async () => {
  const tenant = await createTestTenant(server);
  await createPlannedRun(tenant, await createOrders(tenant, FIRST_TUESDAY));
  const [order] = await createOrders(tenant, SECOND_TUESDAY, [
    await createTestSite(tenant),
  ]);

  const { body } = await copyRuns(tenant, SECOND_TUESDAY);

  expect(body.unassignedOrders).toMatchObject([{ id: order.id }]);
});

it('copies the latest date on the same weekday', async () => {
  const tenant = await createTestTenant(server);
  for (const date of [FIRST_TUESDAY, SECOND_TUESDAY, SECOND_WEDNESDAY]) {
    await createPlannedRun(tenant, await createOrders(tenant, date), {
      name: date,
    });
  }

  const { body } = await copyRuns(tenant, THIRD_TUESDAY);

  expect(body.runs).toMatchObject([{ name: SECOND_TUESDAY }]);
});

it('adds a late order to the existing run when repeated', async () => {
  const tenant = await createTestTenant(server);
  await createPlannedRun(tenant, await createOrders(tenant, FIRST_TUESDAY));
  await copyRuns(tenant, SECOND_TUESDAY);
  const [order] = await createOrders(tenant, SECOND_TUESDAY);

  const { body } = await copyRuns(tenant, SECOND_TUESDAY);

  expect(body.runs).toMatchObject([{ stops: [{ orderId: order.id }] }]);
});

it('omits a driver who has since been disabled', async () => {
  const tenant = await createTestTenant(server);
  await createPlannedRun(tenant, await createOrders(tenant, FIRST_TUESDAY));
  await server.database
    .updateTable('memberships')
    .set({ active: false })
    .where('id', '=', tenant.driver.membershipId)
    .execute();

  const { body } = await copyRuns(tenant, SECOND_TUESDAY);

  expect(body.runs).toMatchObject([{ driverId: null }]);
});

it('returns 404 when the weekday has no earlier run', async () => {
  const tenant = await createTestTenant(server);

  const response = await copyRuns(tenant, SECOND_TUESDAY);

  expect(response.status).toBe(404);
});
