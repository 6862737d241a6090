import Big from 'big.js';
import type { Kysely } from 'kysely';
import type { DB } from '../../src/database/tables.generated.js';
import { getDemoId } from './demo-ids.js';
import type { DemoSupplier } from './demo-supplier.js';

export async function insertProducts(
  database: Kysely<DB>,
  { id: supplierId, categories, products }: DemoSupplier,
): Promise<void> {
  const categoryRows = categories.map((category, position) => ({
    ...category,
    id: getDemoId(supplierId, 'category', category.name),
    supplierId,
    position,
  }));
  const productRows = products.map(product => ({
    id: getDemoId(supplierId, 'product', product.sku),
    supplierId,
    categoryId: getDemoId(supplierId, 'category', product.category),
    sku: product.sku,
    name: product.name,
    unit: product.unit,
    packSize: product.packSize,
    soldByWeight: product.nominalWeightKg !== null,
    nominalWeightKg: product.nominalWeightKg,
    vatRate: product.vatRate,
    allergens: product.allergens,
    description: product.description,
  }));
  await database.insertInto('categories').values(categoryRows).execute();
  await database.insertInto('products').values(productRows).execute();
}

export async function insertPriceLists(
  database: Kysely<DB>,
  { id: supplierId, priceLists, products }: DemoSupplier,
): Promise<void> {
  for (const { name, percentOfBasePrice } of priceLists) {
    const priceListId = getDemoId(supplierId, 'priceList', name);
    const items = products.map(({ sku, priceMinor }) => ({
      supplierId,
      priceListId,
      productId: getDemoId(supplierId, 'product', sku),
      unitPriceMinor: Big(priceMinor)
        .times(percentOfBasePrice)
        .div(100)
        .round()
        .toNumber(),
    }));
    await database
      .insertInto('priceLists')
      .values({ id: priceListId, supplierId, name })
      .execute();
    await database.insertInto('priceListItems').values(items).execute();
  }
}
