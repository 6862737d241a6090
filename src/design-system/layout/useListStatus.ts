import { useContext, useLayoutEffect, useReducer } from 'react';
import { ListStatusContext } from './layoutContexts';

/** A list is 'emptied' when it had items before, as during a search that matches nothing. */
type ListStatus = 'loading' | 'filled' | 'empty' | 'emptied';

function getNextStatus(status: ListStatus, hasItems: boolean): ListStatus {
  if (hasItems) {
    return 'filled';
  }
  return status === 'loading' || status === 'empty' ? 'empty' : 'emptied';
}

/** Returns the status, and the value of the list's ListStatusContext. */
export function useListStatus(): [ListStatus, (hasItems: boolean) => void] {
  return useReducer(getNextStatus, 'loading');
}

/** While `hasItems` is undefined the last status holds, so that a retry does not move the panes. */
export function useListStatusReport(hasItems: boolean | undefined): void {
  const reportStatus = useContext(ListStatusContext);
  useLayoutEffect(() => {
    if (hasItems !== undefined) {
      reportStatus?.(hasItems);
    }
  }, [hasItems, reportStatus]);
}
