import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Membership } from '../../../api/api.generated';
import { ROLE_LABELS } from '../../../components/roleLabels';
import {
  Avatar,
  ChoiceRow,
  Header,
  RowGroup,
  Screen,
  ScreenScroll,
} from '../../../design-system';
import { contextChosen } from '../../../store/session/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';

function MembershipChoices({
  membership,
}: {
  membership: Membership;
}): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(state => state.session);
  const sites = membership.sites.length > 0 ? membership.sites : [undefined];
  return (
    <RowGroup>
      {sites.map(site => {
        const siteId = site?.id ?? null;
        const isChosen =
          membership.id === session.membershipId && siteId === session.siteId;
        return (
          <ChoiceRow
            key={siteId}
            leading={<Avatar name={membership.supplier.name} />}
            title={membership.supplier.name}
            subtitle={[ROLE_LABELS[membership.role], site?.name]
              .filter(Boolean)
              .join(' · ')}
            isChecked={isChosen}
            onPress={() =>
              isChosen
                ? navigation.goBack()
                : dispatch(
                    contextChosen({ membershipId: membership.id, siteId }),
                  )
            }
          />
        );
      })}
    </RowGroup>
  );
}

export function ContextPickerScreen(): ReactNode {
  const memberships = useAppSelector(state => state.session.memberships);
  return (
    <Screen
      header={
        <Header
          title="Choose an account"
          subtitle="You can switch at any time"
        />
      }
    >
      <ScreenScroll>
        {memberships.map(membership => (
          <MembershipChoices key={membership.id} membership={membership} />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
