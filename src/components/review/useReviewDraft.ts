import Big from 'big.js';
import { useState } from 'react';
import type { CatalogueProduct, LineEdit } from '../../api/api.generated';
import { getBilledQty } from '../../domain/lineAmounts';
import { isLooseGoods } from '../../domain/quantities';
import { useDraftValues } from '../../hooks/useDraftValues';
import { useWeightEntry } from '../weighing/useWeightEntry';
import {
  applyLineChanges,
  arrangeLines,
  calculateSubstituteQty,
  createAddedLine,
  createWeightTarget,
  type LineChanges,
  type ReviewLine,
  toLineEdit,
} from './reviewLines';

export interface ReviewDraft {
  lines: ReviewLine[];
  lineEdits: LineEdit[];
  hasChanges: boolean;
  weights: ReturnType<typeof useWeightEntry<ReviewLine>>;
  setQuantity: (line: ReviewLine, quantity: number) => void;
  setBatchReference: (line: ReviewLine, batchReference: string) => void;
  addProduct: (product: CatalogueProduct) => void;
  substituteProduct: (line: ReviewLine, product: CatalogueProduct) => void;
  clearChanges: () => void;
}

/** The lines of an order with the reviewer's unsaved changes applied. */
export function useReviewDraft(savedLines: ReviewLine[]): ReviewDraft {
  const changes = useDraftValues<LineChanges>();
  const [addedLines, setAddedLines] = useState<ReviewLine[]>([]);

  const baseLines = arrangeLines(savedLines, addedLines, changes.valueById);
  const weights = useWeightEntry<ReviewLine>(
    baseLines.flatMap(
      (line, index) =>
        createWeightTarget(line, changes.valueById[line.productId], index) ??
        [],
    ),
  );
  const lines = baseLines.map(line =>
    applyLineChanges(
      line,
      changes.valueById[line.productId],
      weights.fieldById.get(line.productId)?.weightKg ?? null,
    ),
  );
  const lineEdits = lines
    .filter((line, index) => line !== baseLines[index])
    .map(toLineEdit);

  function changeLine(productId: string, lineChanges: LineChanges): void {
    changes.setValue(productId, {
      ...changes.valueById[productId],
      ...lineChanges,
    });
  }

  function setQuantity(line: ReviewLine, approvedQty: number): void {
    changeLine(line.productId, { approvedQty });
    if (isLooseGoods(line)) {
      weights.handlers.setText(line.productId, '');
    }
  }

  function increaseQuantity(
    product: CatalogueProduct,
    quantity: number,
    lineChanges?: LineChanges,
  ): void {
    const existingLine = lines.find(line => line.productId === product.id);
    const total = quantity + (existingLine ? getBilledQty(existingLine) : 0);
    setAddedLines([
      ...addedLines.filter(line => line.productId !== product.id),
      createAddedLine(product),
    ]);
    changeLine(product.id, { approvedQty: Math.ceil(total), ...lineChanges });
    weights.handlers.setText(product.id, '');
  }

  return {
    lines,
    lineEdits,
    hasChanges:
      lineEdits.length > 0 || weights.fields.some(field => field.isChanged),
    weights,
    setQuantity,
    setBatchReference: (line, batchReference) =>
      changeLine(line.productId, { batchReference }),
    addProduct: product => increaseQuantity(product, 1),
    substituteProduct(line, product) {
      // A substitute covers the shortage, or replaces the whole of a line that is not short.
      const shortQty = Math.max(
        0,
        Big(line.orderedQty).minus(getBilledQty(line)).toNumber(),
      );
      if (shortQty === 0) {
        setQuantity(line, 0);
      }
      const quantity = calculateSubstituteQty(
        line,
        shortQty || line.orderedQty,
        product,
      );
      increaseQuantity(product, quantity, {
        substitutesProductId: line.productId,
      });
    },
    clearChanges() {
      changes.clearValues();
      weights.clearWeights();
    },
  };
}
