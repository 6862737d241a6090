import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from '../database/database.js';
import type {
  CatalogueCategory,
  ProductInformation,
  UsualProduct,
} from './catalogue.dto.js';

const MAX_USUAL_PRODUCT_COUNT = 60;

@Injectable()
export class CatalogueRepository {
  constructor(private readonly database: Database) {}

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
