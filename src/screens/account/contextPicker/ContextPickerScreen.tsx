import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useGetProfileQuery } from '../../../api/api.generated';
import { AcceptInvitationRow } from '../../../components/account/AcceptInvitationRow';
import { SignOutButton } from '../../../components/account/SignOutButton';
import { UnsentRecordsBanner } from '../../../components/runs/UnsentRecordsBanner';
import {
  EmptyState,
  Header,
  RowGroup,
  Screen,
  ScreenScroll,
} from '../../../design-system';
import { useAppSelector } from '../../../store/storeHooks';
import { SupplierChoices } from './SupplierChoices';

/** Lists the stored memberships, so it works offline. The query only refreshes them. */
export function ContextPickerScreen(): ReactNode {
  const { user, memberships, membershipId } = useAppSelector(
    state => state.session,
  );
  const { isFetching, refetch } = useGetProfileQuery();
  const supplierIds = [
    ...new Set(memberships.map(({ supplier }) => supplier.id)),
  ];
  return (
    <Screen
      header={
        <Header
          title={memberships.length > 0 ? 'Choose an account' : 'Your account'}
          subtitle={user?.email}
        />
      }
    >
      <ScreenScroll onRefresh={refetch}>
        <UnsentRecordsBanner />
        {supplierIds.map(supplierId => (
          <SupplierChoices
            key={supplierId}
            memberships={memberships.filter(
              ({ supplier }) => supplier.id === supplierId,
            )}
          />
        ))}
        {memberships.length === 0 && (
          <EmptyState
            icon={Store}
            title="Your access has ended"
            message="Your supplier has disabled this account. Ask them to enable it again."
            action={{
              label: 'Check again',
              variant: 'secondary',
              isLoading: isFetching,
              onPress: refetch,
            }}
          />
        )}
        <RowGroup>
          <AcceptInvitationRow />
        </RowGroup>
        {membershipId === null && <SignOutButton />}
      </ScreenScroll>
    </Screen>
  );
}
