import { SignInScreen } from '../../screens/auth/signIn/SignInScreen';
import type { ScreenMap } from './ScreenMap';

export type AuthRoutes = {
  SignIn: undefined;
};

export const authScreens: ScreenMap<AuthRoutes> = {
  SignIn: SignInScreen,
};
