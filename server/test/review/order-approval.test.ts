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
  sendApproval,
} from '../support/review-factories.js';
import { createDispatchedStop, fetchOrder } from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { AFTER_CUTOFF } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('POST /orders/:id/approve', () => {
  it('acceptance 5: charges £18.80 for 2.35 kg at £8 per kg', async () => {
    const tenant = await createTestTenant(server);
    const mince = await createWeighedProduct(tenant);
    const order = await createClosedOrderOf(tenant, mince, 2);

    const response = await sendApproval(tenant, order, [
      { productId: mince.id, actualWeightKg: 2.35 },
    ]);

    expect(response.body).toMatchObject({
      status: 'approved',
      isEstimate: false,
      lines: [{ approvedQty: 2, lineTotalMinor: 1880 }],
    });
  });

  it('acceptance 6: rejects a missing weight and names the line', async () => {
    const tenant = await createTestTenant(server);
    const mince = await createWeighedProduct(tenant);
    const order = await createClosedOrderOf(tenant, mince, 2);

    const response = await sendApproval(tenant, order);

    expect(response.body).toMatchObject({
      statusCode: 400,
      code: 'WEIGHT_REQUIRED',
      details: { products: [{ name: 'Beef mince' }] },
    });
  });

  it('approves an unedited line at its ordered quantity', async () => {
    const tenant = await createTestTenant(server);
    const order = await createClosedOrder(tenant);

    const response = await sendApproval(tenant, order);

    expect(response.body.lines).toMatchObject([
      { orderedQty: 2, approvedQty: 2 },
    ]);
  });

  it('needs no weight and charges nothing for a line approved at 0', async () => {
    const tenant = await createTestTenant(server);
    const mince = await createWeighedProduct(tenant);
    const milk = await createTestProduct(tenant);
    const order = await createClosedOrder(tenant, {
      lines: [createRequestedLine(mince), createRequestedLine(milk)],
    });

    const response = await sendApproval(tenant, order, [
      { productId: mince.id, approvedQty: 0 },
    ]);

    expect(response.body.lines[0]).toMatchObject({
      lineTotalMinor: 0,
      isShort: true,
    });
  });

  it('rejects an order whose lines are all 0', async () => {
    const tenant = await createTestTenant(server);
    const order = await createClosedOrder(tenant);

    const response = await sendApproval(tenant, order, [
      { productId: order.lines[0].productId, approvedQty: 0 },
    ]);

    expect(response.body.code).toBe('NOTHING_TO_APPROVE');
  });

  it('rejects an order that is still open', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);

    const response = await sendApproval(tenant, order);

    expect(response.body.code).toBe('INVALID_TRANSITION');
  });

  it('approves an order 1 second after its cut-off with the job stopped', async () => {
    const tenant = await createTestTenant(server);
    await createOpenOrder(tenant);
    server.clock.setNow(AFTER_CUTOFF);
    const queue = await tenant.staff.get('/review-queue');

    const response = await sendApproval(tenant, queue.body.items[0]);

    expect(response.body.status).toBe('approved');
  });

  it('returns 409 to one of two concurrent approvals', async () => {
    const tenant = await createTestTenant(server);
    const order = await createClosedOrder(tenant);

    const responses = await Promise.all([
      sendApproval(tenant, order),
      sendApproval(tenant, order),
    ]);

    expect(new Set(responses.map(response => response.status))).toEqual(
      new Set([200, 409]),
    );
  });
});

describe('POST /orders/:id/reopen', () => {
  it('returns an approved order to closed and keeps its weights', async () => {
    const tenant = await createTestTenant(server);
    const mince = await createWeighedProduct(tenant);
    const { id, version } = await createApprovedOrder(tenant, {
      lines: [createRequestedLine(mince, 2)],
    });

    const response = await tenant.staff.post(`/orders/${id}/reopen`, {
      version,
    });

    expect(response.body).toMatchObject({
      status: 'closed',
      lines: [{ actualWeightKg: 2 }],
    });
  });

  it('rejects an order that is out for delivery', async () => {
    const tenant = await createTestTenant(server);
    const { order } = await createDispatchedStop(tenant);
    const { id, version } = await fetchOrder(tenant, order);

    const response = await tenant.staff.post(`/orders/${id}/reopen`, {
      version,
    });

    expect(response.body.code).toBe('INVALID_TRANSITION');
  });
});
