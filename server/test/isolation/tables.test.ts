import { type RawBuilder, sql } from 'kysely';
import { Database } from '../../src/database/database.js';
import { requestResetCode } from '../support/account-factories.js';
import { useSmtpInbox } from '../support/smtp-inbox.js';
import {
  createTestCustomer,
  createTestMember,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody, type TestClient } from '../support/test-client.js';
import { NOW } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';
import { runAsMember } from './member-transaction.js';
import { memberRouteCases } from './route-cases.js';
import { listPermittedCommands } from './row-access.js';
import {
  listPolicies,
  listTableNames,
  readSampleRow,
} from './table-inspection.js';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));
/** By table: the members that must not reach its sample row, by description. */
const outsidersByTable = new Map<string, Record<string, TestClient>>();
const sampleRowByTable = new Map<string, string | undefined>();
let otherTenant: TestTenant;

/** Calls every route once, which gives every table a row. */
async function populateTables() {
  const tenants: TestTenant[] = [];
  for (const [, { access, createRequest }] of memberRouteCases) {
    server.clock.setNow(NOW);
    const tenant = await createTestTenant(server);
    await getSuccessBody(
      tenant[access[0]].sendRequest(await createRequest(tenant)),
    );
    tenants.push(tenant);
  }
  await requestResetCode(server, inbox, tenants[0].staff.user.email);
  return tenants;
}

async function createOutsiders(tableName: string, tenants: TestTenant[]) {
  const row = JSON.parse(sampleRowByTable.get(tableName) ?? '{}');
  const owner = tenants.find(
    ({ supplierId }) => supplierId === row.supplier_id,
  );
  const outsiders = {
    "another supplier's customer": otherTenant.customer,
    "another supplier's staff": otherTenant.staff,
    "another supplier's driver": otherTenant.driver,
  };
  if (owner) {
    outsiders['a driver without a run'] = await createTestMember(
      owner,
      'driver',
    );
  }
  if (row.customer_id || tableName === 'customers') {
    outsiders['another customer'] = (await createTestCustomer(owner)).customer;
  }
  return outsiders;
}

/** The isolation check: describes each access of an outsider to the sample row of `tableName`. */
async function listViolations(tableName: string) {
  const database = server.application.get(Database);
  const sample = { tableName, json: sampleRowByTable.get(tableName) };
  const listCommands = () => listPermittedCommands(database.query, sample);
  const commandsByOutsider = {
    'the anonymous role': await database.runInTransaction(listCommands),
    "another supplier's job": await database.runAsSystem(
      otherTenant.supplierId,
      listCommands,
    ),
  };
  for (const [name, client] of Object.entries(
    outsidersByTable.get(tableName),
  )) {
    commandsByOutsider[name] = await runAsMember(server, client, listCommands);
  }
  return Object.entries(commandsByOutsider).flatMap(([name, commands]) =>
    commands.map(command => `${name} can ${command} ${tableName}`),
  );
}

async function listViolationsAfter(
  tableName: string,
  change: RawBuilder<unknown>,
  reversal: RawBuilder<unknown>,
) {
  await change.execute(server.database);
  try {
    return await listViolations(tableName);
  } finally {
    await reversal.execute(server.database);
  }
}

function createPolicyUpdate({ tableName, name, qual, withCheck }) {
  return sql`alter policy ${sql.id(name)} on ${sql.id(tableName)}
    ${sql.raw(qual ? `using (${qual})` : '')}
    ${sql.raw(withCheck ? `with check (${withCheck})` : '')}`;
}

function listViolationsWithCondition(policy, condition: string) {
  const weakenedPolicy = {
    ...policy,
    qual: policy.qual && condition,
    withCheck: policy.withCheck && condition,
  };
  return listViolationsAfter(
    policy.tableName,
    createPolicyUpdate(weakenedPolicy),
    createPolicyUpdate(policy),
  );
}

beforeAll(async () => {
  const tenants = await populateTables();
  const tableNames = await listTableNames(server);
  for (const tableName of tableNames) {
    sampleRowByTable.set(tableName, await readSampleRow(server, tableName));
  }
  otherTenant = await createTestTenant(server);
  for (const tableName of tableNames) {
    outsidersByTable.set(tableName, await createOutsiders(tableName, tenants));
  }
}, 180_000);

it('has a sample row in every table', () => {
  expect([...sampleRowByTable].filter(([, json]) => !json)).toEqual([]);
});

it('denies the sample row of every table to every outsider', async () => {
  for (const tableName of sampleRowByTable.keys()) {
    expect.soft(await listViolations(tableName)).toEqual([]);
  }
});

describe('the isolation check', () => {
  // Dropping a single permissive policy denies access, which policy-removal.test.ts detects.
  it('fails for each table whose policies are disabled', async () => {
    const policies = await listPolicies(server);
    for (const tableName of new Set(policies.map(policy => policy.tableName))) {
      const violations = await listViolationsAfter(
        tableName,
        sql`alter table ${sql.id(tableName)} disable row level security`,
        sql`alter table ${sql.id(tableName)} enable row level security`,
      );

      expect.soft(violations, tableName).not.toEqual([]);
    }
  });

  it('fails for each policy that admits every row', async () => {
    for (const policy of await listPolicies(server)) {
      const violations = await listViolationsWithCondition(policy, 'true');

      expect
        .soft(violations, `${policy.tableName}.${policy.name}`)
        .not.toEqual([]);
    }
  }, 180_000);

  it.each([
    ['customer_reads', 'another customer can select orders'],
    ['driver_reads', 'a driver without a run can select orders'],
  ])(
    'fails when orders.%s compares only the supplier',
    async (name, expectedViolation) => {
      const policy = (await listPolicies(server)).find(
        candidate =>
          candidate.tableName === 'orders' && candidate.name === name,
      );

      const violations = await listViolationsWithCondition(
        policy,
        'supplier_id = current_supplier_id()',
      );

      expect(violations).toEqual([expectedViolation]);
    },
  );
});
