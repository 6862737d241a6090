import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { DeliveryForm } from '../../../components/runs/DeliveryForm';
import {
  ActionBar,
  Banner,
  Button,
  EmptyState,
  motion,
} from '../../../design-system';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { enqueueDelivery } from '../../../store/deliveryQueue/deliveryQueueThunks';
import type { StopOutcome } from '../../../store/deliveryQueue/pendingDelivery';
import type {
  TrackedRun,
  TrackedStop,
} from '../../../store/deliveryQueue/trackedRuns';
import { useAppDispatch } from '../../../store/storeHooks';
import { SiteCard } from './SiteCard';
import { STORAGE_ERROR_MESSAGE, useStartRun } from './useStartRun';

function StartRunBar({ run }: { run: TrackedRun }): ReactNode {
  const { startRun, errorMessage } = useStartRun(run);
  return (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <ActionBar>
        <Button
          label="Start run to deliver"
          icon={Play}
          isLoading={run.isStarted}
          onPress={startRun}
          fill
        />
      </ActionBar>
    </>
  );
}

interface PendingStopProps {
  header: ReactNode;
  run: TrackedRun;
  stop: TrackedStop;
  isRemoved: boolean;
  onRecorded: () => void;
}

export function PendingStop({
  header,
  run,
  stop,
  isRemoved,
  onRecorded,
}: PendingStopProps): ReactNode {
  const dispatch = useAppDispatch();
  const { id: stopId, title } = stop;
  // Complete replaces the start button only after the second tap of a double tap has passed.
  const canRecord = useDebouncedValue(
    run.isStarted,
    motion.doubleTapIntervalMs,
  );

  function saveOutcome(outcome: StopOutcome): Promise<void> {
    return dispatch(
      enqueueDelivery({ ...outcome, runId: run.id, stopId, title }),
    );
  }

  function closeStop(): void {
    AccessibilityInfo.announceForAccessibility(`${title} recorded`);
    onRecorded();
  }

  return (
    <DeliveryForm
      header={header}
      linesTitle="What did you deliver?"
      lines={stop.lines}
      blockingAction={canRecord ? undefined : <StartRunBar run={run} />}
      saveOutcome={saveOutcome}
      describeError={() => STORAGE_ERROR_MESSAGE}
      onSaved={closeStop}
    >
      {isRemoved && (
        <Banner message="The office took this stop off your run. Complete it only if you have already handed the goods over." />
      )}
      <SiteCard stop={stop} />
      {!stop.isApproved && (
        <EmptyState
          icon={Clock}
          title="Waiting for approval"
          message="You can complete this stop once the office approves the order."
        />
      )}
    </DeliveryForm>
  );
}
