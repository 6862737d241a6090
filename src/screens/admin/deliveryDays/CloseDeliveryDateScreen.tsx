import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import type { OrderSummary } from '../../../api/api.generated';
import { OrderStatusChip } from '../../../components/orders/OrderStatusChip';
import { ORDER_STATUSES } from '../../../components/orders/orderStatuses';
import {
  describeOrder,
  formatOrderTotal,
} from '../../../components/orders/OrderSummaryRow';
import { QueryList } from '../../../components/QueryList';
import {
  Banner,
  Button,
  ChoiceRow,
  EmptyState,
  Header,
  ListRow,
  Screen,
  SectionTitle,
  Text,
} from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/quantities';
import { useToday } from '../../../hooks/useSupplierTime';
import type { ScreenProps } from '../../../navigation/routeParams';
import { ClosureActions } from './ClosureActions';
import {
  type DateClosure,
  isOrderSelectable,
  useDateClosure,
} from './useDateClosure';

function OrderChoiceRow({
  order,
  closure,
}: {
  order: OrderSummary;
  closure: DateClosure;
}): ReactNode {
  const text = {
    title: order.siteName,
    subtitle: `${describeOrder(order)} · ${formatOrderTotal(order)}`,
  };
  return isOrderSelectable(order) ? (
    <ChoiceRow
      {...text}
      role="checkbox"
      accessibilityDetails={[ORDER_STATUSES[order.status].label]}
      isChecked={closure.selectedIds.has(order.id)}
      onPress={() => closure.toggleOrder(order.id)}
    >
      <OrderStatusChip status={order.status} />
    </ChoiceRow>
  ) : (
    <ListRow {...text}>
      <OrderStatusChip status={order.status} />
      <Text variant="caption">Take it off its run to move or cancel it.</Text>
    </ListRow>
  );
}

function OrderListHeader({
  orderCount,
  closure,
}: {
  orderCount: number;
  closure: DateClosure;
}): ReactNode {
  return (
    <>
      <Banner message="Move or cancel these orders, then you can close the date." />
      <SectionTitle
        title={formatCount(orderCount, 'order')}
        trailing={
          <Button
            label={closure.isAllSelected ? 'Select none' : 'Select all'}
            variant="link"
            size="small"
            onPress={closure.toggleAll}
          />
        }
      />
    </>
  );
}

export function CloseDeliveryDateScreen({
  route,
}: ScreenProps<'CloseDeliveryDate'>): ReactNode {
  const { date } = route.params;
  const dateText = formatDate(date, useToday());
  const closure = useDateClosure(date);
  const { orders, errorMessage } = closure;
  return (
    <Screen
      header={<Header title={`Close ${dateText}`} subtitle="Delivery days" />}
      footer={
        orders && (
          <>
            {errorMessage ? (
              <Banner tone="danger" message={errorMessage} />
            ) : null}
            <ClosureActions date={date} closure={closure} />
          </>
        )
      }
    >
      <QueryList
        query={closure.query}
        items={orders}
        getKey={order => order.id}
        header={
          orders?.length ? (
            <OrderListHeader orderCount={orders.length} closure={closure} />
          ) : null
        }
        renderItem={order => <OrderChoiceRow order={order} closure={closure} />}
        empty={
          <EmptyState
            icon={CalendarX}
            title="Ready to close"
            message={`No orders are waiting for ${dateText}. Once it is closed, nobody can order for it until you open it again.`}
          />
        }
      />
    </Screen>
  );
}
