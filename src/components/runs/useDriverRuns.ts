import { useMemo, useState } from 'react';
import { useListTodayRunsQuery } from '../../api/api.generated';
import type { QueryState } from '../../api/QueryState';
import { useLivePolling } from '../../hooks/useLivePolling';
import { useRevalidation } from '../../hooks/useRevalidation';
import { useToday } from '../../hooks/useSupplierTime';
import {
  type TrackedRun,
  trackRuns,
} from '../../store/deliveryQueue/trackedRuns';
import { useAppSelector } from '../../store/storeHooks';

export interface DriverRuns {
  query: QueryState<unknown>;
  /** Undefined until the queue has loaded too, so that no recorded stop appears pending. */
  runs: TrackedRun[] | undefined;
  /** The chosen run, or else the first that is unfinished. */
  run: TrackedRun | undefined;
  selectRun: (runId: string) => void;
}

export function useDriverRuns(): DriverRuns {
  const query = useListTodayRunsQuery(undefined, useLivePolling());
  useRevalidation(query);
  const serverRuns = query.currentData?.items;
  const { status, items } = useAppSelector(state => state.deliveryQueue);
  const today = useToday();
  const [selectedRunId, selectRun] = useState<string>();
  const runs = useMemo(
    () =>
      serverRuns && status === 'loaded'
        ? trackRuns(serverRuns, items, today)
        : undefined,
    [serverRuns, status, items, today],
  );
  const run =
    runs?.find(({ id }) => id === selectedRunId) ??
    runs?.find(({ isStarted, currentStop }) => isStarted && currentStop) ??
    runs?.find(({ currentStop }) => currentStop) ??
    runs?.at(-1);
  return { query, runs, run, selectRun };
}
