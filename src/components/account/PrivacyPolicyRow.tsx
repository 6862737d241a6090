import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { IconTile, ListRow, useToast } from '../../design-system';
import { useDevice } from '../../device/DeviceServices';
import { useAppConfig } from '../../hooks/useAppConfig';

export function PrivacyPolicyRow(): ReactNode {
  const showToast = useToast();
  const { links } = useDevice();
  const { apiUrl } = useAppConfig();
  return (
    <ListRow
      leading={<IconTile icon={ShieldCheck} tone="green" />}
      title="Privacy policy"
      subtitle="No adverts, no tracking"
      onPress={() =>
        links
          .openInAppBrowser(`${apiUrl}/privacy`)
          .catch(() => showToast('No browser could open the policy'))
      }
    />
  );
}
