import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useBiometry } from '../../../components/account/useBiometry';
import {
  Banner,
  IconTile,
  ListRow,
  RowGroup,
  SectionTitle,
  SwitchRow,
} from '../../../design-system';
import { useBiometricSetting } from './useBiometricSetting';

export function SecuritySection(): ReactNode {
  const navigation = useNavigation();
  const { label, icon, isAvailable } = useBiometry();
  const { isEnabled, isSaving, hasFailed, setEnabled } = useBiometricSetting();
  return (
    <>
      <SectionTitle title="Security" />
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon={icon} tone="blue" />}
          title={label}
          subtitle={
            isAvailable
              ? 'Asked each time Dawnrun starts'
              : 'Not available. Set up face or fingerprint unlock in your device’s settings, and allow Dawnrun to use it.'
          }
          value={isEnabled}
          disabled={isSaving || (!isAvailable && !isEnabled)}
          onChange={setEnabled}
        />
        <ListRow
          leading={<IconTile icon={KeyRound} tone="blue" />}
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      {hasFailed && (
        <Banner
          tone="danger"
          message="Your device couldn’t confirm that change. Try again."
        />
      )}
    </>
  );
}
