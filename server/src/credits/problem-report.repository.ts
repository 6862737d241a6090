import { Injectable } from '@nestjs/common';
import type { Insertable, Updateable } from 'kysely';
import { Database } from '../database/database.js';
import { toRecordSet } from '../database/record-set.js';
import type { ProblemReports } from '../database/tables.generated.js';
import type { ReportLineRow, ReportRow } from './credit.model.js';
import type {
  AcceptReportRequest,
  ProblemReportRequest,
} from './credits.dto.js';

const NEW_LINE_COLUMNS = [
  'supplierId',
  'customerId',
  'orderId',
  'reportId',
  'productId',
  'reason',
  'reportedQty',
] as const;

@Injectable()
export class ProblemReportRepository {
  constructor(private readonly database: Database) {}

  findByClientId(
    key: Pick<ReportRow, 'supplierId' | 'orderId' | 'clientId'>,
  ): Promise<ReportRow | undefined> {
    return this.database.query
      .selectFrom('problemReports')
      .selectAll()
      .where(eb => eb.and(key))
      .executeTakeFirst();
  }

  lockReport(supplierId: string, id: string): Promise<ReportRow | undefined> {
    return this.database.query
      .selectFrom('problemReports')
      .selectAll()
      .where(eb => eb.and({ supplierId, id }))
      .forNoKeyUpdate()
      .executeTakeFirst();
  }

  /** Returns the lines of all of an order's reports. */
  findOrderReportLines(
    supplierId: string,
    orderId: string,
  ): Promise<ReportLineRow[]> {
    return this.database.query
      .selectFrom('problemReportLines')
      .selectAll()
      .where(eb => eb.and({ supplierId, orderId }))
      .execute();
  }

  insertReport(report: Insertable<ProblemReports>): Promise<ReportRow> {
    return this.database.query
      .insertInto('problemReports')
      .values(report)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async insertLines(
    { id, supplierId, customerId, orderId }: ReportRow,
    lines: ProblemReportRequest['lines'],
  ): Promise<void> {
    const rows = lines.map(line => ({
      ...line,
      supplierId,
      customerId,
      orderId,
      reportId: id,
    }));
    await this.database.query
      .insertInto('problemReportLines')
      .columns(NEW_LINE_COLUMNS)
      .expression(eb =>
        eb
          .selectFrom(toRecordSet('problemReportLines', rows).as('line'))
          .select(NEW_LINE_COLUMNS),
      )
      .execute();
  }

  async updateReport(
    { id, supplierId }: ReportRow,
    changes: Updateable<ProblemReports>,
  ): Promise<void> {
    await this.database.query
      .updateTable('problemReports')
      .set(changes)
      .where(eb => eb.and({ supplierId, id }))
      .execute();
  }

  /** Sets acceptedQty on every line of the report, to 0 on those that are not in `lines`. */
  async updateAcceptedQuantities(
    { id, supplierId, orderId }: ReportRow,
    lines: AcceptReportRequest['lines'],
  ): Promise<void> {
    const rows = lines.map(({ productId, acceptedQty }) => ({
      productId,
      acceptedQty,
    }));
    await this.database.query
      .updateTable('problemReportLines')
      .set(eb => ({
        acceptedQty: eb.fn.coalesce(
          eb
            .selectFrom(toRecordSet('problemReportLines', rows).as('accepted'))
            .select('accepted.acceptedQty')
            .whereRef(
              'accepted.productId',
              '=',
              'problemReportLines.productId',
            ),
          eb.lit(0),
        ),
      }))
      .where(eb => eb.and({ supplierId, orderId, reportId: id }))
      .execute();
  }
}
