import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from '../database/database.js';
import type { Category, CategoryRequest } from './categories.dto.js';

@Injectable()
export class CategoryRepository {
  constructor(private readonly database: Database) {}

  /** Returns the supplier's categories in catalogue order, or only the one with `id`. */
  findCategories(
    supplierId: string,
    id?: string,
  ): Promise<Omit<Category, 'revision'>[]> {
    return this.database.query
      .selectFrom('categories')
      .leftJoin('products', join =>
        join
          .on('products.supplierId', '=', supplierId)
          .onRef('products.categoryId', '=', 'categories.id'),
      )
      .select(eb => [
        'categories.id',
        'categories.name',
        'icon',
        eb.fn.count<number>('products.id').as('productCount'),
      ])
      .where('categories.supplierId', '=', supplierId)
      .where(eb => (id ? eb('categories.id', '=', id) : eb.lit(true)))
      .groupBy('categories.id')
      .orderBy('position')
      .orderBy('categories.name')
      .execute();
  }

  async appendCategory(
    supplierId: string,
    request: CategoryRequest,
  ): Promise<string> {
    const position = sql<number>`(
      select coalesce(max(position), 0) + 1 from categories where supplier_id = ${supplierId})`;
    const { id } = await this.database.query
      .insertInto('categories')
      .values({ ...request, supplierId, position })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  async updateCategory(
    supplierId: string,
    id: string,
    request: CategoryRequest,
  ): Promise<void> {
    await this.database.query
      .updateTable('categories')
      .set(request)
      .where('supplierId', '=', supplierId)
      .where('id', '=', id)
      .execute();
  }

  async updatePositions(
    supplierId: string,
    categoryIds: string[],
  ): Promise<void> {
    const position = sql<number>`coalesce(
      array_position(${categoryIds}::uuid[], id), ${categoryIds.length + 1})`;
    await this.database.query
      .updateTable('categories')
      .set({ position })
      .where('supplierId', '=', supplierId)
      .execute();
  }

  async deleteCategory(supplierId: string, id: string): Promise<void> {
    await this.database.query
      .deleteFrom('categories')
      .where('supplierId', '=', supplierId)
      .where('id', '=', id)
      .execute();
  }
}
