import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module.js';
import { DateOrdersRepository } from './date-orders.repository.js';
import { DateOrdersService } from './date-orders.service.js';
import { DeliveryDayGenerator } from './delivery-day-generator.js';
import { DeliveryDayRepository } from './delivery-day.repository.js';
import { DeliveryScheduleController } from './delivery-schedule.controller.js';
import { DeliveryScheduleService } from './delivery-schedule.service.js';

@Module({
  imports: [OrdersModule],
  controllers: [DeliveryScheduleController],
  providers: [
    DateOrdersRepository,
    DateOrdersService,
    DeliveryDayGenerator,
    DeliveryDayRepository,
    DeliveryScheduleService,
  ],
  exports: [DeliveryDayRepository, DeliveryScheduleService],
})
export class DeliveryDaysModule {}
