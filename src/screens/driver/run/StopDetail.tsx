import { type ReactNode, useEffect, useState } from 'react';
import { SyncBadge } from '../../../components/runs/SyncBadge';
import { Header } from '../../../design-system';
import type { TrackedRun } from '../../../store/deliveryQueue/trackedRuns';
import { useAppSelector } from '../../../store/storeHooks';
import { PendingStop } from './PendingStop';
import { RecordedStop } from './RecordedStop';

interface StopDetailProps {
  runs: TrackedRun[];
  stopId: string;
  onRecorded: (runId: string) => void;
  onClose: () => void;
}

export function StopDetail({
  runs,
  stopId,
  onRecorded,
  onClose,
}: StopDetailProps): ReactNode {
  const currentRun = runs.find(({ stops }) =>
    stops.some(({ id }) => id === stopId),
  );
  // A refresh can remove the stop after the goods were handed over; the driver can still report it.
  const [run, setRun] = useState(currentRun);
  if (currentRun && currentRun !== run) {
    setRun(currentRun);
  }
  const stop = run?.stops.find(({ id }) => id === stopId);
  const isRecorded = useAppSelector(state =>
    state.deliveryQueue.items.some(item => item.stopId === stopId),
  );
  const isObsolete = isRecorded && !currentRun;

  useEffect(() => {
    if (isObsolete) {
      onClose();
    }
  }, [isObsolete, onClose]);

  if (!run || !stop || isObsolete) {
    return null;
  }

  const header = (
    <Header
      title={`Stop ${stop.number} of ${run.stops.length}`}
      subtitle={stop.title}
      trailing={<SyncBadge />}
    />
  );
  return stop.isDone ? (
    <RecordedStop header={header} stop={stop} />
  ) : (
    <PendingStop
      header={header}
      run={run}
      stop={stop}
      isRemoved={!currentRun}
      onRecorded={() => onRecorded(run.id)}
    />
  );
}
