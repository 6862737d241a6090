import { Injectable } from '@nestjs/common';
import type { SupplierContext } from '../common/actor.js';
import { NotFoundError } from '../common/api-error.js';
import { addRevision, assertRevision } from '../common/revision.js';
import { rejectDuplicateName } from '../database/constraint-errors.js';
import { Database } from '../database/database.js';
import { assertRowsExist, lockRow } from '../database/supplier-rows.js';
import {
  type Category,
  type CategoryCollection,
  type CategoryRequest,
  categoryRequestSchema,
  type ReorderCategoriesRequest,
} from './categories.dto.js';
import { CategoryRepository } from './category.repository.js';

const EDITABLE_FIELDS = categoryRequestSchema.keyof().options;

@Injectable()
export class CategoriesService {
  constructor(
    private readonly database: Database,
    private readonly categories: CategoryRepository,
  ) {}

  async listCategories({
    supplierId,
  }: SupplierContext): Promise<CategoryCollection> {
    const rows = await this.categories.findCategories(supplierId);
    return { items: rows.map(row => addRevision(row, EDITABLE_FIELDS)) };
  }

  async createCategory(
    { supplierId }: SupplierContext,
    request: CategoryRequest,
  ): Promise<Category> {
    const id = await this.categories
      .appendCategory(supplierId, request)
      .catch(rejectDuplicateName);
    return this.getCategory(supplierId, id);
  }

  async updateCategory(
    { supplierId }: SupplierContext,
    id: string,
    request: CategoryRequest,
    revision?: string,
  ): Promise<Category> {
    await lockRow(this.database.query, { table: 'categories', supplierId, id });
    assertRevision(await this.getCategory(supplierId, id), revision);
    await this.categories
      .updateCategory(supplierId, id, request)
      .catch(rejectDuplicateName);
    return this.getCategory(supplierId, id);
  }

  async reorderCategories(
    context: SupplierContext,
    { categoryIds }: ReorderCategoriesRequest,
  ): Promise<CategoryCollection> {
    const { supplierId } = context;
    await assertRowsExist(this.database.query, {
      table: 'categories',
      supplierId,
      ids: categoryIds,
    });
    await this.categories.updatePositions(supplierId, categoryIds);
    return this.listCategories(context);
  }

  /** The category's products remain, without a category. */
  async deleteCategory(
    { supplierId }: SupplierContext,
    id: string,
  ): Promise<void> {
    await assertRowsExist(this.database.query, {
      table: 'categories',
      supplierId,
      ids: [id],
    });
    await this.categories.deleteCategory(supplierId, id);
  }

  private async getCategory(supplierId: string, id: string): Promise<Category> {
    const [category] = await this.categories.findCategories(supplierId, id);
    if (!category) {
      throw new NotFoundError('Category', id);
    }
    return addRevision(category, EDITABLE_FIELDS);
  }
}
