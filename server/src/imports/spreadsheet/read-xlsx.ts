import {
  type Cell,
  formatValue,
  readXlsx as parseXlsx,
  type Workbook,
} from 'hucre';
import { ApiError } from '../../common/api-error.js';
import { MAX_COLUMN_COUNT, MAX_UNZIPPED_BYTES } from '../import-limits.js';
import { appendSheetRow, type SheetRow } from './sheet-row.js';
import { assertArchiveWithinLimits } from './zip-archive.js';

const EXCEL_SIGNIFICANT_DIGITS = 15;

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

/**
 * A format that adds leading zeros marks a code or a phone number, which is read as displayed.
 * Any other format is ignored, because it may round a price.
 */
function formatNumber(value: number, format: string | undefined): string {
  // Drops binary rounding noise as Excel does: 0.30000000000000004 is 0.3.
  const text = String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
  if (!format || !Number.isInteger(value) || value <= 0) {
    return text;
  }
  const displayedText = formatValue(value, format);
  const digits = displayedText.replaceAll(/\D/g, '');
  const hasLeadingZeros = digits.startsWith('0') && Number(digits) === value;
  return hasLeadingZeros ? displayedText : text;
}

/** The value of an error cell is its text, such as "#N/A". */
function formatCell({ value, style }: Cell): string {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'number'
    ? formatNumber(value, style?.numFmt)
    : String(value ?? '');
}

/** The keys of `cellByPosition` are "rowIndex,columnIndex", in row order. */
function collectRows(cellByPosition = new Map<string, Cell>()): SheetRow[] {
  const textsByRowIndex = new Map<number, string[]>();
  for (const [position, cell] of cellByPosition) {
    const [rowIndex, columnIndex] = position.split(',').map(Number);
    if (columnIndex < MAX_COLUMN_COUNT && cell.value !== null) {
      const texts = textsByRowIndex.get(rowIndex) ?? [];
      texts[columnIndex] = formatCell(cell);
      textsByRowIndex.set(rowIndex, texts);
    }
  }
  const rows: SheetRow[] = [];
  for (const [rowIndex, texts] of textsByRowIndex) {
    appendSheetRow(rows, rowIndex + 1, texts);
  }
  return rows;
}

/** Gives all rows one length, so that a value under a blank heading is not an extra cell. */
function padRows(rows: SheetRow[]): SheetRow[] {
  const length = rows.reduce((max, row) => Math.max(max, row.cells.length), 0);
  return rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: Array.from({ length }, (_, index) => cells[index] ?? ''),
  }));
}

async function readWorkbook(content: Buffer): Promise<Workbook> {
  try {
    assertArchiveWithinLimits(content);
    return await parseXlsx(content, {
      readStyles: true,
      // The cost then follows the number of cells, not the position of the last one.
      sparse: true,
      maxDecompressedBytes: MAX_UNZIPPED_BYTES,
    });
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('FILE_UNREADABLE', `Invalid XLSX: ${String(error)}`);
  }
}

export async function readXlsx(content: Buffer): Promise<Sheet[]> {
  const { sheets } = await readWorkbook(content);
  return sheets.map(({ name, cells }) => ({
    name,
    rows: padRows(collectRows(cells)),
  }));
}
