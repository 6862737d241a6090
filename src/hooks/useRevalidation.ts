import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { QueryState } from '../api/QueryState';
import { useAppSelector } from '../store/storeHooks';

/**
 * Refetches a query when its screen regains focus and, while it has focus, after any mutation,
 * reconnection or return to the foreground. Tag invalidation would instead drop unused entries,
 * which the offline views need.
 */
export function useRevalidation({
  isFetching,
  isUninitialized,
  refetch,
}: QueryState<unknown>): void {
  const navigation = useNavigation();
  const dataRevision = useAppSelector(state => state.connection.dataRevision);
  const fetchedRevision = useRef<number | null>(dataRevision);

  // Listeners instead of useIsFocused, which would render both screens on every navigation.
  useEffect(() => {
    function revalidateQuery(): void {
      if (!navigation.isFocused()) {
        fetchedRevision.current = null;
      } else if (
        fetchedRevision.current !== dataRevision &&
        !isFetching &&
        !isUninitialized
      ) {
        fetchedRevision.current = dataRevision;
        refetch();
      }
    }

    revalidateQuery();
    const removeFocusListener = navigation.addListener(
      'focus',
      revalidateQuery,
    );
    const removeBlurListener = navigation.addListener('blur', revalidateQuery);
    return () => {
      removeFocusListener();
      removeBlurListener();
    };
  }, [dataRevision, isFetching, isUninitialized, navigation, refetch]);
}
