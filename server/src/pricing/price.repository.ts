import { hash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { type SelectQueryBuilder, sql } from 'kysely';
import { categoryIconColumn } from '../categories/category-icon.js';
import type { SupplierContext } from '../common/actor.js';
import { Clock } from '../common/clock.js';
import { selectCatalogueRevision } from '../database/catalogue-revision.js';
import { Database } from '../database/database.js';
import { matchAnyId } from '../database/expressions.js';
import { ReusableQuery } from '../database/reusable-query.js';
import type { CategoryIcon, DB } from '../database/tables.generated.js';

/** A product as one customer can order it today. */
export interface PricedProduct {
  id: string;
  name: string;
  sku: string;
  unit: string;
  packSize: string;
  categoryId: string | null;
  categoryIcon: CategoryIcon;
  photoStoragePath: string | null;
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  /** Zero when the supplier has no VAT number. */
  vatRate: number;
  /** The lowest active offer, or else the price list's price. */
  unitPriceMinor: number;
  listPriceMinor: number | null;
  isOffer: boolean;
}

type PricedProductQuery = Pick<
  SelectQueryBuilder<DB, 'products', PricedProduct>,
  'as'
>;

@Injectable()
export class PriceRepository {
  private readonly pricedProductsQuery = new ReusableQuery(
    (
      supplierId: string,
      customerId: string,
      date: string,
      productIds: string[],
    ) =>
      this.database.query
        .selectFrom(
          this.selectPricesOnDate(supplierId, customerId, date).as('product'),
        )
        .selectAll()
        .where(matchAnyId('id', productIds)),
  );

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  findPricedProducts(
    context: SupplierContext,
    customerId: string,
    productIds: string[],
  ): Promise<PricedProduct[]> {
    return this.pricedProductsQuery.execute(
      this.database.query,
      context.supplierId,
      customerId,
      this.clock.getToday(context.timezone),
      productIds,
    );
  }

  /** Selects the active products that have a price for the customer today. */
  selectPricedProducts(
    { supplierId, timezone }: SupplierContext,
    customerId: string,
  ): PricedProductQuery {
    const today = this.clock.getToday(timezone);
    return this.selectPricesOnDate(supplierId, customerId, today);
  }

  private selectPricesOnDate(
    supplierId: string,
    customerId: string,
    date: string,
  ): PricedProductQuery {
    const { query } = this.database;
    const priceListId = query
      .selectFrom('customers')
      .select('priceListId')
      .where('id', '=', customerId);
    const vatNumber = query
      .selectFrom('suppliers')
      .select('vatNumber')
      .where('id', '=', supplierId);
    const activeOffers = this.selectActiveOffers(supplierId, customerId, date);
    const unitPrice = sql<number>`coalesce(offer.price_minor, item.unit_price_minor)`;

    return query
      .selectFrom('products')
      .leftJoin('categories', 'categories.id', 'products.categoryId')
      .leftJoin(activeOffers.as('offer'), 'offer.productId', 'products.id')
      .leftJoin('priceListItems as item', join =>
        join
          .on('item.supplierId', '=', supplierId)
          .on('item.priceListId', '=', priceListId)
          .onRef('item.productId', '=', 'products.id'),
      )
      .select([
        'products.id',
        'products.name',
        'sku',
        'unit',
        'packSize',
        'categoryId',
        'photoStoragePath',
        'soldByWeight',
        'nominalWeightKg',
        'item.unitPriceMinor as listPriceMinor',
        unitPrice.as('unitPriceMinor'),
        sql<boolean>`offer.price_minor is not null`.as('isOffer'),
        categoryIconColumn,
        sql<number>`case when ${vatNumber} is null then 0 else vat_rate end`.as(
          'vatRate',
        ),
      ])
      .where('products.supplierId', '=', supplierId)
      .where('products.active', '=', true)
      .where(unitPrice, 'is not', null);
  }

  /**
   * Returns a hash that changes whenever the result of `findPricedProducts` can, without reading
   * the products. Returns undefined when the customer is unknown to the actor.
   */
  async findPricingHash(
    context: SupplierContext,
    customerId: string,
  ): Promise<string | undefined> {
    const activeOffers = this.selectActiveOffers(
      context.supplierId,
      customerId,
      this.clock.getToday(context.timezone),
    );
    const inputs = await this.database.query
      .selectFrom('customers')
      .innerJoin('suppliers', 'suppliers.id', 'customers.supplierId')
      .select(({ selectFrom }) => [
        'priceListId',
        'vatNumber',
        selectCatalogueRevision(context.supplierId).as('catalogueRevision'),
        selectFrom(activeOffers.as('offer'))
          .select(
            sql`string_agg(offer::text, ',' order by product_id)`.as('prices'),
          )
          .as('offers'),
      ])
      .where('customers.supplierId', '=', context.supplierId)
      .where('customers.id', '=', customerId)
      .executeTakeFirst();
    return inputs && hash('sha256', JSON.stringify(inputs), 'base64url');
  }

  /** Selects each product's lowest offer price for the customer on `date`. */
  private selectActiveOffers(
    supplierId: string,
    customerId: string,
    date: string,
  ): SelectQueryBuilder<
    DB,
    'offers',
    { productId: string; priceMinor: number }
  > {
    return this.database.query
      .selectFrom('offers')
      .select(eb => ['productId', eb.fn.min('priceMinor').as('priceMinor')])
      .where('supplierId', '=', supplierId)
      .where('startsOn', '<=', date)
      .where('endsOn', '>=', date)
      .where(
        sql<boolean>`(customer_ids is null or ${customerId} = any(customer_ids))`,
      )
      .groupBy('productId');
  }
}
