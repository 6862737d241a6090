// Runs in BulkTaskRunner's worker threads.
import { parseTuples } from '../common/json-tuples.js';
import drawPdf from '../pdf/worker/draw-pdf.js';
import { PICK_LIST_LINE_KEYS, type PickListLine } from './pick-list-line.js';
import {
  createCustomerTable,
  createProductTable,
  describePickList,
  type PickList,
} from './pick-list.js';

export interface PickListTask extends Omit<PickList, 'lines' | 'table'> {
  lineTuples: string[];
  productTotalsJson: string;
}

export function renderPickList({
  lineTuples,
  productTotalsJson,
  ...pickList
}: PickListTask): Promise<Buffer> {
  // Emptying the array lets its text be collected while the pages render.
  const lines = parseTuples<PickListLine>(
    lineTuples.splice(0),
    PICK_LIST_LINE_KEYS,
  );
  const table =
    pickList.groupBy === 'product'
      ? createProductTable(JSON.parse(productTotalsJson), lines)
      : createCustomerTable(lines);
  return drawPdf(describePickList({ ...pickList, lines, table }));
}
