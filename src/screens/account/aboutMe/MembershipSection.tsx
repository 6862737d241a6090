import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AcceptInvitationRow } from '../../../components/account/AcceptInvitationRow';
import { describeAccess } from '../../../components/account/describeAccess';
import {
  Avatar,
  Badge,
  ListRow,
  MIN_TOUCH_SIZE,
  RowGroup,
  SectionTitle,
} from '../../../design-system';
import { useAppSelector } from '../../../store/storeHooks';

export function MembershipSection(): ReactNode {
  const navigation = useNavigation();
  const { memberships, membershipId } = useAppSelector(state => state.session);
  return (
    <>
      <SectionTitle title="Accounts" />
      <RowGroup>
        {memberships.map(membership => (
          <ListRow
            key={membership.id}
            leading={
              <Avatar name={membership.supplier.name} size={MIN_TOUCH_SIZE} />
            }
            title={membership.supplier.name}
            subtitle={describeAccess(membership)}
            accessibilityDetails={[membership.id === membershipId && 'Current']}
            trailing={
              membership.id === membershipId ? (
                <Badge label="Current" tone="success" />
              ) : undefined
            }
            onPress={() => navigation.navigate('ContextPicker')}
          />
        ))}
        <AcceptInvitationRow />
      </RowGroup>
    </>
  );
}
