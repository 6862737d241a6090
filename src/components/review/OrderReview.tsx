import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import {
  Button,
  Header,
  Screen,
  UnsavedChangesGuard,
} from '../../design-system';
import { formatDate } from '../../domain/dates';
import { sumLineAmounts } from '../../domain/lineAmounts';
import { formatDestination } from '../../domain/orderNames';
import { formatCount } from '../../domain/quantities';
import { ErrorBanner } from '../ErrorBanner';
import { OrderDetail } from '../orders/OrderDetail';
import { OrderStatusChip } from '../orders/OrderStatusChip';
import { formatOrderTotal } from '../orders/OrderSummaryRow';
import { WeighingFooter } from '../weighing/WeighingFooter';
import { ReviewLineList } from './ReviewLineList';
import {
  type OrderReviewState,
  type ReviewCallbacks,
  useOrderReview,
} from './useOrderReview';

function ReviewFooter({
  review,
  isApprovalDisabled,
}: {
  review: OrderReviewState;
  isApprovalDisabled?: boolean;
}): ReactNode {
  const { draft, failure, submitDraft } = review;
  const { fields, weighedCount } = draft.weights;
  return (
    <>
      {failure && (
        <ErrorBanner
          error={failure.error}
          onRetry={() => submitDraft(failure.action)}
          onReload={review.reloadOrder}
        />
      )}
      <WeighingFooter
        entry={draft.weights}
        summary={{
          label:
            fields.length > 0
              ? `${weighedCount} of ${fields.length} weighed`
              : formatCount(draft.lines.length, 'product'),
          value: formatOrderTotal(sumLineAmounts(draft.lines)),
        }}
        action={{
          label: 'Approve',
          icon: Check,
          disabled: isApprovalDisabled,
          isLoading: review.pendingAction === 'approve',
          onPress: () => submitDraft('approve'),
        }}
      />
    </>
  );
}

interface OrderReviewProps extends ReviewCallbacks {
  orderId: string;
  /** Such as "1 of 12 to review". */
  queuePosition?: string;
  /** Shown above the lines. */
  notice?: ReactNode;
  isApprovalDisabled?: boolean;
}

/** Staff's view of one order: editable while it is closed, and read-only in any other status. */
export function OrderReview({
  orderId,
  queuePosition,
  notice,
  isApprovalDisabled,
  ...callbacks
}: OrderReviewProps): ReactNode {
  const review = useOrderReview(orderId, callbacks);
  const { order, draft } = review;
  if (order && order.status !== 'closed') {
    return <OrderDetail orderId={orderId} />;
  }
  const saveButton = (
    <Button
      label="Save"
      variant="secondary"
      size="small"
      isLoading={review.pendingAction === 'save'}
      onPress={() => review.submitDraft('save')}
    />
  );
  const header = order ? (
    <Header
      title={formatDestination(order)}
      subtitle={`Order ${order.number} · ${queuePosition ?? formatDate(order.deliveryDate)}`}
      trailing={
        draft.hasChanges ? saveButton : <OrderStatusChip status="closed" />
      }
    />
  ) : (
    <Header title="Order" />
  );
  return (
    <Screen
      header={header}
      footer={
        order && (
          <ReviewFooter
            review={review}
            isApprovalDisabled={isApprovalDisabled}
          />
        )
      }
    >
      <UnsavedChangesGuard
        ref={review.guardRef}
        hasUnsavedChanges={draft.hasChanges}
      />
      <ReviewLineList review={review} notice={notice} />
    </Screen>
  );
}
