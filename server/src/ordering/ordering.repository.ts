import { Injectable } from '@nestjs/common';
import { type Compilable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { Database } from '../database/database.js';
import { matchAnyId } from '../database/expressions.js';
import { ReusableQuery } from '../database/reusable-query.js';
import type { DB } from '../database/tables.generated.js';
import type { OrderableDate, PlaceOrderRequest } from './ordering.dto.js';
import type { TradingTerms } from './trading-terms.js';

export interface PlacementContext extends TradingTerms {
  /** Null when the date is not an open delivery day. */
  cutoffAt: string | null;
  /** The order that an earlier request with the same clientId created. */
  previousAttempt: { id: string; requestHash: string } | null;
  openOrderId: string | null;
}

@Injectable()
export class OrderingRepository {
  private readonly placementContextQuery = new ReusableQuery(
    this.selectPlacementContext.bind(this),
  );

  constructor(private readonly database: Database) {}

  /** Returns undefined when the site is unknown to the actor or archived. */
  async findPlacementContext(
    supplierId: string,
    { siteId, deliveryDate, clientId }: PlaceOrderRequest,
  ): Promise<PlacementContext | undefined> {
    const [context] = await this.placementContextQuery.execute(
      this.database.query,
      supplierId,
      siteId,
      deliveryDate,
      clientId,
    );
    return context;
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

  findTradingTerms(
    supplierId: string,
    siteId: string,
  ): Promise<TradingTerms | undefined> {
    return this.selectTradingTerms(supplierId, siteId).executeTakeFirst();
  }

  /** Returns the supplier's open dates from `startDate`, each with the site's orders. */
  findOpenDates(
    supplierId: string,
    { customerId, siteId }: { customerId: string; siteId: string },
    startDate: string,
  ): Promise<OrderableDate[]> {
    return this.database.query
      .selectFrom('deliveryDays')
      .select(({ selectFrom }) => [
        'date',
        'cutoffAt',
        jsonObjectFrom(
          selectFrom('orders')
            .select(['id', 'number'])
            .where(eb =>
              eb.and({ supplierId, siteId, status: sql.lit('open' as const) }),
            )
            .whereRef('deliveryDate', '=', 'date'),
        ).as('openOrder'),
        jsonObjectFrom(
          selectFrom('orders')
            .select(['id', 'number'])
            .where(eb => eb.and({ supplierId, customerId, siteId }))
            .whereRef('deliveryDate', '=', 'date')
            .where('status', 'not in', ['open', 'cancelled'])
            .orderBy('number', 'desc')
            .limit(1),
        ).as('closedOrder'),
      ])
      .where(eb => eb.and({ supplierId, open: true }))
      .where('date', '>=', startDate)
      .orderBy('date')
      .execute();
  }

  private selectPlacementContext(
    supplierId: string,
    siteId: string,
    deliveryDate: string,
    clientId: string,
  ): Compilable<PlacementContext> {
    return this.selectTradingTerms(supplierId, siteId)
      .select(({ selectFrom }) => [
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
      .where('sites.archived', '=', false);
  }

  private selectTradingTerms(
    supplierId: string,
    siteId: string,
  ): SelectQueryBuilder<DB, 'sites' | 'customers', TradingTerms> {
    return this.database.query
      .selectFrom('sites')
      .innerJoin('customers', 'customers.id', 'sites.customerId')
      .select([
        'sites.customerId',
        'minimumOrderMinor',
        'deliveryWeekdays',
        sql<boolean>`on_hold or customers.archived`.as('onHold'),
      ])
      .where('sites.supplierId', '=', supplierId)
      .where('sites.id', '=', siteId);
  }
}
