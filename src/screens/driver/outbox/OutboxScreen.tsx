import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { SyncBadge } from '../../../components/runs/SyncBadge';
import {
  ActionBar,
  Button,
  EmptyState,
  Header,
  Screen,
  ScreenList,
} from '../../../design-system';
import { dataInvalidated } from '../../../store/connectionSlice';
import { retryDelivery } from '../../../store/deliveryQueue/deliveryQueueThunks';
import { selectSyncSummary } from '../../../store/deliveryQueue/syncSummary';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import { OutboxCard } from './OutboxCard';

export function OutboxScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { pendingItems, rejectedItems, conflictItems } =
    useAppSelector(selectSyncSummary);

  async function sendAllItems(): Promise<void> {
    // One at a time, so that they rejoin the queue in replay order.
    for (const item of rejectedItems) {
      await dispatch(retryDelivery(item));
    }
    dispatch(dataInvalidated());
  }

  return (
    <Screen
      header={<Header title="Saved on this device" trailing={<SyncBadge />} />}
      footer={
        pendingItems.length + rejectedItems.length > 0 && (
          <ActionBar>
            <Button
              label="Send now"
              icon={CloudUpload}
              onPress={sendAllItems}
              fill
            />
          </ActionBar>
        )
      }
    >
      <ScreenList
        items={[...rejectedItems, ...conflictItems, ...pendingItems]}
        variant="cards"
        getKey={item => item.clientId}
        renderItem={item => <OutboxCard item={item} />}
        empty={
          <EmptyState
            icon={CloudCheck}
            title="Nothing left to send"
            message="Anything you record without signal waits here, and sends by itself."
          />
        }
      />
    </Screen>
  );
}
