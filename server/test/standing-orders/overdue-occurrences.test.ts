import { updateRows } from '../support/row-updates.js';
import { openDate } from '../support/schedule-actions.js';
import { useSmtpInbox } from '../support/smtp-inbox.js';
import {
  createStandingOrder,
  createStandingOrderRequest,
  createTenantWithStandingOrder,
  FRIDAY,
  listOccurrences,
  listOrders,
  WEDNESDAY,
  WEDNESDAY_DATE,
} from '../support/standing-order-factories.js';
import { createPatternInput } from '../support/supplier-inputs.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

// Wednesday's cut-off is on Tuesday at 22:00. No test runs the job before it.
const WEDNESDAY_MORNING = '2027-01-13T03:00:00.000Z';
const THURSDAY_MORNING = '2027-01-14T03:00:00.000Z';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));

function runJob(now = WEDNESDAY_MORNING) {
  server.clock.setNow(now);
  return server.executeJob('place-standing-orders');
}

it('places a closed order for staff to review until the delivery date ends', async () => {
  const tenant = await createTenantWithStandingOrder(server);

  await runJob();

  expect(await listOrders(tenant)).toMatchObject([
    { status: 'closed', deliveryDate: WEDNESDAY_DATE },
  ]);
});

it('records a date that has ended as missed', async () => {
  const tenant = await createTenantWithStandingOrder(server);

  await runJob(THURSDAY_MORNING);

  expect(await listOccurrences(tenant)).toMatchObject([
    { deliveryDate: WEDNESDAY_DATE, outcome: 'missed', order: null },
  ]);
});

it.each([
  ['Standing order placed late', WEDNESDAY_MORNING],
  ['Standing order skipped', THURSDAY_MORNING],
])('emails "%s" once', async (expectedSubject, now) => {
  const { customer } = await createTenantWithStandingOrder(server);

  await runJob(now);
  await runJob(now);

  await server.executeQueuedJobs('send-notice');
  expect(inbox.listEmails(customer.user.email)).toMatchObject([
    { subject: expect.stringContaining(expectedSubject) },
  ]);
});

it('skips an overdue date of an account on hold', async () => {
  const tenant = await createTenantWithStandingOrder(server);
  await updateRows(tenant, 'customers', { onHold: true });

  await runJob();

  expect(await listOccurrences(tenant)).toMatchObject([
    { outcome: 'account_on_hold' },
  ]);
});

it('places a date whose cut-off staff move to before the standing order was created', async () => {
  const tenant = await createTenantWithStandingOrder(server);
  const now = '2027-01-11T21:30:00.000Z';
  server.clock.setNow(now);
  await tenant.staff.post(`/delivery-schedule/dates/${WEDNESDAY_DATE}/open`, {
    cutoffTime: '12:00',
    cutoffDaysBefore: 3,
  });

  await runJob(now);

  expect(await listOrders(tenant)).toMatchObject([{ status: 'closed' }]);
});

it('records an overdue date as missed when the standing order changes first', async () => {
  const tenant = await createTenantWithStandingOrder(server);
  server.clock.setNow(WEDNESDAY_MORNING);
  await tenant.customer.put(
    tenant.url,
    await createStandingOrderRequest(tenant, { version: 1 }),
  );

  await runJob();

  expect(await listOccurrences(tenant)).toMatchObject([
    { outcome: 'missed', order: null },
  ]);
});

describe('ignores a date that had closed when', () => {
  it('the standing order was created', async () => {
    const tenant = await createTestTenant(server);
    server.clock.setNow(WEDNESDAY_MORNING);
    await createStandingOrder(tenant);

    await runJob();

    expect(await listOccurrences(tenant)).toEqual([]);
  });

  it('the standing order was created, after the cut-off moves to a later past time', async () => {
    const tenant = await createTestTenant(server);
    server.clock.setNow('2027-01-12T22:30:00.000Z');
    await createStandingOrder(tenant);
    server.clock.setNow(WEDNESDAY_MORNING);
    await getSuccessBody(openDate(tenant, WEDNESDAY_DATE, '23:00'));

    await runJob();

    expect(await listOccurrences(tenant)).toEqual([]);
  });

  it('the standing order was resumed', async () => {
    const tenant = await createTenantWithStandingOrder(server);
    const pause = { startsOn: WEDNESDAY_DATE, endsOn: WEDNESDAY_DATE };
    await tenant.customer.put(`${tenant.url}/pause`, pause);
    server.clock.setNow(WEDNESDAY_MORNING);
    await getSuccessBody(tenant.customer.delete(`${tenant.url}/pause`));

    await runJob();

    expect(await listOccurrences(tenant)).toEqual([]);
  });

  it.each(['customer', 'site'])('the %s was restored', async kind => {
    const tenant = await createTenantWithStandingOrder(server);
    const url = `/${kind}s/${tenant[`${kind}Id`]}/archived`;
    await tenant.staff.put(url, { archived: true });
    server.clock.setNow(WEDNESDAY_MORNING);
    await getSuccessBody(tenant.staff.put(url, { archived: false }));

    await runJob();

    expect(await listOccurrences(tenant)).toEqual([]);
  });

  it('the weekly pattern added it', async () => {
    const tenant = await createTenantWithStandingOrder(server);
    const url = '/delivery-schedule/pattern';
    await tenant.staff.put(url, createPatternInput([]));
    server.clock.setNow(WEDNESDAY_MORNING);
    await getSuccessBody(
      tenant.staff.put(url, createPatternInput([WEDNESDAY, FRIDAY])),
    );

    await runJob();

    expect(await listOccurrences(tenant)).toEqual([]);
  });
});
