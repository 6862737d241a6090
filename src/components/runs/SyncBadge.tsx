import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Badge } from '../../design-system';
import { selectSyncSummary } from '../../store/deliveryQueue/syncSummary';
import { useAppSelector } from '../../store/storeHooks';

/** The offline state and pending count, for a header. */
export function SyncBadge(): ReactNode {
  const { isOffline, pendingItems } = useAppSelector(selectSyncSummary);
  if (!isOffline && pendingItems.length === 0) {
    return null;
  }
  return (
    <Badge
      tone="warning"
      icon={isOffline ? WifiOff : CloudUpload}
      label={
        pendingItems.length > 0 ? `${pendingItems.length} to send` : 'Offline'
      }
    />
  );
}
