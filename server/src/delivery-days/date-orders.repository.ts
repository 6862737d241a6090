import { Injectable } from '@nestjs/common';
import {
  OrderQueryRepository,
  type OrderSummaryRow,
} from '../orders/order-query.repository.js';
import { UNDELIVERED_STATUSES } from '../orders/order.model.js';

@Injectable()
export class DateOrdersRepository {
  constructor(private readonly orders: OrderQueryRepository) {}

  findUndeliveredOrders(
    supplierId: string,
    date: string,
  ): Promise<OrderSummaryRow[]> {
    return this.orders
      .selectSummaries(supplierId)
      .where('deliveryDate', '=', date)
      .where('status', 'in', UNDELIVERED_STATUSES)
      .orderBy('siteName')
      .orderBy('number')
      .execute();
  }
}
