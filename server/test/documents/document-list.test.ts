import { sendReport } from '../support/document-factories.js';
import { createApprovedOrder } from '../support/review-factories.js';
import { createDeliveredOrder } from '../support/run-factories.js';
import {
  createTestCustomer,
  createTestSite,
  createTestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody, type TestClient } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** Returns the references on every page of the list. */
async function listReferences(client: TestClient, query: string) {
  const references: string[] = [];
  let cursor = '';
  do {
    const page = await getSuccessBody(
      client.get(`/documents?${query}&cursor=${cursor}`),
    );
    references.push(...page.items.map(document => document.reference));
    cursor = page.nextCursor;
  } while (cursor);
  return references;
}

it('pages through documents by order, latest first', async () => {
  const tenant = await createTestTenant(server);
  const order = await createDeliveredOrder(tenant);
  await createDeliveredOrder(tenant);
  await sendReport(tenant.staff, order);
  await sendReport(tenant.staff, order);

  const references = await listReferences(tenant.customer, 'limit=1');

  expect(references).toEqual([
    'INV-0002',
    'DN-1002',
    'CN-0002',
    'CN-0001',
    'INV-0001',
    'DN-1001',
  ]);
});

it('filters by kind', async () => {
  const tenant = await createTestTenant(server);
  await createDeliveredOrder(tenant);

  const response = await tenant.customer.get('/documents?kind=invoice');

  expect(response.body.items).toMatchObject([
    { reference: 'INV-0001', totalMinor: 336, dueDate: '2027-02-11' },
  ]);
});

it('filters by site', async () => {
  const tenant = await createTestTenant(server);
  const siteId = await createTestSite(tenant, { name: 'Harbourside' });
  await createApprovedOrder(tenant, { siteId });
  await createApprovedOrder(tenant);

  expect(await listReferences(tenant.customer, `siteId=${siteId}`)).toEqual([
    'DN-1001',
  ]);
});

it('filters by customer', async () => {
  const tenant = await createTestTenant(server);
  const other = await createTestCustomer(tenant, { name: 'Park Row' });
  await createApprovedOrder(tenant);
  await createApprovedOrder({ ...tenant, ...other });

  expect(
    await listReferences(tenant.staff, `customerId=${other.customerId}`),
  ).toEqual(['DN-1002']);
});

it('searches references without regard to case', async () => {
  const tenant = await createTestTenant(server);
  await createDeliveredOrder(tenant);

  expect(await listReferences(tenant.customer, 'search=inv-0')).toEqual([
    'INV-0001',
  ]);
});
