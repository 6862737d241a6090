import { screen } from '@testing-library/react-native';
import {
  createOrderingTerms,
  MILK,
} from '../../../../test/factories/catalogueFactories';
import { createTestOrder } from '../../../../test/factories/orderFactories';
import { openCustomers } from '../../../../test/openCustomers';
import { advanceTime, pressControl } from '../../../../test/renderApp';
import type { OrderingTerms } from '../../../api/api.generated';

async function openPhoneOrderBasket(terms: Partial<OrderingTerms> = {}) {
  const { api } = await openCustomers();
  api.data.catalogueProducts = [MILK];
  Object.assign(api.data.orderingTerms, terms);
  await pressControl(/^The Anchor/);
  await pressControl('Place an order for Quayside');
  await pressControl('Add Whole milk');
  await pressControl('View basket');
  return api;
}

it("places an order for the site from that customer's catalogue", async () => {
  const api = await openPhoneOrderBasket();

  await pressControl('Place order');

  expect(await screen.findByText('Order placed')).toBeOnTheScreen();
  expect(api.getRequests('GET /catalogue')[0].query).toEqual({
    customerId: 'customer-1',
  });
  expect(api.getRequests('POST /orders')[0].body.siteId).toBe('site-1');
});

it('orders for a date past its cut-off', async () => {
  jest.setSystemTime(Date.parse('2027-01-12T05:00:00Z'));
  const api = await openPhoneOrderBasket();
  await pressControl(/Change date$/);
  await pressControl('Tuesday 12 January');

  await pressControl('Place order');

  expect(api.data.orders).toMatchObject([{ deliveryDate: '2027-01-12' }]);
});

it('overrides the minimum order only after confirmation', async () => {
  const api = await openPhoneOrderBasket({ minimumOrderMinor: 5000 });

  await pressControl('Place order');
  expect(api.data.orders).toEqual([]);
  await pressControl('Override the minimum');

  expect(api.data.orders).toHaveLength(1);
});

describe('when the site has a closed order for the date', () => {
  async function openLateBasket() {
    jest.setSystemTime(Date.parse('2027-01-12T05:00:00Z'));
    const terms = createOrderingTerms();
    terms.deliveryDates[0].closedOrder = { id: 'order-1', number: 1043 };
    const api = await openPhoneOrderBasket(terms);
    await pressControl(/Change date$/);
    await pressControl('Tuesday 12 January');
    return api;
  }

  it('names that order', async () => {
    await openLateBasket();

    expect(
      screen.getByText('This site already has order 1043 for Tue 12 Jan.'),
    ).toBeOnTheScreen();
  });

  it('places a second order only after confirmation', async () => {
    const api = await openLateBasket();

    await pressControl('Place order');
    expect(api.data.orders).toEqual([]);
    await pressControl('Place a second order');

    expect(api.data.orders).toHaveLength(1);
  });
});

it('stays on the customer when the order is confirmed after leaving', async () => {
  const api = await openPhoneOrderBasket();
  api.setHandler(
    'POST /orders',
    () =>
      new Promise(resolve =>
        setTimeout(() => resolve(createTestOrder()), 5_000),
      ),
  );
  await pressControl('Place order');
  await pressControl('Back');
  await pressControl('Back');

  await advanceTime(5_000);

  expect(
    screen.getByLabelText('Place an order for Quayside'),
  ).toBeOnTheScreen();
});
