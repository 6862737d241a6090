import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { PgBoss } from 'pg-boss';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies up to `maxCount` pending migrations, and returns their names. */
export async function migrateDatabase(
  databaseUrl: string,
  maxCount = Infinity,
): Promise<string[]> {
  // pg-boss installs its schema first because the migrations grant access to it.
  const boss = new PgBoss({
    connectionString: databaseUrl,
    supervise: false,
    schedule: false,
  });
  await boss.start();
  await boss.stop();

  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count: maxCount,
    migrationsSchema: 'migrations',
    createMigrationsSchema: true,
    migrationsTable: 'applied',
    singleTransaction: true,
    // Failures are thrown, and the caller reports the applied names.
    log: () => undefined,
  });
  return migrations.map(migration => migration.name);
}
