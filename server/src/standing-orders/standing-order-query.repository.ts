import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import type { StandingOrder } from './standing-orders.dto.js';

const RECENT_OCCURRENCE_COUNT = 8;
const PLACEMENT_LEAD_TIME = '24 hours';
/** Keeps the cost of the search for overdue dates independent of a standing order's age. */
const MAX_OVERDUE_DAY_COUNT = 14;

export interface DueOccurrence {
  standingOrderId: string;
  deliveryDate: string;
  cutoffAt: string;
}

// These fragments refer to the standing_orders and customers rows of the enclosing query.

const isOrderableDay = sql`(day.open
  and coalesce(extract(isodow from day.date) = any (customers.delivery_weekdays), true))`;

/** The standing order's delivery days that are not paused and not decided. */
const pendingDays = sql`
  select * from delivery_days
  where supplier_id = standing_orders.supplier_id
    and extract(isodow from date) = any (standing_orders.weekdays)
    and (date between pause_starts_on and pause_ends_on) is not true
    and not exists (
      select from standing_order_occurrences
      where supplier_id = standing_orders.supplier_id
        and standing_order_id = standing_orders.id and delivery_date = date)`;

/** Whether the day took orders at any time since the standing order took effect. */
const wasOpenWhileEffective = sql`coalesce(pending.ordering_closed_at, pending.cutoff_at)
  > greatest(standing_orders.effective_from, pending.added_at)`;

@Injectable()
export class StandingOrderQueryRepository {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  findStandingOrders(
    supplierId: string,
    filter: { id: string } | { siteId: string },
  ): Promise<StandingOrder[]> {
    return this.database.query
      .selectFrom('standingOrders')
      .select(({ selectFrom }) => [
        'id',
        'version',
        'weekdays',
        'note',
        'poReference',
        'pauseStartsOn',
        'pauseEndsOn',
        selectFrom('sites')
          .select('name')
          .whereRef('sites.id', '=', 'siteId')
          .$asScalar()
          .$notNull()
          .as('siteName'),
        sql<string | null>`(
          select min(day.date) from customers, (${pendingDays}) as day
          where customers.id = standing_orders.customer_id
            and day.cutoff_at > ${this.clock.getNow()} and ${isOrderableDay})`.as(
          'nextDeliveryDate',
        ),
        jsonArrayFrom(
          selectFrom('standingOrderLines as line')
            .innerJoin('products', 'products.id', 'line.productId')
            .select(['productId', 'name', 'orderedQty', 'line.note'])
            .where('line.supplierId', '=', supplierId)
            .whereRef('standingOrderId', '=', 'standingOrders.id')
            .orderBy('position'),
        ).as('lines'),
        jsonArrayFrom(
          selectFrom('standingOrderOccurrences as occurrence')
            .select(eb => [
              'deliveryDate',
              'outcome',
              'droppedProductNames',
              jsonObjectFrom(
                eb
                  .selectFrom('orders')
                  .select([
                    'orders.id',
                    'number',
                    'status',
                    'orders.deliveryDate',
                  ])
                  .whereRef('orders.id', '=', 'occurrence.orderId'),
              ).as('order'),
            ])
            .where('occurrence.supplierId', '=', supplierId)
            .whereRef('standingOrderId', '=', 'standingOrders.id')
            .orderBy('deliveryDate', 'desc')
            .limit(RECENT_OCCURRENCE_COUNT),
        ).as('occurrences'),
      ])
      .where(eb => eb.and({ supplierId, ...filter }))
      .orderBy('weekdays')
      .execute();
  }

  /**
   * A date is due once it is the customer's next open date, or near its cut-off if that is sooner.
   * It stays due after the cut-off until it is decided.
   */
  async findDueOccurrences(
    supplierId: string,
    standingOrderId?: string,
  ): Promise<DueOccurrence[]> {
    const now = this.clock.getNow();
    const earliestCutoff = this.clock.getInstantAfter({
      days: -MAX_OVERDUE_DAY_COUNT,
    });
    const { rows } = await sql<DueOccurrence>`
      select standing_orders.id as standing_order_id, pending.date as delivery_date, pending.cutoff_at
      from standing_orders
      join customers on customers.id = standing_orders.customer_id and not customers.archived
      join sites on sites.id = standing_orders.site_id and not sites.archived
      cross join lateral (
        select min(day.date) as date from delivery_days as day
        where day.supplier_id = ${supplierId} and day.cutoff_at > ${now} and ${isOrderableDay}
      ) next_open
      cross join lateral (${pendingDays}) pending
      where standing_orders.supplier_id = ${supplierId}
        and ${standingOrderId ? sql`standing_orders.id = ${standingOrderId}` : sql`true`}
        and pending.cutoff_at > ${earliestCutoff} and ${wasOpenWhileEffective}
        and (pending.date = next_open.date
          or pending.cutoff_at - ${PLACEMENT_LEAD_TIME}::interval <= ${now})
      order by pending.date`.execute(this.database.query);
    return rows;
  }
}
