import { Injectable } from '@nestjs/common';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { Clock } from '../common/clock.js';
import {
  acquireExclusiveLock,
  acquireSharedLock,
} from '../database/advisory-locks.js';
import { Database } from '../database/database.js';
import type { DB } from '../database/tables.generated.js';
import { UNDELIVERED_STATUSES } from '../orders/order.model.js';
import type {
  ScheduledDay,
  WeeklyPatternInput,
} from './delivery-schedule.dto.js';
import type { DeliveryDate, WeekdayRule } from './weekly-pattern.js';

function formatTimeColumn(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)}, 'HH24:MI')`;
}

@Injectable()
export class DeliveryDayRepository {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /**
   * Keeps the supplier's schedule unchanged until the transaction ends. The lock is advisory
   * because the customer role cannot lock delivery_days rows.
   */
  async lockScheduleForShare(supplierId: string): Promise<void> {
    await acquireSharedLock(
      this.database.query,
      `delivery-schedule:${supplierId}`,
    );
  }

  /** Waits for order placements in progress, and blocks new ones until the transaction ends. */
  async lockScheduleForUpdate(supplierId: string): Promise<void> {
    await acquireExclusiveLock(
      this.database.query,
      `delivery-schedule:${supplierId}`,
    );
  }

  findWeeklyPattern(supplierId: string): Promise<WeekdayRule[]> {
    return this.database.query
      .selectFrom('deliveryWeekdays')
      .select([
        'weekday',
        'cutoffDaysBefore',
        formatTimeColumn('cutoffTime').as('cutoffTime'),
      ])
      .where('supplierId', '=', supplierId)
      .orderBy('weekday')
      .execute();
  }

  async getDefaultCutoffTime(supplierId: string): Promise<string> {
    const { time } = await this.database.query
      .selectFrom('suppliers')
      .select(formatTimeColumn('defaultCutoffTime').as('time'))
      .where('id', '=', supplierId)
      .executeTakeFirstOrThrow();
    return time;
  }

  async replaceWeeklyPattern(
    supplierId: string,
    { defaultCutoffTime, weekdays }: WeeklyPatternInput,
  ): Promise<void> {
    const { query } = this.database;
    await query
      .updateTable('suppliers')
      .set({ defaultCutoffTime })
      .where('id', '=', supplierId)
      .execute();
    await query
      .deleteFrom('deliveryWeekdays')
      .where('supplierId', '=', supplierId)
      .execute();
    if (weekdays.length > 0) {
      await query
        .insertInto('deliveryWeekdays')
        .values(weekdays.map(rule => ({ supplierId, ...rule })))
        .execute();
    }
  }

  findDaysFrom(supplierId: string, startDate: string): Promise<ScheduledDay[]> {
    return this.selectDays(supplierId)
      .where('date', '>=', startDate)
      .orderBy('date')
      .execute();
  }

  findDay(supplierId: string, date: string): Promise<ScheduledDay | undefined> {
    return this.selectDays(supplierId)
      .where('date', '=', date)
      .executeTakeFirst();
  }

  async insertMissingDays(
    supplierId: string,
    days: DeliveryDate[],
  ): Promise<void> {
    const addedAt = this.clock.getNow();
    await this.database.query
      .insertInto('deliveryDays')
      .values(days.map(day => ({ supplierId, addedAt, ...day })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  /** A trigger copies each cut-off to the date's open orders. */
  async upsertDays(
    supplierId: string,
    days: Omit<ScheduledDay, 'orderCount'>[],
  ): Promise<void> {
    if (days.length === 0) {
      return;
    }
    const now = this.clock.getNow();
    await this.database.query
      .insertInto('deliveryDays')
      .values(
        days.map(({ date, open, cutoffAt, isOverride }) => ({
          supplierId,
          date,
          open,
          cutoffAt,
          isOverride,
          addedAt: now,
        })),
      )
      .onConflict(conflict =>
        conflict.columns(['supplierId', 'date']).doUpdateSet(eb => ({
          open: eb.ref('excluded.open'),
          cutoffAt: eb.ref('excluded.cutoffAt'),
          isOverride: eb.ref('excluded.isOverride'),
          orderingClosedAt: sql`case when excluded.cutoff_at <= ${now}
            then least(${now}, coalesce(delivery_days.ordering_closed_at, delivery_days.cutoff_at))
            end`,
        })),
      )
      .execute();
  }

  async deleteDays(supplierId: string, dates: string[]): Promise<void> {
    await this.database.query
      .deleteFrom('deliveryDays')
      .where('supplierId', '=', supplierId)
      .where(sql<boolean>`date = any(${dates}::date[])`)
      .execute();
  }

  private selectDays(
    supplierId: string,
  ): SelectQueryBuilder<DB, 'deliveryDays', ScheduledDay> {
    return this.database.query
      .selectFrom('deliveryDays')
      .select(eb => [
        'date',
        'open',
        'cutoffAt',
        'isOverride',
        eb
          .selectFrom('orders')
          .select(eb.fn.countAll<number>().as('count'))
          .where('orders.supplierId', '=', supplierId)
          .whereRef('deliveryDate', '=', 'deliveryDays.date')
          .where('status', 'in', UNDELIVERED_STATUSES)
          .$asScalar()
          .$notNull()
          .as('orderCount'),
      ])
      .where('supplierId', '=', supplierId);
  }
}
