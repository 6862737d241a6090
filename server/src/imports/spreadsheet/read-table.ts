import { isDeepStrictEqual } from 'node:util';
import { ApiError, ValidationError } from '../../common/api-error.js';
import { MAX_NAME_LENGTH } from '../../common/limits.js';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../import-limits.js';
import type { ImportColumn, ImportFile } from '../imports.dto.js';
import { TooManyRowsError } from './file-errors.js';
import { findMaxBy, type HeaderMatcher } from './header-matcher.js';
import { readCsv } from './read-csv.js';
import { readXlsx, type Sheet } from './read-xlsx.js';
import type { SheetRow } from './sheet-row.js';
import { isZipArchive } from './zip-archive.js';

const SAMPLE_COUNT = 3;

/** The data of a sheet, without the title rows above its header. */
export interface Table {
  header?: SheetRow;
  rows: SheetRow[];
}

/** Bounds the text of a cell that a response quotes. */
export function truncateCell(text: string): string {
  return text.slice(0, MAX_NAME_LENGTH).toWellFormed();
}

async function readSheets(
  content: Buffer,
  matcher: HeaderMatcher,
): Promise<Sheet[]> {
  const sheets = isZipArchive(content)
    ? await readXlsx(content)
    : [{ name: '', rows: readCsv(content, matcher) }];
  const sheetsWithRows = sheets.filter(sheet => sheet.rows.length > 0);
  if (sheetsWithRows.length === 0) {
    throw new ApiError('FILE_UNREADABLE', 'File has no rows');
  }
  return sheetsWithRows;
}

function extractTable(sheet: Sheet, matcher: HeaderMatcher): Table {
  const header = matcher.findHeader(sheet.rows);
  // A sheet that is laid out for printing repeats its header on each page.
  const rows = header
    ? sheet.rows.filter(
        row =>
          row.rowNumber > header.rowNumber &&
          !isDeepStrictEqual(row.cells, header.cells),
      )
    : sheet.rows;
  if (rows.length > MAX_ROW_COUNT) {
    throw new TooManyRowsError();
  }
  return { header, rows };
}

function describeColumns(
  { header, rows }: Table,
  matcher: HeaderMatcher,
): ImportColumn[] {
  const headings = header?.cells ?? [];
  const fieldByColumnIndex = matcher.matchFields(headings);
  const widestRowLength = rows.reduce(
    (max, row) => Math.max(max, row.cells.length),
    headings.length,
  );
  const length = Math.min(widestRowLength, MAX_COLUMN_COUNT);
  const columns = Array.from({ length }, (_, index) => ({
    index,
    heading: truncateCell(headings[index] ?? ''),
    samples: rows
      .filter(row => row.cells[index])
      .slice(0, SAMPLE_COUNT)
      .map(row => truncateCell(row.cells[index])),
    proposedField: fieldByColumnIndex.get(index),
  }));
  return columns.filter(column => column.heading || column.samples.length > 0);
}

export async function readTable(
  content: Buffer,
  matcher: HeaderMatcher,
  sheetName?: string,
): Promise<{ table: Table; description: Omit<ImportFile, 'id'> }> {
  const sheets = await readSheets(content, matcher);
  const sheet = sheetName
    ? sheets.find(({ name }) => name === sheetName)
    : findMaxBy(sheets, ({ rows }) => matcher.countHeadings(rows));
  if (!sheet) {
    throw ValidationError.forField('sheetName', 'Expected a sheet with rows');
  }
  const table = extractTable(sheet, matcher);
  const description = {
    sheetName: sheet.name,
    sheetNames: sheets.map(({ name }) => name),
    headerRowNumber: table.header?.rowNumber ?? null,
    rowCount: table.rows.length,
    columns: describeColumns(table, matcher),
  };
  return { table, description };
}
