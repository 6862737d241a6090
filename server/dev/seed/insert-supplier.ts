import type { Kysely } from 'kysely';
import { hashPassword } from '../../src/auth/secrets.js';
import type { DB } from '../../src/database/tables.generated.js';
import { getDemoId } from './demo-ids.js';
import type { DemoSupplier } from './demo-supplier.js';
import { insertPriceLists, insertProducts } from './insert-catalogue.js';
import { insertPictures } from './insert-pictures.js';

export const DEMO_PASSWORD = 'dawnrun-demo';

async function insertCustomers(
  database: Kysely<DB>,
  { id: supplierId, customers }: DemoSupplier,
): Promise<void> {
  for (const { priceListName, sites, ...details } of customers) {
    const customerId = getDemoId(supplierId, 'customer', details.name);
    const priceListId = getDemoId(supplierId, 'priceList', priceListName);
    const siteRows = sites.map(site => ({
      ...site,
      id: getDemoId(supplierId, 'site', site.name),
      supplierId,
      customerId,
    }));
    await database
      .insertInto('customers')
      .values({ ...details, id: customerId, supplierId, priceListId })
      .execute();
    await database.insertInto('sites').values(siteRows).execute();
  }
}

async function insertMembers(
  database: Kysely<DB>,
  { id: supplierId, members }: DemoSupplier,
): Promise<void> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const users = members.map(({ email, displayName }) => ({
    id: getDemoId('user', email),
    email,
    displayName,
    passwordHash,
  }));
  const memberships = members.map(({ email, role, customerName }) => ({
    id: getDemoId(supplierId, 'membership', email),
    supplierId,
    userId: getDemoId('user', email),
    role,
    customerId: customerName && getDemoId(supplierId, 'customer', customerName),
  }));
  // A user may already be a member of the other demo supplier.
  await database
    .insertInto('users')
    .values(users)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await database.insertInto('memberships').values(memberships).execute();
}

/** Inserts the rows of `supplier` that do not depend on the date. */
export async function insertSupplier(
  database: Kysely<DB>,
  supplier: DemoSupplier,
): Promise<void> {
  const { id: supplierId, details, weeklyPattern } = supplier;
  await database
    .insertInto('suppliers')
    .values({ ...details, id: supplierId })
    .execute();
  await database
    .insertInto('deliveryWeekdays')
    .values(weeklyPattern.map(rule => ({ ...rule, supplierId })))
    .execute();
  await insertProducts(database, supplier);
  await insertPriceLists(database, supplier);
  await insertCustomers(database, supplier);
  await insertMembers(database, supplier);
  await insertPictures(database, supplier);
}
