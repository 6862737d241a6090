import { screen } from '@testing-library/react-native';
import {
  createTestLine,
  createWeighedLine,
} from '../../../../test/factories/orderFactories';
import type { FakeApi } from '../../../../test/fakeApi/createFakeApi';
import { enterText, pressControl } from '../../../../test/renderApp';
import { openOrderReview } from '../../../../test/staffActions';

/** Opens an order for 12 bottles of milk, from a customer who can also buy oat milk. */
async function openMilkOrder() {
  const { api } = await openOrderReview({
    lines: [createTestLine({ productId: 'milk', orderedQty: 12 })],
  });
  api.setHandler('GET /catalogue', () => ({
    categories: [],
    products: [
      createTestLine({ id: 'oat', name: 'Oat milk', unitPriceMinor: 190 }),
    ],
  }));
  return api;
}

function getApprovedEdits(api: FakeApi) {
  return api.getRequests('POST /orders/:id/approve')[0].body.lines;
}

it('shows the shortage of a reduced line', async () => {
  await openMilkOrder();

  await pressControl('Decrease Whole milk');

  expect(screen.getByText('1 short')).toBeOnTheScreen();
});

it('clears a saved weight when the quantity changes', async () => {
  await openOrderReview({
    lines: [createWeighedLine({ actualWeightKg: 2.35 })],
  });

  await pressControl('Decrease Beef mince');

  expect(screen.getByLabelText('Weight for Beef mince')).toHaveDisplayValue('');
});

it('does not show loose goods that weigh a little under as short', async () => {
  await openOrderReview({ lines: [createWeighedLine({ unit: 'kg' })] });

  await enterText('Weight for Beef mince', '1.9');

  expect(screen.queryByText(/short/)).toBeNull();
});

it('needs no weight for a line that is out of stock', async () => {
  const { api } = await openOrderReview({
    lines: [createWeighedLine(), createTestLine()],
  });
  await pressControl(/^Options for Beef mince/);
  await pressControl(/Out of stock/);

  await pressControl('Approve');

  expect(getApprovedEdits(api)).toMatchObject([{ approvedQty: 0 }]);
});

it('records a batch reference', async () => {
  const api = await openMilkOrder();
  await pressControl(/^Options for Whole milk/);
  await pressControl(/Batch reference/);
  await enterText('Batch reference', 'LOT-7');
  await pressControl('Done');

  await pressControl('Approve');

  expect(getApprovedEdits(api)).toMatchObject([{ batchReference: 'LOT-7' }]);
});

it('adds a product at the price that it showed', async () => {
  const api = await openMilkOrder();
  await pressControl('Add product');
  await pressControl(/^Oat milk/);

  await pressControl('Approve');

  expect(getApprovedEdits(api)).toMatchObject([
    { productId: 'oat', approvedQty: 1, unitPriceMinor: 190 },
  ]);
});

it('removes an added product whose quantity returns to 0', async () => {
  await openMilkOrder();
  await pressControl('Add product');
  await pressControl(/^Oat milk/);

  await pressControl('Decrease Oat milk');

  expect(screen.queryByText('Oat milk')).toBeNull();
});

it('covers a shortage with a substitute', async () => {
  const api = await openMilkOrder();
  await pressControl('Decrease Whole milk');
  await pressControl('Substitute Whole milk');
  await pressControl(/^Oat milk/);

  await pressControl('Approve');

  expect(getApprovedEdits(api)).toMatchObject([
    { productId: 'milk', approvedQty: 11 },
    { productId: 'oat', approvedQty: 1, substitutesProductId: 'milk' },
  ]);
});

it('replaces a whole line with a substitute', async () => {
  const api = await openMilkOrder();
  await pressControl(/^Options for Whole milk/);
  await pressControl(/^Substitute/);
  await pressControl(/^Oat milk/);

  await pressControl('Approve');

  expect(getApprovedEdits(api)).toMatchObject([
    { productId: 'milk', approvedQty: 0 },
    { productId: 'oat', approvedQty: 12 },
  ]);
});

it('proposes the same weight of a weighed substitute', async () => {
  const { api } = await openOrderReview({
    lines: [createWeighedLine({ orderedQty: 2, nominalWeightKg: 2.5 })],
  });
  api.setHandler('GET /catalogue', () => ({
    categories: [],
    products: [createWeighedLine({ id: 'lamb', name: 'Lamb mince' })],
  }));
  await pressControl(/^Options for Beef mince/);
  await pressControl(/^Substitute/);

  await pressControl(/^Lamb mince/);

  expect(screen.getByLabelText('Quantity of Lamb mince: 5')).toBeOnTheScreen();
});
