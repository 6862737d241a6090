import { readDocumentText } from '../support/document-factories.js';
import { createRequestedLine } from '../support/order-factories.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import { createDeliveredOrder } from '../support/run-factories.js';
import {
  createTestCustomer,
  createTestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let text: string;

beforeAll(async () => {
  const supplier = await createTestTenant(server, {
    paymentDetails: 'Sort code 20-00-00',
  });
  const customer = await createTestCustomer(supplier, {
    name: 'Anchor Inns Ltd',
    billingAddressLines: ['9 Ledger Lane', 'Bath'],
    billingPostcode: 'BA1 1AA',
    paymentTermsDays: 14,
  });
  const tenant = { ...supplier, ...customer };
  const cream = await createTestProduct(tenant, {
    name: 'Crème fraîche',
    unit: 'tub',
    unitPriceMinor: 999,
    vatRate: 20,
  });
  const steak = await createWeighedProduct(tenant, {
    unit: 'piece',
    unitPriceMinor: 2499,
  });
  const carrots = await createWeighedProduct(tenant, {
    unit: 'kg',
    unitPriceMinor: 100,
  });
  const saffron = await createTestProduct(tenant, { name: 'Saffron' });
  const order = await createDeliveredOrder(tenant, {
    poReference: 'PO-77',
    lines: [
      createRequestedLine(cream, 2),
      createRequestedLine(steak, 3),
      createRequestedLine(carrots, 2),
      createRequestedLine(saffron),
    ],
    lineEdits: [
      { productId: steak.id, actualWeightKg: 2.35 },
      { productId: carrots.id, actualWeightKg: 2.35 },
    ],
    deliveredQuantities: [2, 2, 1.8, 0],
  });
  text = await readDocumentText(tenant, order, 'invoice');
});

it.each([
  ['its number', 'Invoice INV-0001'],
  ['the issue date', 'Issue date Tue 12 Jan 2027'],
  ['the supply date', 'Supply date Tue 12 Jan 2027'],
  ["the due date from the customer's terms", 'Due date Tue 26 Jan 2027'],
  ['the supplier', 'Test Foods 1 Dock Road, Bristol, BS1 6XN'],
  ['the VAT number', 'VAT number GB123456789'],
  ['the payment details', 'Sort code 20-00-00'],
  ['the billing address', 'Anchor Inns Ltd 9 Ledger Lane Bath BA1 1AA'],
  ['the site', 'Delivered to The Anchor, Quayside 3 Quay Street'],
  ['the PO reference', 'PO reference PO-77'],
  ['an accented name', 'Crème fraîche'],
  ['quantity, unit price, VAT rate and net', '2 tub £9.99 20% £19.98'],
  ['the working of a weighed shortage', '2.35 kg × £24.99 × 2 ÷ 3'],
  [
    'the charge for a weighed shortage',
    '2 piece 1.567 kg £24.99 / kg 0% £39.15',
  ],
  ['the delivered weight of loose goods', '1.8 kg £1.00 / kg 0% £1.80'],
  ['net and VAT per rate', '0% £40.95 £0.00 20% £19.98 £4.00'],
  ['the totals', 'Total net £60.93 Total VAT £4.00 Total due £64.93'],
])('shows %s', (_subject, expectedText) => {
  expect(text).toContain(expectedText);
});

it('omits a line of which nothing was delivered', () => {
  expect(text).not.toContain('Saffron');
});
