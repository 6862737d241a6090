// Records cross to and from worker threads as JSON tuples. Without keys the text is half the size,
// and it is copied several times between PostgreSQL and the thread.

/** Returns a record with the properties `keys` for the JSON text of each tuple. */
export function parseTuples<Row>(
  jsonTuples: string[],
  keys: readonly (keyof Row)[],
): Row[] {
  return jsonTuples.map(json => {
    const values: unknown[] = JSON.parse(json);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index]]),
    ) as Row;
  });
}

/** Returns the JSON text of an array with a tuple of `keys` for each record. */
export function serializeTuples<Row>(
  records: Row[],
  keys: readonly (keyof Row)[],
): string {
  return JSON.stringify(records.map(record => keys.map(key => record[key])));
}
