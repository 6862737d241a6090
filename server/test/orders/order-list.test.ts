import { createOpenOrder } from '../support/order-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('pages through orders, latest delivery date first', async () => {
  const tenant = await createTestTenant(server);
  for (const deliveryDate of ['2027-01-13', '2027-01-12', '2027-01-14']) {
    await createOpenOrder(tenant, { deliveryDate });
  }

  const firstPage = (await tenant.customer.get('/orders?limit=2')).body;
  const lastPage = (
    await tenant.customer.get(`/orders?limit=2&cursor=${firstPage.nextCursor}`)
  ).body;

  expect(
    [...firstPage.items, ...lastPage.items].map(order => order.deliveryDate),
  ).toEqual(['2027-01-14', '2027-01-13', '2027-01-12']);
  expect(lastPage.nextCursor).toBeUndefined();
});

it('returns 400 for a malformed cursor', async () => {
  const { customer } = await createTestTenant(server);

  const response = await customer.get('/orders?cursor=invalid');

  expect(response.status).toBe(400);
});

it('filters by status', async () => {
  const tenant = await createTestTenant(server);
  const { id, version } = await createOpenOrder(tenant);
  await tenant.customer.post(`/orders/${id}/cancel`, { version });
  await createOpenOrder(tenant);

  const response = await tenant.customer.get('/orders?filter=cancelled');

  expect(response.body.items).toMatchObject([{ id }]);
});

it('treats % in the search text as a literal character', async () => {
  const tenant = await createTestTenant(server);
  const { id } = await createOpenOrder(tenant, { poReference: '50% deposit' });
  await createOpenOrder(tenant, { deliveryDate: '2027-01-13' });

  const response = await tenant.customer.get('/orders?search=%25');

  expect(response.body.items).toMatchObject([{ id }]);
});
