import { screen } from '@testing-library/react-native';
import { createWeighedLine } from '../../../../test/factories/orderFactories';
import {
  enterText,
  LANDSCAPE_SIZE,
  pressControl,
  resizeWindow,
} from '../../../../test/renderApp';
import {
  enterWeight,
  launchAsStaff,
  submitWeight,
} from '../../../../test/staffActions';

const WEIGHTS_ROUTE = 'POST /review-queue/weights';

/** Opens beef mince, which is on orders 1001 and 1002. Order 1003 has salmon. */
async function openMince() {
  const lines = [createWeighedLine({ productId: 'mince' })];
  const context = await launchAsStaff(
    { lines },
    { lines },
    { lines: [createWeighedLine({ name: 'Salmon side' })] },
  );
  context.api.setHandler(WEIGHTS_ROUTE, () => undefined);
  await pressControl('Review');
  await pressControl('Weigh by product');
  await pressControl(/^Beef mince/);
  return context;
}

it('saves the weights of several orders in one request', async () => {
  const { api, orders } = await openMince();
  await submitWeight('order 1001', '2.35');
  await submitWeight('order 1002', '1,9');

  await pressControl('Save weights');

  expect(api.getRequests(WEIGHTS_ROUTE)[0].body).toMatchObject({
    productId: 'mince',
    weights: [
      { orderId: orders[0].id, actualWeightKg: 2.35 },
      { orderId: orders[1].id, actualWeightKg: 1.9 },
    ],
  });
});

it('saves a batch reference with only the weights that were entered', async () => {
  const { api } = await openMince();
  await pressControl('Add batch reference');
  await enterText('Batch reference', 'LOT-7');
  await pressControl('Done');
  await enterWeight('order 1001', '2.35');

  await pressControl('Save');

  expect(api.getRequests(WEIGHTS_ROUTE)[0].body).toMatchObject({
    batchReference: 'LOT-7',
    weights: [{ actualWeightKg: 2.35 }],
  });
});

it('opens the next product once every weight is saved', async () => {
  await openMince();
  await submitWeight('order 1001', '2.35');
  await submitWeight('order 1002', '1.9');

  await pressControl('Save weights');

  expect(
    await screen.findByLabelText('Weight for order 1003'),
  ).toBeOnTheScreen();
});

it('stays on the product while a weight is missing', async () => {
  await openMince();
  await enterWeight('order 1001', '2.35');

  await pressControl('Save');

  expect(screen.getByLabelText('Weight for order 1002')).toBeOnTheScreen();
});

it('does not save an unconfirmed outlier', async () => {
  const { api } = await openMince();
  await enterWeight('order 1001', '23.5');

  await pressControl('Save');

  expect(api.getRequests(WEIGHTS_ROUTE)).toEqual([]);
});

it('keeps the typed weights after a conflict', async () => {
  const { api } = await openMince();
  await enterWeight('order 1001', '2.35');
  api.mode = 'conflict';

  await pressControl('Save');

  expect(screen.getByText('This order changed; reload.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight for order 1001')).toHaveDisplayValue(
    '2.35',
  );
});

it('shows the SKU and the total weight on one line in a short window', async () => {
  await openMince();

  await resizeWindow(LANDSCAPE_SIZE);

  expect(screen.getByText('ME-001 · est. 4 kg')).toBeOnTheScreen();
});
