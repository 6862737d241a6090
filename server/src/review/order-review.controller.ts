import { Body, Controller, Post, Put } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import { type Order, orderSchema } from '../orders/orders.dto.js';
import { OrderReviewService } from './order-review.service.js';
import {
  type ReopenOrderRequest,
  reopenOrderRequestSchema,
  type ReviewOrderRequest,
  reviewOrderRequestSchema,
} from './review.dto.js';

@Controller('orders')
export class OrderReviewController {
  constructor(private readonly reviews: OrderReviewService) {}

  @Put(':id/review')
  @Endpoint({ access: ['staff'], response: orderSchema })
  saveOrderReview(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: reviewOrderRequestSchema }) request: ReviewOrderRequest,
  ): Promise<Order> {
    return this.reviews.saveOrderReview(actor, id, request);
  }

  @Post(':id/approve')
  @Endpoint({ access: ['staff'], response: orderSchema })
  approveOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: reviewOrderRequestSchema }) request: ReviewOrderRequest,
  ): Promise<Order> {
    return this.reviews.approveOrder(actor, id, request);
  }

  @Post(':id/reopen')
  @Endpoint({ access: ['staff'], response: orderSchema })
  reopenOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: reopenOrderRequestSchema }) request: ReopenOrderRequest,
  ): Promise<Order> {
    return this.reviews.reopenOrder(actor, id, request);
  }
}
