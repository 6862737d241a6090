import pg from 'pg';
import { AppConfig } from '../src/config/app-config.js';
import { migrateDatabase } from '../src/database/migrations.js';
import {
  getDatabaseName,
  LOCAL_DATABASE_URL,
  queryMaintenanceDatabase,
} from './local-database.js';
import { seedDemoData } from './seed/seed-demo-data.js';

const databaseName = getDatabaseName(LOCAL_DATABASE_URL);
const existing = await queryMaintenanceDatabase(
  'select from pg_database where datname = $1',
  [databaseName],
).catch((error: NodeJS.ErrnoException) => {
  const { host } = new URL(LOCAL_DATABASE_URL);
  console.error(
    `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
  );
  process.exit(1);
});
if (existing.rowCount === 0) {
  await queryMaintenanceDatabase(
    `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}
await migrateDatabase(LOCAL_DATABASE_URL);
await seedDemoData(new AppConfig(process.env), new Date().toISOString());
