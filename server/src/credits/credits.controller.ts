import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import type { Page } from '../common/pagination.js';
import { CreditWorkflowService } from './credit-workflow.service.js';
import {
  type AcceptReportRequest,
  acceptReportRequestSchema,
  type CreditableInvoice,
  creditableInvoiceSchema,
  type DeclineReportRequest,
  declineReportRequestSchema,
  type ProblemReport,
  type ProblemReportCount,
  problemReportCountSchema,
  type ProblemReportListQuery,
  problemReportListQuerySchema,
  problemReportPageSchema,
  type ProblemReportRequest,
  problemReportRequestSchema,
  problemReportSchema,
  type ProblemReportSummary,
} from './credits.dto.js';
import { ProblemReportsService } from './problem-reports.service.js';

@Controller()
export class CreditsController {
  constructor(
    private readonly reports: ProblemReportsService,
    private readonly workflow: CreditWorkflowService,
  ) {}

  @Get('orders/:id/creditable-invoice')
  @Endpoint({
    access: ['customer', 'staff'],
    response: creditableInvoiceSchema,
  })
  getCreditableInvoice(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<CreditableInvoice> {
    return this.reports.getCreditableInvoice(actor, id);
  }

  @Post('orders/:id/problem-reports')
  @Endpoint({ access: ['customer', 'staff'], response: problemReportSchema })
  createProblemReport(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: problemReportRequestSchema }) request: ProblemReportRequest,
  ): Promise<ProblemReport> {
    return this.workflow.createReport(actor, id, request);
  }

  @Get('problem-reports')
  @Endpoint({
    access: ['customer', 'staff'],
    response: problemReportPageSchema,
  })
  listProblemReports(
    @CurrentActor() actor: Actor,
    @Query({ schema: problemReportListQuerySchema })
    query: ProblemReportListQuery,
  ): Promise<Page<ProblemReportSummary>> {
    return this.reports.listReports(actor, query);
  }

  @Get('problem-reports/open-count')
  @Endpoint({ access: ['staff'], response: problemReportCountSchema })
  countOpenProblemReports(
    @CurrentActor() actor: Actor,
  ): Promise<ProblemReportCount> {
    return this.reports.countOpenReports(actor);
  }

  @Get('problem-reports/:id')
  @Endpoint({ access: ['customer', 'staff'], response: problemReportSchema })
  getProblemReport(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<ProblemReport> {
    return this.reports.getReport(actor, id);
  }

  @Post('problem-reports/:id/accept')
  @Endpoint({ access: ['staff'], response: problemReportSchema })
  acceptProblemReport(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: acceptReportRequestSchema }) request: AcceptReportRequest,
  ): Promise<ProblemReport> {
    return this.workflow.acceptReport(actor, id, request);
  }

  @Post('problem-reports/:id/decline')
  @Endpoint({ access: ['staff'], response: problemReportSchema })
  declineProblemReport(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: declineReportRequestSchema }) request: DeclineReportRequest,
  ): Promise<ProblemReport> {
    return this.workflow.declineReport(actor, id, request);
  }
}
