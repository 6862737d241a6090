// Runs in BulkTaskRunner's worker threads.
import 'zod/compile';
import { ApiError, type ErrorResponse } from '../common/api-error.js';
import { parseTuples, serializeTuples } from '../common/json-tuples.js';
import {
  type ChangedTable,
  COLUMNS_BY_TABLE,
  type ImportRecords,
  type ImportTable,
  type StoredTable,
} from './import-records.js';
import type {
  ImportFile,
  ImportKind,
  ImportMapping,
  ImportReport,
  ImportUpload,
} from './imports.dto.js';
import { CUSTOMER_FIELDS } from './planning/customer-fields.js';
import { CustomerPlanner } from './planning/customer-planner.js';
import { mapRows, planRows } from './planning/import-report.js';
import { PRODUCT_FIELDS } from './planning/product-fields.js';
import { ProductPlanner } from './planning/product-planner.js';
import { formatPriceListCsv } from './price-list-csv.js';
import { HeaderMatcher } from './spreadsheet/header-matcher.js';
import { readTable } from './spreadsheet/read-table.js';

const FIELDS_BY_KIND = { products: PRODUCT_FIELDS, customers: CUSTOMER_FIELDS };
const PLANNER_BY_KIND = {
  products: ProductPlanner,
  customers: CustomerPlanner,
};

export interface ParsedFile {
  tableJson: string;
  description: Omit<ImportFile, 'id'>;
}

/** An error is returned, because one that is thrown across threads loses its class. */
export type ParseResult = ParsedFile | { error: ErrorResponse };

export interface PlanRequest {
  kind: ImportKind;
  tableJson: string;
  mapping: ImportMapping;
  storedTables: StoredTable[];
}

export interface ImportPlan {
  report: ImportReport;
  /** In the order that foreign keys allow. */
  changedTables: ChangedTable[];
}

function parseTables(tables: StoredTable[]): ImportRecords<ImportKind> {
  const entries = tables.map(({ table, jsonTuples }) => [
    table,
    parseTuples<Record<string, unknown>>(jsonTuples, COLUMNS_BY_TABLE[table]),
  ]);
  return Object.fromEntries(entries);
}

export async function parseFile({
  kind,
  contentBase64,
  sheetName,
}: ImportUpload): Promise<ParseResult> {
  try {
    const { table, description } = await readTable(
      Buffer.from(contentBase64, 'base64'),
      new HeaderMatcher(FIELDS_BY_KIND[kind]),
      sheetName,
    );
    return { tableJson: JSON.stringify(table), description };
  } catch (error) {
    if (error instanceof ApiError) {
      return { error: error.toResponse() };
    }
    throw error;
  }
}

function runPlanner({ kind, tableJson, mapping, storedTables }: PlanRequest) {
  const stored = parseTables(storedTables);
  const rows = mapRows(JSON.parse(tableJson), mapping);
  const planner = new PLANNER_BY_KIND[kind](rows, mapping, stored);
  const report = planRows(rows, planner);
  return { report, changedRecords: planner.getChangedRecords() };
}

export function previewImport(request: PlanRequest): ImportReport {
  return runPlanner(request).report;
}

export function planImport(request: PlanRequest): ImportPlan {
  const { report, changedRecords } = runPlanner(request);
  const changedTables = Object.entries<Record<string, unknown>[]>(
    changedRecords,
  ).map(([table, records]) => ({
    table: table as ImportTable,
    json: serializeTuples(records, COLUMNS_BY_TABLE[table as ImportTable]),
  }));
  return { report, changedTables };
}

export function exportPriceList(storedTables: StoredTable[]): string {
  return formatPriceListCsv(parseTables(storedTables));
}
