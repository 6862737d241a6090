import { createRequestedLines } from '../support/document-factories.js';
import {
  createClosedOrder,
  createOpenOrder,
  createRequestedLine,
} from '../support/order-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import { sendReview } from '../support/review-factories.js';
import { updateRows } from '../support/row-updates.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { AFTER_CUTOFF, CUTOFF } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('PUT /orders/:id', () => {
  it('replaces the lines', async () => {
    const tenant = await createTestTenant(server);
    const { id, version } = await createOpenOrder(tenant);
    const eggs = await createTestProduct(tenant, {
      name: 'Eggs',
      unitPriceMinor: 740,
    });

    const response = await tenant.customer.put(`/orders/${id}`, {
      version,
      lines: [createRequestedLine(eggs, 3)],
    });

    expect(response.body).toMatchObject({
      netMinor: 2220,
      lines: [{ name: 'Eggs', orderedQty: 3 }],
    });
  });

  it('returns 409 when version is stale', async () => {
    const tenant = await createTestTenant(server);
    const { id, version, lines } = await createOpenOrder(tenant);
    await tenant.customer.put(`/orders/${id}`, { version, lines });

    const response = await tenant.customer.put(`/orders/${id}`, {
      version,
      lines,
    });

    expect(response.body).toMatchObject({
      statusCode: 409,
      code: 'VERSION_CONFLICT',
    });
  });

  it('rejects a cancelled order', async () => {
    const tenant = await createTestTenant(server);
    const { id, version, lines } = await createOpenOrder(tenant);
    const cancellation = await tenant.customer.post(`/orders/${id}/cancel`, {
      version,
    });

    const response = await tenant.customer.put(`/orders/${id}`, {
      version: cancellation.body.version,
      lines,
    });

    expect(response.body.code).toBe('INVALID_TRANSITION');
  });
});

describe('POST /orders/:id/cancel', () => {
  it('lets a customer cancel an open order', async () => {
    const tenant = await createTestTenant(server);
    const { id, version } = await createOpenOrder(tenant);

    const response = await tenant.customer.post(`/orders/${id}/cancel`, {
      version,
    });

    expect(response.body).toMatchObject({
      status: 'cancelled',
      allowedActions: ['repeat'],
    });
  });

  it('requires a reason from staff', async () => {
    const tenant = await createTestTenant(server);
    const { id, version } = await createClosedOrder(tenant);

    const response = await tenant.staff.post(`/orders/${id}/cancel`, {
      version,
      reason: ' ',
    });

    expect(response.body.details.fields).toMatchObject([{ path: 'reason' }]);
  });

  it("shows the staff's reason to the customer", async () => {
    const tenant = await createTestTenant(server);
    const { id, version } = await createClosedOrder(tenant);

    await tenant.staff.post(`/orders/${id}/cancel`, {
      version,
      reason: 'Out of stock',
    });

    expect((await tenant.customer.get(`/orders/${id}`)).body.cancelReason).toBe(
      'Out of stock',
    );
  });
});

describe('one second after the cut-off, with the job stopped', () => {
  async function createExpiredOrder() {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);
    server.clock.setNow(AFTER_CUTOFF);
    return { ...tenant, order };
  }

  it('acceptance 2: reads the order as closed and not editable', async () => {
    const { customer, order } = await createExpiredOrder();

    const response = await customer.get(`/orders/${order.id}`);

    expect(response.body).toMatchObject({
      status: 'closed',
      allowedActions: ['repeat'],
    });
  });

  it("rejects the customer's edit", async () => {
    const { customer, order } = await createExpiredOrder();

    const response = await customer.put(`/orders/${order.id}`, order);

    expect(response.body.code).toBe('CUTOFF_PASSED');
  });

  it("rejects the customer's cancellation", async () => {
    const { customer, order } = await createExpiredOrder();

    const response = await customer.post(`/orders/${order.id}/cancel`, {
      version: order.version,
    });

    expect(response.body.code).toBe('CUTOFF_PASSED');
  });

  it('lets staff approve the order', async () => {
    const { staff, order } = await createExpiredOrder();

    const response = await staff.get(`/orders/${order.id}`);

    expect(response.body.allowedActions).toContain('approve');
  });

  it('dates the closed event at the cut-off', async () => {
    const { customer, order } = await createExpiredOrder();

    const response = await customer.get(`/orders/${order.id}`);

    expect(new Date(response.body.events.at(-1).occurredAt)).toEqual(
      new Date(CUTOFF),
    );
  });
});

describe('close-expired-orders job', () => {
  it('closes only the orders whose cut-off has passed', async () => {
    const tenant = await createTestTenant(server);
    await createOpenOrder(tenant);
    await createOpenOrder(tenant, { deliveryDate: '2027-01-13' });
    server.clock.setNow(AFTER_CUTOFF);

    await server.executeJob('close-expired-orders');

    const orders = await server.database
      .selectFrom('orders')
      .select('status')
      .where('supplierId', '=', tenant.supplierId)
      .orderBy('deliveryDate')
      .execute();
    expect(orders).toEqual([{ status: 'closed' }, { status: 'open' }]);
  });
});

it('keeps a line added during review when staff edit the order', async () => {
  const tenant = await createTestTenant(server);
  const orderedLine = createRequestedLine(await createTestProduct(tenant));
  const substitute = await createTestProduct(tenant, { name: 'Oat milk' });
  const { id, version } = await createClosedOrder(tenant, {
    lines: [orderedLine, createRequestedLine(substitute)],
  });
  await updateRows(
    tenant,
    'orderLines',
    { orderedQty: 0, approvedQty: 1 },
    { productId: substitute.id },
  );

  const response = await tenant.staff.put(`/orders/${id}`, {
    version,
    lines: [orderedLine],
  });

  expect(response.body.lines).toMatchObject([
    { name: 'Whole milk' },
    { name: 'Oat milk', approvedQty: 1 },
  ]);
});

it('unlinks a substitute when staff remove the product that it replaced', async () => {
  const tenant = await createTestTenant(server);
  const [milk, oatMilk, eggs] = await createRequestedLines(tenant, 3);
  const order = await createClosedOrder(tenant, { lines: [milk, eggs] });
  const { version } = await getSuccessBody(
    sendReview(tenant, order, [
      { ...oatMilk, approvedQty: 1, substitutesProductId: milk.productId },
    ]),
  );

  const { body } = await tenant.staff.put(`/orders/${order.id}`, {
    version,
    lines: [eggs],
  });

  expect(body.lines[1]).toMatchObject({
    productId: oatMilk.productId,
    substitutesProductId: null,
  });
});
