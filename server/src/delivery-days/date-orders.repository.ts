import { Injectable } from '@nestjs/common';
import { OrderQueryRepository } from '../orders/order-query.repository.js';
import { UNDELIVERED_STATUSES } from '../orders/order.model.js';
import type { UndeliveredOrder } from './delivery-schedule.dto.js';

@Injectable()
export class DateOrdersRepository {
  constructor(private readonly orders: OrderQueryRepository) {}

  findUndeliveredOrders(
    supplierId: string,
    date: string,
  ): Promise<Omit<UndeliveredOrder, 'allowedActions'>[]> {
    return this.orders
      .selectSummaries(supplierId)
      .select(eb =>
        eb
          .selectFrom('customers')
          .select('deliveryWeekdays')
          .whereRef('customers.id', '=', 'orders.customerId')
          .as('deliveryWeekdays'),
      )
      .where('deliveryDate', '=', date)
      .where('status', 'in', UNDELIVERED_STATUSES)
      .orderBy('siteName')
      .orderBy('number')
      .execute();
  }
}
