import { createContext, useContext, useEffect, useRef } from 'react';
import type {
  LayoutChangeEvent,
  LayoutRectangle,
  ScrollViewProps,
} from 'react-native';
import { spacing } from '../tokens/layout';
import { useStableCallback } from '../useStableCallback';

/** Clears the row's edge fade, and shows the start of the adjacent chip. */
const SCROLL_MARGIN = spacing.xxl;

type ScrollToChip = (layout: LayoutRectangle) => void;

export const ChipScrollContext = createContext<ScrollToChip | null>(null);

interface ChipRowScroll {
  /** The value of the row's ChipScrollContext. */
  scrollToChip: ScrollToChip;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
}

/** Calls `scrollToOffset` when a selection or a resize leaves the selected chip out of view. */
export function useChipRowScroll(
  scrollToOffset: (offset: number) => void,
): ChipRowScroll {
  const chipLayoutRef = useRef<LayoutRectangle>(null);
  const rowWidthRef = useRef(0);
  const offsetRef = useRef(0);

  function updateOffset(): void {
    if (!chipLayoutRef.current || rowWidthRef.current === 0) {
      return;
    }
    const { x, width } = chipLayoutRef.current;
    const minOffset = x + width + SCROLL_MARGIN - rowWidthRef.current;
    const maxOffset = Math.max(x - SCROLL_MARGIN, 0);
    const offset = Math.min(Math.max(offsetRef.current, minOffset), maxOffset);
    if (offset !== offsetRef.current) {
      scrollToOffset(offset);
    }
  }

  const scrollToChip = useStableCallback((layout: LayoutRectangle) => {
    chipLayoutRef.current = layout;
    updateOffset();
  });

  return {
    scrollToChip,
    scrollViewProps: {
      onLayout: event => {
        rowWidthRef.current = event.nativeEvent.layout.width;
        updateOffset();
      },
      onScroll: event => {
        offsetRef.current = event.nativeEvent.contentOffset.x;
      },
    },
  };
}

/** Returns a chip's onLayout handler, and scrolls its ChipRow to it once `isSelected` is true. */
export function useChipScroll(
  isSelected: boolean,
): (event: LayoutChangeEvent) => void {
  const scrollToChip = useContext(ChipScrollContext);
  const layoutRef = useRef<LayoutRectangle>(null);

  function scrollIfSelected(): void {
    if (isSelected && layoutRef.current) {
      scrollToChip?.(layoutRef.current);
    }
  }
  useEffect(scrollIfSelected, [isSelected, scrollToChip]);

  return event => {
    layoutRef.current = event.nativeEvent.layout;
    scrollIfSelected();
  };
}
