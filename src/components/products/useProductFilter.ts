import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useMemo, useState } from 'react';
import type { ProductSummary } from '../../api/api.generated';
import { getProductSearch } from '../../domain/productSearch';

export interface ProductFilter<Status> {
  searchText: string;
  setSearchText: (text: string) => void;
  /** The chosen chip: a category, a status that the screen applies to `matches`, or neither. */
  scope: { categoryId?: string; status?: Status };
  setScope: (scope: ProductFilter<Status>['scope']) => void;
  /** The products that match the search text and the category. */
  matches: ProductSummary[];
}

/** Filters `products` on the device, and returns the list to its top when the filter changes. */
export function useProductFilter<Status>(
  products: ProductSummary[] | undefined,
  listRef: RefObject<FlashListRef<ProductSummary> | null>,
): ProductFilter<Status> {
  const [searchText, setSearchText] = useState('');
  const [scope, setScope] = useState<ProductFilter<Status>['scope']>({});
  const { categoryId } = scope;

  const matches = useMemo(() => {
    const textMatches =
      products && searchText
        ? getProductSearch(products)(searchText)
        : (products ?? []);
    return textMatches.filter(
      product => !categoryId || product.categoryId === categoryId,
    );
  }, [categoryId, searchText, products]);

  return {
    searchText,
    scope,
    matches,
    setSearchText(text) {
      setSearchText(text);
      listRef.current?.scrollToTop();
    },
    setScope(nextScope) {
      setScope(nextScope);
      listRef.current?.scrollToTop();
    },
  };
}
