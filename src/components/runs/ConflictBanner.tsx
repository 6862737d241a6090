import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useListDeliveryConflictsQuery } from '../../api/api.generated';
import { Banner } from '../../design-system';
import { formatCount } from '../../domain/quantities';
import { useLivePolling } from '../../hooks/useLivePolling';
import { useRevalidation } from '../../hooks/useRevalidation';

/** Tells staff about the delivery conflicts of any date. Nothing is shown without one. */
export function ConflictBanner(): ReactNode {
  const navigation = useNavigation();
  const query = useListDeliveryConflictsQuery(undefined, useLivePolling());
  useRevalidation(query);
  const conflictCount = query.currentData?.items.length ?? 0;
  if (conflictCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={`${formatCount(conflictCount, 'delivery conflict')} to settle.`}
      action={{
        label: 'Settle',
        onPress: () => navigation.navigate('DeliveryConflicts'),
      }}
    />
  );
}
