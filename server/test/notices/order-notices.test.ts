import { CONFIRMATION, useNoticeServer } from '../support/notice-server.js';
import {
  createOpenOrder,
  createOrderRequest,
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
import {
  createDeliveredOrder,
  createDispatchedStop,
  sendSkip,
} from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';

const { server, receiveNotices } = useNoticeServer();

it('confirms an order with its lines and total', async () => {
  const tenant = await createTestTenant(server);
  const mince = await createWeighedProduct(tenant);
  const cola = await createTestProduct(tenant, {
    name: 'Cola',
    unitPriceMinor: 999,
    vatRate: 20,
  });

  await createOpenOrder(tenant, {
    lines: [createRequestedLine(mince, 2), createRequestedLine(cola, 2)],
  });

  const [{ text }] = await receiveNotices(tenant.customer);
  expect(text).toContain(
    [
      'Beef mince (2 × pack): est. £16.00',
      'Cola (2 × bottle): £19.98',
      'Subtotal: £35.98',
      'VAT: £4.00',
      'Estimated total: £39.98',
    ].join('\n'),
  );
});

it('confirms a replayed placement once', async () => {
  const tenant = await createTestTenant(server);
  const request = await createOrderRequest(tenant);
  await tenant.customer.post('/orders', request);

  await tenant.customer.post('/orders', request);

  expect(await receiveNotices(tenant.customer)).toMatchObject([CONFIRMATION]);
});

it('reports a shortage at approval', async () => {
  const tenant = await createTestTenant(server);
  const milk = await createTestProduct(tenant);
  const order = await createClosedOrderOf(tenant, milk, 12);

  await sendApproval(tenant, order, [{ productId: milk.id, approvedQty: 10 }]);

  const [, { text }] = await receiveNotices(tenant.customer);
  expect(text).toContain('Whole milk (You ordered 12 × bottle): 10 × bottle');
});

it.each([
  [0, 9],
  [1, 8.999],
])(
  'sends %d shortage notices when 10 kg of loose goods weigh %d kg',
  async (expectedCount, actualWeightKg) => {
    const tenant = await createTestTenant(server);
    const carrots = await createWeighedProduct(tenant, { unit: 'kg' });
    const order = await createClosedOrderOf(tenant, carrots, 10);

    await sendApproval(tenant, order, [
      { productId: carrots.id, actualWeightKg },
    ]);

    const [, ...shortageNotices] = await receiveNotices(tenant.customer);
    expect(shortageNotices).toHaveLength(expectedCount);
  },
);

it('reports no shortage of an order that was cancelled before the job ran', async () => {
  const tenant = await createTestTenant(server);
  const milk = await createTestProduct(tenant);
  const { id, version } = await createApprovedOrder(tenant, {
    lines: [createRequestedLine(milk, 12)],
    lineEdits: [{ productId: milk.id, approvedQty: 10 }],
  });

  await tenant.staff.post(`/orders/${id}/cancel`, {
    version,
    reason: 'Snow',
  });

  expect(await receiveNotices(tenant.customer)).toMatchObject([
    CONFIRMATION,
    { subject: 'Order 1001 has been cancelled' },
  ]);
});

it('reports a new delivery date', async () => {
  const tenant = await createTestTenant(server);
  const { id, deliveryDate } = await createOpenOrder(tenant);
  await receiveNotices(tenant.customer);

  await tenant.staff.post(
    `/delivery-schedule/dates/${deliveryDate}/orders/move`,
    { orderIds: [id], newDate: '2027-01-13' },
  );

  expect(await receiveNotices(tenant.customer)).toMatchObject([
    CONFIRMATION,
    { subject: 'Order 1001 has moved to Wed 13 Jan 2027' },
  ]);
});

it('reports a substitution at approval', async () => {
  const tenant = await createTestTenant(server);
  const milk = await createTestProduct(tenant);
  const oatMilk = await createTestProduct(tenant, { name: 'Oat milk' });
  const order = await createClosedOrderOf(tenant, milk, 2);

  await sendApproval(tenant, order, [
    { productId: milk.id, approvedQty: 0 },
    {
      productId: oatMilk.id,
      approvedQty: 2,
      unitPriceMinor: 168,
      substitutesProductId: milk.id,
    },
  ]);

  const [, { text }] = await receiveNotices(tenant.customer);
  expect(text).toContain('Whole milk (You ordered 2 × bottle): Unavailable');
  expect(text).toContain('Oat milk (Instead of Whole milk): 2 × bottle');
});

it('sends nothing for an approval without changes', async () => {
  const tenant = await createTestTenant(server);

  await createApprovedOrder(tenant);

  expect(await receiveNotices(tenant.customer)).toMatchObject([CONFIRMATION]);
});

it("reports the supplier's cancellation with its reason", async () => {
  const tenant = await createTestTenant(server);
  const { id, version } = await createOpenOrder(tenant);

  await tenant.staff.post(`/orders/${id}/cancel`, {
    version,
    reason: 'Road closed',
  });

  const [, { subject, text }] = await receiveNotices(tenant.customer);
  expect(subject).toBe('Order 1001 has been cancelled');
  expect(text).toContain('Reason: Road closed');
});

it("sends nothing for the customer's own cancellation", async () => {
  const tenant = await createTestTenant(server);
  const { id, version } = await createOpenOrder(tenant);

  await getSuccessBody(
    tenant.customer.post(`/orders/${id}/cancel`, { version }),
  );

  expect(await receiveNotices(tenant.customer)).toMatchObject([CONFIRMATION]);
});

it('reports a skipped stop with its reason', async () => {
  const tenant = await createTestTenant(server);

  await sendSkip(tenant.driver, await createDispatchedStop(tenant));

  const [, { subject, text }] = await receiveNotices(tenant.customer);
  expect(subject).toBe('Order 1001 was not delivered');
  expect(text).toContain('Reason: Nobody there');
});

it('sends nothing when staff take an order off a run', async () => {
  const tenant = await createTestTenant(server);
  const { stopId } = await createDispatchedStop(tenant);

  await getSuccessBody(tenant.staff.delete(`/stops/${stopId}`));

  expect(await receiveNotices(tenant.customer)).toMatchObject([CONFIRMATION]);
});

it('attaches the same invoice PDF that the customer downloads', async () => {
  const tenant = await createTestTenant(server);

  const order = await createDeliveredOrder(tenant);

  const [, { attachments }] = await receiveNotices(tenant.customer);
  const invoice = order.documents.find(({ kind }) => kind === 'invoice');
  const download = await tenant.customer.get(`/documents/${invoice.id}`);
  expect(attachments).toMatchObject([
    {
      filename: `${invoice.reference}.pdf`,
      contentType: 'application/pdf',
      content: download.body,
    },
  ]);
});
