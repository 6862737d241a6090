import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import {
  type BasketContent,
  isSameContent,
  rebaseContent,
  toBasketContent,
} from '../../domain/basketContent';
import {
  basketChanged,
  basketCleared,
  selectBasket,
} from '../../store/baskets/basketsSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';

export interface BasketDraft<Saved> {
  /** The saved record that the draft started from. */
  base: Saved;
  content: BasketContent;
  hasChanges: boolean;
  setContent: (content: BasketContent) => void;
  /** Moves the user's changes onto a newer version of the record. */
  rebaseDraft: (latest: Saved) => void;
}

/**
 * Keeps an editable copy of `saved` under `draftKey` while the component is mounted. A newer
 * version replaces the copy only while the user has changed nothing.
 */
export function useBasketDraft<
  Saved extends BasketContent & { version?: number },
>(draftKey: string, saved: Saved): BasketDraft<Saved> {
  const dispatch = useAppDispatch();
  const [base, setBase] = useState(saved);
  const content = useAppSelector(state => selectBasket(state, draftKey));
  const hasChanges = !isSameContent(toBasketContent(base), content);

  function setContent(changes: BasketContent): void {
    dispatch(basketChanged({ basketKey: draftKey, changes }));
  }

  function rebaseDraft(latest: Saved): void {
    setContent(
      rebaseContent(toBasketContent(base), content, toBasketContent(latest)),
    );
    setBase(latest);
  }

  const startDraft = useEffectEvent(() => setContent(toBasketContent(base)));
  useLayoutEffect(() => {
    startDraft();
    return () => {
      dispatch(basketCleared({ basketKey: draftKey }));
    };
  }, [dispatch, draftKey]);

  const adoptSaved = useEffectEvent(() => rebaseDraft(saved));
  const canAdoptSaved = saved.version !== base.version && !hasChanges;
  useEffect(() => {
    if (canAdoptSaved) {
      adoptSaved();
    }
  }, [canAdoptSaved]);

  return { base, content, hasChanges, setContent, rebaseDraft };
}
