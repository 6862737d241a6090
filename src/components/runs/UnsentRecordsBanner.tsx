import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../design-system';
import { formatCount } from '../../domain/quantities';
import { selectUnsentDeliveryCount } from '../../store/deliveryQueue/deliveryQueueSlice';
import { useAppSelector } from '../../store/storeHooks';

/** Links to the outbox from any context, because the queue can outlive the driver membership. */
export function UnsentRecordsBanner(): ReactNode {
  const navigation = useNavigation();
  const unsentCount = useAppSelector(selectUnsentDeliveryCount);
  if (unsentCount === 0) {
    return null;
  }
  return (
    <Banner
      message={`${formatCount(unsentCount, 'delivery update')} not sent.`}
      action={{ label: 'View', onPress: () => navigation.navigate('Outbox') }}
    />
  );
}
