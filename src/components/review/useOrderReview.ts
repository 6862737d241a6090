import { useNavigation } from '@react-navigation/native';
import { type RefObject, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  type Order,
  useApproveOrderMutation,
  useGetOrderQuery,
  useSaveOrderReviewMutation,
} from '../../api/api.generated';
import type { QueryState } from '../../api/QueryState';
import { type UnsavedChangesGuardHandle, useToast } from '../../design-system';
import { useCancelOrder } from '../orders/useCancelOrder';
import { type ReviewDraft, useReviewDraft } from './useReviewDraft';

type ReviewAction = 'save' | 'approve';

export interface OrderReviewState {
  query: QueryState<Order>;
  /** The version of the order that the draft is based on. */
  order: Order | undefined;
  draft: ReviewDraft;
  guardRef: RefObject<UnsavedChangesGuardHandle | null>;
  pendingAction: ReviewAction | undefined;
  failure: { action: ReviewAction; error: unknown } | undefined;
  /** Resolves to true once the server has the draft. */
  submitDraft: (action: ReviewAction) => Promise<boolean>;
  openDetails: () => Promise<void>;
  reloadOrder: () => Promise<void>;
  cancelOrder: () => Promise<void>;
}

export interface ReviewCallbacks {
  onApproved?: (order: Order) => void;
  onCancelled?: () => void;
}

export function useOrderReview(
  orderId: string,
  { onApproved, onCancelled }: ReviewCallbacks,
): OrderReviewState {
  const navigation = useNavigation();
  const showToast = useToast();
  const query = useGetOrderQuery({ id: orderId });
  const [saveReview] = useSaveOrderReviewMutation();
  const [approveOrder] = useApproveOrderMutation();
  const confirmCancellation = useCancelOrder();
  const [order, setOrder] = useState(query.currentData);
  const [pendingAction, setPendingAction] = useState<ReviewAction>();
  const [failure, setFailure] = useState<OrderReviewState['failure']>();
  const draft = useReviewDraft(order?.lines ?? []);
  const hasUnsavedChanges = draft.hasChanges && order?.status === 'closed';
  const guardRef = useRef<UnsavedChangesGuardHandle>(null);

  // Unsaved changes stay on the version they were made to, so the server can detect a conflict.
  const latestOrder = query.currentData;
  if (
    latestOrder &&
    latestOrder.version > (order?.version ?? 0) &&
    !hasUnsavedChanges
  ) {
    setOrder(latestOrder);
    draft.clearChanges();
  }

  async function submitDraft(action: ReviewAction): Promise<boolean> {
    const isApproval = action === 'approve';
    if (
      !order ||
      pendingAction ||
      !draft.weights.validateWeights({ areAllRequired: isApproval })
    ) {
      return false;
    }
    setFailure(undefined);
    setPendingAction(action);
    const sendRequest = isApproval ? approveOrder : saveReview;
    const { data, error } = await sendRequest({
      id: orderId,
      reviewOrderRequest: { version: order.version, lines: draft.lineEdits },
    });
    setPendingAction(undefined);
    if (!data) {
      setFailure({ action, error });
      return false;
    }
    setOrder(data);
    draft.clearChanges();
    if (isApproval) {
      Keyboard.dismiss();
      guardRef.current?.markSaved();
      onApproved?.(data);
    } else {
      showToast('Saved');
    }
    return true;
  }

  /** Saves first, because the details screen can change the order's version under the draft. */
  async function openDetails(): Promise<void> {
    if (!hasUnsavedChanges || (await submitDraft('save'))) {
      navigation.navigate('OrderDetail', { orderId, isFromReview: true });
    }
  }

  async function reloadOrder(): Promise<void> {
    const { data, isSuccess } = await query.refetch();
    if (isSuccess) {
      setOrder(data);
      setFailure(undefined);
    }
  }

  async function cancelOrder(): Promise<void> {
    if (order && (await confirmCancellation(order))) {
      setOrder({ ...order, status: 'cancelled' });
      guardRef.current?.markSaved();
      onCancelled?.();
    }
  }

  return {
    query,
    order,
    draft,
    guardRef,
    pendingAction,
    failure,
    submitDraft,
    openDetails,
    reloadOrder,
    cancelOrder,
  };
}
