import { Body, Controller, Post, Put } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import { type Order, orderSchema } from '../orders/orders.dto.js';
import { OrderEditService } from './order-edit.service.js';
import { OrderPlacementService } from './order-placement.service.js';
import {
  type PlaceOrderRequest,
  placeOrderRequestSchema,
  type UpdateOrderRequest,
  updateOrderRequestSchema,
} from './ordering.dto.js';

@Controller('orders')
export class OrderingController {
  constructor(
    private readonly placement: OrderPlacementService,
    private readonly edits: OrderEditService,
  ) {}

  @Post()
  @Endpoint({ access: ['customer', 'staff'], response: orderSchema })
  placeOrder(
    @CurrentActor() actor: Actor,
    @Body({ schema: placeOrderRequestSchema }) request: PlaceOrderRequest,
  ): Promise<Order> {
    return this.placement.placeOrder(actor, request);
  }

  @Put(':id')
  @Endpoint({ access: ['customer', 'staff'], response: orderSchema })
  updateOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updateOrderRequestSchema }) request: UpdateOrderRequest,
  ): Promise<Order> {
    return this.edits.updateOrder(actor, id, request);
  }
}
