import { randomBytes, randomUUID } from 'node:crypto';
import type { SmtpInbox } from './smtp-inbox.js';
import { TEST_PASSWORD, type TestTenant } from './tenant-factories.js';
import { getSuccessBody } from './test-client.js';
import type { TestServer } from './test-server.js';

export const NEW_PASSWORD = 'new-test-password';
export const WRONG_CODE = 'AAAAA-AAAAA';

export function generateEmail() {
  return `${randomUUID()}@test.example`;
}

export function generateIpAddress() {
  return `10.${randomBytes(3).join('.')}`;
}

/** Each request has its own client address by default, so that tests share no attempt counter. */
export function postAnonymously(
  server: TestServer,
  url: string,
  body: object,
  remoteAddress = generateIpAddress(),
) {
  return server.sendRequest({ method: 'POST', url, body, remoteAddress });
}

export function logIn(
  server: TestServer,
  email: string,
  password = TEST_PASSWORD,
  remoteAddress?: string,
) {
  return postAnonymously(
    server,
    '/auth/login',
    { email, password },
    remoteAddress,
  );
}

export async function findListedUser({ staff }: TestTenant, email: string) {
  const { items } = await getSuccessBody(staff.get('/users'));
  return items.find(user => user.email === email);
}

/** Invites a driver with a new email by default, and leaves the email job queued. */
export async function createTestInvitation(tenant: TestTenant, overrides = {}) {
  const request = { email: generateEmail(), role: 'driver', ...overrides };
  await getSuccessBody(tenant.staff.post('/invitations', request));
  return findListedUser(tenant, request.email);
}

export function readLatestCode(inbox: SmtpInbox, email: string) {
  return inbox
    .listEmails(email)
    .at(-1)
    .text.match(/^\w{5}-\w{5}$/m)[0];
}

/** Creates an invitation, sends its email, and returns it with the emailed code. */
export async function createSentInvitation(
  tenant: TestTenant,
  inbox: SmtpInbox,
  overrides = {},
) {
  const { id, email } = await createTestInvitation(tenant, overrides);
  await tenant.server.executeQueuedJobs('send-invitation');
  return { id, email, code: readLatestCode(inbox, email) };
}

/** Accepts as a new user by default. */
export function acceptInvitation(
  server: TestServer,
  { email, code }: { email: string; code: string },
  overrides = {},
) {
  return postAnonymously(server, '/auth/accept-invitation', {
    email,
    code,
    displayName: 'Dev Patel',
    password: NEW_PASSWORD,
    ...overrides,
  });
}

export async function requestResetCode(
  server: TestServer,
  inbox: SmtpInbox,
  email: string,
) {
  await getSuccessBody(postAnonymously(server, '/auth/reset-code', { email }));
  await server.executeQueuedJobs('send-reset-code');
  return readLatestCode(inbox, email);
}

export function resetPassword(
  server: TestServer,
  email: string,
  code: string,
  newPassword = NEW_PASSWORD,
) {
  return postAnonymously(server, '/auth/reset-password', {
    email,
    code,
    newPassword,
  });
}
