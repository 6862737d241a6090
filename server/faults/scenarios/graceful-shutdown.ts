import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { checkReadiness } from '../../dev/api-process.js';
import { waitUntil } from '../../dev/wait-until.js';
import { type ApiRequest, sendRequest } from '../api-client.js';
import type { Deployment } from '../deployment.js';
import type { SupplierFixture } from '../supplier-fixture.js';

const REQUEST_COUNT = 5;
const MAX_SHUTDOWN_MS = 30_000;

async function countBlockedStatements({
  database,
}: Deployment): Promise<number> {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event = 'transactionid'`.execute(
    database,
  );
  return rows.length;
}

function createTermsUpdate(
  { staff }: SupplierFixture,
  customerId: string,
): ApiRequest {
  return {
    method: 'PUT',
    path: `/customers/${customerId}/trading-terms`,
    member: staff,
    body: {
      minimumOrderMinor: 100,
      deliveryWeekdays: [1, 2, 3, 4, 5, 6, 7],
      onHold: false,
    },
  };
}

export async function testGracefulShutdown(
  deployment: Deployment,
  supplier: SupplierFixture,
): Promise<void> {
  console.log('SIGTERM with requests in flight');
  const [instance] = deployment.instances;
  const customerIds = supplier.customers
    .slice(0, REQUEST_COUNT)
    .map(customer => customer.customerId);

  // The transaction's row locks hold the requests in flight until the instance stops listening.
  const { statuses, exit, signalTime } = await deployment.database
    .transaction()
    .execute(async transaction => {
      await transaction
        .selectFrom('customers')
        .select('id')
        .where('id', 'in', customerIds)
        .forNoKeyUpdate()
        .execute();
      const statuses = customerIds.map(customerId =>
        sendRequest(instance, createTermsUpdate(supplier, customerId)).then(
          response => response.status,
          String,
        ),
      );
      await waitUntil(
        'the requests are blocked',
        async () => (await countBlockedStatements(deployment)) >= REQUEST_COUNT,
      );
      const shutdown = {
        signalTime: Date.now(),
        exit: instance.stop('SIGTERM'),
      };
      await waitUntil(
        'the instance refuses requests',
        async () => !(await checkReadiness(instance.url)),
      );
      return { statuses, ...shutdown };
    });

  assert.deepEqual(
    await Promise.all(statuses),
    customerIds.map(() => 200),
  );
  const hasExited = await Promise.race([
    exit.then(() => true),
    setTimeout(MAX_SHUTDOWN_MS, false, { ref: false }),
  ]);
  assert(hasExited, `Instance did not exit within ${MAX_SHUTDOWN_MS} ms`);
  console.log(
    `  All ${REQUEST_COUNT} requests succeeded, exit after ${Date.now() - signalTime} ms`,
  );
  await deployment.startInstance(0);
}
