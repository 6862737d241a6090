// Runs in BulkTaskRunner's worker threads.
import drawPdf from '../pdf/worker/draw-pdf.js';
import type { PickListLine } from './day-view.repository.js';
import {
  createCustomerTable,
  createProductTable,
  describePickList,
  type PickList,
} from './pick-list.js';

export interface PickListTask extends Omit<PickList, 'lines' | 'table'> {
  lineJsonRows: string[];
  productTotalsJson: string;
}

export function renderPickList({
  lineJsonRows,
  productTotalsJson,
  ...pickList
}: PickListTask): Promise<Buffer> {
  // Emptying the array lets its text be collected while the pages render.
  const lines: PickListLine[] = lineJsonRows
    .splice(0)
    .map(json => JSON.parse(json));
  const table =
    pickList.groupBy === 'product'
      ? createProductTable(JSON.parse(productTotalsJson), lines)
      : createCustomerTable(lines);
  return drawPdf(describePickList({ ...pickList, lines, table }));
}
