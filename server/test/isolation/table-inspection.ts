import { sql } from 'kysely';
import type { TestTenant } from '../support/tenant-factories.js';
import type { TestServer } from '../support/test-server.js';

async function listTablesWithColumn(server: TestServer, columnName: string) {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attname = ${columnName}
    order by relname`.execute(server.database);
  return rows.map(row => row.name);
}

/** Returns, as JSON text, row `id` of `ownerTable` and every row in which `columnName` equals `id`. */
async function readRows(
  server: TestServer,
  ownerTable: string,
  columnName: string,
  id: string,
) {
  const selectRows = (table: string, column: string) =>
    sql`select to_jsonb(t)::text as json from ${sql.id(table)} t where ${sql.id(column)} = ${id}`;
  const tables = await listTablesWithColumn(server, columnName);
  const selects = [
    selectRows(ownerTable, 'id'),
    ...tables.map(table => selectRows(table, columnName)),
  ];
  const { rows } = await sql<{
    json: string;
  }>`${sql.join(selects, sql` union all `)} order by 1`.execute(
    server.database,
  );
  return rows.map(row => row.json);
}

export function readSupplierRows({ server, supplierId }: TestTenant) {
  return readRows(server, 'suppliers', 'supplier_id', supplierId);
}

export function readCustomerRows({ server, customerId }: TestTenant) {
  return readRows(server, 'customers', 'customer_id', customerId);
}

export function findLeakedIds(rows: string[], body: unknown) {
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  return rows
    .map(row => JSON.parse(row).id)
    .filter(id => typeof id === 'string' && text.includes(id));
}

export async function listTableNames(server: TestServer) {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public'`.execute(
    server.database,
  );
  return rows.map(row => row.name);
}

/** Returns one row of `tableName` as JSON text, preferring a row that belongs to a customer. */
export async function readSampleRow(server: TestServer, tableName: string) {
  const { rows } = await sql<{ json: string }>`
    select to_jsonb(t)::text as json from ${sql.id(tableName)} t
    order by to_jsonb(t) ->> 'customer_id' is null, ctid limit 1`.execute(
    server.database,
  );
  return rows[0]?.json;
}

/** Returns the permissive policies, each with its USING and WITH CHECK conditions or null. */
export async function listPolicies(server: TestServer) {
  const { rows } = await sql<
    Record<'tableName' | 'name' | 'qual' | 'withCheck', string>
  >`
    select tablename as table_name, policyname as name, qual, with_check
    from pg_policies where schemaname = 'public' and permissive = 'PERMISSIVE'`.execute(
    server.database,
  );
  return rows;
}
