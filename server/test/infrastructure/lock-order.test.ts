import { Database } from '../../src/database/database.js';
import { DeliveryDayRepository } from '../../src/delivery-days/delivery-day.repository.js';
import { waitForBlockedStatement } from '../support/blocked-requests.js';
import {
  createOpenOrder,
  sendOrderRequest,
} from '../support/order-factories.js';
import { openDate } from '../support/schedule-actions.js';
import {
  createTestSite,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { AFTER_CUTOFF, DELIVERY_DATE } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** Locks those of `orderIds` that no other transaction holds, and returns their ids. */
async function lockAvailableOrders(orderIds: string[]) {
  const orders = await server.application
    .get(Database)
    .query.selectFrom('orders')
    .select('id')
    .where('id', 'in', orderIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  return orders.map(order => order.id);
}

/** Returns those of `orderIds` that the request leaves unlocked while `acquireLock` blocks it. */
async function findUnlockedOrders(
  { supplierId }: TestTenant,
  orderIds: string[],
  { acquireLock, sendRequest }: Record<string, () => Promise<unknown>>,
) {
  const { response, unlockedIds } = await server.application
    .get(Database)
    .runAsSystem(supplierId, async () => {
      await acquireLock();
      const blockedResponse = sendRequest();
      await waitForBlockedStatement(server);
      return {
        response: blockedResponse,
        unlockedIds: await lockAvailableOrders(orderIds),
      };
    });
  await response;
  return unlockedIds;
}

it('holds no expired order while a request waits for the schedule lock', async () => {
  const tenant = await createTestTenant(server);
  const { id } = await createOpenOrder(tenant);
  const days = server.application.get(DeliveryDayRepository);
  server.clock.setNow(AFTER_CUTOFF);

  const unlockedIds = await findUnlockedOrders(tenant, [id], {
    acquireLock: () => days.lockScheduleForUpdate(tenant.supplierId),
    sendRequest: () => sendOrderRequest(tenant),
  });

  expect(unlockedIds).toEqual([id]);
});

it('locks orders in id order when their cut-off changes', async () => {
  const tenant = await createTestTenant(server);
  const orders = await Promise.all(
    Array.from({ length: 10 }, async () =>
      createOpenOrder(tenant, { siteId: await createTestSite(tenant) }),
    ),
  );
  const [firstId, ...laterIds] = orders.map(order => order.id).toSorted();

  const unlockedIds = await findUnlockedOrders(tenant, laterIds, {
    acquireLock: () => lockAvailableOrders([firstId]),
    sendRequest: () => openDate(tenant, DELIVERY_DATE, '23:00'),
  });

  expect(unlockedIds).toEqual(laterIds);
});
