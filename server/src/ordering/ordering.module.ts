import { Module } from '@nestjs/common';
import { DeliveryDaysModule } from '../delivery-days/delivery-days.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { PricingModule } from '../pricing/pricing.module.js';
import { LineResolver } from './line-resolver.js';
import { OrderEditService } from './order-edit.service.js';
import { OrderPlacementService } from './order-placement.service.js';
import { OrderingController } from './ordering.controller.js';
import { OrderingRepository } from './ordering.repository.js';
import { TradingTermsService } from './trading-terms.service.js';

@Module({
  imports: [DeliveryDaysModule, OrdersModule, PricingModule],
  controllers: [OrderingController],
  providers: [
    LineResolver,
    OrderEditService,
    OrderingRepository,
    OrderPlacementService,
    TradingTermsService,
  ],
  exports: [LineResolver, OrderPlacementService, TradingTermsService],
})
export class OrderingModule {}
