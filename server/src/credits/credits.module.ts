import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { CreditBalanceService } from './credit-balance.service.js';
import { CreditWorkflowService } from './credit-workflow.service.js';
import { CreditsController } from './credits.controller.js';
import { ProblemReportQueryRepository } from './problem-report-query.repository.js';
import { ProblemReportRepository } from './problem-report.repository.js';
import { ProblemReportsService } from './problem-reports.service.js';

@Module({
  imports: [DocumentsModule, OrdersModule],
  controllers: [CreditsController],
  providers: [
    CreditBalanceService,
    CreditWorkflowService,
    ProblemReportQueryRepository,
    ProblemReportRepository,
    ProblemReportsService,
  ],
})
export class CreditsModule {}
