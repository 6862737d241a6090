import { sql } from 'kysely';
import {
  createSentInvitation,
  requestResetCode,
} from '../support/account-factories.js';
import { useSmtpInbox } from '../support/smtp-inbox.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));

async function countAfterJob(table, column) {
  await server.executeJob('delete-expired-credentials');
  const { rows } = await sql`
    select count(${sql.id(column)}) from ${sql.id(table)}`.execute(
    server.database,
  );
  return rows[0].count;
}

it.each([
  ['attempt_counters', 'key_hash', { minutes: 15 }],
  ['password_resets', 'code_hash', { minutes: 30 }],
  ['invitations', 'code_hash', { days: 7 }],
  ['sessions', 'token_hash', { days: 90 }],
])('deletes %s.%s only after %o', async (table, column, lifetime) => {
  const tenant = await createTestTenant(server);
  await createSentInvitation(tenant, inbox);
  await requestResetCode(server, inbox, tenant.customer.user.email);

  server.clock.advanceTime({ ...lifetime, seconds: -1 });
  const countBeforeExpiry = await countAfterJob(table, column);
  server.clock.advanceTime({ seconds: 1 });
  const countAtExpiry = await countAfterJob(table, column);

  expect(countBeforeExpiry).toBeGreaterThan(0);
  expect(countAtExpiry).toBe(0);
});
