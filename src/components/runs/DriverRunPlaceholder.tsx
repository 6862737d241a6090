import HardDrive from 'lucide-react-native/icons/hard-drive';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { EmptyState } from '../../design-system';
import { dataInvalidated } from '../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import { QueryPlaceholder } from '../QueryView';
import type { DriverRuns } from './useDriverRuns';

/** What a driver's tab shows while it has no run. */
export function DriverRunPlaceholder({
  query,
  runs,
}: Pick<DriverRuns, 'query' | 'runs'>): ReactNode {
  const dispatch = useAppDispatch();
  const queueStatus = useAppSelector(state => state.deliveryQueue.status);
  if (queueStatus === 'unreadable') {
    return (
      <EmptyState
        icon={HardDrive}
        title="Can’t read this device’s storage"
        message="Your saved deliveries didn’t load. Free up some space, then try again."
        action={{ label: 'Retry', onPress: () => dispatch(dataInvalidated()) }}
      />
    );
  }
  if (!runs) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <EmptyState
      icon={Truck}
      title="No run assigned today."
      message="Your stops appear here as soon as the office plans your run."
      action={{
        label: 'Check again',
        variant: 'secondary',
        isLoading: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}
