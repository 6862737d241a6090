import type { ReactNode } from 'react';
import type { OrderSummary } from '../../../api/api.generated';
import { OrderStatusChip } from '../../../components/orders/OrderStatusChip';
import {
  ORDER_STATUSES,
  STATUS_SEQUENCE,
} from '../../../components/orders/orderStatuses';
import {
  describeOrder,
  formatOrderTotal,
} from '../../../components/orders/OrderSummaryRow';
import {
  Button,
  Card,
  Column,
  ProgressBar,
  Row,
  Text,
} from '../../../design-system';
import { formatRelativeDate } from '../../../domain/dates';

interface OrderCardProps {
  order: OrderSummary;
  today: string;
  isSelected: boolean;
  onOpen: () => void;
}

export function OrderCard({
  order,
  today,
  isSelected,
  onOpen,
}: OrderCardProps): ReactNode {
  const { label, progressColor } = ORDER_STATUSES[order.status];
  return (
    <Card isHighlighted={isSelected}>
      <Column gap="xs">
        <Row>
          <Text variant="heading" fill>
            {formatRelativeDate(order.deliveryDate, today)}
          </Text>
          <OrderStatusChip status={order.status} />
        </Row>
        <Row>
          <Text variant="caption" fill>
            {describeOrder(order)}
          </Text>
          <Text variant="heading" color="brand">
            {formatOrderTotal(order)}
          </Text>
        </Row>
      </Column>
      <ProgressBar
        label={label}
        value={STATUS_SEQUENCE.indexOf(order.status) + 1}
        total={STATUS_SEQUENCE.length}
        color={progressColor}
      />
      <Row>
        <Button
          label="Details"
          accessibilityLabel={`Details of order ${order.number}`}
          variant="secondary"
          size="small"
          fill
          onPress={onOpen}
        />
      </Row>
    </Card>
  );
}
