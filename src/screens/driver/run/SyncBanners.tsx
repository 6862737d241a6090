import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import { selectSyncSummary } from '../../../store/deliveryQueue/syncSummary';
import { useAppSelector } from '../../../store/storeHooks';

export function SyncBanners(): ReactNode {
  const navigation = useNavigation();
  const { isOffline, pendingItems, rejectedItems, conflictItems } =
    useAppSelector(selectSyncSummary);
  const [nextItem] = pendingItems;

  function createAction(label: string): { label: string; onPress: () => void } {
    return { label, onPress: () => navigation.navigate('Outbox') };
  }

  const pendingAction =
    nextItem && createAction(`${pendingItems.length} to send`);
  return (
    <>
      {isOffline && (
        <Banner
          icon={WifiOff}
          message={
            nextItem
              ? 'Offline. Saved on this device.'
              : 'Offline. Deliveries save on this device.'
          }
          action={pendingAction}
        />
      )}
      {!isOffline && nextItem && (
        <Banner
          icon={CloudUpload}
          tone={nextItem.error ? 'warning' : 'brand'}
          message={
            nextItem.error ? 'Not sent yet. Saved on this device.' : 'Sending…'
          }
          action={pendingAction}
        />
      )}
      {rejectedItems.length > 0 && (
        <Banner
          tone="danger"
          message={`${formatCount(rejectedItems.length, 'record')} couldn’t be sent.`}
          action={createAction('Review')}
        />
      )}
      {conflictItems.length > 0 && (
        <Banner
          icon={Info}
          tone="brand"
          message={`The office changed ${formatCount(conflictItems.length, 'stop')} that you recorded.`}
          action={createAction('Details')}
        />
      )}
    </>
  );
}
