import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** `column = any(ids)` with one bound parameter, whatever the number of ids. */
export function matchAnyId(
  column: string,
  ids: readonly string[],
): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** Case-insensitive substring match in which `%` and `_` have no special meaning. */
export function matchSubstring(
  column: string,
  text: string,
): RawBuilder<SqlBool> {
  return sql`strpos(lower(${sql.ref(column)}::text), lower(${text})) > 0`;
}
