import { randomUUID } from 'node:crypto';
import type { Kysely } from 'kysely';
import { generateToken, hashPassword, hashToken } from '../src/auth/secrets.js';
import { toLocalDate } from '../src/common/dates.js';
import type { DB, MembershipRole } from '../src/database/tables.generated.js';
import type { Member } from './api-client.js';

const CUSTOMER_COUNT = 500;
const DRIVER_COUNT = 15;
const PRODUCT_COUNT = 5;
const UNIT_PRICE_MINOR = 168;
const ADDRESS = {
  addressLines: ['1 Dock Road', 'Bristol'],
  postcode: 'BS1 6XN',
};

export const PASSWORD = 'fault-test-password';
const passwordHash = await hashPassword(PASSWORD);

interface User extends Member {
  email: string;
}

export interface Customer extends User {
  customerId: string;
  siteId: string;
}

export interface SupplierFixture {
  supplierId: string;
  /** Today, in the supplier's time zone. */
  deliveryDate: string;
  productIds: string[];
  staff: User;
  drivers: User[];
  customers: Customer[];
}

interface InsertionScope {
  database: Kysely<DB>;
  supplierId: string;
  priceListId: string;
}

/** Returns a time zone in which it is about noon, so that the date cannot change during a run. */
function getNoonTimezone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

async function insertUser(
  { database, supplierId }: InsertionScope,
  role: MembershipRole,
  customerId?: string,
): Promise<User> {
  const [userId, membershipId] = [randomUUID(), randomUUID()];
  const email = `${userId}@faults.example`;
  const token = generateToken();
  await database
    .insertInto('users')
    .values({ id: userId, email, displayName: role, passwordHash })
    .execute();
  await database
    .insertInto('memberships')
    .values({ id: membershipId, supplierId, userId, role, customerId })
    .execute();
  await database
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      userId,
      lastUsedAt: new Date().toISOString(),
    })
    .execute();
  return { email, token, membershipId };
}

async function insertCustomer(
  scope: InsertionScope,
  name: string,
): Promise<Customer> {
  const { database, supplierId, priceListId } = scope;
  const [customerId, siteId] = [randomUUID(), randomUUID()];
  await database
    .insertInto('customers')
    .values({ id: customerId, supplierId, priceListId, name })
    .execute();
  await database
    .insertInto('sites')
    .values({ id: siteId, supplierId, customerId, name, ...ADDRESS })
    .execute();
  return {
    customerId,
    siteId,
    ...(await insertUser(scope, 'customer', customerId)),
  };
}

async function insertProduct(
  { database, supplierId, priceListId }: InsertionScope,
  name: string,
): Promise<string> {
  const productId = randomUUID();
  await database
    .insertInto('products')
    .values({ id: productId, supplierId, name, sku: name, unit: 'case' })
    .execute();
  await database
    .insertInto('priceListItems')
    .values({
      supplierId,
      priceListId,
      productId,
      unitPriceMinor: UNIT_PRICE_MINOR,
    })
    .execute();
  return productId;
}

async function repeatInsertion<Row>(
  rowCount: number,
  insertRow: (index: number) => Promise<Row>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let index = 0; index < rowCount; index += 1) {
    rows.push(await insertRow(index));
  }
  return rows;
}

/** Inserts a supplier whose users are signed in. It has no delivery day and no order. */
export async function insertSupplierFixture(
  database: Kysely<DB>,
): Promise<SupplierFixture> {
  const [supplierId, priceListId] = [randomUUID(), randomUUID()];
  const scope = { database, supplierId, priceListId };
  const timezone = getNoonTimezone();
  await database
    .insertInto('suppliers')
    .values({ id: supplierId, name: 'Fault Test Foods', timezone, ...ADDRESS })
    .execute();
  await database
    .insertInto('priceLists')
    .values({ id: priceListId, supplierId, name: 'Standard' })
    .execute();
  return {
    supplierId,
    deliveryDate: toLocalDate(new Date().toISOString(), timezone),
    productIds: await repeatInsertion(PRODUCT_COUNT, index =>
      insertProduct(scope, `Product ${index}`),
    ),
    staff: await insertUser(scope, 'staff'),
    drivers: await repeatInsertion(DRIVER_COUNT, () =>
      insertUser(scope, 'driver'),
    ),
    customers: await repeatInsertion(CUSTOMER_COUNT, index =>
      insertCustomer(scope, `Customer ${index}`),
    ),
  };
}

/** Returns one line of `orderedQty` for each product. */
export function createLines(
  { productIds }: SupplierFixture,
  orderedQty: number,
) {
  return productIds.map(productId => ({
    productId,
    orderedQty,
    unitPriceMinor: UNIT_PRICE_MINOR,
  }));
}
