import type { ReactNode } from 'react';
import type { SkippedOrder } from '../../../api/api.generated';
import { formatDestination } from '../../../domain/orderNames';
import {
  Button,
  Dialog,
  ListRow,
  RowGroup,
  Text,
} from '../../../design-system';
import { formatCount, formatQuantity } from '../../../domain/quantities';
import type { BulkApprovalReport } from './useBulkApproval';

const MAX_LISTED_ORDER_COUNT = 30;
const MAX_LISTED_PRODUCT_COUNT = 3;

function describeSkipReason({
  reason,
  unweighedProductNames,
}: SkippedOrder): string {
  switch (reason) {
    case 'order_changed':
      return 'Someone else changed it. Check it again.';
    case 'nothing_to_approve':
      return 'Every line is 0. Cancel the order instead.';
    case 'weight_required': {
      const names = unweighedProductNames.slice(0, MAX_LISTED_PRODUCT_COUNT);
      const otherCount = unweighedProductNames.length - names.length;
      return `To weigh: ${names.join('; ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
    }
  }
}

interface BulkApprovalDialogProps {
  report: BulkApprovalReport;
  onOpenOrder: (orderId: string) => void;
  onClose: () => void;
}

export function BulkApprovalDialog({
  report,
  onOpenOrder,
  onClose,
}: BulkApprovalDialogProps): ReactNode {
  const { approvedCount, skippedOrders, orderById } = report;
  const unlistedCount = skippedOrders.length - MAX_LISTED_ORDER_COUNT;

  function openOrder(orderId: string): void {
    onClose();
    onOpenOrder(orderId);
  }

  return (
    <Dialog
      title={`${formatCount(approvedCount, 'order')} approved`}
      onClose={onClose}
      actions={<Button label="Done" onPress={onClose} />}
    >
      <Text color="textSecondary">{`${formatQuantity(skippedOrders.length)} left to review:`}</Text>
      <RowGroup>
        {skippedOrders.slice(0, MAX_LISTED_ORDER_COUNT).map(order => (
          <ListRow
            key={order.id}
            title={formatDestination(orderById[order.id])}
            subtitle={describeSkipReason(order)}
            onPress={() => openOrder(order.id)}
          />
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <Text
          variant="caption"
          align="center"
        >{`The other ${formatQuantity(unlistedCount)} are in the list.`}</Text>
      )}
    </Dialog>
  );
}
