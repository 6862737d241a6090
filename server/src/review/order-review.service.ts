import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { OrderMutationService } from '../orders/order-mutation.service.js';
import { OrderRepository } from '../orders/order.repository.js';
import type { Order } from '../orders/orders.dto.js';
import { OrdersService } from '../orders/orders.service.js';
import { applyLineEdits, approveLines } from './review-lines.js';
import type { ReopenOrderRequest, ReviewOrderRequest } from './review.dto.js';

@Injectable()
export class OrderReviewService {
  constructor(
    private readonly orders: OrderRepository,
    private readonly ordersService: OrdersService,
    private readonly mutations: OrderMutationService,
  ) {}

  async approveOrder(
    actor: Actor,
    orderId: string,
    request: ReviewOrderRequest,
  ): Promise<Order> {
    const order = await this.mutations.lockOrderForAction(
      actor,
      orderId,
      request.version,
      'approve',
    );
    const lines = approveLines(
      applyLineEdits(await this.orders.findLines(order), request.lines),
    );
    const orders = await this.mutations.saveLines([{ order, lines }]);
    await this.mutations.transitionOrders(actor, orders, 'approved');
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
}
