import { ApiError, NotFoundError } from '../common/api-error.js';
import { isLooseGoods } from '../orders/order-lines.js';
import type { DraftLine } from '../orders/order.model.js';
import { getBilledQty } from '../pricing/line-amounts.js';
import type { LineEdit } from './review.dto.js';

function applyLineEdit(line: DraftLine, edit: LineEdit): DraftLine {
  const previousQty = getBilledQty(line);
  const {
    approvedQty = previousQty,
    // A weight covers the whole line, so it does not outlast a change of quantity.
    actualWeightKg = approvedQty === previousQty ? line.actualWeightKg : null,
    batchReference = line.batchReference,
  } = edit;
  if (!line.soldByWeight || approvedQty === 0) {
    return { ...line, approvedQty, actualWeightKg: null, batchReference };
  }
  return {
    ...line,
    approvedQty: isLooseGoods(line)
      ? (actualWeightKg ?? approvedQty)
      : approvedQty,
    actualWeightKg,
    batchReference,
  };
}

/** Throws when an edit names a product that is not in `lines`. */
export function applyLineEdits(
  lines: DraftLine[],
  edits: LineEdit[],
): DraftLine[] {
  const lineByProductId = new Map(lines.map(line => [line.productId, line]));
  for (const edit of edits) {
    const line = lineByProductId.get(edit.productId);
    if (!line) {
      throw new NotFoundError('Ordered product', edit.productId);
    }
    lineByProductId.set(edit.productId, applyLineEdit(line, edit));
  }
  return [...lineByProductId.values()];
}

export function isWeightMissing(line: DraftLine): boolean {
  return (
    line.soldByWeight && line.actualWeightKg === null && getBilledQty(line) > 0
  );
}

export function hasNoQuantity(lines: DraftLine[]): boolean {
  return lines.every(line => getBilledQty(line) === 0);
}

/** Sets approvedQty on every line. Throws when the order cannot be approved. */
export function approveLines(lines: DraftLine[]): DraftLine[] {
  if (hasNoQuantity(lines)) {
    throw new ApiError(
      'NOTHING_TO_APPROVE',
      'approvedQty is 0 on every line; cancel the order instead',
    );
  }
  const products = lines
    .filter(isWeightMissing)
    .map(({ productId, name }) => ({ productId, name }));
  if (products.length > 0) {
    throw new ApiError(
      'WEIGHT_REQUIRED',
      `actualWeightKg is missing on ${products.length} lines that are sold by weight`,
      { products },
    );
  }
  return lines.map(line => ({ ...line, approvedQty: getBilledQty(line) }));
}
