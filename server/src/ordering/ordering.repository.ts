import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { Database } from '../database/database.js';
import { matchAnyId } from '../database/expressions.js';
import type { PlaceOrderRequest } from './ordering.dto.js';

export interface PlacementContext {
  customerId: string;
  /** Null when the date is not an open delivery day. */
  cutoffAt: string | null;
  /** The order that an earlier request with the same clientId created. */
  previousAttempt: { id: string; requestHash: string } | null;
  openOrderId: string | null;
}

@Injectable()
export class OrderingRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined when the site is unknown to the actor or archived. */
  findPlacementContext(
    supplierId: string,
    { siteId, deliveryDate, clientId }: PlaceOrderRequest,
  ): Promise<PlacementContext | undefined> {
    return this.database.query
      .selectFrom('sites')
      .innerJoin('customers', 'customers.id', 'sites.customerId')
      .select(({ selectFrom }) => [
        'sites.customerId',
        selectFrom('deliveryDays')
          .select('cutoffAt')
          .where(eb => eb.and({ supplierId, date: deliveryDate, open: true }))
          .as('cutoffAt'),
        jsonObjectFrom(
          selectFrom('orders')
            .select(['orders.id', 'requestHash'])
            .where(eb => eb.and({ supplierId, clientId }))
            .whereRef('orders.customerId', '=', 'sites.customerId'),
        ).as('previousAttempt'),
        selectFrom('orders')
          .select('orders.id')
          .where(eb =>
            eb.and({
              supplierId,
              siteId,
              deliveryDate,
              status: sql.lit('open' as const),
            }),
          )
          .as('openOrderId'),
      ])
      .where('sites.supplierId', '=', supplierId)
      .where('sites.id', '=', siteId)
      .where('sites.archived', '=', false)
      .where('customers.archived', '=', false)
      .executeTakeFirst();
  }

  findProductNames(
    supplierId: string,
    productIds: string[],
  ): Promise<{ productId: string; name: string }[]> {
    return this.database.query
      .selectFrom('products')
      .select(['id as productId', 'name'])
      .where('supplierId', '=', supplierId)
      .where(matchAnyId('id', productIds))
      .execute();
  }
}
