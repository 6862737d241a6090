import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module.js';
import { DayViewController } from './day-view.controller.js';
import { DayViewRepository } from './day-view.repository.js';
import { DayViewService } from './day-view.service.js';

@Module({
  imports: [OrdersModule],
  controllers: [DayViewController],
  providers: [DayViewRepository, DayViewService],
})
export class DayViewModule {}
