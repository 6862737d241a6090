import { randomUUID } from 'node:crypto';
import { createOpenOrder } from '../support/order-factories.js';
import { createOfferRequest } from '../support/product-admin-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let tenant: TestTenant;

beforeEach(async () => {
  tenant = await createTestTenant(server);
});

async function postOffer(overrides: Record<string, unknown> = {}) {
  return tenant.staff.post(
    '/offers',
    await createOfferRequest(tenant, overrides),
  );
}

function listOffers(query: string) {
  return getSuccessBody(tenant.staff.get(`/offers?${query}`));
}

it('applies a new offer to the next order', async () => {
  const { body: offer } = await postOffer({ priceMinor: 150 });

  const order = await createOpenOrder(tenant, {
    lines: [
      { productId: offer.product.id, orderedQty: 2, unitPriceMinor: 150 },
    ],
  });

  expect(order.lines[0].lineTotalMinor).toBe(300);
});

it('updates the first offer when clientId is repeated', async () => {
  const clientId = randomUUID();
  await postOffer({ clientId, priceMinor: 150 });

  await postOffer({ clientId, priceMinor: 140 });

  expect((await listOffers('status=current')).items).toMatchObject([
    { priceMinor: 140 },
  ]);
});

it.each([
  ['ended', '2027-01-04', '2027-01-10'],
  ['current', '2027-01-04', '2027-01-11'],
  ['current', '2027-01-11', '2027-01-18'],
  ['upcoming', '2027-01-12', '2027-01-18'],
])(
  'lists as %s on 2027-01-11 an offer from %s to %s',
  async (status, startsOn, endsOn) => {
    await postOffer({ startsOn, endsOn });

    const { items } = await listOffers(`status=${status}`);

    expect(items).toMatchObject([{ status, startsOn, endsOn }]);
  },
);

it('ends an offer at midnight in the time zone of the supplier', async () => {
  server.clock.setNow('2027-03-31T23:00:00.000Z');

  const { body } = await postOffer({ endsOn: '2027-03-31' });

  expect(body.status).toBe('ended');
});

it.each([
  ['current', ['2027-01-12', '2027-01-13']],
  ['ended', ['2027-01-09', '2027-01-08']],
])(
  'pages %s offers from the end date nearest to today',
  async (status, [nearDate, farDate]) => {
    await postOffer({ startsOn: '2027-01-01', endsOn: farDate });
    await postOffer({ startsOn: '2027-01-01', endsOn: nearDate });

    const firstPage = await listOffers(`status=${status}&limit=1`);
    const secondPage = await listOffers(
      `status=${status}&cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([{ endsOn: nearDate }]);
    expect(secondPage.items).toMatchObject([{ endsOn: farDate }]);
  },
);

it('searches offers by product name', async () => {
  const { id: productId } = await createTestProduct(tenant, {
    name: 'Salmon side',
  });
  await postOffer({ productId });
  await postOffer();

  const { items } = await listOffers('search=SALM');

  expect(items).toMatchObject([{ product: { name: 'Salmon side' } }]);
});

it.each([
  ['endsOn', { startsOn: '2027-01-12', endsOn: '2027-01-11' }],
  ['customerIds', { customerIds: [] }],
  ['priceMinor', { priceMinor: -1 }],
])('returns 400 naming %s for %o', async (path, overrides) => {
  const { body } = await postOffer(overrides);

  expect(body).toMatchObject({
    statusCode: 400,
    details: { fields: [{ path }] },
  });
});

it('limits an existing offer to chosen customers', async () => {
  const { body: offer } = await postOffer();
  const customerIds = [tenant.customerId];

  const { body } = await tenant.staff.put(
    `/offers/${offer.id}`,
    await createOfferRequest(tenant, {
      productId: offer.product.id,
      customerIds,
    }),
  );

  expect(body).toEqual({ ...offer, customerIds, revision: expect.any(String) });
});

it('deletes an offer', async () => {
  const { body: offer } = await postOffer();

  await tenant.staff.delete(`/offers/${offer.id}`);

  expect((await listOffers('status=current')).items).toEqual([]);
});
