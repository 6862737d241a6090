import { Injectable } from '@nestjs/common';
import type { SupplierContext } from '../common/actor.js';
import { ApiError } from '../common/api-error.js';
import { createDraftLine } from '../orders/order-lines.js';
import type { DraftLine } from '../orders/order.model.js';
import { PriceRepository } from '../pricing/price.repository.js';
import type { RequestedLine } from './ordering.dto.js';
import { OrderingRepository } from './ordering.repository.js';

@Injectable()
export class LineResolver {
  constructor(
    private readonly prices: PriceRepository,
    private readonly ordering: OrderingRepository,
  ) {}

  /**
   * Turns requested lines into order lines. A product in `existingLines` keeps its snapshot; any
   * other is priced now. Throws when a product has no price, or not the price that was shown.
   */
  async resolveLines(
    context: SupplierContext,
    customerId: string,
    requestedLines: RequestedLine[],
    existingLines: DraftLine[] = [],
  ): Promise<DraftLine[]> {
    const productIds = requestedLines.map(line => line.productId);
    const products = await this.prices.findPricedProducts(
      context,
      customerId,
      productIds,
    );
    const newLines = products.map(product => createDraftLine(product, 0, 0));
    const snapshotByProductId = new Map(
      [...newLines, ...existingLines].map(line => [line.productId, line]),
    );

    const lines = requestedLines.flatMap((requested, position) => {
      const snapshot = snapshotByProductId.get(requested.productId);
      return snapshot
        ? [applyRequestedLine(snapshot, requested, position)]
        : [];
    });
    if (lines.length < requestedLines.length) {
      const unavailableIds = productIds.filter(
        id => !snapshotByProductId.has(id),
      );
      throw new ApiError(
        'PRODUCT_UNAVAILABLE',
        `${unavailableIds.length} products are inactive or have no price for customerId=${customerId}`,
        {
          products: await this.ordering.findProductNames(
            context.supplierId,
            unavailableIds,
          ),
        },
      );
    }
    assertPricesUnchanged(lines, requestedLines);
    return lines;
  }
}

function applyRequestedLine(
  snapshot: DraftLine,
  { orderedQty, note }: RequestedLine,
  position: number,
): DraftLine {
  const line = { ...snapshot, orderedQty, note, position };
  // A quantity or weight from the review no longer applies once the ordered quantity changes.
  return orderedQty === snapshot.orderedQty
    ? line
    : { ...line, approvedQty: null, actualWeightKg: null };
}

function assertPricesUnchanged(
  lines: DraftLine[],
  requestedLines: RequestedLine[],
): void {
  const changedLines = lines.filter(
    (line, index) =>
      line.unitPriceMinor !== requestedLines[index].unitPriceMinor,
  );
  if (changedLines.length > 0) {
    throw new ApiError(
      'PRICE_CHANGED',
      `unitPriceMinor differs from the current price on ${changedLines.length} lines`,
      {
        products: changedLines.map(({ productId, name, unitPriceMinor }) => ({
          productId,
          name,
          unitPriceMinor,
        })),
      },
    );
  }
}
