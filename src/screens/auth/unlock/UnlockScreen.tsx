import type { ReactNode } from 'react';
import { useBiometry } from '../../../components/account/useBiometry';
import { AuthLayout } from '../../../components/AuthLayout';
import {
  Avatar,
  Banner,
  Button,
  Column,
  ListRow,
  RowGroup,
} from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import { useAppSelector } from '../../../store/storeHooks';
import { useBiometricUnlock } from './useBiometricUnlock';

export function UnlockScreen(): ReactNode {
  const user = useAppSelector(state => state.session.user);
  const { label, icon } = useBiometry();
  const unlock = useBiometricUnlock();
  return (
    <AuthLayout title="Welcome back">
      {user && (
        <RowGroup>
          <ListRow
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={user.email}
          />
        </RowGroup>
      )}
      {unlock.hasFailed && (
        <Banner
          tone="danger"
          message={`Not recognised. ${formatCount(unlock.remainingAttemptCount, 'try')} left.`}
        />
      )}
      <Column gap="sm">
        <Button
          label={label}
          icon={icon}
          isLoading={unlock.isPrompting}
          onPress={unlock.requestUnlock}
        />
        <Button
          label="Use my password"
          variant="secondary"
          onPress={unlock.skipUnlock}
        />
      </Column>
    </AuthLayout>
  );
}
