import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { NotFoundError } from '../common/api-error.js';
import { createPage, type Page } from '../common/pagination.js';
import { CreditBalanceService } from './credit-balance.service.js';
import type {
  CreditableInvoice,
  ProblemReport,
  ProblemReportCount,
  ProblemReportListQuery,
  ProblemReportSummary,
} from './credits.dto.js';
import { ProblemReportQueryRepository } from './problem-report-query.repository.js';

@Injectable()
export class ProblemReportsService {
  constructor(
    private readonly queries: ProblemReportQueryRepository,
    private readonly balances: CreditBalanceService,
  ) {}

  async listReports(
    actor: Actor,
    query: ProblemReportListQuery,
  ): Promise<Page<ProblemReportSummary>> {
    const reports = await this.queries.findReports(actor.supplierId, query);
    return createPage(reports, query.limit, report => [
      report.reportedAt,
      report.id,
    ]);
  }

  countOpenReports(actor: Actor): Promise<ProblemReportCount> {
    return this.queries.countOpenReports(actor.supplierId);
  }

  async getReport(
    { supplierId }: Actor,
    reportId: string,
  ): Promise<ProblemReport> {
    const report = await this.queries.findReport(supplierId, reportId);
    if (!report) {
      throw new NotFoundError('Problem report', reportId);
    }
    const { reportedLines } = await this.balances.getBalance(
      supplierId,
      report.orderId,
      reportId,
    );
    return { ...report, lines: reportedLines };
  }

  async getCreditableInvoice(
    { supplierId }: Actor,
    orderId: string,
  ): Promise<CreditableInvoice> {
    const { invoice, lines } = await this.balances.getBalance(
      supplierId,
      orderId,
    );
    return {
      reference: invoice.reference,
      orderNumber: invoice.snapshot.orderNumber,
      lines,
    };
  }
}
