import { sql } from 'kysely';
import { createConnectionPool } from '../../src/database/connection.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function openSingleConnection() {
  const pool = createConnectionPool({
    connectionString: server.databaseUrl,
    max: 1,
    options: '-c plan_cache_mode=force_generic_plan',
  });
  onTestFinished(() => pool.destroy());
  return pool;
}

it('prepares a repeated statement once', async () => {
  const connection = openSingleConnection();

  await sql`select ${1}::int as repeated`.execute(connection);
  await sql`select ${2}::int as repeated`.execute(connection);

  const { rows } = await sql`
    select generic_plans from pg_prepared_statements where statement like ${'% as repeated'}`.execute(
    connection,
  );
  expect(rows).toEqual([{ genericPlans: 2 }]);
});

it('applies the policies of the current role to a cached plan', async () => {
  const { supplierId } = await createTestTenant(server);
  const connection = openSingleConnection();
  const selectSites = connection.selectFrom('sites').select('id');
  await sql`select set_config('dawnrun.supplier_id', ${supplierId}, false)`.execute(
    connection,
  );

  await sql`set role dawnrun_staff`.execute(connection);
  const staffSites = await selectSites.execute();
  await sql`set role dawnrun_driver`.execute(connection);
  const driverSites = await selectSites.execute();

  expect(staffSites).toHaveLength(1);
  expect(driverSites).toEqual([]);
});

it('replaces a connection whose statement a migration has outdated', async () => {
  const connection = openSingleConnection();
  const selectAll = sql`select * from migrated`;
  await sql`create table migrated as select 1 as id`.execute(server.database);
  await selectAll.execute(connection);
  await sql`alter table migrated add note text`.execute(server.database);
  await expect(selectAll.execute(connection)).rejects.toThrow('cached plan');

  const { rows } = await selectAll.execute(connection);

  expect(rows).toEqual([{ id: 1, note: null }]);
});
