import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueryState } from '../api/QueryState';
import { isConnectionError } from '../api/requestError';
import { Banner, spacing, useNoticeTime } from '../design-system';
import { useAge } from '../hooks/useSupplierTime';
import { dataInvalidated } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';

/** Retry refetches every query of the screen, because the notice can stand for both panes. */
function CachedDataNotice({
  cachedAt,
  error,
}: {
  cachedAt: number;
  error: unknown;
}): ReactNode {
  const dispatch = useAppDispatch();
  const age = useAge(cachedAt);
  const isOffline = !error || isConnectionError(error);
  return (
    <View style={styles.notice}>
      <Banner
        icon={isOffline ? WifiOff : CloudAlert}
        message={`${isOffline ? 'Offline' : 'Couldn’t refresh'}. Updated ${age}.`}
        action={{ label: 'Retry', onPress: () => dispatch(dataInvalidated()) }}
      />
    </View>
  );
}

/** Returns the banner for a query whose data cannot be refreshed, and otherwise null. */
export function useCachedDataNotice({
  currentData,
  error,
  fulfilledTimeStamp = 0,
}: QueryState<unknown>): ReactNode {
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const isFromCache =
    currentData !== undefined && (Boolean(error) || !isOnline);
  const cachedAt = useNoticeTime(isFromCache ? fulfilledTimeStamp : undefined);
  return cachedAt === undefined ? null : (
    <CachedDataNotice cachedAt={cachedAt} error={error} />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
