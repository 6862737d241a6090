import { createContext, type ReactNode, type RefObject } from 'react';

/** What a Header's back button does. Without an action, it shows none. */
export const BackActionContext = createContext<(() => void) | undefined>(
  undefined,
);

/** The floating tab bar over the current screen; undefined outside the tabs. */
export const TabBarContext = createContext<
  { height: number; setIsHidden: (isHidden: boolean) => void } | undefined
>(undefined);

/** What a Screen asks of the scrolling view inside it. */
export const ScreenContentContext = createContext<{
  scrollingHeader: ReactNode;
  footerHeight: number;
  bottomPadding: number;
}>({
  scrollingHeader: null,
  footerHeight: 0,
  bottomPadding: 0,
});

/** Lets the detail pane tell its list that it has unsaved edits. */
export const UnsavedDetailContext = createContext<
  RefObject<boolean> | undefined
>(undefined);

/** A notice that each Screen inside it, except a panel, shows above its content. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

/** Lets the list pane tell its ListDetailLayout whether it has anything to select. */
export const ListStatusContext = createContext<
  ((hasItems: boolean) => void) | undefined
>(undefined);

/** Lets two adjacent panes show one notice of cached data. A time is undefined for fresh data. */
export const PaneCacheContext = createContext<
  | {
      isDetail: boolean;
      adjacentCachedAt: number | undefined;
      setCachedAt: (cachedAt: number | undefined) => void;
    }
  | undefined
>(undefined);
