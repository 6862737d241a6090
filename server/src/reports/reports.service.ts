import { Injectable, StreamableFile } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { addDays } from '../common/dates.js';
import type { DateRange, SalesReport, XeroExportQuery } from './reports.dto.js';
import { ReportsRepository, type SalesTotals } from './reports.repository.js';
import { createXeroCsv, XERO_FILE_DOCUMENT_COUNT } from './xero-csv.js';

@Injectable()
export class ReportsService {
  constructor(private readonly reports: ReportsRepository) {}

  async getSalesReport(
    { supplierId }: Actor,
    range: DateRange,
  ): Promise<SalesReport> {
    const dailyTotals = await this.reports.findDailyTotals(supplierId, range);
    const netMinorByDate = new Map(
      dailyTotals.map(day => [day.date, day.netMinor]),
    );
    const totals = sumTotals(dailyTotals);
    return {
      ...totals,
      days: listDates(range).map(date => ({
        date,
        netMinor: netMinorByDate.get(date) ?? 0,
      })),
      topProducts: await this.reports.findTopProducts(supplierId, range),
      topCustomers: await this.reports.findTopCustomers(supplierId, range),
      xeroFileCount: Math.ceil(
        (totals.invoiceCount + totals.creditNoteCount) /
          XERO_FILE_DOCUMENT_COUNT,
      ),
    };
  }

  async exportXeroFile(
    { supplierId }: Actor,
    { accountCode, fileNumber, ...range }: XeroExportQuery,
  ): Promise<StreamableFile> {
    const documents = await this.reports.findExportedDocuments(
      supplierId,
      range,
      fileNumber,
    );
    return new StreamableFile(
      Buffer.from(createXeroCsv(documents, accountCode)),
      {
        type: 'text/csv; charset=utf-8',
        disposition: `attachment; filename="xero-${range.startDate}-to-${range.endDate}-${fileNumber}.csv"`,
      },
    );
  }
}

function listDates({ startDate, endDate }: DateRange): string[] {
  const dates = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

function sumTotals(rows: SalesTotals[]): SalesTotals {
  const sumColumn = (column: keyof SalesTotals): number =>
    rows.reduce((sum, row) => sum + row[column], 0);
  return {
    invoiceCount: sumColumn('invoiceCount'),
    creditNoteCount: sumColumn('creditNoteCount'),
    netMinor: sumColumn('netMinor'),
    vatMinor: sumColumn('vatMinor'),
    creditedNetMinor: sumColumn('creditedNetMinor'),
  };
}
