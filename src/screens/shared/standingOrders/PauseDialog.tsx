import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type StandingOrder,
  usePauseStandingOrderMutation,
} from '../../../api/api.generated';
import { DateField } from '../../../components/DateField';
import { ErrorBanner } from '../../../components/ErrorBanner';
import {
  Banner,
  Button,
  Column,
  Dialog,
  Text,
  useIsShort,
  useToast,
} from '../../../design-system';
import { addDays } from '../../../domain/dates';
import { useToday } from '../../../hooks/useSupplierTime';
import { describePlacedOrders } from './standingOrderStatus';

const DEFAULT_PAUSE_DAYS = 7;

interface PauseDialogProps {
  standingOrder: StandingOrder;
  onClose: () => void;
}

export function PauseDialog({
  standingOrder,
  onClose,
}: PauseDialogProps): ReactNode {
  const today = useToday();
  const isShort = useIsShort();
  const showToast = useToast();
  const [pauseStandingOrder, { isLoading, error }] =
    usePauseStandingOrderMutation();
  const [startsOn, setStartsOn] = useState(today);
  const [chosenEndsOn, setEndsOn] = useState('');
  const endsOn =
    chosenEndsOn >= startsOn
      ? chosenEndsOn
      : addDays(startsOn, DEFAULT_PAUSE_DAYS - 1);
  const placedOrders = describePlacedOrders(standingOrder, startsOn, endsOn);

  async function savePause(): Promise<void> {
    const result = await pauseStandingOrder({
      id: standingOrder.id,
      pauseRequest: { startsOn, endsOn },
    });
    if (!result.error) {
      showToast('Standing order paused');
      onClose();
    }
  }

  return (
    <Dialog
      title="Pause deliveries"
      onClose={onClose}
      actions={
        <>
          {placedOrders ? <Banner message={placedOrders} /> : null}
          <ErrorBanner error={error} />
          <Button
            label="Pause these dates"
            isLoading={isLoading}
            onPress={savePause}
          />
        </>
      }
    >
      <Text color="textSecondary">
        Nothing is ordered for these dates. It starts again by itself
        afterwards.
      </Text>
      <Column gap="md" style={isShort && styles.sideBySide}>
        <Column fill={isShort}>
          <DateField
            label="First day"
            value={startsOn}
            onChange={setStartsOn}
            isDateEnabled={date => date >= today}
          />
        </Column>
        <Column fill={isShort}>
          <DateField
            label="Last day"
            value={endsOn}
            onChange={setEndsOn}
            isDateEnabled={date => date >= startsOn}
          />
        </Column>
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});
