import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import { parseCursor } from '../common/pagination.js';
import { idSchema } from '../common/schemas.js';
import { Database } from '../database/database.js';
import type {
  ProblemReport,
  ProblemReportCount,
  ProblemReportListQuery,
} from './credits.dto.js';

type ReportWithoutLines = Omit<ProblemReport, 'lines'>;

const sortKeySchema = z.tuple([z.iso.datetime().startsWith('20'), idSchema]);

/** Reads problem reports in the shape of the API's responses. */
@Injectable()
export class ProblemReportQueryRepository {
  constructor(private readonly database: Database) {}

  /** Returns up to `limit + 1` reports. */
  findReports(
    supplierId: string,
    { filter, orderId, cursor, limit }: ProblemReportListQuery,
  ): Promise<ReportWithoutLines[]> {
    const isOldestFirst = filter === 'open';
    const direction = isOldestFirst ? 'asc' : 'desc';
    let query = this.selectReports(supplierId).where(eb =>
      eb.and({ 'report.orderId': orderId }),
    );
    if (filter !== 'all') {
      query = query.where(
        'report.resolvedAt',
        filter === 'open' ? 'is' : 'is not',
        null,
      );
    }
    if (cursor) {
      const [reportedAt, id] = parseCursor(cursor, sortKeySchema);
      query = query.where(eb =>
        eb(
          eb.refTuple('report.reportedAt', 'report.id'),
          isOldestFirst ? '>' : '<',
          eb.tuple(reportedAt, id),
        ),
      );
    }
    return query
      .orderBy('report.reportedAt', direction)
      .orderBy('report.id', direction)
      .limit(limit + 1)
      .execute();
  }

  findReport(
    supplierId: string,
    reportId: string,
  ): Promise<ReportWithoutLines | undefined> {
    return this.selectReports(supplierId)
      .where('report.id', '=', reportId)
      .executeTakeFirst();
  }

  countOpenReports(supplierId: string): Promise<ProblemReportCount> {
    return this.database.query
      .selectFrom('problemReports')
      .select(eb => eb.fn.countAll<number>().as('count'))
      .where('supplierId', '=', supplierId)
      .where('resolvedAt', 'is', null)
      .executeTakeFirstOrThrow();
  }

  private selectReports(supplierId: string) {
    return this.database.query
      .selectFrom('problemReports as report')
      .crossJoinLateral(eb =>
        eb
          .selectFrom('orders')
          .innerJoin('customers', 'customers.id', 'orders.customerId')
          .innerJoin('sites', 'sites.id', 'orders.siteId')
          .select([
            'orders.number as orderNumber',
            'orders.deliveryDate',
            'customers.name as customerName',
            'sites.name as siteName',
          ])
          .whereRef('orders.id', '=', 'report.orderId')
          // Without the limit, the planner joins all of a supplier's reports to find one page.
          .limit(sql.lit(1))
          .as('reportedOrder'),
      )
      .selectAll('reportedOrder')
      .select(eb => [
        'report.id',
        'report.status',
        'report.isRaisedByStaff',
        'report.reportedAt',
        'report.note',
        'report.response',
        'report.resolvedAt',
        'report.orderId',
        sql<string[]>`array(
          select name
          from problem_report_lines join order_lines using (supplier_id, order_id, product_id)
          where (supplier_id, order_id, report_id) = (report.supplier_id, report.order_id, report.id)
          order by position)`.as('productNames'),
        jsonObjectFrom(
          eb
            .selectFrom('documents')
            .select([
              'documents.id',
              'documents.reference',
              sql<number>`documents.net_minor + documents.vat_minor`.as(
                'totalMinor',
              ),
            ])
            .whereRef('documents.id', '=', 'report.creditNoteId'),
        ).as('creditNote'),
      ])
      .where('report.supplierId', '=', supplierId);
  }
}
