import type { ReactNode } from 'react';
import type { OrderLine } from '../../api/api.generated';
import { Header, Screen } from '../../design-system';
import { formatRelativeDate } from '../../domain/dates';
import { useToday } from '../../hooks/useSupplierTime';
import { OrderProblemReports } from '../credits/OrderProblemReports';
import { ErrorBanner } from '../ErrorBanner';
import { QueryList } from '../QueryList';
import { OrderActionBar, OrderActionMenu } from './detail/OrderActions';
import { OrderLineRow } from './detail/OrderLineRow';
import {
  OrderDocuments,
  DeliveryDetails,
  OrderTotals,
  SupplierContact,
} from './detail/OrderSections';
import { OrderStatusCard } from './detail/OrderStatusCard';
import { OrderTimeline } from './detail/OrderTimeline';
import { useOrderActions } from './detail/useOrderActions';
import { usePolledOrder } from './detail/usePolledOrder';
import { OrderStatusChip } from './OrderStatusChip';
import { useCutoffLock } from './useCutoffLock';

/** The last row of the list, so that the totals share a card with the lines. */
const TOTALS_ROW = 'totals';

interface OrderDetailProps {
  orderId: string;
  /** The previous screen is this order's review, so the Review button goes back to it. */
  isFromReview?: boolean;
}

/** One order, as a screen or as the detail pane of a list. */
export function OrderDetail({
  orderId,
  isFromReview = false,
}: OrderDetailProps): ReactNode {
  const today = useToday();
  const query = usePolledOrder(orderId);
  const order = useCutoffLock(query.currentData);
  const { barActions, shortcutActions, menuActions, error, clearError } =
    useOrderActions(order, isFromReview);

  function reloadOrder(): void {
    clearError();
    query.refetch();
  }

  return (
    <Screen
      header={
        <Header
          title={order ? `Order ${order.number}` : 'Order'}
          subtitle={order && formatRelativeDate(order.deliveryDate, today)}
          trailing={order && <OrderStatusChip status={order.status} />}
        />
      }
      footer={
        <>
          <ErrorBanner error={error} onReload={reloadOrder} />
          <OrderActionBar actions={barActions} />
        </>
      }
    >
      <QueryList<OrderLine | typeof TOTALS_ROW>
        query={query}
        items={order && [...order.lines, TOTALS_ROW]}
        getKey={row => (row === TOTALS_ROW ? row : row.id)}
        renderItem={row =>
          order &&
          (row === TOTALS_ROW ? (
            <OrderTotals order={order} />
          ) : (
            <OrderLineRow line={row} allLines={order.lines} />
          ))
        }
        header={
          order && (
            <>
              <OrderStatusCard
                order={order}
                fetchedAtMs={query.fulfilledTimeStamp ?? 0}
              />
              {order.status === 'closed' && <SupplierContact />}
              <OrderActionMenu actions={shortcutActions} />
              <OrderTimeline order={order} />
            </>
          )
        }
        footer={
          order && (
            <>
              <OrderActionMenu actions={menuActions} />
              {order.status === 'delivered' && (
                <OrderProblemReports orderId={order.id} />
              )}
              <OrderDocuments documents={order.documents} />
              <DeliveryDetails order={order} />
            </>
          )
        }
      />
    </Screen>
  );
}
