import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../api/errorMessages';
import { DeliveryRecord } from '../../../components/runs/DeliveryRecord';
import { CONFLICT_DESCRIPTIONS } from '../../../components/runs/describeStops';
import { StopMarker } from '../../../components/runs/StopMarker';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  Row,
  Text,
  useDialogs,
  useIsLargeText,
  useToast,
} from '../../../design-system';
import { formatInstant } from '../../../domain/dates';
import { useToday } from '../../../hooks/useSupplierTime';
import {
  acknowledgeConflict,
  discardDelivery,
  retryDelivery,
} from '../../../store/deliveryQueue/deliveryQueueThunks';
import type { PendingDelivery } from '../../../store/deliveryQueue/pendingDelivery';
import { useAppDispatch } from '../../../store/storeHooks';

const APPEARANCE_BY_KIND = {
  start: { label: 'Started', marker: <IconTile icon={Play} size={36} /> },
  complete: { label: 'Delivered', marker: <StopMarker status="delivered" /> },
  skip: { label: 'Not delivered', marker: <StopMarker status="skipped" /> },
};

function RejectionActions({ item }: { item: PendingDelivery }): ReactNode {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const showToast = useToast();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this record?',
      message:
        'It exists only on this device. Tell the office what happened first, so they can record it for you.',
      confirmLabel: 'Discard record',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardDelivery(item)).catch(() =>
        showToast('This device couldn’t discard that. Try again.'),
      );
    }
  }

  return (
    <>
      <Banner
        tone="danger"
        message={`Not sent. ${getErrorMessage(item.error)}`}
      />
      <Row>
        <Button
          label="Discard"
          accessibilityLabel={`Discard ${item.title}`}
          variant="danger"
          size="small"
          onPress={confirmDiscard}
          fill
        />
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${item.title}`}
          size="small"
          onPress={() => dispatch(retryDelivery(item))}
          fill
        />
      </Row>
    </>
  );
}

export function OutboxCard({ item }: { item: PendingDelivery }): ReactNode {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { label, marker } = APPEARANCE_BY_KIND[item.kind];
  const isStacked = useIsLargeText();
  const badge = item.status === 'pending' && (
    <Badge label="To send" tone="warning" icon={CloudUpload} />
  );
  return (
    <Card>
      <Row gap="md">
        {!isStacked && marker}
        <Column fill>
          <Text variant="heading">{item.title}</Text>
          <Text variant="caption">{`${label} ${formatInstant(item.createdAt, today)}`}</Text>
        </Column>
        {!isStacked && badge}
      </Row>
      {isStacked && badge}
      {item.kind === 'complete' && <DeliveryRecord record={item.payload} />}
      {item.kind === 'skip' && (
        <DeliveryRecord record={{ comment: item.payload.reason }} />
      )}
      {item.status === 'rejected' && <RejectionActions item={item} />}
      {item.conflict && (
        <Banner
          icon={Info}
          tone="brand"
          message={`${CONFLICT_DESCRIPTIONS[item.conflict.reason]} The office has your record and will settle it.`}
          action={{
            label: 'Got it',
            onPress: () => dispatch(acknowledgeConflict(item)),
          }}
        />
      )}
    </Card>
  );
}
