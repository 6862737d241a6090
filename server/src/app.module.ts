import { Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module.js';
import { CoreModule } from './core.module.js';
import { DeliveryDaysModule } from './delivery-days/delivery-days.module.js';
import { HealthModule } from './health/health.module.js';
import { OrderingModule } from './ordering/ordering.module.js';
import { OrdersModule } from './orders/orders.module.js';
import { RequestModule } from './request/request.module.js';

@Module({
  imports: [
    CoreModule,
    RequestModule,
    AuthModule,
    DeliveryDaysModule,
    HealthModule,
    OrderingModule,
    OrdersModule,
  ],
})
export class AppModule {}
