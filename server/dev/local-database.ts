import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const LOCAL_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/dawnrun';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of `databaseName` on the server that LOCAL_DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(LOCAL_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function queryMaintenanceDatabase(
  statement: string,
  parameters: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5_000,
  });
  await client.connect();
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name, as a copy of `templateUrl` if given, and returns its URL. */
export async function createTemporaryDatabase(
  templateUrl?: string,
): Promise<string> {
  const name = `dawnrun_temporary_${randomBytes(6).toString('hex')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await queryMaintenanceDatabase(
    `create database ${name} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  return getDatabaseUrl(name);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(
    `drop database if exists ${name} with (force)`,
  );
}
