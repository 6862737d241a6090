import { CredentialRepository } from '../../src/auth/credential.repository.js';
import {
  generateEmail,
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

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));

function changePassword(client, overrides = {}) {
  return client.put('/me/password', {
    currentPassword: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
    ...overrides,
  });
}

async function createUserWithResetCode() {
  const { customer } = await createTestTenant(server);
  const { email } = customer.user;
  return {
    customer,
    email,
    code: await requestResetCode(server, inbox, email),
  };
}

describe('password change', () => {
  it('replaces the password', async () => {
    const { customer } = await createTestTenant(server);

    await changePassword(customer);

    expect((await logIn(server, customer.user.email)).status).toBe(401);
    expect(
      (await logIn(server, customer.user.email, NEW_PASSWORD)).status,
    ).toBe(200);
  });

  it('hashes the password with Argon2id', async () => {
    const { customer } = await createTestTenant(server);

    await changePassword(customer);

    const { passwordHash } = await server.database
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', customer.user.id)
      .executeTakeFirstOrThrow();
    expect(passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('requires the current password', async () => {
    const { customer } = await createTestTenant(server);

    const response = await changePassword(customer, {
      currentPassword: 'wrong',
    });

    expect(response.body.code).toBe('PASSWORD_INCORRECT');
  });

  it.each([
    [400, 9],
    [204, 10],
    [204, 128],
    [400, 129],
  ])('returns %i for a password of %i characters', async (status, length) => {
    const { customer } = await createTestTenant(server);

    const response = await changePassword(customer, {
      newPassword: 'x'.repeat(length),
    });

    expect(response.status).toBe(status);
  });

  it('ends the other sessions and keeps the current one', async () => {
    const { customer } = await createTestTenant(server);
    const { token } = (await logIn(server, customer.user.email)).body;

    await changePassword(customer);

    const otherSession = await server.sendRequest({
      url: '/me',
      headers: { authorization: `Bearer ${token}` },
    });
    expect(otherSession.status).toBe(401);
    expect((await customer.get('/me')).status).toBe(200);
  });

  it('rejects a concurrent sign-in that read the old password', async () => {
    const { customer } = await createTestTenant(server);
    const repository = server.application.get(CredentialRepository);
    const oldCredentials = await repository.findCredentials(
      customer.user.email,
    );
    await changePassword(customer);
    vi.spyOn(repository, 'findCredentials').mockResolvedValueOnce(
      oldCredentials,
    );

    const response = await logIn(server, customer.user.email);

    expect(response.status).toBe(401);
  });

  it('invalidates an unused reset code', async () => {
    const { customer, email, code } = await createUserWithResetCode();

    await changePassword(customer);

    expect((await resetPassword(server, email, code)).status).toBe(400);
  });
});

describe('password reset', () => {
  it('sets the password with the emailed code', async () => {
    const { email, code } = await createUserWithResetCode();

    await resetPassword(server, email, code);

    expect((await logIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  it("ends the user's sessions", async () => {
    const { customer, email, code } = await createUserWithResetCode();

    await resetPassword(server, email, code);

    expect((await customer.get('/me')).status).toBe(401);
  });

  it('accepts a code once among concurrent requests', async () => {
    const { email, code } = await createUserWithResetCode();

    const responses = await Promise.all(
      [1, 2, 3].map(() => resetPassword(server, email, code)),
    );

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
  });

  it.each([
    [204, 29],
    [400, 30],
  ])(
    'returns %i for a code that is %i minutes old',
    async (status, minutes) => {
      const { email, code } = await createUserWithResetCode();

      server.clock.advanceTime({ minutes });

      expect((await resetPassword(server, email, code)).status).toBe(status);
    },
  );

  it('invalidates a code when another is requested', async () => {
    const { email, code } = await createUserWithResetCode();

    await requestResetCode(server, inbox, email);

    expect((await resetPassword(server, email, code)).status).toBe(400);
  });

  it("rejects another user's code", async () => {
    const { code } = await createUserWithResetCode();
    const { email } = await createUserWithResetCode();

    const response = await resetPassword(server, email, code);

    expect(response.body.code).toBe('CODE_INVALID');
  });

  it('returns 204 for an unknown email and sends nothing', async () => {
    const email = generateEmail();

    const response = await postAnonymously(server, '/auth/reset-code', {
      email,
    });
    await server.executeQueuedJobs('send-reset-code');

    expect(response.status).toBe(204);
    expect(inbox.listEmails(email)).toEqual([]);
  });

  it('rejects a wrong code alike for known and unknown emails', async () => {
    const { email } = await createUserWithResetCode();

    const known = await resetPassword(server, email, WRONG_CODE);
    const unknown = await resetPassword(server, generateEmail(), WRONG_CODE);

    expect(unknown.body).toEqual(known.body);
  });
});
