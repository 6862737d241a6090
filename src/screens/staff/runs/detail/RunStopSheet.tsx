import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import type { Run, RunStop } from '../../../../api/api.generated';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { DeliveryRecord } from '../../../../components/runs/DeliveryRecord';
import { StopOutcomeHeading } from '../../../../components/runs/StopOutcomeHeading';
import { IconButton, Row, Text } from '../../../../design-system';
import {
  createRunAction,
  OrderActionSheet,
  type SheetAction,
} from '../OrderActionSheet';
import { isAwaitingApproval } from '../runProgress';
import type { RunEditor } from './useRunEditor';

interface RunStopSheetProps {
  stop: RunStop;
  run: Run;
  otherRuns: Run[];
  editor: RunEditor;
  onClose: () => void;
}

export function RunStopSheet({
  stop,
  run,
  otherRuns,
  editor,
  onClose,
}: RunStopSheetProps): ReactNode {
  const navigation = useNavigation();
  const { order } = stop;
  if (stop.status !== 'pending') {
    return (
      <OrderActionSheet order={order} actions={[]} onClose={onClose}>
        <StopOutcomeHeading
          stop={stop}
          shortLineCount={stop.shortages.length}
        />
        <DeliveryRecord record={{ ...stop, lines: stop.shortages }} />
      </OrderActionSheet>
    );
  }

  const index = run.stops.indexOf(stop);
  const recordAction: SheetAction = {
    icon: PackageCheck,
    title: 'Record the delivery',
    subtitle: 'For a driver who can’t use the app',
    onPress: () =>
      navigation.navigate('RecordDelivery', {
        stopId: stop.id,
        orderId: order.id,
      }),
  };
  const actions: SheetAction[] = [
    ...(isAwaitingApproval(order) ? [] : [recordAction]),
    ...otherRuns.map(otherRun =>
      createRunAction('Move to', otherRun, target =>
        editor.moveStop(stop, target),
      ),
    ),
    {
      icon: CircleMinus,
      title: 'Take off this run',
      isDestructive: true,
      onPress: () => editor.removeStop(stop),
    },
  ];
  return (
    <OrderActionSheet order={order} actions={actions} onClose={onClose}>
      <Row>
        <Text
          variant="heading"
          color="brand"
          fill
        >{`Stop ${index + 1} of ${run.stops.length}`}</Text>
        <IconButton
          icon={ArrowUp}
          label="Move earlier"
          variant="secondary"
          disabled={index === 0}
          onPress={() => editor.reorderStop(index, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label="Move later"
          variant="secondary"
          disabled={index === run.stops.length - 1}
          onPress={() => editor.reorderStop(index, index + 1)}
        />
      </Row>
      <ErrorBanner error={editor.error} onReload={editor.reloadPlan} />
    </OrderActionSheet>
  );
}
