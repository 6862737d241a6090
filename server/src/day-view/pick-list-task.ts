// The entry module of the pick list's worker threads.
import drawPdf from '../pdf/worker/draw-pdf.js';
import type { PickListLine } from './day-view.repository.js';
import {
  createCustomerTable,
  createProductTable,
  describePickList,
  type PickList,
} from './pick-list.js';

export interface PickListTask extends Omit<PickList, 'lines' | 'table'> {
  linesJson: string;
  productTotalsJson: string;
}

export default function renderPickList({
  linesJson,
  productTotalsJson,
  ...pickList
}: PickListTask): Promise<Buffer> {
  const lines: PickListLine[] = JSON.parse(linesJson);
  const table =
    pickList.groupBy === 'product'
      ? createProductTable(JSON.parse(productTotalsJson), lines)
      : createCustomerTable(lines);
  return drawPdf(describePickList({ ...pickList, lines, table }));
}
