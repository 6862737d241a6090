import {
  generatedApi,
  type Order,
  useGetOrderQuery,
} from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import { useLivePolling } from '../../../hooks/useLivePolling';

/** Loads an order, and refreshes it while it is on screen and can still change. */
export function usePolledOrder(id: string): QueryState<Order> {
  const pollingOptions = useLivePolling();
  const status = generatedApi.endpoints.getOrder.useQueryState({ id })
    .currentData?.status;
  const isActive =
    status !== undefined && status !== 'delivered' && status !== 'cancelled';
  return useGetOrderQuery({ id }, isActive ? pollingOptions : undefined);
}
