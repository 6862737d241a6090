import type { ReactNode } from 'react';
import { useGetOrderQuery } from '../../api/api.generated';
import {
  Card,
  Header,
  ListRow,
  Screen,
  Text,
  ValueRow,
} from '../../design-system';
import { formatRelativeDate } from '../../domain/dates';
import { getBilledQty } from '../../domain/lineAmounts';
import { formatAmount } from '../../domain/money';
import { formatCount } from '../../domain/quantities';
import { useToday } from '../../hooks/useSupplierTime';
import { ProductThumbnail } from '../ProductThumbnail';
import { QueryList } from '../QueryList';
import { OrderStatusChip } from './OrderStatusChip';
import { formatOrderTotal } from './OrderSummaryRow';

/** One order, as a screen or as the detail pane of a list. */
export function OrderDetail({ orderId }: { orderId: string }): ReactNode {
  const today = useToday();
  const query = useGetOrderQuery({ id: orderId });
  const order = query.currentData;
  return (
    <Screen
      header={
        <Header
          title={order ? `Order ${order.number}` : 'Order'}
          subtitle={order && formatRelativeDate(order.deliveryDate, today)}
          trailing={order && <OrderStatusChip status={order.status} />}
        />
      }
    >
      <QueryList
        query={query}
        items={order?.lines}
        getKey={line => line.id}
        renderItem={line => (
          <ListRow
            leading={<ProductThumbnail product={line} />}
            title={line.name}
            subtitle={formatCount(getBilledQty(line), line.unit)}
            trailing={
              <Text variant="label">
                {formatAmount(line.lineTotalMinor, line.isEstimate)}
              </Text>
            }
          />
        )}
        footer={
          order && (
            <Card>
              <ValueRow label="Total" value={formatOrderTotal(order)} isTotal />
            </Card>
          )
        }
      />
    </Screen>
  );
}
