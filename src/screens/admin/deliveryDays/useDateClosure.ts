import { useState } from 'react';
import {
  type OrderSummary,
  type UndeliveredOrder,
  useCancelDateOrdersMutation,
  useCloseDeliveryDateMutation,
  useListUndeliveredOrdersQuery,
  useMoveDateOrdersMutation,
} from '../../../api/api.generated';
import { getErrorMessage } from '../../../api/errorMessages';
import type { QueryState } from '../../../api/QueryState';
import { toRequestError } from '../../../api/requestError';
import { type PromptError, useToast } from '../../../design-system';
import { toggleItem } from '../../../domain/arrays';
import { formatDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/quantities';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';

export interface DateClosure {
  query: QueryState<unknown>;
  orders: UndeliveredOrder[] | undefined;
  selectedIds: ReadonlySet<string>;
  isAllSelected: boolean;
  toggleOrder: (orderId: string) => void;
  toggleAll: () => void;
  moveOrders: (newDate: string) => Promise<void>;
  /** Resolves with an error for the reason dialog, or undefined on success. */
  cancelOrders: (reason: string) => Promise<PromptError | undefined>;
  closeDate: () => Promise<void>;
  isSaving: boolean;
  errorMessage: string | undefined;
}

/** An order that has left on a run can be neither moved nor cancelled. */
export function isOrderSelectable(order: OrderSummary): boolean {
  return order.allowedActions.includes('cancel');
}

function describeBlockedOrders(orders: OrderSummary[]): string {
  return orders.length === 1
    ? `Nothing was moved: ${orders[0].siteName} already has an open order for that date. It is now unticked, so you can move the rest.`
    : `Nothing was moved: ${orders.length} of these sites already have an open order for that date. They are now unticked, so you can move the rest.`;
}

export function useDateClosure(date: string): DateClosure {
  const showToast = useToast();
  const closeWithToast = useCloseWithToast();
  const query = useListUndeliveredOrdersQuery({ date });
  const [moveDateOrders, moveState] = useMoveDateOrdersMutation();
  const [cancelDateOrders] = useCancelDateOrdersMutation();
  const [closeDeliveryDate, closeState] = useCloseDeliveryDateMutation();
  // Orders start selected, including any that arrive later.
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();

  const orders = query.currentData?.items;
  const selectableIds = (orders ?? [])
    .filter(isOrderSelectable)
    .map(order => order.id);
  const orderIds = selectableIds.filter(id => !excludedIds.includes(id));
  const isAllSelected = orderIds.length === selectableIds.length;

  /** Also refetches, because a rejection usually means that the list is out of date. */
  function handleRejection(error: unknown): string {
    query.refetch();
    const blockedIds = toRequestError(error).details?.orderIds ?? [];
    const blockedOrders = orders?.filter(({ id }) => blockedIds.includes(id));
    if (!blockedOrders?.length) {
      return getErrorMessage(error);
    }
    setExcludedIds(ids => [...ids, ...blockedIds]);
    return describeBlockedOrders(blockedOrders);
  }

  function handleSuccess(outcome: string): void {
    showToast(`${formatCount(orderIds.length, 'order')} ${outcome}`);
    setErrorMessage(undefined);
    setExcludedIds([]);
  }

  return {
    query,
    orders,
    selectedIds: new Set(orderIds),
    isAllSelected,
    isSaving: moveState.isLoading || closeState.isLoading,
    errorMessage,
    toggleOrder: orderId => setExcludedIds(ids => toggleItem(ids, orderId)),
    toggleAll: () => setExcludedIds(isAllSelected ? selectableIds : []),
    async moveOrders(newDate) {
      const { error } = await moveDateOrders({
        date,
        moveOrdersInput: { orderIds, newDate },
      });
      if (error) {
        setErrorMessage(handleRejection(error));
      } else {
        handleSuccess(`moved to ${formatDate(newDate)}`);
      }
    },
    async cancelOrders(reason) {
      if (reason === '') {
        return 'Enter a reason.';
      }
      const { error } = await cancelDateOrders({
        date,
        cancelOrdersInput: { orderIds, reason },
      });
      if (error) {
        return { failureMessage: handleRejection(error) };
      }
      handleSuccess('cancelled');
    },
    async closeDate() {
      const { error } = await closeDeliveryDate({ date });
      if (error) {
        setErrorMessage(handleRejection(error));
      } else {
        closeWithToast(`${formatDate(date)} is closed`);
      }
    },
  };
}
