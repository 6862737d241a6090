import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { Clock } from '../common/clock.js';
import { OrderEventService } from '../orders/order-event.service.js';
import { calculateOrderContent } from '../orders/order-lines.js';
import { OrderMutationService } from '../orders/order-mutation.service.js';
import { OrderRepository } from '../orders/order.repository.js';
import type { Order } from '../orders/orders.dto.js';
import { OrdersService } from '../orders/orders.service.js';
import { LineResolver } from './line-resolver.js';
import type { UpdateOrderRequest } from './ordering.dto.js';

@Injectable()
export class OrderEditService {
  constructor(
    private readonly lineResolver: LineResolver,
    private readonly orders: OrderRepository,
    private readonly ordersService: OrdersService,
    private readonly mutations: OrderMutationService,
    private readonly events: OrderEventService,
    private readonly clock: Clock,
  ) {}

  async updateOrder(
    actor: Actor,
    orderId: string,
    request: UpdateOrderRequest,
  ): Promise<Order> {
    const order = await this.mutations.lockOrderForAction(
      actor,
      orderId,
      request.version,
      'edit',
    );
    const existingLines = await this.orders.findLines(order);
    const { lines, totals } = calculateOrderContent(
      await this.lineResolver.resolveLines(
        actor,
        order.customerId,
        request.lines,
        existingLines,
      ),
    );

    await this.orders.deleteLinesExcept(
      order,
      lines.map(line => line.id),
    );
    await this.orders.upsertLines([{ order, lines }]);
    const orders = await this.orders.updateOrders([orderId], {
      ...totals,
      note: request.note,
      poReference: request.poReference,
    });
    await this.events.recordEvent({
      kind: 'changed',
      orders,
      actor,
      occurredAt: this.clock.getNow(),
    });
    return this.ordersService.getOrder(actor, orderId);
  }
}
