import type { InvitationRequest } from '../../api/api.generated';
import { ChangePasswordScreen } from '../../screens/account/changePassword/ChangePasswordScreen';
import { ContextPickerScreen } from '../../screens/account/contextPicker/ContextPickerScreen';
import { AccountDeletionScreen } from '../../screens/account/deletion/AccountDeletionScreen';
import { EmailNoticesScreen } from '../../screens/account/emailNotices/EmailNoticesScreen';
import { InviteUserScreen } from '../../screens/admin/users/InviteUserScreen';
import { UsersScreen } from '../../screens/admin/users/UsersScreen';
import type { ScreenMap } from './ScreenMap';

export type AccountRoutes = {
  AccountDeletion: undefined;
  ChangePassword: undefined;
  ContextPicker: undefined;
  EmailNotices: undefined;
  InviteUser: Partial<InvitationRequest> | undefined;
  Users: undefined;
};

export const accountScreens: ScreenMap<AccountRoutes> = {
  AccountDeletion: AccountDeletionScreen,
  ChangePassword: ChangePasswordScreen,
  ContextPicker: ContextPickerScreen,
  EmailNotices: EmailNoticesScreen,
  InviteUser: InviteUserScreen,
  Users: UsersScreen,
};
