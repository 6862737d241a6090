import { Injectable } from '@nestjs/common';
import {
  expressionBuilder,
  type NotNull,
  type SelectQueryBuilder,
  sql,
} from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { getIsoWeekday } from '../common/dates.js';
import { Database } from '../database/database.js';
import type { DB } from '../database/tables.generated.js';
import type { Run, RunDriver, RunOrder, UnassignedOrder } from './runs.dto.js';

export type RunWithStops = Omit<Run, 'revision'>;

/** Reads runs in the shape of the staff responses. */
@Injectable()
export class RunPlanRepository {
  constructor(private readonly database: Database) {}

  selectRunOrders(
    supplierId: string,
  ): SelectQueryBuilder<DB, 'orders' | 'sites' | 'customers', RunOrder> {
    return this.database.query
      .selectFrom('orders')
      .innerJoin('sites', 'sites.id', 'orders.siteId')
      .innerJoin('customers', 'customers.id', 'orders.customerId')
      .select([
        'orders.id',
        'orders.number',
        'orders.status',
        'orders.deliveryDate',
        'orders.lineCount',
        'orders.siteId',
        'customers.name as customerName',
        'sites.name as siteName',
        'sites.postcode',
      ])
      .where('orders.supplierId', '=', supplierId);
  }

  findRuns(
    supplierId: string,
    filter: { id?: string; date?: string },
  ): Promise<RunWithStops[]> {
    const { query } = this.database;
    const { ref } = expressionBuilder<DB, 'runs' | 'runStops'>();
    const order = this.selectRunOrders(supplierId).where(
      'orders.id',
      '=',
      ref('runStops.orderId'),
    );
    const shortages = query
      .selectFrom('orderLines')
      .select(['id as lineId', 'name', 'unit', 'approvedQty', 'deliveredQty'])
      .where('supplierId', '=', supplierId)
      .where('orderId', '=', ref('runStops.orderId'))
      .where(ref('runStops.status'), '=', 'delivered')
      .whereRef('deliveredQty', '<', 'approvedQty')
      .orderBy('position')
      .$narrowType<{ approvedQty: NotNull; deliveredQty: NotNull }>();
    const stops = query
      .selectFrom('runStops')
      .select([
        'id',
        'orderId',
        'status',
        'completedAt',
        'comment',
        'recipientName',
        'signaturePath',
        jsonObjectFrom(order).$notNull().as('order'),
        jsonArrayFrom(shortages).as('shortages'),
      ])
      .where('supplierId', '=', supplierId)
      .where('runId', '=', ref('runs.id'))
      .where('removedAt', 'is', null)
      .orderBy('sequence');
    // An unfinished run whose driver is disabled needs another, so it reads as having none.
    const driver = query
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .where('memberships.id', '=', ref('runs.driverId'))
      .where(sql<boolean>`(memberships.active or runs.status = 'done')`);

    return query
      .selectFrom('runs')
      .select(['id', 'name', 'date', 'status', 'startedAt'])
      .select([
        driver.select('memberships.id').as('driverId'),
        driver.select('displayName').as('driverName'),
        jsonArrayFrom(stops).as('stops'),
      ])
      .where(eb => eb.and({ supplierId, ...filter }))
      .where('removedAt', 'is', null)
      .orderBy('name')
      .execute();
  }

  /**
   * Returns the undelivered orders, due on or before `lastDate`, that have no pending stop. A stop
   * does not count if its run's date passed without a start, unless that date is `lastDate`.
   */
  findUnassignedOrders(
    supplierId: string,
    lastDate: string,
    today: string,
  ): Promise<UnassignedOrder[]> {
    const { ref } = expressionBuilder<DB, 'orders'>();
    const stopComments = this.database.query
      .selectFrom('runStops')
      .select('comment')
      .where('supplierId', '=', supplierId)
      .where('orderId', '=', ref('orders.id'))
      .where('removedAt', 'is', null);
    const skipReason = stopComments
      .where('status', '=', 'skipped')
      .orderBy('completedAt', 'desc')
      .limit(1);
    const pendingStops = stopComments.where('status', '=', 'pending')
      .where(sql<boolean>`not exists (
      select from runs
      where runs.id = run_id and runs.status = 'planned' and date < ${today} and date <> ${lastDate})`);

    return this.selectRunOrders(supplierId)
      .select(skipReason.as('skipReason'))
      .where(sql<boolean>`orders.status in ('open', 'closed', 'approved')`)
      .where('deliveryDate', '<=', lastDate)
      .where(eb => eb.not(eb.exists(pendingStops)))
      .orderBy('sites.postcode')
      .orderBy('orders.number')
      .execute();
  }

  findActiveDrivers(supplierId: string): Promise<RunDriver[]> {
    return this.database.query
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['memberships.id', 'users.displayName as name'])
      .where('supplierId', '=', supplierId)
      .where('role', '=', 'driver')
      .where('memberships.active', '=', true)
      .where('users.active', '=', true)
      .orderBy('name')
      .execute();
  }

  /** Returns the latest date before `date`, on the same weekday, that has a run with stops. */
  async findPreviousPlanDate(
    supplierId: string,
    date: string,
  ): Promise<string | null> {
    const run = await this.database.query
      .selectFrom('runs')
      .innerJoin('runStops', 'runStops.runId', 'runs.id')
      .select('date')
      .where('runs.supplierId', '=', supplierId)
      .where('runStops.supplierId', '=', supplierId)
      .where('runs.removedAt', 'is', null)
      .where('runStops.removedAt', 'is', null)
      .where('date', '<', date)
      .where(sql`extract(isodow from date)`, '=', getIsoWeekday(date))
      .orderBy('date', 'desc')
      .limit(1)
      .executeTakeFirst();
    return run?.date ?? null;
  }
}
