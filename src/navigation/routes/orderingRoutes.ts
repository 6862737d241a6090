import type { Order } from '../../api/api.generated';
import { OrderEditScreen } from '../../screens/customer/orderEdit/OrderEditScreen';
import { OrderPlacedScreen } from '../../screens/shared/orderPlaced/OrderPlacedScreen';
import { PhoneOrderScreen } from '../../screens/staff/phoneOrder/PhoneOrderScreen';
import type { ScreenMap } from './ScreenMap';

export type OrderingRoutes = {
  OrderEdit: { orderId: string };
  OrderPlaced: { order: Order };
  PhoneOrder: {
    customerId: string;
    siteId: string;
    siteName: string;
    opensBasket?: boolean;
  };
};

export const orderingScreens: ScreenMap<OrderingRoutes> = {
  OrderEdit: OrderEditScreen,
  OrderPlaced: OrderPlacedScreen,
  PhoneOrder: PhoneOrderScreen,
};
