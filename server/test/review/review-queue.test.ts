import type { Order } from '../../src/orders/orders.dto.js';
import {
  createClosedOrder,
  createOpenOrder,
  createRequestedLine,
} from '../support/order-factories.js';
import { createWeighedProduct } from '../support/product-factories.js';
import {
  createApprovedOrder,
  createClosedOrderOf,
  sendReview,
} from '../support/review-factories.js';
import { fetchOrder } from '../support/run-factories.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('GET /review-queue', () => {
  it('lists closed orders, oldest delivery date first', async () => {
    const tenant = await createTestTenant(server);
    const laterOrder = await createOpenOrder(tenant, {
      deliveryDate: '2027-01-13',
    });
    const earlierOrder = await createClosedOrder(tenant);
    server.clock.setNow('2027-01-13T06:00:00.000Z');

    const response = await tenant.staff.get('/review-queue');

    expect(response.body.items).toMatchObject([
      { id: earlierOrder.id },
      { id: laterOrder.id },
    ]);
  });

  it('omits open and approved orders', async () => {
    const tenant = await createTestTenant(server);
    await createOpenOrder(tenant, { deliveryDate: '2027-01-13' });
    await createApprovedOrder(tenant);

    const response = await tenant.staff.get('/review-queue');

    expect(response.body.items).toEqual([]);
  });

  it('summarises the missing weights and notes of an order', async () => {
    const tenant = await createTestTenant(server);
    const line = createRequestedLine(await createWeighedProduct(tenant));
    await createClosedOrder(tenant, { lines: [{ ...line, note: 'Coarse' }] });

    const response = await tenant.staff.get('/review-queue');

    expect(response.body.items).toMatchObject([
      { missingWeightCount: 1, hasNote: true },
    ]);
  });
});

describe('POST /review-queue/approve', () => {
  function sendBulkApproval(tenant: TestTenant, orders: Order[]) {
    return tenant.staff.post('/review-queue/approve', {
      orders: orders.map(({ id, version }) => ({ id, version })),
    });
  }

  it('approves each ready order with its delivery note', async () => {
    const tenant = await createTestTenant(server);
    const orders = [
      await createClosedOrder(tenant),
      await createClosedOrder(tenant),
    ];

    await sendBulkApproval(tenant, orders);

    for (const order of orders) {
      expect(await fetchOrder(tenant, order)).toMatchObject({
        status: 'approved',
        lines: [{ approvedQty: 2 }],
        documents: [{ kind: 'delivery_note' }],
      });
    }
  });

  it('skips only the order with a missing weight, and names the product', async () => {
    const tenant = await createTestTenant(server);
    const unweighedOrder = await createClosedOrderOf(
      tenant,
      await createWeighedProduct(tenant),
      2,
    );
    const readyOrder = await createClosedOrder(tenant);

    const response = await sendBulkApproval(tenant, [
      unweighedOrder,
      readyOrder,
    ]);

    expect(response.body).toEqual({
      approvedCount: 1,
      skippedOrders: [
        {
          id: unweighedOrder.id,
          reason: 'weight_required',
          unweighedProductNames: ['Beef mince'],
        },
      ],
    });
  });

  it('skips an order whose version is stale', async () => {
    const tenant = await createTestTenant(server);
    const order = await createClosedOrder(tenant);
    await sendReview(tenant, order, [
      { productId: order.lines[0].productId, approvedQty: 1 },
    ]);

    const response = await sendBulkApproval(tenant, [order]);

    expect(response.body.skippedOrders).toMatchObject([
      { reason: 'order_changed' },
    ]);
  });

  it('skips an order whose lines are all 0', async () => {
    const tenant = await createTestTenant(server);
    const order = await createClosedOrder(tenant);
    const emptyOrder = await getSuccessBody(
      sendReview(tenant, order, [
        { productId: order.lines[0].productId, approvedQty: 0 },
      ]),
    );

    const response = await sendBulkApproval(tenant, [emptyOrder]);

    expect(response.body.skippedOrders).toMatchObject([
      { reason: 'nothing_to_approve' },
    ]);
  });
});

describe('POST /review-queue/weights', () => {
  /** Sends a weight for one line of each order, based on the state that `orders` hold. */
  function sendWeights(
    tenant: TestTenant,
    orders: Order[],
    weightsKg: number[],
    { lineIndex = 0, batchReference = '' } = {},
  ) {
    return tenant.staff.post('/review-queue/weights', {
      productId: orders[0].lines[lineIndex].productId,
      batchReference,
      weights: orders.map(({ id, lines }, index) => ({
        orderId: id,
        actualWeightKg: weightsKg[index],
        previousQty: lines[lineIndex].orderedQty,
        previousWeightKg: lines[lineIndex].actualWeightKg,
      })),
    });
  }

  async function createFixture() {
    const tenant = await createTestTenant(server);
    const mince = await createWeighedProduct(tenant);
    return {
      tenant,
      mince,
      order: await createClosedOrderOf(tenant, mince, 2),
    };
  }

  it('updates the total of each order', async () => {
    const { tenant, mince, order } = await createFixture();
    const secondOrder = await createClosedOrderOf(tenant, mince, 1);

    await sendWeights(tenant, [order, secondOrder], [2.35, 0.9]);

    expect((await fetchOrder(tenant, order)).netMinor).toBe(1880);
    expect((await fetchOrder(tenant, secondOrder)).netMinor).toBe(720);
  });

  it('records batchReference on the weighed lines', async () => {
    const { tenant, order } = await createFixture();

    await sendWeights(tenant, [order], [2.35], { batchReference: 'LOT-7' });

    expect((await fetchOrder(tenant, order)).lines[0].batchReference).toBe(
      'LOT-7',
    );
  });

  it('accepts concurrent weights for different products of one order', async () => {
    const tenant = await createTestTenant(server);
    const mince = await createWeighedProduct(tenant);
    const salmon = await createWeighedProduct(tenant, { name: 'Salmon side' });
    const order = await createClosedOrder(tenant, {
      lines: [createRequestedLine(mince), createRequestedLine(salmon)],
    });

    await Promise.all([
      sendWeights(tenant, [order], [1.1]),
      sendWeights(tenant, [order], [1.2], { lineIndex: 1 }),
    ]);

    expect(await fetchOrder(tenant, order)).toMatchObject({
      netMinor: 1840,
      lines: [{ actualWeightKg: 1.1 }, { actualWeightKg: 1.2 }],
    });
  });

  it.each([{ actualWeightKg: 2.1 }, { approvedQty: 1 }])(
    'returns 409 after the concurrent edit %o',
    async edit => {
      const { tenant, mince, order } = await createFixture();
      await sendReview(tenant, order, [{ productId: mince.id, ...edit }]);

      const response = await sendWeights(tenant, [order], [2.35]);

      expect(response.body.code).toBe('VERSION_CONFLICT');
    },
  );

  it('returns 409 for an approved order', async () => {
    const { tenant, mince } = await createFixture();
    const order = await createApprovedOrder(tenant, {
      lines: [createRequestedLine(mince, 2)],
    });

    const response = await sendWeights(tenant, [order], [2.35]);

    expect(response.body.code).toBe('VERSION_CONFLICT');
  });

  it('makes an earlier version of the order stale', async () => {
    const { tenant, order } = await createFixture();
    await sendWeights(tenant, [order], [2.35]);

    const response = await sendReview(tenant, order, []);

    expect(response.body.code).toBe('VERSION_CONFLICT');
  });
});
