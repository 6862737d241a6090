import { hashToken } from '../../src/auth/secrets.js';
import { generateEmail, logIn } from '../support/account-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createDisabledDriver() {
  const { staff, driver } = await createTestTenant(server);
  await staff.put(`/memberships/${driver.membershipId}`, { active: false });
  return driver;
}

it('returns a token and the memberships', async () => {
  const { customer, siteId } = await createTestTenant(server);

  const response = await logIn(server, customer.user.email);

  expect(response.body).toMatchObject({
    token: expect.any(String),
    memberships: [{ id: customer.membershipId, sites: [{ id: siteId }] }],
  });
});

it('trims the email and ignores its case', async () => {
  const { customer } = await createTestTenant(server);

  const response = await logIn(
    server,
    ` ${customer.user.email.toUpperCase()} `,
  );

  expect(response.status).toBe(200);
});

it('returns the same 401 for a wrong password and an unknown email', async () => {
  const { customer } = await createTestTenant(server);

  const known = await logIn(server, customer.user.email, 'wrong-password');
  const unknown = await logIn(server, generateEmail(), 'wrong-password');

  expect(known.body).toMatchObject({
    statusCode: 401,
    code: 'INVALID_CREDENTIALS',
  });
  expect(unknown.body).toEqual(known.body);
});

it('returns 403 for a user without an active membership', async () => {
  const driver = await createDisabledDriver();

  const response = await logIn(server, driver.user.email);

  expect(response.body).toMatchObject({
    statusCode: 403,
    code: 'ACCOUNT_DISABLED',
  });
});

it('returns 403 for an inactive user', async () => {
  const { driver } = await createTestTenant(server);
  await server.database
    .updateTable('users')
    .set({ active: false })
    .where('id', '=', driver.user.id)
    .execute();

  expect((await logIn(server, driver.user.email)).status).toBe(403);
});

it('does not reveal a disabled account without the correct password', async () => {
  const driver = await createDisabledDriver();

  const response = await logIn(server, driver.user.email, 'wrong-password');

  expect(response.status).toBe(401);
});

it('stores the token as a hash', async () => {
  const { driver } = await createTestTenant(server);

  const { body } = await logIn(server, driver.user.email);

  expect(
    await server.database.selectFrom('sessions').select('tokenHash').execute(),
  ).toContainEqual({ tokenHash: hashToken(body.token) });
});

it('rejects the token after logout', async () => {
  const { customer } = await createTestTenant(server);

  await customer.post('/auth/logout');

  expect((await customer.get('/me')).status).toBe(401);
});

it('ends a session 90 days after its last use', async () => {
  const { customer } = await createTestTenant(server);

  server.clock.advanceTime({ days: 90 });

  expect((await customer.get('/me')).status).toBe(401);
});

it('extends a session on each use', async () => {
  const { customer } = await createTestTenant(server);
  server.clock.advanceTime({ days: 89 });
  await customer.get('/me');

  server.clock.advanceTime({ days: 89 });

  expect((await customer.get('/me')).status).toBe(200);
});

it("changes only the caller's display name", async () => {
  const { customer, driver } = await createTestTenant(server);

  const response = await customer.put('/me', { displayName: ' Zoë Żurek ' });

  expect(response.body.user.displayName).toBe('Zoë Żurek');
  expect((await driver.get('/me')).body.user.displayName).toBe('Test driver');
});
