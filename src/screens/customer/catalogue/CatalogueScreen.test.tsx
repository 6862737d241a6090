import { screen } from '@testing-library/react-native';
import {
  createOrderingApi,
  queryQuantity,
} from '../../../../test/orderingSteps';
import {
  advanceTime,
  enterText,
  launchSignedIn,
  pressControl,
  resizeWindow,
  restartApp,
  setOnline,
  TABLET_SIZE,
} from '../../../../test/renderApp';

function launchWithUsuals() {
  const api = createOrderingApi();
  api.setHandler('GET /catalogue/usuals', () => ({
    items: [{ productId: 'milk', lastOrderedQty: 12 }],
  }));
  return launchSignedIn(api);
}

async function typeQuantity(productName: string, text: string) {
  await pressControl(`Add ${productName}`);
  await pressControl(`Quantity of ${productName}: 1`);
  await enterText('Quantity', text);
  await pressControl('Done');
}

it('shows the next delivery with a running countdown', async () => {
  await launchSignedIn(createOrderingApi());
  jest.setSystemTime(Date.parse('2027-01-11T21:49:30Z'));

  await advanceTime(1000);

  expect(screen.getByText('Tomorrow, Tue 12 Jan')).toBeOnTheScreen();
  expect(screen.getByText(/^10m \d\ds$/)).toBeOnTheScreen();
});

it('opens on the usuals when there are any', async () => {
  await launchWithUsuals();

  expect(await screen.findByLabelText('Your usuals')).toBeChecked();
  expect(screen.queryByText('Cola')).not.toBeOnTheScreen();
});

it('adds a usual at its last quantity', async () => {
  await launchWithUsuals();

  await pressControl('Add Whole milk, 12 as last time');

  expect(queryQuantity('Whole milk', 12)).toBeOnTheScreen();
});

it('searches every product, whichever chip was chosen', async () => {
  await launchWithUsuals();

  await enterText('Search 3 products', 'mnice beef');

  expect(screen.getByText('Beef mince')).toBeOnTheScreen();
  expect(screen.queryByText('Whole milk')).not.toBeOnTheScreen();
});

it('hides the basket bar while a search matches nothing', async () => {
  await launchSignedIn(createOrderingApi());
  await pressControl('Add Whole milk');

  await enterText('Search 3 products', 'zzz');

  expect(screen.getByText('No matching products')).toBeOnTheScreen();
  expect(screen.queryByLabelText('View basket')).toBeNull();
});

it('filters by category', async () => {
  await launchSignedIn(createOrderingApi());

  await pressControl('Meat');

  expect(screen.getByText('Beef mince')).toBeOnTheScreen();
  expect(screen.queryByText('Cola')).not.toBeOnTheScreen();
});

it('accepts a typed decimal for a product sold by weight', async () => {
  await launchSignedIn(createOrderingApi());

  await typeQuantity('Beef mince', '2,5');

  expect(screen.getByText('1 product · est. £20.00')).toBeOnTheScreen();
});

it('rejects a typed decimal for a counted product', async () => {
  await launchSignedIn(createOrderingApi());

  await typeQuantity('Whole milk', '2.5');

  expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
});

it.each([
  [['milk'], 'Milk'],
  [[], 'None of the 14 major allergens'],
  [null, /^Not stated/],
])(
  'shows allergens=%j in the product sheet',
  async (allergens, expectedText) => {
    const api = createOrderingApi();
    api.setHandler('GET /catalogue/products/:id', () => ({
      description: '',
      allergens,
    }));
    await launchSignedIn(api);

    await pressControl(/^Whole milk, 2 litre/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows the empty state without products', async () => {
  const api = createOrderingApi();
  api.data.catalogueProducts = [];

  await launchSignedIn(api);

  expect(
    await screen.findByText('No products available yet.'),
  ).toBeOnTheScreen();
});

it('says when no delivery date is open', async () => {
  const api = createOrderingApi();
  api.data.orderingTerms.deliveryDates = [];

  await launchSignedIn(api);

  expect(await screen.findByText('No delivery date open')).toBeOnTheScreen();
});

it('places an order from the basket panel of a wide window', async () => {
  await launchSignedIn(createOrderingApi());
  await resizeWindow(TABLET_SIZE);

  await pressControl('Add Cola');
  await pressControl('Place order');

  expect(await screen.findByText('Order placed')).toBeOnTheScreen();
});

it('shows the cached catalogue with its age after an offline restart', async () => {
  const api = createOrderingApi();
  const device = await launchSignedIn(api);
  await screen.findByText('Cola');
  await setOnline(api, device, false);
  jest.setSystemTime(Date.now() + 10 * 60_000);

  await restartApp(api, device);

  expect(await screen.findByText('Cola')).toBeOnTheScreen();
  expect(
    screen.getByText('Offline. Updated 10 minutes ago.'),
  ).toBeOnTheScreen();
});

it('does not store an unchanged catalogue again after a restart', async () => {
  const api = createOrderingApi();
  const device = await launchSignedIn(api);
  await screen.findByText('Cola');
  const setMany = jest.spyOn(device.storage, 'setMany');

  await restartApp(api, device);
  await screen.findByText('Cola');

  const writtenText = JSON.stringify(setMany.mock.calls);
  expect(writtenText).toContain('getCatalogue');
  expect(writtenText).not.toContain('Cola');
});

it('does not store an unchanged catalogue again on each revalidation', async () => {
  const api = createOrderingApi();
  const device = await launchSignedIn(api);
  await screen.findByText('Cola');
  const setMany = jest.spyOn(device.storage, 'setMany');

  await pressControl('Basket');
  await pressControl('Catalogue');

  expect(api.getRequests('GET /catalogue').length).toBeGreaterThan(1);
  expect(JSON.stringify(setMany.mock.calls)).not.toContain('Cola');
});
