import { Logger } from '@nestjs/common';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { withConnectionErrors } from './connection-errors.js';
import { withPreparedStatements } from './prepared-statements.js';
import type { DB } from './tables.generated.js';

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * Rows use the API's value types. Dates stay strings because a Date shifts them across time zones.
 * Numeric columns have at most 15 digits, which a number holds exactly; calculate with big.js.
 */
function createTypeParsers(): pg.TypeOverrides {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date =
    pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(TIMESTAMPTZ, text =>
    parseTimestamp(text).toISOString(),
  );
  return parsers;
}

export function createConnectionPool(config: pg.PoolConfig): Kysely<DB> {
  const logger = new Logger('ConnectionPool');
  const logConnectionError = (error: Error): void =>
    logger.warn(`Connection failed: ${error.message}`);
  const pool = new pg.Pool({
    types: createTypeParsers(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...config,
  });
  // Without listeners, a dropped idle or checked-out connection terminates the process.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return new Kysely<DB>({
    dialect: new PostgresDialect({
      pool: withConnectionErrors(withPreparedStatements(pool)),
    }),
    plugins: [new CamelCasePlugin()],
  });
}
