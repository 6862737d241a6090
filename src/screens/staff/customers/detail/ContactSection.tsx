import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import type { Customer } from '../../../../api/api.generated';
import {
  type Contact,
  type ContactKind,
  ContactRow,
  EMAIL,
  PHONE,
} from '../../../../components/contacts/ContactRow';
import {
  IconTile,
  ListRow,
  RowGroup,
  SectionTitle,
} from '../../../../design-system';

const USER: ContactKind = { ...EMAIL, icon: UserRound, tone: 'purple' };

function listContacts(customer: Customer): Contact[] {
  const name = customer.contactName || customer.name;
  const siteContacts = customer.sites
    .filter(site => !site.archived && site.phone !== customer.contactPhone)
    .map(site => ({ kind: PHONE, name: site.name, address: site.phone }));
  return [
    { kind: PHONE, name, address: customer.contactPhone },
    { kind: EMAIL, name, address: customer.contactEmail },
    ...siteContacts,
  ].filter(contact => contact.address !== '');
}

export function ContactSection({
  customer,
}: {
  customer: Customer;
}): ReactNode {
  const navigation = useNavigation();
  const customerId = customer.id;
  const contacts = listContacts(customer);
  const hasUsers = customer.users.length > 0;
  return (
    <>
      <SectionTitle title="Contacts" />
      <RowGroup>
        {contacts.map((contact, index) => (
          <ContactRow key={index} {...contact} />
        ))}
        {contacts.length === 0 && (
          <ListRow
            leading={<IconTile icon={Phone} />}
            title="Add a phone number or email"
            titleColor="brand"
            onPress={() => navigation.navigate('CustomerEdit', { customerId })}
          />
        )}
      </RowGroup>
      <SectionTitle title="Who orders in the app" />
      <RowGroup>
        {customer.users.map(({ displayName, email }) => (
          <ContactRow
            key={email}
            kind={USER}
            name={displayName}
            address={email}
          />
        ))}
        <ListRow
          leading={<IconTile icon={UserRoundPlus} />}
          title="Invite someone"
          titleColor="brand"
          subtitle={hasUsers ? undefined : 'Nobody here has signed in yet'}
          onPress={() =>
            navigation.navigate('InviteUser', {
              role: 'customer',
              customerId,
              email: hasUsers ? undefined : customer.contactEmail,
            })
          }
        />
      </RowGroup>
    </>
  );
}
