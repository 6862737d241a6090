import { screen } from '@testing-library/react-native';
import { openStop } from '../../../../test/driverActions';
import {
  createTestLine,
  createTestOrder,
} from '../../../../test/factories/orderFactories';
import { enterText, pressControl } from '../../../../test/renderApp';
import { openRun } from '../../../../test/runPlanActions';

async function openRecordScreen() {
  const { api } = await openRun();
  const lines = [createTestLine({ id: 'line-1', approvedQty: 3 })];
  api.data.orders.push(
    createTestOrder({ id: 'order-1', status: 'approved', lines }),
  );
  await openStop(1);
  await pressControl(/^Record the delivery/);
  return api;
}

it('records the delivered quantities for a driver', async () => {
  const api = await openRecordScreen();

  await pressControl('Decrease Whole milk');
  await pressControl('Complete');

  expect(api.getRequests('POST /stops/:id/complete')).toMatchObject([
    {
      params: { id: 'stop-1' },
      body: { lines: [{ lineId: 'line-1', approvedQty: 3, deliveredQty: 2 }] },
    },
  ]);
});

it('keeps the form when the save fails', async () => {
  const api = await openRecordScreen();
  await enterText('Comment', 'Phoned in by Dan');
  api.mode = 'unreachable';

  await pressControl('Complete');

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Phoned in by Dan')).toBeOnTheScreen();
});
