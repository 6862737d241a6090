import { Clock } from '../../src/common/clock.js';
import { createConnectionPool } from '../../src/database/connection.js';
import { HARBOUR_FOODS } from './data/harbour-foods.js';
import { MENDIP_ROASTERS } from './data/mendip-roasters.js';
import { DEMO_TIMEZONE } from './demo-supplier.js';
import { insertSupplier } from './insert-supplier.js';
import { insertMissingDeliveryDays, renewOffers } from './renew-dates.js';

const DEMO_SUPPLIERS = [HARBOUR_FOODS, MENDIP_ROASTERS];

/** Brings the demo data up to date. Does nothing in a database that holds any other supplier. */
export async function seedDemoData(databaseUrl: string): Promise<void> {
  await using database = createConnectionPool({
    connectionString: databaseUrl,
  });
  const existing = await database
    .selectFrom('suppliers')
    .select('id')
    .execute();
  const demoIds = DEMO_SUPPLIERS.map(({ id }) => id);
  if (existing.some(({ id }) => !demoIds.includes(id))) {
    return;
  }
  const today = new Clock().getToday(DEMO_TIMEZONE);
  await database.transaction().execute(async transaction => {
    for (const supplier of DEMO_SUPPLIERS) {
      if (existing.length === 0) {
        await insertSupplier(transaction, supplier);
      }
      await insertMissingDeliveryDays(transaction, supplier, today);
      await renewOffers(transaction, supplier, today);
    }
  });
}
