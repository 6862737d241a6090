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

/** Returns "10 of 12 ordered", or "1.8 of 2.35 approved" when more was approved than ordered. */
export function describeShortage(line: OrderLine): string {
  const billedQty = getBilledQty(line);
  const approvedQty = line.approvedQty ?? 0;
  const expected =
    approvedQty > line.orderedQty
      ? `${formatQuantity(approvedQty)} approved`
      : `${formatQuantity(line.orderedQty)} ordered`;
  return `${formatQuantity(billedQty)} of ${expected}`;
}

/** Returns "Ordered 12 · approved 11 · delivered 10", or undefined when they are all equal. */
export function describeQuantityChanges({
  orderedQty,
  approvedQty,
  deliveredQty,
}: OrderLine): string | undefined {
  const isUnchanged = [approvedQty, deliveredQty].every(
    quantity => quantity === null || quantity === orderedQty,
  );
  if (isUnchanged || approvedQty === null) {
    return undefined;
  }
  return [
    `Ordered ${formatQuantity(orderedQty)}`,
    `approved ${formatQuantity(approvedQty)}`,
    deliveredQty !== null && `delivered ${formatQuantity(deliveredQty)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
