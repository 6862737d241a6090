import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint } from '../common/decorators.js';
import {
  type DateRange,
  dateRangeSchema,
  type SalesReport,
  salesReportSchema,
  type XeroExportQuery,
  xeroExportQuerySchema,
} from './reports.dto.js';
import { ReportsService } from './reports.service.js';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Get('sales')
  @Endpoint({ access: ['staff'], response: salesReportSchema })
  getSalesReport(
    @CurrentActor() actor: Actor,
    @Query({ schema: dateRangeSchema }) range: DateRange,
  ): Promise<SalesReport> {
    return this.reports.getSalesReport(actor, range);
  }

  @Get('xero')
  @Endpoint({ access: ['staff'], contentType: 'text/csv' })
  exportXeroFile(
    @CurrentActor() actor: Actor,
    @Query({ schema: xeroExportQuerySchema }) query: XeroExportQuery,
  ): Promise<StreamableFile> {
    return this.reports.exportXeroFile(actor, query);
  }
}
