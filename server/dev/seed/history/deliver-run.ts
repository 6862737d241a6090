import { toInstant } from '../../../src/common/dates.js';
import { Database } from '../../../src/database/database.js';
import { DeliveryService } from '../../../src/deliveries/delivery.service.js';
import { RunLifecycleService } from '../../../src/runs/run-lifecycle.service.js';
import { getDemoId } from '../demo-ids.js';
import { getFraction } from '../demo-random.js';
import { DEMO_TIMEZONE, type DemoRoute } from '../demo-supplier.js';
import {
  type DemoDay,
  impersonateMember,
  impersonateStaff,
} from './demo-context.js';

const RUN_START_TIME = '06:05';
const MINUTES_PER_STOP = 18;
const DAMAGE_PROBABILITY = 0.03;

interface PendingLine {
  stopId: string;
  contactName: string;
  lineId: string;
  sku: string;
  approvedQty: number;
}

async function findPendingLines(
  day: DemoDay,
  runId: string,
): Promise<PendingLine[]> {
  await impersonateStaff(day);
  return day.application
    .getService(Database)
    .query.selectFrom('runStops as stop')
    .innerJoin('customers', 'customers.id', 'stop.customerId')
    .innerJoin('orderLines as line', 'line.orderId', 'stop.orderId')
    .select([
      'stop.id as stopId',
      'contactName',
      'line.id as lineId',
      'sku',
      'approvedQty',
    ])
    .where('stop.runId', '=', runId)
    .where('stop.status', '=', 'pending')
    .where('stop.removedAt', 'is', null)
    .where('approvedQty', 'is not', null)
    .$narrowType<{ approvedQty: number }>()
    .orderBy('stop.sequence')
    .execute();
}

function getDeliveredQuantity(
  date: string,
  { contactName, sku, approvedQty }: PendingLine,
): number {
  const isDamaged =
    approvedQty >= 2 &&
    getFraction('damage', date, contactName, sku) < DAMAGE_PROBABILITY;
  return isDamaged ? Math.floor(approvedQty) - 1 : approvedQty;
}

/** Starts the run and completes the stops that are still pending. */
export async function deliverRun(
  day: DemoDay,
  route: DemoRoute,
  runId: string,
): Promise<void> {
  const { application, date } = day;
  const linesByStopId = Map.groupBy(
    await findPendingLines(day, runId),
    line => line.stopId,
  );
  if (linesByStopId.size === 0) {
    return;
  }
  const driver = await impersonateMember(
    day,
    member => member.email === route.driverEmail,
  );
  const startedAt = application.setClock(
    toInstant(date, RUN_START_TIME, DEMO_TIMEZONE),
  );
  await application
    .getService(RunLifecycleService)
    .startRun(driver, runId, { startedAt });

  for (const [index, [stopId, pendingLines]] of [...linesByStopId].entries()) {
    const lines = pendingLines.map(line => ({
      lineId: line.lineId,
      approvedQty: line.approvedQty,
      deliveredQty: getDeliveredQuantity(date, line),
    }));
    const isShort = lines.some(line => line.deliveredQty < line.approvedQty);
    await application.getService(DeliveryService).completeStop(driver, stopId, {
      clientId: getDemoId(stopId, 'completion'),
      completedAt: application.setClock(
        startedAt,
        (index + 1) * MINUTES_PER_STOP,
      ),
      lines,
      comment: isShort ? 'Damaged in the van.' : '',
      recipientName: pendingLines[0].contactName,
      signaturePath: null,
    });
  }
}
