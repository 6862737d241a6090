import type { ReactNode } from 'react';
import { OrderReview } from '../../../components/review/OrderReview';
import type { ScreenProps } from '../../../navigation/routeParams';

export function OrderReviewScreen({
  route,
}: ScreenProps<'OrderReview'>): ReactNode {
  const { orderId } = route.params;
  return <OrderReview key={orderId} orderId={orderId} />;
}
