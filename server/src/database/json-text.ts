// Long lists pass through as JSON text that PostgreSQL builds. Decoding thousands of rows and
// encoding them again would occupy the event loop, which every other request shares.
import { type RawBuilder, sql } from 'kysely';

/**
 * Aggregates rows into the text of a JSON array whose objects have exactly the properties `keys`.
 * Without `orderBy`, the rows keep the order of the subquery that they come from.
 */
export function aggregateAsJsonText<Row>(
  keys: readonly (keyof Row & string)[],
  orderBy?: RawBuilder<unknown>,
): RawBuilder<string> {
  // A raw alias escapes CamelCasePlugin, which would convert an identifier to snake case.
  const columns = keys.map(key => sql`${sql.ref(key)} as "${sql.raw(key)}"`);
  const orderClause = orderBy ? sql`order by ${orderBy}` : sql``;
  return sql`coalesce(
    json_agg((select element from (select ${sql.join(columns)}) as element) ${orderClause}),
    '[]')::text`;
}

/** Returns the JSON of `values`, which must not be empty, with the encoded `json` added as `key`. */
export function serializeObject<Body, Key extends keyof Body & string>(
  values: Omit<Body, Key>,
  key: Key,
  json: string,
): string {
  return `${JSON.stringify(values).slice(0, -1)},"${key}":${json}}`;
}
