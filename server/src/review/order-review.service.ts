import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { ValidationError } from '../common/api-error.js';
import { MAX_ORDER_LINE_COUNT } from '../common/limits.js';
import { LineResolver } from '../ordering/line-resolver.js';
import { OrderMutationService } from '../orders/order-mutation.service.js';
import type { DraftLine, OrderRow } from '../orders/order.model.js';
import { OrderRepository } from '../orders/order.repository.js';
import type { Order } from '../orders/orders.dto.js';
import { OrdersService } from '../orders/orders.service.js';
import { getBilledQty } from '../pricing/line-amounts.js';
import {
  applyLineEdits,
  approveLines,
  assertValidSubstitutes,
} from './review-lines.js';
import type {
  LineEdit,
  ReopenOrderRequest,
  ReviewOrderRequest,
} from './review.dto.js';

@Injectable()
export class OrderReviewService {
  constructor(
    private readonly lineResolver: LineResolver,
    private readonly orders: OrderRepository,
    private readonly ordersService: OrdersService,
    private readonly mutations: OrderMutationService,
  ) {}

  async saveOrderReview(
    actor: Actor,
    orderId: string,
    request: ReviewOrderRequest,
  ): Promise<Order> {
    const { order, lines } = await this.lockAndEditOrder(
      actor,
      orderId,
      request,
    );
    await this.replaceLines(order, lines);
    return this.ordersService.getOrder(actor, orderId);
  }

  async approveOrder(
    actor: Actor,
    orderId: string,
    request: ReviewOrderRequest,
  ): Promise<Order> {
    const { order, lines } = await this.lockAndEditOrder(
      actor,
      orderId,
      request,
    );
    await this.replaceLines(order, approveLines(lines));
    await this.mutations.transitionOrders(actor, [order], 'approved');
    return this.ordersService.getOrder(actor, orderId);
  }

  async reopenOrder(
    actor: Actor,
    orderId: string,
    { version }: ReopenOrderRequest,
  ): Promise<Order> {
    const order = await this.mutations.lockOrderForAction(
      actor,
      orderId,
      version,
      'reopen',
    );
    await this.mutations.transitionOrders(actor, [order], 'reopened');
    return this.ordersService.getOrder(actor, orderId);
  }

  /** Returns the locked order, and its lines with the request's edits, not yet saved. */
  private async lockAndEditOrder(
    actor: Actor,
    orderId: string,
    { version, lines: edits }: ReviewOrderRequest,
  ): Promise<{ order: OrderRow; lines: DraftLine[] }> {
    const order = await this.mutations.lockOrderForAction(
      actor,
      orderId,
      version,
      'approve',
    );
    const savedLines = await this.orders.findLines(order);
    assertValidSubstitutes(savedLines, edits);
    const addedLines = await this.createAddedLines(
      actor,
      order,
      savedLines,
      edits,
    );
    const lines = applyLineEdits([...savedLines, ...addedLines], edits)
      // An ordered line at 0 records a shortage; an added line at 0 records nothing.
      .filter(line => line.orderedQty > 0 || getBilledQty(line) > 0)
      .map((line, position) => ({ ...line, position }));
    if (lines.length > MAX_ORDER_LINE_COUNT) {
      throw ValidationError.forField(
        'lines',
        `Expected at most ${MAX_ORDER_LINE_COUNT} lines in the order`,
      );
    }
    return { order, lines };
  }

  private async createAddedLines(
    actor: Actor,
    order: OrderRow,
    savedLines: DraftLine[],
    edits: LineEdit[],
  ): Promise<DraftLine[]> {
    const savedProductIds = new Set(savedLines.map(line => line.productId));
    const requestedLines = edits
      .filter(edit => !savedProductIds.has(edit.productId))
      .map(({ productId, unitPriceMinor = 0 }) => ({
        productId,
        unitPriceMinor,
        orderedQty: 0,
        note: '',
      }));
    return requestedLines.length > 0
      ? this.lineResolver.resolveLines(actor, order.customerId, requestedLines)
      : [];
  }

  private async replaceLines(
    order: OrderRow,
    lines: DraftLine[],
  ): Promise<void> {
    await this.orders.deleteLinesExcept(
      order,
      lines.map(line => line.id),
    );
    await this.mutations.saveLines([{ order, lines }]);
  }
}
