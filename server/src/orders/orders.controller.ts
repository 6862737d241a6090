import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import type { Page } from '../common/pagination.js';
import {
  type CancelOrderRequest,
  cancelOrderRequestSchema,
  type Order,
  type OrderListQuery,
  orderListQuerySchema,
  orderPageSchema,
  orderSchema,
  type OrderSummary,
} from './orders.dto.js';
import { OrdersService } from './orders.service.js';

@Controller('orders')
export class OrdersController {
  constructor(private readonly orders: OrdersService) {}

  @Get()
  @Endpoint({ access: ['customer', 'staff'], response: orderPageSchema })
  listOrders(
    @CurrentActor() actor: Actor,
    @Query({ schema: orderListQuerySchema }) query: OrderListQuery,
  ): Promise<Page<OrderSummary>> {
    return this.orders.listOrders(actor, query);
  }

  @Get(':id')
  @Endpoint({ access: ['customer', 'staff'], response: orderSchema })
  getOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<Order> {
    return this.orders.getOrder(actor, id);
  }

  @Post(':id/cancel')
  @Endpoint({ access: ['customer', 'staff'], response: orderSchema })
  cancelOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: cancelOrderRequestSchema }) request: CancelOrderRequest,
  ): Promise<Order> {
    return this.orders.cancelOrder(actor, id, request);
  }
}
