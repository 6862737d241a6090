import { screen } from '@testing-library/react-native';
import { createWeighedLine } from '../../../../test/factories/orderFactories';
import {
  advanceTime,
  enterText,
  pressControl,
  resizeWindow,
  TABLET_SIZE,
} from '../../../../test/renderApp';
import { launchAsStaff, openOrderReview } from '../../../../test/staffActions';
import type { BulkApproval } from '../../../api/api.generated';

it('shows the empty state without closed orders', async () => {
  await launchAsStaff();

  await pressControl('Review');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

it('lists the oldest delivery date first', async () => {
  await launchAsStaff({}, { deliveryDate: '2027-01-13' });

  await pressControl('Review');

  expect(await screen.findByText(/Order 1001/)).toBeOnTheScreen();
  expect(screen.queryByText(/Order 1002/)).toBeNull();
});

it('opens the next order after approval', async () => {
  await openOrderReview({}, {});

  await pressControl('Approve');

  expect(
    await screen.findByText('Order 1002 · 1 of 1 to review'),
  ).toBeOnTheScreen();
});

it('does not approve the next order on a double tap', async () => {
  const { orders } = await openOrderReview({}, {});

  await pressControl('Approve');
  await pressControl('Approve');

  expect(orders[1].status).toBe('closed');
});

it('approves the next order a second later', async () => {
  const { orders } = await openOrderReview({}, {});
  await pressControl('Approve');
  await advanceTime(1_000);

  await pressControl('Approve');

  expect(orders[1].status).toBe('approved');
});

it('opens the delivery note of the order just approved', async () => {
  await openOrderReview({}, {});
  await pressControl('Approve');

  await pressControl('Delivery note');

  expect(await screen.findByText(/^PDF .*DN-1001/)).toBeOnTheScreen();
});

it('cancels an order with a reason', async () => {
  const { orders } = await openOrderReview({});
  await pressControl('Cancel order');
  await enterText('Reason', 'Van broke down');

  await pressControl('Cancel this order');

  expect(orders[0].cancelReason).toBe('Van broke down');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

describe('Approve all ready', () => {
  it('reports the orders that it left, and why', async () => {
    const { api, orders } = await launchAsStaff(
      {},
      { lines: [createWeighedLine()] },
    );
    api.setHandler('POST /review-queue/approve', (): BulkApproval => ({
      approvedCount: 1,
      skippedOrders: [
        {
          id: orders[1].id,
          reason: 'weight_required',
          unweighedProductNames: ['Beef mince'],
        },
      ],
    }));
    await pressControl('Review');

    await pressControl('Approve all ready');
    await pressControl('Approve 1 order');

    expect(await screen.findByText('1 order approved')).toBeOnTheScreen();
    expect(screen.getByText('To weigh: Beef mince')).toBeOnTheScreen();
  });

  it('is refused while the order beside the list has unsaved changes', async () => {
    await openOrderReview({});
    await resizeWindow(TABLET_SIZE);
    await pressControl('Decrease Whole milk');

    await pressControl('Approve all ready');

    expect(
      await screen.findByText('Save the open order first'),
    ).toBeOnTheScreen();
  });
});
