import {
  type ContextType,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { PaneCacheContext } from './layoutContexts';

type PaneCache = ContextType<typeof PaneCacheContext>;

/** Returns each pane's PaneCacheContext value. Panes that are not adjacent have none. */
export function usePaneCaches(areAdjacent: boolean): {
  list?: PaneCache;
  detail?: PaneCache;
} {
  const [listCachedAt, setListCachedAt] = useState<number>();
  const [detailCachedAt, setDetailCachedAt] = useState<number>();
  const caches = useMemo(
    () => ({
      list: {
        isDetail: false,
        adjacentCachedAt: detailCachedAt,
        setCachedAt: setListCachedAt,
      },
      detail: {
        isDetail: true,
        adjacentCachedAt: listCachedAt,
        setCachedAt: setDetailCachedAt,
      },
    }),
    [listCachedAt, detailCachedAt],
  );
  return areAdjacent ? caches : {};
}

/**
 * Returns the time for the caller's notice of cached data, or undefined when it needs none. When
 * both panes show cached data, only the list has a notice, with the older of the two times.
 */
export function useNoticeTime(
  cachedAt: number | undefined,
): number | undefined {
  const { isDetail, adjacentCachedAt, setCachedAt } =
    useContext(PaneCacheContext) ?? {};
  useLayoutEffect(() => {
    if (cachedAt !== undefined) {
      setCachedAt?.(cachedAt);
      return () => setCachedAt?.(undefined);
    }
  }, [cachedAt, setCachedAt]);

  if (cachedAt === undefined || adjacentCachedAt === undefined) {
    return cachedAt;
  }
  return isDetail ? undefined : Math.min(cachedAt, adjacentCachedAt);
}
