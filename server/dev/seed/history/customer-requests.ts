import { toLocalDate } from '../../../src/common/dates.js';
import { CreditWorkflowService } from '../../../src/credits/credit-workflow.service.js';
import { Database } from '../../../src/database/database.js';
import { StandingOrdersService } from '../../../src/standing-orders/standing-orders.service.js';
import { getDemoId } from '../demo-ids.js';
import {
  DEMO_TIMEZONE,
  type DemoProblem,
  type DemoStandingOrder,
} from '../demo-supplier.js';
import {
  type DemoContext,
  impersonateBuyer,
  impersonateStaff,
} from './demo-context.js';
import { createLines } from './place-orders.js';

async function createStandingOrder(
  context: DemoContext,
  standingOrder: DemoStandingOrder,
): Promise<void> {
  const { application, supplier } = context;
  const { siteName, weekdays } = standingOrder;
  const buyer = await impersonateBuyer(context, siteName);
  const siteId = getDemoId(supplier.id, 'site', siteName);
  const date = toLocalDate(application.now, DEMO_TIMEZONE);
  await application
    .getService(StandingOrdersService)
    .createStandingOrder(buyer, {
      clientId: getDemoId(siteId, 'standingOrder'),
      siteId,
      weekdays,
      note: '',
      poReference: '',
      lines: await createLines({ ...context, date }, standingOrder, buyer),
    });
}

async function reportProblem(
  context: DemoContext,
  { siteName, sku, reason, note, response }: DemoProblem,
): Promise<void> {
  const { application, supplier } = context;
  const credits = application.getService(CreditWorkflowService);
  const buyer = await impersonateBuyer(context, siteName);
  const order = await application
    .getService(Database)
    .query.selectFrom('orders')
    .select('id')
    .where('siteId', '=', getDemoId(supplier.id, 'site', siteName))
    .where('status', '=', 'delivered')
    .orderBy('deliveryDate', 'desc')
    .executeTakeFirstOrThrow();
  const productId = getDemoId(supplier.id, 'product', sku);
  const report = await credits.createReport(buyer, order.id, {
    clientId: getDemoId(order.id, 'problem'),
    note,
    lines: [{ productId, reason, reportedQty: 1 }],
  });
  if (response) {
    const staff = await impersonateStaff(context);
    await credits.acceptReport(staff, report.id, { response, lines: [] });
  }
}

/** Adds standing orders and problem reports. Requires the order history. */
export function seedCustomerRequests(context: DemoContext): Promise<void> {
  const { application, supplier } = context;
  application.setClock(application.now);
  return application.getService(Database).runInTransaction(async () => {
    for (const standingOrder of supplier.standingOrders) {
      await createStandingOrder(context, standingOrder);
    }
    for (const problem of supplier.problems) {
      await reportProblem(context, problem);
    }
  });
}
