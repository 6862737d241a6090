import { randomUUID } from 'node:crypto';
import {
  createClosedOrder,
  createOpenOrder,
  createOrderRequest,
  createRequestedLine,
  sendOrderRequest,
} from '../support/order-factories.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { AFTER_CUTOFF, DELIVERY_DATE } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('acceptance 1: places an open order at price list totals before the cut-off', async () => {
  const tenant = await createTestTenant(server);
  const milk = await createTestProduct(tenant, { unitPriceMinor: 168 });
  const eggs = await createTestProduct(tenant, { unitPriceMinor: 740 });

  const order = await createOpenOrder(tenant, {
    lines: [createRequestedLine(milk, 12), createRequestedLine(eggs, 2)],
  });

  expect(order).toMatchObject({
    status: 'open',
    deliveryDate: DELIVERY_DATE,
    netMinor: 3496,
    isEstimate: false,
  });
});

it('numbers orders per supplier', async () => {
  await createOpenOrder(await createTestTenant(server));

  const order = await createOpenOrder(await createTestTenant(server));

  expect(order.number).toBe(1001);
});

it('accepts a decimal quantity of a product sold by weight', async () => {
  const tenant = await createTestTenant(server);
  const lines = [createRequestedLine(await createWeighedProduct(tenant), 1.5)];

  const order = await createOpenOrder(tenant, { lines });

  expect(order).toMatchObject({ netMinor: 1200, isEstimate: true });
});

it('rejects a decimal quantity of a counted product by name', async () => {
  const tenant = await createTestTenant(server);
  const lines = [createRequestedLine(await createTestProduct(tenant), 1.5)];

  const response = await sendOrderRequest(tenant, { lines });

  expect(response.body).toMatchObject({
    code: 'WHOLE_QUANTITY_REQUIRED',
    details: { products: [{ name: 'Whole milk' }] },
  });
});

it.each([0, -1, 100_001, 1.0001])(
  'returns 400 naming the field for orderedQty=%d',
  async quantity => {
    const tenant = await createTestTenant(server);
    const lines = [
      createRequestedLine(await createWeighedProduct(tenant), quantity),
    ];

    const response = await sendOrderRequest(tenant, { lines });

    expect(response.status).toBe(400);
    expect(response.body.details.fields[0].path).toBe('lines.0.orderedQty');
  },
);

it('rejects a total above £10 million', async () => {
  const tenant = await createTestTenant(server);
  const product = await createTestProduct(tenant, { unitPriceMinor: 50_000 });

  const response = await sendOrderRequest(tenant, {
    lines: [createRequestedLine(product, 100_000)],
  });

  expect(response.body).toMatchObject({
    statusCode: 400,
    code: 'ORDER_TOTAL_TOO_LARGE',
  });
});

it('creates nothing after the cut-off', async () => {
  const tenant = await createTestTenant(server);
  server.clock.setNow(AFTER_CUTOFF);

  const response = await sendOrderRequest(tenant);

  expect(response.body.code).toBe('CUTOFF_PASSED');
  expect((await tenant.customer.get('/orders')).body.items).toEqual([]);
});

it('rejects a date that is not a delivery day', async () => {
  const tenant = await createTestTenant(server);

  const response = await sendOrderRequest(tenant, {
    deliveryDate: '2028-01-01',
  });

  expect(response.body.code).toBe('DELIVERY_DATE_UNAVAILABLE');
});

it('starts a staff order closed after the cut-off', async () => {
  const order = await createClosedOrder(await createTestTenant(server));

  expect(order).toMatchObject({
    status: 'closed',
    events: [{ kind: 'placed', actorRole: 'staff' }],
  });
});

it('returns the same order for a retry, even after the cut-off', async () => {
  const tenant = await createTestTenant(server);
  const request = await createOrderRequest(tenant);
  const order = await createOpenOrder(tenant, request);
  server.clock.setNow(AFTER_CUTOFF);

  const response = await tenant.customer.post('/orders', request);

  expect(response.body.id).toBe(order.id);
});

it('returns 409 with the order id when a clientId is reused with another payload', async () => {
  const tenant = await createTestTenant(server);
  const request = await createOrderRequest(tenant);
  const order = await createOpenOrder(tenant, request);

  const response = await tenant.customer.post('/orders', {
    ...request,
    note: 'Changed',
  });

  expect(response.body).toMatchObject({
    statusCode: 409,
    code: 'ORDER_EXISTS',
    details: { orderId: order.id },
  });
});

it('returns 409 with the order id for a second order of the same site and date', async () => {
  const tenant = await createTestTenant(server);
  const order = await createOpenOrder(tenant);

  const response = await sendOrderRequest(tenant);

  expect(response.body).toMatchObject({
    statusCode: 409,
    code: 'ORDER_EXISTS',
    details: { orderId: order.id },
  });
});

it('creates one order from ten concurrent placements', async () => {
  const tenant = await createTestTenant(server);
  const request = await createOrderRequest(tenant);

  const responses = await Promise.all(
    Array.from({ length: 10 }, () =>
      tenant.customer.post('/orders', { ...request, clientId: randomUUID() }),
    ),
  );

  expect(
    responses.map(response => response.status).toSorted((a, b) => a - b),
  ).toEqual([200, ...Array(9).fill(409)]);
});

it('returns one order to ten concurrent retries', async () => {
  const tenant = await createTestTenant(server);
  const request = await createOrderRequest(tenant);

  const orders = await Promise.all(
    Array.from({ length: 10 }, () => createOpenOrder(tenant, request)),
  );

  expect(new Set(orders.map(order => order.id)).size).toBe(1);
});

it.each([
  ['note', 'x'.repeat(1_001)],
  [
    'lines',
    Array.from({ length: 2_001 }, () => ({
      productId: randomUUID(),
      orderedQty: 1,
      unitPriceMinor: 1,
    })),
  ],
])('returns 400 naming %s when it is past its limit', async (path, value) => {
  const tenant = await createTestTenant(server);

  const { body } = await sendOrderRequest(tenant, { [path]: value });

  expect(body.details.fields).toMatchObject([{ path }]);
});
