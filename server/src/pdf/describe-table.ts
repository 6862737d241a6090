import type { PdfCell, PdfColumn, PdfTableBlock } from './pdf-description.js';

interface ColumnDefinition<Item> extends PdfColumn {
  getCell(item: Item): PdfCell;
  isHidden?: boolean;
}

/** Describes a table with one row for each of `items`. */
export function describeTable<Item>(
  items: Item[],
  definitions: ColumnDefinition<Item>[],
): PdfTableBlock {
  const columns = definitions.filter(column => !column.isHidden);
  return {
    type: 'table',
    // Functions cannot be sent to a worker thread.
    columns: columns.map(({ header, width, align }) => ({
      header,
      width,
      align,
    })),
    rows: items.map(item => ({
      cells: columns.map(column => column.getCell(item)),
    })),
  };
}
