import { inspect } from 'node:util';
import { sql } from 'kysely';
import {
  acceptInvitation,
  createSentInvitation,
  createTestInvitation,
  findListedUser,
  generateEmail,
  readLatestCode,
} from '../support/account-factories.js';
import { useSmtpInbox } from '../support/smtp-inbox.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));

it("emails the code as HTML and plain text in the supplier's name", async () => {
  const tenant = await createTestTenant(server, {
    contactEmail: 'office@test.example',
  });

  const { email, code } = await createSentInvitation(tenant, inbox);

  expect(inbox.listEmails(email)).toMatchObject([
    {
      from: { value: [{ name: 'Test Foods via Dawnrun' }] },
      replyTo: { text: 'office@test.example' },
      subject: 'Test Foods has invited you to Dawnrun',
      html: expect.stringContaining(code),
    },
  ]);
});

it("escapes the supplier's name in the HTML", async () => {
  const tenant = await createTestTenant(server, { name: '<b>Fish & Co</b>' });

  const { email } = await createSentInvitation(tenant, inbox);

  const [{ html }] = inbox.listEmails(email);
  expect(html).toContain('&lt;b&gt;Fish &amp; Co');
  expect(html).not.toContain('<b>');
});

it('enqueues a retried job that holds only ids', async () => {
  const tenant = await createTestTenant(server);

  const { id } = await createTestInvitation(tenant);

  const { rows } = await sql`
    select data, retry_limit from pgboss.job where data->>'id' = ${id}
  `.execute(server.database);
  expect(rows).toEqual([
    { data: { id, supplierId: tenant.supplierId }, retryLimit: 700 },
  ]);
});

it('delivers a valid code after an SMTP outage', async () => {
  const tenant = await createTestTenant(server);
  const { email } = await createTestInvitation(tenant);
  inbox.rejectRecipient(email);
  await expect(server.executeQueuedJobs('send-invitation')).rejects.toThrow(
    '451',
  );
  inbox.acceptAllRecipients();

  await server.executeQueuedJobs('send-invitation');

  const code = readLatestCode(inbox, email);
  expect((await acceptInvitation(server, { email, code })).status).toBe(200);
});

it('sends one email for several resends during an SMTP outage', async () => {
  const tenant = await createTestTenant(server);
  const { id, email } = await createTestInvitation(tenant);
  await tenant.staff.post(`/invitations/${id}/resend`);

  await server.executeQueuedJobs('send-invitation');

  expect(inbox.listEmails(email)).toHaveLength(1);
});

it('does not retry a mailbox that does not exist', async () => {
  const { email } = await createTestInvitation(await createTestTenant(server));
  inbox.rejectRecipient(email, 550, '5.1.1 User unknown');

  await expect(
    server.executeQueuedJobs('send-invitation'),
  ).resolves.toBeUndefined();
});

it('replaces the code on resend', async () => {
  const tenant = await createTestTenant(server);
  const { id, email, code } = await createSentInvitation(tenant, inbox);

  await tenant.staff.post(`/invitations/${id}/resend`);
  await server.executeQueuedJobs('send-invitation');

  const newCode = readLatestCode(inbox, email);
  expect((await acceptInvitation(server, { email, code })).status).toBe(400);
  expect(
    (await acceptInvitation(server, { email, code: newCode })).status,
  ).toBe(200);
});

it('resends a pending invitation that is repeated', async () => {
  const tenant = await createTestTenant(server);
  const { id, email } = await createSentInvitation(tenant, inbox);

  const repeated = await createSentInvitation(tenant, inbox, { email });

  expect(repeated.id).toBe(id);
  expect(inbox.listEmails(email)).toHaveLength(2);
});

it('invalidates the code of a revoked invitation', async () => {
  const tenant = await createTestTenant(server);
  const invitation = await createSentInvitation(tenant, inbox);

  await tenant.staff.delete(`/invitations/${invitation.id}`);

  expect((await acceptInvitation(server, invitation)).status).toBe(400);
});

it('sends nothing for an invitation revoked before its job runs', async () => {
  const tenant = await createTestTenant(server);
  const { id, email } = await createTestInvitation(tenant);

  await tenant.staff.delete(`/invitations/${id}`);
  await server.executeQueuedJobs('send-invitation');

  expect(inbox.listEmails(email)).toEqual([]);
});

it('returns 409 for a user who has that membership', async () => {
  const { staff, driver } = await createTestTenant(server);

  const response = await staff.post('/invitations', {
    email: driver.user.email,
    role: 'driver',
  });

  expect(response.body.code).toBe('ALREADY_MEMBER');
});

it('requires customerId for role customer', async () => {
  const { staff } = await createTestTenant(server);

  const response = await staff.post('/invitations', {
    email: generateEmail(),
    role: 'customer',
  });

  expect(response.body.details.fields).toMatchObject([{ path: 'customerId' }]);
});

it("lists another supplier's user like an unknown email", async () => {
  const tenant = await createTestTenant(server);
  const { email } = (await createTestTenant(server)).driver.user;

  const known = await createTestInvitation(tenant, { email });
  const unknown = await createTestInvitation(tenant);

  expect(known).toEqual({ ...unknown, id: known.id, email });
});

it('denies staff the code hash', async () => {
  const { rows } = await sql`
    select has_column_privilege('dawnrun_staff', 'invitations', 'code_hash', 'select, insert, update')
      as is_granted`.execute(server.database);

  expect(rows).toEqual([{ isGranted: false }]);
});

it('lists an invitation as sending until its email is sent', async () => {
  const invitation = await createTestInvitation(await createTestTenant(server));

  expect(invitation.status).toBe('sending');
});

it.each([
  ['invited', 6],
  ['expired', 7],
])('lists a sent invitation as %s after %i days', async (status, days) => {
  const tenant = await createTestTenant(server);
  const { email } = await createSentInvitation(tenant, inbox);

  server.clock.advanceTime({ days });

  expect(await findListedUser(tenant, email)).toMatchObject({ status });
});

it("keeps the recipient's address out of a failed job's error", async () => {
  const { email } = await createTestInvitation(await createTestTenant(server));
  inbox.rejectRecipient(email, 451, `4.2.2 Mailbox ${email} is full`);

  const error = await server
    .executeQueuedJobs('send-invitation')
    .catch(inspect);

  expect(error).toContain('451');
  expect(error).not.toContain(email);
});
