import { screen } from '@testing-library/react-native';
import {
  createProductLine,
  MILK,
} from '../../../../test/factories/catalogueFactories';
import { createTestOrder } from '../../../../test/factories/orderFactories';
import {
  createOrderingApi,
  launchWithBasket,
} from '../../../../test/orderingSteps';
import { launchSignedIn, pressControl } from '../../../../test/renderApp';
import type {
  StandingOrder,
  StandingOrderOccurrence,
} from '../../../api/api.generated';

const PLACED_ORDER = {
  id: 'order-1',
  number: 1001,
  status: 'open',
  deliveryDate: '2027-01-12',
} as const;

const OCCURRENCE: StandingOrderOccurrence = {
  deliveryDate: '2027-01-12',
  outcome: 'placed',
  order: PLACED_ORDER,
  droppedProductNames: [],
};

const STANDING_ORDER: StandingOrder = {
  id: 'standing-order-1',
  version: 1,
  siteName: 'The Anchor, Quayside',
  weekdays: [2],
  note: '',
  poReference: '',
  pauseStartsOn: null,
  pauseEndsOn: null,
  nextDeliveryDate: '2027-01-19',
  lines: [{ productId: MILK.id, name: MILK.name, orderedQty: 12, note: '' }],
  occurrences: [OCCURRENCE],
};

function createStandingOrderApi(items: StandingOrder[]) {
  const api = createOrderingApi();
  api.setHandler('GET /standing-orders', () => ({ items }));
  api.setHandler('POST /standing-orders', () => {
    items.push(STANDING_ORDER);
    return STANDING_ORDER;
  });
  api.setHandler('PUT /standing-orders/:id', () => items[0]);
  api.setHandler('PUT /standing-orders/:id/pause', ({ body }) =>
    Object.assign(items[0], {
      pauseStartsOn: body.startsOn,
      pauseEndsOn: body.endsOn,
    }),
  );
  api.setHandler('DELETE /standing-orders/:id/pause', () =>
    Object.assign(items[0], { pauseStartsOn: null, pauseEndsOn: null }),
  );
  api.setHandler('DELETE /standing-orders/:id', () => items.pop());
  return api;
}

async function openList(overrides: Partial<StandingOrder> = {}) {
  const api = createStandingOrderApi([{ ...STANDING_ORDER, ...overrides }]);
  await launchSignedIn(api);
  await pressControl('Orders');
  await pressControl('Standing orders');
  return api;
}

async function openDetail(overrides: Partial<StandingOrder> = {}) {
  const api = await openList(overrides);
  await pressControl(/^Every Tuesday/);
  return api;
}

it('turns the basket into a standing order for the chosen weekdays', async () => {
  const { api } = await launchWithBasket(
    ['Whole milk'],
    createStandingOrderApi([]),
  );

  await pressControl('Make this a standing order');
  await pressControl('Friday');
  await pressControl('Start');

  expect(api.getRequests('POST /standing-orders')).toMatchObject([
    { body: { weekdays: [2, 5], lines: [{ productId: MILK.id }] } },
  ]);
  expect(await screen.findByText('Tue 19 Jan')).toBeOnTheScreen();
});

it('turns an order into a standing order', async () => {
  const api = createStandingOrderApi([]);
  api.data.orders.push(
    createTestOrder({ lines: [createProductLine(MILK, { orderedQty: 7 })] }),
  );
  await launchSignedIn(api);
  await pressControl('Orders');
  await pressControl('Details of order 1001');

  await pressControl(/^Make this a standing order/);
  await pressControl('Start');

  expect(api.getRequests('POST /standing-orders')).toMatchObject([
    { body: { lines: [{ orderedQty: 7 }] } },
  ]);
});

it('offers only weekdays with a delivery and no other standing order', async () => {
  await openList();

  await pressControl('New standing order');

  expect(screen.getByLabelText('Tuesday')).toBeDisabled();
  expect(screen.getByLabelText('Wednesday')).toBeEnabled();
  expect(screen.getByLabelText('Sunday')).toBeDisabled();
});

it('saves an edit with the version it started from', async () => {
  const api = await openDetail();

  await pressControl('Edit');
  await pressControl('Increase Whole milk');
  await pressControl('Save');

  expect(api.getRequests('PUT /standing-orders/:id')).toMatchObject([
    { body: { version: 1, weekdays: [2], lines: [{ orderedQty: 13 }] } },
  ]);
});

it('pauses between two dates', async () => {
  await openDetail();

  await pressControl('Pause');
  await pressControl(/^Last day/);
  await pressControl('Tuesday 26 January');
  await pressControl('Pause these dates');

  expect(
    await screen.findByText('Paused from Mon 11 Jan to Tue 26 Jan'),
  ).toBeOnTheScreen();
});

it('warns that a pause does not cancel an order already placed', async () => {
  await openDetail();

  await pressControl('Pause');

  expect(
    screen.getByText(/^Order 1001 for Tue 12 Jan is already placed/),
  ).toBeOnTheScreen();
});

it('resumes a paused standing order', async () => {
  await openDetail({ pauseStartsOn: '2027-01-11', pauseEndsOn: '2027-01-26' });

  await pressControl('Resume');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

it('ends a standing order after confirmation', async () => {
  await openDetail();

  await pressControl('End standing order');
  await pressControl('End it');

  expect(await screen.findByText('No standing orders')).toBeOnTheScreen();
});

it.each<[Partial<StandingOrderOccurrence>, RegExp]>([
  [
    { outcome: 'order_exists' },
    /Tue 12 Jan Skipped: the site already had an order/,
  ],
  [{ droppedProductNames: ['Duck eggs'] }, /left out: Duck eggs/],
])(
  'tells the customer on launch about an occurrence with %j',
  async (overrides, expectedText) => {
    const occurrences = [{ ...OCCURRENCE, ...overrides }];

    await launchSignedIn(
      createStandingOrderApi([{ ...STANDING_ORDER, occurrences }]),
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('lists a moved order under its new delivery date', async () => {
  const order = { ...PLACED_ORDER, deliveryDate: '2027-01-13' };

  await openDetail({ occurrences: [{ ...OCCURRENCE, order }] });

  expect(
    screen.getByLabelText('Wed 13 Jan, Order 1001, Open'),
  ).toBeOnTheScreen();
});
