import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useMemo } from 'react';
import {
  type Category,
  type PriceList,
  type ProductSummary,
  useGetPriceListQuery,
  useListCategoriesQuery,
  useListProductsQuery,
} from '../../../api/api.generated';
import { combineQueries } from '../../../api/combineQueries';
import type { QueryState } from '../../../api/QueryState';
import {
  type ProductFilter,
  useProductFilter,
} from '../../../components/products/useProductFilter';

interface PriceListProducts {
  query: QueryState<unknown>;
  priceList: PriceList | undefined;
  products: ProductSummary[] | undefined;
  categories: Category[] | undefined;
  filter: ProductFilter<'unpriced'>;
  visibleProducts: ProductSummary[];
}

export function usePriceListProducts(
  id: string,
  listRef: RefObject<FlashListRef<ProductSummary> | null>,
): PriceListProducts {
  const priceListQuery = useGetPriceListQuery({ id });
  const productsQuery = useListProductsQuery();
  const categoriesQuery = useListCategoriesQuery();
  const priceList = priceListQuery.currentData;
  const products = productsQuery.currentData?.items;
  const filter = useProductFilter<'unpriced'>(products, listRef);
  const { matches, scope } = filter;

  // The filter reads saved prices, so a row stays in view while its first price is typed.
  const visibleProducts = useMemo(
    () =>
      scope.status === 'unpriced'
        ? matches.filter(
            product =>
              product.active &&
              priceList?.priceMinorByProductId[product.id] === undefined,
          )
        : matches,
    [matches, priceList, scope.status],
  );

  return {
    query: combineQueries(priceListQuery, productsQuery, categoriesQuery),
    priceList,
    products,
    categories: categoriesQuery.currentData?.items,
    filter,
    visibleProducts,
  };
}
