import type { ReactNode } from 'react';
import { useListDayOrdersQuery } from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import { OrderSummaryRow } from '../../../components/orders/OrderSummaryRow';
import { QueryList } from '../../../components/QueryList';
import type { Selection } from '../../../design-system';
import { filterOrders, formatDestination } from '../../../domain/orderNames';
import { useLivePolling } from '../../../hooks/useLivePolling';
import { useRevalidation } from '../../../hooks/useRevalidation';

interface DayOrderListProps {
  date: string;
  /** The query behind `header`, which is refreshed with the list. */
  summaryQuery: QueryState<unknown>;
  searchText: string | null;
  selection: Selection;
  header: ReactNode;
  empty: ReactNode;
}

export function DayOrderList({
  date,
  summaryQuery,
  searchText,
  selection,
  ...listProps
}: DayOrderListProps): ReactNode {
  const query = useListDayOrdersQuery({ date }, useLivePolling());
  useRevalidation(summaryQuery);
  return (
    <QueryList
      query={query}
      items={
        query.currentData && filterOrders(query.currentData.items, searchText)
      }
      getKey={order => order.id}
      renderItem={order => (
        <OrderSummaryRow
          order={order}
          title={formatDestination(order)}
          isSelected={order.id === selection.selectedId}
          onPress={() => selection.selectId(order.id)}
        />
      )}
      onRefresh={() => Promise.all([query.refetch(), summaryQuery.refetch()])}
      {...listProps}
    />
  );
}
