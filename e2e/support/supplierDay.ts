import { createConnectionPool } from '../../server/src/database/connection';

const SUPPLIER_NAME = 'Harbour Foods';
const HOUR_MS = 60 * 60_000;

type Database = ReturnType<typeof createConnectionPool>;

interface Backend {
  environment: { DATABASE_URL: string };
}

export async function queryDatabase<Result>(
  backend: Backend,
  runQuery: (database: Database) => Promise<Result>,
) {
  const database = createConnectionPool({
    connectionString: backend.environment.DATABASE_URL,
  });
  try {
    return await runQuery(database);
  } finally {
    await database.destroy();
  }
}

/** Returns the time zone in which it is now about noon on `date`. Etc/GMT names invert the sign. */
function findNoonTimezone(date: string) {
  const hoursSinceNoon = Math.round(
    (Date.now() - Date.parse(`${date}T12:00:00Z`)) / HOUR_MS,
  );
  return `Etc/GMT${hoursSinceNoon < 0 ? '' : '+'}${hoursSinceNoon}`;
}

/**
 * Moves the demo supplier to the time zone where it is noon on the date of its planned run, so
 * that "today" cannot change during a test. Returns the key of that delivery day.
 */
export function pinSupplierDay(backend: Backend) {
  return queryDatabase(backend, async database => {
    const day = await database
      .selectFrom('runs')
      .innerJoin('suppliers', 'suppliers.id', 'runs.supplierId')
      .select(['supplierId', 'date'])
      .where('suppliers.name', '=', SUPPLIER_NAME)
      .where('status', '=', 'planned')
      .executeTakeFirstOrThrow();
    await database
      .updateTable('suppliers')
      .set({ timezone: findNoonTimezone(day.date) })
      .where('id', '=', day.supplierId)
      .execute();
    return day;
  });
}

export function moveCutoff(
  backend: Backend,
  day: { supplierId: string; date: string },
  hoursFromNow: number,
) {
  const cutoffAt = new Date(Date.now() + hoursFromNow * HOUR_MS).toISOString();
  return queryDatabase(backend, database =>
    database
      .updateTable('deliveryDays')
      .set({ cutoffAt })
      .where(eb => eb.and(day))
      .execute(),
  );
}
