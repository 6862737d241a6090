import { randomUUID } from 'node:crypto';
import type { Updateable } from 'kysely';
import {
  generateToken,
  hashPassword,
  hashToken,
} from '../../src/auth/secrets.js';
import type {
  Customers,
  MembershipRole,
  Sites,
  Suppliers,
} from '../../src/database/tables.generated.js';
import { expandWeeklyPattern } from '../../src/delivery-days/weekly-pattern.js';
import { TestClient } from './test-client.js';
import { TODAY } from './test-dates.js';
import type { TestServer } from './test-server.js';

export const TEST_PASSWORD = 'correct-test-password';
const passwordHash = await hashPassword(TEST_PASSWORD);

export interface SupplierScope {
  server: TestServer;
  supplierId: string;
  priceListId: string;
}

export type TestTenant = Awaited<ReturnType<typeof createTestTenant>>;

/** Creates a supplier that delivers daily with a 22:00 cut-off, and one user of each role. */
export async function createTestTenant(
  server: TestServer,
  overrides: Updateable<Suppliers> = {},
) {
  const { database } = server;
  const supplierId = randomUUID();
  const priceListId = randomUUID();
  const { timezone } = await database
    .insertInto('suppliers')
    .values({
      id: supplierId,
      name: 'Test Foods',
      addressLines: ['1 Dock Road', 'Bristol'],
      postcode: 'BS1 6XN',
      vatNumber: 'GB123456789',
      ...overrides,
    })
    .returning('timezone')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('priceLists')
    .values({ id: priceListId, supplierId, name: 'Standard' })
    .execute();

  const rules = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
    supplierId,
    weekday,
    cutoffTime: '22:00',
    cutoffDaysBefore: 1,
  }));
  const days = expandWeeklyPattern(rules, TODAY, timezone);
  await database.insertInto('deliveryWeekdays').values(rules).execute();
  await database
    .insertInto('deliveryDays')
    .values(days.map(day => ({ supplierId, ...day })))
    .execute();

  const scope = { server, supplierId, priceListId };
  return {
    ...scope,
    ...(await createTestCustomer(scope, { name: 'The Anchor' })),
    staff: await createTestMember(scope, 'staff'),
    driver: await createTestMember(scope, 'driver'),
  };
}

/** Creates a customer with one site and one user. `{ ...tenant, ...result }` acts as that customer. */
export async function createTestCustomer(
  scope: SupplierScope,
  overrides: Updateable<Customers> = {},
) {
  const { server, supplierId, priceListId } = scope;
  const customerId = randomUUID();
  await server.database
    .insertInto('customers')
    .values({
      id: customerId,
      supplierId,
      priceListId,
      name: `Customer ${customerId}`,
      ...overrides,
    })
    .execute();
  return {
    customerId,
    siteId: await createTestSite(
      { ...scope, customerId },
      { name: 'The Anchor, Quayside' },
    ),
    customer: await createTestMember(scope, 'customer', customerId),
  };
}

export async function createTestSite(
  { server, supplierId, customerId }: SupplierScope & { customerId: string },
  overrides: Updateable<Sites> = {},
) {
  const id = randomUUID();
  await server.database
    .insertInto('sites')
    .values({
      id,
      supplierId,
      customerId,
      name: `Site ${id}`,
      addressLines: ['3 Quay Street', 'Bristol'],
      postcode: 'BS1 4RW',
      ...overrides,
    })
    .execute();
  return id;
}

export async function createTestMember(
  { server, supplierId }: SupplierScope,
  role: MembershipRole,
  customerId?: string,
) {
  const { database, clock } = server;
  const user = { id: randomUUID(), email: `${randomUUID()}@test.example` };
  const membershipId = randomUUID();
  const token = generateToken();
  await database
    .insertInto('users')
    .values({ ...user, displayName: `Test ${role}`, passwordHash })
    .execute();
  await database
    .insertInto('memberships')
    .values({ id: membershipId, supplierId, userId: user.id, role, customerId })
    .execute();
  await database
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      userId: user.id,
      lastUsedAt: clock.getNow(),
    })
    .execute();
  return new TestClient(server, token, membershipId, user);
}
