import { fireEvent, screen } from '@testing-library/react-native';
import type { DayProduct, Order, ReviewQueue } from '../src/api/api.generated';
import { getBilledQty } from '../src/domain/lineAmounts';
import { createTestOrder } from './factories/orderFactories';
import { createFakeApi } from './fakeApi/createFakeApi';
import { saveLineEdits } from './fakeApi/staffRoutes';
import {
  advanceTime,
  enterText,
  launchSignedIn,
  pressControl,
} from './renderApp';

function createReviewQueue(orders: Order[]): ReviewQueue {
  return {
    items: orders
      .filter(order => order.status === 'closed')
      .map(order => ({
        ...order,
        hasNote: order.note !== '',
        missingWeightCount: order.lines.filter(line => line.isEstimate).length,
      })),
  };
}

function createDayProduct(orders: Order[], productId: string): DayProduct {
  const lines = orders.flatMap(order =>
    order.lines
      .filter(line => line.productId === productId)
      .map(line => ({
        ...line,
        orderId: order.id,
        orderNumber: order.number,
        orderStatus: order.status,
        customerName: order.customerName,
        siteName: order.siteName,
        quantity: getBilledQty(line),
      })),
  );
  return { name: lines[0].name, lines };
}

/** Signs in as staff. The orders are numbered from 1001, and closed unless overridden. */
export async function launchAsStaff(...orderOverrides: Partial<Order>[]) {
  const api = createFakeApi('staff');
  const { orders } = api.data;
  orders.push(
    ...orderOverrides.map((overrides, index) =>
      createTestOrder({
        number: 1001 + index,
        status: 'closed',
        allowedActions: ['edit', 'cancel', 'approve'],
        ...overrides,
      }),
    ),
  );
  api.setHandler('GET /review-queue', () => createReviewQueue(orders));
  api.setHandler('GET /day-view/orders', () => ({ items: orders }));
  api.setHandler('GET /day-view/products/:id', ({ params }) =>
    createDayProduct(orders, params.id),
  );
  api.setHandler('PUT /orders/:id/review', request =>
    saveLineEdits(orders, request),
  );
  return { api, orders, device: await launchSignedIn(api) };
}

/** As launchAsStaff, and opens the first order from the Review tab. */
export async function openOrderReview(...orderOverrides: Partial<Order>[]) {
  const context = await launchAsStaff(...orderOverrides);
  await pressControl('Review');
  await pressControl(/Order 1001/);
  return context;
}

/** Taps a weight field and types in it. */
export async function enterWeight(name: string, text: string) {
  await fireEvent(await screen.findByLabelText(`Weight for ${name}`), 'focus');
  await enterText(`Weight for ${name}`, text);
}

/** As enterWeight, and presses the keyboard's return key. */
export async function submitWeight(name: string, text: string) {
  await enterWeight(name, text);
  await fireEvent(screen.getByLabelText(`Weight for ${name}`), 'submitEditing');
  await advanceTime(50);
}
