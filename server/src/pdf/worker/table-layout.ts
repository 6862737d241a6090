import type {
  PdfBoxCell,
  PdfCell,
  PdfColumn,
  PdfRow,
  PdfTableBlock,
} from '../pdf-description.js';
import {
  type Column,
  createParagraphs,
  FULL_WIDTH,
  insetColumn,
  type PageWriter,
  type Paragraph,
} from './page-writer.js';
import { TEXT_STYLES } from './theme.js';

export const VERTICAL_PADDING = 5;
export const CHECKBOX_SIZE = 12;
const HORIZONTAL_PADDING = 6;
const FIELD_HEIGHT = 16;
const MAX_FITTED_WIDTH = 96;

type Table = Omit<PdfTableBlock, 'type'>;
export type CellContent = Paragraph[] | PdfBoxCell;

export interface TableLayout {
  bounds: Column;
  columns: Column[];
  headerCells: CellContent[];
  headerHeight: number;
  rows: Iterable<PdfRow>;
  rowHeights: number[];
}

export function layOutTable(
  writer: PageWriter,
  table: Table,
  bounds: Column = FULL_WIDTH,
): TableLayout {
  const columns = layOutColumns(fitColumns(writer, table), bounds);
  const headerCells = table.columns.map(({ header }) =>
    createParagraphs(TEXT_STYLES.label, header),
  );
  return {
    bounds,
    columns,
    headerCells,
    headerHeight: measureRow(writer, headerCells, columns),
    rows: table.rows,
    rowHeights: Array.from(table.rows, row =>
      measureRow(writer, createCells(row), columns),
    ),
  };
}

export function measureTable({
  headerHeight,
  rowHeights,
}: TableLayout): number {
  return rowHeights.reduce((sum, height) => sum + height, headerHeight);
}

export function createCells({ cells, isHeading }: PdfRow): CellContent[] {
  return cells.map(cell => createCellContent(cell, isHeading));
}

export function getBoxHeight({ box }: PdfBoxCell): number {
  return box === 'checkbox' ? CHECKBOX_SIZE : FIELD_HEIGHT;
}

function measureRow(
  writer: PageWriter,
  cells: CellContent[],
  columns: Column[],
): number {
  const heights = cells.map((cell, index) =>
    Array.isArray(cell)
      ? writer.measureHeight(cell, columns[index])
      : getBoxHeight(cell),
  );
  return Math.max(...heights) + 2 * VERTICAL_PADDING;
}

/** Widens each fixed column to its longest value, because a figure that wraps is misread. */
function fitColumns(writer: PageWriter, table: Table): PdfColumn[] {
  const columns = table.columns.map(column => ({ ...column }));
  for (const { cells, isHeading } of table.rows) {
    columns.forEach((column, index) => {
      if (column.width !== undefined) {
        const content = createCellContent(cells[index] ?? '', isHeading);
        column.width = Math.max(
          column.width,
          measureFittedWidth(writer, content),
        );
      }
    });
  }
  return columns;
}

function measureFittedWidth(writer: PageWriter, content: CellContent): number {
  const [value] = Array.isArray(content) ? content : [];
  const valueWidth = value ? Math.ceil(writer.measureWidth(value)) : 0;
  return Math.min(valueWidth + 2 * HORIZONTAL_PADDING, MAX_FITTED_WIDTH);
}

function layOutColumns(columns: PdfColumn[], bounds: Column): Column[] {
  const fixedWidth = columns.reduce((sum, { width = 0 }) => sum + width, 0);
  const flexibleCount = columns.filter(
    ({ width }) => width === undefined,
  ).length;
  const flexibleWidth = (bounds.width - fixedWidth) / flexibleCount;
  let nextX = bounds.x;
  return columns.map(({ width = flexibleWidth, align }) => {
    const column = { x: nextX, width, align };
    nextX += width;
    return insetColumn(column, HORIZONTAL_PADDING);
  });
}

function createCellContent(cell: PdfCell, isHeading = false): CellContent {
  if (typeof cell === 'string') {
    return createCellContent({ text: cell }, isHeading);
  }
  if ('box' in cell) {
    return cell;
  }
  const { text, details = [], isBold = isHeading } = cell;
  return [
    ...createParagraphs(isBold ? TEXT_STYLES.bold : TEXT_STYLES.body, text),
    ...createParagraphs(TEXT_STYLES.caption, ...details),
  ];
}
