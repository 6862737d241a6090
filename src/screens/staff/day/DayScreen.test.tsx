import { screen } from '@testing-library/react-native';
import {
  createTestLine,
  createWeighedLine,
} from '../../../../test/factories/orderFactories';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import {
  enterText,
  launchSignedIn,
  pressControl,
} from '../../../../test/renderApp';
import { launchAsStaff } from '../../../../test/staffActions';
import type { Order } from '../../../api/api.generated';

async function openDeliveryDate(...orderOverrides: Partial<Order>[]) {
  const context = await launchAsStaff(...orderOverrides);
  await pressControl('Tomorrow, Tue 12 Jan');
  return context;
}

it('acceptance 8: shows the quantity summed per product', async () => {
  await openDeliveryDate(
    ...[2, 3, 4].map(orderedQty => ({
      lines: [createWeighedLine({ productId: 'mince', orderedQty })],
    })),
  );
  await pressControl('By customer');

  await pressControl('By product');

  expect(await screen.findByText('9 packs')).toBeOnTheScreen();
  expect(screen.getByText('est. 9 kg')).toBeOnTheScreen();
});

it('leaves a cancelled order out of the count and value', async () => {
  const lines = [createWeighedLine()];

  await openDeliveryDate({ lines }, { lines, status: 'cancelled' });

  expect(await screen.findByText('1 order')).toBeOnTheScreen();
  expect(screen.getByText('£16')).toBeOnTheScreen();
});

it('reports an order that the driver could not deliver', async () => {
  await openDeliveryDate({
    status: 'approved',
    lastDeliveryAttempt: {
      isDelivered: false,
      comment: 'Nobody there',
      recipientName: '',
      signaturePath: null,
    },
  });

  expect(await screen.findByText('1 order not delivered.')).toBeOnTheScreen();
});

it('links an empty date to the next date with orders', async () => {
  await launchAsStaff({});

  await pressControl('See Tue 12 Jan');

  expect(await screen.findByText('Whole milk')).toBeOnTheScreen();
});

it('leads a new supplier to the set-up checklist', async () => {
  const api = createFakeApi('staff');
  api.setHandler('GET /supplier/setup', () => ({ hasProducts: false }));
  await launchSignedIn(api);

  await pressControl('Open the checklist');

  expect(screen.getByLabelText(/Add your products, .*to do/)).toBeOnTheScreen();
});

it('reports a delivery conflict on a date without orders', async () => {
  const api = createFakeApi('staff');
  api.setHandler('GET /delivery-conflicts', () => ({
    items: [{ id: 'conflict-1' }],
  }));

  await launchSignedIn(api);

  expect(
    await screen.findByText('1 delivery conflict to settle.'),
  ).toBeOnTheScreen();
});

it('opens a date from the calendar', async () => {
  await launchAsStaff({ deliveryDate: '2027-01-28' });

  await pressControl('Choose a date');
  await pressControl('Thursday 28 January');

  expect(await screen.findByText('Whole milk')).toBeOnTheScreen();
});

it('shows who ordered a product, with their note', async () => {
  await openDeliveryDate({ lines: [createTestLine({ note: 'Long dates' })] });

  await pressControl(/^Whole milk/);

  expect(await screen.findByText('The Anchor, Quayside')).toBeOnTheScreen();
  expect(screen.getByText('“Long dates”')).toBeOnTheScreen();
});

it('opens a closed order for review from By customer', async () => {
  await openDeliveryDate({});
  await pressControl('By customer');

  await pressControl(/Order 1001/);

  expect(await screen.findByLabelText('Approve')).toBeOnTheScreen();
});

it('finds an order by its number', async () => {
  await openDeliveryDate({}, {});
  await pressControl('By customer');
  await pressControl('Search this day');

  await enterText('Customer or order number', '1002');

  expect(screen.getByText(/Order 100/)).toHaveTextContent(/1002/);
});

it('opens the review queue at the chosen date', async () => {
  await openDeliveryDate({ deliveryDate: '2027-01-11' }, {});

  await pressControl('Review 1 order');

  expect(await screen.findByText(/Order 1002/)).toBeOnTheScreen();
});

it.each(['product', 'customer'])(
  'downloads the pick list by %s',
  async groupBy => {
    const { device } = await openDeliveryDate({});
    await pressControl(`By ${groupBy}`);

    await pressControl('Pick list');

    expect(device.files.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        url: expect.stringContaining(
          `/day-view/pick-list?date=2027-01-12&groupBy=${groupBy}`,
        ),
      }),
    );
  },
);
