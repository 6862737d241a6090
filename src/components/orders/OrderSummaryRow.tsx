import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { OrderSummary } from '../../api/api.generated';
import { type ListRowProps, StackableRow, Text } from '../../design-system';
import { formatAmount } from '../../domain/money';
import { formatCount } from '../../domain/quantities';
import { OrderStatusChip } from './OrderStatusChip';
import { ORDER_STATUSES } from './orderStatuses';

type OrderFacts = Pick<
  OrderSummary,
  | 'number'
  | 'status'
  | 'lineCount'
  | 'shortLineCount'
  | 'netMinor'
  | 'vatMinor'
  | 'isEstimate'
>;

/** Returns "Order 968 · 9 products · 1 short". */
export function describeOrder({
  number,
  lineCount,
  shortLineCount,
}: OrderFacts): string {
  return [
    `Order ${number}`,
    formatCount(lineCount, 'product'),
    shortLineCount > 0 && `${shortLineCount} short`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatOrderTotal({
  netMinor,
  vatMinor,
  isEstimate,
}: Pick<OrderFacts, 'netMinor' | 'vatMinor' | 'isEstimate'>): string {
  return formatAmount(netMinor + vatMinor, isEstimate);
}

interface OrderTotalProps {
  order: OrderFacts;
  variant: 'heading' | 'label';
}

/** The total of a cancelled order is struck through. */
export function OrderTotal({ order, variant }: OrderTotalProps): ReactNode {
  const isCancelled = order.status === 'cancelled';
  return (
    <Text
      variant={variant}
      color={isCancelled ? 'textSecondary' : 'brand'}
      style={isCancelled && styles.cancelledTotal}
    >
      {formatOrderTotal(order)}
    </Text>
  );
}

/** One order in a staff list; `title` is its site or its date. */
export function OrderSummaryRow({
  order,
  detail,
  ...rowProps
}: ListRowProps & { order: OrderFacts; detail?: string }): ReactNode {
  return (
    <StackableRow
      subtitle={describeOrder(order)}
      accessibilityDetails={[
        detail,
        ORDER_STATUSES[order.status].label,
        formatOrderTotal(order),
      ]}
      trailing={
        <>
          <OrderStatusChip status={order.status} />
          <OrderTotal order={order} variant="label" />
        </>
      }
      {...rowProps}
    >
      {detail ? (
        <Text variant="caption" color="text">
          {detail}
        </Text>
      ) : null}
    </StackableRow>
  );
}

const styles = StyleSheet.create({
  cancelledTotal: { textDecorationLine: 'line-through' },
});
