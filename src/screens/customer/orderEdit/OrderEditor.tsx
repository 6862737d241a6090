import Ban from 'lucide-react-native/icons/ban';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { Order, OrderStatus } from '../../../api/api.generated';
import { BasketActionBar } from '../../../components/ordering/basket/BasketActionBar';
import { BasketEditor } from '../../../components/ordering/BasketEditor';
import { useBasketScope } from '../../../components/ordering/BasketScope';
import { DeliveryCard } from '../../../components/ordering/DeliveryCard';
import type { Notice } from '../../../components/ordering/Notices';
import { useOrderingTerms } from '../../../components/ordering/useOrderingTerms';
import { OrderStatusChip } from '../../../components/orders/OrderStatusChip';
import { Header, Icon, ListRow } from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { BasketOffer } from './BasketOffer';
import { type OrderEdit, useOrderEdit } from './useOrderEdit';

const HOLD_NOTICE: Notice = {
  tone: 'danger',
  icon: CirclePause,
  message:
    'Your account is on hold. You can cancel this order, but not change it.',
};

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
  const isCustomer = useActiveContext().membership.role === 'customer';
  const terms = useOrderingTerms().currentData;
  const isBlockedByHold = isCustomer && Boolean(terms?.onHold);
  const holdNotices = isBlockedByHold ? [HOLD_NOTICE] : [];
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
      notices={
        isReadOnly ? listReadOnlyNotices(order.status, edit) : holdNotices
      }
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
          disabled={isReadOnly || isBlockedByHold || !edit.hasChanges}
          onSubmit={edit.saveChanges}
          onReload={edit.reloadOrder}
        />
      }
    />
  );
}
