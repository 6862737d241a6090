import { screen } from '@testing-library/react-native';
import {
  createProductLine,
  MILK,
} from '../../../../test/factories/catalogueFactories';
import { createTestOrder } from '../../../../test/factories/orderFactories';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import {
  launchWithBasket,
  queryQuantity,
} from '../../../../test/orderingSteps';
import {
  advanceTime,
  pressControl,
  restartApp,
} from '../../../../test/renderApp';

const AFTER_CUTOFF = Date.parse('2027-01-11T22:01:00Z');

async function launchWithTimedOutPlacement() {
  const { api, device } = await launchWithBasket();
  api.mode = 'slow';
  await pressControl('Place order');
  await advanceTime(15_000);
  api.mode = 'normal';
  return { api, device };
}

it('orders for the next date only after confirmation once the cut-off passes', async () => {
  const { api } = await launchWithBasket();
  jest.setSystemTime(AFTER_CUTOFF);
  await advanceTime(1000);

  await pressControl('Place order');
  expect(api.data.orders).toEqual([]);
  await pressControl('Place for Wed 13 Jan');

  expect(api.data.orders).toMatchObject([
    { deliveryDate: '2027-01-13', lineCount: 1 },
  ]);
});

it('replaces the error for a withdrawn date with the offer of the next date', async () => {
  const { api } = await launchWithBasket();
  api.data.orderingTerms.deliveryDates.shift();

  await pressControl('Place order');

  expect(await screen.findByText(/kept for Wed 13 Jan/)).toBeOnTheScreen();
  expect(screen.queryByText(/no delivery on that date/)).toBeNull();
});

it('orders at a changed price only after confirmation', async () => {
  const { api } = await launchWithBasket();
  api.data.catalogueProducts = [{ ...MILK, unitPriceMinor: 180 }];

  await pressControl('Place order');
  expect(
    screen.getByText('Whole milk was £1.68 and is now £1.80.'),
  ).toBeOnTheScreen();
  await pressControl('Accept new prices');

  expect(api.data.orders).toMatchObject([{ netMinor: 180 }]);
});

it('leaves out a withdrawn product after confirmation', async () => {
  const { api } = await launchWithBasket(['Whole milk', 'Cola']);
  api.data.catalogueProducts = [MILK];
  await pressControl('Place order');
  await screen.findByLabelText('Remove Cola');

  await pressControl('Place order');
  await pressControl('Continue without them');

  expect(api.data.orders[0].lines).toMatchObject([{ name: 'Whole milk' }]);
});

it.each([
  ['Use basket quantities', 1],
  ['Add them on top', 13],
])(
  'applies the basket to an existing open order with "%s"',
  async (choice, expectedQty) => {
    const { api } = await launchWithBasket();
    api.data.orders.push(
      createTestOrder({ lines: [createProductLine(MILK, { orderedQty: 12 })] }),
    );

    await pressControl('Place order');
    await pressControl(choice);
    await pressControl('Save');

    expect(api.data.orders).toMatchObject([
      { lines: [{ orderedQty: expectedQty }] },
    ]);
    expect(await screen.findByText('Your basket is empty')).toBeOnTheScreen();
  },
);

it('explains a 404 as an archived site instead of inviting a retry', async () => {
  const { api } = await launchWithBasket();
  api.setHandler('POST /orders', () => {
    throw new FakeApiError(404, 'NOT_FOUND');
  });

  await pressControl('Place order');

  expect(screen.getByText('This site is archived')).toBeOnTheScreen();
  expect(
    screen.queryByText(/Place it again/, { includeHiddenElements: true }),
  ).toBeNull();
});

it('offers to send the same request again after a 503', async () => {
  const { api } = await launchWithBasket();
  api.setHandler('POST /orders', () => {
    throw new FakeApiError(503, 'DATABASE_UNAVAILABLE');
  });
  await pressControl('Place order');

  await pressControl('Retry');

  const [first, second] = api.getRequests('POST /orders');
  expect(second.body).toEqual(first.body);
});

it('keeps the basket after a 403', async () => {
  const { api } = await launchWithBasket();
  api.mode = 'forbidden';

  await pressControl('Place order');

  expect(
    screen.getByText('You don’t have permission to do that.'),
  ).toBeOnTheScreen();
  expect(queryQuantity('Whole milk', 1)).toBeOnTheScreen();
});

describe('after a timeout', () => {
  it('creates one order on Retry', async () => {
    const { api } = await launchWithTimedOutPlacement();

    await pressControl('Retry');

    expect(await screen.findByText('Order placed')).toBeOnTheScreen();
    expect(api.data.orders).toHaveLength(1);
  });

  it('sends the same request after a restart past the cut-off', async () => {
    const { api, device } = await launchWithTimedOutPlacement();
    jest.setSystemTime(AFTER_CUTOFF);
    await restartApp(api, device);

    await pressControl('View basket');
    await pressControl('Place order');

    const [first, second] = api.getRequests('POST /orders');
    expect(second.body).toEqual(first.body);
  });

  it('keeps the clientId when the basket changes', async () => {
    const { api } = await launchWithTimedOutPlacement();

    await pressControl('Increase Whole milk');
    await pressControl('Place order');

    const [first, second] = api.getRequests('POST /orders');
    expect(second.body).toMatchObject({
      clientId: first.body.clientId,
      lines: [{ orderedQty: 2 }],
    });
  });

  it('does not confirm an order that was cancelled meanwhile', async () => {
    const { api } = await launchWithTimedOutPlacement();
    api.data.orders[0].status = 'cancelled';

    await pressControl('Retry');

    expect(screen.getByText('Order 1001 was cancelled')).toBeOnTheScreen();
  });
});
