// Long lists pass through as JSON text that PostgreSQL builds. Decoding thousands of rows and
// encoding them again would occupy the event loop, which every other request shares.
import { type Expression, type Kysely, sql } from 'kysely';
import type { DB } from './tables.generated.js';

/** Keeps a chunk below the 128 KiB from which V8 and malloc map memory for each allocation. */
const CHUNK_ROW_COUNT = 150;

/** Returns the JSON text of each row of `rowQuery`, in order, with exactly the properties `keys`. */
export async function findJsonRows<Row>(
  executor: Kysely<DB>,
  rowQuery: Expression<Row>,
  keys: readonly (keyof Row & string)[],
): Promise<string[]> {
  // A raw alias escapes CamelCasePlugin, which would convert an identifier to snake case.
  const columns = keys.map(key => sql`${sql.ref(key)} as "${sql.raw(key)}"`);
  const { rows } = await sql<{ json: string }>`
    select row_to_json(element)::text as json
    from (select ${sql.join(columns)} from ${rowQuery} as source) as element`.execute(
    executor,
  );
  return rows.map(row => row.json);
}

/** Yields the JSON of `values`, which must not be empty, with `jsonRows` added as the array `key`. */
export function* serializeInChunks<Body, Key extends keyof Body & string>(
  values: Omit<Body, Key>,
  key: Key,
  jsonRows: string[],
): Generator<string> {
  yield `${JSON.stringify(values).slice(0, -1)},"${key}":[`;
  for (let start = 0; start < jsonRows.length; start += CHUNK_ROW_COUNT) {
    const separator = start > 0 ? ',' : '';
    yield separator + jsonRows.slice(start, start + CHUNK_ROW_COUNT).join(',');
  }
  yield ']}';
}
