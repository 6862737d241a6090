import { readDocumentText, sendReport } from '../support/document-factories.js';
import { createRequestedLine } from '../support/order-factories.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import { createDeliveredOrder } from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('lists a credit that staff raise in the documents of the customer', async () => {
  const tenant = await createTestTenant(server);
  await sendReport(tenant.staff, await createDeliveredOrder(tenant));

  const response = await tenant.customer.get('/documents?kind=credit_note');

  expect(response.body.items).toMatchObject([
    { reference: 'CN-0001', totalMinor: -168 },
  ]);
});

describe('content', () => {
  let text: string;

  beforeAll(async () => {
    const tenant = await createTestTenant(server);
    const product = await createTestProduct(tenant, {
      unitPriceMinor: 999,
      vatRate: 20,
    });
    const order = await createDeliveredOrder(tenant, {
      lines: [createRequestedLine(product, 5)],
    });
    await sendReport(tenant.staff, order, 2, { note: 'Dropped on the ramp' });
    text = await readDocumentText(tenant, order, 'credit_note');
  });

  it.each([
    ['its own number', 'Credit note CN-0001'],
    ['the invoice', 'Against invoice INV-0001 Invoice date Tue 12 Jan 2027'],
    ['the line with its reason', 'Damaged 2 bottle £9.99 20% £19.98'],
    [
      'the reversed VAT',
      'Total net £19.98 Total VAT £4.00 Total credit £23.98',
    ],
    ['the note', 'Dropped on the ramp'],
  ])('shows %s', (_subject, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

it('leaves the invoice unchanged', async () => {
  const tenant = await createTestTenant(server);
  const order = await createDeliveredOrder(tenant);

  await sendReport(tenant.staff, order);

  expect(await readDocumentText(tenant, order, 'invoice')).toContain(
    'Total due £3.36',
  );
});

it('rejects a credit above the delivered quantity, naming the product', async () => {
  const tenant = await createTestTenant(server);
  const order = await createDeliveredOrder(tenant, {
    deliveredQuantities: [1],
  });

  const response = await sendReport(tenant.staff, order, 2);

  expect(response.body).toMatchObject({
    code: 'CREDIT_EXCEEDS_INVOICE',
    details: { products: [{ name: 'Whole milk' }] },
  });
});

it('credits no more than was invoiced under concurrent requests', async () => {
  const tenant = await createTestTenant(server);
  const order = await createDeliveredOrder(tenant);

  const responses = await Promise.all(
    Array.from({ length: 6 }, () => sendReport(tenant.staff, order)),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(2);
});

it('numbers concurrent credit notes without gaps', async () => {
  const tenant = await createTestTenant(server);
  const orders = await Promise.all(
    Array.from({ length: 4 }, () => createDeliveredOrder(tenant)),
  );

  const responses = await Promise.all(
    orders.map(order => sendReport(tenant.staff, order)),
  );

  const references: string[] = responses.map(
    ({ body }) => body.creditNote.reference,
  );
  expect(references.toSorted()).toEqual([
    'CN-0001',
    'CN-0002',
    'CN-0003',
    'CN-0004',
  ]);
});

it('reverses exactly the weight, net and VAT of a line credited in parts', async () => {
  const tenant = await createTestTenant(server);
  const product = await createWeighedProduct(tenant, {
    unitPriceMinor: 2499,
    vatRate: 20,
  });
  const order = await createDeliveredOrder(tenant, {
    lines: [createRequestedLine(product, 3)],
    lineEdits: [{ productId: product.id, actualWeightKg: 2.35 }],
  });

  for (let partCount = 0; partCount < 3; partCount++) {
    await sendReport(tenant.staff, order);
  }

  const lines = await server.database
    .selectFrom('documentLines as line')
    .innerJoin('documents', 'documents.id', 'line.documentId')
    .select(['line.weightKg', 'line.netMinor', 'line.vatMinor'])
    .where('documents.orderId', '=', order.id)
    .orderBy('documents.kind')
    .orderBy('documents.number')
    .execute();
  expect(lines).toEqual([
    { weightKg: 2.35, netMinor: 5873, vatMinor: 1175 },
    { weightKg: -0.783, netMinor: -1958, vatMinor: -392 },
    { weightKg: -0.784, netMinor: -1957, vatMinor: -391 },
    { weightKg: -0.783, netMinor: -1958, vatMinor: -392 },
  ]);
});
