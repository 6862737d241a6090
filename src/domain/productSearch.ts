import { weakMapMemoize } from '@reduxjs/toolkit';
import { createTextSearch } from './textSearch';

/** Returns a function that searches `products` by name and SKU, best match first. */
export function createProductSearch<
  Product extends { name: string; sku: string },
>(products: readonly Product[]): (searchText: string) => Product[] {
  return createTextSearch(products, ({ name, sku }) => `${name} ${sku}`);
}

/** Builds the index of a list on first use, so that opening the list does not wait for it. */
export const getProductSearch = weakMapMemoize(createProductSearch);
