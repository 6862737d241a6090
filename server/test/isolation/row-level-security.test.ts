import { type RawBuilder, sql } from 'kysely';
import { Database } from '../../src/database/database.js';
import { hashToken } from '../../src/auth/secrets.js';
import { SessionRepository } from '../../src/auth/session.repository.js';
import {
  createClosedOrder,
  createOpenOrder,
} from '../support/order-factories.js';
import {
  createTestCustomer,
  createTestMember,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody, type TestClient } from '../support/test-client.js';
import { NOW } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';
import { memberRouteCases } from './route-cases.js';
import { listTablesWithColumn } from './table-inspection.js';

const INSUFFICIENT_PRIVILEGE = '42501';

const server = useTestServer();
const tenants: TestTenant[] = [];

/** Returns how many rows `statement` reads or writes; a permission error counts as none. */
async function countRows(statement: RawBuilder<unknown>, runInTransaction) {
  const database = server.application.get(Database);
  try {
    const result = await runInTransaction(database, () =>
      statement.execute(database.query),
    );
    return Number(result.numAffectedRows ?? result.rows.length);
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE) {
      return 0;
    }
    throw error;
  }
}

function countRowsAsMember(client: TestClient, statement: RawBuilder<unknown>) {
  return countRows(statement, (database, execute) =>
    database.runInTransaction(async () => {
      await server.application
        .get(SessionRepository)
        .authenticateTransaction(
          hashToken(client.token),
          client.membershipId,
          NOW,
        );
      return execute();
    }),
  );
}

function countRowsAsSystem(supplierId: string, statement: RawBuilder<unknown>) {
  return countRows(statement, (database, execute) =>
    database.runAsSystem(supplierId, execute),
  );
}

/** Returns each table that has `columnName`, with one of its rows. */
async function listSampleRows(columnName: string) {
  const samples = [];
  for (const tableName of await listTablesWithColumn(server, columnName)) {
    const { rows } = await sql`
      select supplier_id, ${sql.id(columnName)} as owner_id, to_jsonb(t)::text as json
      from ${sql.id(tableName)} t where ${sql.id(columnName)} is not null limit 1`.execute(
      server.database,
    );
    samples.push({ tableName, row: rows[0] });
  }
  return samples;
}

/** Returns statements that try to read and write each sample row. */
async function listAccessAttempts(columnName: string) {
  const attempts = [];
  for (const { tableName, row } of (await listSampleRows(columnName)).filter(
    sample => sample.row,
  )) {
    const [table, column] = [sql.id(tableName), sql.id(columnName)];
    const { supplierId, ownerId, json } = row;
    const statements = {
      select: sql`select from ${table} where ${column} = ${ownerId}`,
      update: sql`update ${table} set ${column} = ${column} where ${column} = ${ownerId}`,
      delete: sql`delete from ${table} where ${column} = ${ownerId}`,
      insert: sql`insert into ${table} overriding system value select * from jsonb_populate_record(null::${table}, ${json})`,
    };
    const tenant = tenants.find(
      candidate => candidate.supplierId === supplierId,
    );
    for (const [command, statement] of Object.entries(statements)) {
      attempts.push({ label: `${command} ${tableName}`, statement, tenant });
    }
  }
  return attempts;
}

// Calling every route once gives every table a row.
beforeAll(async () => {
  for (const [, routeCase] of memberRouteCases) {
    server.clock.setNow(NOW);
    const tenant = await createTestTenant(server);
    await getSuccessBody(
      tenant[routeCase.access[0]].sendRequest(
        await routeCase.createRequest(tenant),
      ),
    );
    tenants.push(tenant);
  }
}, 180_000);

it.each(['supplier_id', 'customer_id'])(
  'has a sample row in every table with %s',
  async columnName => {
    const samples = await listSampleRows(columnName);

    expect(
      samples.filter(sample => !sample.row).map(sample => sample.tableName),
    ).toEqual([]);
  },
);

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

it('denies every table to a query outside a request transaction', async () => {
  for (const { label, statement } of await listAccessAttempts('supplier_id')) {
    expect(
      await countRows(statement, (_database, execute) => execute()),
      label,
    ).toBe(0);
  }
});

it.each(['customer', 'staff', 'driver'] as const)(
  "denies another supplier's rows to role %s",
  async role => {
    const outsider = await createTestTenant(server);

    for (const { label, statement } of await listAccessAttempts(
      'supplier_id',
    )) {
      expect(await countRowsAsMember(outsider[role], statement), label).toBe(0);
    }
  },
);

it("denies another supplier's rows to the system role", async () => {
  const { supplierId } = await createTestTenant(server);

  for (const { label, statement } of await listAccessAttempts('supplier_id')) {
    expect(await countRowsAsSystem(supplierId, statement), label).toBe(0);
  }
});

it("denies a customer's rows to another customer of the same supplier", async () => {
  for (const { label, statement, tenant } of await listAccessAttempts(
    'customer_id',
  )) {
    const { customer } = await createTestCustomer(tenant);

    expect(await countRowsAsMember(customer, statement), label).toBe(0);
  }
});

it("denies the supplier's rows to a driver without a run", async () => {
  for (const { label, statement, tenant } of await listAccessAttempts(
    'supplier_id',
  )) {
    const driver = await createTestMember(tenant, 'driver');

    expect(await countRowsAsMember(driver, statement), label).toBe(0);
  }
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

  expect(
    await countRowsAsMember(
      tenant.customer,
      sql`update orders set status = 'approved'`,
    ),
  ).toBe(0);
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
