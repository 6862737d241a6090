import { useIsFocused } from '@react-navigation/native';
import {
  generatedApi,
  type Order,
  useGetOrderQuery,
} from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';

const POLLING_INTERVAL_MS = 20_000;

/** Loads an order, and refreshes it while it is on screen and can still change. */
export function usePolledOrder(id: string): QueryState<Order> {
  const isFocused = useIsFocused();
  const status = generatedApi.endpoints.getOrder.useQueryState({ id })
    .currentData?.status;
  const isActive =
    status !== undefined && status !== 'delivered' && status !== 'cancelled';
  return useGetOrderQuery(
    { id },
    { pollingInterval: isFocused && isActive ? POLLING_INTERVAL_MS : 0 },
  );
}
