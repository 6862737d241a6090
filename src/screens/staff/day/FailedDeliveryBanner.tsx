import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../../design-system';
import { formatCount } from '../../../domain/quantities';

interface FailedDeliveryBannerProps {
  date: string;
  orderCount: number;
}

/** A skipped order returns to Approved, so the day's status totals do not reveal it. */
export function FailedDeliveryBanner({
  date,
  orderCount,
}: FailedDeliveryBannerProps): ReactNode {
  const navigation = useNavigation();
  if (orderCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={`${formatCount(orderCount, 'order')} not delivered.`}
      action={{
        label: 'Rebook',
        onPress: () => navigation.navigate('Runs', { date }),
      }}
    />
  );
}
