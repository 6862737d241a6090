import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module.js';
import { OrderReviewService } from './order-review.service.js';
import { ReviewController } from './review.controller.js';

@Module({
  imports: [OrdersModule],
  controllers: [ReviewController],
  providers: [OrderReviewService],
})
export class ReviewModule {}
