import { sql } from 'kysely';
import { waitUntil } from '../../dev/wait-until.js';
import { logIn } from '../support/account-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function hasBlockedStatement() {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(
    server.database,
  );
  return rows.length > 0;
}

// An injected request has no socket, like one whose client has disconnected.
it('finishes a request without a socket before it closes the connection pools', async () => {
  const { staff } = await createTestTenant(server);
  const lock = await server.database.startTransaction().execute();
  await sql`lock table users`.execute(lock);
  const response = logIn(server, staff.user.email);
  await waitUntil('the request is blocked', hasBlockedStatement);

  const shutdown = server.application.close();
  await lock.rollback().execute();
  await shutdown;

  expect((await response).status).toBe(200);
});
