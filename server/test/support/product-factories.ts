import { randomUUID } from 'node:crypto';
import type { Updateable } from 'kysely';
import type { Offers, Products } from '../../src/database/tables.generated.js';
import type { SupplierScope } from './tenant-factories.js';
import { TODAY } from './test-dates.js';

type ProductOptions = Updateable<Products> & {
  /** Null leaves the product off the price list. */
  unitPriceMinor?: number | null;
};

export type TestProduct = Awaited<ReturnType<typeof createTestProduct>>;

export async function createTestProduct(
  { server, supplierId, priceListId }: SupplierScope,
  { unitPriceMinor = 168, ...overrides }: ProductOptions = {},
) {
  const product = await server.database
    .insertInto('products')
    .values({
      supplierId,
      name: 'Whole milk',
      sku: randomUUID().slice(0, 13),
      unit: 'bottle',
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (unitPriceMinor !== null) {
    await server.database
      .insertInto('priceListItems')
      .values({
        supplierId,
        priceListId,
        productId: product.id,
        unitPriceMinor,
      })
      .execute();
  }
  return { ...product, unitPriceMinor };
}

/** Creates 1 kg packs at £8.00 per kg. */
export function createWeighedProduct(
  scope: SupplierScope,
  overrides: ProductOptions = {},
) {
  return createTestProduct(scope, {
    name: 'Beef mince',
    unit: 'pack',
    soldByWeight: true,
    nominalWeightKg: 1,
    unitPriceMinor: 800,
    ...overrides,
  });
}

/** Creates an offer for all customers that is active only on TODAY. */
export function createTestOffer(
  { server, supplierId }: SupplierScope,
  offer: Updateable<Offers> & { productId: string; priceMinor: number },
) {
  return server.database
    .insertInto('offers')
    .values({ supplierId, startsOn: TODAY, endsOn: TODAY, ...offer })
    .returningAll()
    .executeTakeFirstOrThrow();
}
