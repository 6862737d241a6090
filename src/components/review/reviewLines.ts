import { weakMapMemoize } from '@reduxjs/toolkit';
import Big from 'big.js';
import type {
  CatalogueProduct,
  LineEdit,
  OrderLine,
} from '../../api/api.generated';
import { calculateLineAmounts, getBilledQty } from '../../domain/lineAmounts';
import { isLooseGoods } from '../../domain/quantities';
import { estimateWeight } from '../../domain/weights';
import type { WeightTarget } from '../weighing/weightFields';

export type ReviewLine = Omit<OrderLine, 'id' | 'isShort'>;

export type LineChanges = Pick<
  LineEdit,
  'approvedQty' | 'batchReference' | 'substitutesProductId'
>;

/** Returns a line of quantity 0 for a product that the customer did not order. */
export function createAddedLine({
  id,
  ...product
}: CatalogueProduct): ReviewLine {
  return {
    ...product,
    productId: id,
    orderedQty: 0,
    approvedQty: null,
    actualWeightKg: null,
    deliveredQty: null,
    lineTotalMinor: 0,
    vatMinor: 0,
    isEstimate: false,
    note: '',
    batchReference: '',
    substitutesProductId: null,
  };
}

/** Merges the unsaved added lines into the order. An added substitute follows the line it replaces. */
export function arrangeLines(
  savedLines: ReviewLine[],
  addedLines: ReviewLine[],
  changesByProductId: Partial<Record<string, LineChanges>>,
): ReviewLine[] {
  const savedIndexByProductId = new Map(
    savedLines.map((line, index) => [line.productId, index]),
  );
  const unsavedLines = addedLines.filter(
    ({ productId }) =>
      changesByProductId[productId]?.approvedQty &&
      !savedIndexByProductId.has(productId),
  );

  function getSortKey(line: ReviewLine, index: number): number {
    const replacedId =
      changesByProductId[line.productId]?.substitutesProductId ??
      line.substitutesProductId;
    return replacedId && line.orderedQty === 0
      ? (savedIndexByProductId.get(replacedId) ?? index)
      : index;
  }

  return [...savedLines, ...unsavedLines]
    .map((line, index) => ({ line, index, sortKey: getSortKey(line, index) }))
    .sort(
      (first, second) =>
        first.sortKey - second.sortKey || first.index - second.index,
    )
    .map(({ line }) => line);
}

/** Returns undefined for a line that needs no weight. */
export const createWeightTarget = weakMapMemoize(
  (
    line: ReviewLine,
    changes: LineChanges | undefined,
    rowIndex: number,
  ): WeightTarget | undefined => {
    const quantity = changes?.approvedQty ?? getBilledQty(line);
    if (!line.soldByWeight || quantity === 0) {
      return undefined;
    }
    return {
      id: line.productId,
      rowIndex,
      name: line.name,
      estimateKg: estimateWeight(quantity, line.nominalWeightKg),
      // A weight covers the whole line, so a change of quantity invalidates it.
      savedWeightKg:
        quantity === getBilledQty(line) ? line.actualWeightKg : null,
    };
  },
);

/**
 * Returns `line` itself when nothing differs. Memoised, so that a keystroke in a long order
 * recalculates one line.
 */
export const applyLineChanges = weakMapMemoize(
  (
    line: ReviewLine,
    changes: LineChanges | undefined,
    actualWeightKg: number | null,
  ): ReviewLine => {
    const editedLine = { ...line, ...changes, actualWeightKg };
    if (isLooseGoods(line) && actualWeightKg !== null) {
      editedLine.approvedQty = actualWeightKg;
    }
    const isUnchanged =
      getBilledQty(editedLine) === getBilledQty(line) &&
      actualWeightKg === line.actualWeightKg &&
      editedLine.batchReference === line.batchReference &&
      editedLine.substitutesProductId === line.substitutesProductId;
    return isUnchanged
      ? line
      : { ...editedLine, ...calculateLineAmounts(editedLine) };
  },
);

export function toLineEdit(line: ReviewLine): LineEdit {
  return {
    productId: line.productId,
    approvedQty: getBilledQty(line),
    actualWeightKg: line.actualWeightKg,
    batchReference: line.batchReference,
    substitutesProductId: line.substitutesProductId,
    unitPriceMinor: line.unitPriceMinor,
  };
}

/** Negative for a shortage. Loose goods never weigh exactly what was ordered, so that counts as 0. */
export function getQuantityDifference(line: ReviewLine): number {
  return isLooseGoods(line) && line.actualWeightKg !== null
    ? 0
    : Big(getBilledQty(line)).minus(line.orderedQty).toNumber();
}

/** Returns how much of `product` replaces `quantity` of `line`: the same weight if both are weighed. */
export function calculateSubstituteQty(
  line: ReviewLine,
  quantity: number,
  product: CatalogueProduct,
): number {
  if (!line.soldByWeight || !product.soldByWeight) {
    return quantity;
  }
  const weightKg = estimateWeight(quantity, line.nominalWeightKg);
  const unitWeightKg = estimateWeight(1, product.nominalWeightKg);
  return Math.max(1, Math.round(weightKg / unitWeightKg));
}
