import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { OrderMutationService } from '../orders/order-mutation.service.js';
import type { DraftLine, OrderRow } from '../orders/order.model.js';
import { OrderRepository } from '../orders/order.repository.js';
import { getBilledQty } from '../pricing/line-amounts.js';
import {
  applyLineEdits,
  approveLines,
  hasNoQuantity,
  isWeightMissing,
} from './review-lines.js';
import { ReviewQueueRepository } from './review-queue.repository.js';
import type {
  BulkApproval,
  BulkApprovalRequest,
  OrderWeight,
  ProductWeightsRequest,
  ReviewQueue,
  SkippedOrder,
} from './review.dto.js';

interface LockedOrder {
  order: OrderRow;
  lines: DraftLine[];
}

/** Reads the closed orders, and weighs or approves many of them at once. */
@Injectable()
export class ReviewQueueService {
  constructor(
    private readonly queue: ReviewQueueRepository,
    private readonly orders: OrderRepository,
    private readonly mutations: OrderMutationService,
  ) {}

  async getReviewQueue({ supplierId }: Actor): Promise<ReviewQueue> {
    return { items: await this.queue.findClosedOrders(supplierId) };
  }

  async approveReadyOrders(
    actor: Actor,
    request: BulkApprovalRequest,
  ): Promise<BulkApproval> {
    const lockedOrders = await this.lockOrders(
      actor,
      request.orders.map(order => order.id),
    );
    const readyOrders: LockedOrder[] = [];
    const skippedOrders: SkippedOrder[] = [];
    for (const [index, { order, lines }] of lockedOrders.entries()) {
      const reason = findSkipReason(
        { order, lines },
        request.orders[index].version,
      );
      if (reason) {
        const unweighedProductNames = lines
          .filter(isWeightMissing)
          .map(line => line.name);
        skippedOrders.push({ id: order.id, reason, unweighedProductNames });
      } else {
        readyOrders.push({ order, lines: approveLines(lines) });
      }
    }
    const savedOrders = await this.mutations.saveLines(readyOrders);
    await this.mutations.transitionOrders(actor, savedOrders, 'approved');
    return { approvedCount: readyOrders.length, skippedOrders };
  }

  async saveProductWeights(
    actor: Actor,
    { productId, batchReference, weights }: ProductWeightsRequest,
  ): Promise<void> {
    const lockedOrders = await this.lockOrders(
      actor,
      weights.map(weight => weight.orderId),
    );
    const drafts = lockedOrders.map(({ order, lines }, index) => {
      assertLineUnchanged({ order, lines }, productId, weights[index]);
      const { actualWeightKg } = weights[index];
      return {
        order,
        lines: applyLineEdits(lines, [
          { productId, actualWeightKg, batchReference },
        ]),
      };
    });
    await this.mutations.saveLines(drafts);
  }

  /** Returns the orders in the sequence of `orderIds`. */
  private async lockOrders(
    { supplierId }: Actor,
    orderIds: string[],
  ): Promise<LockedOrder[]> {
    const orders = await this.orders.lockOrders(supplierId, orderIds);
    const orderById = new Map(orders.map(order => [order.id, order]));
    const linesByOrderId = await this.orders.findLinesByOrderId(
      supplierId,
      orderIds,
    );
    return orderIds.map(id => {
      const order = orderById.get(id);
      if (!order) {
        throw new NotFoundError('Order', id);
      }
      return { order, lines: linesByOrderId.get(id) ?? [] };
    });
  }
}

function findSkipReason(
  { order, lines }: LockedOrder,
  expectedVersion: number,
): SkippedOrder['reason'] | undefined {
  if (order.status !== 'closed' || order.version !== expectedVersion) {
    return 'order_changed';
  }
  if (hasNoQuantity(lines)) {
    return 'nothing_to_approve';
  }
  return lines.some(isWeightMissing) ? 'weight_required' : undefined;
}

/**
 * Compares the line instead of the order's version, so that staff who weigh different products of
 * the same orders do not conflict.
 */
function assertLineUnchanged(
  { order, lines }: LockedOrder,
  productId: string,
  { previousQty, previousWeightKg }: OrderWeight,
): void {
  const isUnchanged = lines.some(
    line =>
      line.productId === productId &&
      getBilledQty(line) === previousQty &&
      line.actualWeightKg === previousWeightKg,
  );
  if (order.status !== 'closed' || !isUnchanged) {
    throw new ApiError(
      'VERSION_CONFLICT',
      `Status, quantity or weight changed: orderId=${order.id} productId=${productId}`,
      { orderId: order.id },
    );
  }
}
