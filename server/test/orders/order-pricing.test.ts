import {
  createOpenOrder,
  createRequestedLine,
  sendOrderRequest,
} from '../support/order-factories.js';
import {
  createTestOffer,
  createTestProduct,
} from '../support/product-factories.js';
import {
  createTestCustomer,
  createTestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('acceptance 3: stores the offer price on the placed line', async () => {
  const tenant = await createTestTenant(server);
  const { id: productId } = await createTestProduct(tenant, {
    unitPriceMinor: 700,
  });
  await createTestOffer(tenant, { productId, priceMinor: 600 });

  const order = await createOpenOrder(tenant, {
    lines: [{ productId, orderedQty: 2, unitPriceMinor: 600 }],
  });

  expect(order.lines).toMatchObject([
    { unitPriceMinor: 600, lineTotalMinor: 1200 },
  ]);
});

it('reports the lowest active offer when the shown price differs', async () => {
  const tenant = await createTestTenant(server);
  const product = await createTestProduct(tenant, { unitPriceMinor: 700 });
  await createTestOffer(tenant, { productId: product.id, priceMinor: 600 });
  await createTestOffer(tenant, {
    productId: product.id,
    priceMinor: 550,
    customerIds: [tenant.customerId],
  });

  const response = await sendOrderRequest(tenant, {
    lines: [createRequestedLine(product)],
  });

  expect(response.body).toMatchObject({
    code: 'PRICE_CHANGED',
    details: { products: [{ productId: product.id, unitPriceMinor: 550 }] },
  });
});

it("ignores another customer's offer", async () => {
  const tenant = await createTestTenant(server);
  const product = await createTestProduct(tenant, { unitPriceMinor: 700 });
  const { customerId } = await createTestCustomer(tenant);
  await createTestOffer(tenant, {
    productId: product.id,
    priceMinor: 600,
    customerIds: [customerId],
  });

  const order = await createOpenOrder(tenant, {
    lines: [createRequestedLine(product)],
  });

  expect(order.netMinor).toBe(700);
});

it.each([{ unitPriceMinor: null }, { active: false }])(
  'rejects by name a product with %o',
  async overrides => {
    const tenant = await createTestTenant(server);
    const product = await createTestProduct(tenant, {
      name: 'Saffron',
      ...overrides,
    });

    const response = await sendOrderRequest(tenant, {
      lines: [createRequestedLine(product)],
    });

    expect(response.body).toMatchObject({
      code: 'PRODUCT_UNAVAILABLE',
      details: { products: [{ name: 'Saffron' }] },
    });
  },
);

it('rounds VAT per line and sums it', async () => {
  const tenant = await createTestTenant(server);
  const products = await Promise.all(
    [1, 2, 3].map(() =>
      createTestProduct(tenant, { unitPriceMinor: 103, vatRate: 20 }),
    ),
  );

  const order = await createOpenOrder(tenant, {
    lines: products.map(product => createRequestedLine(product)),
  });

  expect(order.vatMinor).toBe(63);
});

it('charges no VAT when the supplier has no VAT number', async () => {
  const tenant = await createTestTenant(server, { vatNumber: null });
  const product = await createTestProduct(tenant, { vatRate: 20 });

  const order = await createOpenOrder(tenant, {
    lines: [createRequestedLine(product)],
  });

  expect(order).toMatchObject({ vatMinor: 0, lines: [{ vatRate: 0 }] });
});

it("keeps an existing line's offer price when the order is edited after the offer ends", async () => {
  const tenant = await createTestTenant(server);
  const { id: productId } = await createTestProduct(tenant, {
    unitPriceMinor: 700,
  });
  const addedProduct = await createTestProduct(tenant, { unitPriceMinor: 300 });
  await createTestOffer(tenant, { productId, priceMinor: 600 });
  const order = await createOpenOrder(tenant, {
    deliveryDate: '2027-01-14',
    lines: [{ productId, orderedQty: 2, unitPriceMinor: 600 }],
  });
  server.clock.setNow('2027-01-12T09:00:00Z');

  const response = await tenant.customer.put(`/orders/${order.id}`, {
    version: order.version,
    lines: [...order.lines, createRequestedLine(addedProduct)],
  });

  expect(response.body.netMinor).toBe(1500);
});
