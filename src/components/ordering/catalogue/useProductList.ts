import { useMemo, useState } from 'react';
import {
  type Catalogue,
  type CatalogueProduct,
  useGetCatalogueQuery,
  useListUsualProductsQuery,
} from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import { getProductSearch } from '../../../domain/productSearch';
import { useRevalidation } from '../../../hooks/useRevalidation';
import { useBasketScope } from '../BasketScope';
import {
  ALL_PRODUCTS_ID,
  createProductGroups,
  type ProductGroup,
} from './productGroups';

export interface ProductList {
  query: QueryState<Catalogue>;
  groups: ProductGroup[];
  selectedGroup: ProductGroup | undefined;
  selectGroup: (groupId: string) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  /** Builds the search index ahead of the first keystroke. */
  prepareSearch: () => void;
  /** Undefined while loading. */
  products: CatalogueProduct[] | undefined;
}

/** The catalogue as narrowed by the chips, or by a search, which always covers every product. */
export function useProductList(): ProductList {
  const { customerId, siteId } = useBasketScope();
  const query = useGetCatalogueQuery({ customerId });
  const usualsQuery = useListUsualProductsQuery({ siteId });
  useRevalidation(usualsQuery);
  const [chosenGroupId, setChosenGroupId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const searchTerms = searchText.trim();

  // The usuals decide which group opens first, so the list waits for their first response.
  const [hasUsualsSettled, setHasUsualsSettled] = useState(false);
  if (!hasUsualsSettled && !usualsQuery.isLoading) {
    setHasUsualsSettled(true);
  }
  const catalogue = hasUsualsSettled ? query.currentData : undefined;
  const usuals = usualsQuery.currentData?.items;
  const groups = useMemo(
    () => (catalogue ? createProductGroups(catalogue, usuals ?? []) : []),
    [catalogue, usuals],
  );
  const groupId = searchTerms ? ALL_PRODUCTS_ID : chosenGroupId;
  const selectedGroup = groups.find(({ id }) => id === groupId) ?? groups.at(0);
  const groupProducts = selectedGroup?.products;
  const products = useMemo(
    () =>
      groupProducts && searchTerms
        ? getProductSearch(groupProducts)(searchTerms)
        : groupProducts,
    [groupProducts, searchTerms],
  );

  function selectGroup(id: string): void {
    setSearchText('');
    setChosenGroupId(id);
  }

  return {
    query,
    groups,
    selectedGroup,
    selectGroup,
    searchText,
    setSearchText,
    prepareSearch: () => catalogue && getProductSearch(catalogue.products),
    products,
  };
}
