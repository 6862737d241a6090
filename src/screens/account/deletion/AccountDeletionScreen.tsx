import FileText from 'lucide-react-native/icons/file-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useGetOperatorContactQuery } from '../../../api/api.generated';
import { PrivacyPolicyRow } from '../../../components/account/PrivacyPolicyRow';
import {
  ContactRow,
  EMAIL,
  PHONE,
} from '../../../components/contacts/ContactRow';
import { ErrorBanner } from '../../../components/ErrorBanner';
import {
  Avatar,
  Header,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  SectionTitle,
  Skeleton,
  SummaryCard,
  Text,
} from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';

function SupplierContacts(): ReactNode {
  const { name, contactEmail, contactPhone } =
    useActiveContext().membership.supplier;
  return (
    <RowGroup>
      {contactEmail !== '' && (
        <ContactRow kind={EMAIL} name={name} address={contactEmail} />
      )}
      {contactPhone !== '' && (
        <ContactRow kind={PHONE} name={name} address={contactPhone} />
      )}
      {contactEmail === '' && contactPhone === '' && (
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle="Contact them as you usually do"
        />
      )}
    </RowGroup>
  );
}

function OperatorContacts(): ReactNode {
  const { data, error, isLoading, refetch } = useGetOperatorContactQuery();
  if (isLoading) {
    return <Skeleton rowCount={2} />;
  }
  if (!data) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  return (
    <RowGroup>
      <ContactRow kind={EMAIL} name={data.name} address={data.email} />
      <PrivacyPolicyRow />
    </RowGroup>
  );
}

export function AccountDeletionScreen(): ReactNode {
  const { user } = useActiveContext();
  return (
    <Screen header={<Header title="Delete my account" subtitle={user.email} />}>
      <ScreenScroll>
        <SummaryCard gap="xs">
          <Text variant="title" color="onGradient">
            Ask at any time
          </Text>
          <Text color="onGradientSecondary">
            Use either contact below, and give the email you sign in with.
            Deletion can’t be undone.
          </Text>
        </SummaryCard>
        <SectionTitle title="Your supplier" />
        <SupplierContacts />
        <SectionTitle title="The privacy contact" />
        <OperatorContacts />
        <SectionTitle title="What happens" />
        <RowGroup>
          <ListRow
            leading={<IconTile icon={UserRoundX} tone="red" />}
            title="Removed"
            subtitle="Your name, email and password, and your access to every supplier."
          />
          <ListRow
            leading={<IconTile icon={FileText} tone="neutral" />}
            title="Kept"
            subtitle="Orders and invoices. UK VAT rules require them for six years."
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
