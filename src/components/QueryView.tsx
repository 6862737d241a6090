import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useContext } from 'react';
import { getErrorMessage } from '../api/errorMessages';
import type { QueryState } from '../api/QueryState';
import { isConnectionError, toRequestError } from '../api/requestError';
import {
  EmptyState,
  ScreenContentContext,
  ScreenNoticeContext,
  ScreenScroll,
  Skeleton,
  useListStatusReport,
} from '../design-system';
import { useRevalidation } from '../hooks/useRevalidation';
import { useCachedDataNotice } from './useCachedDataNotice';

/** The skeleton or the error of a query that has no data. */
export function QueryPlaceholder({
  query,
}: {
  query: QueryState<unknown>;
}): ReactNode {
  if (!query.error || query.isFetching) {
    return <Skeleton />;
  }
  const message = getErrorMessage(query.error);
  if (toRequestError(query.error).status === 403) {
    return <EmptyState icon={Lock} title="No access" message={message} />;
  }
  const isOffline = isConnectionError(query.error);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      title={isOffline ? 'No connection' : 'That didn’t load'}
      message={message}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}

interface QueryBoundaryProps {
  query: QueryState<unknown>;
  /** Whether the content has anything to select; undefined until it has loaded. */
  hasItems?: boolean;
  children: ReactNode;
}

/** Keeps the query fresh, and tells the user when the content under it comes from the cache. */
export function QueryBoundary({
  query,
  hasItems,
  children,
}: QueryBoundaryProps): ReactNode {
  useRevalidation(query);
  useListStatusReport(query.error ? Boolean(hasItems) : hasItems);
  const content = useContext(ScreenContentContext);
  const screenNotice = useContext(ScreenNoticeContext);
  const notice = useCachedDataNotice(query);
  const scrollingHeader = (
    <>
      {content.scrollingHeader}
      {!screenNotice && notice}
    </>
  );
  return (
    <ScreenContentContext value={{ ...content, scrollingHeader }}>
      {children}
    </ScreenContentContext>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Returns a ScreenScroll or a ScreenList. */
  children: (data: Data) => ReactNode;
}

/** A Screen's content for one query, with its loading, error and offline states. */
export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  return (
    <QueryBoundary
      query={query}
      hasItems={query.currentData === undefined ? undefined : true}
    >
      {query.currentData === undefined ? (
        <ScreenScroll>
          <QueryPlaceholder query={query} />
        </ScreenScroll>
      ) : (
        children(query.currentData)
      )}
    </QueryBoundary>
  );
}
