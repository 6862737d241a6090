import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { QueuedOrder } from '../../../api/api.generated';
import {
  Button,
  Column,
  ProgressBar,
  Row,
  SummaryCard,
  Text,
} from '../../../design-system';
import { formatRelativeDate } from '../../../domain/dates';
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
  return (
    <SummaryCard>
      <Column>
        <Text variant="caption" color="onGradientSecondary">
          {formatRelativeDate(date, today)}
        </Text>
        <Text
          variant="display"
          color="onGradient"
        >{`${formatQuantity(orders.length)} to review`}</Text>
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
      >{`${formatQuantity(readyCount)} ready · ${weighing}`}</Text>
      <Row wrap>
        {missingWeightCount > 0 && (
          <Button
            label="Weigh by product"
            variant="onGradient"
            size="small"
            fill
            onPress={() => navigation.navigate('WeighByProduct', { date })}
          />
        )}
        <Button
          label="Approve all ready"
          variant={readyCount > 0 ? 'gold' : 'onGradient'}
          size="small"
          fill
          disabled={readyCount === 0}
          isLoading={bulkApproval.isApproving}
          onPress={bulkApproval.approveReadyOrders}
        />
      </Row>
    </SummaryCard>
  );
}
