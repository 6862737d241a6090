import { decodeTextCell } from './text-cells.js';

export interface SheetRow {
  /** Starts at 1 and counts blank rows, as a spreadsheet program does. */
  rowNumber: number;
  cells: string[];
}

/** Returns the row with trimmed cells, or null when all of them are blank. */
export function createSheetRow(
  rowNumber: number,
  rawCells: string[],
): SheetRow | null {
  const cells = rawCells.map(cell =>
    decodeTextCell(cell.trim()).normalize().replaceAll(/\r\n?/g, '\n'),
  );
  return cells.some(Boolean) ? { rowNumber, cells } : null;
}
