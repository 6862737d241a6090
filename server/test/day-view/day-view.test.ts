import {
  createClosedOrder,
  createOpenOrder,
  createRequestedLine,
} from '../support/order-factories.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import {
  createApprovedOrder,
  createClosedOrderOf,
  sendReview,
} from '../support/review-factories.js';
import {
  createDispatchedStop,
  createPlannedRun,
  sendSkip,
} from '../support/run-factories.js';
import {
  createTestCustomer,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { DELIVERY_DATE } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function addCustomer(tenant: TestTenant, name: string) {
  return { ...tenant, ...(await createTestCustomer(tenant, { name })) };
}

describe('GET /day-view', () => {
  const url = `/day-view?date=${DELIVERY_DATE}`;

  it('acceptance 8: sums the quantities of three orders per product', async () => {
    const tenant = await createTestTenant(server);
    const mince = await createWeighedProduct(tenant, { nominalWeightKg: 1.1 });
    const milk = await createTestProduct(tenant);
    await createClosedOrder(tenant, {
      lines: [createRequestedLine(mince, 2), createRequestedLine(milk, 12)],
    });
    await createClosedOrderOf(tenant, milk, 6);
    await createClosedOrderOf(await addCustomer(tenant, 'Bell Inn'), mince, 1);

    const response = await tenant.staff.get(url);

    expect(response.body.products).toMatchObject([
      { name: 'Beef mince', quantity: 3, weightKg: 3.3, customerCount: 2 },
      { name: 'Whole milk', quantity: 18, weightKg: null, customerCount: 1 },
    ]);
  });

  it('uses approved quantities and actual weights where they are entered', async () => {
    const tenant = await createTestTenant(server);
    const mince = await createWeighedProduct(tenant);
    const order = await createClosedOrderOf(tenant, mince, 3);
    await createClosedOrderOf(tenant, mince, 4);
    await sendReview(tenant, order, [
      { productId: mince.id, approvedQty: 2, actualWeightKg: 2.35 },
    ]);

    const response = await tenant.staff.get(url);

    expect(response.body.products).toMatchObject([
      {
        quantity: 6,
        weightKg: 6.35,
        isWeightEstimate: true,
        missingWeightCount: 1,
      },
    ]);
  });

  it('omits cancelled orders from product totals', async () => {
    const tenant = await createTestTenant(server);
    const { id, version } = await createOpenOrder(tenant);
    await tenant.customer.post(`/orders/${id}/cancel`, { version });

    const response = await tenant.staff.get(url);

    expect(response.body.products).toEqual([]);
  });

  it('does not add quantities of different units', async () => {
    const tenant = await createTestTenant(server);
    const milk = await createTestProduct(tenant);
    await createClosedOrderOf(tenant, milk, 12);
    await server.database
      .updateTable('products')
      .set({ unit: 'crate' })
      .where('id', '=', milk.id)
      .execute();
    await createClosedOrderOf(tenant, milk, 2);

    const response = await tenant.staff.get(url);

    expect(response.body.products).toMatchObject([
      { unit: 'bottle', quantity: 12 },
      { unit: 'crate', quantity: 2 },
    ]);
  });

  it('counts and values the orders of each status', async () => {
    const tenant = await createTestTenant(server);
    await createClosedOrder(tenant);
    await createClosedOrder(tenant);
    await createApprovedOrder(tenant);

    const response = await tenant.staff.get(url);

    expect(response.body.statusTotals).toMatchObject([
      { status: 'closed', orderCount: 2, totalMinor: 672 },
      { status: 'approved', orderCount: 1, totalMinor: 336 },
    ]);
  });

  it('counts a skipped order as a failed delivery', async () => {
    const tenant = await createTestTenant(server);
    await sendSkip(tenant.driver, await createDispatchedStop(tenant));

    const response = await tenant.staff.get(url);

    expect(response.body.failedDeliveryCount).toBe(1);
  });

  it('does not count a skipped order that is on another run', async () => {
    const tenant = await createTestTenant(server);
    const stop = await createDispatchedStop(tenant);
    await sendSkip(tenant.driver, stop);
    await createPlannedRun(tenant, [stop.order], { name: 'Second attempt' });

    const response = await tenant.staff.get(url);

    expect(response.body.failedDeliveryCount).toBe(0);
  });

  it('names the next date with orders for an empty date', async () => {
    const tenant = await createTestTenant(server);
    await createOpenOrder(tenant, { deliveryDate: '2027-01-15' });

    const response = await tenant.staff.get(url);

    expect(response.body).toMatchObject({
      cutoffAt: '2027-01-11T22:00:00.000+00:00',
      nextOrderDate: '2027-01-15',
      statusTotals: [],
      products: [],
    });
  });
});

describe('caching of GET /day-view', () => {
  const url = `/day-view?date=${DELIVERY_DATE}`;

  async function createCachedDay() {
    const tenant = await createTestTenant(server);
    const sample = await createTestProduct(tenant, { unitPriceMinor: 0 });
    const order = await createClosedOrderOf(tenant, sample, 2);
    const { body } = await tenant.staff.get(url);
    return { tenant, order, productId: sample.id, etag: body.etag };
  }

  it('returns 304 while nothing changed', async () => {
    const { tenant, etag } = await createCachedDay();

    const response = await tenant.staff.sendRequest({
      url,
      headers: { 'if-none-match': etag },
    });

    expect(response.status).toBe(304);
  });

  it('reflects a line edit that leaves the order total unchanged', async () => {
    const { tenant, order, productId } = await createCachedDay();
    await sendReview(tenant, order, [{ productId, approvedQty: 1 }]);

    const response = await tenant.staff.get(url);

    expect(response.body.products).toMatchObject([{ quantity: 1 }]);
  });

  it('reflects a renamed product', async () => {
    const { tenant, productId } = await createCachedDay();
    await server.database
      .updateTable('products')
      .set({ name: 'Jersey milk' })
      .where('id', '=', productId)
      .execute();

    const response = await tenant.staff.get(url);

    expect(response.body.products).toMatchObject([{ name: 'Jersey milk' }]);
  });
});

describe('GET /day-view/orders', () => {
  it('sorts the orders of the date by customer name', async () => {
    const tenant = await createTestTenant(server);
    await createOpenOrder(tenant, { deliveryDate: '2027-01-15' });
    await createClosedOrder(tenant);
    await createClosedOrder(await addCustomer(tenant, 'Bell Inn'));

    const response = await tenant.staff.get(
      `/day-view/orders?date=${DELIVERY_DATE}`,
    );

    expect(response.body.items).toMatchObject([
      { customerName: 'Bell Inn' },
      { customerName: 'The Anchor' },
    ]);
  });
});

describe('GET /day-view/products/:id', () => {
  it('lists who ordered the product', async () => {
    const tenant = await createTestTenant(server);
    const mince = await createWeighedProduct(tenant);
    await createClosedOrder(tenant);
    await createClosedOrderOf(tenant, mince, 2);
    await createClosedOrderOf(await addCustomer(tenant, 'Bell Inn'), mince, 5);

    const response = await tenant.staff.get(
      `/day-view/products/${mince.id}?date=${DELIVERY_DATE}`,
    );

    expect(response.body.lines).toMatchObject([
      { customerName: 'Bell Inn', quantity: 5 },
      { customerName: 'The Anchor', quantity: 2 },
    ]);
  });
});
