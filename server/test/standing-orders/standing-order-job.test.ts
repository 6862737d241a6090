import { PriceRepository } from '../../src/pricing/price.repository.js';
import {
  createOpenOrder,
  createRequestedLine,
} from '../support/order-factories.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import { updateRows } from '../support/row-updates.js';
import { useSmtpInbox } from '../support/smtp-inbox.js';
import {
  createStandingOrder,
  createTenantWithStandingOrder,
  FRIDAY,
  listOccurrences,
  listOrders,
  TUESDAY,
  WEDNESDAY_DATE,
} from '../support/standing-order-factories.js';
import {
  createTestSite,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { AFTER_CUTOFF, DELIVERY_DATE, NOW } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));

/** By default, runs just after Tuesday's cut-off, when Wednesday is the next open date. */
function runJob(now = AFTER_CUTOFF) {
  server.clock.setNow(now);
  return server.executeJob('place-standing-orders');
}

async function readEmailText({ customer }: TestTenant) {
  await server.executeQueuedJobs('send-notice');
  return inbox
    .listEmails(customer.user.email)
    .map(email => email.text)
    .join();
}

it('places an open order at current prices when its date becomes the next open one', async () => {
  const tenant = await createTenantWithStandingOrder(server);
  await updateRows(tenant, 'priceListItems', { unitPriceMinor: 200 });

  await runJob();

  expect(await listOrders(tenant)).toMatchObject([
    { status: 'open', deliveryDate: WEDNESDAY_DATE, netMinor: 400 },
  ]);
});

it('places the next open date more than 24 hours before its cut-off', async () => {
  const tenant = await createTenantWithStandingOrder(server);
  await updateRows(
    tenant,
    'deliveryDays',
    { open: false },
    { date: DELIVERY_DATE },
  );

  await runJob(NOW);

  expect(await listOrders(tenant)).toHaveLength(1);
});

it("takes the next open date from the customer's permitted weekdays", async () => {
  const tenant = await createTenantWithStandingOrder(server, {
    weekdays: [FRIDAY],
  });
  await updateRows(tenant, 'customers', { deliveryWeekdays: [FRIDAY] });

  await runJob(NOW);

  expect(await listOrders(tenant)).toMatchObject([
    { deliveryDate: '2027-01-15' },
  ]);
});

it.each([
  [1, '24 hours', '2027-01-12T21:00:00Z'],
  [0, 'just over 24 hours', '2027-01-12T21:00:01Z'],
])(
  'places %d orders for a later date %s before its cut-off',
  async (expectedCount, _name, cutoffAt) => {
    const tenant = await createTenantWithStandingOrder(server);
    await updateRows(
      tenant,
      'deliveryDays',
      { cutoffAt },
      { date: WEDNESDAY_DATE },
    );

    await runJob(NOW);

    expect(await listOrders(tenant)).toHaveLength(expectedCount);
  },
);

it("leaves the site's existing order unchanged", async () => {
  const tenant = await createTenantWithStandingOrder(server);
  const { id } = await createOpenOrder(tenant, {
    deliveryDate: WEDNESDAY_DATE,
  });

  await runJob();

  expect(await listOrders(tenant)).toMatchObject([{ id, version: 1 }]);
  expect(await listOccurrences(tenant)).toMatchObject([
    { outcome: 'order_exists', order: { id } },
  ]);
});

it('tells the customer that their existing order stands', async () => {
  const tenant = await createTenantWithStandingOrder(server);
  await createOpenOrder(tenant, { deliveryDate: WEDNESDAY_DATE });

  await runJob();

  expect(await readEmailText(tenant)).toContain('already has an order');
});

it('creates one order from two concurrent jobs', async () => {
  const tenant = await createTenantWithStandingOrder(server);

  await Promise.all([runJob(), runJob()]);

  expect(await listOrders(tenant)).toHaveLength(1);
  expect(await listOccurrences(tenant)).toMatchObject([{ outcome: 'placed' }]);
});

