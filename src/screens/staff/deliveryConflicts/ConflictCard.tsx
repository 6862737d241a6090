import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type {
  DeliveryConflict,
  SettleConflictRequest,
} from '../../../api/api.generated';
import { OrderStatusChip } from '../../../components/orders/OrderStatusChip';
import { ORDER_STATUSES } from '../../../components/orders/orderStatuses';
import { DeliveryRecord } from '../../../components/runs/DeliveryRecord';
import { CONFLICT_DESCRIPTIONS } from '../../../components/runs/describeStops';
import {
  Avatar,
  Banner,
  Button,
  Column,
  ListRow,
  Row,
  RowGroup,
  Text,
  useIsLargeText,
} from '../../../design-system';
import { formatInstant } from '../../../domain/dates';
import { formatDestination } from '../../../domain/orderNames';
import { useToday } from '../../../hooks/useSupplierTime';

export type Resolution = SettleConflictRequest['resolution'];

function describeNextStep({
  canAccept,
  order,
  status,
}: DeliveryConflict): string {
  if (canAccept) {
    return 'Accept the record if the customer kept the goods.';
  }
  if (status === 'skipped') {
    return 'The driver left nothing, so there is nothing to charge.';
  }
  switch (order.status) {
    case 'cancelled':
      return 'To charge for these goods, take a new order for the customer.';
    case 'delivered':
      return 'If the invoice is for more than this, credit the difference.';
    default:
      return 'Approve these products on the order, then accept the record.';
  }
}

interface ConflictCardProps {
  conflict: DeliveryConflict;
  disabled: boolean;
  /** The resolution of this conflict whose request is in flight. */
  pendingResolution: Resolution | undefined;
  onSettle: (resolution: Resolution) => Promise<void>;
}

export function ConflictCard({
  conflict,
  disabled,
  pendingResolution,
  onSettle,
}: ConflictCardProps): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const { order, reporterName, runName, status, completedAt } = conflict;
  const lines = conflict.lines.map(line => ({
    ...line,
    name: line.name ?? 'A product since removed',
    unit: line.unit ?? 'item',
    deliveredQty: line.reportedQty,
  }));
  return (
    <RowGroup>
      <ListRow
        title={formatDestination(order)}
        subtitle={`Order ${order.number}`}
        accessibilityDetails={[ORDER_STATUSES[order.status].label]}
        onPress={() =>
          navigation.navigate('OrderDetail', { orderId: order.id })
        }
      >
        <OrderStatusChip status={order.status} />
      </ListRow>
      <Column padding="lg" gap="md">
        <Row gap="md">
          {!isLargeText && <Avatar name={reporterName} />}
          <Column fill>
            <Text variant="bodyStrong">
              {`${reporterName} ${status === 'skipped' ? 'couldn’t deliver' : 'delivered'}`}
            </Text>
            <Text variant="caption">{`${runName} · ${formatInstant(completedAt, today)}`}</Text>
          </Column>
        </Row>
        <DeliveryRecord record={{ ...conflict, lines }} />
        <Banner
          message={`${CONFLICT_DESCRIPTIONS[conflict.reason]} ${describeNextStep(conflict)}`}
        />
        <Row>
          <Button
            label="Dismiss"
            accessibilityLabel={`Dismiss the record of order ${order.number}`}
            variant="neutral"
            size="small"
            disabled={disabled}
            isLoading={pendingResolution === 'dismissed'}
            onPress={() => onSettle('dismissed')}
            fill
          />
          {conflict.canAccept && (
            <Button
              label="Accept"
              accessibilityLabel={`Accept the record of order ${order.number}`}
              size="small"
              disabled={disabled}
              isLoading={pendingResolution === 'accepted'}
              onPress={() => onSettle('accepted')}
              fill
            />
          )}
        </Row>
      </Column>
    </RowGroup>
  );
}
