import { screen } from '@testing-library/react-native';
import { createTestOrder } from '../../../../test/factories/orderFactories';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import { openDeliveryDays } from '../../../../test/openDeliveryDays';
import { enterText, pressControl } from '../../../../test/renderApp';
import type { UndeliveredOrder } from '../../../api/api.generated';

const CLOSE_ROUTE = 'POST /delivery-schedule/dates/:date/close';
const MOVE_ROUTE = 'POST /delivery-schedule/dates/:date/orders/move';
const CANCEL_ROUTE = 'POST /delivery-schedule/dates/:date/orders/cancel';

async function openClosure(orders: Partial<UndeliveredOrder>[]) {
  const api = await openDeliveryDays({ orderCount: orders.length });
  api.setHandler('GET /delivery-schedule/dates/:date/orders', () => ({
    items: orders,
  }));
  for (const route of [CLOSE_ROUTE, MOVE_ROUTE, CANCEL_ROUTE]) {
    api.setHandler(route, () => undefined);
  }
  await pressControl(/^Tuesday 12 January/);
  await pressControl('Close date');
  return api;
}

it('closes a date without orders', async () => {
  const api = await openClosure([]);

  await pressControl('Close this date');

  expect(api.getRequests(CLOSE_ROUTE)[0].params.date).toBe('2027-01-12');
});

it('offers closing only after the last order has moved', async () => {
  const orders = [createTestOrder()];
  const api = await openClosure(orders);
  api.setHandler(MOVE_ROUTE, () => orders.pop());
  expect(screen.queryByLabelText('Close this date')).not.toBeOnTheScreen();

  await pressControl('Move 1 order');
  await pressControl('Move to Wed 13 Jan');

  expect(await screen.findByLabelText('Close this date')).toBeOnTheScreen();
});

it('moves only the selected orders', async () => {
  const selectedOrder = createTestOrder({ siteName: 'Bell Inn' });
  const api = await openClosure([selectedOrder, createTestOrder()]);
  await pressControl(/^The Anchor/);

  await pressControl('Move 1 order');
  await pressControl('Move to Wed 13 Jan');

  expect(api.getRequests(MOVE_ROUTE)[0].body).toEqual({
    orderIds: [selectedOrder.id],
    newDate: '2027-01-13',
  });
});

it("warns when the new date is not one of a customer's weekdays", async () => {
  await openClosure([
    { ...createTestOrder({ customerName: 'Bell Inn' }), deliveryWeekdays: [2] },
    { ...createTestOrder(), deliveryWeekdays: [2, 3] },
  ]);

  await pressControl('Move 2 orders');

  expect(
    screen.getByText(/^Wednesday isn’t a usual delivery day for Bell Inn\./),
  ).toBeOnTheScreen();
});

it('names the site that already has an order on the new date', async () => {
  const order = createTestOrder();
  const api = await openClosure([order]);
  api.setHandler(MOVE_ROUTE, () => {
    throw new FakeApiError(409, 'ORDER_EXISTS', { orderIds: [order.id] });
  });

  await pressControl('Move 1 order');
  await pressControl('Move to Wed 13 Jan');

  expect(
    screen.getByText(/The Anchor, Quayside already has an open order/),
  ).toBeOnTheScreen();
});

it('deselects the orders that cannot move', async () => {
  const blockedOrder = createTestOrder({ siteName: 'Bell Inn' });
  const api = await openClosure([blockedOrder, createTestOrder()]);
  api.setHandler(MOVE_ROUTE, () => {
    throw new FakeApiError(409, 'ORDER_EXISTS', {
      orderIds: [blockedOrder.id],
    });
  });

  await pressControl('Move 2 orders');
  await pressControl('Move to Wed 13 Jan');

  expect(screen.getByLabelText(/^Bell Inn/)).not.toBeChecked();
  expect(screen.getByLabelText(/^The Anchor/)).toBeChecked();
});

it('cancels the orders with a reason', async () => {
  const order = createTestOrder();
  const api = await openClosure([order]);
  await pressControl('Cancel 1 order');
  await enterText('Reason', 'Snow');

  await pressControl('Confirm cancellation');

  expect(api.getRequests(CANCEL_ROUTE)[0].body).toEqual({
    orderIds: [order.id],
    reason: 'Snow',
  });
});

it('excludes an order that is out for delivery', async () => {
  await openClosure([
    createTestOrder({ status: 'out_for_delivery', allowedActions: [] }),
  ]);

  expect(screen.getByText(/Take it off its run/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Move 0 orders')).toBeDisabled();
});
