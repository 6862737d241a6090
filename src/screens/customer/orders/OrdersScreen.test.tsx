import { screen } from '@testing-library/react-native';
import { createTestOrder } from '../../../../test/factories/orderFactories';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import {
  advanceTime,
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
