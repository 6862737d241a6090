import type { Kysely } from 'kysely';
import { ApiError } from '../common/api-error.js';
import { matchAnyId } from './expressions.js';
import type { DB } from './tables.generated.js';

interface SupplierRows {
  table:
    'categories' | 'customers' | 'offers' | 'priceLists' | 'products' | 'sites';
  supplierId: string;
  ids: string[];
}

/** Throws NOT_FOUND unless each of `ids` is a row of the supplier in `table`. */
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
  if (missingIds.size > 0) {
    throw new ApiError(
      'NOT_FOUND',
      `Rows not found: table=${table} count=${missingIds.size}`,
    );
  }
}

/** Makes other writers of the row, if it exists, wait until the transaction ends. */
export async function lockRow(
  query: Kysely<DB>,
  { table, supplierId, id }: Omit<SupplierRows, 'ids'> & { id: string },
): Promise<void> {
  await query
    .selectFrom(table)
    .select('id')
    .where('supplierId', '=', supplierId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
}
