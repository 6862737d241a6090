import assert from 'node:assert/strict';
import { type ApiRequest, assertSuccess } from '../api-client.js';
import {
  assertInvoiceSequence,
  assertTransitionedOnce,
} from '../database-checks.js';
import type { Deployment } from '../deployment.js';
import { sendDuringFaults } from '../fault-injection.js';
import { DELIVERED_QTY, dispatchOrders } from '../order-requests.js';
import type { SupplierFixture } from '../supplier-fixture.js';

export async function testCompletions(
  deployment: Deployment,
  supplier: SupplierFixture,
): Promise<void> {
  console.log('Completions during faults');
  const { database, instances } = deployment;
  const { drivers } = supplier;
  const orders = await database.selectFrom('orders').select('id').execute();
  const completions: ApiRequest[] = [];
  for (const [driverIndex, driver] of drivers.entries()) {
    const orderIds = orders
      .filter((_order, index) => index % drivers.length === driverIndex)
      .map(order => order.id);
    completions.push(
      ...(await dispatchOrders(instances[0], supplier, driver, orderIds)),
    );
  }

  const responses = await sendDuringFaults(deployment, completions);

  for (const response of responses) {
    assertSuccess(response.request, response);
    assert.deepEqual(response.body, { conflictReason: null });
  }
  await assertTransitionedOnce(database, 'delivered', 'delivered');
  const quantities = await database
    .selectFrom('orderLines')
    .select('deliveredQty')
    .distinct()
    .execute();
  assert.deepEqual(quantities, [{ deliveredQty: DELIVERED_QTY }]);
  const invoiceCount = await assertInvoiceSequence(database);
  console.log(
    `  ${orders.length} orders delivered once, with invoices 1 to ${invoiceCount}`,
  );
}
