import { screen } from '@testing-library/react-native';
import { MILK } from '../../../../test/factories/catalogueFactories';
import {
  createOrderingApi,
  launchWithBasket,
  queryQuantity,
} from '../../../../test/orderingSteps';
import {
  enterText,
  launchSignedIn,
  pressControl,
  resizeWindow,
  restartApp,
  setOnline,
  TABLET_SIZE,
} from '../../../../test/renderApp';

it('acceptance 1: places an open order for the next date at price list totals', async () => {
  const { api } = await launchWithBasket(['Whole milk', 'Cola']);

  await pressControl('Place order');

  expect(api.data.orders).toMatchObject([
    { status: 'open', deliveryDate: '2027-01-12', netMinor: 1167 },
  ]);
  for (const text of [
    'Order placed',
    'Tomorrow, Tue 12 Jan',
    'The Anchor, Quayside',
    '£13.67',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('acceptance 3: shows an offer with its badge and orders at its price', async () => {
  const api = createOrderingApi();
  api.data.catalogueProducts = [
    { ...MILK, isOffer: true, unitPriceMinor: 150 },
  ];
  await launchSignedIn(api);
  for (const text of ['£1.50', 'Offer', '£1.68']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }

  await pressControl('Add Whole milk');
  await pressControl('View basket');
  await pressControl('Place order');

  expect(api.data.orders[0].lines).toMatchObject([{ unitPriceMinor: 150 }]);
});

it('empties the basket once the order is placed', async () => {
  await launchWithBasket();

  await pressControl('Place order');
  await pressControl('Done');
  await pressControl('Basket');

  expect(screen.getByText('Your basket is empty')).toBeOnTheScreen();
});

it('marks a line sold by weight as an estimate', async () => {
  await launchWithBasket(['Beef mince', 'Whole milk']);

  expect(screen.getByText('charged on actual weight')).toBeOnTheScreen();
  expect(screen.getByText('est. £8.00')).toBeOnTheScreen();
});

it('shows no VAT for a supplier without a VAT number', async () => {
  const api = createOrderingApi();
  api.data.profile.memberships[0].supplier.isVatRegistered = false;

  await launchWithBasket(['Whole milk'], api);

  expect(screen.getByText('Subtotal')).toBeOnTheScreen();
  expect(screen.queryByText('VAT')).not.toBeOnTheScreen();
});

it('sends the line note, order note and PO number', async () => {
  const { api } = await launchWithBasket();
  await pressControl(/^Whole milk, £1.68 each/);
  await enterText('Note for this product', 'Long date');
  await pressControl('Save note');
  await pressControl('Add a note or PO number');
  await enterText('Order note', 'Side door');
  await enterText('PO number', 'PO-7');
  await pressControl('Done');

  await pressControl('Place order');

  expect(api.data.orders).toMatchObject([
    { note: 'Side door', poReference: 'PO-7', lines: [{ note: 'Long date' }] },
  ]);
});

it('orders for a later date', async () => {
  const { api } = await launchWithBasket();
  await pressControl(/Change date$/);
  await pressControl('Friday 15 January');

  await pressControl('Place order');

  expect(api.data.orders).toMatchObject([{ deliveryDate: '2027-01-15' }]);
});

it('keeps the basket across a restart', async () => {
  const { api, device } = await launchWithBasket();

  await restartApp(api, device);
  await pressControl('Basket, 1');

  expect(queryQuantity('Whole milk', 1)).toBeOnTheScreen();
});

it('keeps a screen opened from the basket when the window widens', async () => {
  await launchWithBasket();
  await pressControl('Make this a standing order');

  await resizeWindow(TABLET_SIZE);

  expect(screen.getByText('New standing order')).toBeOnTheScreen();
});

it('cannot be placed offline', async () => {
  const { api, device } = await launchWithBasket();

  await setOnline(api, device, false);

  expect(screen.getByLabelText('Place order')).toBeDisabled();
});

it.each([
  [{ minimumOrderMinor: 5000 }, 'Add £48.32 to reach the £50.00 minimum.'],
  [{ onHold: true }, /^Your account is on hold/],
])(
  'explains why it cannot be placed with the terms %j',
  async (terms, expectedText) => {
    const api = createOrderingApi();
    Object.assign(api.data.orderingTerms, terms);

    await launchWithBasket(['Whole milk'], api);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Place order')).toBeDisabled();
  },
);
