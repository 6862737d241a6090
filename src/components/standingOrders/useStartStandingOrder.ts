import { useNavigation } from '@react-navigation/native';
import {
  type BasketContent,
  toBasketContent,
} from '../../domain/basketContent';
import { getWeekday } from '../../domain/weekdays';
import type { OrderSite } from '../ordering/BasketScope';

type StandingOrderSource = OrderSite &
  BasketContent & { deliveryDate?: string };

/** Returns a function that opens a new standing order with the source's lines and weekday. */
export function useStartStandingOrder(
  origin: 'basket' | 'order',
): (source: StandingOrderSource) => void {
  const navigation = useNavigation();
  return function startStandingOrder(source) {
    const { customerId, siteId, siteName, deliveryDate } = source;
    const weekdays = deliveryDate ? [getWeekday(deliveryDate)] : [];
    navigation.navigate('StandingOrderEdit', {
      origin,
      site: { customerId, siteId, siteName },
      initial: { ...toBasketContent(source), weekdays },
    });
  };
}
