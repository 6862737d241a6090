import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint } from '../common/decorators.js';
import { ReviewQueueService } from './review-queue.service.js';
import {
  type BulkApproval,
  type BulkApprovalRequest,
  bulkApprovalRequestSchema,
  bulkApprovalSchema,
  type ProductWeightsRequest,
  productWeightsRequestSchema,
  type ReviewQueue,
  reviewQueueSchema,
} from './review.dto.js';

@Controller('review-queue')
export class ReviewQueueController {
  constructor(private readonly queue: ReviewQueueService) {}

  @Get()
  @Endpoint({ access: ['staff'], response: reviewQueueSchema })
  getReviewQueue(@CurrentActor() actor: Actor): Promise<ReviewQueue> {
    return this.queue.getReviewQueue(actor);
  }

  @Post('approve')
  @Endpoint({ access: ['staff'], response: bulkApprovalSchema })
  approveReadyOrders(
    @CurrentActor() actor: Actor,
    @Body({ schema: bulkApprovalRequestSchema }) request: BulkApprovalRequest,
  ): Promise<BulkApproval> {
    return this.queue.approveReadyOrders(actor, request);
  }

  @Post('weights')
  @Endpoint({ access: ['staff'] })
  saveProductWeights(
    @CurrentActor() actor: Actor,
    @Body({ schema: productWeightsRequestSchema })
    request: ProductWeightsRequest,
  ): Promise<void> {
    return this.queue.saveProductWeights(actor, request);
  }
}
