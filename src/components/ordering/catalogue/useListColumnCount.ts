import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useLayoutEffect, useState } from 'react';

/**
 * Returns `columnCount` once the list has dropped its measured layouts. FlashList would otherwise
 * carry a grid's row heights into a single column, leaving gaps between rows.
 */
export function useListColumnCount<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  columnCount: number,
): number {
  const [appliedCount, setAppliedCount] = useState(columnCount);
  useLayoutEffect(() => {
    if (columnCount !== appliedCount) {
      listRef.current?.clearLayoutCacheOnUpdate();
      setAppliedCount(columnCount);
    }
  }, [appliedCount, columnCount, listRef]);
  return appliedCount;
}
