import type { FlashListRef } from '@shopify/flash-list';
import {
  type RefObject,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useIsLargeText, useIsShort } from '../design-system';

/** Keeps the end of the previous row in view. A short window has no room for it. */
const ROW_TOP_OFFSET = 72;
/** With large text, a footer with a banner can cover the list below this fraction of its height. */
const UNCOVERED_HEIGHT_RATIO = 0.4;

/**
 * The id of an optional input outside the list. It has the focus during a long scroll, which
 * unmounts the previous input and would otherwise close the keyboard.
 */
export const PROXY_INPUT_ID = 'proxy';

interface FocusableInput {
  focus: () => void;
  isFocused: () => boolean;
}

interface RowTarget {
  id: string;
  rowIndex: number;
}

export interface RowFocus<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** For an input's ref callback; returns its cleanup. */
  registerInput: (id: string, input: FocusableInput | null) => () => void;
  focusRow: (row: RowTarget) => Promise<void>;
}

/** Moves the focus between the inputs of a virtualised list, which mounts only rows near the viewport. */
export function useRowFocus<Item>(): RowFocus<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const inputById = useRef(new Map<string, FocusableInput | null>());
  const requestedRow = useRef<RowTarget>({ id: '', rowIndex: 0 });
  const isShort = useIsShort();
  const isLargeText = useIsLargeText();

  function getViewOffset(index: number): number {
    const list = listRef.current;
    const topOffset = isShort ? 0 : -ROW_TOP_OFFSET;
    if (!isLargeText || !list) {
      return topOffset;
    }
    // With large text the input is at the bottom of its row, which must end above the footer.
    const rowHeight = list.getLayout(index)?.height ?? 0;
    const uncoveredHeight =
      list.getWindowSize().height * UNCOVERED_HEIGHT_RATIO;
    return Math.max(topOffset, rowHeight - uncoveredHeight);
  }

  function scrollToRow(index: number): Promise<void> | undefined {
    return listRef.current?.scrollToIndex({
      index,
      // An animation would pass over other rows and recycle the target on the way.
      animated: false,
      viewOffset: getViewOffset(index),
    });
  }

  function isRowVisible(index: number): boolean {
    const range = listRef.current?.computeVisibleIndices();
    return !range || (index >= range.startIndex && index <= range.endIndex);
  }

  // A rotation could otherwise leave the input behind the footer that asks for it.
  const revealFocusedRow = useEffectEvent(() => {
    const { id, rowIndex } = requestedRow.current;
    if (inputById.current.get(id)?.isFocused()) {
      scrollToRow(rowIndex);
    }
  });
  const windowHeight = useWindowDimensions().height;
  useEffect(() => revealFocusedRow(), [windowHeight]);

  const registerInput = useCallback(
    (id: string, input: FocusableInput | null) => {
      inputById.current.set(id, input);
      return () => {
        inputById.current.delete(id);
      };
    },
    [],
  );

  return {
    listRef,
    registerInput,
    async focusRow({ id, rowIndex }) {
      requestedRow.current = { id, rowIndex };
      if (!isRowVisible(rowIndex)) {
        inputById.current.get(PROXY_INPUT_ID)?.focus();
        await scrollToRow(rowIndex);
      } else if (!KeyboardController.isVisible()) {
        // The list scrolls an input clear of the footer only while the on-screen keyboard is open.
        scrollToRow(rowIndex);
      }
      inputById.current.get(requestedRow.current.id)?.focus();
    },
  };
}
