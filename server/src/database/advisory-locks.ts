import { type Kysely, sql } from 'kysely';
import type { DB } from './tables.generated.js';

/** A lock's name, and the id of the supplier or site that it covers. */
type LockKey =
  `${'delivery-schedule' | 'import' | 'run-plan' | 'standing-orders'}:${string}`;

/** Waits for every other holder of `key`, and holds it until the transaction ends. */
export async function acquireExclusiveLock(
  transaction: Kysely<DB>,
  key: LockKey,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    transaction,
  );
}

/** Waits only for an exclusive holder of `key`, and holds it until the transaction ends. */
export async function acquireSharedLock(
  transaction: Kysely<DB>,
  key: LockKey,
): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${key}, 0))`.execute(
    transaction,
  );
}
