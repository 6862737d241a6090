import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Membership, MembershipSite } from '../../../api/api.generated';
import { RoleTile } from '../../../components/account/RoleTile';
import { ROLE_LABELS } from '../../../components/roleLabels';
import { ChoiceRow, RowGroup, SectionTitle } from '../../../design-system';
import { useContextSwitch } from '../../../hooks/useContextSwitch';
import { useAppSelector } from '../../../store/storeHooks';

interface ContextChoice {
  membership: Membership;
  site?: MembershipSite;
}

function listChoices(membership: Membership): ContextChoice[] {
  return membership.sites.length > 0
    ? membership.sites.map(site => ({ membership, site }))
    : [{ membership }];
}

function ContextRow({ membership, site }: ContextChoice): ReactNode {
  const navigation = useNavigation();
  const switchContext = useContextSwitch();
  const context = { membershipId: membership.id, siteId: site?.id ?? null };
  const isChosen = useAppSelector(
    ({ session }) =>
      session.membershipId === context.membershipId &&
      session.siteId === context.siteId,
  );
  const roleLabel = ROLE_LABELS[membership.role];
  const siteLabel = site?.name ?? membership.customerName;
  const subtitleByRole = {
    customer: site
      ? `${roleLabel} · ${site.addressLines[0]}, ${site.postcode}`
      : `${roleLabel} · No delivery site yet`,
    staff: 'Orders, runs and admin',
    driver: 'Your delivery runs',
  };

  async function chooseContext(): Promise<void> {
    if (isChosen || !(await switchContext(context))) {
      navigation.goBack();
    }
  }

  return (
    <ChoiceRow
      leading={<RoleTile role={membership.role} />}
      title={siteLabel ?? roleLabel}
      subtitle={subtitleByRole[membership.role]}
      accessibilityLabel={`${membership.supplier.name}, ${[roleLabel, siteLabel].filter(Boolean).join(' · ')}`}
      isChecked={isChosen}
      onPress={chooseContext}
    />
  );
}

/** One supplier's name over a choice for each role and site. */
export function SupplierChoices({
  memberships,
}: {
  memberships: Membership[];
}): ReactNode {
  return (
    <>
      <SectionTitle title={memberships[0].supplier.name} />
      <RowGroup>
        {memberships.flatMap(listChoices).map(choice => (
          <ContextRow
            key={choice.site?.id ?? choice.membership.id}
            {...choice}
          />
        ))}
      </RowGroup>
    </>
  );
}
