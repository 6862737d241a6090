import { sql } from 'kysely';
import {
  downloadDocument,
  readDocumentText,
} from '../support/document-factories.js';
import { createRequestedLine } from '../support/order-factories.js';
import { createWeighedProduct } from '../support/product-factories.js';
import {
  createDeliveredOrder,
  createDispatchedStop,
  createDispatchedStops,
  sendCompletion,
} from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { DELIVERY_MORNING } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('numbers the invoices of 20 concurrent completions from 1 to 20', async () => {
  const tenant = await createTestTenant(server);
  const runs = await Promise.all(
    Array.from({ length: 10 }, () => createDispatchedStops(tenant, 2)),
  );

  await Promise.all(
    runs.flat().map(stop => sendCompletion(tenant.driver, stop)),
  );

  const { body } = await tenant.staff.get('/documents?kind=invoice');
  expect(body.items.map(invoice => invoice.reference).toSorted()).toEqual(
    Array.from(
      { length: 20 },
      (_, index) => `INV-${String(index + 1).padStart(4, '0')}`,
    ),
  );
});

it("continues from the supplier's first number, with its prefix", async () => {
  const tenant = await createTestTenant(server, { invoicePrefix: 'HF/' });
  await server.database
    .insertInto('documentCounters')
    .values({
      supplierId: tenant.supplierId,
      kind: 'invoice',
      nextNumber: 20_500,
    })
    .execute();

  const order = await createDeliveredOrder(tenant);

  expect(order.documents.at(-1)?.reference).toBe('HF/20500');
});

it("dates a late-synced invoice today, with the supply on the delivery's date", async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);
  server.clock.setNow('2027-01-14T08:00:00.000Z');

  await sendCompletion(tenant.driver, stop, { completedAt: DELIVERY_MORNING });

  expect(await readDocumentText(tenant, stop.order, 'invoice')).toContain(
    'Issue date Thu 14 Jan 2027 Supply date Tue 12 Jan 2027 Due date Sat 13 Feb 2027',
  );
});

it("dates an invoice in the supplier's time zone", async () => {
  const tenant = await createTestTenant(server);
  const stop = await createDispatchedStop(tenant);
  server.clock.setNow('2027-03-31T23:30:00.000Z');

  await sendCompletion(tenant.driver, stop);

  const { body } = await tenant.staff.get('/documents?kind=invoice');
  expect(body.items).toMatchObject([{ issueDate: '2027-04-01' }]);
});

it('shows no VAT for a supplier without a VAT number', async () => {
  const tenant = await createTestTenant(server, { vatNumber: null });
  const order = await createDeliveredOrder(tenant);

  const text = await readDocumentText(tenant, order, 'invoice');

  expect(text).not.toContain('VAT');
});

it.each([
  ['suppliers', 'id'],
  ['customers', 'supplier_id'],
  ['sites', 'supplier_id'],
  ['products', 'supplier_id'],
])(
  'ignores a change to %s between issue and first download',
  async (table, column) => {
    const tenant = await createTestTenant(server);
    const order = await createDeliveredOrder(tenant);
    await sql`update ${sql.id(table)} set name = 'Renamed' where ${sql.id(column)} = ${tenant.supplierId}`.execute(
      server.database,
    );

    const text = await readDocumentText(tenant, order, 'invoice');

    expect(text).not.toContain('Renamed');
  },
);

it('serves the stored file after the first download', async () => {
  const tenant = await createTestTenant(server);
  const order = await createDeliveredOrder(tenant);
  await downloadDocument(tenant, order, 'invoice');
  const content = Buffer.from('stored content');
  await server.database
    .updateTable('files')
    .set({ content })
    .where('supplierId', '=', tenant.supplierId)
    .execute();

  expect(await downloadDocument(tenant, order, 'invoice')).toEqual(content);
});

it('returns the same bytes to concurrent first downloads', async () => {
  const tenant = await createTestTenant(server);
  const order = await createDeliveredOrder(tenant);

  const [first, second] = await Promise.all([
    downloadDocument(tenant, order, 'invoice'),
    downloadDocument(tenant, order, 'invoice'),
  ]);

  expect(first).toEqual(second);
});

it.each(['dawnrun_customer', 'dawnrun_staff', 'dawnrun_system'])(
  'denies %s any change to an issued document',
  async role => {
    const { rows } = await sql`
    select has_table_privilege(${role}, 'documents', 'update, delete')
      or has_column_privilege(${role}, 'documents', 'snapshot', 'update')
      or has_table_privilege(${role}, 'document_lines', 'delete')
      or has_any_column_privilege(${role}, 'document_lines', 'update') as is_granted`.execute(
      server.database,
    );

    expect(rows).toEqual([{ isGranted: false }]);
  },
);

it('bills 1.8 kg of loose goods when 2 kg is ordered, 2.35 kg weighed and 1.8 kg delivered', async () => {
  const tenant = await createTestTenant(server);
  const product = await createWeighedProduct(tenant, { unit: 'kg' });

  const order = await createDeliveredOrder(tenant, {
    lines: [createRequestedLine(product, 2)],
    lineEdits: [{ productId: product.id, actualWeightKg: 2.35 }],
    deliveredQuantities: [1.8],
  });

  expect(await readDocumentText(tenant, order, 'invoice')).toContain(
    '1.8 kg £8.00 / kg 0% £14.40',
  );
});
