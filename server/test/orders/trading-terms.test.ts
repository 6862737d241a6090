import type { Order } from '../../src/orders/orders.dto.js';
import {
  createClosedOrder,
  createOpenOrder,
  createOrderRequest,
  createRequestedLine,
  sendOrderRequest,
} from '../support/order-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import { updateRows } from '../support/row-updates.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import {
  AFTER_CUTOFF,
  DELIVERY_DATE,
  DELIVERY_MORNING,
} from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createTenantWithTerms(terms: object) {
  const tenant = await createTestTenant(server);
  await updateRows(tenant, 'customers', terms);
  return tenant;
}

async function listDates(
  tenant: TestTenant,
  role: 'customer' | 'staff' = 'customer',
) {
  const response = await tenant[role].get(
    `/ordering-terms?siteId=${tenant.siteId}`,
  );
  return response.body.deliveryDates;
}

function changeQuantity(
  { customer }: TestTenant,
  order: Order,
  orderedQty: number,
) {
  return customer.put(`/orders/${order.id}`, {
    version: order.version,
    lines: [{ ...order.lines[0], orderedQty }],
  });
}

describe('delivery dates', () => {
  it('start at the next open date', async () => {
    const [first] = await listDates(await createTestTenant(server));

    expect(first).toEqual({
      date: DELIVERY_DATE,
      cutoffAt: '2027-01-11T22:00:00.000+00:00',
      openOrder: null,
      closedOrder: null,
    });
  });

  it('exclude a date past its cut-off for a customer', async () => {
    const tenant = await createTestTenant(server);
    server.clock.setNow(AFTER_CUTOFF);

    expect((await listDates(tenant))[0].date).toBe('2027-01-13');
  });

  it('include today past its cut-off for staff', async () => {
    const tenant = await createTestTenant(server);
    server.clock.setNow(DELIVERY_MORNING);

    expect((await listDates(tenant, 'staff'))[0].date).toBe(DELIVERY_DATE);
  });

  it('exclude a closed date', async () => {
    const tenant = await createTestTenant(server);
    await updateRows(
      tenant,
      'deliveryDays',
      { open: false },
      { date: DELIVERY_DATE },
    );

    expect((await listDates(tenant))[0].date).toBe('2027-01-13');
  });

  it("name the site's open order", async () => {
    const tenant = await createTestTenant(server);
    const { id, number } = await createOpenOrder(tenant);

    expect((await listDates(tenant))[0].openOrder).toEqual({ id, number });
  });

  it("name the site's closed order", async () => {
    const tenant = await createTestTenant(server);
    const { id, number } = await createClosedOrder(tenant);

    const [first] = await listDates(tenant, 'staff');

    expect(first.closedOrder).toEqual({ id, number });
  });

  it('do not name a cancelled order', async () => {
    const tenant = await createTestTenant(server);
    const { id, version } = await createClosedOrder(tenant);
    await tenant.staff.post(`/orders/${id}/cancel`, {
      version,
      reason: 'Kitchen closed',
    });

    const [first] = await listDates(tenant, 'staff');

    expect(first.closedOrder).toBeNull();
  });
});

describe('permitted weekdays', () => {
  it('limit the delivery dates', async () => {
    const tenant = await createTenantWithTerms({ deliveryWeekdays: [5] });

    expect((await listDates(tenant)).slice(0, 2)).toMatchObject([
      { date: '2027-01-15' },
      { date: '2027-01-22' },
    ]);
  });

  it('reject an order for another weekday', async () => {
    const tenant = await createTenantWithTerms({ deliveryWeekdays: [5] });

    const response = await sendOrderRequest(tenant);

    expect(response.body.code).toBe('DELIVERY_DATE_UNAVAILABLE');
  });
});

describe('minimum order', () => {
  it('rejects a smaller order with the amount missing before VAT', async () => {
    const tenant = await createTenantWithTerms({ minimumOrderMinor: 5000 });
    const product = await createTestProduct(tenant, {
      unitPriceMinor: 4500,
      vatRate: 20,
    });

    const response = await sendOrderRequest(tenant, {
      lines: [createRequestedLine(product)],
    });

    expect(response.body).toMatchObject({
      code: 'BELOW_MINIMUM_ORDER',
      details: { amountMinor: 500 },
    });
  });

  it('accepts an order of exactly the minimum', async () => {
    const tenant = await createTenantWithTerms({ minimumOrderMinor: 336 });

    expect((await createOpenOrder(tenant)).netMinor).toBe(336);
  });

  it('does not bind staff', async () => {
    const tenant = await createTenantWithTerms({ minimumOrderMinor: 5000 });

    const response = await tenant.staff.post(
      '/orders',
      await createOrderRequest(tenant),
    );

    expect(response.status).toBe(200);
  });

  it('rejects an edit that lowers the order below it', async () => {
    const tenant = await createTenantWithTerms({ minimumOrderMinor: 336 });

    const response = await changeQuantity(
      tenant,
      await createOpenOrder(tenant),
      1,
    );

    expect(response.body.code).toBe('BELOW_MINIMUM_ORDER');
  });

  it('accepts an increase to an order that is already below it', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);
    await updateRows(tenant, 'customers', { minimumOrderMinor: 5000 });

    expect((await changeQuantity(tenant, order, 3)).status).toBe(200);
  });
});

describe('account on hold', () => {
  it.each(['customer', 'staff'] as const)(
    'rejects an order from role %s',
    async role => {
      const tenant = await createTenantWithTerms({ onHold: true });

      const response = await tenant[role].post(
        '/orders',
        await createOrderRequest(tenant),
      );

      expect(response.body.code).toBe('ACCOUNT_ON_HOLD');
    },
  );

  it("rejects the customer's edit", async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);
    await updateRows(tenant, 'customers', { onHold: true });

    expect((await changeQuantity(tenant, order, 3)).body.code).toBe(
      'ACCOUNT_ON_HOLD',
    );
  });

  it('lets the customer cancel', async () => {
    const tenant = await createTestTenant(server);
    const { id, version } = await createOpenOrder(tenant);
    await updateRows(tenant, 'customers', { onHold: true });

    const response = await tenant.customer.post(`/orders/${id}/cancel`, {
      version,
    });

    expect(response.body.status).toBe('cancelled');
  });
});
