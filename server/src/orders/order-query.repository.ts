import { Injectable } from '@nestjs/common';
import { type Compilable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import { parseCursor } from '../common/pagination.js';
import { dateSchema } from '../common/schemas.js';
import { Database } from '../database/database.js';
import { matchSubstring } from '../database/expressions.js';
import { ReusableQuery } from '../database/reusable-query.js';
import type { DB, OrderStatus } from '../database/tables.generated.js';
import { linePhotoColumn } from './line-photo.js';
import {
  ORDER_LINE_COLUMNS,
  type OrderLine,
  UNDELIVERED_STATUSES,
} from './order.model.js';
import type { Order, OrderListQuery, OrderSummary } from './orders.dto.js';

export type OrderSummaryRow = Omit<OrderSummary, 'allowedActions'>;
export type LineWithPhoto = OrderLine & { photoStoragePath: string | null };
type OrderDetailRow = Omit<Order, 'allowedActions' | 'lines'> & {
  lines: LineWithPhoto[];
};

const STATUSES_BY_FILTER: Record<
  Exclude<OrderListQuery['filter'], 'all'>,
  OrderStatus[]
> = {
  upcoming: UNDELIVERED_STATUSES,
  open: ['open'],
  delivered: ['delivered'],
  cancelled: ['cancelled'],
};

const sortKeySchema = z.tuple([dateSchema, z.coerce.number().pipe(z.int32())]);

/** Reads orders in the shape of the API's responses. */
@Injectable()
export class OrderQueryRepository {
  private readonly detailQuery = new ReusableQuery(
    this.selectDetail.bind(this),
  );

  constructor(private readonly database: Database) {}

  selectSummaries(
    supplierId: string,
  ): SelectQueryBuilder<DB, 'orders', OrderSummaryRow> {
    return this.database.query
      .selectFrom('orders')
      .select(eb => [
        'orders.id',
        'orders.number',
        'orders.version',
        'orders.status',
        'orders.customerId',
        'orders.siteId',
        'orders.deliveryDate',
        'orders.cutoffAt',
        'orders.netMinor',
        'orders.vatMinor',
        'orders.isEstimate',
        'orders.lineCount',
        'orders.shortLineCount',
        eb
          .selectFrom('customers')
          .select('name')
          .whereRef('customers.id', '=', 'orders.customerId')
          .$asScalar()
          .$notNull()
          .as('customerName'),
        eb
          .selectFrom('sites')
          .select('name')
          .whereRef('sites.id', '=', 'orders.siteId')
          .$asScalar()
          .$notNull()
          .as('siteName'),
      ])
      .where('orders.supplierId', '=', supplierId);
  }

  /** Returns up to `limit + 1` orders, latest delivery date first. */
  findSummaries(
    supplierId: string,
    {
      filter,
      customerId,
      siteId,
      deliveryDate,
      search,
      cursor,
      limit,
    }: OrderListQuery,
  ): Promise<OrderSummaryRow[]> {
    let query = this.selectSummaries(supplierId).where(eb =>
      eb.and({ customerId, siteId, deliveryDate }),
    );
    if (filter !== 'all') {
      // A cached plan can match a partial index to literals, but not to parameters.
      const statuses = STATUSES_BY_FILTER[filter].map(status =>
        sql.lit(status),
      );
      query = query.where('status', 'in', statuses);
    }
    if (search) {
      query = query.where(eb =>
        eb.or([
          matchSubstring('number', search),
          matchSubstring('poReference', search),
          eb.exists(
            eb
              .selectFrom('orderLines')
              .select('orderLines.id')
              .whereRef('orderId', '=', 'orders.id')
              .where(matchSubstring('orderLines.name', search)),
          ),
        ]),
      );
    }
    if (cursor) {
      const [cursorDate, cursorNumber] = parseCursor(cursor, sortKeySchema);
      query = query.where(eb =>
        eb(
          eb.refTuple('deliveryDate', 'number'),
          '<',
          eb.tuple(cursorDate, cursorNumber),
        ),
      );
    }
    return query
      .orderBy('deliveryDate', 'desc')
      .orderBy('number', 'desc')
      .limit(limit + 1)
      .execute();
  }

  async findDetail(
    supplierId: string,
    orderId: string,
  ): Promise<OrderDetailRow | undefined> {
    const [order] = await this.detailQuery.execute(
      this.database.query,
      supplierId,
      orderId,
    );
    return order;
  }

  findLines(supplierId: string, orderId: string): Promise<LineWithPhoto[]> {
    return this.selectLines(supplierId, orderId).execute();
  }

  private selectLines(supplierId: string, orderId: string) {
    return this.database.query
      .selectFrom('orderLines')
      .select([...ORDER_LINE_COLUMNS, linePhotoColumn])
      .where(eb => eb.and({ supplierId, orderId }))
      .orderBy('position');
  }

  private selectDetail(
    supplierId: string,
    orderId: string,
  ): Compilable<OrderDetailRow> {
    const { query } = this.database;
    const key = { supplierId, orderId };
    const lines = this.selectLines(supplierId, orderId);
    const events = query
      .selectFrom('orderEvents')
      .select(['kind', 'occurredAt', 'actorName', 'actorRole', 'reason'])
      .where(eb => eb.and(key))
      .orderBy('id');
    const documents = query
      .selectFrom('documents')
      .select(['id', 'kind', 'reference'])
      .where(eb => eb.and(key))
      .where('supersededAt', 'is', null)
      .orderBy('createdAt')
      .orderBy('kind');
    const lastDeliveryAttempt = query
      .selectFrom('runStops')
      .select([
        'comment',
        'recipientName',
        'signaturePath',
        sql<boolean>`status = 'delivered'`.as('isDelivered'),
      ])
      .where(eb => eb.and(key))
      .where('status', '<>', 'pending')
      .orderBy('isDelivered', 'desc')
      .orderBy('completedAt', 'desc')
      .limit(1);

    return this.selectSummaries(supplierId)
      .select([
        'note',
        'poReference',
        'cancelReason',
        'repeatedFromId',
        jsonArrayFrom(lines).as('lines'),
        jsonArrayFrom(events).as('events'),
        jsonArrayFrom(documents).as('documents'),
        jsonObjectFrom(lastDeliveryAttempt).as('lastDeliveryAttempt'),
        sql<
          Order['runPosition']
        >`case when status = 'out_for_delivery' then get_run_position(id) end`.as(
          'runPosition',
        ),
      ])
      .where('id', '=', orderId);
  }
}
