import { ApiError } from '../../../src/common/api-error.js';
import { addDays, toLocalDate } from '../../../src/common/dates.js';
import { Database } from '../../../src/database/database.js';
import type { DeliveryDate } from '../../../src/delivery-days/weekly-pattern.js';
import { CutoffService } from '../../../src/orders/cutoff.service.js';
import type { DemoApplication } from '../demo-application.js';
import {
  DEMO_TIMEZONE,
  type DemoRoute,
  type DemoSupplier,
} from '../demo-supplier.js';
import { deliverRun } from './deliver-run.js';
import { type DemoDay, impersonateStaff } from './demo-context.js';
import { placeOrders } from './place-orders.js';
import { planRun } from './plan-run.js';

export const HISTORY_DAY_COUNT = 21;

async function closeOrders(day: DemoDay): Promise<void> {
  const { application, cutoffAt } = day;
  const staff = await impersonateStaff(day);
  application.setClock(cutoffAt);
  await application
    .getService(Database)
    .elevateToSystem(() =>
      application.getService(CutoffService).closeExpiredOrders(staff),
    );
}

/** Also finds a removed run, so that one which staff deleted is not planned again. */
async function findRunId(
  day: DemoDay,
  route: DemoRoute,
): Promise<string | undefined> {
  await impersonateStaff(day);
  const run = await day.application
    .getService(Database)
    .query.selectFrom('runs')
    .select('id')
    .where('supplierId', '=', day.supplier.id)
    .where('date', '=', day.date)
    .where('name', '=', route.name)
    .executeTakeFirst();
  return run?.id;
}

/** A future date gets open orders, today gets planned runs, and an earlier date is delivered. */
async function seedDay(day: DemoDay): Promise<void> {
  await placeOrders(day);
  if (Date.parse(day.cutoffAt) <= Date.parse(day.application.now)) {
    await closeOrders(day);
  }
  if (day.date > day.today) {
    return;
  }
  const isPast = day.date < day.today;
  const routes = day.supplier.routes.filter(
    route => isPast || !route.awaitsReviewToday,
  );
  for (const route of routes) {
    const runId = (await findRunId(day, route)) ?? (await planRun(day, route));
    if (runId && isPast) {
      await deliverRun(day, route, runId);
    }
  }
}

/** Returns the open dates from `startDate` to the first one that can still be ordered for. */
async function findDeliveryDates(
  application: DemoApplication,
  supplierId: string,
  startDate: string,
): Promise<DeliveryDate[]> {
  const database = application.getService(Database);
  const days = await database.runAsSystem(supplierId, () =>
    database.query
      .selectFrom('deliveryDays')
      .select(['date', 'cutoffAt'])
      .where('supplierId', '=', supplierId)
      .where('date', '>=', startDate)
      .where('open', '=', true)
      .orderBy('date')
      .execute(),
  );
  const nextOpenIndex = days.findIndex(
    day => Date.parse(day.cutoffAt) > Date.parse(application.now),
  );
  return days.slice(0, nextOpenIndex + 1);
}

/** Adds the missing orders, runs and documents through the API's services, one transaction per date. */
export async function seedHistory(
  application: DemoApplication,
  supplier: DemoSupplier,
): Promise<void> {
  const today = toLocalDate(application.now, DEMO_TIMEZONE);
  const days = await findDeliveryDates(
    application,
    supplier.id,
    addDays(today, -HISTORY_DAY_COUNT),
  );
  for (const day of days) {
    try {
      await application
        .getService(Database)
        .runInTransaction(() =>
          seedDay({ ...day, application, supplier, today }),
        );
    } catch (error) {
      // A change made in the app, such as disabling a driver, must not prevent the next start.
      if (!(error instanceof ApiError)) {
        throw error;
      }
      console.warn(
        `Skipped the demo orders of supplier=${supplier.details.name} date=${day.date}: ${error.message}`,
      );
    }
  }
}
