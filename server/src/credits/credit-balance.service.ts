import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import { NotFoundError } from '../common/api-error.js';
import type { DocumentLine, Invoice } from '../documents/document.model.js';
import { DocumentRepository } from '../documents/document.repository.js';
import {
  type LineWithPhoto,
  OrderQueryRepository,
} from '../orders/order-query.repository.js';
import type {
  LineBalance,
  ReportedLine,
  ReportLineRow,
} from './credit.model.js';
import { ProblemReportRepository } from './problem-report.repository.js';

interface InvoiceBalance {
  invoice: Invoice;
  lines: LineBalance[];
  /** The lines of the report that was asked for, if any. */
  reportedLines: ReportedLine[];
}

/** Works out what is left to credit on an invoice. An open report reserves its quantities. */
@Injectable()
export class CreditBalanceService {
  constructor(
    private readonly documents: DocumentRepository,
    private readonly orders: OrderQueryRepository,
    private readonly reports: ProblemReportRepository,
  ) {}

  /** With `reportId`, the balances leave out that report's own quantities. */
  async getBalance(
    supplierId: string,
    orderId: string,
    reportId?: string,
  ): Promise<InvoiceBalance> {
    const [invoice] = await this.documents.findOrderDocuments(
      supplierId,
      [orderId],
      'invoice',
    );
    if (!invoice) {
      throw new NotFoundError('Invoiced order', orderId);
    }
    const orderLines = await this.orders.findLines(supplierId, orderId);
    const reportLinesByProductId = Map.groupBy(
      await this.reports.findOrderReportLines(supplierId, orderId),
      line => line.productId,
    );
    const invoiceLineByProductId = new Map(
      invoice.lines.map(line => [line.productId, line]),
    );

    const balance: InvoiceBalance = { invoice, lines: [], reportedLines: [] };
    for (const orderLine of orderLines) {
      const invoiceLine = invoiceLineByProductId.get(orderLine.productId);
      if (!invoiceLine) {
        continue;
      }
      const reportLines = reportLinesByProductId.get(orderLine.productId) ?? [];
      const ownLine = reportLines.find(line => line.reportId === reportId);
      const otherLines = reportLines.filter(line => line !== ownLine);
      const lineBalance = calculateLineBalance(
        orderLine,
        invoiceLine,
        otherLines,
      );
      balance.lines.push(lineBalance);
      if (ownLine) {
        balance.reportedLines.push({ ...lineBalance, ...ownLine });
      }
    }
    return balance;
  }
}

function calculateLineBalance(
  orderLine: LineWithPhoto,
  invoiceLine: DocumentLine,
  reportLines: ReportLineRow[],
): LineBalance {
  const creditedQty = sumQuantities(
    reportLines.map(line => line.acceptedQty ?? 0),
  );
  const pendingQty = sumQuantities(
    reportLines
      .filter(line => line.acceptedQty === null)
      .map(line => line.reportedQty),
  );
  return {
    ...orderLine,
    invoiceLine,
    vatRate: invoiceLine.vatRate,
    invoicedQty: invoiceLine.quantity,
    creditedQty,
    pendingQty,
    availableQty: sumQuantities([
      invoiceLine.quantity,
      -creditedQty,
      -pendingQty,
    ]),
  };
}

function sumQuantities(quantities: number[]): number {
  return quantities
    .reduce((sum, quantity) => sum.plus(quantity), Big(0))
    .toNumber();
}
