import { CONFIRMATION, useNoticeServer } from '../support/notice-server.js';
import { createOpenOrder } from '../support/order-factories.js';
import {
  createTestCustomer,
  createTestMember,
  createTestTenant,
} from '../support/tenant-factories.js';

const { server, inbox, receiveNotices } = useNoticeServer();

function setPreference(client, kind, isEnabled) {
  return client.post('/notice-preferences', { kind, isEnabled });
}

it("excludes another customer's users", async () => {
  const tenant = await createTestTenant(server);
  const other = await createTestCustomer(tenant);

  await createOpenOrder(tenant);

  expect(await receiveNotices(other.customer)).toEqual([]);
});

it('excludes only the user who disabled that kind', async () => {
  const tenant = await createTestTenant(server);
  const colleague = await createTestMember(
    tenant,
    'customer',
    tenant.customerId,
  );
  await setPreference(tenant.customer, 'order_confirmed', false);

  await createOpenOrder(tenant);

  expect(await receiveNotices(tenant.customer)).toEqual([]);
  expect(await receiveNotices(colleague)).toMatchObject([CONFIRMATION]);
});

it('includes a user who disabled another kind', async () => {
  const tenant = await createTestTenant(server);
  await setPreference(tenant.customer, 'invoice', false);

  await createOpenOrder(tenant);

  expect(await receiveNotices(tenant.customer)).toMatchObject([CONFIRMATION]);
});

it('excludes a membership that was disabled while its job waited', async () => {
  const tenant = await createTestTenant(server);
  await createOpenOrder(tenant);
  await server.executeQueuedJobs('prepare-order-notice');

  await tenant.staff.put(`/memberships/${tenant.customer.membershipId}`, {
    active: false,
  });

  expect(await receiveNotices(tenant.customer)).toEqual([]);
});

it('retries a failed recipient without resending to the others', async () => {
  const tenant = await createTestTenant(server);
  const colleague = await createTestMember(
    tenant,
    'customer',
    tenant.customerId,
  );
  await createOpenOrder(tenant);
  inbox.rejectRecipient(colleague.user.email);
  await expect(receiveNotices(colleague)).rejects.toThrow('451');

  inbox.acceptAllRecipients();

  expect(await receiveNotices(colleague)).toMatchObject([CONFIRMATION]);
  expect(await receiveNotices(tenant.customer)).toMatchObject([CONFIRMATION]);
});

it('changes one preference and keeps the others', async () => {
  const { customer } = await createTestTenant(server);
  await setPreference(customer, 'invoice', false);
  await setPreference(customer, 'not_delivered', false);

  await setPreference(customer, 'not_delivered', true);

  const response = await customer.get('/notice-preferences');
  expect(response.body).toEqual({ disabledKinds: ['invoice'] });
});
