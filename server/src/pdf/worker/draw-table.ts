import type {
  PdfBoxCell,
  PdfCell,
  PdfColumn,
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
import { COLORS, TEXT_STYLES } from './theme.js';

const HORIZONTAL_PADDING = 6;
const VERTICAL_PADDING = 5;
const CHECKBOX_SIZE = 12;
const FIELD_HEIGHT = 16;
const MAX_FITTED_WIDTH = 96;

type Table = Omit<PdfTableBlock, 'type'>;
type CellContent = Paragraph[] | PdfBoxCell;

interface RowLayout {
  /** A function, because holding the cells of a long table would double its memory. */
  createCells: () => CellContent[];
  height: number;
  isHeading: boolean;
}

interface TableLayout {
  bounds: Column;
  columns: Column[];
  header: RowLayout;
  rows: RowLayout[];
}

export function measureTable({ header, rows }: TableLayout): number {
  return rows.reduce((height, row) => height + row.height, header.height);
}

export function drawTable(writer: PageWriter, layout: TableLayout): void {
  const { bounds, header, rows } = layout;
  writer.reserveSpace(header.height + measureUnbreakableRows(rows, 0));
  drawHeader(writer, layout);
  let heading: RowLayout | undefined;
  rows.forEach((row, index) => {
    if (index > 0 && !writer.hasSpace(measureUnbreakableRows(rows, index))) {
      writer.addPage();
      drawHeader(writer, layout);
      // Repeats the heading of the group that continues on this page.
      if (
        heading &&
        !row.isHeading &&
        writer.hasSpace(heading.height + row.height)
      ) {
        drawRow(writer, layout, heading);
      }
    }
    if (row.isHeading) {
      heading = row;
    }
    drawRow(writer, layout, row);
    writer.drawRule(bounds, COLORS.divider);
  });
}

/** Returns the height of the row at `index`, plus that of the next row if it is a heading. */
function measureUnbreakableRows(rows: RowLayout[], index: number): number {
  const rowCount = rows[index]?.isHeading ? 2 : 1;
  return rows
    .slice(index, index + rowCount)
    .reduce((height, row) => height + row.height, 0);
}

export function layOutTable(
  writer: PageWriter,
  table: Table,
  bounds: Column = FULL_WIDTH,
): TableLayout {
  const columns = layOutColumns(
    table.columns.map((_column, index) => fitColumn(writer, table, index)),
    bounds,
  );
  const layOutRow = (
    createCells: () => CellContent[],
    isHeading = false,
  ): RowLayout => {
    const heights = createCells().map((cell, index) =>
      Array.isArray(cell)
        ? writer.measureHeight(cell, columns[index])
        : getBoxHeight(cell),
    );
    return {
      createCells,
      isHeading,
      height: Math.max(...heights) + 2 * VERTICAL_PADDING,
    };
  };
  return {
    bounds,
    columns,
    header: layOutRow(() =>
      table.columns.map(({ header }) =>
        createParagraphs(TEXT_STYLES.label, header),
      ),
    ),
    rows: table.rows.map(({ cells, isHeading }) =>
      layOutRow(
        () => cells.map(cell => createCellContent(cell, isHeading)),
        isHeading,
      ),
    ),
  };
}

/** Widens a fixed column to its longest value, because a figure that wraps is misread. */
function fitColumn(
  writer: PageWriter,
  table: Table,
  columnIndex: number,
): PdfColumn {
  const column = table.columns[columnIndex];
  if (column.width === undefined) {
    return column;
  }
  const valueWidth = table.rows.reduce((width, { cells, isHeading }) => {
    const content = createCellContent(cells[columnIndex] ?? '', isHeading);
    const [value] = Array.isArray(content) ? content : [];
    return value ? Math.max(width, writer.measureWidth(value)) : width;
  }, 0);
  const requiredWidth = Math.ceil(valueWidth) + 2 * HORIZONTAL_PADDING;
  return {
    ...column,
    width: Math.max(column.width, Math.min(requiredWidth, MAX_FITTED_WIDTH)),
  };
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

function drawHeader(writer: PageWriter, layout: TableLayout): void {
  drawRow(writer, layout, layout.header);
  writer.drawRule(layout.bounds, COLORS.brand, 1);
}

function drawRow(
  writer: PageWriter,
  { bounds, columns }: TableLayout,
  row: RowLayout,
): void {
  writer.runOperation(document => {
    if (row.isHeading) {
      // The offset leaves the rule above the row uncovered.
      document
        .rect(bounds.x, writer.y + 0.5, bounds.width, row.height - 0.5)
        .fill(COLORS.shading);
    }
    const top = writer.y + VERTICAL_PADDING;
    row.createCells().forEach((cell, index) => {
      if (Array.isArray(cell)) {
        writer.drawText(cell, columns[index], top);
      } else {
        drawBox(document, cell, columns[index], top);
      }
    });
  });
  writer.y += row.height;
}

function getBoxHeight({ box }: PdfBoxCell): number {
  return box === 'checkbox' ? CHECKBOX_SIZE : FIELD_HEIGHT;
}

function drawBox(
  document: PDFKit.PDFDocument,
  cell: PdfBoxCell,
  column: Column,
  top: number,
): void {
  const width = cell.box === 'checkbox' ? CHECKBOX_SIZE : column.width;
  const x =
    column.align === 'right' ? column.x + column.width - width : column.x;
  document
    .rect(x, top, width, getBoxHeight(cell))
    .lineWidth(0.75)
    .stroke(COLORS.outline);
}
