import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type Order, useUpdateOrderMutation } from '../../../api/api.generated';
import {
  type BasketSubmission,
  type RequestContent,
  useBasketSubmission,
} from '../../../components/ordering/basket/useBasketSubmission';
import { useBasketScope } from '../../../components/ordering/BasketScope';
import { useBasketDraft } from '../../../components/ordering/useBasketDraft';
import { useCancelOrder } from '../../../components/orders/useCancelOrder';
import { useUnsavedChangesGuard } from '../../../design-system';
import {
  type BasketContent,
  EMPTY_CONTENT,
  listAddedLines,
  mergeContent,
  type MergeMode,
} from '../../../domain/basketContent';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import {
  basketChanged,
  basketCleared,
  getBasketKey,
  selectBasket,
} from '../../../store/baskets/basketsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';

export interface OrderEdit {
  submission: BasketSubmission;
  hasChanges: boolean;
  /** The site's basket, while it has products that have not been applied to this order. */
  offeredBasket: BasketContent | undefined;
  applyBasket: (mode: MergeMode) => void;
  saveChanges: () => Promise<void>;
  reloadOrder: () => Promise<void>;
  cancelOrder: () => Promise<void>;
  /** Keeps unsaved additions for a later order. Undefined when there are none. */
  moveAdditionsToBasket: (() => void) | undefined;
}

export function useOrderEdit(
  order: Order,
  fetchOrder: () => Promise<Order>,
): OrderEdit {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const closeWithToast = useCloseWithToast();
  const confirmCancellation = useCancelOrder();
  const [updateOrder] = useUpdateOrderMutation();
  const draft = useBasketDraft(useBasketScope().basketKey, order);
  const submission = useBasketSubmission(order.netMinor);
  const markSaved = useUnsavedChangesGuard(draft.hasChanges);
  const basketKey = getBasketKey(
    useActiveContext().membership.id,
    order.siteId,
  );
  const siteBasket = useAppSelector(state => selectBasket(state, basketKey));
  const [isBasketApplied, setIsBasketApplied] = useState(false);
  const addedLines = listAddedLines(draft.base, draft.content);

  function closeScreen(message: string): void {
    markSaved();
    closeWithToast(message);
  }

  async function sendChanges(content: RequestContent): Promise<void> {
    await updateOrder({
      id: order.id,
      updateOrderRequest: { ...content, version: draft.base.version },
    }).unwrap();
    if (isBasketApplied) {
      dispatch(basketCleared({ basketKey }));
    }
    closeScreen(`Order ${order.number} saved`);
  }

  function moveAdditionsToBasket(): void {
    const additions = { ...EMPTY_CONTENT, lines: addedLines };
    const changes = mergeContent(
      siteBasket,
      additions,
      isBasketApplied ? 'overwrite' : 'sum',
    );
    dispatch(basketChanged({ basketKey, changes }));
    closeScreen('Moved to your basket');
  }

  return {
    submission,
    hasChanges: draft.hasChanges || isBasketApplied,
    offeredBasket:
      siteBasket.lines.length > 0 && !isBasketApplied ? siteBasket : undefined,
    applyBasket(mode) {
      draft.setContent(mergeContent(draft.content, siteBasket, mode));
      setIsBasketApplied(true);
    },
    saveChanges: () => submission.submitBasket(sendChanges),
    async reloadOrder() {
      draft.rebaseDraft(await fetchOrder());
    },
    async cancelOrder() {
      if (await confirmCancellation(order)) {
        markSaved();
        navigation.goBack();
      }
    },
    moveAdditionsToBasket:
      addedLines.length > 0 ? moveAdditionsToBasket : undefined,
  };
}
