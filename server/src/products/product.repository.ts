import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { categoryIconColumn } from '../categories/category-icon.js';
import { Database } from '../database/database.js';
import { matchAnyId } from '../database/expressions.js';
import { aggregateAsJsonText } from '../database/json-text.js';
import type { ProductInput } from './product-input.js';
import {
  type CustomerPrice,
  type Product,
  type ProductSummary,
  productSummarySchema,
} from './products.dto.js';

@Injectable()
export class ProductRepository {
  constructor(private readonly database: Database) {}

  findSummaries(supplierId: string, ids: string[]): Promise<ProductSummary[]> {
    return this.selectSummaries(supplierId)
      .where(matchAnyId('products.id', ids))
      .execute();
  }

  /** Returns all of the supplier's products by name. */
  async findSummariesJson(supplierId: string): Promise<string> {
    const sortedSummaries = this.selectSummaries(supplierId)
      .orderBy(sql`lower(products.name)`)
      .orderBy('sku');
    const { json } = await this.database.query
      .selectFrom(sortedSummaries.as('summary'))
      .select(
        aggregateAsJsonText<ProductSummary>(
          productSummarySchema.keyof().options,
        ).as('json'),
      )
      .executeTakeFirstOrThrow();
    return json;
  }

  /** Returns a hash of what `findSummariesJson` returns, without transferring the rows. */
  async findSummariesHash(supplierId: string): Promise<string> {
    const { hash } = await this.database.query
      .selectFrom(this.selectSummaries(supplierId).as('summary'))
      .select(
        sql<string>`md5(coalesce(string_agg(summary::text, '' order by id), ''))`.as(
          'hash',
        ),
      )
      .executeTakeFirstOrThrow();
    return hash;
  }

  findProduct(
    supplierId: string,
    id: string,
  ): Promise<Omit<Product, 'revision'> | undefined> {
    const prices = this.database.query
      .selectFrom('priceListItems')
      .select(['priceListId', 'unitPriceMinor'])
      .where('supplierId', '=', supplierId)
      .where('productId', '=', id)
      .orderBy('priceListId');
    return this.selectSummaries(supplierId)
      .select([
        'vatRate',
        'description',
        sql<Product['allergens']>`allergens`.as('allergens'),
        jsonArrayFrom(prices).as('prices'),
      ])
      .where('products.id', '=', id)
      .executeTakeFirst();
  }

  findCustomerPrices(
    supplierId: string,
    productId: string,
  ): Promise<CustomerPrice[]> {
    return this.database.query
      .selectFrom('customers')
      .leftJoin('priceListItems as item', join =>
        join
          .on('item.supplierId', '=', supplierId)
          .onRef('item.priceListId', '=', 'customers.priceListId')
          .on('item.productId', '=', productId),
      )
      .select([
        'customers.id as customerId',
        'customers.name as customerName',
        'item.unitPriceMinor',
      ])
      .where('customers.supplierId', '=', supplierId)
      .where('archived', '=', false)
      .orderBy(sql`lower(customers.name)`)
      .execute();
  }

  async insertProduct(
    supplierId: string,
    input: ProductInput,
  ): Promise<string> {
    const { id } = await this.database.query
      .insertInto('products')
      .values({ ...input, supplierId })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  async updateProduct(
    supplierId: string,
    id: string,
    values: ProductInput | Pick<Product, 'photoStoragePath'>,
  ): Promise<void> {
    await this.database.query
      .updateTable('products')
      .set(values)
      .where('supplierId', '=', supplierId)
      .where('id', '=', id)
      .execute();
  }

  private selectSummaries(supplierId: string) {
    return this.database.query
      .selectFrom('products')
      .leftJoin('categories', 'categories.id', 'products.categoryId')
      .select([
        'products.id',
        'products.name',
        'sku',
        'unit',
        'packSize',
        'soldByWeight',
        'nominalWeightKg',
        'categoryId',
        'photoStoragePath',
        'active',
        categoryIconColumn,
      ])
      .where('products.supplierId', '=', supplierId);
  }
}
