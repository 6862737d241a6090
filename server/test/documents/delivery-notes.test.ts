import {
  createRequestedLines,
  downloadDocument,
  readDocumentText,
} from '../support/document-factories.js';
import { createRequestedLine } from '../support/order-factories.js';
import { readPdfPages, readPdfText } from '../support/pdf-text.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import {
  createApprovedOrder,
  sendApproval,
} from '../support/review-factories.js';
import { createPlannedRun, fetchOrder } from '../support/run-factories.js';
import {
  createTestSite,
  createTestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('acceptance 7: staff download the delivery note of an approved order', async () => {
  const tenant = await createTestTenant(server);
  const { documents } = await createApprovedOrder(tenant);

  const response = await tenant.staff.get(`/documents/${documents[0].id}`);

  expect(response.headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'inline; filename="DN-1001.pdf"',
    'cache-control': 'no-store',
  });
  expect(await readPdfText(response.body)).toContain('Delivery note DN-1001');
});

describe('content', () => {
  let text: string;

  beforeAll(async () => {
    const tenant = await createTestTenant(server);
    const mince = await createWeighedProduct(tenant);
    const soup = await createTestProduct(tenant, {
      name: 'Żurek',
      unit: 'jar',
    });
    const order = await createApprovedOrder(tenant, {
      siteId: await createTestSite(tenant, {
        name: 'Harbourside',
        deliveryInstructions: 'Use the back door',
      }),
      note: 'Before 9 please',
      lines: [
        { ...createRequestedLine(mince, 2), note: 'Coarse' },
        createRequestedLine(soup, 12),
      ],
      lineEdits: [
        { productId: mince.id, actualWeightKg: 2.35, batchReference: 'UK4021' },
        { productId: soup.id, approvedQty: 10 },
      ],
    });
    text = await readDocumentText(tenant, order, 'delivery_note');
  });

  it.each([
    ['the supplier', 'Test Foods 1 Dock Road, Bristol, BS1 6XN'],
    ['the customer', 'Customer The Anchor'],
    ['the site', 'Deliver to Harbourside 3 Quay Street Bristol BS1 4RW'],
    ['the instructions', 'Use the back door'],
    ['the date', 'Delivery date Tue 12 Jan 2027'],
    ['ordered and approved quantities', 'jar 12 10 Short'],
    ['the weight', 'pack 2 2 2.35 kg'],
    ['the order note', 'Before 9 please'],
    ['a line note', 'Note: Coarse'],
    ['the batch reference', 'Batch UK4021'],
    ['an accented name', 'Żurek'],
  ])('shows %s', (_subject, expectedText) => {
    expect(text).toContain(expectedText);
  });

  it('shows no prices', () => {
    expect(text).not.toContain('£');
  });
});

it('repeats the table header on each page', async () => {
  const tenant = await createTestTenant(server);
  const order = await createApprovedOrder(tenant, {
    lines: await createRequestedLines(tenant, 45),
  });

  const pages = await readPdfPages(
    await downloadDocument(tenant, order, 'delivery_note'),
  );

  expect(pages).toEqual(
    Array(3).fill(expect.stringContaining('Product Unit Ordered Supplied')),
  );
});

describe.each(['reopen', 'cancel'])('after %s', action => {
  async function supersedeNote() {
    const tenant = await createTestTenant(server);
    const order = await createApprovedOrder(tenant);
    await tenant.staff.post(`/orders/${order.id}/${action}`, {
      version: order.version,
      reason: 'Duplicate',
    });
    return { tenant, order };
  }

  it('omits the note from the document list', async () => {
    const { tenant } = await supersedeNote();

    const response = await tenant.customer.get('/documents');

    expect(response.body.items).toEqual([]);
  });

  it('returns 404 for the superseded note', async () => {
    const { tenant, order } = await supersedeNote();

    const response = await tenant.staff.get(
      `/documents/${order.documents[0].id}`,
    );

    expect(response.status).toBe(404);
  });
});

it('issues a new note when a reopened order is approved again', async () => {
  const tenant = await createTestTenant(server);
  const { id, version } = await createApprovedOrder(tenant);
  const reopened = await tenant.staff.post(`/orders/${id}/reopen`, { version });

  const response = await sendApproval(tenant, reopened.body);

  expect(response.body.documents).toMatchObject([{ reference: 'DN-1001-2' }]);
});

it('replaces the note with one for the new date when the order is rescheduled', async () => {
  const tenant = await createTestTenant(server);
  const order = await createApprovedOrder(tenant);

  await createPlannedRun(tenant, [order], { date: '2027-01-13' });

  expect((await fetchOrder(tenant, order)).documents).toMatchObject([
    { reference: 'DN-1001-2' },
  ]);
  expect(await readDocumentText(tenant, order, 'delivery_note')).toContain(
    'Delivery date Wed 13 Jan 2027',
  );
});
