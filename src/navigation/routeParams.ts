import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountRoutes } from './routes/accountRoutes';
import type { AuthRoutes } from './routes/authRoutes';
import type { ImportRoutes } from './routes/importRoutes';
import type { OrderRoutes } from './routes/orderRoutes';
import type { OrderingRoutes } from './routes/orderingRoutes';
import type { ProductRoutes } from './routes/productRoutes';
import type { RunRoutes } from './routes/runRoutes';
import type { SettingsRoutes } from './routes/settingsRoutes';
import type { StaffRoutes } from './routes/staffRoutes';

export type TabName =
  | 'Catalogue'
  | 'Basket'
  | 'Orders'
  | 'Documents'
  | 'Day'
  | 'Review'
  | 'Customers'
  | 'Admin'
  | 'Run'
  | 'Load'
  | 'AboutMe';

export type TabRoutes = Record<Exclude<TabName, 'Review'>, undefined> & {
  Review: { date: string } | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  AuthRoutes &
  ImportRoutes &
  OrderRoutes &
  OrderingRoutes &
  ProductRoutes &
  RunRoutes &
  SettingsRoutes &
  StaffRoutes;

export interface ScreenProps<Name extends keyof RootRoutes> {
  route: { params: RootRoutes[Name] };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
