import { hashPassword } from '../../src/auth/secrets.js';
import { createConnectionPool } from '../../src/database/connection.js';
import { expandWeeklyPattern } from '../../src/delivery-days/weekly-pattern.js';

export async function seedDemoData(databaseUrl: string): Promise<void> {
  await using database = createConnectionPool({
    connectionString: databaseUrl,
  });
  if (await database.selectFrom('suppliers').select('id').executeTakeFirst()) {
    return;
  }
  const { id: supplierId } = await database
    .insertInto('suppliers')
    .values({ name: 'Harbour Foods' })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { id: priceListId } = await database
    .insertInto('priceLists')
    .values({ supplierId, name: 'Standard' })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { id: customerId } = await database
    .insertInto('customers')
    .values({ supplierId, priceListId, name: 'The Anchor' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('sites')
    .values({
      supplierId,
      customerId,
      name: 'The Anchor, Quayside',
      addressLines: ['3 Quay Street', 'Bristol'],
      postcode: 'BS1 4RW',
    })
    .execute();
  const { id: productId } = await database
    .insertInto('products')
    .values({ supplierId, name: 'Whole milk', sku: 'DA-001', unit: 'bottle' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('priceListItems')
    .values({ supplierId, priceListId, productId, unitPriceMinor: 168 })
    .execute();
  const rules = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
    supplierId,
    weekday,
    cutoffTime: '22:00',
    cutoffDaysBefore: 1,
  }));
  const days = expandWeeklyPattern(
    rules,
    new Date().toISOString().slice(0, 10),
    'Europe/London',
  );
  await database
    .insertInto('deliveryDays')
    .values(days.map(day => ({ supplierId, ...day })))
    .execute();
  const passwordHash = await hashPassword('dawnrun-demo');
  const { id: userId } = await database
    .insertInto('users')
    .values({
      email: 'chef@anchor.example',
      displayName: 'Sam Okafor',
      passwordHash,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('memberships')
    .values({ supplierId, userId, role: 'customer', customerId })
    .execute();
}
