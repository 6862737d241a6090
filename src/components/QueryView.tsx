import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/errorMessages';
import type { QueryState } from '../api/QueryState';
import { isConnectionError, toRequestError } from '../api/requestError';
import {
  Banner,
  EmptyState,
  ScreenContentContext,
  ScreenScroll,
  Skeleton,
  spacing,
} from '../design-system';
import { useRevalidation } from '../hooks/useRevalidation';
import { useAge } from '../hooks/useSupplierTime';
import { useAppSelector } from '../store/storeHooks';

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

function CachedDataNotice({
  query,
}: {
  query: QueryState<unknown>;
}): ReactNode {
  const age = useAge(query.fulfilledTimeStamp ?? 0);
  const isOffline = !query.error || isConnectionError(query.error);
  return (
    <View style={styles.notice}>
      <Banner
        icon={isOffline ? WifiOff : CloudAlert}
        message={`${isOffline ? 'Offline' : 'Couldn’t refresh'}. Updated ${age}.`}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    </View>
  );
}

/** Keeps the query fresh, and tells the user when the content under it comes from the cache. */
export function QueryBoundary({
  query,
  children,
}: {
  query: QueryState<unknown>;
  children: ReactNode;
}): ReactNode {
  useRevalidation(query);
  const content = useContext(ScreenContentContext);
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const isFromCache =
    query.currentData !== undefined && (Boolean(query.error) || !isOnline);
  const scrollingHeader = (
    <>
      {content.scrollingHeader}
      {isFromCache && <CachedDataNotice query={query} />}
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
    <QueryBoundary query={query}>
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

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
