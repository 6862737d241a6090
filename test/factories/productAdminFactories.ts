import type {
  Category,
  Offer,
  PriceList,
  Product,
} from '../../src/api/api.generated';
import { createFakeApi } from '../fakeApi/createFakeApi';

export const DAIRY: Category = {
  id: 'category-dairy',
  revision: 'revision-1',
  name: 'Dairy',
  icon: 'dairy',
  productCount: 1,
};
export const FISH: Category = {
  id: 'category-fish',
  revision: 'revision-1',
  name: 'Fish',
  icon: 'fish',
  productCount: 1,
};

export const MILK: Product = {
  id: 'product-milk',
  revision: 'revision-1',
  name: 'Whole milk',
  sku: 'DA-001',
  unit: 'bottle',
  packSize: '2 litre bottle',
  soldByWeight: false,
  nominalWeightKg: null,
  categoryId: DAIRY.id,
  categoryIcon: DAIRY.icon,
  photoStoragePath: null,
  active: true,
  vatRate: 0,
  description: '',
  allergens: null,
  prices: [{ priceListId: 'list-standard', unitPriceMinor: 168 }],
};

export const SALMON: Product = {
  ...MILK,
  id: 'product-salmon',
  name: 'Salmon side',
  sku: 'FI-001',
  unit: 'side',
  packSize: '',
  soldByWeight: true,
  nominalWeightKg: 1.4,
  categoryId: FISH.id,
  categoryIcon: FISH.icon,
  prices: [{ priceListId: 'list-standard', unitPriceMinor: 1550 }],
};

export const STANDARD_LIST: PriceList = {
  id: 'list-standard',
  name: 'Standard',
  customerCount: 1,
  pricedProductCount: 2,
  unpricedProductCount: 0,
  priceMinorByProductId: { [MILK.id]: 168, [SALMON.id]: 1550 },
};

export const MILK_OFFER: Offer = {
  id: 'offer-milk',
  revision: 'revision-1',
  product: MILK,
  priceMinor: 150,
  startsOn: '2027-01-11',
  endsOn: '2027-01-17',
  customerIds: null,
  status: 'current',
};

/** Returns a staff API that serves the given products, both categories and one price list. */
export function createProductAdminApi({
  products = [MILK, SALMON],
  priceList = STANDARD_LIST,
} = {}) {
  const api = createFakeApi('staff');
  api.setHandler('GET /products', () => ({ items: products }));
  api.setHandler('GET /products/:id', ({ params }) =>
    products.find(({ id }) => id === params.id),
  );
  api.setHandler('GET /categories', () => ({ items: [DAIRY, FISH] }));
  api.setHandler('GET /price-lists', () => ({ items: [priceList] }));
  api.setHandler('GET /price-lists/:id', () => priceList);
  return api;
}
