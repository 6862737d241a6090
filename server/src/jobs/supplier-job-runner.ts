import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { createSystemActor, type SystemActor } from '../common/actor.js';
import { Database } from '../database/database.js';

/** Runs job code under the system role, in one transaction per supplier. */
@Injectable()
export class SupplierJobRunner {
  constructor(private readonly database: Database) {}

  runForSupplier<Result>(
    supplierId: string,
    callback: (actor: SystemActor) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runAsSystem(supplierId, async () => {
      const { timezone } = await this.database.query
        .selectFrom('suppliers')
        .select('timezone')
        .where('id', '=', supplierId)
        .executeTakeFirstOrThrow();
      return callback(createSystemActor({ supplierId, timezone }));
    });
  }

  /** A failure for one supplier does not stop the others; failures are thrown together at the end. */
  async runForEachSupplier(
    callback: (actor: SystemActor) => Promise<void>,
  ): Promise<void> {
    const { rows } = await sql<{
      id: string;
    }>`select id from list_supplier_ids()`.execute(this.database.query);
    const errors: Error[] = [];
    for (const { id } of rows) {
      await this.runForSupplier(id, callback).catch((cause: unknown) => {
        errors.push(new Error(`Job failed for supplierId=${id}`, { cause }));
      });
    }
    if (errors.length > 0) {
      throw new AggregateError(
        errors,
        `Job failed for ${errors.length} of ${rows.length} suppliers`,
      );
    }
  }
}
