import type { Order } from '../../api/api.generated';
import type { OrderSite } from '../../components/ordering/BasketScope';
import type { BasketContent } from '../../domain/basketContent';
import { OrderEditScreen } from '../../screens/customer/orderEdit/OrderEditScreen';
import { OrderPlacedScreen } from '../../screens/shared/orderPlaced/OrderPlacedScreen';
import { StandingOrderEditScreen } from '../../screens/shared/standingOrderEdit/StandingOrderEditScreen';
import { StandingOrdersScreen } from '../../screens/shared/standingOrders/StandingOrdersScreen';
import { PhoneOrderScreen } from '../../screens/staff/phoneOrder/PhoneOrderScreen';
import type { ScreenMap } from './ScreenMap';

export type OrderingRoutes = {
  OrderEdit: { orderId: string };
  OrderPlaced: { order: Order };
  PhoneOrder: OrderSite & { opensBasket?: boolean };
  StandingOrderEdit: {
    site: OrderSite;
    origin: 'basket' | 'order' | 'standingOrders';
    /** Has an id and a version when it is an existing standing order. */
    initial: BasketContent & {
      weekdays: number[];
      id?: string;
      version?: number;
    };
  };
  StandingOrders: OrderSite & { standingOrderId?: string };
};

export const orderingScreens: ScreenMap<OrderingRoutes> = {
  OrderEdit: OrderEditScreen,
  OrderPlaced: OrderPlacedScreen,
  PhoneOrder: PhoneOrderScreen,
  StandingOrderEdit: StandingOrderEditScreen,
  StandingOrders: StandingOrdersScreen,
};
