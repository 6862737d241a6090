import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import type { Customer } from '../../../../api/api.generated';
import {
  type IconComponent,
  IconTile,
  ListRow,
  RowGroup,
  SectionTitle,
  type Tone,
  useToast,
} from '../../../../design-system';
import { useDevice } from '../../../../device/DeviceServices';
import { createPhoneUrl } from '../../../../domain/contactDetails';

interface ContactKind {
  verb: string;
  icon: IconComponent;
  tone: Tone;
  createUrl: (address: string) => string;
}

interface Contact {
  kind: ContactKind;
  name: string;
  /** A phone number or an email address. */
  address: string;
}

const PHONE: ContactKind = {
  verb: 'Call',
  icon: Phone,
  tone: 'green',
  createUrl: createPhoneUrl,
};
const EMAIL: ContactKind = {
  verb: 'Email',
  icon: Mail,
  tone: 'blue',
  createUrl: email => `mailto:${email}`,
};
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

function ContactRow({ kind, name, address }: Contact): ReactNode {
  const { links, clipboard } = useDevice();
  const showToast = useToast();

  // A tablet may have no phone or mail app.
  function copyAddress(): void {
    clipboard.setString(address);
    showToast(`Copied ${address}`);
  }

  return (
    <ListRow
      leading={<IconTile icon={kind.icon} tone={kind.tone} />}
      title={name}
      subtitle={address}
      accessibilityLabel={`${kind.verb} ${name}, ${address}`}
      onPress={() => links.openUrl(kind.createUrl(address)).catch(copyAddress)}
    />
  );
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
