import { BusinessDetailsScreen } from '../../screens/admin/businessDetails/BusinessDetailsScreen';
import type { ScreenMap } from './ScreenMap';

export type SettingsRoutes = {
  BusinessDetails: undefined;
};

export const settingsScreens: ScreenMap<SettingsRoutes> = {
  BusinessDetails: BusinessDetailsScreen,
};
