import { randomUUID } from 'node:crypto';
import { Test, type TestingModule } from '@nestjs/testing';
import { sql } from 'kysely';
import { AppConfig } from '../../src/config/app-config.js';
import { parseOperatorCommand } from '../../src/operator/operator-commands.js';
import { OperatorModule } from '../../src/operator/operator.module.js';
import { OperatorService } from '../../src/operator/operator.service.js';
import {
  acceptInvitation,
  createTestInvitation,
  findListedUser,
  generateEmail,
  logIn,
  readLatestCode,
} from '../support/account-factories.js';
import { createOpenOrder } from '../support/order-factories.js';
import {
  createDeliveredOrder,
  createDeliveryConflict,
} from '../support/run-factories.js';
import { useSmtpInbox } from '../support/smtp-inbox.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));
let operatorModule: TestingModule;

beforeAll(async () => {
  operatorModule = await Test.createTestingModule({ imports: [OperatorModule] })
    .overrideProvider(AppConfig)
    .useValue(server.application.get(AppConfig))
    .compile();
  await operatorModule.init();
});
afterAll(() => operatorModule.close());

function runCommand(commandLine: string) {
  const executeCommand = parseOperatorCommand(commandLine.split(' '));
  return executeCommand(operatorModule.get(OperatorService));
}

/** Searches every table, including the job queue's. */
async function listTablesContaining(text: string) {
  const tables = await server.database.introspection.getTables();
  const selects = tables.map(
    ({ schema, name }) => sql`
      select ${sql.lit(name)} as name from ${sql.id(schema, name)} t
      where strpos(t::text, ${text}) > 0`,
  );
  const { rows } = await sql
    .join(selects, sql` union `)
    .execute(server.database);
  return rows.map(row => row.name);
}

it.each([
  ['unknown-command', 'Usage:'],
  ['create-supplier --name Quay', 'at email'],
  [
    'create-supplier --name Quay --email a@b.example --timezone Bristol',
    'IANA',
  ],
  ['list-suppliers --verbose', "Unknown option '--verbose'"],
])('rejects the command line "%s"', (commandLine, expectedMessage) => {
  expect(() => runCommand(commandLine)).toThrow(expectedMessage);
});

it('creates a supplier whose first staff user accepts the emailed code', async () => {
  const email = generateEmail();

  await runCommand(`create-supplier --name Quay --email ${email}`);
  await server.executeQueuedJobs('send-invitation');

  const code = readLatestCode(inbox, email);
  const { body } = await acceptInvitation(server, { email, code });
  expect(body.memberships).toMatchObject([
    { role: 'staff', supplier: { name: 'Quay', timezone: 'Europe/London' } },
  ]);
});

it('lists suppliers with their ids', async () => {
  const { supplierId } = await createTestTenant(server);

  expect(await runCommand('list-suppliers')).toContain(
    `${supplierId}  Test Foods`,
  );
});

it('invites staff to an existing supplier', async () => {
  const tenant = await createTestTenant(server);
  const email = generateEmail();

  await runCommand(
    `invite-staff --supplier ${tenant.supplierId} --email ${email}`,
  );

  expect(await findListedUser(tenant, email)).toMatchObject({ role: 'staff' });
});

describe('erase-user', () => {
  it.each(['customer', 'staff', 'driver'])(
    'leaves no copy of the name or email of a %s user',
    async role => {
      const tenant = await createTestTenant(server);
      const { email } = tenant[role].user;
      const displayName = randomUUID();
      await tenant[role].put('/me', { displayName });
      await createOpenOrder(tenant);
      await createDeliveredOrder(tenant);
      await createDeliveryConflict(tenant);
      await createTestInvitation(await createTestTenant(server), { email });
      await server.executeQueuedJobs('prepare-order-notice');
      expect(await listTablesContaining(displayName)).toContain('order_events');

      await runCommand(`erase-user --email ${email} --force`);

      expect(await listTablesContaining(displayName)).toEqual([]);
      expect(await listTablesContaining(email)).toEqual([]);
    },
  );

  it('ends sessions and prevents sign-in', async () => {
    const { customer } = await createTestTenant(server);

    await runCommand(`erase-user --email ${customer.user.email}`);

    expect((await customer.get('/me')).status).toBe(401);
    expect((await logIn(server, customer.user.email)).status).toBe(401);
  });

  it('keeps invoices', async () => {
    const tenant = await createTestTenant(server);
    const { documents } = await createDeliveredOrder(tenant);
    const invoice = documents.find(({ kind }) => kind === 'invoice');

    await runCommand(`erase-user --email ${tenant.customer.user.email}`);

    expect((await tenant.staff.get(`/documents/${invoice.id}`)).status).toBe(
      200,
    );
  });

  it('prevents staff from enabling the membership again', async () => {
    const { staff, driver } = await createTestTenant(server);
    await runCommand(`erase-user --email ${driver.user.email}`);

    const response = await staff.put(`/memberships/${driver.membershipId}`, {
      active: true,
    });

    expect(response.status).toBe(404);
  });

  it("requires --force for a supplier's last staff user", async () => {
    const { staff } = await createTestTenant(server);

    await expect(
      runCommand(`erase-user --email ${staff.user.email}`),
    ).rejects.toThrow('last staff user of Test Foods');
  });

  it('deletes the invitation of an email that has no user', async () => {
    const { email } = await createTestInvitation(
      await createTestTenant(server),
    );

    await runCommand(`erase-user --email ${email}`);

    expect(await listTablesContaining(email)).toEqual([]);
  });

  it('fails for an unknown email', async () => {
    await expect(
      runCommand(`erase-user --email ${generateEmail()}`),
    ).rejects.toThrow('No user or invitation found');
  });
});
