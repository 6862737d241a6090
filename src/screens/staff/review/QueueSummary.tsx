import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { QueuedOrder } from '../../../api/api.generated';
import {
  Column,
  ListSummary,
  ProgressBar,
  type SummaryAction,
  Text,
} from '../../../design-system';
import { formatDate, formatRelativeDate } from '../../../domain/dates';
import { formatCount, formatQuantity } from '../../../domain/quantities';
import { useToday } from '../../../hooks/useSupplierTime';
import type { BulkApprovalState } from './useBulkApproval';

interface QueueSummaryProps {
  date: string;
  orders: QueuedOrder[];
  bulkApproval: BulkApprovalState;
}

export function QueueSummary({
  date,
  orders,
  bulkApproval,
}: QueueSummaryProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { readyCount } = bulkApproval;
  const missingWeightCount = orders.reduce(
    (sum, order) => sum + order.missingWeightCount,
    0,
  );
  const weighing =
    missingWeightCount > 0
      ? `${formatCount(missingWeightCount, 'weight')} to enter`
      : 'nothing to weigh';
  const title = `${formatQuantity(orders.length)} to review`;
  const readyText = `${formatQuantity(readyCount)} ready`;
  const weighAction: SummaryAction = {
    label: 'Weigh by product',
    compactLabel: 'Weigh',
    onPress: () => navigation.navigate('WeighByProduct', { date }),
  };
  const approveAction: SummaryAction = {
    label: 'Approve all ready',
    compactLabel: 'Approve all',
    variant: readyCount > 0 ? 'gold' : 'onGradient',
    disabled: readyCount === 0,
    isLoading: bulkApproval.isApproving,
    onPress: bulkApproval.approveReadyOrders,
  };
  return (
    <ListSummary
      compactText={{ title, caption: `${formatDate(date)} · ${readyText}` }}
      actions={
        missingWeightCount > 0 ? [weighAction, approveAction] : [approveAction]
      }
    >
      <Column>
        <Text variant="caption" color="onGradientSecondary">
          {formatRelativeDate(date, today)}
        </Text>
        <Text variant="display" color="onGradient">
          {title}
        </Text>
      </Column>
      <ProgressBar
        label="Orders ready to approve"
        value={readyCount}
        total={orders.length}
        color="gold"
        trackColor="onGradientTint"
      />
      <Text
        variant="labelMedium"
        color="onGradient"
      >{`${readyText} · ${weighing}`}</Text>
    </ListSummary>
  );
}
