import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import { type Order, orderSchema } from '../orders/orders.dto.js';
import { OrderEditService } from './order-edit.service.js';
import { OrderPlacementService } from './order-placement.service.js';
import {
  type OrderingTerms,
  orderingTermsSchema,
  type PlaceOrderRequest,
  placeOrderRequestSchema,
  type SiteQuery,
  siteQuerySchema,
  type UpdateOrderRequest,
  updateOrderRequestSchema,
} from './ordering.dto.js';
import { TradingTermsService } from './trading-terms.service.js';

@Controller()
export class OrderingController {
  constructor(
    private readonly placement: OrderPlacementService,
    private readonly edits: OrderEditService,
    private readonly tradingTerms: TradingTermsService,
  ) {}

  @Get('ordering-terms')
  @Endpoint({ access: ['customer', 'staff'], response: orderingTermsSchema })
  getOrderingTerms(
    @CurrentActor() actor: Actor,
    @Query({ schema: siteQuerySchema }) query: SiteQuery,
  ): Promise<OrderingTerms> {
    return this.tradingTerms.getOrderingTerms(actor, query.siteId);
  }

  @Post('orders')
  @Endpoint({ access: ['customer', 'staff'], response: orderSchema })
  placeOrder(
    @CurrentActor() actor: Actor,
    @Body({ schema: placeOrderRequestSchema }) request: PlaceOrderRequest,
  ): Promise<Order> {
    return this.placement.placeOrder(actor, request);
  }

  @Put('orders/:id')
  @Endpoint({ access: ['customer', 'staff'], response: orderSchema })
  updateOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updateOrderRequestSchema }) request: UpdateOrderRequest,
  ): Promise<Order> {
    return this.edits.updateOrder(actor, id, request);
  }
}
