import type { DayLine } from './day-view.dto.js';

interface DayLineRow extends DayLine {
  productId: string;
  name: string;
  sku: string;
  packSize: string;
  orderNote: string;
}

export const PICK_LIST_LINE_KEYS = [
  'orderNumber',
  'orderStatus',
  'orderNote',
  'customerName',
  'siteName',
  'productId',
  'name',
  'note',
  'sku',
  'unit',
  'packSize',
  'soldByWeight',
  'actualWeightKg',
  'quantity',
] as const;

export type PickListLine = Pick<
  DayLineRow,
  (typeof PICK_LIST_LINE_KEYS)[number]
>;
