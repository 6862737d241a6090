import type { PdfBoxCell, PdfRow } from '../pdf-description.js';
import type { Column, PageWriter } from './page-writer.js';
import {
  type CellContent,
  CHECKBOX_SIZE,
  createCells,
  getBoxHeight,
  type TableLayout,
  VERTICAL_PADDING,
} from './table-layout.js';
import { COLORS } from './theme.js';

interface MeasuredRow extends PdfRow {
  index: number;
  height: number;
  /** Includes the next row's height for a heading, which never ends a page. */
  unbreakableHeight: number;
}

function* iterateRows({
  rows,
  rowHeights,
}: TableLayout): Generator<MeasuredRow> {
  let index = 0;
  for (const { cells, isHeading } of rows) {
    const height = rowHeights[index];
    const nextHeight = isHeading ? (rowHeights[index + 1] ?? 0) : 0;
    yield {
      cells,
      isHeading,
      index,
      height,
      unbreakableHeight: height + nextHeight,
    };
    index += 1;
  }
}

export function drawTable(writer: PageWriter, layout: TableLayout): void {
  const [firstRow] = iterateRows(layout);
  writer.reserveSpace(layout.headerHeight + (firstRow?.unbreakableHeight ?? 0));
  drawHeader(writer, layout);
  let heading: MeasuredRow | undefined;
  for (const row of iterateRows(layout)) {
    if (row.index > 0 && !writer.hasSpace(row.unbreakableHeight)) {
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
    writer.drawRule(layout.bounds, COLORS.divider);
  }
}

function drawHeader(
  writer: PageWriter,
  { bounds, columns, headerCells, headerHeight }: TableLayout,
): void {
  drawCells(writer, headerCells, columns);
  writer.y += headerHeight;
  writer.drawRule(bounds, COLORS.brand, 1);
}

function drawRow(
  writer: PageWriter,
  { bounds, columns }: TableLayout,
  row: MeasuredRow,
): void {
  writer.runOperation(document => {
    if (row.isHeading) {
      // The offset leaves the rule above the row uncovered.
      document
        .rect(bounds.x, writer.y + 0.5, bounds.width, row.height - 0.5)
        .fill(COLORS.shading);
    }
    drawCells(writer, createCells(row), columns);
  });
  writer.y += row.height;
}

function drawCells(
  writer: PageWriter,
  cells: CellContent[],
  columns: Column[],
): void {
  const top = writer.y + VERTICAL_PADDING;
  cells.forEach((cell, index) => {
    if (Array.isArray(cell)) {
      writer.drawText(cell, columns[index], top);
    } else {
      drawBox(writer, cell, columns[index], top);
    }
  });
}

function drawBox(
  writer: PageWriter,
  cell: PdfBoxCell,
  column: Column,
  top: number,
): void {
  const width = cell.box === 'checkbox' ? CHECKBOX_SIZE : column.width;
  const x =
    column.align === 'right' ? column.x + column.width - width : column.x;
  writer.runOperation(document =>
    document
      .rect(x, top, width, getBoxHeight(cell))
      .lineWidth(0.75)
      .stroke(COLORS.outline),
  );
}
