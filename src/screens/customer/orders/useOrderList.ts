import { useState } from 'react';
import {
  type OrderPage,
  type OrderSummary,
  useListOrdersQuery,
} from '../../../api/api.generated';
import { usePagedOrders } from '../../../api/pagedOrders';
import type { PagedQueryState } from '../../../api/pagedQuery';
import {
  type TabSearch,
  useTabSearch,
} from '../../../components/filters/useTabSearch';
import { useActiveContext } from '../../../hooks/useActiveContext';

export type OrderFilter = 'all' | 'upcoming' | 'delivered' | 'cancelled';

interface OrderListState {
  query: PagedQueryState<OrderSummary>;
  search: TabSearch;
  filters: { value: OrderFilter; label: string }[];
  filter: OrderFilter;
  setFilter: (filter: OrderFilter) => void;
}

export function useOrderList(): OrderListState {
  const siteId = useActiveContext().site?.id;
  const search = useTabSearch();
  const [filter, setFilter] = useState<OrderFilter>('all');
  const query = usePagedOrders({ filter, siteId, search: search.term });
  const upcomingQuery = useListOrdersQuery({ filter: 'upcoming', siteId });

  return {
    query: {
      ...query,
      refetch: () => Promise.all([query.refetch(), upcomingQuery.refetch()]),
    },
    search,
    filters: [
      { value: 'all', label: 'All' },
      {
        value: 'upcoming',
        label: formatUpcomingLabel(upcomingQuery.currentData),
      },
      { value: 'delivered', label: 'Delivered' },
      { value: 'cancelled', label: 'Cancelled' },
    ],
    filter,
    setFilter,
  };
}

function formatUpcomingLabel(page: OrderPage | undefined): string {
  if (!page?.items.length) {
    return 'Upcoming';
  }
  return `Upcoming ${page.items.length}${page.nextCursor ? '+' : ''}`;
}
