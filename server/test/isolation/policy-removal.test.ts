import { type Kysely, sql } from 'kysely';
import type { DB } from '../../src/database/tables.generated.js';
import { useTestServer } from '../support/test-server.js';
import { listPolicies } from './table-inspection.js';

const server = useTestServer();

/** Describes each granted command that reaches no row, because no policy permits it. */
async function listGrantsWithoutPolicy(database: Kysely<DB>) {
  const { rows } = await sql<{ description: string }>`
    select concat_ws(' ', rolname, command, tablename) as description
    from pg_tables, pg_roles, unnest(array['SELECT', 'INSERT', 'UPDATE', 'DELETE']) as command
    where schemaname = 'public' and rolname like 'dawnrun\\_%' and not rolcanlogin
      and case command
        when 'DELETE' then has_table_privilege(rolname, schemaname || '.' || tablename, command)
        else has_any_column_privilege(rolname, schemaname || '.' || tablename, command) end
      and not exists (
        select from pg_policies
        where pg_policies.tablename = pg_tables.tablename and permissive = 'PERMISSIVE'
          and rolname = any (roles) and cmd in ('ALL', command))`.execute(
    database,
  );
  return rows.map(row => row.description);
}

it('has a policy for every command that a role is granted', async () => {
  expect(await listGrantsWithoutPolicy(server.database)).toEqual([]);
});

it('detects the removal of each policy', async () => {
  for (const { tableName, name } of await listPolicies(server)) {
    const transaction = await server.database.startTransaction().execute();
    await sql`drop policy ${sql.id(name)} on ${sql.id(tableName)}`.execute(
      transaction,
    );

    const grants = await listGrantsWithoutPolicy(transaction);

    await transaction.rollback().execute();
    expect.soft(grants, `${tableName}.${name}`).not.toEqual([]);
  }
});
