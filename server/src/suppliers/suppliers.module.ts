import { Module } from '@nestjs/common';
import { DeliveryDaysModule } from '../delivery-days/delivery-days.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { SupplierRepository } from './supplier.repository.js';
import { SuppliersController } from './suppliers.controller.js';
import { SuppliersService } from './suppliers.service.js';

@Module({
  imports: [DeliveryDaysModule, OrdersModule],
  controllers: [SuppliersController],
  providers: [SupplierRepository, SuppliersService],
})
export class SuppliersModule {}
