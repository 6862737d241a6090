import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module.js';
import { OrderingModule } from '../ordering/ordering.module.js';
import { PricingModule } from '../pricing/pricing.module.js';
import { OccurrenceRepository } from './occurrence.repository.js';
import { OccurrenceService } from './occurrence.service.js';
import { StandingOrderQueryRepository } from './standing-order-query.repository.js';
import { StandingOrderJob } from './standing-order.job.js';
import { StandingOrderRepository } from './standing-order.repository.js';
import { StandingOrdersController } from './standing-orders.controller.js';
import { StandingOrdersService } from './standing-orders.service.js';

@Module({
  imports: [NoticesModule, OrderingModule, PricingModule],
  controllers: [StandingOrdersController],
  providers: [
    OccurrenceRepository,
    OccurrenceService,
    StandingOrderJob,
    StandingOrderQueryRepository,
    StandingOrderRepository,
    StandingOrdersService,
  ],
  exports: [StandingOrdersService],
})
export class StandingOrdersModule {}
