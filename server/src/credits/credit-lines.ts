import Big from 'big.js';
import { ApiError, ValidationError } from '../common/api-error.js';
import type { ProblemReason } from '../database/tables.generated.js';
import { prorateWeight } from '../documents/document-lines.js';
import type { DocumentLine } from '../documents/document.model.js';
import {
  assertWholeQuantities,
  identifyProducts,
} from '../orders/order-lines.js';
import { calculateLineAmounts } from '../pricing/line-amounts.js';
import type { AcceptedLine, LineBalance } from './credit.model.js';

const NOTE_BY_REASON: Record<ProblemReason, string> = {
  missing: 'Missing',
  damaged: 'Damaged',
  other: '',
};

/** Checks that each product is one of `balances`, and that its quantity is still available. */
export function assertCreditable(
  balances: LineBalance[],
  quantityByProductId: Map<string, number>,
): void {
  const lines = balances.flatMap(line => {
    const quantity = quantityByProductId.get(line.productId);
    return quantity === undefined ? [] : { ...line, quantity };
  });
  if (lines.length < quantityByProductId.size) {
    throw ValidationError.forField('lines', 'Contains an unknown productId');
  }
  assertWholeQuantities(lines, line => line.quantity);
  const excessiveLines = lines.filter(
    line => line.quantity > line.availableQty,
  );
  if (excessiveLines.length > 0) {
    throw new ApiError(
      'CREDIT_EXCEEDS_INVOICE',
      'Quantity exceeds availableQty',
      { products: identifyProducts(excessiveLines) },
    );
  }
}

/**
 * Each amount is the difference between the line's cumulative credit before and after. Rounding
 * then cannot accumulate, and the parts of a line sum to exactly its invoiced net and VAT.
 */
export function createCreditNoteLine(line: AcceptedLine): DocumentLine {
  const before = calculateCumulativeCredit(line, line.creditedQty);
  const after = calculateCumulativeCredit(
    line,
    Big(line.creditedQty).plus(line.acceptedQty).toNumber(),
  );
  return {
    ...line.invoiceLine,
    note: NOTE_BY_REASON[line.reason],
    quantity: -line.acceptedQty,
    weightKg: line.soldByWeight
      ? Big(before.weightKg).minus(after.weightKg).toNumber()
      : null,
    netMinor: before.lineTotalMinor - after.lineTotalMinor,
    vatMinor: before.vatMinor - after.vatMinor,
  };
}

/** Prices `quantity` as the invoice would have, had only that much been delivered. */
function calculateCumulativeCredit(line: LineBalance, quantity: number) {
  return {
    ...calculateLineAmounts({ ...line, deliveredQty: quantity }),
    weightKg: prorateWeight(
      line.actualWeightKg ?? 0,
      quantity,
      line.approvedQty ?? line.orderedQty,
    ),
  };
}
