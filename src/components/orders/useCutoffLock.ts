import type { OrderSummary } from '../../api/api.generated';
import { hasPassed } from '../../domain/cutoff';
import { useActiveContext } from '../../hooks/useActiveContext';
import { useSupplierTime } from '../../hooks/useSupplierTime';

/** Returns `order` as closed from the second its cut-off passes, without waiting for a refetch. */
export function useCutoffLock<Order extends OrderSummary | undefined>(
  order: Order,
): Order {
  const { role } = useActiveContext().membership;
  const isExpired = useSupplierTime(
    now => order?.status === 'open' && hasPassed(order.cutoffAt, now),
  );
  if (!order || !isExpired) {
    return order;
  }
  return {
    ...order,
    status: 'closed',
    allowedActions: role === 'customer' ? ['repeat'] : order.allowedActions,
  };
}
