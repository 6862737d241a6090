import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { LineNote } from '../../../components/review/LineNote';
import {
  Button,
  Card,
  Column,
  IconButton,
  Row,
  Text,
} from '../../../design-system';
import { createPhoneUrl, formatAddress } from '../../../domain/contactDetails';
import { useOpenLink } from '../../../hooks/useOpenLink';
import type { TrackedStop } from '../../../store/deliveryQueue/trackedRuns';
import { useMapsApp } from './useMapsApp';

export function SiteCard({ stop }: { stop: TrackedStop }): ReactNode {
  const { addressLines, postcode, deliveryInstructions, phone } = stop.site;
  const { preferredApp, openDirections, changeApp } = useMapsApp(stop.site);
  const openLink = useOpenLink();

  function callSite(): Promise<void> {
    return openLink(createPhoneUrl(phone), {
      text: phone,
      message: `This device can’t call. ${phone} copied.`,
    });
  }

  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading" selectable>
          {formatAddress(addressLines, postcode)}
        </Text>
        {deliveryInstructions ? (
          <Text color="textSecondary">{deliveryInstructions}</Text>
        ) : null}
      </Column>
      <LineNote note={stop.orderNote} />
      <Row wrap>
        <Button
          label="Navigate"
          variant="secondary"
          size="small"
          icon={Navigation}
          onPress={openDirections}
          fill
        />
        {phone ? (
          <Button
            label="Call"
            variant="secondary"
            size="small"
            icon={Phone}
            onPress={callSite}
            fill={!preferredApp}
          />
        ) : null}
        {preferredApp && (
          <IconButton
            label={`Change maps app from ${preferredApp.name}`}
            icon={Settings2}
            onPress={changeApp}
          />
        )}
      </Row>
    </Card>
  );
}
