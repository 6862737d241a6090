import { sendDuringWrite } from '../support/blocked-requests.js';
import { createSiteInput } from '../support/customer-inputs.js';
import {
  importCustomers,
  importProducts,
} from '../support/import-factories.js';
import {
  createEmptyPriceList,
  createOfferRequest,
  createTestCategory,
} from '../support/product-admin-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import {
  createDeliveredOrder,
  createPlannedRun,
} from '../support/run-factories.js';
import { createBusinessDetailsInput } from '../support/supplier-inputs.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const CONFLICT = { statusCode: 409, code: 'RECORD_CHANGED' };

const server = useTestServer();

/** Acts as a form that has loaded `record` and saves it whole to `url`. */
function createForm({ staff }: TestTenant, url: string, record) {
  return {
    record,
    saveChanges: (changes = {}) =>
      staff.put(`${url}?revision=${record.revision}`, {
        ...record,
        ...changes,
      }),
  };
}

async function openForm(tenant: TestTenant, url: string, saveSuffix = '') {
  const record = await getSuccessBody(tenant.staff.get(url));
  return createForm(tenant, url + saveSuffix, record);
}

async function openProduct(tenant: TestTenant) {
  const { id } = await createTestProduct(tenant, { sku: 'DA-001' });
  return openForm(tenant, `/products/${id}`);
}

async function openCategory(tenant: TestTenant) {
  const category = await createTestCategory(tenant);
  return createForm(tenant, `/categories/${category.id}`, category);
}

async function openOffer(tenant: TestTenant) {
  const request = await createOfferRequest(tenant);
  const offer = await getSuccessBody(tenant.staff.post('/offers', request));
  return createForm(tenant, `/offers/${offer.id}`, { ...request, ...offer });
}

function openCustomer(tenant: TestTenant) {
  return openForm(tenant, `/customers/${tenant.customerId}`);
}

function openTradingTerms(tenant: TestTenant) {
  return openForm(tenant, `/customers/${tenant.customerId}`, '/trading-terms');
}

async function openSite(tenant: TestTenant) {
  const url = `/sites/${tenant.siteId}`;
  const { sites } = await getSuccessBody(
    tenant.staff.put(url, createSiteInput({ lat: 51.45, lng: -2.5879 })),
  );
  return createForm(tenant, url, sites[0]);
}

async function openBusinessDetails(tenant: TestTenant) {
  await tenant.staff.put('/supplier', createBusinessDetailsInput());
  return openForm(tenant, '/supplier');
}

function openPattern(tenant: TestTenant) {
  return openForm(tenant, '/delivery-schedule', '/pattern');
}

async function openRun(tenant: TestTenant) {
  const { id, date } = await createPlannedRun(tenant, []);
  const { runs } = await getSuccessBody(tenant.staff.get(`/runs?date=${date}`));
  return createForm(tenant, `/runs/${id}`, runs[0]);
}

describe.each([
  ['a product', openProduct, { allergens: ['milk'] }],
  ['a category', openCategory, { icon: 'eggs' }],
  ['an offer', openOffer, { priceMinor: 99 }],
  ['a customer', openCustomer, { notes: 'Side door' }],
  ['trading terms', openTradingTerms, { onHold: true }],
  ['a site', openSite, { postcode: 'BS1 6QA' }],
  ['business details', openBusinessDetails, { paymentDetails: 'Cash' }],
  ['the first invoice number', openBusinessDetails, { firstInvoiceNumber: 9 }],
  ['the weekly pattern', openPattern, { weekdays: [] }],
  ['a run', openRun, { driverId: null }],
])('%s', (_name, openRecord, changes) => {
  it('refuses a save that would undo a later one', async () => {
    const form = await openRecord(await createTestTenant(server));
    await getSuccessBody(form.saveChanges(changes));

    const response = await form.saveChanges();

    expect(response.body).toMatchObject(CONFLICT);
  });

  it('accepts one of five concurrent saves', async () => {
    const form = await openRecord(await createTestTenant(server));

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => form.saveChanges(changes)),
    );

    expect(responses.filter(({ status }) => status !== 409)).toMatchObject([
      { status: 200 },
    ]);
  });
});

it.each([
  [
    'a product import',
    openProduct,
    tenant => importProducts(tenant, 'SKU,Name\nDA-001,Organic milk'),
  ],
  [
    'a change in the price list',
    openProduct,
    ({ staff, priceListId }, { id }) =>
      staff.post(`/price-lists/${priceListId}/prices`, {
        prices: [{ productId: id, unitPriceMinor: 175 }],
      }),
  ],
  [
    'a customer import',
    openSite,
    tenant =>
      importCustomers(tenant, [
        'Customer,Site,Postcode',
        'The Anchor,Clifton kitchen,BS1 6QA',
      ]),
  ],
  [
    'a move to another price list',
    openCustomer,
    async tenant => {
      const { id } = await createEmptyPriceList(tenant);
      await tenant.staff.post(`/price-lists/${id}/customers`, {
        customerIds: [tenant.customerId],
      });
    },
  ],
])(
  'refuses a save that would undo %s',
  async (_name, openRecord, sendChange) => {
    const tenant = await createTestTenant(server);
    const form = await openRecord(tenant);
    await sendChange(tenant, form.record);

    const response = await form.saveChanges();

    expect(response.body).toMatchObject(CONFLICT);
  },
);

it.each([
  [
    'a product after an import that repeats it',
    openProduct,
    tenant => importProducts(tenant, 'SKU,Name\nDA-001,Whole milk'),
  ],
  [
    'a site after it is archived',
    openSite,
    ({ staff, siteId }) =>
      staff.put(`/sites/${siteId}/archived`, { archived: true }),
  ],
])('accepts a save of %s', async (_name, openRecord, sendChange) => {
  const tenant = await createTestTenant(server);
  const form = await openRecord(tenant);
  await sendChange(tenant);

  const response = await form.saveChanges();

  expect(response.status).toBe(200);
});

it('accepts a save of business details after a further invoice', async () => {
  const tenant = await createTestTenant(server);
  await createDeliveredOrder(tenant);
  const form = await openBusinessDetails(tenant);
  await createDeliveredOrder(tenant);

  const response = await form.saveChanges();

  expect(response.status).toBe(200);
});

it('refuses a save that waits for an uncommitted change', async () => {
  const form = await openProduct(await createTestTenant(server));

  const response = await sendDuringWrite(
    server,
    transaction =>
      transaction
        .updateTable('products')
        .set({ allergens: ['milk'] })
        .where('id', '=', form.record.id)
        .execute(),
    () => form.saveChanges(),
  );

  expect(response.body).toMatchObject(CONFLICT);
});
