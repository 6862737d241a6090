import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { OrderSummary } from '../../../api/api.generated';
import { OrderStatusChip } from '../../../components/orders/OrderStatusChip';
import {
  ORDER_STATUSES,
  STATUS_SEQUENCE,
} from '../../../components/orders/orderStatuses';
import {
  describeOrder,
  OrderTotal,
} from '../../../components/orders/OrderSummaryRow';
import { useCutoffLock } from '../../../components/orders/useCutoffLock';
import {
  Button,
  type ButtonProps,
  Card,
  Column,
  ProgressBar,
  Row,
  spacing,
  Text,
  useColors,
} from '../../../design-system';
import { formatRelativeDate } from '../../../domain/dates';
import { useAppSelector } from '../../../store/storeHooks';

interface OrderCardProps {
  order: OrderSummary;
  today: string;
  isSelected: boolean;
  isRepeating: boolean;
  onOpen: () => void;
  onRepeat: () => Promise<void>;
}

export function OrderCard({
  order: fetchedOrder,
  today,
  isSelected,
  isRepeating,
  onOpen,
  onRepeat,
}: OrderCardProps): ReactNode {
  const navigation = useNavigation();
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const order = useCutoffLock(fetchedOrder);
  const { label, progressColor } = ORDER_STATUSES[order.status];
  const isCancelled = order.status === 'cancelled';
  const mainAction: ButtonProps = order.allowedActions.includes('edit')
    ? {
        label: 'Change order',
        accessibilityLabel: `Change order ${order.number}`,
        onPress: () => navigation.navigate('OrderEdit', { orderId: order.id }),
      }
    : {
        label: 'Repeat',
        accessibilityLabel: `Repeat order ${order.number}`,
        icon: Repeat,
        isLoading: isRepeating,
        onPress: onRepeat,
      };

  return (
    <Card isHighlighted={isSelected} padding="none" gap="none">
      <Column gap="md" style={styles.section}>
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
            <OrderTotal order={order} variant="heading" />
          </Row>
        </Column>
        {!isCancelled && (
          <ProgressBar
            label={label}
            value={STATUS_SEQUENCE.indexOf(order.status) + 1}
            total={STATUS_SEQUENCE.length}
            color={progressColor}
          />
        )}
      </Column>
      <DashedDivider />
      <Row style={styles.section}>
        <Column fill>
          <Button
            label="Details"
            accessibilityLabel={`Details of order ${order.number}`}
            variant="secondary"
            size="small"
            onPress={onOpen}
          />
        </Column>
        <Column fill>
          <Button {...mainAction} size="small" disabled={!isOnline} />
        </Column>
      </Row>
    </Card>
  );
}

/** Drawn as SVG, because iOS cannot dash a border on one side only. */
function DashedDivider(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={1}>
      <Line
        x1={0}
        y1={0.5}
        x2="100%"
        y2={0.5}
        stroke={colors.track}
        strokeDasharray="4 3"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
