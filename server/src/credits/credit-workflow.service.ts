import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import {
  ApiError,
  NotFoundError,
  ValidationError,
} from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { DocumentIssuer } from '../documents/document-issuer.js';
import type { OrderRow } from '../orders/order.model.js';
import { OrderRepository } from '../orders/order.repository.js';
import { CreditBalanceService } from './credit-balance.service.js';
import { assertCreditable, createCreditNoteLine } from './credit-lines.js';
import type { ReportRow } from './credit.model.js';
import type {
  AcceptReportRequest,
  DeclineReportRequest,
  ProblemReport,
  ProblemReportRequest,
} from './credits.dto.js';
import { ProblemReportRepository } from './problem-report.repository.js';
import { ProblemReportsService } from './problem-reports.service.js';

/** Creates and resolves problem reports. Each write locks the order, so balances cannot race. */
@Injectable()
export class CreditWorkflowService {
  constructor(
    private readonly reports: ProblemReportRepository,
    private readonly reportsService: ProblemReportsService,
    private readonly balances: CreditBalanceService,
    private readonly issuer: DocumentIssuer,
    private readonly orders: OrderRepository,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** A customer's report waits for staff. One that staff create is credited at once. */
  async createReport(
    actor: Actor,
    orderId: string,
    request: ProblemReportRequest,
  ): Promise<ProblemReport> {
    const { supplierId } = actor;
    const { clientId, note, lines } = request;
    const { customerId } = await this.lockOrder(actor, orderId);
    const existingReport = await this.reports.findByClientId({
      supplierId,
      orderId,
      clientId,
    });
    if (existingReport) {
      return this.reportsService.getReport(actor, existingReport.id);
    }

    const balance = await this.balances.getBalance(supplierId, orderId);
    assertCreditable(
      balance.lines,
      new Map(lines.map(line => [line.productId, line.reportedQty])),
    );
    const isRaisedByStaff = actor.role === 'staff';
    const report = await this.reports.insertReport({
      supplierId,
      customerId,
      orderId,
      clientId,
      isRaisedByStaff,
      note: isRaisedByStaff ? '' : note,
      reportedBy: actor.userId,
      reportedAt: this.clock.getNow(),
    });
    await this.reports.insertLines(report, lines);
    return isRaisedByStaff
      ? this.acceptReport(actor, report.id, { response: note, lines: [] })
      : this.reportsService.getReport(actor, report.id);
  }

  async acceptReport(
    actor: Actor,
    reportId: string,
    { response, lines }: AcceptReportRequest,
  ): Promise<ProblemReport> {
    const report = await this.lockOpenReport(actor, reportId);
    const { invoice, reportedLines } = await this.balances.getBalance(
      actor.supplierId,
      report.orderId,
      reportId,
    );
    const changedQuantities = new Map(
      lines.map(line => [line.productId, line.acceptedQty]),
    );
    assertCreditable(reportedLines, changedQuantities);
    const acceptedLines = reportedLines
      .map(line => ({
        ...line,
        acceptedQty: changedQuantities.get(line.productId) ?? line.reportedQty,
      }))
      .filter(line => line.acceptedQty > 0);
    if (acceptedLines.length === 0) {
      throw ValidationError.forField(
        'lines',
        'Expected an acceptedQty above 0; decline the report instead',
      );
    }

    const creditNote = await this.issuer.issueCreditNote(
      actor,
      invoice,
      acceptedLines.map(createCreditNoteLine),
      response,
    );
    await this.reports.updateAcceptedQuantities(report, acceptedLines);
    return this.resolveReport(actor, report, {
      status: 'accepted',
      response,
      creditNoteId: creditNote.id,
    });
  }

  async declineReport(
    actor: Actor,
    reportId: string,
    { response }: DeclineReportRequest,
  ): Promise<ProblemReport> {
    const report = await this.lockOpenReport(actor, reportId);
    await this.reports.updateAcceptedQuantities(report, []);
    return this.resolveReport(actor, report, {
      status: 'declined',
      response,
      creditNoteId: null,
    });
  }

  private async resolveReport(
    actor: Actor,
    report: ReportRow,
    outcome: Pick<ReportRow, 'status' | 'response' | 'creditNoteId'>,
  ): Promise<ProblemReport> {
    await this.reports.updateReport(report, {
      ...outcome,
      resolvedBy: actor.userId,
      resolvedAt: this.clock.getNow(),
    });
    return this.reportsService.getReport(actor, report.id);
  }

  private async lockOrder(
    { supplierId }: Actor,
    orderId: string,
  ): Promise<OrderRow> {
    const order = await this.orders.findOrder(supplierId, orderId);
    if (!order) {
      throw new NotFoundError('Order', orderId);
    }
    // The customer role can lock only open orders.
    await this.database.elevateToSystem(() =>
      this.orders.lockOrders(supplierId, [orderId]),
    );
    return order;
  }

  private async lockOpenReport(
    { supplierId }: Actor,
    reportId: string,
  ): Promise<ReportRow> {
    const report = await this.reports.lockReport(supplierId, reportId);
    if (!report) {
      throw new NotFoundError('Problem report', reportId);
    }
    if (report.status !== 'open') {
      throw new ApiError(
        'ALREADY_RESOLVED',
        `Problem report is not open: id=${reportId} status=${report.status}`,
      );
    }
    await this.orders.lockOrders(supplierId, [report.orderId]);
    return report;
  }
}
