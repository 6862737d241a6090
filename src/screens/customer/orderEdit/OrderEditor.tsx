import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { Order, OrderStatus } from '../../../api/api.generated';
import { BasketActionBar } from '../../../components/ordering/basket/BasketActionBar';
import { BasketEditor } from '../../../components/ordering/BasketEditor';
import { useBasketScope } from '../../../components/ordering/BasketScope';
import { DeliveryCard } from '../../../components/ordering/DeliveryCard';
import type { Notice } from '../../../components/ordering/Notices';
import { OrderStatusChip } from '../../../components/orders/OrderStatusChip';
import { Header, Icon, ListRow } from '../../../design-system';
import { BasketOffer } from './BasketOffer';
import { type OrderEdit, useOrderEdit } from './useOrderEdit';

function listReadOnlyNotices(status: OrderStatus, edit: OrderEdit): Notice[] {
  const message =
    status === 'closed'
      ? 'The cut-off has passed, so this order can’t be changed.'
      : 'This order can no longer be changed.';
  const notices: Notice[] = [{ icon: Lock, message }];
  if (edit.hasChanges) {
    const onPress = edit.moveAdditionsToBasket;
    notices.push({
      tone: 'danger',
      message: 'Your changes weren’t saved.',
      action: onPress && { label: 'Move to basket', onPress },
    });
  }
  return notices;
}

interface OrderEditorProps {
  order: Order;
  fetchOrder: () => Promise<Order>;
}

export function OrderEditor({
  order,
  fetchOrder,
}: OrderEditorProps): ReactNode {
  const { isReadOnly } = useBasketScope();
  const edit = useOrderEdit(order, fetchOrder);
  return (
    <BasketEditor
      header={
        <Header
          title={`Change order ${order.number}`}
          subtitle={order.siteName}
          trailing={<OrderStatusChip status={order.status} />}
        />
      }
      deliveryCard={
        <DeliveryCard
          caption="Delivery"
          delivery={{ date: order.deliveryDate, cutoffAt: order.cutoffAt }}
        />
      }
      panelTitle={`Order ${order.number}`}
      notices={isReadOnly ? listReadOnlyNotices(order.status, edit) : []}
      fields={
        !isReadOnly &&
        edit.offeredBasket && (
          <BasketOffer
            basket={edit.offeredBasket}
            order={edit.submission.basket}
            onApply={edit.applyBasket}
          />
        )
      }
      emptyTitle="Nothing left on this order"
      extraRow={
        !isReadOnly && (
          <ListRow
            leading={<Icon icon={Ban} color="danger" />}
            title="Cancel order"
            titleColor="danger"
            onPress={edit.cancelOrder}
          />
        )
      }
      footnote="Products already on the order keep the price they were ordered at."
      footer={
        <BasketActionBar
          submission={edit.submission}
          label="Save"
          disabled={isReadOnly || !edit.hasChanges}
          onSubmit={edit.saveChanges}
          onReload={edit.reloadOrder}
        />
      }
    />
  );
}
