import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Membership } from '../../../api/api.generated';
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
import { useContextSwitch } from '../../../hooks/useContextSwitch';
import { useAppSelector } from '../../../store/storeHooks';

export function MembershipSection(): ReactNode {
  const navigation = useNavigation();
  const { memberships, membershipId } = useAppSelector(state => state.session);
  const switchContext = useContextSwitch();

  function openMembership({ id, sites }: Membership): void {
    if (id === membershipId || sites.length > 1) {
      navigation.navigate('ContextPicker');
    } else {
      switchContext({ membershipId: id, siteId: sites.at(0)?.id ?? null });
    }
  }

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
            onPress={() => openMembership(membership)}
          />
        ))}
        <AcceptInvitationRow />
      </RowGroup>
    </>
  );
}
