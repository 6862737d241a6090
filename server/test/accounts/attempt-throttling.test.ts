import {
  ATTEMPT_LIMIT_BY_SCOPE,
  AttemptThrottle,
} from '../../src/auth/attempt-throttle.js';
import { AppConfig } from '../../src/config/app-config.js';
import {
  generateEmail,
  generateIpAddress,
  logIn,
  NEW_PASSWORD,
  postAnonymously,
  requestResetCode,
  resetPassword,
  WRONG_CODE,
} from '../support/account-factories.js';
import { useSmtpInbox } from '../support/smtp-inbox.js';
import {
  createTestTenant,
  TEST_PASSWORD,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const { account: ACCOUNT_LIMIT, address: ADDRESS_LIMIT } =
  ATTEMPT_LIMIT_BY_SCOPE;

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));

function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
}

async function createThrottledEmail() {
  const { email } = (await createTestTenant(server)).customer.user;
  await sendConcurrently(ACCOUNT_LIMIT, () => logIn(server, email, 'wrong'));
  return email;
}

it('returns 429 for the correct password once the account is at its limit', async () => {
  const email = await createThrottledEmail();

  const response = await logIn(server, email);

  expect(response.body).toMatchObject({
    statusCode: 429,
    code: 'TOO_MANY_REQUESTS',
  });
});

it('verifies no more concurrent attempts than the limit', async () => {
  const email = generateEmail();

  const responses = await sendConcurrently(ACCOUNT_LIMIT * 3, () =>
    logIn(server, email),
  );

  expect(responses.filter(({ status }) => status === 401)).toHaveLength(
    ACCOUNT_LIMIT,
  );
});

it('allows sign-in again after 15 minutes', async () => {
  const email = await createThrottledEmail();

  server.clock.advanceTime({ minutes: 15 });

  expect((await logIn(server, email)).status).toBe(200);
});

it('allows sign-in immediately after a password reset', async () => {
  const email = await createThrottledEmail();

  await resetPassword(
    server,
    email,
    await requestResetCode(server, inbox, email),
  );

  expect((await logIn(server, email, NEW_PASSWORD)).status).toBe(200);
});

it('does not count successful sign-ins', async () => {
  const { email } = (await createTestTenant(server)).customer.user;

  await sendConcurrently(ACCOUNT_LIMIT, () => logIn(server, email));

  expect((await logIn(server, email)).status).toBe(200);
});

it('throttles an address that fails against many accounts', async () => {
  const { email } = (await createTestTenant(server)).customer.user;
  const ipAddress = generateIpAddress();
  await sendConcurrently(ADDRESS_LIMIT, () =>
    logIn(server, generateEmail(), 'wrong', ipAddress),
  );

  const response = await logIn(server, email, TEST_PASSWORD, ipAddress);

  expect(response.status).toBe(429);
});

it('counts an IPv6 /64 subnet as one address', async () => {
  const responses = await sendConcurrently(ADDRESS_LIMIT + 1, index =>
    postAnonymously(
      server,
      '/auth/preview-invitation',
      { email: generateEmail(), code: WRONG_CODE },
      `2001:db8::${index + 1}`,
    ),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

it('shares counters with another instance', async () => {
  const email = await createThrottledEmail();
  const otherInstance = new AttemptThrottle(
    server.application.get(AppConfig),
    server.clock,
  );
  onTestFinished(() => otherInstance.onApplicationShutdown());

  const attempt = otherInstance.countAttempt({
    kind: 'password',
    email,
    ipAddress: generateIpAddress(),
  });

  await expect(attempt).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
});

it.each([
  ['/auth/preview-invitation', { code: WRONG_CODE }],
  ['/auth/accept-invitation', { code: WRONG_CODE, password: NEW_PASSWORD }],
  ['/auth/reset-password', { code: WRONG_CODE, newPassword: NEW_PASSWORD }],
  ['/auth/reset-code', {}],
])('throttles POST %s per account', async (url, fields) => {
  const body = { email: generateEmail(), ...fields };
  await sendConcurrently(ACCOUNT_LIMIT, () =>
    postAnonymously(server, url, body),
  );

  expect((await postAnonymously(server, url, body)).status).toBe(429);
});

it.each([
  ['POST', '/me/memberships', { code: WRONG_CODE }],
  [
    'PUT',
    '/me/password',
    { currentPassword: 'wrong', newPassword: NEW_PASSWORD },
  ],
])(
  'counts failures of %s %s although its transaction rolls back',
  async (method, url, body) => {
    const { customer } = await createTestTenant(server);
    const request = { method, url, body };
    await sendConcurrently(ACCOUNT_LIMIT, () => customer.sendRequest(request));

    expect((await customer.sendRequest(request)).status).toBe(429);
  },
);
