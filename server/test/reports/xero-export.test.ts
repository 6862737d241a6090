import Big from 'big.js';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { readDocumentText, sendReport } from '../support/document-factories.js';
import { createRequestedLine } from '../support/order-factories.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import { createDeliveredOrder } from '../support/run-factories.js';
import {
  createTestCustomer,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { DELIVERY_DATE } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

type CsvRow = Record<string, string>;

const server = useTestServer();

async function readExport(tenant: TestTenant, fileNumber = 1) {
  const url = `/reports/xero?startDate=${DELIVERY_DATE}&endDate=${DELIVERY_DATE}&accountCode=200&fileNumber=${fileNumber}`;
  return parse<CsvRow>(await getSuccessBody(tenant.staff.get(url)), {
    columns: true,
  });
}

async function deliverProduct(tenant: TestTenant, productOverrides = {}) {
  const product = await createTestProduct(tenant, productOverrides);
  return createDeliveredOrder(tenant, {
    lines: [createRequestedLine(product, 3)],
  });
}

/** Delivers 2 of 3 pieces weighing 2.35 kg at £24.99, and three lines whose VAT rounds up. */
async function deliverMixedOrder(tenant: TestTenant) {
  const beef = await createWeighedProduct(tenant, {
    unitPriceMinor: 2499,
    vatRate: 5,
  });
  const drinks = await Promise.all(
    [1, 2, 3].map(() =>
      createTestProduct(tenant, { unitPriceMinor: 103, vatRate: 20 }),
    ),
  );
  return createDeliveredOrder(tenant, {
    lines: [
      createRequestedLine(beef, 3),
      ...drinks.map(drink => createRequestedLine(drink)),
    ],
    lineEdits: [{ productId: beef.id, actualWeightKg: 2.35 }],
    deliveredQuantities: [2],
  });
}

function sumGrossAmounts(rows: CsvRow[]) {
  return rows.reduce(
    (sum, row) =>
      sum
        .plus(Big(row['*Quantity']).times(row['*UnitAmount']))
        .plus(row.TaxAmount),
    Big(0),
  );
}

it('fills the required columns, with dates as DD/MM/YYYY', async () => {
  const tenant = await createTestTenant(server);
  const { documents } = await deliverProduct(tenant);

  expect(await readExport(tenant)).toMatchObject([
    {
      '*ContactName': 'The Anchor',
      '*InvoiceNumber': documents.find(({ kind }) => kind === 'invoice')
        ?.reference,
      '*InvoiceDate': '12/01/2027',
      '*DueDate': '11/02/2027',
      '*Description': 'Whole milk',
      '*Quantity': '3',
      '*UnitAmount': '1.68',
      '*AccountCode': '200',
      '*TaxType': 'Zero Rated Income',
    },
  ]);
});

it.each([
  [5, '5% (VAT on Income)'],
  [20, '20% (VAT on Income)'],
])('names VAT at %d%% as %s', async (vatRate, expected) => {
  const tenant = await createTestTenant(server);
  await deliverProduct(tenant, { vatRate });

  expect(await readExport(tenant)).toMatchObject([{ '*TaxType': expected }]);
});

it('uses No VAT for a supplier without a VAT number', async () => {
  const tenant = await createTestTenant(server, { vatNumber: null });
  await deliverProduct(tenant, { vatRate: 20 });

  expect(await readExport(tenant)).toMatchObject([
    { '*TaxType': 'No VAT', TaxAmount: '0.00' },
  ]);
});

it('exports a weighed line as quantity 1 at its line total', async () => {
  const tenant = await createTestTenant(server);
  await deliverMixedOrder(tenant);

  const [row] = await readExport(tenant);

  expect(row).toMatchObject({
    '*Description': 'Beef mince (1.567 kg at £24.99 per kg)',
    '*Quantity': '1',
    '*UnitAmount': '39.15',
  });
});

it('equals the total of the invoice PDF', async () => {
  const tenant = await createTestTenant(server);
  const order = await deliverMixedOrder(tenant);

  const total = sumGrossAmounts(await readExport(tenant));

  expect(total.toFixed(2)).toBe('44.83');
  expect(await readDocumentText(tenant, order, 'invoice')).toContain('£44.83');
});

it('equals the total of the credit note PDF', async () => {
  const tenant = await createTestTenant(server);
  const order = await deliverMixedOrder(tenant);
  await getSuccessBody(sendReport(tenant.staff, order, 1));

  const total = sumGrossAmounts((await readExport(tenant)).slice(-1));

  expect(total.toFixed(2)).toBe('-20.56');
  expect(await readDocumentText(tenant, order, 'credit_note')).toContain(
    '£20.56',
  );
});

it('exports a credit with a positive quantity and a negative unit amount', async () => {
  const tenant = await createTestTenant(server);
  await getSuccessBody(
    sendReport(tenant.staff, await deliverProduct(tenant), 2),
  );

  const [invoiceRow, creditRow] = await readExport(tenant);

  expect(creditRow).toMatchObject({
    Reference: invoiceRow['*InvoiceNumber'],
    '*Quantity': '2',
    '*UnitAmount': '-1.68',
  });
});

it.each(['=1+1', '+44 Bar', '-8 Degrees', '@Home'])(
  'keeps the name %s as text',
  async name => {
    const tenant = await createTestTenant(server);
    const customer = await createTestCustomer(tenant, { name });
    await deliverProduct({ ...tenant, ...customer }, { name });

    expect(await readExport(tenant)).toMatchObject([
      { '*ContactName': `'${name}`, '*Description': `'${name}` },
    ]);
  },
);

it('preserves commas, quotes and accents', async () => {
  const tenant = await createTestTenant(server);
  const name = 'Crème fraîche, 6" tub';
  await deliverProduct(tenant, { name });

  expect(await readExport(tenant)).toMatchObject([{ '*Description': name }]);
});

it('puts document 501 in the second file', async () => {
  const tenant = await createTestTenant(server);
  const order = await deliverProduct(tenant);
  await getSuccessBody(sendReport(tenant.staff, order));
  await sql`
    with copies as (
      insert into documents
      select copy.* from documents original, generate_series(2, 500) copy_number,
        jsonb_populate_record(original, jsonb_build_object(
          'id', md5(original.id::text || copy_number)::uuid,
          'number', copy_number, 'reference', 'CN-' || copy_number)) copy
      where original.order_id = ${order.id} and original.kind = 'credit_note'
      returning id, invoice_id
    )
    insert into document_lines
    select copy.* from copies join document_lines original on original.document_id = invoice_id,
      jsonb_populate_record(original, jsonb_build_object('document_id', copies.id)) copy`.execute(
    server.database,
  );

  expect(await readExport(tenant, 1)).toHaveLength(500);
  expect(await readExport(tenant, 2)).toMatchObject([
    { '*InvoiceNumber': 'CN-500' },
  ]);
});

it('omits the documents of another supplier', async () => {
  await deliverProduct(await createTestTenant(server));

  expect(await readExport(await createTestTenant(server))).toEqual([]);
});
