import { screen } from '@testing-library/react-native';
import {
  createTestLine,
  createWeighedLine,
} from '../../../../test/factories/orderFactories';
import { pressControl, setOnline } from '../../../../test/renderApp';
import { enterWeight, openOrderReview } from '../../../../test/staffActions';

async function openReviewWithUnsavedWeight() {
  const context = await openOrderReview({
    lines: [createWeighedLine(), createTestLine()],
  });
  await enterWeight('Beef mince', '2.35');
  return context;
}

it('saves a typed weight before it opens the details', async () => {
  const { orders } = await openReviewWithUnsavedWeight();

  await pressControl('Order details');

  expect(orders[0].lines[0].actualWeightKg).toBe(2.35);
});

it('stays on the review with the typed weight when that save fails', async () => {
  const { api, device } = await openReviewWithUnsavedWeight();
  await setOnline(api, device, false);

  await pressControl('Order details');

  expect(screen.getByLabelText('Weight for Beef mince')).toHaveDisplayValue(
    '2.35',
  );
  expect(screen.queryByLabelText('Change order')).toBeNull();
});

it('approves the typed weight without a conflict after Change order', async () => {
  const { orders } = await openReviewWithUnsavedWeight();
  await pressControl('Order details');
  await pressControl('Change order');
  await pressControl('Increase Whole milk');
  await pressControl('Save');
  await pressControl('Review this order');

  await pressControl('Approve');

  expect(orders[0]).toMatchObject({
    status: 'approved',
    lines: [{ actualWeightKg: 2.35 }, { orderedQty: 3 }],
  });
});

it('prices a weighed line by its weight in Change order', async () => {
  await openReviewWithUnsavedWeight();
  await pressControl('Order details');

  await pressControl('Change order');

  expect(
    screen.getByLabelText('Beef mince, 2.35 kg at £8.00 / kg, £18.80'),
  ).toBeOnTheScreen();
});

it('estimates a weighed line again when its quantity changes', async () => {
  await openReviewWithUnsavedWeight();
  await pressControl('Order details');
  await pressControl('Change order');

  await pressControl('Increase Beef mince');

  expect(
    screen.getByLabelText('Beef mince, charged on actual weight, est. £24.00'),
  ).toBeOnTheScreen();
});

it('returns from the details to the review in the queue', async () => {
  await openOrderReview({});
  await pressControl('Order details');

  await pressControl('Review this order');

  expect(screen.getByText(/1 of 1 to review/)).toBeOnTheScreen();
});
