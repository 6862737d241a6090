import { type RawBuilder, sql } from 'kysely';

/** Selects a value that changes with each write to the supplier's products, categories or prices. */
export function selectCatalogueRevision(
  supplierId: string,
): RawBuilder<string> {
  return sql`(
    select coalesce(string_agg(id::text, '.' order by id), '')
    from catalogue_revisions where supplier_id = ${supplierId})`;
}
