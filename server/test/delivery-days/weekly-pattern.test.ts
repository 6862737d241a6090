import {
  createOpenOrder,
  sendOrderRequest,
} from '../support/order-factories.js';
import { fetchOrder } from '../support/run-factories.js';
import {
  closeDate,
  findScheduledDay,
  openDate,
} from '../support/schedule-actions.js';
import { createPatternInput } from '../support/supplier-inputs.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { DELIVERY_DATE } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const TUESDAY = 2;
const FRIDAY = 5;

const server = useTestServer();

function savePattern(tenant, weekdays: number[], cutoffTime?: string) {
  return tenant.staff.put(
    '/delivery-schedule/pattern',
    createPatternInput(weekdays, cutoffTime),
  );
}

it('returns the saved pattern', async () => {
  const tenant = await createTestTenant(server);
  await savePattern(tenant, [TUESDAY, FRIDAY], '17:30');

  const { body } = await tenant.staff.get('/delivery-schedule');

  expect(body).toMatchObject(createPatternInput([TUESDAY, FRIDAY], '17:30'));
});

it('accepts orders for an added weekday without waiting for the job', async () => {
  const tenant = await createTestTenant(server);
  await savePattern(tenant, []);

  await savePattern(tenant, [TUESDAY]);

  expect((await sendOrderRequest(tenant)).status).toBe(200);
});

it('rejects orders for a removed weekday', async () => {
  const tenant = await createTestTenant(server);

  await savePattern(tenant, [FRIDAY]);

  expect((await sendOrderRequest(tenant)).body.code).toBe(
    'DELIVERY_DATE_UNAVAILABLE',
  );
});

it('applies a new cut-off to open orders', async () => {
  const tenant = await createTestTenant(server);
  const order = await createOpenOrder(tenant);

  await savePattern(tenant, [TUESDAY], '23:30');

  expect((await fetchOrder(tenant, order)).cutoffAt).toBe(
    '2027-01-11T23:30:00.000+00:00',
  );
});

it('keeps a date with orders open when its weekday is removed', async () => {
  const tenant = await createTestTenant(server);
  await createOpenOrder(tenant);

  const { body } = await savePattern(tenant, [FRIDAY]);

  expect(body.keptDates).toEqual([DELIVERY_DATE]);
  expect(await findScheduledDay(tenant, DELIVERY_DATE)).toMatchObject({
    open: true,
    isOverride: true,
    orderCount: 1,
  });
});

it('keeps a closed date closed', async () => {
  const tenant = await createTestTenant(server);
  await closeDate(tenant, DELIVERY_DATE);

  await savePattern(tenant, [TUESDAY], '23:30');

  expect(await findScheduledDay(tenant, DELIVERY_DATE)).toMatchObject({
    open: false,
  });
});

it("keeps a date's own cut-off", async () => {
  const tenant = await createTestTenant(server);
  await openDate(tenant, DELIVERY_DATE, '21:30');

  await savePattern(tenant, [TUESDAY], '23:30');

  expect((await findScheduledDay(tenant, DELIVERY_DATE)).cutoffAt).toBe(
    '2027-01-11T21:30:00.000+00:00',
  );
});

it('projects the pattern beyond the generated dates', async () => {
  const tenant = await createTestTenant(server);

  expect(await findScheduledDay(tenant, '2027-07-01')).toMatchObject({
    open: true,
    cutoffAt: '2027-06-30T22:00:00.000+01:00',
  });
});

it.each([
  ['a repeated weekday', [TUESDAY, TUESDAY], '22:00'],
  ['weekday 8', [8], '22:00'],
  ['the time 24:00', [TUESDAY], '24:00'],
])('returns 400 for %s', async (_name, weekdays, cutoffTime) => {
  const tenant = await createTestTenant(server);

  const response = await savePattern(tenant, weekdays, cutoffTime);

  expect(response.status).toBe(400);
});
