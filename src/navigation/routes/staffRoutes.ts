import { WeighByProductScreen } from '../../screens/staff/day/WeighByProductScreen';
import { OrderReviewScreen } from '../../screens/staff/review/OrderReviewScreen';
import type { ScreenMap } from './ScreenMap';

export type StaffRoutes = {
  OrderReview: { orderId: string };
  WeighByProduct: { date: string };
};

export const staffScreens: ScreenMap<StaffRoutes> = {
  OrderReview: OrderReviewScreen,
  WeighByProduct: WeighByProductScreen,
};
