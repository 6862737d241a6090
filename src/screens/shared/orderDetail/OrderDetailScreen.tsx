import type { ReactNode } from 'react';
import { OrderDetail } from '../../../components/orders/OrderDetail';
import type { ScreenProps } from '../../../navigation/routeParams';

export function OrderDetailScreen({
  route,
}: ScreenProps<'OrderDetail'>): ReactNode {
  return <OrderDetail {...route.params} />;
}
