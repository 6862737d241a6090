import {
  createOpenOrder,
  createRequestedLine,
} from '../support/order-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import { updateRows } from '../support/row-updates.js';
import {
  createTestSite,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function listUsuals({ customer, siteId }: TestTenant) {
  return (await customer.get(`/catalogue/usuals?siteId=${siteId}`)).body.items;
}

it('lists the most ordered product first, with its last quantity', async () => {
  const tenant = await createTestTenant(server);
  const eggs = await createTestProduct(tenant, { name: 'Eggs' });
  const milk = await createTestProduct(tenant, { name: 'Milk' });
  await createOpenOrder(tenant, {
    lines: [createRequestedLine(eggs, 30), createRequestedLine(milk, 12)],
  });
  await createOpenOrder(tenant, {
    deliveryDate: '2027-01-13',
    lines: [createRequestedLine(milk, 8)],
  });

  expect(await listUsuals(tenant)).toEqual([
    { productId: milk.id, lastOrderedQty: 8 },
    { productId: eggs.id, lastOrderedQty: 30 },
  ]);
});

it.each([
  ['a cancelled order', { status: 'cancelled' }],
  ['an order older than 90 days', { deliveryDate: '2026-10-12' }],
] as const)('ignores %s', async (_name, changes) => {
  const tenant = await createTestTenant(server);
  await createOpenOrder(tenant);
  await updateRows(tenant, 'orders', changes);

  expect(await listUsuals(tenant)).toEqual([]);
});

it("ignores the orders of the customer's other sites", async () => {
  const tenant = await createTestTenant(server);
  await createOpenOrder(tenant, {
    siteId: await createTestSite(tenant, { name: 'Clifton' }),
  });

  expect(await listUsuals(tenant)).toEqual([]);
});
