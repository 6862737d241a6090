import { OrderEditScreen } from '../../screens/customer/orderEdit/OrderEditScreen';
import { PhoneOrderScreen } from '../../screens/staff/phoneOrder/PhoneOrderScreen';
import type { ScreenMap } from './ScreenMap';

export type OrderingRoutes = {
  OrderEdit: { orderId: string };
  PhoneOrder: {
    customerId: string;
    siteId: string;
    siteName: string;
    opensBasket?: boolean;
  };
};

export const orderingScreens: ScreenMap<OrderingRoutes> = {
  OrderEdit: OrderEditScreen,
  PhoneOrder: PhoneOrderScreen,
};
