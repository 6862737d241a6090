import assert from 'node:assert/strict';
import type { Kysely } from 'kysely';
import type {
  DB,
  DocumentKind,
  OrderEventKind,
  OrderStatus,
} from '../src/database/tables.generated.js';

async function listOrderIds(
  database: Kysely<DB>,
): Promise<{ orderId: string }[]> {
  return database
    .selectFrom('orders')
    .select('id as orderId')
    .orderBy('id')
    .execute();
}

/** Asserts that every order has `status`, and exactly one event of `eventKind`. */
export async function assertTransitionedOnce(
  database: Kysely<DB>,
  status: OrderStatus,
  eventKind: OrderEventKind,
): Promise<void> {
  const statuses = await database
    .selectFrom('orders')
    .select('status')
    .distinct()
    .execute();
  assert.deepEqual(statuses, [{ status }]);
  const events = await database
    .selectFrom('orderEvents')
    .select('orderId')
    .where('kind', '=', eventKind)
    .orderBy('orderId')
    .execute();
  assert.deepEqual(events, await listOrderIds(database));
}

export async function assertOneDocumentPerOrder(
  database: Kysely<DB>,
  kind: DocumentKind,
): Promise<void> {
  const documents = await database
    .selectFrom('documents')
    .select('orderId')
    .where('kind', '=', kind)
    .orderBy('orderId')
    .execute();
  assert.deepEqual(documents, await listOrderIds(database));
}

/** Asserts that each order has one invoice, numbered from 1 without a gap, and returns their count. */
export async function assertInvoiceSequence(
  database: Kysely<DB>,
): Promise<number> {
  await assertOneDocumentPerOrder(database, 'invoice');
  const invoices = await database
    .selectFrom('documents')
    .select('number')
    .where('kind', '=', 'invoice')
    .orderBy('number')
    .execute();
  assert.deepEqual(
    invoices,
    invoices.map((_invoice, index) => ({ number: index + 1 })),
  );
  return invoices.length;
}
