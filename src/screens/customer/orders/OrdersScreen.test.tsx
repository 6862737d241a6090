import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestOrder } from '../../../../test/factories/orderFactories';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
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

const ORDER_SUMMARY = 'Order 1001 · 1 product';

async function launchWithOrder() {
  const api = createFakeApi();
  api.data.orders.push(createTestOrder());
  return { api, device: await launchSignedIn(api) };
}

it('lists an order with its status', async () => {
  await launchWithOrder();

  await pressControl('Orders');

  expect(await screen.findByText(ORDER_SUMMARY)).toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

it('shows the empty state of a filter without orders', async () => {
  await launchWithOrder();
  await pressControl('Orders');

  await pressControl('Cancelled');

  expect(await screen.findByText('No cancelled orders')).toBeOnTheScreen();
});

it('keeps the selected order beside the list when the window widens', async () => {
  await launchWithOrder();
  await pressControl('Orders');
  await pressControl('Details of order 1001');

  await resizeWindow(TABLET_SIZE);

  expect(await screen.findByText('Whole milk')).toBeOnTheScreen();
  expect(screen.getByText(ORDER_SUMMARY)).toBeOnTheScreen();
});

it('shows cached orders with their age after an offline restart', async () => {
  const { api, device } = await launchWithOrder();
  await pressControl('Orders');
  await setOnline(api, device, false);
  jest.setSystemTime(Date.now() + 10 * 60_000);

  await restartApp(api, device);
  await pressControl('Orders');

  expect(await screen.findByText(ORDER_SUMMARY)).toBeOnTheScreen();
  expect(
    screen.getByText('Offline. Updated 10 minutes ago.'),
  ).toBeOnTheScreen();
});

it('loads on Retry after a 15 second timeout', async () => {
  const { api } = await launchWithOrder();
  api.mode = 'slow';
  await pressControl('Orders');
  await advanceTime(15_000);
  api.mode = 'normal';

  await pressControl('Retry');

  expect(await screen.findByText(ORDER_SUMMARY)).toBeOnTheScreen();
});

it('shows a plain message for a 403 response', async () => {
  const { api } = await launchWithOrder();
  api.mode = 'forbidden';

  await pressControl('Orders');

  expect(
    await screen.findByText('You don’t have permission to do that.'),
  ).toBeOnTheScreen();
});

it('counts upcoming orders on their filter', async () => {
  await launchWithOrder();

  await pressControl('Orders');

  expect(screen.getByLabelText('Upcoming 1')).toBeOnTheScreen();
});

it('sends the trimmed search text', async () => {
  const { api } = await launchWithOrder();
  await pressControl('Orders');
  await pressControl('Search orders');

  await enterText('Product, order or PO number', ' salmon ');
  await advanceTime(500);

  await waitFor(() =>
    expect(api.getRequests('GET /orders').at(-1)?.query.search).toBe('salmon'),
  );
});

it('appends the next page at the end of the list', async () => {
  const { api } = await launchWithOrder();
  api.setHandler('GET /orders', ({ query }) =>
    query.cursor
      ? { items: [createTestOrder({ number: 968 })] }
      : { items: api.data.orders, nextCursor: 'page-2' },
  );
  await pressControl('Orders');

  await fireEvent(screen.getByText(ORDER_SUMMARY), 'endReached');

  expect(await screen.findByText('Order 968 · 1 product')).toBeOnTheScreen();
});

it('replaces Change order with Repeat when the cut-off passes', async () => {
  await launchWithOrder();
  await pressControl('Orders');

  jest.setSystemTime(Date.parse('2027-01-11T22:00:00Z'));
  await advanceTime(1_000);

  expect(screen.queryByLabelText('Change order 1001')).toBeNull();
  expect(screen.getByLabelText('Repeat order 1001')).toBeOnTheScreen();
});
