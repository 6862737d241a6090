import { screen } from '@testing-library/react-native';
import {
  COLA,
  createProductLine,
  MILK,
} from '../../../../test/factories/catalogueFactories';
import { createTestOrder } from '../../../../test/factories/orderFactories';
import {
  createOrderingApi,
  queryQuantity,
} from '../../../../test/orderingSteps';
import {
  advanceTime,
  launchSignedIn,
  pressControl,
} from '../../../../test/renderApp';
import { swipeFromEdge } from '../../../../test/swipeFromEdge';

/** Opens an order of 2 bottles of milk at £6.00, a price that the catalogue no longer has. */
async function openOrderEdit(api = createOrderingApi()) {
  const order = createTestOrder({
    lines: [createProductLine(MILK, { unitPriceMinor: 600 })],
  });
  api.data.orders.push(order);
  api.data.catalogueProducts = [MILK, { ...COLA, unitPriceMinor: 300 }];
  await launchSignedIn(api);
  await pressControl('Orders');
  await pressControl('Change order 1001');
  await screen.findByText('Subtotal');
  return order;
}

async function passCutoff() {
  jest.setSystemTime(Date.parse('2027-01-11T22:00:00Z'));
  await advanceTime(1000);
}

it('acceptance 2: shows Closed and disables the controls once the cut-off passes', async () => {
  await openOrderEdit();
  await pressControl('Increase Whole milk');

  await passCutoff();

  expect(screen.getByText('Closed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Increase Whole milk')).toBeDisabled();
  expect(screen.getByLabelText('Save')).toBeDisabled();
  expect(screen.queryByLabelText('Cancel order')).not.toBeOnTheScreen();
});

it('moves unsaved additions to the basket after the cut-off', async () => {
  await openOrderEdit();
  await pressControl('Increase Whole milk');
  await passCutoff();

  await pressControl('Move to basket');
  await pressControl('Basket, 1');

  expect(queryQuantity('Whole milk', 1)).toBeOnTheScreen();
});

it('returns from the catalogue to the order with a swipe from the edge', async () => {
  await openOrderEdit();
  await pressControl('Add products');

  await swipeFromEdge(250);

  expect(screen.getByText('Subtotal')).toBeOnTheScreen();
});

it("keeps an existing line's price when a product is added", async () => {
  await openOrderEdit();
  await pressControl('Add products');

  await pressControl('Add Cola');
  await pressControl('Review');

  expect(screen.getByText('£15.00')).toBeOnTheScreen();
});

it('saves an added product', async () => {
  const order = await openOrderEdit();
  await pressControl('Add products');
  await pressControl('Add Cola');
  await pressControl('Review');

  await pressControl('Save');

  expect(order.netMinor).toBe(1500);
});

it("keeps both sides' changes after a version conflict", async () => {
  const order = await openOrderEdit();
  await pressControl('Increase Whole milk');
  order.lines.push(createProductLine(COLA));
  order.version += 1;
  await pressControl('Save');
  expect(screen.getByText('This order changed; reload.')).toBeOnTheScreen();

  await pressControl('Reload');
  await pressControl('Save');

  expect(order.lines).toMatchObject([
    { name: 'Whole milk', orderedQty: 3 },
    { name: 'Cola' },
  ]);
});

it('asks before discarding changes', async () => {
  await openOrderEdit();
  await pressControl('Increase Whole milk');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('cancels the order', async () => {
  const order = await openOrderEdit();

  await pressControl('Cancel order');
  await pressControl('Cancel this order');

  expect(order.status).toBe('cancelled');
});

it('drops the error of a failed save once the order is read-only', async () => {
  const order = await openOrderEdit();
  await pressControl('Increase Whole milk');
  order.version += 1;
  await pressControl('Save');

  await passCutoff();

  expect(screen.queryByText('This order changed; reload.')).toBeNull();
});

it('tells a customer on hold before they edit', async () => {
  const api = createOrderingApi();
  api.data.orderingTerms.onHold = true;

  await openOrderEdit(api);

  expect(
    screen.getByText(/cancel this order, but not change it/),
  ).toBeOnTheScreen();
});
