import Big from 'big.js';
import { type BillableLine, calculateLineAmounts } from './lineAmounts';

/**
 * Previews the credit for `quantity`, including VAT. As on the server, it is the difference between
 * the line's cumulative credit before and after, so that parts sum to the invoiced amount.
 */
export function calculateCredit(
  line: BillableLine & { creditedQty: number },
  quantity: number,
): number {
  const cumulativeQty = Big(line.creditedQty).plus(quantity).toNumber();
  return (
    calculateGross(line, cumulativeQty) - calculateGross(line, line.creditedQty)
  );
}

function calculateGross(line: BillableLine, deliveredQty: number): number {
  const { lineTotalMinor, vatMinor } = calculateLineAmounts({
    ...line,
    deliveredQty,
  });
  return lineTotalMinor + vatMinor;
}
