import { assertSuccess } from '../api-client.js';
import {
  assertOneDocumentPerOrder,
  assertTransitionedOnce,
} from '../database-checks.js';
import type { Deployment } from '../deployment.js';
import { sendDuringFaults } from '../fault-injection.js';
import { createApproval } from '../order-requests.js';
import type { SupplierFixture } from '../supplier-fixture.js';

export async function testApprovals(
  deployment: Deployment,
  supplier: SupplierFixture,
): Promise<void> {
  console.log('Approvals during faults');
  const { database } = deployment;
  const orders = await database
    .selectFrom('orders')
    .select(['id', 'version'])
    .execute();

  const responses = await sendDuringFaults(
    deployment,
    orders.map(order => createApproval(supplier, order)),
  );

  for (const response of responses) {
    // An attempt that committed but lost its response makes the retry's version stale.
    const isReplay =
      response.failedAttemptCount > 0 &&
      response.body.code === 'VERSION_CONFLICT';
    if (!isReplay) {
      assertSuccess(response.request, response);
    }
  }
  await assertTransitionedOnce(database, 'approved', 'approved');
  await assertOneDocumentPerOrder(database, 'delivery_note');
  console.log(
    `  ${orders.length} orders approved once, each with one delivery note`,
  );
}
