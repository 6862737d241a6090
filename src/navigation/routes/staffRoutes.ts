import { OrderReviewScreen } from '../../screens/staff/review/OrderReviewScreen';
import type { ScreenMap } from './ScreenMap';

export type StaffRoutes = {
  OrderReview: { orderId: string };
};

export const staffScreens: ScreenMap<StaffRoutes> = {
  OrderReview: OrderReviewScreen,
};
