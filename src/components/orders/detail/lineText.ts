import Big from 'big.js';
import type { OrderLine } from '../../../api/api.generated';
import { getBilledQty } from '../../../domain/lineAmounts';
import { formatMoney } from '../../../domain/money';
import {
  formatCount,
  formatQuantity,
  formatWeight,
  isLooseGoods,
} from '../../../domain/quantities';

interface QuantityChange {
  label: string;
  isShort: boolean;
}

/** Returns the working of a line's total: "10 bottles × £1.68" or "2 packs · 2.35 kg × £8.00". */
export function describeCharge(line: OrderLine): string {
  const billedQty = getBilledQty(line);
  const approvedQty = line.approvedQty ?? line.orderedQty;
  if (billedQty === 0) {
    return approvedQty === 0 ? 'Not available' : 'Not delivered';
  }
  const count = formatCount(billedQty, line.unit);
  const price = formatMoney(line.unitPriceMinor);
  if (!line.soldByWeight || isLooseGoods(line)) {
    return `${count} × ${price}`;
  }
  if (line.actualWeightKg === null) {
    const weightKg = Big(billedQty)
      .times(line.nominalWeightKg ?? 1)
      .toNumber();
    return `${count} · est. ${formatWeight(weightKg)} × ${price}`;
  }
  const fraction =
    billedQty < approvedQty
      ? ` × ${formatQuantity(billedQty)} ÷ ${formatQuantity(approvedQty)}`
      : '';
  return `${count} · ${formatWeight(line.actualWeightKg)} × ${price}${fraction}`;
}

/** Compares approved with ordered ("11 of 12 ordered"), then delivered with approved. */
export function listQuantityChanges(line: OrderLine): QuantityChange[] {
  const { orderedQty, approvedQty, deliveredQty, unit } = line;
  const changes: QuantityChange[] = [];
  if (approvedQty === null) {
    return changes;
  }
  if (orderedQty > 0 && approvedQty !== orderedQty) {
    // Loose goods rarely weigh exactly what was ordered; the server decides when they are short.
    const isShort =
      approvedQty < orderedQty && (line.isShort || !isLooseGoods(line));
    const amount = isShort
      ? formatFraction(approvedQty, orderedQty)
      : formatCount(orderedQty, unit);
    changes.push({ label: `${amount} ordered`, isShort });
  }
  if (deliveredQty !== null && deliveredQty < approvedQty) {
    changes.push({
      label: `${formatFraction(deliveredQty, approvedQty)} delivered`,
      isShort: true,
    });
  }
  return changes;
}

function formatFraction(quantity: number, totalQuantity: number): string {
  return `${formatQuantity(quantity)} of ${formatQuantity(totalQuantity)}`;
}
