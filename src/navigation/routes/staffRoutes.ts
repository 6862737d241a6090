import { AccountsScreen } from '../../screens/admin/accounts/AccountsScreen';
import { XeroExportScreen } from '../../screens/admin/accounts/XeroExportScreen';
import { WeighByProductScreen } from '../../screens/staff/day/WeighByProductScreen';
import { OrderReviewScreen } from '../../screens/staff/review/OrderReviewScreen';
import type { ScreenMap } from './ScreenMap';

export type StaffRoutes = {
  Accounts: undefined;
  OrderReview: { orderId: string };
  WeighByProduct: { date: string };
  XeroExport: { startDate: string; endDate: string };
};

export const staffScreens: ScreenMap<StaffRoutes> = {
  Accounts: AccountsScreen,
  OrderReview: OrderReviewScreen,
  WeighByProduct: WeighByProductScreen,
  XeroExport: XeroExportScreen,
};
