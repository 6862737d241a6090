import { screen } from '@testing-library/react-native';
import {
  createProductLine,
  MILK,
} from '../../../../test/factories/catalogueFactories';
import {
  createTestLine,
  createTestOrder,
} from '../../../../test/factories/orderFactories';
import {
  createOrderingApi,
  launchWithBasket,
  queryQuantity,
} from '../../../../test/orderingSteps';
import { launchSignedIn, pressControl } from '../../../../test/renderApp';

function createApiWithDeliveredOrder() {
  const api = createOrderingApi();
  const lines = [
    createProductLine(MILK, { orderedQty: 12 }),
    createTestLine({ name: 'Duck eggs' }),
  ];
  api.data.orders.push(
    createTestOrder({ status: 'delivered', allowedActions: ['repeat'], lines }),
  );
  return api;
}

async function repeatOrder() {
  await pressControl('Orders');
  await pressControl('Repeat order 1001');
}

it('acceptance 4: fills the basket and names the dropped product', async () => {
  await launchSignedIn(createApiWithDeliveredOrder());

  await repeatOrder();

  expect(
    await screen.findByText('No longer available, so left out: Duck eggs.'),
  ).toBeOnTheScreen();
  expect(queryQuantity('Whole milk', 12)).toBeOnTheScreen();
});

it('places a repeated order with one more tap', async () => {
  const api = createApiWithDeliveredOrder();
  await launchSignedIn(api);

  await repeatOrder();
  await pressControl('Place order');

  expect(api.data.orders[1]).toMatchObject({
    deliveryDate: '2027-01-12',
    repeatedFromId: api.data.orders[0].id,
  });
});

it.each([
  ['Add to basket', 13],
  ['Replace basket', 12],
])(
  'applies "%s" to a basket that is not empty',
  async (choice, expectedQty) => {
    await launchWithBasket(['Whole milk'], createApiWithDeliveredOrder());

    await repeatOrder();
    await pressControl(choice);

    expect(queryQuantity('Whole milk', expectedQty)).toBeOnTheScreen();
  },
);

it('explains when no product of the order is available', async () => {
  const api = createApiWithDeliveredOrder();
  api.data.catalogueProducts = [];
  await launchSignedIn(api);

  await repeatOrder();

  expect(
    await screen.findByText('No longer available: Whole milk; Duck eggs.'),
  ).toBeOnTheScreen();
});
