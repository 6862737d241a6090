import {
  type OrderingTerms,
  useGetOrderingTermsQuery,
} from '../../api/api.generated';
import type { QueryState } from '../../api/QueryState';
import { useRevalidation } from '../../hooks/useRevalidation';
import { useBasketScope } from './BasketScope';

/** The delivery dates and trading terms of the scope's site. */
export function useOrderingTerms(): QueryState<OrderingTerms> {
  const { siteId } = useBasketScope();
  const query = useGetOrderingTermsQuery({ siteId });
  useRevalidation(query);
  return query;
}
