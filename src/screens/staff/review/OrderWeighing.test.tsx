import { screen } from '@testing-library/react-native';
import { createWeighedLine } from '../../../../test/factories/orderFactories';
import {
  enterText,
  PHONE_SIZE,
  pressControl,
  resizeWindow,
  setOnline,
  triggerRefetch,
} from '../../../../test/renderApp';
import {
  enterWeight,
  openOrderReview,
  submitWeight,
} from '../../../../test/staffActions';

const APPROVE_ROUTE = 'POST /orders/:id/approve';

function openMinceOrder() {
  return openOrderReview({ lines: [createWeighedLine()] });
}

it('acceptance 5: approves 2.35 kg at £8 per kg for £18.80', async () => {
  const { orders } = await openMinceOrder();

  await enterWeight('Beef mince', '2.35');
  await pressControl('Approve');

  expect(orders[0]).toMatchObject({
    status: 'approved',
    lines: [{ actualWeightKg: 2.35, lineTotalMinor: 1880 }],
  });
});

it('acceptance 6: blocks approval without a weight and names the line', async () => {
  const { api } = await openMinceOrder();

  await pressControl('Approve');

  expect(screen.getByText('Enter a weight for Beef mince.')).toBeOnTheScreen();
  expect(api.getRequests(APPROVE_ROUTE)).toEqual([]);
});

it('updates the line and order totals as a weight with a comma is typed', async () => {
  await openMinceOrder();

  await enterWeight('Beef mince', '2,35');

  expect(screen.getAllByText('£18.80')).toHaveLength(2);
});

it('offers Next while another weight is missing', async () => {
  await openOrderReview({
    lines: [createWeighedLine(), createWeighedLine({ name: 'Salmon side' })],
  });

  await enterWeight('Beef mince', '2.35');

  expect(screen.getByLabelText('Next weight')).toBeOnTheScreen();
});

it('sends digits typed straight after Next to the next missing weight', async () => {
  await openOrderReview({
    lines: [
      createWeighedLine(),
      createWeighedLine({ name: 'Cod fillet', actualWeightKg: 2 }),
      createWeighedLine({ name: 'Salmon side' }),
    ],
  });
  await submitWeight('Beef mince', '2.35');

  await enterText('Current weight', '1.9');

  expect(screen.getByLabelText('Weight for Salmon side')).toHaveDisplayValue(
    '1.9',
  );
});

it('explains a weight that is not a number', async () => {
  await openMinceOrder();

  await submitWeight('Beef mince', '2..3');

  expect(screen.getByText(/enter a weight above 0/)).toBeOnTheScreen();
});

it('truncates a long name in the banner at a large font scale', async () => {
  const name = 'Gloucester Old Spot sausages with leek and sage';
  await openOrderReview({ lines: [createWeighedLine({ name })] });
  await resizeWindow(PHONE_SIZE, 1.6);

  await submitWeight(name, '23.5');

  expect(
    screen.getByText('23.5 kg for Gloucester Old Spot…? The estimate is 2 kg.'),
  ).toBeOnTheScreen();
});

describe('a weight more than 30% from the estimate', () => {
  it('blocks approval', async () => {
    const { api } = await openMinceOrder();
    await enterWeight('Beef mince', '23.5');

    await pressControl('Approve');

    expect(
      screen.getByText('23.5 kg for Beef mince? The estimate is 2 kg.'),
    ).toBeOnTheScreen();
    expect(api.getRequests(APPROVE_ROUTE)).toEqual([]);
  });

  it('is approved after confirmation', async () => {
    const { orders } = await openMinceOrder();
    await submitWeight('Beef mince', '23.5');

    await pressControl('Confirm');
    await pressControl('Approve');

    expect(orders[0].lines[0].actualWeightKg).toBe(23.5);
  });
});

it('saves a weight without approving', async () => {
  const { orders } = await openMinceOrder();
  await enterWeight('Beef mince', '2.35');

  await pressControl('Save');

  expect(orders[0]).toMatchObject({
    status: 'closed',
    lines: [{ actualWeightKg: 2.35 }],
  });
});

it('approves the version that a save returned', async () => {
  const { orders } = await openMinceOrder();
  await enterWeight('Beef mince', '2.35');
  await pressControl('Save');

  await pressControl('Approve');

  expect(orders[0].status).toBe('approved');
});

it('asks before leaving an unsaved weight', async () => {
  await openMinceOrder();
  await enterWeight('Beef mince', '2.35');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('sends the typed weight on Retry after a connection error', async () => {
  const { api, device, orders } = await openMinceOrder();
  await enterWeight('Beef mince', '2.35');
  await setOnline(api, device, false);
  await pressControl('Approve');
  await setOnline(api, device, true);

  await pressControl('Retry');

  expect(orders[0].lines[0].actualWeightKg).toBe(2.35);
});

describe('when a colleague changes the order', () => {
  it('shows the conflict message, also after a refetch', async () => {
    const { api, device, orders } = await openMinceOrder();
    await enterWeight('Beef mince', '2.35');
    orders[0].version += 1;
    await triggerRefetch(api, device);

    await pressControl('Approve');

    expect(screen.getByText('This order changed; reload.')).toBeOnTheScreen();
  });

  it('keeps the typed weight through Reload', async () => {
    const { orders } = await openMinceOrder();
    await enterWeight('Beef mince', '2.35');
    orders[0].version += 1;
    await pressControl('Approve');

    await pressControl('Reload');
    await pressControl('Approve');

    expect(orders[0].lines[0].actualWeightKg).toBe(2.35);
  });
});
