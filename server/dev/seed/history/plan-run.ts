import { getIsoWeekday, toInstant } from '../../../src/common/dates.js';
import { Database } from '../../../src/database/database.js';
import type { Order } from '../../../src/orders/orders.dto.js';
import { OrdersService } from '../../../src/orders/orders.service.js';
import { OrderReviewService } from '../../../src/review/order-review.service.js';
import type { LineEdit } from '../../../src/review/review.dto.js';
import { RunPlanningService } from '../../../src/runs/run-planning.service.js';
import { getDemoId } from '../demo-ids.js';
import { addJitter, getFraction } from '../demo-random.js';
import { DEMO_TIMEZONE, type DemoRoute } from '../demo-supplier.js';
import { type DemoDay, impersonateStaff } from './demo-context.js';

const REVIEW_START_TIME = '04:30';
const MINUTES_PER_REVIEW = 4;
const WEIGHT_SPREAD = 0.08;
const SHORTAGE_PROBABILITY = 0.05;
const CANCELLATION_WEEKDAY = 4;

function createLineEdit(
  date: string,
  { productId, sku, orderedQty, nominalWeightKg }: Order['lines'][number],
): LineEdit {
  if (nominalWeightKg === null) {
    const isShort =
      orderedQty > 1 && getFraction('stock', date, sku) < SHORTAGE_PROBABILITY;
    return { productId, approvedQty: isShort ? orderedQty - 1 : orderedQty };
  }
  const weightKg = addJitter(
    orderedQty * nominalWeightKg,
    WEIGHT_SPREAD,
    date,
    sku,
  );
  return {
    productId,
    actualWeightKg: Math.ceil(weightKg * 100) / 100,
    batchReference: `L${date.slice(2).replaceAll('-', '')}`,
  };
}

/** Returns the route's orders that no run has held, in stop order. */
async function findUnplannedOrders(
  { application, supplier, date }: DemoDay,
  route: DemoRoute,
): Promise<Pick<Order, 'id' | 'version' | 'status'>[]> {
  const orders = await application
    .getService(Database)
    .query.selectFrom('orders')
    .leftJoin('runStops', 'runStops.orderId', 'orders.id')
    .select(['orders.id', 'orders.siteId', 'orders.version', 'orders.status'])
    .where('orders.supplierId', '=', supplier.id)
    .where('orders.deliveryDate', '=', date)
    .where('orders.status', 'in', ['closed', 'approved'])
    .where('runStops.id', 'is', null)
    .execute();
  return route.stops.flatMap(({ siteName }) =>
    orders.filter(
      order => order.siteId === getDemoId(supplier.id, 'site', siteName),
    ),
  );
}

/** Approves the route's orders and puts them on a new run. Returns its id, if there are any. */
export async function planRun(
  day: DemoDay,
  route: DemoRoute,
): Promise<string | undefined> {
  const { application, supplier, date, today } = day;
  const ordersService = application.getService(OrdersService);
  const staff = await impersonateStaff(day);
  const reviewStart = application.setClock(
    toInstant(date, REVIEW_START_TIME, DEMO_TIMEZONE),
  );
  const orders = await findUnplannedOrders(day, route);

  const cancelledOrder =
    date < today && getIsoWeekday(date) === CANCELLATION_WEEKDAY
      ? orders.pop()
      : undefined;
  if (cancelledOrder) {
    await ordersService.cancelOrder(staff, cancelledOrder.id, {
      version: cancelledOrder.version,
      reason: 'The kitchen phoned to say it is closed today.',
    });
  }
  if (orders.length === 0) {
    return undefined;
  }

  const closedOrders = orders.filter(order => order.status === 'closed');
  for (const [index, { id, version }] of closedOrders.entries()) {
    application.setClock(reviewStart, index * MINUTES_PER_REVIEW);
    const { lines } = await ordersService.getOrder(staff, id);
    const lineEdits = lines
      .filter(line => line.approvedQty === null)
      .map(line => createLineEdit(date, line));
    await application
      .getService(OrderReviewService)
      .approveOrder(staff, id, { version, lines: lineEdits });
  }
  const run = await application
    .getService(RunPlanningService)
    .createRun(staff, {
      date,
      name: route.name,
      driverId: getDemoId(supplier.id, 'membership', route.driverEmail),
      orderIds: orders.map(order => order.id),
    });
  return run.id;
}
