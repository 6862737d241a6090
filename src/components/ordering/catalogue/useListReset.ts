import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useMemo, useState } from 'react';
import { MIN_PRODUCT_ROW_HEIGHT } from '../ProductRowLayout';

/** Longer than the interval between quick keystrokes, and shorter than it takes to start scrolling. */
const REMAINING_ITEMS_DELAY_MS = 250;

interface ListReset<Item> {
  listedItems: Item[] | undefined;
  /** Call it when a filter of the list changes. */
  resetList: () => void;
}

/**
 * Returns a list to its top for new results. It lists only the items that fit the viewport until
 * the filter stops changing, because FlashList would render its off-screen rows in the same frame.
 */
export function useListReset<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  items: Item[] | undefined,
  columnCount: number,
): ListReset<Item> {
  const [limit, setLimit] = useState<{ itemCount: number }>();

  useEffect(() => {
    if (limit) {
      const timeout = setTimeout(
        () => setLimit(undefined),
        REMAINING_ITEMS_DELAY_MS,
      );
      return () => clearTimeout(timeout);
    }
  }, [limit]);

  function resetList(): void {
    const list = listRef.current;
    if (list) {
      const rowCount = Math.ceil(
        list.getWindowSize().height / MIN_PRODUCT_ROW_HEIGHT,
      );
      setLimit({ itemCount: rowCount * columnCount });
      list.scrollToTop();
    }
  }

  const listedItems = useMemo(
    () => (limit ? items?.slice(0, limit.itemCount) : items),
    [items, limit],
  );
  return { listedItems, resetList };
}
