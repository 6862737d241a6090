import { createRequestedLine } from '../support/order-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import { updateRows } from '../support/row-updates.js';
import {
  createStandingOrder,
  createStandingOrderRequest,
  FRIDAY,
  listStandingOrders,
  sendStandingOrderRequest,
  TUESDAY,
  WEDNESDAY,
} from '../support/standing-order-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { DELIVERY_DATE } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const PAUSE = { startsOn: '2027-01-13', endsOn: '2027-01-20' };

it('places an occurrence that is already due when it is created', async () => {
  const tenant = await createTestTenant(server);

  const standingOrder = await createStandingOrder(tenant, {
    weekdays: [TUESDAY, FRIDAY],
  });

  expect(standingOrder).toMatchObject({
    occurrences: [{ deliveryDate: DELIVERY_DATE, order: { status: 'open' } }],
    nextDeliveryDate: '2027-01-15',
  });
});

it('creates one standing order for a retried request', async () => {
  const tenant = await createTestTenant(server);
  const request = await createStandingOrderRequest(tenant);
  const first = await createStandingOrder(tenant, request);

  const second = await createStandingOrder(tenant, request);

  expect(second.id).toBe(first.id);
});

it('accepts one of two concurrent standing orders that share a weekday', async () => {
  const tenant = await createTestTenant(server);

  const responses = await Promise.all([
    sendStandingOrderRequest(tenant),
    sendStandingOrderRequest(tenant, { weekdays: [WEDNESDAY, FRIDAY] }),
  ]);

  expect(responses.map(({ body }) => body.code).filter(Boolean)).toEqual([
    'WEEKDAY_TAKEN',
  ]);
});

it.each([
  ['VALIDATION_FAILED', { deliveryWeekdays: [FRIDAY] }],
  ['BELOW_MINIMUM_ORDER', { minimumOrderMinor: 5000 }],
  ['ACCOUNT_ON_HOLD', { onHold: true }],
])('returns %s for the trading terms %o', async (expectedCode, terms) => {
  const tenant = await createTestTenant(server);
  await updateRows(tenant, 'customers', terms);

  expect((await sendStandingOrderRequest(tenant)).body.code).toBe(expectedCode);
});

it('lets staff create one below the minimum order, and places it', async () => {
  const tenant = await createTestTenant(server);
  await updateRows(tenant, 'customers', { minimumOrderMinor: 5000 });

  await tenant.staff.post(
    '/standing-orders',
    await createStandingOrderRequest(tenant, { weekdays: [TUESDAY] }),
  );

  expect(await listStandingOrders(tenant)).toMatchObject([
    { occurrences: [{ outcome: 'placed' }] },
  ]);
});

it('replaces the weekdays and lines on an edit', async () => {
  const tenant = await createTestTenant(server);
  const { id, version } = await createStandingOrder(tenant);
  const eggs = await createTestProduct(tenant, { name: 'Eggs' });

  const response = await tenant.customer.put(`/standing-orders/${id}`, {
    version,
    weekdays: [FRIDAY],
    lines: [createRequestedLine(eggs, 3)],
  });

  expect(response.body).toMatchObject({
    weekdays: [FRIDAY],
    lines: [{ name: 'Eggs', orderedQty: 3 }],
  });
});

it('returns 409 when version is stale', async () => {
  const tenant = await createTestTenant(server);
  const { id, version } = await createStandingOrder(tenant);
  const request = await createStandingOrderRequest(tenant, { version });
  await tenant.staff.put(`/standing-orders/${id}`, request);

  const response = await tenant.customer.put(`/standing-orders/${id}`, request);

  expect(response.body.code).toBe('VERSION_CONFLICT');
});

it('pauses from startsOn to endsOn inclusive', async () => {
  const tenant = await createTestTenant(server);
  const { id } = await createStandingOrder(tenant);

  const response = await tenant.customer.put(
    `/standing-orders/${id}/pause`,
    PAUSE,
  );

  expect(response.body.nextDeliveryDate).toBe('2027-01-27');
});

it('rejects a pause that ends before it starts', async () => {
  const tenant = await createTestTenant(server);
  const { id } = await createStandingOrder(tenant);

  const response = await tenant.customer.put(`/standing-orders/${id}/pause`, {
    ...PAUSE,
    endsOn: DELIVERY_DATE,
  });

  expect(response.body.details.fields).toMatchObject([{ path: 'endsOn' }]);
});

it('resumes a paused standing order', async () => {
  const tenant = await createTestTenant(server);
  const { id } = await createStandingOrder(tenant);
  await tenant.customer.put(`/standing-orders/${id}/pause`, PAUSE);

  const response = await tenant.customer.delete(`/standing-orders/${id}/pause`);

  expect(response.body.nextDeliveryDate).toBe('2027-01-13');
});

it('keeps the placed order when the standing order ends', async () => {
  const tenant = await createTestTenant(server);
  const { id } = await createStandingOrder(tenant, { weekdays: [TUESDAY] });

  await tenant.customer.delete(`/standing-orders/${id}`);

  expect(await listStandingOrders(tenant)).toEqual([]);
  expect((await tenant.customer.get('/orders')).body.items).toMatchObject([
    { status: 'open' },
  ]);
});
