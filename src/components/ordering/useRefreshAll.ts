import type { QueryState } from '../../api/QueryState';
import { dataInvalidated } from '../../store/connectionSlice';
import { useAppDispatch } from '../../store/storeHooks';

/** Returns a pull-to-refresh handler that revalidates every query on screen, and waits for `query`. */
export function useRefreshAll(query: QueryState<unknown>): () => unknown {
  const dispatch = useAppDispatch();
  return function refreshAll() {
    dispatch(dataInvalidated());
    return query.refetch();
  };
}
