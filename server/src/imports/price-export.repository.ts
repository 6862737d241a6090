import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

export interface ExportedProduct {
  sku: string;
  name: string;
  categoryName: string | null;
  unit: string;
  packSize: string;
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  vatRate: number;
  unitPriceMinor: number | null;
}

@Injectable()
export class PriceExportRepository {
  constructor(private readonly database: Database) {}

  /** Includes the products without a price on the list, so that staff can fill those in. */
  findActiveProducts(
    supplierId: string,
    priceListId: string,
  ): Promise<ExportedProduct[]> {
    return this.database.query
      .selectFrom('products')
      .leftJoin('categories', 'categories.id', 'products.categoryId')
      .leftJoin('priceListItems', join =>
        join
          .on('priceListItems.supplierId', '=', supplierId)
          .on('priceListItems.priceListId', '=', priceListId)
          .onRef('priceListItems.productId', '=', 'products.id'),
      )
      .select([
        'sku',
        'products.name',
        'categories.name as categoryName',
        'unit',
        'packSize',
        'soldByWeight',
        'nominalWeightKg',
        'vatRate',
        'unitPriceMinor',
      ])
      .where('products.supplierId', '=', supplierId)
      .where('active', '=', true)
      .orderBy('categories.position')
      .orderBy('products.name')
      .execute();
  }
}
