import type { ReactNode } from 'react';
import type { PagedQueryState } from '../api/pagedQuery';
import type { QueryState } from '../api/QueryState';
import { ScreenList, type ScreenListProps } from '../design-system';
import { QueryBoundary, QueryPlaceholder } from './QueryView';

interface QueryListProps<Item> extends Omit<ScreenListProps<Item>, 'items'> {
  query: QueryState<unknown> &
    Partial<Pick<PagedQueryState<unknown>, 'isLoadingMore' | 'loadNextPage'>>;
  /** Undefined until the query has data. */
  items: readonly Item[] | undefined;
}

/**
 * A Screen's list for one query, with its states, pull to refresh and paging. The list stays
 * mounted while it loads, so a search field that scrolls with it keeps the focus.
 */
export function QueryList<Item>({
  query,
  items,
  empty,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  // Without an empty state, the list's header holds what can be selected.
  const hasItems = items && (items.length > 0 || !empty);
  return (
    <QueryBoundary query={query} hasItems={hasItems}>
      <ScreenList
        items={items ?? []}
        empty={items ? empty : <QueryPlaceholder query={query} />}
        isLoadingMore={query.isLoadingMore}
        onEndReached={query.loadNextPage}
        onRefresh={query.isUninitialized ? undefined : query.refetch}
        {...listProps}
      />
    </QueryBoundary>
  );
}
