import { Injectable } from '@nestjs/common';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { categoryIconColumn } from '../categories/category-icon.js';
import { Database } from '../database/database.js';
import type { DB } from '../database/tables.generated.js';
import { DOCUMENT_LINE_COLUMNS } from '../documents/document.model.js';
import type { CustomerSales, DateRange, ProductSales } from './reports.dto.js';
import { type ExportedDocument, XERO_FILE_DOCUMENT_COUNT } from './xero-csv.js';

const RANKING_LENGTH = 10;

export interface SalesTotals {
  invoiceCount: number;
  creditNoteCount: number;
  netMinor: number;
  vatMinor: number;
  creditedNetMinor: number;
}

const netSales = sql<number>`sum(net_minor)`.as('netMinor');
const issueOrder = sql`created_at, kind, number`;

/** Credit notes store negative amounts, so every sum here is net of them. */
@Injectable()
export class ReportsRepository {
  constructor(private readonly database: Database) {}

  /** Returns a row for each date on which a document was issued. */
  findDailyTotals(
    supplierId: string,
    range: DateRange,
  ): Promise<(SalesTotals & { date: string })[]> {
    return this.selectDocuments(supplierId, range)
      .select([
        'issueDate as date',
        netSales,
        sql<number>`sum(vat_minor)`.as('vatMinor'),
        sql<number>`count(*) filter (where kind = 'invoice')`.as(
          'invoiceCount',
        ),
        sql<number>`count(*) filter (where kind = 'credit_note')`.as(
          'creditNoteCount',
        ),
        sql<number>`coalesce(sum(net_minor) filter (where kind = 'credit_note'), 0)`.as(
          'creditedNetMinor',
        ),
      ])
      .groupBy('issueDate')
      .execute();
  }

  findTopCustomers(
    supplierId: string,
    range: DateRange,
  ): Promise<CustomerSales[]> {
    const sales = this.selectDocuments(supplierId, range)
      .select(['customerId', netSales])
      .groupBy('customerId');
    return this.database.query
      .selectFrom(sales.as('sales'))
      .innerJoin('customers', 'customers.id', 'sales.customerId')
      .select(['id', 'name', 'netMinor'])
      .where('supplierId', '=', supplierId)
      .orderBy('netMinor', 'desc')
      .orderBy('name')
      .limit(RANKING_LENGTH)
      .execute();
  }

  findTopProducts(
    supplierId: string,
    { startDate, endDate }: DateRange,
  ): Promise<ProductSales[]> {
    const { query } = this.database;
    const sales = query
      .selectFrom('documentLines')
      .select(['productId', netSales])
      .where('supplierId', '=', supplierId)
      .where(eb => eb.between('issueDate', startDate, endDate))
      .groupBy('productId');
    return query
      .selectFrom(sales.as('sales'))
      .innerJoin('products', 'products.id', 'sales.productId')
      .leftJoin('categories', 'categories.id', 'products.categoryId')
      .select([
        'products.id',
        'products.name',
        'photoStoragePath',
        'netMinor',
        categoryIconColumn,
      ])
      .where('products.supplierId', '=', supplierId)
      .orderBy('netMinor', 'desc')
      .orderBy('products.name')
      .limit(RANKING_LENGTH)
      .execute();
  }

  /** In order of issue, so a document issued later never moves another to a different file. */
  findExportedDocuments(
    supplierId: string,
    range: DateRange,
    fileNumber: number,
  ): Promise<ExportedDocument[]> {
    const documents = this.selectDocuments(supplierId, range)
      .select([
        'id',
        'kind',
        'number',
        'createdAt',
        'reference',
        'issueDate',
        'dueDate',
        'snapshot',
      ])
      .orderBy(issueOrder)
      .limit(XERO_FILE_DOCUMENT_COUNT)
      .offset((fileNumber - 1) * XERO_FILE_DOCUMENT_COUNT);
    return this.database.query
      .selectFrom(documents.as('document'))
      .select(eb => [
        'reference',
        'issueDate',
        'dueDate',
        sql<ExportedDocument['snapshot']>`snapshot`.as('snapshot'),
        jsonArrayFrom(
          eb
            .selectFrom('documentLines')
            .select(DOCUMENT_LINE_COLUMNS)
            .where('documentLines.supplierId', '=', supplierId)
            .whereRef('documentId', '=', 'document.id')
            .orderBy('position'),
        ).as('lines'),
      ])
      .orderBy(issueOrder)
      .$narrowType<{ dueDate: NotNull }>()
      .execute();
  }

  /** Selects invoices and credit notes: only delivery notes have no number. */
  private selectDocuments(
    supplierId: string,
    { startDate, endDate }: DateRange,
  ): SelectQueryBuilder<DB, 'documents', object> {
    return this.database.query
      .selectFrom('documents')
      .where('supplierId', '=', supplierId)
      .where('number', 'is not', null)
      .where(eb => eb.between('issueDate', startDate, endDate));
  }
}
