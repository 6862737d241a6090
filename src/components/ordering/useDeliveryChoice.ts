import { useEffect } from 'react';
import type { OrderableDate, OrderingTerms } from '../../api/api.generated';
import type { QueryState } from '../../api/QueryState';
import { hasPassed } from '../../domain/cutoff';
import { useActiveContext } from '../../hooks/useActiveContext';
import { useSupplierTime } from '../../hooks/useSupplierTime';
import {
  basketChanged,
  selectBasket,
  selectLineCount,
} from '../../store/baskets/basketsSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import { useBasketScope } from './BasketScope';
import { useOrderingTerms } from './useOrderingTerms';

export interface DeliveryChoice {
  termsQuery: QueryState<OrderingTerms>;
  options: OrderableDate[];
  selected: OrderableDate | undefined;
  isNextDelivery: boolean;
  /** Only staff can select a date past its cut-off. */
  isLate: boolean;
  /** The date that the basket was filled for, once it can no longer be ordered. */
  missedDate: string | undefined;
  selectDate: (date: string) => void;
}

/** The delivery date of the scope's basket. It moves on by itself when a cut-off passes. */
export function useDeliveryChoice(): DeliveryChoice {
  const dispatch = useAppDispatch();
  const isStaff = useActiveContext().membership.role === 'staff';
  const { basketKey } = useBasketScope();
  const basketDate = useAppSelector(
    state => selectBasket(state, basketKey).deliveryDate,
  );
  const hasLines = useAppSelector(
    state => selectLineCount(state, basketKey) > 0,
  );
  const termsQuery = useOrderingTerms();

  const allDates = termsQuery.currentData?.deliveryDates ?? [];
  // A string compares by value, so the clock causes a render only when a cut-off passes.
  const lateDates = useSupplierTime(now =>
    allDates
      .filter(({ cutoffAt }) => hasPassed(cutoffAt, now))
      .map(({ date }) => date)
      .join(),
  );
  const openDates = allDates.filter(({ date }) => !lateDates.includes(date));
  const options = isStaff ? allDates : openDates;
  const selected =
    options.find(({ date }) => date === basketDate) ??
    openDates.find(({ date }) => !basketDate || date > basketDate) ??
    options.at(0);
  const isBasketDateMissed = Boolean(
    basketDate && selected && selected.date !== basketDate,
  );

  // A filled basket remembers the date on show, so that a later change of date needs confirming.
  const shownDate = selected?.date;
  useEffect(() => {
    if (hasLines && !basketDate && shownDate) {
      dispatch(
        basketChanged({ basketKey, changes: { deliveryDate: shownDate } }),
      );
    } else if (!hasLines && isBasketDateMissed) {
      dispatch(
        basketChanged({ basketKey, changes: { deliveryDate: undefined } }),
      );
    }
  }, [
    basketDate,
    basketKey,
    dispatch,
    hasLines,
    isBasketDateMissed,
    shownDate,
  ]);

  return {
    termsQuery,
    options,
    selected,
    isNextDelivery: selected === openDates[0],
    isLate: selected !== undefined && !openDates.includes(selected),
    missedDate: hasLines && isBasketDateMissed ? basketDate : undefined,
    selectDate: deliveryDate =>
      dispatch(basketChanged({ basketKey, changes: { deliveryDate } })),
  };
}
