import { Module } from '@nestjs/common';
import { OrderingModule } from '../ordering/ordering.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { OrderReviewController } from './order-review.controller.js';
import { OrderReviewService } from './order-review.service.js';
import { ReviewQueueController } from './review-queue.controller.js';
import { ReviewQueueRepository } from './review-queue.repository.js';
import { ReviewQueueService } from './review-queue.service.js';

@Module({
  imports: [OrderingModule, OrdersModule],
  controllers: [OrderReviewController, ReviewQueueController],
  providers: [OrderReviewService, ReviewQueueRepository, ReviewQueueService],
})
export class ReviewModule {}
