import Check from 'lucide-react-native/icons/check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import type { QueuedOrder } from '../../../api/api.generated';
import {
  describeOrder,
  formatOrderTotal,
} from '../../../components/orders/OrderSummaryRow';
import { formatDestination } from '../../../domain/orderNames';
import { Badge, Icon, Row, StackableRow, Text } from '../../../design-system';

interface QueuedOrderRowProps {
  order: QueuedOrder;
  isSelected: boolean;
  onPress: () => void;
}

export function QueuedOrderRow({
  order,
  ...rowProps
}: QueuedOrderRowProps): ReactNode {
  const isReady = order.missingWeightCount === 0;
  const readiness = isReady ? 'Ready' : `${order.missingWeightCount} to weigh`;
  const title = formatDestination(order);
  return (
    <StackableRow
      title={title}
      subtitle={describeOrder(order)}
      accessibilityDetails={[
        readiness,
        formatOrderTotal(order),
        order.hasNote && 'Has a note',
      ]}
      trailing={
        <>
          <Badge
            label={readiness}
            tone={isReady ? 'success' : 'warning'}
            icon={isReady ? Check : Scale}
          />
          <Row>
            {order.hasNote && (
              <Icon icon={MessageSquareText} color="warning" size={16} />
            )}
            <Text variant="label" color="brand">
              {formatOrderTotal(order)}
            </Text>
          </Row>
        </>
      }
      {...rowProps}
    />
  );
}
