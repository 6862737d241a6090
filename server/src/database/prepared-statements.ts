import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds the memory that cached plans take in each PostgreSQL process. */
const MAX_STATEMENT_COUNT = 500;

/** The SQLSTATE of a prepared statement whose result columns a migration has changed. */
const FEATURE_NOT_SUPPORTED = '0A000';

/**
 * Makes Kysely run named prepared statements, so that each connection parses and plans a statement
 * once. Under row-level security, planning costs more than executing most statements. PostgreSQL
 * plans again when the role differs, so a cached plan never carries another role's policies.
 */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const nameByText = new Map<string, string>();

  function findStatementName(text: string): string | undefined {
    if (!nameByText.has(text) && nameByText.size < MAX_STATEMENT_COUNT) {
      nameByText.set(text, `statement_${nameByText.size}`);
    }
    return nameByText.get(text);
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    let hasStaleStatement = false;
    async function query(text: string, values: unknown[]): Promise<unknown> {
      try {
        const name = findStatementName(text);
        return await client.query({ name, text, values });
      } catch (error) {
        hasStaleStatement ||=
          error instanceof pg.DatabaseError &&
          error.code === FEATURE_NOT_SUPPORTED;
        throw error;
      }
    }
    return {
      // Kysely calls the cursor overload only when the dialect is given a cursor class.
      query: query as PostgresPoolClient['query'],
      release: isBroken => client.release(isBroken || hasStaleStatement),
    };
  }

  return { connect, end: () => pool.end(), options: pool.options };
}
