import { useState } from 'react';
import { enqueueDelivery } from '../../../store/deliveryQueue/deliveryQueueThunks';
import type { TrackedRun } from '../../../store/deliveryQueue/trackedRuns';
import { useAppDispatch } from '../../../store/storeHooks';

export const STORAGE_ERROR_MESSAGE =
  'This device couldn’t save that. Free up some space and try again.';

interface RunStart {
  startRun: () => Promise<void>;
  errorMessage: string | undefined;
}

export function useStartRun({ id, name, isStarted }: TrackedRun): RunStart {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  return {
    startRun: () =>
      dispatch(
        enqueueDelivery({ kind: 'start', runId: id, title: name }),
      ).catch(() => setHasFailed(true)),
    errorMessage: hasFailed && !isStarted ? STORAGE_ERROR_MESSAGE : undefined,
  };
}
