import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import {
  type StandingOrder,
  useCreateStandingOrderMutation,
  useListStandingOrdersQuery,
  useUpdateStandingOrderMutation,
} from '../../../api/api.generated';
import {
  type BasketSubmission,
  type RequestContent,
  useBasketSubmission,
} from '../../../components/ordering/basket/useBasketSubmission';
import { useBasketScope } from '../../../components/ordering/BasketScope';
import { useBasketDraft } from '../../../components/ordering/useBasketDraft';
import { useOrderingTerms } from '../../../components/ordering/useOrderingTerms';
import { useUnsavedChangesGuard } from '../../../design-system';
import { hasPassed } from '../../../domain/cutoff';
import { getWeekday } from '../../../domain/weekdays';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useClientId } from '../../../hooks/useClientId';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useSupplierTime } from '../../../hooks/useSupplierTime';
import type { RootRoutes } from '../../../navigation/routeParams';
import {
  basketCleared,
  getBasketKey,
} from '../../../store/baskets/basketsSlice';
import { useAppDispatch } from '../../../store/storeHooks';

export interface StandingOrderForm {
  submission: BasketSubmission;
  weekdays: number[];
  setWeekdays: (weekdays: number[]) => void;
  /** The weekdays of the site's other standing orders. */
  takenWeekdays: number[];
  firstDeliveryDate: string | undefined;
  isWeekdayEnabled: (weekday: number) => boolean;
  saveStandingOrder: () => Promise<void>;
  reloadStandingOrder: () => Promise<void>;
}

export function useStandingOrderForm({
  site,
  origin,
  initial,
}: RootRoutes['StandingOrderEdit']): StandingOrderForm {
  const dispatch = useAppDispatch();
  const closeWithToast = useCloseWithToast();
  const { membership } = useActiveContext();
  const { siteId, basketKey: draftKey } = useBasketScope();
  const listQuery = useListStandingOrdersQuery({ siteId });
  const deliveryDates = useOrderingTerms().currentData?.deliveryDates;
  const [createStandingOrder] = useCreateStandingOrderMutation();
  const [updateStandingOrder] = useUpdateStandingOrderMutation();
  const clientId = useClientId();
  const [chosenWeekdays, setWeekdays] = useState<number[]>();
  const draft = useBasketDraft(draftKey, initial);
  const submission = useBasketSubmission();
  const markSaved = useUnsavedChangesGuard(
    draft.hasChanges || chosenWeekdays !== undefined,
  );

  const takenWeekdays = (listQuery.currentData?.items ?? [])
    .filter(({ id }) => id !== initial.id)
    .flatMap(other => other.weekdays);
  const weekdays =
    chosenWeekdays ?? draft.base.weekdays.filter(isWeekdayEnabled);
  const firstDeliveryDate = useSupplierTime(
    now =>
      deliveryDates?.find(
        ({ date, cutoffAt }) =>
          weekdays.includes(getWeekday(date)) && !hasPassed(cutoffAt, now),
      )?.date,
  );

  function isWeekdayEnabled(weekday: number): boolean {
    const hasDelivery =
      deliveryDates?.some(({ date }) => getWeekday(date) === weekday) ?? true;
    return hasDelivery && !takenWeekdays.includes(weekday);
  }

  function sendRequest(content: RequestContent): Promise<StandingOrder> {
    const { id, version } = draft.base;
    return id && version
      ? updateStandingOrder({
          id,
          updateStandingOrderRequest: { ...content, weekdays, version },
        }).unwrap()
      : createStandingOrder({
          createStandingOrderRequest: {
            ...content,
            weekdays,
            clientId,
            siteId,
          },
        }).unwrap();
  }

  function closeScreen({ id: standingOrderId }: StandingOrder): void {
    if (origin === 'basket') {
      dispatch(
        basketCleared({ basketKey: getBasketKey(membership.id, siteId) }),
      );
    }
    markSaved();
    closeWithToast(
      'Standing order saved',
      origin === 'standingOrders'
        ? StackActions.pop()
        : StackActions.replace('StandingOrders', { ...site, standingOrderId }),
    );
  }

  return {
    submission,
    weekdays,
    setWeekdays,
    takenWeekdays,
    firstDeliveryDate,
    isWeekdayEnabled,
    saveStandingOrder: () =>
      submission.submitBasket(content =>
        sendRequest(content).then(closeScreen),
      ),
    async reloadStandingOrder() {
      const { data } = await listQuery.refetch();
      draft.rebaseDraft(
        data?.items.find(({ id }) => id === initial.id) ?? draft.base,
      );
    },
  };
}
