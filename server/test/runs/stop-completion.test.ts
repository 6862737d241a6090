import { randomUUID } from 'node:crypto';
import {
  createClosedOrder,
  createRequestedLine,
} from '../support/order-factories.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import { createApprovedOrder } from '../support/review-factories.js';
import {
  createDeliveredOrder,
  createDispatchedStop,
  createPlannedStop,
  deliverOrder,
  fetchOrder,
  fetchRunPlan,
  sendCompletion,
} from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('acceptance 9: records a replayed completion once, with the reduced quantity', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);
  const report = {
    clientId: randomUUID(),
    deliveredQuantities: [1],
    comment: 'One leaked',
  };

  await sendCompletion(tenant.driver, stop, report);
  await sendCompletion(tenant.driver, stop, report);

  const order = await fetchOrder(tenant, stop.order);
  expect(order).toMatchObject({
    status: 'delivered',
    netMinor: 168,
    lines: [{ deliveredQty: 1 }],
  });
  expect(order.events.filter(event => event.kind === 'delivered')).toHaveLength(
    1,
  );
});

it('makes one delivery and one invoice of a clientId sent twice at once and again later', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);
  const clientId = randomUUID();
  const sendReport = () => sendCompletion(tenant.driver, stop, { clientId });

  const responses = [
    ...(await Promise.all([sendReport(), sendReport()])),
    await sendReport(),
  ];

  const { events, documents } = await fetchOrder(tenant, stop.order);
  expect(responses).toMatchObject(
    Array(3).fill({ status: 200, body: { conflictReason: null } }),
  );
  expect(events.filter(event => event.kind === 'delivered')).toHaveLength(1);
  expect(documents.filter(({ kind }) => kind === 'invoice')).toHaveLength(1);
});

it('charges a weighed shortage pro rata', async () => {
  const tenant = await createTestTenant(server);
  const product = await createWeighedProduct(tenant, { unitPriceMinor: 2499 });

  const order = await createDeliveredOrder(tenant, {
    lines: [createRequestedLine(product, 3)],
    lineEdits: [{ productId: product.id, actualWeightKg: 2.35 }],
    deliveredQuantities: [2],
  });

  expect(order.netMinor).toBe(3915);
});

it('needs no report for a line approved at 0', async () => {
  const tenant = await createTestTenant(server);
  const products = [
    await createTestProduct(tenant),
    await createTestProduct(tenant),
  ];
  const approvedOrder = await createApprovedOrder(tenant, {
    lines: products.map(product => createRequestedLine(product)),
    lineEdits: [{ productId: products[1].id, approvedQty: 0 }],
  });

  const order = await deliverOrder(tenant, {
    ...approvedOrder,
    lines: [approvedOrder.lines[0]],
  });

  expect(order.lines.map(line => line.deliveredQty)).toEqual([1, 0]);
});

it('shows the customer the comment, recipient and signature', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);
  const proof = {
    comment: 'In the fridge',
    recipientName: 'Sam',
    signaturePath: 'M10 20L300 150M40 60L41 60',
  };

  await sendCompletion(tenant.driver, stop, proof);

  const { body } = await tenant.customer.get(`/orders/${stop.order.id}`);
  expect(body.lastDeliveryAttempt).toMatchObject(proof);
});

it.each([
  ["the device's time", '2027-01-12T07:41:00+01:00', '2027-01-12T06:41:00Z'],
  [
    "the server's time when the device is ahead",
    '2027-01-12T11:00:00Z',
    '2027-01-12T09:00:00Z',
  ],
  [
    "the server's time when the device's precedes the placement",
    '2001-01-01T00:00:00Z',
    '2027-01-12T09:00:00Z',
  ],
])(
  'sets the delivery time to %s',
  async (_title, completedAt, expectedTime) => {
    const tenant = await createTestTenant(server);
    const stop = await createDispatchedStop(tenant);
    server.clock.setNow('2027-01-12T09:00:00.000Z');

    await sendCompletion(tenant.driver, stop, { completedAt });

    const { events } = await fetchOrder(tenant, stop.order);
    expect(new Date(events.at(-1).occurredAt)).toEqual(new Date(expectedTime));
  },
);

it('rejects completing a stop that is waiting for approval', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(
    tenant,
    await createClosedOrder(tenant),
  );

  const response = await sendCompletion(tenant.driver, stop);

  expect(response.body.code).toBe('ORDER_NOT_APPROVED');
});

it.each([
  [
    'more than was approved',
    { deliveredQuantities: [3] },
    'lines.0.deliveredQty',
  ],
  ['a malformed signature', { signaturePath: 'M10 20Z' }, 'signaturePath'],
  ['nothing delivered and no comment', { deliveredQuantities: [0] }, 'comment'],
])('returns 400 for %s', async (_title, overrides, path) => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);

  const response = await sendCompletion(tenant.driver, stop, overrides);

  expect(response.body.details.fields).toMatchObject([{ path }]);
});

it('returns 400 for a fraction of a counted product', async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);

  const response = await sendCompletion(tenant.driver, stop, {
    deliveredQuantities: [1.5],
  });

  expect(response.body.code).toBe('WHOLE_QUANTITY_REQUIRED');
});

describe('recorded by staff', () => {
  it('delivers a stop of a run that was never started', async () => {
    const tenant = await createTestTenant(server);
    const stop = await createPlannedStop(tenant);

    await sendCompletion(tenant.staff, stop);

    const { events } = await fetchOrder(tenant, stop.order);
    expect(events.at(-1)).toMatchObject({
      kind: 'delivered',
      actorRole: 'staff',
    });
    expect((await fetchRunPlan(tenant)).runs[0].status).toBe('done');
  });

  it('returns 409 when the driver has already recorded the stop', async () => {
    const tenant = await createTestTenant(server);
    const stop = await createDispatchedStop(tenant);
    await sendCompletion(tenant.driver, stop);

    const response = await sendCompletion(tenant.staff, stop);

    expect(response.body.code).toBe('RUN_CHANGED');
  });
});
