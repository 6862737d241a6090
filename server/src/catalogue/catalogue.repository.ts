import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import type { SupplierContext } from '../common/actor.js';
import { Database } from '../database/database.js';
import { findJsonRows } from '../database/json-text.js';
import { PriceRepository } from '../pricing/price.repository.js';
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

  /** Returns the customer's products by name. */
  findProductJsonRows(
    context: SupplierContext,
    customerId: string,
  ): Promise<string[]> {
    return findJsonRows(
      this.database.query,
      this.selectProducts(context, customerId)
        .selectAll()
        .orderBy(sql`name collate natural_order`)
        .orderBy(sql`sku collate natural_order`),
      catalogueProductSchema.keyof().options,
    );
  }

  /** Returns the categories that hold any of the customer's products. */
  findCategories(
    context: SupplierContext,
    customerId: string,
  ): Promise<CatalogueCategory[]> {
    const usedCategoryIds = this.selectProducts(context, customerId).select(
      'categoryId',
    );
    return this.database.query
      .selectFrom('categories')
      .select(['id', 'name', 'icon'])
      .where('supplierId', '=', context.supplierId)
      .where('id', 'in', usedCategoryIds)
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

  private selectProducts(context: SupplierContext, customerId: string) {
    return this.database.query.selectFrom(
      this.prices.selectPricedProducts(context, customerId).as('product'),
    );
  }
}
