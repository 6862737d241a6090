import {
  acceptInvitation,
  createSentInvitation,
  findListedUser,
  generateEmail,
  logIn,
  NEW_PASSWORD,
  postAnonymously,
} from '../support/account-factories.js';
import { useSmtpInbox } from '../support/smtp-inbox.js';
import {
  createTestTenant,
  TEST_PASSWORD,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));

async function inviteToNewSupplier(email = generateEmail()) {
  return createSentInvitation(await createTestTenant(server), inbox, { email });
}

it('previews the supplier, role and customer', async () => {
  const tenant = await createTestTenant(server);
  const invitation = await createSentInvitation(tenant, inbox, {
    role: 'customer',
    customerId: tenant.customerId,
  });

  const response = await postAnonymously(
    server,
    '/auth/preview-invitation',
    invitation,
  );

  expect(response.body).toEqual({
    supplierName: 'Test Foods',
    role: 'customer',
    customerName: 'The Anchor',
    hasAccount: false,
  });
});

describe('a new user', () => {
  it('can sign in with the chosen password and invited role', async () => {
    const invitation = await inviteToNewSupplier();

    await acceptInvitation(server, invitation);

    const response = await logIn(server, invitation.email, NEW_PASSWORD);
    expect(response.body).toMatchObject({
      user: { displayName: 'Dev Patel' },
      memberships: [{ role: 'driver' }],
    });
  });

  it.each([
    ['password', 'too-short'],
    ['displayName', undefined],
  ])('is rejected with %s=%s', async (path, value) => {
    const invitation = await inviteToNewSupplier();

    const response = await acceptInvitation(server, invitation, {
      [path]: value,
    });

    expect(response.body.details.fields).toMatchObject([{ path }]);
  });

  it("leaves another supplier's invitation pending", async () => {
    const otherTenant = await createTestTenant(server);
    const { email } = await createSentInvitation(otherTenant, inbox);

    const response = await acceptInvitation(
      server,
      await inviteToNewSupplier(email),
    );

    expect(response.body.memberships).toHaveLength(1);
    expect(await findListedUser(otherTenant, email)).toMatchObject({
      status: 'invited',
      displayName: null,
    });
  });
});

describe('an existing user', () => {
  it('gains a membership and keeps their name and password', async () => {
    const { email } = (await createTestTenant(server)).customer.user;
    const invitation = await inviteToNewSupplier(email);

    await acceptInvitation(server, invitation, { password: TEST_PASSWORD });

    const { body } = await logIn(server, email);
    expect(body.user.displayName).toBe('Test customer');
    expect(body.memberships).toHaveLength(2);
  });

  it('cannot be signed in with the code alone', async () => {
    const { email } = (await createTestTenant(server)).customer.user;

    const response = await acceptInvitation(
      server,
      await inviteToNewSupplier(email),
    );

    expect(response.body.code).toBe('PASSWORD_INCORRECT');
  });

  it('can accept without an active membership', async () => {
    const { staff, driver } = await createTestTenant(server);
    await staff.put(`/memberships/${driver.membershipId}`, { active: false });
    const invitation = await inviteToNewSupplier(driver.user.email);

    const response = await acceptInvitation(server, invitation, {
      password: TEST_PASSWORD,
    });

    expect(response.body.memberships).toHaveLength(1);
  });

  it('needs only the code while signed in', async () => {
    const { customer } = await createTestTenant(server);
    const { code } = await inviteToNewSupplier(customer.user.email);

    const response = await customer.post('/me/memberships', { code });

    expect(response.body.memberships).toHaveLength(2);
  });

  it('cannot accept an invitation to another email', async () => {
    const { customer } = await createTestTenant(server);
    const { code } = await inviteToNewSupplier();

    const response = await customer.post('/me/memberships', { code });

    expect(response.body.code).toBe('CODE_INVALID');
  });
});

describe('the code', () => {
  it('is accepted once among concurrent requests', async () => {
    const invitation = await inviteToNewSupplier();

    const responses = await Promise.all(
      [1, 2, 3].map(() => acceptInvitation(server, invitation)),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it.each([
    [200, 167],
    [400, 168],
  ])('returns %i after %i hours', async (status, hours) => {
    const invitation = await inviteToNewSupplier();

    server.clock.advanceTime({ hours });

    expect((await acceptInvitation(server, invitation)).status).toBe(status);
  });

  it('is accepted in lower case with a space for its hyphen', async () => {
    const { email, code } = await inviteToNewSupplier();

    const response = await acceptInvitation(server, {
      email,
      code: code.toLowerCase().replace('-', ' '),
    });

    expect(response.status).toBe(200);
  });
});
