import type { ReactNode } from 'react';
import type { RunOrder, UnassignedOrder } from '../../../api/api.generated';
import { OrderStatusChip } from '../../../components/orders/OrderStatusChip';
import { ORDER_STATUSES } from '../../../components/orders/orderStatuses';
import { Badge, Row } from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/quantities';

export function describeRunOrder({
  postcode,
  number,
  lineCount,
}: RunOrder): string {
  return `${postcode} · Order ${number} · ${formatCount(lineCount, 'product')}`;
}

/** Returns the text of UnassignedOrderDetails for a screen reader. */
export function listUnassignedOrderDetails(
  { status, skipReason, deliveryDate }: UnassignedOrder,
  date: string,
): string[] {
  const statusLabel =
    skipReason === null ? ORDER_STATUSES[status].label : 'Not delivered';
  return deliveryDate === date
    ? [statusLabel]
    : [statusLabel, `Due ${formatDate(deliveryDate, date)}`];
}

/** The status of an order in the plan of `date`, and why it has no stop if it once had one. */
export function UnassignedOrderDetails({
  order,
  date,
}: {
  order: UnassignedOrder;
  date: string;
}): ReactNode {
  const { status, skipReason, deliveryDate } = order;
  return (
    <Row wrap gap="xs">
      {skipReason === null ? (
        <OrderStatusChip status={status} />
      ) : (
        <Badge tone="danger" label="Not delivered" />
      )}
      {deliveryDate !== date && (
        <Badge tone="warning" label={`Due ${formatDate(deliveryDate, date)}`} />
      )}
    </Row>
  );
}
