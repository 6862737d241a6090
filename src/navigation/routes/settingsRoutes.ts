import { BusinessDetailsScreen } from '../../screens/admin/businessDetails/BusinessDetailsScreen';
import { CloseDeliveryDateScreen } from '../../screens/admin/deliveryDays/CloseDeliveryDateScreen';
import { DeliveryDaysScreen } from '../../screens/admin/deliveryDays/DeliveryDaysScreen';
import { CustomerEditScreen } from '../../screens/staff/customers/forms/CustomerEditScreen';
import { SiteEditScreen } from '../../screens/staff/customers/forms/SiteEditScreen';
import { TradingTermsScreen } from '../../screens/staff/customers/forms/TradingTermsScreen';
import type { ScreenMap } from './ScreenMap';

export type SettingsRoutes = {
  BusinessDetails: undefined;
  DeliveryDays: undefined;
  CloseDeliveryDate: { date: string };
  CustomerEdit: { customerId: string };
  /** Without `siteId`, adds a site. */
  SiteEdit: { customerId: string; siteId?: string };
  TradingTerms: { customerId: string };
};

export const settingsScreens: ScreenMap<SettingsRoutes> = {
  BusinessDetails: BusinessDetailsScreen,
  DeliveryDays: DeliveryDaysScreen,
  CloseDeliveryDate: CloseDeliveryDateScreen,
  CustomerEdit: CustomerEditScreen,
  SiteEdit: SiteEditScreen,
  TradingTerms: TradingTermsScreen,
};
