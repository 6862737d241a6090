import { Injectable } from '@nestjs/common';
import {
  expressionBuilder,
  type NotNull,
  type Selectable,
  type Updateable,
} from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { Database } from '../database/database.js';
import type { DB, DeliveryReports } from '../database/tables.generated.js';
import type { OrderRow } from '../orders/order.model.js';
import { RunPlanRepository } from '../runs/run-plan.repository.js';
import type {
  DeliveryConflict,
  ReportedLine,
  ReportResult,
} from './deliveries.dto.js';
import type { DeliveryReport } from './delivery-report.js';

type ReportedLines = { lines: ReportedLine[] };
export type ReportRow = Omit<Selectable<DeliveryReports>, 'lines'> &
  ReportedLines;
type NewReport = DeliveryReport &
  Pick<ReportRow, 'supplierId' | 'stopId' | 'reporterId' | 'conflictReason'>;
type ConflictRow = Omit<DeliveryConflict, 'lines' | 'canAccept'> &
  ReportedLines;

@Injectable()
export class DeliveryReportRepository {
  constructor(
    private readonly database: Database,
    private readonly plans: RunPlanRepository,
  ) {}

  findResult(
    supplierId: string,
    clientId: string,
  ): Promise<ReportResult | undefined> {
    return this.database.query
      .selectFrom('deliveryReports')
      .select('conflictReason')
      .where(eb => eb.and({ supplierId, clientId }))
      .executeTakeFirst();
  }

  async wasOrderReopened({ supplierId, id }: OrderRow): Promise<boolean> {
    const event = await this.database.query
      .selectFrom('orderEvents')
      .select('id')
      .where(eb => eb.and({ supplierId, orderId: id, kind: 'reopened' }))
      .executeTakeFirst();
    return event !== undefined;
  }

  async insertReport(report: NewReport): Promise<void> {
    await this.database.query
      .insertInto('deliveryReports')
      .values({ ...report, lines: JSON.stringify(report.lines) })
      .execute();
  }

  async updateReport(
    id: string,
    changes: Updateable<DeliveryReports>,
  ): Promise<void> {
    await this.database.query
      .updateTable('deliveryReports')
      .set(changes)
      .where('id', '=', id)
      .execute();
  }

  lockConflict(supplierId: string, id: string): Promise<ReportRow | undefined> {
    return this.database.query
      .selectFrom('deliveryReports')
      .selectAll()
      .where(eb => eb.and({ supplierId, id }))
      .where('conflictReason', 'is not', null)
      .forNoKeyUpdate()
      .$narrowType<ReportedLines>()
      .executeTakeFirst();
  }

  findOpenConflicts(supplierId: string): Promise<ConflictRow[]> {
    const { ref } = expressionBuilder<DB, 'runStops'>();
    const order = this.plans
      .selectRunOrders(supplierId)
      .where('orders.id', '=', ref('runStops.orderId'));
    return this.database.query
      .selectFrom('deliveryReports as report')
      .innerJoin('runStops', 'runStops.id', 'report.stopId')
      .innerJoin('runs', 'runs.id', 'runStops.runId')
      .innerJoin('memberships', 'memberships.id', 'report.reporterId')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select([
        'report.id',
        'report.conflictReason as reason',
        'report.status',
        'report.completedAt',
        'report.comment',
        'report.recipientName',
        'report.signaturePath',
        'report.lines',
        'runs.name as runName',
        'users.displayName as reporterName',
        jsonObjectFrom(order).$notNull().as('order'),
      ])
      .where('report.supplierId', '=', supplierId)
      .where('report.conflictReason', 'is not', null)
      .where('report.resolution', 'is', null)
      .orderBy('report.receivedAt')
      .$narrowType<ReportedLines & { reason: NotNull }>()
      .execute();
  }
}
