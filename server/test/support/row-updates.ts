import type { Updateable } from 'kysely';
import type { DB } from '../../src/database/tables.generated.js';
import type { SupplierScope } from './tenant-factories.js';

/** Applies `changes` to the supplier's rows of `table` that match `filter`. */
export async function updateRows<Table extends keyof DB>(
  { server, supplierId }: SupplierScope,
  table: Table,
  changes: Updateable<DB[Table]>,
  filter: Updateable<DB[Table]> = {},
) {
  await server.database
    .updateTable(table as keyof DB)
    .set(changes)
    .where(eb => eb.and({ supplierId, ...filter }))
    .execute();
}
