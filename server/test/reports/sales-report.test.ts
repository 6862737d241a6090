import { sendReport } from '../support/document-factories.js';
import { createRequestedLine } from '../support/order-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import { createApprovedOrder } from '../support/review-factories.js';
import { createDeliveredOrder } from '../support/run-factories.js';
import {
  createTestCustomer,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const REPORT_URL = '/reports/sales?startDate=2027-01-11&endDate=2027-01-13';

const server = useTestServer();

/** Delivers `quantity` of a new product at £10.00 plus 20% VAT. */
async function createSale(tenant: TestTenant, name: string, quantity: number) {
  const product = await createTestProduct(tenant, {
    name,
    unitPriceMinor: 1000,
    vatRate: 20,
  });
  return createDeliveredOrder(tenant, {
    lines: [createRequestedLine(product, quantity)],
  });
}

it('subtracts credit notes from the totals', async () => {
  const tenant = await createTestTenant(server);
  await getSuccessBody(
    sendReport(tenant.staff, await createSale(tenant, 'Cola', 3), 1),
  );

  const response = await tenant.staff.get(REPORT_URL);

  expect(response.body).toMatchObject({
    invoiceCount: 1,
    creditNoteCount: 1,
    netMinor: 2000,
    vatMinor: 400,
    creditedNetMinor: -1000,
  });
});

it('lists every date, with each document on its issue date', async () => {
  const tenant = await createTestTenant(server);
  const order = await createSale(tenant, 'Cola', 3);
  server.clock.setNow('2027-01-13T09:00:00.000Z');
  await getSuccessBody(sendReport(tenant.staff, order, 1));

  const response = await tenant.staff.get(REPORT_URL);

  expect(response.body.days).toEqual([
    { date: '2027-01-11', netMinor: 0 },
    { date: '2027-01-12', netMinor: 3000 },
    { date: '2027-01-13', netMinor: -1000 },
  ]);
});

it('ranks products and customers net of credit notes', async () => {
  const tenant = await createTestTenant(server);
  const bellInn = await createTestCustomer(tenant, { name: 'Bell Inn' });
  await createSale({ ...tenant, ...bellInn }, 'Tonic', 2);
  await getSuccessBody(
    sendReport(tenant.staff, await createSale(tenant, 'Cola', 3), 2),
  );

  const response = await tenant.staff.get(REPORT_URL);

  expect(response.body).toMatchObject({
    topProducts: [
      { name: 'Tonic', netMinor: 2000 },
      { name: 'Cola', netMinor: 1000 },
    ],
    topCustomers: [
      { name: 'Bell Inn', netMinor: 2000 },
      { name: 'The Anchor', netMinor: 1000 },
    ],
  });
});

it('omits an order that is not yet invoiced', async () => {
  const tenant = await createTestTenant(server);
  await createApprovedOrder(tenant);

  const response = await tenant.staff.get(REPORT_URL);

  expect(response.body).toMatchObject({
    netMinor: 0,
    topCustomers: [],
    xeroFileCount: 0,
  });
});

it('omits an invoice outside the range', async () => {
  const tenant = await createTestTenant(server);
  await createDeliveredOrder(tenant);

  const response = await tenant.staff.get(
    '/reports/sales?startDate=2027-01-13&endDate=2027-01-13',
  );

  expect(response.body).toMatchObject({ netMinor: 0, topProducts: [] });
});

it.each([
  ['2027-01-12', '2027-01-11', 'endDate'],
  ['2026-01-01', '2027-01-02', 'endDate'],
  ['2027-01-00', '2027-01-11', 'startDate'],
])(
  'rejects the range %s to %s, naming %s',
  async (startDate, endDate, path) => {
    const tenant = await createTestTenant(server);

    const response = await tenant.staff.get(
      `/reports/sales?startDate=${startDate}&endDate=${endDate}`,
    );

    expect(response.body.details.fields).toMatchObject([{ path }]);
  },
);
