import { createEmptyPriceList } from '../support/product-admin-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import {
  createTestCustomer,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let tenant: TestTenant;

beforeEach(async () => {
  tenant = await createTestTenant(server);
});

function postPrices(
  prices: { productId: string; unitPriceMinor: number | null }[],
  priceListId: string = tenant.priceListId,
) {
  return tenant.staff.post(`/price-lists/${priceListId}/prices`, { prices });
}

async function getPrices(priceListId: string = tenant.priceListId) {
  const { body } = await tenant.staff.get(`/price-lists/${priceListId}`);
  return body.priceMinorByProductId;
}

describe('price lists', () => {
  it('counts priced and unpriced products among the active ones', async () => {
    await createTestProduct(tenant);
    await createTestProduct(tenant, { unitPriceMinor: null });
    await createTestProduct(tenant, { active: false });
    await createTestProduct(tenant, { active: false, unitPriceMinor: null });

    const { body } = await tenant.staff.get('/price-lists');

    expect(body.items).toMatchObject([
      { pricedProductCount: 1, unpricedProductCount: 1 },
    ]);
  });

  it('copies the prices of another list', async () => {
    const product = await createTestProduct(tenant, { unitPriceMinor: 168 });

    const { body: copy } = await tenant.staff.post('/price-lists', {
      name: 'Hotels',
      copyFromId: tenant.priceListId,
    });

    expect(await getPrices(copy.id)).toEqual({ [product.id]: 168 });
  });

  it('renames a list', async () => {
    const { body } = await tenant.staff.put(
      `/price-lists/${tenant.priceListId}`,
      { name: 'Trade' },
    );

    expect(body.name).toBe('Trade');
  });

  it('returns 409 for a name that differs from another only in case', async () => {
    const { body } = await tenant.staff.post('/price-lists', {
      name: 'STANDARD',
    });

    expect(body).toMatchObject({ statusCode: 409, code: 'NAME_TAKEN' });
  });

  it('deletes a list with its prices', async () => {
    const { id } = await createEmptyPriceList(tenant);
    await createTestProduct({ ...tenant, priceListId: id });

    await tenant.staff.delete(`/price-lists/${id}`);

    const { body } = await tenant.staff.get('/price-lists');
    expect(body.items).toMatchObject([{ name: 'Standard' }]);
  });

  it('returns 409 when deleting a list that a customer is on', async () => {
    const { body } = await tenant.staff.delete(
      `/price-lists/${tenant.priceListId}`,
    );

    expect(body).toMatchObject({ statusCode: 409, code: 'RESOURCE_IN_USE' });
  });

  it('assigns only the listed customers', async () => {
    const { id } = await createEmptyPriceList(tenant);
    const { customerId } = await createTestCustomer(tenant, {
      name: 'Grand Hotel',
    });

    await tenant.staff.post(`/price-lists/${id}/customers`, {
      customerIds: [customerId],
    });

    const { body } = await tenant.staff.get('/price-lists');
    expect(body.items).toMatchObject([
      { name: 'Hotels', customerCount: 1 },
      { name: 'Standard', customerCount: 1 },
    ]);
  });
});

describe('POST /price-lists/:id/prices', () => {
  it.each([
    ['adds', null, 200, 200],
    ['changes', 168, 200, 200],
    ['removes', 168, null, undefined],
  ])(
    '%s a price',
    async (_name, previousPriceMinor, unitPriceMinor, expected) => {
      const { id: productId } = await createTestProduct(tenant, {
        unitPriceMinor: previousPriceMinor,
      });

      await postPrices([{ productId, unitPriceMinor }]);

      expect((await getPrices())[productId]).toBe(expected);
    },
  );

  it('leaves other price lists unchanged', async () => {
    const { id: productId } = await createTestProduct(tenant, {
      unitPriceMinor: 168,
    });
    const otherList = await createEmptyPriceList(tenant);

    await postPrices([{ productId, unitPriceMinor: null }], otherList.id);

    expect(await getPrices()).toEqual({ [productId]: 168 });
  });

  it.each([-1, 1.5])(
    'returns 400 for unitPriceMinor=%s',
    async unitPriceMinor => {
      const { id: productId } = await createTestProduct(tenant);

      const { status } = await postPrices([{ productId, unitPriceMinor }]);

      expect(status).toBe(400);
    },
  );

  it('returns 400 for a product that is listed twice', async () => {
    const { id: productId } = await createTestProduct(tenant);

    const { status } = await postPrices([
      { productId, unitPriceMinor: 100 },
      { productId, unitPriceMinor: 200 },
    ]);

    expect(status).toBe(400);
  });

  it('saves 5,000 prices in one request', async () => {
    const products = await server.database
      .insertInto('products')
      .values(
        Array.from({ length: 5000 }, (_, index) => ({
          supplierId: tenant.supplierId,
          name: 'Whole milk',
          sku: String(index),
          unit: 'bottle',
        })),
      )
      .returning('id')
      .execute();

    const { body } = await postPrices(
      products.map(({ id }) => ({ productId: id, unitPriceMinor: 100 })),
    );

    expect(body.pricedProductCount).toBe(5000);
  });
});
