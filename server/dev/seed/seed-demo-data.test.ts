import { sql } from 'kysely';
import { AppConfig } from '../../src/config/app-config.js';
import { readSupplierRows } from '../../test/isolation/table-inspection.js';
import { createTestTenant } from '../../test/support/tenant-factories.js';
import { getSuccessBody, TestClient } from '../../test/support/test-client.js';
import { NOW } from '../../test/support/test-dates.js';
import {
  type TestServer,
  useTestServer,
} from '../../test/support/test-server.js';
import { HARBOUR_FOODS } from './data/harbour-foods.js';
import { getDemoId } from './demo-ids.js';
import { DEMO_PASSWORD } from './insert-supplier.js';
import { seedDemoData } from './seed-demo-data.js';

const SEED_TIMEOUT_MS = 180_000;
const ANCHOR_SITE_ID = getDemoId(
  HARBOUR_FOODS.id,
  'site',
  'The Anchor, Quayside',
);

function runSeed(server: TestServer, now: string) {
  return seedDemoData(server.application.get(AppConfig), now);
}

describe('in an empty database', () => {
  const server = useTestServer();

  async function fetchAs(email: string, url: string) {
    const { token, memberships, user } = await getSuccessBody(
      server.sendRequest({
        method: 'POST',
        url: '/auth/login',
        body: { email, password: DEMO_PASSWORD },
      }),
    );
    return getSuccessBody(
      new TestClient(server, token, memberships[0].id, user).get(url),
    );
  }

  // The starts share one database, so each continues from the data of the one before.
  describe.each([
    ['the first start, just after midnight', '2027-03-23T00:10:00.000Z'],
    ['a start the next afternoon', '2027-03-24T15:00:00.000Z'],
    ['a start a week later, after the cut-off', '2027-03-31T21:30:00.000Z'],
  ])('%s', (_name, now) => {
    beforeAll(() => runSeed(server, now), SEED_TIMEOUT_MS);
    beforeEach(() => server.clock.setNow(now));

    it('leaves The Anchor an open delivery date without an order', async () => {
      const { deliveryDates } = await fetchAs(
        'chef@anchor.example',
        `/ordering-terms?siteId=${ANCHOR_SITE_ID}`,
      );

      expect(deliveryDates[0]).toMatchObject({ openOrder: null });
    });

    it('has an active offer', async () => {
      const { products } = await fetchAs('chef@anchor.example', '/catalogue');

      expect(products).toContainEqual(
        expect.objectContaining({ name: 'Salmon side', unitPriceMinor: 1550 }),
      );
    });

    it('has closed orders to review', async () => {
      const { items } = await fetchAs('staff@harbour.example', '/orders');

      expect(items.map(order => order.status)).toContain('closed');
    });

    it('gives the driver one planned run of 8 approved orders', async () => {
      const { items } = await fetchAs('driver@harbour.example', '/runs/today');

      expect(items).toMatchObject([
        {
          status: 'planned',
          stops: Array.from({ length: 8 }, () => ({ isApproved: true })),
        },
      ]);
    });

    it('makes The Anchor stop 5', async () => {
      const { items } = await fetchAs('driver@harbour.example', '/runs/today');

      expect(items[0].stops[4].site.name).toBe('The Anchor, Quayside');
    });

    it('has only delivered and cancelled orders before today', async () => {
      const rows = await server.database
        .selectFrom('orders')
        .select('status')
        .distinct()
        .where('deliveryDate', '<', now.slice(0, 10))
        .orderBy('status')
        .execute();

      expect(rows).toEqual([{ status: 'cancelled' }, { status: 'delivered' }]);
    });

    it('has invoices for short deliveries', async () => {
      const invoices = await server.database
        .selectFrom('documents')
        .innerJoin('orders', 'orders.id', 'documents.orderId')
        .select('reference')
        .where('kind', '=', 'invoice')
        .where('shortLineCount', '>', 0)
        .execute();

      expect(invoices).not.toEqual([]);
    });

    it('records no event in the future', async () => {
      const events = await server.database
        .selectFrom('orderEvents')
        .select('kind')
        .where('occurredAt', '>', now)
        .execute();

      expect(events).toEqual([]);
    });

    it('queues no email', async () => {
      const { rows } = await sql`select name from pgboss.job`.execute(
        server.database,
      );

      expect(rows).toEqual([]);
    });

    it('changes nothing when it runs again', async () => {
      const scope = { server, supplierId: HARBOUR_FOODS.id };
      const rowsBefore = await readSupplierRows(scope);

      await runSeed(server, now);

      expect(await readSupplierRows(scope)).toEqual(rowsBefore);
    });
  });
});

describe('in a database with another supplier', () => {
  const server = useTestServer();

  it('adds no supplier', async () => {
    const { supplierId } = await createTestTenant(server);

    await runSeed(server, NOW);

    const suppliers = await server.database
      .selectFrom('suppliers')
      .select('id')
      .execute();
    expect(suppliers).toEqual([{ id: supplierId }]);
  });
});
