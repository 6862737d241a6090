import type { Kysely } from 'kysely';
import { NotFoundError } from '../common/api-error.js';
import { matchAnyId } from './expressions.js';
import type { DB } from './tables.generated.js';

interface SupplierRows {
  table: 'categories' | 'customers' | 'offers' | 'priceLists' | 'products';
  supplierId: string;
  ids: string[];
}

/** Throws NotFoundError for the first of `ids` that is not a row of the supplier in `table`. */
export async function assertRowsExist(
  query: Kysely<DB>,
  { table, supplierId, ids }: SupplierRows,
): Promise<void> {
  const missingIds = new Set(ids);
  const rows = await query
    .selectFrom(table)
    .select('id')
    .where('supplierId', '=', supplierId)
    .where(matchAnyId('id', [...missingIds]))
    .execute();
  rows.forEach(row => missingIds.delete(row.id));
  const [missingId] = missingIds;
  if (missingId) {
    throw new NotFoundError(`Row of ${table}`, missingId);
  }
}
