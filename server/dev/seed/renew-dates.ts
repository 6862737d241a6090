import type { Kysely } from 'kysely';
import { addDays } from '../../src/common/dates.js';
import type { DB } from '../../src/database/tables.generated.js';
import { expandWeeklyPattern } from '../../src/delivery-days/weekly-pattern.js';
import { getDemoId } from './demo-ids.js';
import { DEMO_TIMEZONE, type DemoSupplier } from './demo-supplier.js';

export async function insertMissingDeliveryDays(
  database: Kysely<DB>,
  { id: supplierId, weeklyPattern }: DemoSupplier,
  startDate: string,
): Promise<void> {
  const days = expandWeeklyPattern(weeklyPattern, startDate, DEMO_TIMEZONE);
  await database
    .insertInto('deliveryDays')
    .values(days.map(day => ({ ...day, supplierId })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Inserts the demo offers, or moves their dates so that they keep their distance from `today`. */
export async function renewOffers(
  database: Kysely<DB>,
  { id: supplierId, offers }: DemoSupplier,
  today: string,
): Promise<void> {
  const rows = offers.map(({ sku, priceMinor, dayOffsets, customerNames }) => ({
    id: getDemoId(supplierId, 'offer', sku),
    supplierId,
    productId: getDemoId(supplierId, 'product', sku),
    priceMinor,
    startsOn: addDays(today, dayOffsets[0]),
    endsOn: addDays(today, dayOffsets[1]),
    customerIds: customerNames?.map(name =>
      getDemoId(supplierId, 'customer', name),
    ),
  }));
  await database
    .insertInto('offers')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        startsOn: ref('excluded.startsOn'),
        endsOn: ref('excluded.endsOn'),
      })),
    )
    .execute();
}
