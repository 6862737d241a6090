import { type Kysely, sql } from 'kysely';
import { vi } from 'vitest';
import type { DB } from '../../src/database/tables.generated.js';
import type { TestServer } from './test-server.js';

export function waitForBlockedStatement({ database }: TestServer) {
  return vi.waitUntil(
    async () => {
      const { rows } = await sql`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'
      `.execute(database);
      return rows.length > 0;
    },
    { timeout: 30_000 },
  );
}

/** Runs `write` in a transaction that commits only once the request is waiting for it. */
export async function sendDuringWrite<Response>(
  server: TestServer,
  write: (transaction: Kysely<DB>) => Promise<unknown>,
  sendRequest: () => Promise<Response>,
) {
  const { response } = await server.database
    .transaction()
    .execute(async transaction => {
      await write(transaction);
      const blockedResponse = sendRequest();
      await waitForBlockedStatement(server);
      return { response: blockedResponse };
    });
  return response;
}
