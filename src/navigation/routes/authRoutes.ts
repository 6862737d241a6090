import type { InvitationPreview } from '../../api/api.generated';
import { AcceptInvitationScreen } from '../../screens/auth/invitation/AcceptInvitationScreen';
import { InvitationCodeScreen } from '../../screens/auth/invitation/InvitationCodeScreen';
import { ForgotPasswordScreen } from '../../screens/auth/passwordReset/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/auth/passwordReset/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/signIn/SignInScreen';
import type { ScreenMap } from './ScreenMap';

export type AuthRoutes = {
  SignIn: { passwordResetEmail: string } | undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  InvitationCode: { email: string };
  AcceptInvitation: { email: string; code: string; preview: InvitationPreview };
};

export const authScreens: ScreenMap<AuthRoutes> = {
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  InvitationCode: InvitationCodeScreen,
  AcceptInvitation: AcceptInvitationScreen,
};
