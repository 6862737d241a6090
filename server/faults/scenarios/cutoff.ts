import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import type { ApiProcess } from '../../dev/api-process.js';
import type { Order } from '../../src/orders/orders.dto.js';
import {
  type ApiRequest,
  assertSuccess,
  fetchSuccessBody,
  sendRequest,
} from '../api-client.js';
import { assertTransitionedOnce } from '../database-checks.js';
import type { Deployment } from '../deployment.js';
import {
  createEdit,
  createPlacement,
  EDITED_QTY,
  PLACED_QTY,
} from '../order-requests.js';
import type { SupplierFixture } from '../supplier-fixture.js';

/** Milliseconds relative to the cut-off, over which the customers' requests are spread. */
const PLACEMENT_WINDOW = { startMs: -40_000, endMs: 2_000 };
const EDIT_WINDOW = { startMs: -10_000, endMs: 5_000 };

interface CutoffContext {
  deployment: Deployment;
  supplier: SupplierFixture;
  cutoffTime: number;
}

interface AcknowledgedOrder {
  orderId: string;
  orderedQty: number;
}

/** Returns the order, or undefined if the request was correctly rejected as late. */
async function sendOrderRequest(
  instance: ApiProcess,
  request: ApiRequest,
  cutoffTime: number,
): Promise<Order | undefined> {
  const sendTime = Date.now();
  const response = await sendRequest<Order>(instance, request);
  if (response.body.code === 'CUTOFF_PASSED') {
    assert(
      Date.now() >= cutoffTime,
      `Rejected before the cut-off: path=${request.path}`,
    );
    return undefined;
  }
  assertSuccess(request, response);
  assert(
    sendTime < cutoffTime,
    `Accepted ${sendTime - cutoffTime} ms after the cut-off: path=${request.path}`,
  );
  return response.body;
}

/** Places and edits the order of one customer, and returns its last acknowledged content. */
async function placeAndEdit(
  { deployment: { instances }, supplier, cutoffTime }: CutoffContext,
  customerIndex: number,
): Promise<AcknowledgedOrder | undefined> {
  const customer = supplier.customers[customerIndex];
  const waitForWindow = ({ startMs, endMs }: typeof EDIT_WINDOW) => {
    const offsetMs =
      startMs + ((endMs - startMs) * customerIndex) / supplier.customers.length;
    return setTimeout(Math.max(0, cutoffTime + offsetMs - Date.now()));
  };

  await waitForWindow(PLACEMENT_WINDOW);
  // Both instances receive the placement, as they may when the app retries after a timeout.
  const placement = createPlacement(supplier, customer);
  const results = await Promise.all(
    instances.map(instance =>
      sendOrderRequest(instance, placement, cutoffTime),
    ),
  );
  const [order, duplicate = order] = results.filter(
    result => result !== undefined,
  );
  if (!order) {
    return undefined;
  }
  assert.equal(duplicate.id, order.id);

  await waitForWindow(EDIT_WINDOW);
  const editedOrder = await sendOrderRequest(
    instances[customerIndex % instances.length],
    createEdit(supplier, customer, order),
    cutoffTime,
  );
  return {
    orderId: order.id,
    orderedQty: editedOrder ? EDITED_QTY : PLACED_QTY,
  };
}

export async function testCutoff(
  deployment: Deployment,
  supplier: SupplierFixture,
): Promise<void> {
  const { database } = deployment;
  const { supplierId, deliveryDate, customers } = supplier;
  console.log(`${customers.length} customers place and edit across a cut-off`);
  const cutoffTime = Date.now() - PLACEMENT_WINDOW.startMs;
  await database
    .insertInto('deliveryDays')
    .values({
      supplierId,
      date: deliveryDate,
      cutoffAt: new Date(cutoffTime).toISOString(),
      isOverride: true,
    })
    .execute();

  const results = await Promise.all(
    customers.map((_customer, index) =>
      placeAndEdit({ deployment, supplier, cutoffTime }, index),
    ),
  );

  const orders = results.filter(result => result !== undefined);
  const storedOrders = await database
    .selectFrom('orderLines')
    .select(['orderId', 'orderedQty'])
    .distinct()
    .execute();
  assert.deepEqual(new Set(storedOrders), new Set(orders));
  // A placement that was in flight at the cut-off is closed by the next request.
  await fetchSuccessBody(deployment.instances[0], {
    method: 'GET',
    path: '/review-queue',
    member: supplier.staff,
  });
  await assertTransitionedOnce(database, 'closed', 'closed');

  const editedCount = orders.filter(
    order => order.orderedQty === EDITED_QTY,
  ).length;
  assert(editedCount > 0, 'No edit was processed before the cut-off');
  console.log(
    `  Placements: ${orders.length} accepted, ${customers.length - orders.length} rejected as late`,
  );
  console.log(
    `  Edits: ${editedCount} accepted, ${orders.length - editedCount} rejected as late`,
  );
  console.log('  Each acknowledged order exists once, as acknowledged');
}
