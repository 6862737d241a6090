import { MAX_PICK_LIST_LINE_COUNT } from '../../src/day-view/day-view.service.js';
import { createRequestedLines } from '../support/document-factories.js';
import {
  createClosedOrder,
  createOpenOrder,
  createRequestedLine,
} from '../support/order-factories.js';
import { readPdfPages, readPdfText } from '../support/pdf-text.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import {
  createClosedOrderOf,
  sendReview,
} from '../support/review-factories.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { DELIVERY_DATE } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function downloadPickList(tenant: TestTenant, groupBy: string) {
  const url = `/day-view/pick-list?date=${DELIVERY_DATE}&groupBy=${groupBy}`;
  return getSuccessBody(tenant.staff.get(url));
}

async function readPickList(tenant: TestTenant, groupBy: string) {
  return readPdfText(await downloadPickList(tenant, groupBy));
}

describe.each(['product', 'customer'])('pick list by %s', groupBy => {
  it('prints line notes', async () => {
    const tenant = await createTestTenant(server);
    const line = createRequestedLine(await createTestProduct(tenant));
    await createClosedOrder(tenant, {
      lines: [{ ...line, note: 'Long dates' }],
    });

    expect(await readPickList(tenant, groupBy)).toContain('Note: Long dates');
  });

  it('prints the actual weight once it is entered', async () => {
    const tenant = await createTestTenant(server);
    const mince = await createWeighedProduct(tenant);
    const order = await createClosedOrderOf(tenant, mince, 2);
    await sendReview(tenant, order, [
      { productId: mince.id, actualWeightKg: 2.35 },
    ]);

    expect(await readPickList(tenant, groupBy)).toContain('2.35 kg');
  });

  it('omits the orders of another supplier', async () => {
    await createClosedOrder(await createTestTenant(server));
    const tenant = await createTestTenant(server);

    expect(await readPickList(tenant, groupBy)).not.toContain('Whole milk');
  });
});

it('prints the total of each product', async () => {
  const tenant = await createTestTenant(server);
  const milk = await createTestProduct(tenant);
  await createClosedOrderOf(tenant, milk, 12);
  await createClosedOrderOf(tenant, milk, 6);

  expect(await readPickList(tenant, 'product')).toContain('18 bottle');
});

it('prints the order note under its customer', async () => {
  const tenant = await createTestTenant(server);
  await createClosedOrder(tenant, { note: 'Pack in crates' });

  expect(await readPickList(tenant, 'customer')).toContain(
    'Note: Pack in crates',
  );
});

it('names the order on each page that it continues on', async () => {
  const tenant = await createTestTenant(server);
  await createClosedOrder(tenant, {
    lines: await createRequestedLines(tenant, 40),
  });

  const pages = await readPdfPages(await downloadPickList(tenant, 'customer'));

  expect(pages[1]).toContain('The Anchor, Quayside');
});

it('warns that open orders can still change', async () => {
  const tenant = await createTestTenant(server);
  await createOpenOrder(tenant);

  expect(await readPickList(tenant, 'product')).toContain('until the cut-off');
});

it('rejects a date with more than MAX_PICK_LIST_LINE_COUNT lines', async () => {
  const tenant = await createTestTenant(server);
  const order = await createClosedOrder(tenant);
  await server.database
    .updateTable('orders')
    .set({ lineCount: MAX_PICK_LIST_LINE_COUNT })
    .where('id', '=', order.id)
    .execute();
  await createClosedOrder(tenant);

  const { body } = await tenant.staff.get(
    `/day-view/pick-list?date=${DELIVERY_DATE}&groupBy=product`,
  );

  expect(body).toMatchObject({
    code: 'PICK_LIST_TOO_LONG',
    details: { count: MAX_PICK_LIST_LINE_COUNT },
  });
});
