import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { OrderQueryRepository } from '../orders/order-query.repository.js';
import { MAX_REVIEW_ORDER_COUNT, type QueuedOrder } from './review.dto.js';

@Injectable()
export class ReviewQueueRepository {
  constructor(private readonly orderQueries: OrderQueryRepository) {}

  /** Returns the closed orders, oldest delivery date first. */
  findClosedOrders(supplierId: string): Promise<QueuedOrder[]> {
    return this.orderQueries
      .selectSummaries(supplierId)
      .crossJoinLateral(eb =>
        eb
          .selectFrom('orderLines as line')
          .select([
            sql<number>`count(*) filter (where line.is_estimate)`.as(
              'missingWeightCount',
            ),
            sql<boolean>`bool_or(line.note <> '')`.as('hasNote'),
          ])
          .where('line.supplierId', '=', supplierId)
          .whereRef('line.orderId', '=', 'orders.id')
          .as('lines'),
      )
      .select([
        'lines.missingWeightCount',
        sql<boolean>`orders.note <> '' or lines.has_note`.as('hasNote'),
      ])
      .where('status', '=', sql.lit('closed' as const))
      .orderBy('deliveryDate')
      .orderBy('number')
      .limit(MAX_REVIEW_ORDER_COUNT)
      .execute();
  }
}
