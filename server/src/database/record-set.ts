import { type RawBuilder, sql } from 'kysely';
import type { DB } from './tables.generated.js';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Returns `rows` as JSON with column names as keys. Every row must have the keys of the first. */
export function serializeRecords<Row extends object>(rows: Row[]): string {
  const keys = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const columns = keys.map(toSnakeCase);
  const records = rows.map(row =>
    Object.fromEntries(keys.map((key, index) => [columns[index], row[key]])),
  );
  return JSON.stringify(records);
}

/**
 * Passes `rows` as one JSON parameter, typed as rows of `table`. A VALUES list would reach
 * PostgreSQL's limit of 65,535 parameters. Every row must have the keys of the first.
 */
export function toRecordSet<Row extends object>(
  table: keyof DB,
  rows: Row[],
): RawBuilder<Row> {
  return parseRecordSet(table, serializeRecords(rows));
}

/** Reads `json`, a result of `serializeRecords`, as rows of `table`. */
export function parseRecordSet<Row>(
  table: keyof DB,
  json: string,
): RawBuilder<Row> {
  return sql<Row>`json_populate_recordset(null::${sql.table(table)}, ${json})`;
}
