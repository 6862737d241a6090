import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { OrderReview } from '../../../components/review/OrderReview';
import { ListDetailLayout } from '../../../design-system';
import { ApprovalNotice } from './ApprovalNotice';
import { ReviewQueueList } from './ReviewQueueList';
import { useReviewQueue } from './useReviewQueue';

export function ReviewScreen(): ReactNode {
  const queue = useReviewQueue();
  const { selection, approvedOrder } = queue;
  const notice = approvedOrder && <ApprovalNotice order={approvedOrder} />;
  return (
    <ListDetailLayout
      selection={selection}
      list={
        <ReviewQueueList
          queue={queue}
          notice={selection.selectedId === null && notice}
        />
      }
      renderDetail={orderId => (
        <OrderReview
          orderId={orderId}
          queuePosition={queue.selectedPosition}
          notice={notice}
          isApprovalDisabled={queue.isApprovalPaused}
          onApproved={queue.openNextOrder}
          onCancelled={queue.openNextOrder}
        />
      )}
      placeholder={{
        icon: Scale,
        title: 'Choose an order',
        message: 'Check its quantities, enter its weights and approve it here.',
      }}
    />
  );
}
