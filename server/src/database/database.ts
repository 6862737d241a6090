import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { type Kysely, sql } from 'kysely';
import pg from 'pg';
import { AppConfig } from '../config/app-config.js';
import { createConnectionPool } from './connection.js';
import type { DB } from './tables.generated.js';

const CONNECTION_OPTIONS = [
  '-c role=dawnrun_anonymous',
  // Row-level security inflates cost estimates enough to trigger JIT on short queries.
  '-c jit=off',
  // Releases the locks of an instance whose host fails without closing its connections.
  '-c idle_in_transaction_session_timeout=2min',
];

@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly pool: Kysely<DB>;
  private readonly currentTransaction = new AsyncLocalStorage<Kysely<DB>>();

  constructor(config: AppConfig) {
    this.pool = createConnectionPool({
      connectionString: config.values.DATABASE_URL,
      max: config.values.DATABASE_POOL_SIZE,
      options: CONNECTION_OPTIONS.join(' '),
    });
  }

  /** The current transaction. Outside one, statements run as the anonymous role and autocommit. */
  get query(): Kysely<DB> {
    return this.currentTransaction.getStore() ?? this.pool;
  }

  /** Runs `callback` in a new transaction, which starts under the anonymous role. */
  runInTransaction<Result>(callback: () => Promise<Result>): Promise<Result> {
    return this.pool
      .transaction()
      .execute(transaction =>
        this.currentTransaction.run(transaction, callback),
      );
  }

  /** Runs `callback` in a new transaction under the system role, confined to `supplierId`. */
  runAsSystem<Result>(
    supplierId: string,
    callback: () => Promise<Result>,
  ): Promise<Result> {
    return this.runInTransaction(async () => {
      await sql`select set_config('dawnrun.supplier_id', ${supplierId}, true),
        set_config('role', 'dawnrun_system', true)`.execute(this.query);
      return callback();
    });
  }

  /**
   * Runs `callback` under the system role within the current transaction and supplier.
   * The caller must first read the affected rows under its own role to authorise the access.
   */
  async elevateToSystem<Result>(
    callback: () => Promise<Result>,
  ): Promise<Result> {
    const { rows } = await sql<{ previousRole: string }>`
      with previous as materialized (select current_setting('role') as previous_role)
      select previous_role, set_config('role', 'dawnrun_system', true) from previous`.execute(
      this.query,
    );
    const restoreRole = sql`select set_config('role', ${rows[0].previousRole}, true)`;
    try {
      const result = await callback();
      await restoreRole.execute(this.query);
      return result;
    } catch (error) {
      // A database error aborts the transaction, which then accepts no further statement.
      if (!(error instanceof pg.DatabaseError)) {
        await restoreRole.execute(this.query);
      }
      throw error;
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
