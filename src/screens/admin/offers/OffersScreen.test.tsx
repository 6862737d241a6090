import { screen } from '@testing-library/react-native';
import {
  createProductAdminApi,
  MILK,
  MILK_OFFER,
} from '../../../../test/factories/productAdminFactories';
import type { FakeApi } from '../../../../test/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import {
  enterText,
  launchSignedIn,
  pressControl,
} from '../../../../test/renderApp';

const PRICES_ROUTE = 'GET /products/:id/customer-prices';
const ANCHOR = {
  customerId: 'anchor',
  customerName: 'The Anchor',
  unitPriceMinor: 168,
};
const HOTEL = {
  customerId: 'hotel',
  customerName: 'Grand Hotel',
  unitPriceMinor: 140,
};
const CAFE = {
  customerId: 'cafe',
  customerName: 'Park Café',
  unitPriceMinor: null,
};

async function openOffers() {
  const api = createProductAdminApi();
  api.setHandler('GET /offers', ({ query }) => ({
    items: query.status === 'current' ? [MILK_OFFER] : [],
  }));
  api.setHandler('GET /offers/:id', () => MILK_OFFER);
  api.setHandler('POST /offers', () => MILK_OFFER);
  api.setHandler(PRICES_ROUTE, () => ({ items: [ANCHOR, HOTEL, CAFE] }));
  await launchSignedIn(api);
  await pressControl('Admin');
  await pressControl(/^Offers/);
  return api;
}

async function enterMilkOffer(price: string) {
  const api = await openOffers();
  await pressControl('Add offer');
  await pressControl(/^Product:/);
  await pressControl(/^Whole milk, DA-001/);
  await enterText('Offer price', price);
  return api;
}

function getCreatedOffers(api: FakeApi) {
  return api.getRequests('POST /offers').map(({ body }) => body);
}

it('lists a current offer with its price', async () => {
  await openOffers();

  expect(
    await screen.findByLabelText(/^Whole milk, .*, £1.50/),
  ).toBeOnTheScreen();
});

it('shows the empty state of a status without offers', async () => {
  await openOffers();

  await pressControl('Upcoming');

  expect(screen.getByText('No upcoming offers')).toBeOnTheScreen();
});

it('saves without a question when no own price is lower', async () => {
  const api = await enterMilkOffer('1.40');

  await pressControl('Save offer');

  expect(getCreatedOffers(api)).toMatchObject([
    { productId: MILK.id, priceMinor: 140, customerIds: null },
  ]);
});

it('repeats the clientId when a failed save is retried', async () => {
  const api = await enterMilkOffer('1.40');
  api.setHandler('POST /offers', () => {
    throw new FakeApiError(504);
  });
  await pressControl('Save offer');

  await pressControl('Save offer');

  const [{ clientId }, retry] = getCreatedOffers(api);
  expect(clientId).toEqual(expect.any(String));
  expect(retry.clientId).toBe(clientId);
});

it('requires a customer when the offer is for chosen customers', async () => {
  await enterMilkOffer('1.40');
  await pressControl('Only some');

  await pressControl('Save offer');

  expect(screen.getByText('Choose at least one customer.')).toBeOnTheScreen();
});

it('deletes an offer after confirmation', async () => {
  const api = await openOffers();
  api.setHandler('DELETE /offers/:id', () => undefined);
  await pressControl(/^Whole milk/);

  await pressControl('Delete offer');
  await pressControl('Delete');

  expect(api.getRequests('DELETE /offers/:id')).toMatchObject([
    { params: { id: MILK_OFFER.id } },
  ]);
});

describe('when a customer’s own price is lower', () => {
  it('names the customer before saving', async () => {
    const api = await enterMilkOffer('1.50');

    await pressControl('Save offer');

    expect(
      screen.getByText(/lower one. Grand Hotel pays £1.40$/),
    ).toBeOnTheScreen();
    expect(getCreatedOffers(api)).toEqual([]);
  });

  it('limits the offer to the other customers', async () => {
    const api = await enterMilkOffer('1.50');
    await pressControl('Save offer');

    await pressControl('Limit to the other 2 customers');

    expect(getCreatedOffers(api)).toMatchObject([
      { customerIds: ['anchor', 'cafe'] },
    ]);
  });

  it('keeps all customers on Save anyway', async () => {
    const api = await enterMilkOffer('1.50');
    await pressControl('Save offer');

    await pressControl('Save anyway');

    expect(getCreatedOffers(api)).toMatchObject([{ customerIds: null }]);
  });

  it('saves nothing on Go back', async () => {
    const api = await enterMilkOffer('1.50');
    await pressControl('Save offer');

    await pressControl('Go back');

    expect(getCreatedOffers(api)).toEqual([]);
  });

  it('ignores a customer who is not among those chosen', async () => {
    const api = await enterMilkOffer('1.50');
    await pressControl('Only some');
    await pressControl(/^Customers:/);
    await pressControl(/^The Anchor/);
    await pressControl('Done');

    await pressControl('Save offer');

    expect(getCreatedOffers(api)).toMatchObject([{ customerIds: ['anchor'] }]);
  });

  it('detects a price that was lowered while the form was open', async () => {
    const api = await enterMilkOffer('1.30');
    api.setHandler(PRICES_ROUTE, () => ({
      items: [{ ...ANCHOR, unitPriceMinor: 120 }],
    }));

    await pressControl('Save offer');

    expect(screen.getByText(/The Anchor pays £1.20/)).toBeOnTheScreen();
  });
});

it('still guards the edits after the price warning is closed', async () => {
  await enterMilkOffer('1.50');
  await pressControl('Save offer');
  await pressControl('Close');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
