import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module.js';
import { RunsModule } from '../runs/runs.module.js';
import { DeliveriesController } from './deliveries.controller.js';
import { DeliveryConflictService } from './delivery-conflict.service.js';
import { DeliveryReportRepository } from './delivery-report.repository.js';
import { DeliveryService } from './delivery.service.js';
import { DriverRunRepository } from './driver-run.repository.js';

@Module({
  imports: [OrdersModule, RunsModule],
  controllers: [DeliveriesController],
  providers: [
    DeliveryConflictService,
    DeliveryReportRepository,
    DeliveryService,
    DriverRunRepository,
  ],
})
export class DeliveriesModule {}
