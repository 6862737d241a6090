import { sendDuringWrite } from '../support/blocked-requests.js';
import { createSiteInput } from '../support/customer-inputs.js';
import {
  createOpenOrder,
  sendOrderRequest,
} from '../support/order-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function postSite({ staff, customerId }, overrides = {}) {
  return staff.post(
    `/customers/${customerId}/sites`,
    createSiteInput(overrides),
  );
}

function putSite({ staff, siteId }, overrides = {}) {
  return staff.put(`/sites/${siteId}`, createSiteInput(overrides));
}

it("offers a new site to the customer's users", async () => {
  const tenant = await createTestTenant(server);

  await postSite(tenant);

  const { body } = await tenant.customer.get('/me');
  expect(body.memberships[0].sites).toHaveLength(2);
});

it('rejects the name of another site of the customer', async () => {
  const tenant = await createTestTenant(server);

  const { body } = await postSite(tenant, { name: 'the anchor, quayside' });

  expect(body.code).toBe('NAME_TAKEN');
});

it('rejects a name that a concurrent request takes', async () => {
  const tenant = await createTestTenant(server);
  const name = 'Bell Inn';

  const { body } = await sendDuringWrite(
    server,
    transaction =>
      transaction
        .updateTable('sites')
        .set({ name })
        .where('id', '=', tenant.siteId)
        .execute(),
    () => postSite(tenant, { name }),
  );

  expect(body.code).toBe('NAME_TAKEN');
});

it.each([
  ['bs14rw', 'BS1 4RW'],
  [' sw1a  1aa ', 'SW1A 1AA'],
  ['M 1 1AE', 'M1 1AE'],
  ['dn551pt', 'DN55 1PT'],
])('stores postcode "%s" as "%s"', async (postcode, expected) => {
  const tenant = await createTestTenant(server);

  const { body } = await putSite(tenant, { postcode });

  expect(body.sites[0].postcode).toBe(expected);
});

it('stores coordinates', async () => {
  const tenant = await createTestTenant(server);
  const coordinates = { lat: 51.454513, lng: -2.58791 };

  const { body } = await putSite(tenant, coordinates);

  expect(body.sites[0]).toMatchObject(coordinates);
});

it.each([
  { postcode: '' },
  { postcode: 'BS1' },
  { postcode: '90210' },
  { addressLines: [] },
  { lat: 51.45 },
  { lat: 91, lng: 0 },
])('returns 400 for %j', async overrides => {
  const tenant = await createTestTenant(server);

  expect((await putSite(tenant, overrides)).status).toBe(400);
});

it('rejects orders for an archived site', async () => {
  const tenant = await createTestTenant(server);

  await tenant.staff.put(`/sites/${tenant.siteId}/archived`, {
    archived: true,
  });

  expect((await sendOrderRequest(tenant)).status).toBe(404);
});

it('deletes a site without orders', async () => {
  const { staff, siteId, customerId } = await createTestTenant(server);

  await staff.delete(`/sites/${siteId}`);

  expect((await staff.get(`/customers/${customerId}`)).body.sites).toEqual([]);
});

it('returns 409 when deleting a site with an order', async () => {
  const tenant = await createTestTenant(server);
  await createOpenOrder(tenant);

  const { body } = await tenant.staff.delete(`/sites/${tenant.siteId}`);

  expect(body.code).toBe('RESOURCE_IN_USE');
});
