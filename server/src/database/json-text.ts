// Long lists pass through as JSON text that PostgreSQL builds. Decoding thousands of rows and
// encoding them again would occupy the event loop, which every other request shares.
import { type Expression, type Kysely, type RawBuilder, sql } from 'kysely';
import type { DB } from './tables.generated.js';

/** Aggregates rows into the text of a JSON array, in the order of the subquery that they come from. */
export function aggregateAsJsonText<Row>(
  keys: readonly (keyof Row & string)[],
): RawBuilder<string> {
  // A raw alias escapes CamelCasePlugin, which would convert an identifier to snake case.
  const columns = keys.map(key => sql`${sql.ref(key)} as "${sql.raw(key)}"`);
  return sql`coalesce(
    json_agg((select element from (select ${sql.join(columns)}) as element)),
    '[]')::text`;
}

/**
 * Returns the JSON text of a tuple of `keys` for each row of `rowQuery`. It suits results of many
 * megabytes, which the driver would buffer several times over as one value.
 */
export async function findJsonTuples<Row>(
  executor: Kysely<DB>,
  rowQuery: Expression<Row>,
  keys: readonly (keyof Row & string)[],
): Promise<string[]> {
  const { rows } = await sql<{ json: string }>`
    select json_build_array(${sql.join(keys.map(key => sql.ref(key)))})::text as json
    from ${rowQuery} as source`.execute(executor);
  return rows.map(row => row.json);
}

/** Returns the JSON of `values`, which must not be empty, with the encoded `json` added as `key`. */
export function serializeObject<Body, Key extends keyof Body & string>(
  values: Omit<Body, Key>,
  key: Key,
  json: string,
): string {
  return `${JSON.stringify(values).slice(0, -1)},"${key}":${json}}`;
}
