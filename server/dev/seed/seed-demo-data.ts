import { addDays, toLocalDate } from '../../src/common/dates.js';
import type { AppConfig } from '../../src/config/app-config.js';
import { createConnectionPool } from '../../src/database/connection.js';
import { HARBOUR_FOODS } from './data/harbour-foods.js';
import { MENDIP_ROASTERS } from './data/mendip-roasters.js';
import { DemoApplication } from './demo-application.js';
import { DEMO_TIMEZONE } from './demo-supplier.js';
import { seedCustomerRequests } from './history/customer-requests.js';
import { HISTORY_DAY_COUNT, seedHistory } from './history/seed-history.js';
import { insertSupplier } from './insert-supplier.js';
import { insertMissingDeliveryDays, renewOffers } from './renew-dates.js';

const DEMO_SUPPLIERS = [HARBOUR_FOODS, MENDIP_ROASTERS];

/** Brings the demo data up to `now`. Does nothing in a database that holds any other supplier. */
export async function seedDemoData(
  config: AppConfig,
  now: string,
): Promise<void> {
  await using database = createConnectionPool({
    connectionString: config.values.DATABASE_URL,
  });
  const existing = await database
    .selectFrom('suppliers')
    .select('id')
    .execute();
  const demoIds = DEMO_SUPPLIERS.map(({ id }) => id);
  if (existing.some(({ id }) => !demoIds.includes(id))) {
    return;
  }

  const isFirstStart = existing.length === 0;
  const today = toLocalDate(now, DEMO_TIMEZONE);
  const historyStart = addDays(today, -HISTORY_DAY_COUNT);
  await database.transaction().execute(async transaction => {
    for (const supplier of DEMO_SUPPLIERS) {
      if (isFirstStart) {
        await insertSupplier(transaction, supplier);
      }
      await insertMissingDeliveryDays(transaction, supplier, historyStart);
      await insertMissingDeliveryDays(transaction, supplier, today);
      await renewOffers(transaction, supplier, today);
    }
  });

  await using application = await DemoApplication.create(config, now);
  for (const supplier of DEMO_SUPPLIERS) {
    await seedHistory(application, supplier);
    if (isFirstStart) {
      await seedCustomerRequests({ application, supplier });
    }
  }
}
