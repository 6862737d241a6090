import { screen } from '@testing-library/react-native';
import { INVOICED_ORDER } from '../../../../test/factories/documentFactories';
import {
  createTestLine,
  createWeighedLine,
} from '../../../../test/factories/orderFactories';
import { openOrderAsCustomer } from '../../../../test/orderDetailActions';
import {
  advanceTime,
  enterText,
  pressControl,
  setOnline,
} from '../../../../test/renderApp';

const DELIVERY = {
  isDelivered: true,
  comment: '',
  recipientName: '',
  signaturePath: null,
};

describe('an open order', () => {
  it('acceptance 2: shows Closed and disables editing when the cut-off passes', async () => {
    await openOrderAsCustomer();

    jest.setSystemTime(Date.parse('2027-01-11T22:00:00Z'));
    await advanceTime(1_000);

    expect(screen.queryByText('Open')).toBeNull();
    expect(screen.getByLabelText('Closed, 22:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change order')).toBeDisabled();
    expect(screen.queryByLabelText('Cancel order')).toBeNull();
  });

  it('marks a line that is still to be weighed', async () => {
    await openOrderAsCustomer({ lines: [createWeighedLine()] });

    expect(screen.getByText('charged on actual weight')).toBeOnTheScreen();
    expect(screen.getByText('est. £16.00')).toBeOnTheScreen();
  });

  it('is read-only while offline', async () => {
    const { api, device } = await openOrderAsCustomer();

    await setOnline(api, device, false);

    expect(screen.getByLabelText('Change order')).toBeDisabled();
    expect(screen.getByLabelText('Cancel order')).toBeDisabled();
  });

  it('is cancelled after confirmation, without a reason', async () => {
    await openOrderAsCustomer();

    await pressControl('Cancel order');
    await pressControl('Cancel this order');

    expect(screen.getByText('This order was cancelled')).toBeOnTheScreen();
  });

  it('shows the conflict message when a cancellation has a stale version', async () => {
    const { order } = await openOrderAsCustomer();
    order.version += 1;

    await pressControl('Cancel order');
    await pressControl('Cancel this order');

    expect(screen.getByText('This order changed; reload.')).toBeOnTheScreen();
  });

  it('keeps the reason of a conflicting cancellation for the next attempt', async () => {
    const { order } = await openOrderAsCustomer();
    order.version += 1;
    await pressControl('Cancel order');
    await enterText('Reason (optional)', 'Closed tomorrow');
    await pressControl('Cancel this order');
    await pressControl('Close');

    await pressControl('Cancel order');
    await pressControl('Cancel this order');

    expect(order.cancelReason).toBe('Closed tomorrow');
  });
});

describe('the run position', () => {
  function openDispatchedOrder(driverStopNumber: number) {
    return openOrderAsCustomer({
      status: 'out_for_delivery',
      runPosition: { stopNumber: 5, driverStopNumber },
    });
  }

  it('refreshes while the order is on screen', async () => {
    const { order } = await openDispatchedOrder(2);
    order.runPosition = { stopNumber: 5, driverStopNumber: 3 };

    await advanceTime(21_000);

    expect(
      screen.getByText('You are stop 5; driver at stop 3'),
    ).toBeOnTheScreen();
  });

  it('stops refreshing when the detail closes', async () => {
    const { api } = await openDispatchedOrder(2);
    await pressControl('Back');

    await advanceTime(41_000);

    expect(api.getRequests('GET /orders/:id')).toHaveLength(1);
  });

  it('has no stop numbers once the stop was passed over', async () => {
    await openDispatchedOrder(7);

    expect(
      screen.getByText('Your delivery is still to come'),
    ).toBeOnTheScreen();
  });
});

describe('the outcome', () => {
  it('shows who cancelled the order, when and why', async () => {
    await openOrderAsCustomer({
      status: 'cancelled',
      events: [
        {
          kind: 'cancelled',
          occurredAt: '2027-01-11T20:15:00.000+00:00',
          actorName: 'Priya',
          actorRole: 'staff',
          reason: 'Road closed',
        },
      ],
    });

    expect(
      screen.getByLabelText(
        'Cancelled by Priya at Harbour Foods, 20:15, Road closed',
      ),
    ).toBeOnTheScreen();
  });

  it('shows why the driver did not deliver', async () => {
    await openOrderAsCustomer({
      status: 'approved',
      lastDeliveryAttempt: {
        ...DELIVERY,
        isDelivered: false,
        comment: 'Nobody there',
      },
    });

    expect(screen.getByText('Not delivered')).toBeOnTheScreen();
    expect(screen.getByText('“Nobody there”')).toBeOnTheScreen();
  });

  it('shows the new date of a failed delivery that staff rescheduled', async () => {
    const event = {
      occurredAt: '2027-01-11T07:00:00.000+00:00',
      actorName: null,
      actorRole: null,
      reason: null,
    };

    await openOrderAsCustomer({
      status: 'approved',
      lastDeliveryAttempt: { ...DELIVERY, isDelivered: false },
      events: [
        { ...event, kind: 'returned' },
        { ...event, kind: 'rescheduled' },
      ],
    });

    expect(screen.getByText('Rebooked for Tue 12 Jan')).toBeOnTheScreen();
  });

  it("shows the driver's comment", async () => {
    await openOrderAsCustomer({
      ...INVOICED_ORDER,
      lastDeliveryAttempt: { ...DELIVERY, comment: 'In the fridge' },
    });

    expect(screen.getByText('Driver: “In the fridge”')).toBeOnTheScreen();
  });

  it('shows the recipient with their signature', async () => {
    await openOrderAsCustomer({
      ...INVOICED_ORDER,
      lastDeliveryAttempt: {
        ...DELIVERY,
        recipientName: 'Marco',
        signaturePath: 'M10 20L30 40',
      },
    });

    expect(screen.getByText('Received by Marco')).toBeOnTheScreen();
    expect(screen.getByLabelText('Signature')).toBeOnTheScreen();
  });

  it('names the product that a substitute replaces', async () => {
    const lines = [
      createTestLine({ productId: 'milk', approvedQty: 0 }),
      createTestLine({
        name: 'Oat milk',
        orderedQty: 0,
        approvedQty: 2,
        substitutesProductId: 'milk',
      }),
    ];

    await openOrderAsCustomer({ status: 'approved', lines });

    expect(screen.getByText('Instead of Whole milk')).toBeOnTheScreen();
  });

  it('opens the invoice of a delivered order', async () => {
    await openOrderAsCustomer(INVOICED_ORDER);

    await pressControl('Invoice');

    expect(screen.getByText('PDF INV-0001.pdf')).toBeOnTheScreen();
  });
});
