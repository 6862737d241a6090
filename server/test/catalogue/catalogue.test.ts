import { gunzipSync } from 'node:zlib';
import {
  createTestOffer,
  createTestProduct,
} from '../support/product-factories.js';
import { updateRows } from '../support/row-updates.js';
import {
  createTestCustomer,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { DELIVERY_MORNING } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function getCatalogue({ customer }: Pick<TestTenant, 'customer'>) {
  return getSuccessBody(customer.get('/catalogue'));
}

function revalidateCatalogue({ customer }: TestTenant, etag: string) {
  return customer.sendRequest({
    url: '/catalogue',
    headers: { 'if-none-match': etag },
  });
}

function createCategory({ supplierId }: TestTenant, name: string) {
  return server.database
    .insertInto('categories')
    .values({ supplierId, name })
    .returning('id')
    .executeTakeFirstOrThrow();
}

it('sorts products by name, ignoring case and accents', async () => {
  const tenant = await createTestTenant(server);
  for (const name of ['Flour', 'Éclairs', 'apples']) {
    await createTestProduct(tenant, { name });
  }

  const { products } = await getCatalogue(tenant);

  expect(products.map(({ name }) => name)).toEqual([
    'apples',
    'Éclairs',
    'Flour',
  ]);
});

it.each([{ unitPriceMinor: null }, { active: false }])(
  'omits a product with %o',
  async overrides => {
    const tenant = await createTestTenant(server);
    await createTestProduct(tenant, overrides);

    expect((await getCatalogue(tenant)).products).toEqual([]);
  },
);

it('omits a category without products', async () => {
  const tenant = await createTestTenant(server);
  const dairy = await createCategory(tenant, 'Dairy');
  await createCategory(tenant, 'Fish');
  await createTestProduct(tenant, { categoryId: dairy.id });

  expect((await getCatalogue(tenant)).categories).toMatchObject([
    { name: 'Dairy' },
  ]);
});

it('returns the offer price with the list price', async () => {
  const tenant = await createTestTenant(server);
  const { id } = await createTestProduct(tenant, { unitPriceMinor: 168 });
  await createTestOffer(tenant, { productId: id, priceMinor: 150 });

  expect((await getCatalogue(tenant)).products).toMatchObject([
    { unitPriceMinor: 150, listPriceMinor: 168, isOffer: true },
  ]);
});

it("does not serve one customer's cached offer to another on the same price list", async () => {
  const tenant = await createTestTenant(server);
  const other = await createTestCustomer(tenant, { name: 'The Bell' });
  const { id } = await createTestProduct(tenant);
  await createTestOffer(tenant, {
    productId: id,
    priceMinor: 150,
    customerIds: [tenant.customerId],
  });
  await getCatalogue(tenant);

  expect((await getCatalogue(other)).products).toMatchObject([
    { isOffer: false },
  ]);
});

it("gives staff the named customer's catalogue", async () => {
  const tenant = await createTestTenant(server);
  await createTestProduct(tenant);

  const response = await tenant.staff.get(
    `/catalogue?customerId=${tenant.customerId}`,
  );

  expect(response.body).toEqual(await getCatalogue(tenant));
});

it('requires customerId from staff', async () => {
  const { staff } = await createTestTenant(server);

  const response = await staff.get('/catalogue');

  expect(response.body.details.fields).toMatchObject([{ path: 'customerId' }]);
});

it('compresses the body for a client that accepts gzip', async () => {
  const tenant = await createTestTenant(server);
  await createTestProduct(tenant);

  const { body, headers } = await tenant.customer.sendRequest({
    url: '/catalogue',
    headers: { 'accept-encoding': 'gzip' },
  });

  expect(JSON.parse(gunzipSync(body).toString()).etag).toBe(headers.etag);
});

describe('If-None-Match', () => {
  const changes: Record<string, (tenant: TestTenant) => unknown> = {
    'a product is added': tenant => createTestProduct(tenant),
    'a product is renamed': tenant =>
      updateRows(tenant, 'products', { name: 'Skimmed milk' }),
    'a category is renamed': tenant =>
      updateRows(tenant, 'categories', { name: 'Chilled' }),
    'a price changes': tenant =>
      updateRows(tenant, 'priceListItems', { unitPriceMinor: 170 }),
    'a price is deleted': ({ supplierId }) =>
      server.database
        .deleteFrom('priceListItems')
        .where('supplierId', '=', supplierId)
        .execute(),
    'an offer changes': tenant =>
      updateRows(tenant, 'offers', { priceMinor: 140 }),
    'an offer expires without a write': () =>
      server.clock.setNow(DELIVERY_MORNING),
    'the VAT number is removed': ({ supplierId }) =>
      server.database
        .updateTable('suppliers')
        .set({ vatNumber: null })
        .where('id', '=', supplierId)
        .execute(),
    'the customer moves to another price list': async tenant => {
      const { id } = await server.database
        .insertInto('priceLists')
        .values({ supplierId: tenant.supplierId, name: 'Hotels' })
        .returning('id')
        .executeTakeFirstOrThrow();
      await updateRows(tenant, 'customers', { priceListId: id });
    },
  };

  it('returns 304 while nothing changed', async () => {
    const tenant = await createTestTenant(server);
    await createTestProduct(tenant);
    const { etag } = await getCatalogue(tenant);
    server.clock.setNow(DELIVERY_MORNING);

    expect((await revalidateCatalogue(tenant, etag)).status).toBe(304);
  });

  it.each(Object.entries(changes))(
    'returns 200 after %s',
    async (_name, applyChange) => {
      const tenant = await createTestTenant(server);
      const category = await createCategory(tenant, 'Dairy');
      const { id } = await createTestProduct(tenant, {
        categoryId: category.id,
      });
      await createTestOffer(tenant, { productId: id, priceMinor: 150 });
      const { etag } = await getCatalogue(tenant);

      await applyChange(tenant);

      expect((await revalidateCatalogue(tenant, etag)).status).toBe(200);
    },
  );
});

it("returns a product's description and allergens", async () => {
  const tenant = await createTestTenant(server);
  const information = { description: 'From Somerset', allergens: ['milk'] };
  const { id } = await createTestProduct(tenant, information);

  const response = await tenant.customer.get(`/catalogue/products/${id}`);

  expect(response.body).toEqual(information);
});
