import { type ReactNode, useMemo } from 'react';
import { ActiveContext } from '../hooks/useActiveContext';
import { useMembershipRemovalToast } from '../hooks/useMembershipRemovalToast';
import { ContextPickerScreen } from '../screens/account/contextPicker/ContextPickerScreen';
import { LaunchScreen } from '../screens/auth/launch/LaunchScreen';
import { UnlockScreen } from '../screens/auth/unlock/UnlockScreen';
import { OutboxScreen } from '../screens/driver/outbox/OutboxScreen';
import { selectMembership } from '../store/session/sessionSlice';
import { useAppSelector } from '../store/storeHooks';
import { memberScreens } from './memberScreens';
import { authScreens } from './routes/authRoutes';
import { ScreenStack } from './ScreenStack';

/** Each stack has its own key, so no screen state carries over to another context. */
export function RootNavigator(): ReactNode {
  useMembershipRemovalToast();
  const { status, user, siteId, cacheMembershipId } = useAppSelector(
    state => state.session,
  );
  const membership = useAppSelector(selectMembership);
  const context = useMemo(
    () =>
      user &&
      membership && {
        user,
        membership,
        site: membership.sites.find(({ id }) => id === siteId),
      },
    [user, membership, siteId],
  );

  if (status === 'starting') {
    return <LaunchScreen />;
  }
  if (status === 'locked') {
    return <ScreenStack key="unlock" screens={{ Unlock: UnlockScreen }} />;
  }
  if (status !== 'signedIn') {
    return <ScreenStack key="auth" screens={authScreens} />;
  }
  if (!context) {
    return (
      <ScreenStack
        key="contextPicker"
        screens={{ ContextPicker: ContextPickerScreen, Outbox: OutboxScreen }}
      />
    );
  }
  if (cacheMembershipId !== context.membership.id) {
    return <LaunchScreen />;
  }
  return (
    <ActiveContext value={context}>
      <ScreenStack
        key={`${context.membership.id}:${siteId}`}
        screens={memberScreens}
      />
    </ActiveContext>
  );
}
