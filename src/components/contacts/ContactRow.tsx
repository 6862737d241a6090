import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import {
  Icon,
  type IconComponent,
  IconTile,
  ListRow,
  type Tone,
} from '../../design-system';
import { createPhoneUrl } from '../../domain/contactDetails';
import { useOpenLink } from '../../hooks/useOpenLink';

export interface ContactKind {
  verb: string;
  icon: IconComponent;
  tone: Tone;
  createUrl: (address: string) => string;
}

export interface Contact {
  kind: ContactKind;
  name: string;
  /** A phone number or an email address. */
  address: string;
}

export const PHONE: ContactKind = {
  verb: 'Call',
  icon: Phone,
  tone: 'green',
  createUrl: createPhoneUrl,
};
export const EMAIL: ContactKind = {
  verb: 'Email',
  icon: Mail,
  tone: 'blue',
  createUrl: email => `mailto:${email}`,
};

export function ContactRow({ kind, name, address }: Contact): ReactNode {
  const openLink = useOpenLink();
  // A tablet may have no phone or mail app.
  const fallback = { text: address, message: `Copied ${address}` };

  return (
    <ListRow
      leading={<IconTile icon={kind.icon} tone={kind.tone} />}
      title={name}
      subtitle={address}
      accessibilityLabel={`${kind.verb} ${name}, ${address}`}
      trailing={<Icon icon={ArrowUpRight} color="brand" size={18} />}
      onPress={() => openLink(kind.createUrl(address), fallback)}
    />
  );
}
