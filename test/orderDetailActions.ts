import type { Order } from '../src/api/api.generated';
import { createTestOrder } from './factories/orderFactories';
import { createFakeApi } from './fakeApi/createFakeApi';
import { launchSignedIn, pressControl } from './renderApp';
import { launchAsStaff } from './staffActions';

/** Signs in as a customer with one order, and opens it from the Orders tab. */
export async function openOrderAsCustomer(
  overrides: Partial<Order> = {},
  api = createFakeApi(),
) {
  const order = createTestOrder(overrides);
  api.data.orders.push(order);
  const device = await launchSignedIn(api);
  await pressControl('Orders');
  await pressControl('Details of order 1001');
  return { api, device, order };
}

/** Signs in as staff with one order, and opens it from the Day tab. */
export async function openOrderAsStaff(overrides: Partial<Order>) {
  const context = await launchAsStaff(overrides);
  await pressControl('Tomorrow, Tue 12 Jan');
  await pressControl('By customer');
  await pressControl(/Order 1001/);
  return context;
}
