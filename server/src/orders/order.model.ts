import type { Selectable } from 'kysely';
import type {
  OrderLines,
  Orders,
  OrderStatus,
} from '../database/tables.generated.js';
import type { LineAmounts } from '../pricing/line-amounts.js';

export type OrderRow = Selectable<Orders>;

/** An order line without the columns that repeat its order's keys. */
export type OrderLine = Omit<
  Selectable<OrderLines>,
  'supplierId' | 'customerId' | 'orderId'
>;

/** An order line whose amounts are still to be calculated. */
export type DraftLine = Omit<OrderLine, keyof LineAmounts>;

export type OrderTotals = Pick<
  OrderRow,
  'netMinor' | 'vatMinor' | 'isEstimate' | 'lineCount' | 'shortLineCount'
>;

export interface OrderContent {
  lines: OrderLine[];
  totals: OrderTotals;
}

export const UNDELIVERED_STATUSES: OrderStatus[] = [
  'open',
  'closed',
  'approved',
  'out_for_delivery',
];

export const ORDER_LINE_COLUMNS = [
  'id',
  'productId',
  'position',
  'name',
  'sku',
  'unit',
  'packSize',
  'categoryIcon',
  'soldByWeight',
  'nominalWeightKg',
  'vatRate',
  'unitPriceMinor',
  'orderedQty',
  'approvedQty',
  'actualWeightKg',
  'deliveredQty',
  'lineTotalMinor',
  'vatMinor',
  'isEstimate',
  'note',
  'batchReference',
  'substitutesProductId',
] as const satisfies (keyof OrderLine)[];
