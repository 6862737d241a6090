import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from '../database/database.js';
import { matchAnyId } from '../database/expressions.js';
import { toRecordSet } from '../database/record-set.js';
import type { PriceListSummary } from './price-lists.dto.js';

export interface PriceChange {
  priceListId: string;
  productId: string;
  /** Null takes the product off the list. */
  unitPriceMinor: number | null;
}

@Injectable()
export class PriceListRepository {
  constructor(private readonly database: Database) {}

  /** Returns the supplier's price lists by name, or only the one with `id`. */
  async findSummaries(
    supplierId: string,
    id?: string,
  ): Promise<PriceListSummary[]> {
    const { query } = this.database;
    const rowCount = query.fn.countAll().as('rowCount');
    const products = query
      .selectFrom('products')
      .where('supplierId', '=', supplierId);
    const activeProductCount = products
      .select(rowCount)
      .where('active', '=', true);
    const inactiveProductIds = products
      .select('id')
      .where('active', '=', false);
    const customerCount = query
      .selectFrom('customers')
      .select(rowCount)
      .where('supplierId', '=', supplierId)
      .where('priceListId', '=', sql.ref<string>('priceLists.id'))
      .where('archived', '=', false);
    const pricedProductCount = query
      .selectFrom('priceListItems')
      .select(rowCount)
      .where('supplierId', '=', supplierId)
      .where('priceListId', '=', sql.ref<string>('priceLists.id'))
      .where('productId', 'not in', inactiveProductIds);

    const rows = await query
      .selectFrom('priceLists')
      .select([
        'id',
        'name',
        sql<number>`${customerCount}`.as('customerCount'),
        sql<number>`${pricedProductCount}`.as('pricedProductCount'),
        sql<number>`${activeProductCount}`.as('productCount'),
      ])
      .where('supplierId', '=', supplierId)
      .where(eb => (id ? eb('id', '=', id) : eb.lit(true)))
      .orderBy(sql`lower(name)`)
      .execute();
    return rows.map(({ productCount, ...priceList }) => ({
      ...priceList,
      unpricedProductCount: productCount - priceList.pricedProductCount,
    }));
  }

  async findPrices(
    supplierId: string,
    priceListId: string,
  ): Promise<Record<string, number>> {
    // As text, because CamelCasePlugin would visit and memoise each key of a JSON object.
    const { json } = await this.database.query
      .selectFrom('priceListItems')
      .select(
        sql<string>`coalesce(json_object_agg(product_id, unit_price_minor), '{}')::text`.as(
          'json',
        ),
      )
      .where('supplierId', '=', supplierId)
      .where('priceListId', '=', priceListId)
      .executeTakeFirstOrThrow();
    return JSON.parse(json);
  }

  async insertPriceList(supplierId: string, name: string): Promise<string> {
    const { id } = await this.database.query
      .insertInto('priceLists')
      .values({ supplierId, name })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  async renamePriceList(
    supplierId: string,
    id: string,
    name: string,
  ): Promise<void> {
    await this.database.query
      .updateTable('priceLists')
      .set({ name })
      .where('supplierId', '=', supplierId)
      .where('id', '=', id)
      .execute();
  }

  async deletePriceList(supplierId: string, id: string): Promise<void> {
    await this.database.query
      .deleteFrom('priceLists')
      .where('supplierId', '=', supplierId)
      .where('id', '=', id)
      .execute();
  }

  async copyPrices(
    supplierId: string,
    sourceId: string,
    targetId: string,
  ): Promise<void> {
    await sql`
      insert into price_list_items (supplier_id, price_list_id, product_id, unit_price_minor)
      select supplier_id, ${targetId}, product_id, unit_price_minor
      from price_list_items
      where supplier_id = ${supplierId} and price_list_id = ${sourceId}`.execute(
      this.database.query,
    );
  }

  async savePrices(supplierId: string, changes: PriceChange[]): Promise<void> {
    const removals = changes.filter(change => change.unitPriceMinor === null);
    const prices = changes.filter(change => change.unitPriceMinor !== null);
    await sql`
      delete from price_list_items item
      using ${toRecordSet('priceListItems', removals)} removal
      where item.supplier_id = ${supplierId}
        and item.price_list_id = removal.price_list_id
        and item.product_id = removal.product_id`.execute(this.database.query);
    // A fixed row order prevents a deadlock between concurrent saves.
    await sql`
      insert into price_list_items (supplier_id, price_list_id, product_id, unit_price_minor)
      select ${supplierId}, price_list_id, product_id, unit_price_minor
      from ${toRecordSet('priceListItems', prices)}
      order by price_list_id, product_id
      on conflict (supplier_id, price_list_id, product_id)
        do update set unit_price_minor = excluded.unit_price_minor`.execute(
      this.database.query,
    );
  }

  async assignCustomers(
    supplierId: string,
    priceListId: string,
    customerIds: string[],
  ): Promise<void> {
    await this.database.query
      .updateTable('customers')
      .set({ priceListId })
      .where('supplierId', '=', supplierId)
      .where(matchAnyId('id', customerIds))
      .execute();
  }
}
