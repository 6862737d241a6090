import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** The SQLSTATEs with which PostgreSQL ends a session: connection exceptions, shutdowns and timeouts. */
const SESSION_ENDED_CODE_PATTERN = /^(08|57P|25P03)/;

/** No connection could be opened, or one was lost. If that was during COMMIT, it may have committed. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('PostgreSQL is unavailable', { cause });
  }
}

/** A failure that PostgreSQL did not report comes from the socket. */
function isConnectionLost(queryError: unknown): boolean {
  return (
    !(queryError instanceof pg.DatabaseError) ||
    SESSION_ENDED_CODE_PATTERN.test(queryError.code ?? '')
  );
}

/** Gives connection failures one error class. `pg` reports most of them as a plain Error. */
export function withConnectionErrors(pool: PostgresPool): PostgresPool {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailableError(error);
    });
    function query(text: string, values: unknown[]): Promise<unknown> {
      return client.query(text, values).catch((error: unknown) => {
        throw isConnectionLost(error)
          ? new DatabaseUnavailableError(error)
          : error;
      });
    }
    return {
      query: query as PostgresPoolClient['query'],
      release: isBroken => client.release(isBroken),
    };
  }

  return { connect, end: () => pool.end(), options: pool.options };
}
