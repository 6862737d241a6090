import { hash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { categoryIconColumn } from '../categories/category-icon.js';
import { selectCatalogueRevision } from '../database/catalogue-revision.js';
import { Database } from '../database/database.js';
import { aggregateAsJsonText, findJsonTuples } from '../database/json-text.js';
import type { DB } from '../database/tables.generated.js';
import { OrderQueryRepository } from '../orders/order-query.repository.js';
import {
  type DayLine,
  type DayOrder,
  type DayView,
  type ProductTotal,
  productTotalSchema,
} from './day-view.dto.js';
import { PICK_LIST_LINE_KEYS } from './pick-list-line.js';

type DaySummary = Omit<DayView, 'etag' | 'products'>;

const lineQuantity = sql<number>`coalesce(approved_qty, ordered_qty)`;

@Injectable()
export class DayViewRepository {
  constructor(
    private readonly database: Database,
    private readonly orderQueries: OrderQueryRepository,
  ) {}

  findSummary(supplierId: string, date: string): Promise<DaySummary> {
    return this.selectSummary(supplierId, date).executeTakeFirstOrThrow();
  }

  /**
   * Returns a hash that changes whenever the summary or the product totals can, without reading
   * order lines: each write to a line also increments its order's version.
   */
  async findDayHash(supplierId: string, date: string): Promise<string> {
    const orderVersions = this.database.query
      .selectFrom('orders')
      .select(
        sql`string_agg(number || ':' || version, ',' order by number)`.as(
          'versions',
        ),
      )
      .where(eb => eb.and({ supplierId, deliveryDate: date }));
    const inputs = await this.selectSummary(supplierId, date)
      .select([
        orderVersions.as('orderVersions'),
        selectCatalogueRevision(supplierId).as('catalogueRevision'),
      ])
      .executeTakeFirstOrThrow();
    return hash('sha256', JSON.stringify([supplierId, inputs]), 'base64url');
  }

  async findProductTotalsJson(
    supplierId: string,
    date: string,
  ): Promise<string> {
    const { json } = await this.database.query
      .selectFrom(this.selectProductTotals(supplierId, date).as('total'))
      .select(
        aggregateAsJsonText<ProductTotal>(
          productTotalSchema.keyof().options,
        ).as('json'),
      )
      .executeTakeFirstOrThrow();
    return json;
  }

  /** Sorted by customer, with cancelled orders last. */
  findOrders(supplierId: string, date: string): Promise<DayOrder[]> {
    return this.orderQueries
      .selectSummaries(supplierId)
      .where('deliveryDate', '=', date)
      .orderBy(sql`status = 'cancelled'`)
      .orderBy('customerName')
      .orderBy('siteName')
      .orderBy('number')
      .execute();
  }

  findProductLines(
    supplierId: string,
    date: string,
    productId: string,
  ): Promise<DayLine[]> {
    return this.selectSortedLines(supplierId, date)
      .where('productId', '=', productId)
      .execute();
  }

  async countLines(supplierId: string, date: string): Promise<number> {
    const { lineCount } = await this.database.query
      .selectFrom('orders')
      .select(sql<number>`coalesce(sum(line_count), 0)`.as('lineCount'))
      .where(eb => eb.and({ supplierId, deliveryDate: date }))
      .where('status', '<>', 'cancelled')
      .executeTakeFirstOrThrow();
    return lineCount;
  }

  findPickListLineTuples(supplierId: string, date: string): Promise<string[]> {
    return findJsonTuples(
      this.database.query,
      this.selectSortedLines(supplierId, date),
      PICK_LIST_LINE_KEYS,
    );
  }

  findProduct(
    supplierId: string,
    id: string,
  ): Promise<{ name: string } | undefined> {
    return this.database.query
      .selectFrom('products')
      .select('name')
      .where(eb => eb.and({ supplierId, id }))
      .executeTakeFirst();
  }

  getSupplier(supplierId: string): Promise<{ name: string }> {
    return this.database.query
      .selectFrom('suppliers')
      .select('name')
      .where('id', '=', supplierId)
      .executeTakeFirstOrThrow();
  }

  /** In catalogue order. A product whose unit changed between orders has a row for each unit. */
  private selectProductTotals(supplierId: string, date: string) {
    const totals = this.selectLines(supplierId, date)
      .select([
        'productId',
        'unit',
        sql<boolean>`bool_or(sold_by_weight)`.as('soldByWeight'),
        sql<number>`count(distinct orders.customer_id)`.as('customerCount'),
        sql<number>`sum(${lineQuantity})`.as('quantity'),
        sql<
          number | null
        >`sum(coalesce(actual_weight_kg, ${lineQuantity} * nominal_weight_kg))`.as(
          'weightKg',
        ),
        sql<boolean>`bool_or(actual_weight_kg is null and ${lineQuantity} > 0)`.as(
          'isWeightEstimate',
        ),
        sql<number>`count(*) filter (where order_lines.is_estimate and status = 'closed')`.as(
          'missingWeightCount',
        ),
      ])
      .groupBy(['productId', 'unit']);
    return this.database.query
      .selectFrom(totals.as('totals'))
      .innerJoin('products', 'products.id', 'totals.productId')
      .leftJoin('categories', 'categories.id', 'products.categoryId')
      .selectAll('totals')
      .select([
        'products.name',
        'products.sku',
        'products.photoStoragePath',
        categoryIconColumn,
      ])
      .where('products.supplierId', '=', supplierId)
      .orderBy('categories.position')
      .orderBy('categories.name')
      .orderBy('products.name')
      .orderBy('totals.unit');
  }

  private selectSummary(
    supplierId: string,
    date: string,
  ): SelectQueryBuilder<DB, never, DaySummary> {
    const { query } = this.database;
    const cutoffAt = query
      .selectFrom('deliveryDays')
      .select('cutoffAt')
      .where(eb => eb.and({ supplierId, date, open: true }));
    const nextOrderDate = query
      .selectFrom('orders')
      .select('deliveryDate')
      .where('supplierId', '=', supplierId)
      .where('deliveryDate', '>', date)
      .where('status', '<>', 'cancelled')
      .orderBy('deliveryDate')
      .limit(1);
    const statusTotals = query
      .selectFrom('orders')
      .select([
        'status',
        sql<number>`count(*)`.as('orderCount'),
        sql<number>`sum(net_minor + vat_minor)`.as('totalMinor'),
        sql<boolean>`bool_or(is_estimate)`.as('isEstimate'),
      ])
      .where(eb => eb.and({ supplierId, deliveryDate: date }))
      .groupBy('status')
      .orderBy('status');
    const failedDeliveryCount = query
      .selectFrom('orders')
      .select(sql<number>`count(*)`.as('count'))
      .where(eb => eb.and({ supplierId, status: sql.lit('approved' as const) }))
      .where('deliveryDate', '<=', date)
      .where(
        ({ selectFrom }) =>
          selectFrom('runStops')
            .select(
              sql<boolean>`bool_and(run_stops.status = 'skipped')`.as(
                'isSkipped',
              ),
            )
            .where('runStops.supplierId', '=', supplierId)
            .whereRef('orderId', '=', 'orders.id')
            .where('removedAt', 'is', null),
        '=',
        true,
      );
    return query.selectNoFrom([
      failedDeliveryCount.$asScalar().as('failedDeliveryCount'),
      cutoffAt.as('cutoffAt'),
      nextOrderDate.as('nextOrderDate'),
      jsonArrayFrom(statusTotals).as('statusTotals'),
    ]);
  }

  /** Sorted by customer. */
  private selectSortedLines(supplierId: string, date: string) {
    return this.selectLines(supplierId, date)
      .innerJoin('customers', 'customers.id', 'orders.customerId')
      .innerJoin('sites', 'sites.id', 'orders.siteId')
      .select([
        'orderId',
        'orders.number as orderNumber',
        'orders.status as orderStatus',
        'orders.note as orderNote',
        'customers.name as customerName',
        'sites.name as siteName',
        'productId',
        'orderLines.name',
        'orderLines.note',
        'sku',
        'unit',
        'packSize',
        'soldByWeight',
        'nominalWeightKg',
        'actualWeightKg',
        'batchReference',
        lineQuantity.as('quantity'),
      ])
      .orderBy('customerName')
      .orderBy('siteName')
      .orderBy('orderNumber')
      .orderBy('position');
  }

  private selectLines(
    supplierId: string,
    date: string,
  ): SelectQueryBuilder<DB, 'orders' | 'orderLines', object> {
    return this.database.query
      .selectFrom('orders')
      .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
      .where('orders.supplierId', '=', supplierId)
      .where('orderLines.supplierId', '=', supplierId)
      .where('deliveryDate', '=', date)
      .where('status', '<>', 'cancelled');
  }
}
