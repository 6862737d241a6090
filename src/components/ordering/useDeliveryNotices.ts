import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { formatDate } from '../../domain/dates';
import { useActiveContext } from '../../hooks/useActiveContext';
import type { Notice } from './Notices';
import type { DeliveryChoice } from './useDeliveryChoice';

/** Returns what stands in the way of a new order for the chosen date, if anything. */
export function useDeliveryNotices({
  termsQuery,
  selected,
}: DeliveryChoice): Notice[] {
  const navigation = useNavigation();
  const { role, supplier } = useActiveContext().membership;
  const terms = termsQuery.currentData;

  if (!terms) {
    const action = { label: 'Try again', onPress: termsQuery.refetch };
    return termsQuery.error
      ? [{ message: 'An order needs a delivery date.', action }]
      : [];
  }
  if (terms.onHold) {
    const message =
      role === 'staff'
        ? 'This account is on hold. Take it off hold to order.'
        : `Your account is on hold. Contact ${supplier.name} to order again.`;
    return [{ tone: 'danger', icon: CirclePause, message }];
  }
  if (!selected) {
    const message =
      role === 'staff'
        ? 'Open a date under Admin, Delivery days, to take this order.'
        : `${supplier.name} isn’t taking orders for any date yet. Your basket is kept until they do.`;
    return [{ message }];
  }
  const { date, openOrder, closedOrder } = selected;
  if (openOrder) {
    const onPress = (): void =>
      navigation.navigate('OrderEdit', { orderId: openOrder.id });
    return [
      {
        tone: 'brand',
        icon: ReceiptText,
        message: `Order ${openOrder.number} is open for ${formatDate(date)}.`,
        action: { label: 'Change', onPress },
      },
    ];
  }
  if (closedOrder) {
    const onPress = (): void =>
      navigation.navigate('OrderDetail', { orderId: closedOrder.id });
    return [
      {
        icon: ReceiptText,
        message: `This site already has order ${closedOrder.number} for ${formatDate(date)}.`,
        action: { label: 'View', onPress },
      },
    ];
  }
  return [];
}
