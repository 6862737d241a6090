import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import type { SupplierContext } from '../common/actor.js';
import { Database } from '../database/database.js';
import { aggregateAsJsonText } from '../database/json-text.js';
import {
  type PricedProduct,
  PriceRepository,
} from '../pricing/price.repository.js';
import {
  type CatalogueCategory,
  catalogueProductSchema,
  type ProductInformation,
  type UsualProduct,
} from './catalogue.dto.js';

const MAX_USUAL_PRODUCT_COUNT = 60;

@Injectable()
export class CatalogueRepository {
  constructor(
    private readonly database: Database,
    private readonly prices: PriceRepository,
  ) {}

  /** Returns the customer's products by name, and the categories that they belong to. */
  findProducts(
    context: SupplierContext,
    customerId: string,
  ): Promise<{ productsJson: string; categoryIds: (string | null)[] }> {
    const { query } = this.database;
    const sortedProducts = query
      .selectFrom(
        this.prices.selectPricedProducts(context, customerId).as('product'),
      )
      .selectAll()
      .orderBy(sql`name collate natural_order`)
      .orderBy(sql`sku collate natural_order`);
    return query
      .selectFrom(sortedProducts.as('product'))
      .select([
        aggregateAsJsonText<PricedProduct>(
          catalogueProductSchema.keyof().options,
        ).as('productsJson'),
        sql<
          (string | null)[]
        >`coalesce(array_agg(distinct category_id), '{}')`.as('categoryIds'),
      ])
      .executeTakeFirstOrThrow();
  }

  findCategories(supplierId: string): Promise<CatalogueCategory[]> {
    return this.database.query
      .selectFrom('categories')
      .select(['id', 'name', 'icon'])
      .where('supplierId', '=', supplierId)
      .orderBy('position')
      .orderBy('name')
      .execute();
  }

  findProductInformation(
    supplierId: string,
    id: string,
  ): Promise<ProductInformation | undefined> {
    return this.database.query
      .selectFrom('products')
      .select(['description', 'allergens'])
      .where(eb => eb.and({ supplierId, id, active: true }))
      .$castTo<ProductInformation>()
      .executeTakeFirst();
  }

  /** Returns the products on most of the site's orders since `startDate`, most frequent first. */
  findUsualProducts(
    site: { supplierId: string; customerId: string; siteId: string },
    startDate: string,
  ): Promise<UsualProduct[]> {
    return this.database.query
      .selectFrom('orders')
      .innerJoin('orderLines', join =>
        join
          .onRef('orderLines.supplierId', '=', 'orders.supplierId')
          .onRef('orderLines.orderId', '=', 'orders.id'),
      )
      .select([
        'productId',
        sql<number>`(array_agg(ordered_qty order by delivery_date desc, number desc))[1]`.as(
          'lastOrderedQty',
        ),
      ])
      .where('orders.supplierId', '=', site.supplierId)
      .where('orders.customerId', '=', site.customerId)
      .where('siteId', '=', site.siteId)
      .where('deliveryDate', '>=', startDate)
      .where('status', '<>', 'cancelled')
      .where('orderedQty', '>', 0)
      .groupBy('productId')
      .orderBy(eb => eb.fn.countAll(), 'desc')
      .orderBy(eb => eb.fn.min('name'))
      .limit(MAX_USUAL_PRODUCT_COUNT)
      .execute();
  }
}
