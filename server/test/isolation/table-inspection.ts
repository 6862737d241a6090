import { sql } from 'kysely';
import type { TestTenant } from '../support/tenant-factories.js';
import type { TestServer } from '../support/test-server.js';

export async function listTablesWithColumn(
  server: TestServer,
  columnName: string,
) {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attname = ${columnName}
    order by relname`.execute(server.database);
  return rows.map(row => row.name);
}

/** Returns, as JSON text, every row of every table in which `columnName` equals `id`. */
async function readRows(server: TestServer, columnName: string, id: string) {
  const tables = await listTablesWithColumn(server, columnName);
  const selects = tables.map(
    table =>
      sql`select to_jsonb(t)::text as json from ${sql.id(table)} t where ${sql.id(columnName)} = ${id}`,
  );
  const { rows } = await sql<{
    json: string;
  }>`${sql.join(selects, sql` union all `)} order by 1`.execute(
    server.database,
  );
  return rows.map(row => row.json);
}

export function readSupplierRows({ server, supplierId }: TestTenant) {
  return readRows(server, 'supplier_id', supplierId);
}

export function readCustomerRows({ server, customerId }: TestTenant) {
  return readRows(server, 'customer_id', customerId);
}
