import { ContextPickerScreen } from '../../screens/account/contextPicker/ContextPickerScreen';
import { UsersScreen } from '../../screens/admin/users/UsersScreen';
import type { ScreenMap } from './ScreenMap';

export type AccountRoutes = {
  ContextPicker: undefined;
  Users: undefined;
};

export const accountScreens: ScreenMap<AccountRoutes> = {
  ContextPicker: ContextPickerScreen,
  Users: UsersScreen,
};
