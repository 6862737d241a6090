import { HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT } from '../import-limits.js';
import { TooManyRowsError } from './file-errors.js';
import { decodeTextCell } from './text-cells.js';

export interface SheetRow {
  /** Starts at 1 and counts blank rows, as a spreadsheet program does. */
  rowNumber: number;
  cells: string[];
}

/** Appends the row with trimmed cells, unless all of them are blank. */
export function appendSheetRow(
  rows: SheetRow[],
  rowNumber: number,
  rawCells: string[],
): void {
  const cells = rawCells.map(cell =>
    decodeTextCell(cell.trim()).normalize().replaceAll(/\r\n?/g, '\n'),
  );
  if (cells.some(Boolean)) {
    rows.push({ rowNumber, cells });
  }
  if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
    throw new TooManyRowsError();
  }
}
