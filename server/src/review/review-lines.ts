import { ApiError, ValidationError } from '../common/api-error.js';
import { identifyProducts, isLooseGoods } from '../orders/order-lines.js';
import type { DraftLine } from '../orders/order.model.js';
import { getBilledQty } from '../pricing/line-amounts.js';
import type { LineEdit } from './review.dto.js';

function applyLineEdit(line: DraftLine, edit: LineEdit): DraftLine {
  const previousQty = getBilledQty(line);
  const {
    approvedQty = previousQty,
    // A weight covers the whole line, so a change of quantity invalidates it.
    actualWeightKg = approvedQty === previousQty ? line.actualWeightKg : null,
    batchReference = line.batchReference,
    substitutesProductId = line.substitutesProductId,
  } = edit;
  const weightKg = line.soldByWeight && approvedQty > 0 ? actualWeightKg : null;
  return {
    ...line,
    approvedQty: isLooseGoods(line) ? (weightKg ?? approvedQty) : approvedQty,
    actualWeightKg: weightKg,
    batchReference,
    substitutesProductId,
  };
}

export function applyLineEdits(
  lines: DraftLine[],
  edits: LineEdit[],
): DraftLine[] {
  const editByProductId = new Map(edits.map(edit => [edit.productId, edit]));
  return lines.map(line => {
    const edit = editByProductId.get(line.productId);
    return edit ? applyLineEdit(line, edit) : line;
  });
}

/** Throws unless each substitute replaces another product that the customer ordered. */
export function assertValidSubstitutes(
  lines: DraftLine[],
  edits: LineEdit[],
): void {
  const orderedProductIds = new Set(
    lines.filter(line => line.orderedQty > 0).map(line => line.productId),
  );
  const index = edits.findIndex(
    ({ productId, substitutesProductId }) =>
      substitutesProductId &&
      (substitutesProductId === productId ||
        !orderedProductIds.has(substitutesProductId)),
  );
  if (index >= 0) {
    throw ValidationError.forField(
      `lines.${index}.substitutesProductId`,
      'Expected the productId of another ordered line',
    );
  }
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
  const products = identifyProducts(lines.filter(isWeightMissing));
  if (products.length > 0) {
    throw new ApiError(
      'WEIGHT_REQUIRED',
      `actualWeightKg is missing on ${products.length} lines that are sold by weight`,
      { products },
    );
  }
  return lines.map(line => ({ ...line, approvedQty: getBilledQty(line) }));
}