it('does not place a cancelled occurrence again', async () => {
  const tenant = await createTenantWithStandingOrder(server, {
    weekdays: [TUESDAY],
  });
  const [{ id, version }] = await listOrders(tenant);
  await tenant.customer.post(`/orders/${id}/cancel`, { version });

  await runJob(NOW);

  expect(await listOrders(tenant)).toMatchObject([{ status: 'cancelled' }]);
});

it.each([{ active: false }, { soldByWeight: false }])(
  'drops 1.5 packs of a product with %o, with a notice',
  async changes => {
    const tenant = await createTestTenant(server);
    const beef = await createWeighedProduct(tenant);
    await createStandingOrder(tenant, {
      lines: [
        createRequestedLine(await createTestProduct(tenant)),
        createRequestedLine(beef, 1.5),
      ],
    });
    await updateRows(tenant, 'products', changes, { id: beef.id });

    await runJob();

    expect(await listOrders(tenant)).toMatchObject([{ lineCount: 1 }]);
    expect(await listOccurrences(tenant)).toMatchObject([
      { droppedProductNames: ['Beef mince'] },
    ]);
    expect(await readEmailText(tenant)).toContain('Beef mince');
  },
);

it.each([
  ['no_products', 'products', { active: false }],
  ['account_on_hold', 'customers', { onHold: true }],
  ['no_delivery', 'deliveryDays', { open: false }],
  ['no_delivery', 'customers', { deliveryWeekdays: [FRIDAY] }],
  ['total_too_large', 'priceListItems', { unitPriceMinor: 600_000_000 }],
] as const)(
  'skips with outcome %s after %s change to %o',
  async (outcome, table, changes) => {
    const tenant = await createTenantWithStandingOrder(server);
    await updateRows(tenant, table, changes);

    await runJob();

    expect(await listOccurrences(tenant)).toMatchObject([
      { outcome, order: null },
    ]);
  },
);

it.each<[string, (tenant: TestTenant & { url: string }) => Promise<unknown>]>([
  [
    'it is paused',
    ({ customer, url }) =>
      customer.put(`${url}/pause`, {
        startsOn: WEDNESDAY_DATE,
        endsOn: WEDNESDAY_DATE,
      }),
  ],
  ['it has ended', ({ customer, url }) => customer.delete(url)],
  [
    'its site is archived',
    tenant => updateRows(tenant, 'sites', { archived: true }),
  ],
])('places nothing when %s', async (_name, applyChange) => {
  const tenant = await createTenantWithStandingOrder(server);
  await applyChange(tenant);

  await runJob();

  expect(await listOrders(tenant)).toEqual([]);
});

describe('when one of two standing orders fails', () => {
  async function runFailingJob(now?: string) {
    const tenant = await createTenantWithStandingOrder(server);
    await createStandingOrder(tenant, {
      siteId: await createTestSite(tenant, { name: 'Clifton' }),
    });
    vi.spyOn(
      server.application.get(PriceRepository),
      'findPricedProducts',
    ).mockRejectedValueOnce(new Error('Injected failure'));
    await expect(runJob(now)).rejects.toThrow('errorCount=1');
    return tenant;
  }

  // Standing orders of earlier tests would otherwise receive the injected failure.
  beforeEach(async () => {
    await server.database.deleteFrom('standingOrders').execute();
  });

  it('places the other', async () => {
    const tenant = await runFailingJob();

    expect(await listOrders(tenant)).toHaveLength(1);
  });

  it('places the failed one on the next run', async () => {
    const tenant = await runFailingJob();

    await runJob();

    expect(await listOrders(tenant)).toHaveLength(2);
  });

  it('tells the customer of a failure within 4 hours of the cut-off', async () => {
    const tenant = await runFailingJob('2027-01-12T18:00:00.000Z');

    expect(await readEmailText(tenant)).toContain(
      'A fault on our side stopped it',
    );
  });
});
