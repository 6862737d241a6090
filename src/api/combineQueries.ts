import type { QueryState } from './QueryState';

/** Presents several queries as one, which has data once each that is not skipped has. */
export function combineQueries(
  ...queries: QueryState<unknown>[]
): QueryState<true> {
  const started = queries.filter(query => !query.isUninitialized);
  const hasData = started.every(query => query.currentData !== undefined);
  return {
    currentData: hasData || undefined,
    error: started.find(query => query.error)?.error,
    isFetching: started.some(query => query.isFetching),
    isUninitialized: started.length === 0,
    fulfilledTimeStamp: Math.min(
      ...started.map(query => query.fulfilledTimeStamp ?? Infinity),
    ),
    refetch: () => Promise.all(started.map(query => query.refetch())),
  };
}
