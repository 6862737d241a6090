import {
  createOpenOrder,
  createRequestedLine,
  sendOrderRequest,
} from '../support/order-factories.js';
import {
  createEmptyPriceList,
  createProductRequest,
  createTestCategory,
} from '../support/product-admin-factories.js';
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

function postProduct(overrides: Record<string, unknown>) {
  return tenant.staff.post('/products', createProductRequest(overrides));
}

function putProduct(id: string, overrides: Record<string, unknown>) {
  return tenant.staff.put(`/products/${id}`, createProductRequest(overrides));
}

describe('POST /products', () => {
  it('creates a product with its category and price', async () => {
    const { id: categoryId } = await createTestCategory(tenant);
    const prices = [{ priceListId: tenant.priceListId, unitPriceMinor: 168 }];

    const { body } = await postProduct({ sku: '0042', categoryId, prices });

    expect(body).toMatchObject({ sku: '0042', categoryIcon: 'dairy', prices });
  });

  it('returns 409 for a SKU that differs from another only in case', async () => {
    await createTestProduct(tenant, { sku: 'MILK-2' });

    const { body } = await postProduct({ sku: 'milk-2' });

    expect(body).toMatchObject({ statusCode: 409, code: 'SKU_TAKEN' });
  });

  it.each([
    ['not stated', null, null],
    ['none', [], []],
    ['unordered and repeated', ['milk', 'eggs', 'milk'], ['eggs', 'milk']],
  ])('stores allergens that are %s', async (_name, allergens, expected) => {
    const { body } = await postProduct({ allergens });

    expect(body.allergens).toEqual(expected);
  });

  it('stores the unit KG as kg', async () => {
    const { body } = await postProduct({
      unit: 'KG',
      soldByWeight: true,
      nominalWeightKg: 1,
    });

    expect(body.unit).toBe('kg');
  });

  it.each([
    ['name', { name: ' ' }],
    ['sku', { sku: '' }],
    ['vatRate', { vatRate: 17 }],
    ['allergens.0', { allergens: ['garlic'] }],
    ['nominalWeightKg', { soldByWeight: true }],
    ['nominalWeightKg', { soldByWeight: true, nominalWeightKg: 0 }],
    ['nominalWeightKg', { soldByWeight: true, unit: 'kg', nominalWeightKg: 2 }],
  ])('returns 400 naming %s for %o', async (path, overrides) => {
    const { body } = await postProduct(overrides);

    expect(body).toMatchObject({
      statusCode: 400,
      details: { fields: [{ path }] },
    });
  });
});

describe('PUT /products/:id', () => {
  it('keeps a price that the request does not list', async () => {
    const { id } = await createTestProduct(tenant, { unitPriceMinor: 168 });

    const { body } = await putProduct(id, { name: 'Skimmed milk' });

    expect(body.prices).toMatchObject([{ unitPriceMinor: 168 }]);
  });

  it('removes a price that is null', async () => {
    const { id } = await createTestProduct(tenant);

    const { body } = await putProduct(id, {
      prices: [{ priceListId: tenant.priceListId, unitPriceMinor: null }],
    });

    expect(body.prices).toEqual([]);
  });

  it('makes a deactivated product unavailable to order', async () => {
    const product = await createTestProduct(tenant);

    await putProduct(product.id, { active: false });

    const { body } = await sendOrderRequest(tenant, {
      lines: [createRequestedLine(product)],
    });
    expect(body.code).toBe('PRODUCT_UNAVAILABLE');
  });

  it('leaves the lines of a placed order unchanged', async () => {
    const order = await createOpenOrder(tenant);

    await putProduct(order.lines[0].productId, {
      name: 'Skimmed milk',
      prices: [{ priceListId: tenant.priceListId, unitPriceMinor: 999 }],
    });

    const { body } = await tenant.customer.get(`/orders/${order.id}`);
    expect(body.lines).toMatchObject([
      { name: 'Whole milk', unitPriceMinor: 168 },
    ]);
  });
});

describe('GET /products', () => {
  function revalidateProducts(etag: string) {
    return tenant.staff.sendRequest({
      url: '/products',
      headers: { 'if-none-match': etag },
    });
  }

  it('returns 304 after a change to prices only', async () => {
    const { id: productId } = await createTestProduct(tenant);
    const { body } = await tenant.staff.get('/products');
    await tenant.staff.post(`/price-lists/${tenant.priceListId}/prices`, {
      prices: [{ productId, unitPriceMinor: 200 }],
    });

    const { status } = await revalidateProducts(body.etag);

    expect(status).toBe(304);
  });

  it('returns the list again after a change to a product', async () => {
    const { id } = await createTestProduct(tenant);
    const { body: previous } = await tenant.staff.get('/products');
    await putProduct(id, { name: 'Skimmed milk' });

    const { body } = await revalidateProducts(previous.etag);

    expect(body.items).toMatchObject([{ name: 'Skimmed milk' }]);
  });

  it('lists active and inactive products by name', async () => {
    await createTestProduct(tenant, { name: 'Butter' });
    await createTestProduct(tenant, { name: 'asparagus', active: false });

    const { body } = await tenant.staff.get('/products');

    expect(body.items).toMatchObject([
      { name: 'asparagus' },
      { name: 'Butter' },
    ]);
  });
});

describe('GET /products/:id/customer-prices', () => {
  it('returns the price on the list of each customer', async () => {
    const { id } = await createTestProduct(tenant, { unitPriceMinor: 168 });
    const { id: priceListId } = await createEmptyPriceList(tenant);
    await createTestCustomer(tenant, { name: 'Grand Hotel', priceListId });

    const { body } = await tenant.staff.get(`/products/${id}/customer-prices`);

    expect(body.items).toMatchObject([
      { customerName: 'Grand Hotel', unitPriceMinor: null },
      { customerName: 'The Anchor', unitPriceMinor: 168 },
    ]);
  });

  it('omits archived customers', async () => {
    const { id } = await createTestProduct(tenant);
    await createTestCustomer(tenant, { archived: true });

    const { body } = await tenant.staff.get(`/products/${id}/customer-prices`);

    expect(body.items).toMatchObject([{ customerId: tenant.customerId }]);
  });
});
