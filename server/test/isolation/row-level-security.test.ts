import { type RawBuilder, sql } from 'kysely';
import { Database } from '../../src/database/database.js';
import {
  createClosedOrder,
  createOpenOrder,
} from '../support/order-factories.js';
import { createDeliveredOrder } from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { getSuccessBody, type TestClient } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';
import { runAsMember } from './member-transaction.js';

const server = useTestServer();

/** Returns how many rows `statement` reads or writes. */
async function countRowsAsMember(
  client: TestClient,
  statement: RawBuilder<unknown>,
) {
  const { numAffectedRows, rows } = await runAsMember(server, client, () =>
    statement.execute(server.application.get(Database).query),
  );
  return Number(numAffectedRows ?? rows.length);
}

it('enables row-level security on every table', async () => {
  const { rows } = await sql`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and not relrowsecurity`.execute(
    server.database,
  );

  expect(rows).toEqual([]);
});

it('fixes search_path in every SECURITY DEFINER function', async () => {
  const { rows } = await sql`
    select proname from pg_proc
    where pronamespace = 'public'::regnamespace and prosecdef and proconfig is null`.execute(
    server.database,
  );

  expect(rows).toEqual([]);
});

it('runs a query outside a request transaction as the anonymous role', async () => {
  const { rows } = await sql`select current_user as role`.execute(
    server.application.get(Database).query,
  );

  expect(rows).toEqual([{ role: 'dawnrun_anonymous' }]);
});

it.each(['customer', 'staff'] as const)(
  'lets role %s read its own orders',
  async role => {
    const tenant = await createTestTenant(server);
    await createOpenOrder(tenant);

    expect(await countRowsAsMember(tenant[role], sql`select from orders`)).toBe(
      1,
    );
  },
);

it("shows staff only their own supplier's users", async () => {
  const { staff } = await createTestTenant(server);

  expect(await countRowsAsMember(staff, sql`select id from users`)).toBe(3);
});

it('prevents a customer from approving their own order', async () => {
  const tenant = await createTestTenant(server);
  await createOpenOrder(tenant);

  await expect(
    countRowsAsMember(
      tenant.customer,
      sql`update orders set status = 'approved'`,
    ),
  ).rejects.toThrow('violates row-level security policy');
});

it('prevents a customer from changing the lines of a closed order', async () => {
  const tenant = await createTestTenant(server);
  await createClosedOrder(tenant);

  expect(
    await countRowsAsMember(
      tenant.customer,
      sql`update order_lines set ordered_qty = 9`,
    ),
  ).toBe(0);
});

it("prevents staff from deleting a document's PDF", async () => {
  const tenant = await createTestTenant(server);
  const { documents } = await createDeliveredOrder(tenant);
  await getSuccessBody(tenant.staff.get(`/documents/${documents[0].id}`));

  await countRowsAsMember(tenant.staff, sql`delete from files`);

  expect(await countRowsAsMember(tenant.staff, sql`select from files`)).toBe(1);
});

it.each([
  ['driver', 'order_lines', 'unit_price_minor'],
  ['driver', 'orders', 'net_minor'],
  ['driver', 'price_list_items', 'unit_price_minor'],
  ['driver', 'customers', 'billing_address_lines'],
  ['customer', 'customers', 'notes'],
  ['staff', 'users', 'password_hash'],
])('denies role %s the column %s.%s', async (role, table, column) => {
  const { rows } =
    await sql`select has_column_privilege(${`dawnrun_${role}`}, ${table}, ${column}, 'select') as is_granted`.execute(
      server.database,
    );

  expect(rows).toEqual([{ isGranted: false }]);
});
