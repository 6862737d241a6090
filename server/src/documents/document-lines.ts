import Big from 'big.js';
import {
  formatMoney,
  formatQuantity,
  formatWeight,
} from '../common/formatting.js';
import { isLineShort, isLooseGoods } from '../orders/order-lines.js';
import type { OrderLine } from '../orders/order.model.js';
import { getBilledQty } from '../pricing/line-amounts.js';
import type {
  Amounts,
  DeliveryNoteLine,
  DocumentLine,
} from './document.model.js';

export function sumAmounts(lines: Amounts[]): Amounts {
  return {
    netMinor: lines.reduce((sum, line) => sum + line.netMinor, 0),
    vatMinor: lines.reduce((sum, line) => sum + line.vatMinor, 0),
  };
}

/** Returns the weight of `quantity` when `totalQuantity` weighs `totalWeightKg`, to the gram. */
export function prorateWeight(
  totalWeightKg: number,
  quantity: number,
  totalQuantity: number,
): number {
  return Big(totalWeightKg)
    .times(quantity)
    .div(totalQuantity)
    .round(3, Big.roundHalfUp)
    .toNumber();
}

export function createDeliveryNoteLines(
  lines: OrderLine[],
): DeliveryNoteLine[] {
  const nameByProductId = new Map<string | null, string>(
    lines.map(line => [line.productId, line.name]),
  );
  return lines.map(line => ({
    name: line.name,
    sku: line.sku,
    unit: line.unit,
    packSize: line.packSize,
    orderedQty: line.orderedQty,
    approvedQty: getApprovedQty(line),
    actualWeightKg: getApprovedQty(line) > 0 ? line.actualWeightKg : null,
    isShort: isLineShort(line),
    note: line.note,
    batchReference: line.batchReference,
    substitutedName: nameByProductId.get(line.substitutesProductId) ?? null,
  }));
}

/** Bills what was delivered. */
export function createInvoiceLines(lines: OrderLine[]): DocumentLine[] {
  return lines
    .filter(line => getBilledQty(line) > 0)
    .map(line => ({
      productId: line.productId,
      name: line.name,
      sku: line.sku,
      unit: line.unit,
      packSize: line.packSize,
      note: describeShortage(line),
      unitPriceMinor: line.unitPriceMinor,
      quantity: getBilledQty(line),
      weightKg:
        line.actualWeightKg === null
          ? null
          : prorateWeight(
              line.actualWeightKg,
              getBilledQty(line),
              getApprovedQty(line),
            ),
      netMinor: line.lineTotalMinor,
      vatRate: line.vatRate,
      vatMinor: line.vatMinor,
    }));
}

function getApprovedQty(line: OrderLine): number {
  return line.approvedQty ?? line.orderedQty;
}

function describeShortage(line: OrderLine): string {
  if (getBilledQty(line) === getApprovedQty(line)) {
    return '';
  }
  const delivered = formatQuantity(getBilledQty(line));
  const approved = formatQuantity(getApprovedQty(line));
  if (isLooseGoods(line)) {
    return `${delivered} of ${approved} kg delivered`;
  }
  const summary = `${delivered} of ${approved} delivered`;
  return line.actualWeightKg === null
    ? summary
    : `${summary}: ${formatWeight(line.actualWeightKg)} × ${formatMoney(line.unitPriceMinor)} × ${delivered} ÷ ${approved}`;
}
