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

/** Returns the JSON of an object that has both `values` and the already encoded `jsonTexts`. */
export function serializeObject<Body, TextKey extends keyof Body>(
  values: Omit<Body, TextKey>,
  jsonTexts: Record<TextKey, string>,
): string {
  const entries = [
    ...Object.entries(values).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
    ...Object.entries<string>(jsonTexts),
  ];
  return `{${entries.map(([key, json]) => `"${key}":${json}`).join(',')}}`;
}
