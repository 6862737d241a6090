import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { OrderDetail } from '../../../components/orders/OrderDetail';
import { ListDetailLayout, useSelection } from '../../../design-system';
import { OrderList } from './OrderList';

export function OrdersScreen(): ReactNode {
  const selection = useSelection();
  return (
    <ListDetailLayout
      selection={selection}
      list={<OrderList selection={selection} />}
      renderDetail={orderId => <OrderDetail orderId={orderId} />}
      placeholder={{
        icon: ReceiptText,
        title: 'Choose an order',
        message: 'Its progress, products and documents appear here.',
      }}
    />
  );
}
