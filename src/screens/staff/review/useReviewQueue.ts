import {
  type RouteProp,
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import {
  type Order,
  type QueuedOrder,
  useGetReviewQueueQuery,
} from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import { filterOrders } from '../../../domain/orderNames';
import {
  motion,
  type Selection,
  useIsNarrow,
  useSelection,
} from '../../../design-system';
import { useLivePolling } from '../../../hooks/useLivePolling';
import type { TabRoutes } from '../../../navigation/routeParams';

export interface ReviewQueueState {
  query: QueryState<unknown>;
  /** The delivery dates that have closed orders, oldest first. */
  dates: string[];
  date: string | undefined;
  /** The orders of `date` that match the search. */
  orders: QueuedOrder[];
  /** Null while the search field is closed. */
  searchText: string | null;
  selection: Selection;
  selectedPosition: string | undefined;
  /** The order whose approval led to the current selection. */
  approvedOrder: Order | undefined;
  /** True just after an approval, so that a double tap does not approve the next order too. */
  isApprovalPaused: boolean;
  setDate: (date: string) => void;
  setSearchText: (text: string | null) => void;
  openOrder: (orderId: string) => void;
  openNextOrder: (approvedOrder?: Order) => void;
}

export function useReviewQueue(): ReviewQueueState {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabRoutes, 'Review'>>();
  const query = useGetReviewQueueQuery(undefined, useLivePolling());
  const isNarrow = useIsNarrow();
  const selection = useSelection();
  const [searchText, setSearchText] = useState<string | null>(null);
  const [approvedOrder, setApprovedOrder] = useState<Order>();
  const [isApprovalPaused, setIsApprovalPaused] = useState(false);

  useEffect(() => {
    if (isApprovalPaused) {
      const timer = setTimeout(
        () => setIsApprovalPaused(false),
        motion.doubleTapIntervalMs,
      );
      return () => clearTimeout(timer);
    }
  }, [isApprovalPaused]);

  // Another screen may reopen the order, which supersedes its delivery note.
  useFocusEffect(useCallback(() => setApprovedOrder(undefined), []));

  const queuedOrders = query.currentData?.items ?? [];
  const dates = [...new Set(queuedOrders.map(order => order.deliveryDate))];
  const date = dates.find(candidate => candidate === params?.date) ?? dates[0];
  const orders = filterOrders(
    queuedOrders.filter(order => order.deliveryDate === date),
    searchText,
  );
  const selectedIndex = orders.findIndex(
    order => order.id === selection.selectedId,
  );

  return {
    query,
    dates,
    date,
    orders,
    searchText,
    selection,
    selectedPosition:
      selectedIndex >= 0
        ? `${selectedIndex + 1} of ${orders.length}${isNarrow ? '' : ' to review'}`
        : undefined,
    approvedOrder,
    isApprovalPaused,
    setDate: value =>
      navigation.navigate('Tabs', {
        screen: 'Review',
        params: { date: value },
      }),
    setSearchText,
    openOrder(orderId) {
      setApprovedOrder(undefined);
      selection.selectId(orderId);
    },
    openNextOrder(order) {
      const nextOrder =
        orders[selectedIndex + 1] ??
        orders.find(({ id }) => id !== selection.selectedId);
      setApprovedOrder(order);
      setIsApprovalPaused(true);
      selection.selectId(nextOrder?.id ?? null);
    },
  };
}
