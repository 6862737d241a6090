import { Module } from '@nestjs/common';
import { CutoffService } from './cutoff.service.js';
import { OrderEventService } from './order-event.service.js';
import { OrderMutationService } from './order-mutation.service.js';
import { OrderQueryRepository } from './order-query.repository.js';
import { OrderVatService } from './order-vat.service.js';
import { OrderRepository } from './order.repository.js';
import { OrdersController } from './orders.controller.js';
import { OrdersService } from './orders.service.js';

const providers = [
  CutoffService,
  OrderEventService,
  OrderMutationService,
  OrderQueryRepository,
  OrderRepository,
  OrdersService,
  OrderVatService,
];

@Module({ controllers: [OrdersController], providers, exports: providers })
export class OrdersModule {}
