import { createOpenOrder } from '../support/order-factories.js';
import { sendApproval } from '../support/review-factories.js';
import { deliverOrder, fetchOrder } from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { CUTOFF, DELIVERY_MORNING, NOW } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('records the actor and time of each status change', async () => {
  const tenant = await createTestTenant(server);
  const order = await createOpenOrder(tenant);
  server.clock.setNow(DELIVERY_MORNING);
  const approvedOrder = await getSuccessBody(
    sendApproval(tenant, await fetchOrder(tenant, order)),
  );

  const { events } = await deliverOrder(tenant, approvedOrder);

  expect(
    events.map(({ kind, actorName, occurredAt }) => [
      kind,
      actorName,
      new Date(occurredAt).toISOString(),
    ]),
  ).toEqual([
    ['placed', 'Test customer', NOW],
    ['closed', null, CUTOFF],
    ['approved', 'Test staff', DELIVERY_MORNING],
    ['dispatched', 'Test driver', DELIVERY_MORNING],
    ['delivered', 'Test driver', DELIVERY_MORNING],
  ]);
});
