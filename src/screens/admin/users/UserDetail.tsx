import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { SupplierUser } from '../../../api/api.generated';
import { describeAccess } from '../../../components/account/describeAccess';
import { IdentityCard } from '../../../components/account/IdentityCard';
import {
  Badge,
  Banner,
  Card,
  Header,
  Icon,
  Row,
  Screen,
  ScreenScroll,
  Text,
  ValueRow,
} from '../../../design-system';
import { formatDate, getLocalDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useSupplierTime';
import { InvitationActions } from './InvitationActions';
import { MembershipActions } from './MembershipActions';
import { ROLE_PERMISSIONS } from './roleDescriptions';
import { isInvitation, USER_STATUSES } from './userStatuses';

export function UserDetail({ user }: { user: SupplierUser }): ReactNode {
  const today = useToday();
  const { label, tone, explanation } = USER_STATUSES[user.status];
  const isPending = isInvitation(user);
  return (
    <Screen
      header={
        <Header
          title={isPending ? 'Invitation' : 'User'}
          trailing={<Badge label={label} tone={tone} />}
        />
      }
      footer={
        isPending ? (
          <InvitationActions user={user} />
        ) : (
          <MembershipActions user={user} />
        )
      }
    >
      <ScreenScroll>
        <IdentityCard
          name={user.displayName ?? user.email.split('@')[0]}
          caption={describeAccess(user)}
          email={user.email}
        />
        {explanation ? <Banner tone={tone} message={explanation} /> : null}
        <Card>
          <ValueRow
            label={isPending ? 'First invited' : 'Joined'}
            value={formatDate(getLocalDate(user.createdAt), today)}
          />
          {user.status === 'invited' && user.expiresAt !== null && (
            <ValueRow
              label="Code expires"
              value={formatDate(getLocalDate(user.expiresAt), today)}
            />
          )}
        </Card>
        <Card>
          <Text role="heading" variant="heading">
            This role can
          </Text>
          {ROLE_PERMISSIONS[user.role].map(permission => (
            <Row key={permission}>
              <Icon icon={Check} color="success" size={18} />
              <Text color="textSecondary" fill>
                {permission}
              </Text>
            </Row>
          ))}
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
