import { createOpenOrder } from '../support/order-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import { createDeliveredOrder, fetchOrder } from '../support/run-factories.js';
import { findScheduledDay, openDate } from '../support/schedule-actions.js';
import {
  createBusinessDetailsInput,
  createPatternInput,
} from '../support/supplier-inputs.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { AFTER_CUTOFF, DELIVERY_DATE } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function saveDetails(tenant, overrides = {}) {
  return tenant.staff.put('/supplier', createBusinessDetailsInput(overrides));
}

it('returns the saved details', async () => {
  const tenant = await createTestTenant(server);
  await saveDetails(tenant);

  const { body } = await tenant.staff.get('/supplier');

  expect(body).toMatchObject(createBusinessDetailsInput());
});

it.each([
  ['gb 123 4567 89', 'GB123456789'],
  ['123456789', 'GB123456789'],
  ['XI123456789', 'XI123456789'],
  [null, null],
])('stores vatNumber %s as %s', async (vatNumber, expected) => {
  const tenant = await createTestTenant(server);

  const { body } = await saveDetails(tenant, { vatNumber });

  expect(body.vatNumber).toBe(expected);
});

it.each([
  ['vatNumber', 'GB1234'],
  ['timezone', 'Europe/Bristol'],
  ['timezone', '+01:00'],
  ['invoicePrefix', 'INV/'],
  ['firstInvoiceNumber', 0],
  ['defaultPaymentTermsDays', -1],
])('returns 400 naming %s for %s', async (path, value) => {
  const tenant = await createTestTenant(server);

  const { body } = await saveDetails(tenant, { [path]: value });

  expect(body).toMatchObject({
    statusCode: 400,
    details: { fields: [{ path }] },
  });
});

describe('the first invoice number', () => {
  it('numbers the first invoice', async () => {
    const tenant = await createTestTenant(server);
    await saveDetails(tenant, { firstInvoiceNumber: 412 });

    const { documents } = await createDeliveredOrder(tenant);

    expect(documents.at(-1)).toMatchObject({
      kind: 'invoice',
      reference: 'HF-0412',
    });
  });

  it('returns 409 and keeps the counter once an invoice exists', async () => {
    const tenant = await createTestTenant(server);
    await createDeliveredOrder(tenant);

    const { body } = await saveDetails(tenant, { firstInvoiceNumber: 412 });

    expect(body.code).toBe('INVOICE_NUMBER_LOCKED');
    expect((await tenant.staff.get('/supplier')).body).toMatchObject({
      nextInvoiceNumber: 2,
      hasInvoices: true,
    });
  });
});

describe('changing the time zone', () => {
  const timezone = 'America/New_York';

  it("keeps the wall-clock time of an open order's cut-off", async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);

    await saveDetails(tenant, { timezone });

    expect((await fetchOrder(tenant, order)).cutoffAt).toBe(
      '2027-01-11T22:00:00.000-05:00',
    );
  });

  it('keeps the wall-clock time of an override', async () => {
    const tenant = await createTestTenant(server);
    await openDate(tenant, '2027-07-01', '15:00');

    await saveDetails(tenant, { timezone });

    expect((await findScheduledDay(tenant, '2027-07-01')).cutoffAt).toBe(
      '2027-06-30T15:00:00.000-04:00',
    );
  });

  it('keeps the instant of a passed cut-off', async () => {
    const tenant = await createTestTenant(server);
    server.clock.setNow(AFTER_CUTOFF);

    await saveDetails(tenant, { timezone });

    expect((await findScheduledDay(tenant, DELIVERY_DATE)).cutoffAt).toBe(
      '2027-01-11T17:00:00.000-05:00',
    );
  });

  it('converts cut-offs once for two concurrent requests', async () => {
    const tenant = await createTestTenant(server);

    await Promise.all([
      saveDetails(tenant, { timezone }),
      saveDetails(tenant, { timezone }),
    ]);

    expect((await findScheduledDay(tenant, DELIVERY_DATE)).cutoffAt).toBe(
      '2027-01-11T22:00:00.000-05:00',
    );
  });
});

describe('the set-up status', () => {
  it('reports business details once they are saved', async () => {
    const tenant = await createTestTenant(server);
    const before = await tenant.staff.get('/supplier/setup');

    await saveDetails(tenant);

    const after = await tenant.staff.get('/supplier/setup');
    expect(before.body.hasBusinessDetails).toBe(false);
    expect(after.body.hasBusinessDetails).toBe(true);
  });

  it('reports products without prices', async () => {
    const tenant = await createTestTenant(server);
    await createTestProduct(tenant, { unitPriceMinor: null });

    const { body } = await tenant.staff.get('/supplier/setup');

    expect(body).toMatchObject({ hasProducts: true, hasPrices: false });
  });

  it('reports no delivery days for an empty pattern', async () => {
    const tenant = await createTestTenant(server);
    await tenant.staff.put(
      '/delivery-schedule/pattern',
      createPatternInput([]),
    );

    const { body } = await tenant.staff.get('/supplier/setup');

    expect(body.hasDeliveryDays).toBe(false);
  });
});

it.each(['CN-', 'dn-'])(
  'rejects the invoicePrefix %s, which other documents use',
  async invoicePrefix => {
    const { staff } = await createTestTenant(server);

    const { body } = await staff.put(
      '/supplier',
      createBusinessDetailsInput({ invoicePrefix }),
    );

    expect(body.details.fields).toMatchObject([{ path: 'invoicePrefix' }]);
  },
);
