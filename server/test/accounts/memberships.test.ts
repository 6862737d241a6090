import { findListedUser } from '../support/account-factories.js';
import {
  createDeliveredOrder,
  createPlannedRun,
  fetchRunPlan,
} from '../support/run-factories.js';
import {
  createTestMember,
  createTestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function setActive(staff, member, active) {
  return staff.put(`/memberships/${member.membershipId}`, { active });
}

it("lists the supplier's users by name with role and customer", async () => {
  const { staff } = await createTestTenant(server);

  const response = await staff.get('/users');

  expect(response.body.items).toMatchObject([
    { displayName: 'Test customer', customerName: 'The Anchor' },
    { displayName: 'Test driver', role: 'driver', status: 'active' },
    { displayName: 'Test staff', role: 'staff' },
  ]);
});

it('rejects the next request of a disabled membership', async () => {
  const { staff, customer } = await createTestTenant(server);

  await setActive(staff, customer, false);

  expect((await customer.get('/orders')).body.code).toBe('MEMBERSHIP_INVALID');
});

it('lists a disabled membership', async () => {
  const tenant = await createTestTenant(server);

  await setActive(tenant.staff, tenant.driver, false);

  const user = await findListedUser(tenant, tenant.driver.user.email);
  expect(user.status).toBe('disabled');
});

it("keeps a disabled user's membership of another supplier", async () => {
  const { staff, driver } = await createTestTenant(server);
  const { supplierId } = await createTestTenant(server);
  await server.database
    .insertInto('memberships')
    .values({ supplierId, userId: driver.user.id, role: 'driver' })
    .execute();

  await setActive(staff, driver, false);

  const { body } = await driver.get('/me');
  expect(body.memberships).toMatchObject([{ supplier: { id: supplierId } }]);
});

it('restores access when a membership is enabled again', async () => {
  const { staff, customer } = await createTestTenant(server);
  await setActive(staff, customer, false);

  await setActive(staff, customer, true);

  expect((await customer.get('/orders')).status).toBe(200);
});

it('returns 409 for disabling the last staff membership', async () => {
  const { staff } = await createTestTenant(server);

  const response = await setActive(staff, staff, false);

  expect(response.body.code).toBe('LAST_STAFF_MEMBERSHIP');
});

it('keeps one of two staff users who disable each other concurrently', async () => {
  const tenant = await createTestTenant(server);
  const otherStaff = await createTestMember(tenant, 'staff');

  const responses = await Promise.all([
    setActive(tenant.staff, otherStaff, false),
    setActive(otherStaff, tenant.staff, false),
  ]);

  expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
});

it("shows a disabled driver's unfinished run without a driver", async () => {
  const tenant = await createTestTenant(server);
  await createPlannedRun(tenant);

  await tenant.staff.put(`/memberships/${tenant.driver.membershipId}`, {
    active: false,
  });

  const { runs } = await fetchRunPlan(tenant);
  expect(runs).toMatchObject([{ driverId: null, driverName: null }]);
});

it("keeps a disabled driver's name on a finished run", async () => {
  const tenant = await createTestTenant(server);
  await createDeliveredOrder(tenant);

  await tenant.staff.put(`/memberships/${tenant.driver.membershipId}`, {
    active: false,
  });

  const { runs } = await fetchRunPlan(tenant);
  expect(runs).toMatchObject([{ driverName: 'Test driver' }]);
});
