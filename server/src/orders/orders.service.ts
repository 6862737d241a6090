import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { NotFoundError, ValidationError } from '../common/api-error.js';
import { createPage, type Page } from '../common/pagination.js';
import { isLineShort } from './order-lines.js';
import { OrderMutationService } from './order-mutation.service.js';
import { OrderQueryRepository } from './order-query.repository.js';
import { getAllowedActions } from './order-transitions.js';
import type {
  CancelOrderRequest,
  Order,
  OrderListQuery,
  OrderSummary,
} from './orders.dto.js';

@Injectable()
export class OrdersService {
  constructor(
    private readonly queries: OrderQueryRepository,
    private readonly mutations: OrderMutationService,
  ) {}

  async listOrders(
    actor: Actor,
    query: OrderListQuery,
  ): Promise<Page<OrderSummary>> {
    const customerId = actor.customerId ?? query.customerId;
    const rows = await this.queries.findSummaries(actor.supplierId, {
      ...query,
      customerId,
    });
    const orders = rows.map(row => ({
      ...row,
      allowedActions: getAllowedActions(row.status, actor.role),
    }));
    return createPage(orders, query.limit, order => [
      order.deliveryDate,
      order.number,
    ]);
  }

  async getOrder(actor: Actor, orderId: string): Promise<Order> {
    const order = await this.queries.findDetail(actor.supplierId, orderId);
    if (!order) {
      throw new NotFoundError('Order', orderId);
    }
    return {
      ...order,
      lines: order.lines.map(line => ({ ...line, isShort: isLineShort(line) })),
      allowedActions: getAllowedActions(order.status, actor.role),
    };
  }

  async cancelOrder(
    actor: Actor,
    orderId: string,
    { version, reason }: CancelOrderRequest,
  ): Promise<Order> {
    const order = await this.mutations.lockOrderForAction(
      actor,
      orderId,
      version,
      'cancel',
    );
    if (actor.role === 'staff' && !reason) {
      throw ValidationError.forField(
        'reason',
        'Required when staff cancel an order',
      );
    }
    await this.mutations.transitionOrders(actor, [order], 'cancelled', {
      reason: reason || undefined,
    });
    return this.getOrder(actor, orderId);
  }
}
