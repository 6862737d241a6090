import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import { ApiError } from '../common/api-error.js';
import { MAX_AMOUNT_MINOR } from '../common/limits.js';
import { calculateLineAmounts, getBilledQty } from '../pricing/line-amounts.js';
import type { PricedProduct } from '../pricing/price.repository.js';
import { LOOSE_GOODS_UNIT } from '../products/product-input.js';
import type { DraftLine, OrderContent } from './order.model.js';

/** Loose goods rarely weigh exactly what was ordered; down to this share they are not short. */
const MIN_LOOSE_GOODS_RATIO = 0.9;

type NamedProduct = Pick<DraftLine, 'productId' | 'name'>;

/** Snapshots `product` and its price into a new line. */
export function createDraftLine(
  product: PricedProduct,
  position: number,
  orderedQty: number,
): DraftLine {
  return {
    id: randomUUID(),
    productId: product.id,
    position,
    name: product.name,
    sku: product.sku,
    unit: product.unit,
    packSize: product.packSize,
    categoryIcon: product.categoryIcon,
    soldByWeight: product.soldByWeight,
    nominalWeightKg: product.nominalWeightKg,
    vatRate: product.vatRate,
    unitPriceMinor: product.unitPriceMinor,
    orderedQty,
    approvedQty: null,
    actualWeightKg: null,
    deliveredQty: null,
    note: '',
    batchReference: '',
    substitutesProductId: null,
  };
}

/** Loose goods are counted in kilograms, so their weight is also their quantity. */
export function isLooseGoods(
  line: Pick<DraftLine, 'soldByWeight' | 'unit'>,
): boolean {
  return line.soldByWeight && line.unit === LOOSE_GOODS_UNIT;
}

/** True when less was approved than ordered, or less delivered than approved. */
export function isLineShort(line: DraftLine): boolean {
  const approvedQty = line.approvedQty ?? line.orderedQty;
  const minimumQty = Big(line.orderedQty).times(
    isLooseGoods(line) ? MIN_LOOSE_GOODS_RATIO : 1,
  );
  return minimumQty.gt(approvedQty) || getBilledQty(line) < approvedQty;
}

/** Returns the `products` of an error's details. */
export function identifyProducts(lines: NamedProduct[]): NamedProduct[] {
  return lines.map(({ productId, name }) => ({ productId, name }));
}

export function assertWholeQuantities<
  Line extends NamedProduct & { soldByWeight: boolean },
>(lines: Line[], getQuantity: (line: Line) => number): void {
  const invalidLines = lines.filter(
    line => !line.soldByWeight && !Number.isInteger(getQuantity(line)),
  );
  if (invalidLines.length > 0) {
    throw new ApiError(
      'WHOLE_QUANTITY_REQUIRED',
      'Quantity must be an integer unless soldByWeight is true',
      { products: identifyProducts(invalidLines) },
    );
  }
}

/** Validates the lines, and calculates their amounts and the order's totals. */
export function calculateOrderContent(draftLines: DraftLine[]): OrderContent {
  assertWholeQuantities(draftLines, getBilledQty);
  const lines = draftLines.map(line => ({
    ...line,
    ...calculateLineAmounts(line),
  }));
  const netMinor = lines.reduce((sum, line) => sum + line.lineTotalMinor, 0);
  const vatMinor = lines.reduce((sum, line) => sum + line.vatMinor, 0);
  if (netMinor + vatMinor > MAX_AMOUNT_MINOR) {
    const message = `Order total ${netMinor + vatMinor} exceeds ${MAX_AMOUNT_MINOR} pence`;
    throw new ApiError('ORDER_TOTAL_TOO_LARGE', message, {
      fields: [{ path: 'lines', message }],
      amountMinor: MAX_AMOUNT_MINOR,
    });
  }
  return {
    lines,
    totals: {
      netMinor,
      vatMinor,
      isEstimate: lines.some(line => line.isEstimate),
      lineCount: lines.length,
      shortLineCount: lines.filter(isLineShort).length,
    },
  };
}
