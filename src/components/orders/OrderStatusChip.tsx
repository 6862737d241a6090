import type { ReactNode } from 'react';
import type { OrderStatus } from '../../api/api.generated';
import { Badge } from '../../design-system';
import { ORDER_STATUSES } from './orderStatuses';

export function OrderStatusChip({
  status,
}: {
  status: OrderStatus;
}): ReactNode {
  const { label, tone } = ORDER_STATUSES[status];
  return <Badge label={label} tone={tone} />;
}
