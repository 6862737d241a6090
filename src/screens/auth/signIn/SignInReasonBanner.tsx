import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Banner } from '../../../design-system';
import { useAppSelector } from '../../../store/storeHooks';

/** Says why the user has to sign in, when they did not sign out. */
export function SignInReasonBanner({
  isPasswordReset,
}: {
  isPasswordReset: boolean;
}): ReactNode {
  const status = useAppSelector(state => state.session.status);
  if (isPasswordReset) {
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        message="Password changed. Sign in with your new one."
      />
    );
  }
  if (status === 'expired') {
    return (
      <Banner message="Your session has ended. Sign in again to carry on." />
    );
  }
  if (status === 'unlockFailed') {
    return (
      <Banner message="Biometric unlock didn’t work. Use your password instead." />
    );
  }
  return null;
}
