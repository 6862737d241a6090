import type { Actor } from '../../../src/common/actor.js';
import { getIsoWeekday } from '../../../src/common/dates.js';
import { Database } from '../../../src/database/database.js';
import { OrderPlacementService } from '../../../src/ordering/order-placement.service.js';
import type { RequestedLine } from '../../../src/ordering/ordering.dto.js';
import { PriceRepository } from '../../../src/pricing/price.repository.js';
import { getDemoId } from '../demo-ids.js';
import { addJitter, getFraction } from '../demo-random.js';
import { type DemoStop, getCustomerOfSite } from '../demo-supplier.js';
import {
  type DemoContext,
  type DemoDay,
  impersonateBuyer,
  impersonateStaff,
} from './demo-context.js';

const ORDER_PROBABILITY = 0.55;
const LINE_PROBABILITY = 0.65;
const CORE_LINE_COUNT = 3;
const QUANTITY_SPREAD = 0.3;
const MINUTES_BETWEEN_ORDERS = 37;

/** Every site orders for today; other dates get a varying selection. */
function hasDemand(
  { supplier, date, today }: DemoDay,
  { siteName }: DemoStop,
): boolean {
  const { name, deliveryWeekdays } = getCustomerOfSite(supplier, siteName);
  if (deliveryWeekdays && !deliveryWeekdays.includes(getIsoWeekday(date))) {
    return false;
  }
  // The next order of a customer with a login is left for the user to place.
  if (
    date > today &&
    supplier.members.some(member => member.customerName === name)
  ) {
    return false;
  }
  return (
    date === today || getFraction('order', date, siteName) < ORDER_PROBABILITY
  );
}

export async function createLines(
  { application, supplier, date }: DemoContext & { date: string },
  { siteName, quantityBySku }: DemoStop,
  actor: Actor,
): Promise<RequestedLine[]> {
  const skus = Object.keys(quantityBySku).filter(
    (sku, index) =>
      index < CORE_LINE_COUNT ||
      getFraction('line', date, siteName, sku) < LINE_PROBABILITY,
  );
  const customer = getCustomerOfSite(supplier, siteName);
  const products = await application
    .getService(PriceRepository)
    .findPricedProducts(
      actor,
      getDemoId(supplier.id, 'customer', customer.name),
      skus.map(sku => getDemoId(supplier.id, 'product', sku)),
    );
  return skus
    .flatMap(sku => products.filter(product => product.sku === sku))
    .map(({ id, sku, unitPriceMinor }) => ({
      productId: id,
      orderedQty: Math.round(
        addJitter(quantityBySku[sku], QUANTITY_SPREAD, date, siteName, sku),
      ),
      unitPriceMinor,
      note: '',
    }));
}

async function placeOrder(
  day: DemoDay,
  stop: DemoStop,
  clientId: string,
): Promise<void> {
  const { application, supplier, date } = day;
  const actor = await impersonateBuyer(day, stop.siteName);
  await application.getService(OrderPlacementService).createOrderOnce(actor, {
    clientId,
    siteId: getDemoId(supplier.id, 'site', stop.siteName),
    deliveryDate: date,
    note: stop.note ?? '',
    poReference: stop.poPrefix
      ? `${stop.poPrefix}-${date.slice(2).replaceAll('-', '')}`
      : '',
    lines: await createLines(day, stop, actor),
  });
}

/** Places the day's orders, except where an earlier start or a user has already ordered. */
export async function placeOrders(day: DemoDay): Promise<void> {
  const { application, supplier, date, cutoffAt } = day;
  await impersonateStaff(day);
  const existingOrders = await application
    .getService(Database)
    .query.selectFrom('orders')
    .select(['siteId', 'clientId', 'status'])
    .where('supplierId', '=', supplier.id)
    .where('deliveryDate', '=', date)
    .execute();
  const stops = supplier.routes
    .flatMap(route => route.stops)
    .filter(stop => hasDemand(day, stop));
  for (const [index, stop] of stops.entries()) {
    const siteId = getDemoId(supplier.id, 'site', stop.siteName);
    const clientId = getDemoId(siteId, 'order', date);
    const hasOrder = existingOrders.some(
      order =>
        order.clientId === clientId ||
        (order.siteId === siteId && order.status !== 'cancelled'),
    );
    if (!hasOrder) {
      application.setClock(
        cutoffAt,
        (index - stops.length) * MINUTES_BETWEEN_ORDERS,
      );
      await placeOrder(day, stop, clientId);
    }
  }
}
