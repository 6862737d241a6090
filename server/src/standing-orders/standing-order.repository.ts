import { Injectable } from '@nestjs/common';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { acquireExclusiveLock } from '../database/advisory-locks.js';
import { Database } from '../database/database.js';
import type { StandingOrders } from '../database/tables.generated.js';
import type { RequestedLine } from '../ordering/ordering.dto.js';

export type StandingOrderRow = Selectable<StandingOrders>;
export type StandingOrderOwner = { customerId: string } | { siteId: string };

/** Locks and writes standing orders. */
@Injectable()
export class StandingOrderRepository {
  constructor(private readonly database: Database) {}

  lockStandingOrder(
    supplierId: string,
    id: string,
  ): Promise<StandingOrderRow | undefined> {
    return this.database.query
      .selectFrom('standingOrders')
      .selectAll()
      .where(eb => eb.and({ supplierId, id }))
      .forNoKeyUpdate()
      .executeTakeFirst();
  }

  /** Returns the site's standing orders, and makes other callers wait until the transaction ends. */
  async lockSiteWeekdays(
    supplierId: string,
    siteId: string,
  ): Promise<StandingOrderRow[]> {
    await acquireExclusiveLock(
      this.database.query,
      `standing-orders:${siteId}`,
    );
    return this.database.query
      .selectFrom('standingOrders')
      .selectAll()
      .where(eb => eb.and({ supplierId, siteId }))
      .execute();
  }

  /** Inserts the standing order, or updates the one that has the same clientId. */
  upsertStandingOrder(
    row: Insertable<StandingOrders>,
  ): Promise<StandingOrderRow> {
    return this.database.query
      .insertInto('standingOrders')
      .values(row)
      .onConflict(conflict =>
        conflict
          .columns(['supplierId', 'siteId', 'clientId'])
          .doUpdateSet(eb => ({
            ...row,
            version: eb('standingOrders.version', '+', 1),
          })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  updateStandingOrder(
    { supplierId, id }: StandingOrderRow,
    changes: Updateable<StandingOrders>,
  ): Promise<StandingOrderRow> {
    return this.database.query
      .updateTable('standingOrders')
      .set(changes)
      .where(eb => eb.and({ supplierId, id }))
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async setEffectiveFrom(
    supplierId: string,
    owner: StandingOrderOwner,
    effectiveFrom: string,
  ): Promise<void> {
    await this.database.query
      .updateTable('standingOrders')
      .set({ effectiveFrom })
      .where(eb => eb.and({ supplierId, ...owner }))
      .execute();
  }

  async replaceLines(
    { id: standingOrderId, supplierId, customerId }: StandingOrderRow,
    lines: RequestedLine[],
  ): Promise<void> {
    const key = { supplierId, customerId, standingOrderId };
    await this.database.query
      .deleteFrom('standingOrderLines')
      .where(eb => eb.and(key))
      .execute();
    await this.database.query
      .insertInto('standingOrderLines')
      .values(
        lines.map(({ productId, orderedQty, note }, position) => ({
          ...key,
          productId,
          position,
          orderedQty,
          note,
        })),
      )
      .execute();
  }

  async deleteStandingOrder({
    supplierId,
    id,
  }: StandingOrderRow): Promise<void> {
    await this.database.query
      .deleteFrom('standingOrders')
      .where(eb => eb.and({ supplierId, id }))
      .execute();
  }
}
