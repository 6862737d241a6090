import { Injectable } from '@nestjs/common';
import { expressionBuilder, type NotNull, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Actor } from '../common/actor.js';
import { Database } from '../database/database.js';
import type { DB } from '../database/tables.generated.js';
import { linePhotoColumn } from '../orders/line-photo.js';
import type { DriverRun } from './deliveries.dto.js';

/** The queries that run under the driver role. */
@Injectable()
export class DriverRunRepository {
  constructor(private readonly database: Database) {}

  async wasDriverOfStop(stopId: string): Promise<boolean> {
    const { wasDriver } = await this.database.query
      .selectNoFrom(sql<boolean>`was_driver_of_stop(${stopId})`.as('wasDriver'))
      .executeTakeFirstOrThrow();
    return wasDriver;
  }

  /** Returns the driver's runs of `today`, after any still in progress from an earlier date. */
  findCurrentRuns(
    { supplierId, membershipId }: Actor,
    today: string,
  ): Promise<DriverRun[]> {
    const { query } = this.database;
    const { ref } = expressionBuilder<DB, 'runs' | 'runStops'>();
    const isApproved = sql<boolean>`orders.status in ('approved', 'out_for_delivery', 'delivered')`;
    const site = query
      .selectFrom('sites')
      .innerJoin('customers', 'customers.id', 'sites.customerId')
      .select([
        'sites.name',
        'customers.name as customerName',
        'addressLines',
        'postcode',
        'lat',
        'lng',
        'deliveryInstructions',
        sql<string>`coalesce(nullif(phone, ''), contact_phone)`.as('phone'),
      ])
      .where('sites.id', '=', ref('runStops.siteId'));
    const lines = query
      .selectFrom('orderLines')
      .select([
        'id',
        'name',
        'unit',
        'packSize',
        'categoryIcon',
        linePhotoColumn,
        'soldByWeight',
        'approvedQty',
        'actualWeightKg',
        'deliveredQty',
      ])
      .where('supplierId', '=', supplierId)
      .where('orderId', '=', ref('runStops.orderId'))
      .where('approvedQty', '>', 0)
      .where(isApproved)
      .orderBy('position')
      .$narrowType<{ approvedQty: NotNull }>();
    const conflict = query
      .selectFrom('deliveryReports')
      .select([
        'clientId',
        sql<boolean>`resolution is not null`.as('isSettled'),
      ])
      .where('supplierId', '=', supplierId)
      .where('stopId', '=', ref('runStops.id'))
      .where('reporterId', '=', membershipId)
      .where('conflictReason', 'is not', null)
      .orderBy('receivedAt', 'desc')
      .limit(1);
    const stops = query
      .selectFrom('runStops')
      .innerJoin('orders', 'orders.id', 'runStops.orderId')
      .select([
        'runStops.id',
        'runStops.status',
        'completedAt',
        'comment',
        'recipientName',
        'signaturePath',
        'orders.number as orderNumber',
        'orders.note as orderNote',
        isApproved.as('isApproved'),
        jsonObjectFrom(site).$notNull().as('site'),
        jsonArrayFrom(lines).as('lines'),
        jsonObjectFrom(conflict).as('conflict'),
      ])
      .where('runStops.supplierId', '=', supplierId)
      .where('runId', '=', ref('runs.id'))
      .where('removedAt', 'is', null)
      .orderBy('sequence');

    return query
      .selectFrom('runs')
      .select(['id', 'name', 'date', 'status', 'startedAt'])
      .select(jsonArrayFrom(stops).as('stops'))
      .where('supplierId', '=', supplierId)
      .where('driverId', '=', membershipId)
      .where('removedAt', 'is', null)
      .where('date', '<=', today)
      .where(eb => eb.or({ date: today, status: 'in_progress' }))
      .orderBy('date')
      .orderBy('name')
      .execute();
  }
}
