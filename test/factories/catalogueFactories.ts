import type {
  CatalogueProduct,
  OrderingTerms,
  OrderLine,
} from '../../src/api/api.generated';
import { addDays } from '../../src/domain/dates';
import { createTestLine } from './orderFactories';

export function createCatalogueProduct(
  overrides: Partial<CatalogueProduct> = {},
): CatalogueProduct {
  return {
    id: 'milk',
    name: 'Whole milk',
    sku: 'DA-001',
    unit: 'bottle',
    packSize: '2 litre bottle',
    categoryId: null,
    categoryIcon: 'dairy',
    photoStoragePath: null,
    soldByWeight: false,
    nominalWeightKg: null,
    vatRate: 0,
    unitPriceMinor: 168,
    listPriceMinor: overrides.unitPriceMinor ?? 168,
    isOffer: false,
    ...overrides,
  };
}

export const MILK = createCatalogueProduct();

export const BEEF = createCatalogueProduct({
  id: 'beef',
  name: 'Beef mince',
  sku: 'ME-001',
  unit: 'pack',
  packSize: '',
  categoryId: 'meat',
  soldByWeight: true,
  nominalWeightKg: 1,
  unitPriceMinor: 800,
});

export const COLA = createCatalogueProduct({
  id: 'cola',
  name: 'Cola',
  sku: 'DR-001',
  unit: 'case',
  packSize: 'Case of 24',
  vatRate: 20,
  unitPriceMinor: 999,
});

export function createProductLine(
  product: CatalogueProduct,
  overrides: Partial<OrderLine> = {},
): OrderLine {
  return createTestLine({ ...product, productId: product.id, ...overrides });
}

/** Returns deliveries from Tue 12 to Fri 15 January, each with a 22:00 cut-off the day before. */
export function createOrderingTerms(): OrderingTerms {
  const dates = ['2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'];
  return {
    minimumOrderMinor: 0,
    onHold: false,
    deliveryDates: dates.map(date => ({
      date,
      cutoffAt: `${addDays(date, -1)}T22:00:00.000+00:00`,
      openOrder: null,
      closedOrder: null,
    })),
  };
}
