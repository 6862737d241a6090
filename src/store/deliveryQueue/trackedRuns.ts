import type { DriverRun, DriverStop } from '../../api/api.generated';
import type { PendingDelivery } from './pendingDelivery';

export type SyncStatus = PendingDelivery['status'] | 'conflict';

export interface TrackedStop extends DriverStop {
  number: number;
  isDone: boolean;
  /** Undefined when this device recorded nothing for the stop. */
  syncStatus: SyncStatus | undefined;
}

/** A run from the server, with what the driver has recorded on this device laid over it. */
export interface TrackedRun extends Pick<DriverRun, 'id' | 'name' | 'date'> {
  isStarted: boolean;
  startedAt: string | null;
  stops: TrackedStop[];
  doneCount: number;
  /** Undefined once every stop is done. */
  currentStop: TrackedStop | undefined;
}

function applyDelivery(stop: DriverStop, item: PendingDelivery): DriverStop {
  const completedAt = item.createdAt;
  switch (item.kind) {
    case 'start':
      return stop;
    case 'skip':
      return {
        ...stop,
        status: 'skipped',
        completedAt,
        comment: item.payload.reason,
      };
    case 'complete': {
      const quantityById = new Map(
        item.payload.lines.map(line => [line.lineId, line.deliveredQty]),
      );
      const lines = stop.lines.map(line => ({
        ...line,
        deliveredQty: quantityById.get(line.id) ?? 0,
      }));
      return {
        ...stop,
        ...item.payload,
        status: 'delivered',
        completedAt,
        lines,
      };
    }
  }
}

function trackStop(
  serverStop: DriverStop,
  number: number,
  latestItem: PendingDelivery | undefined,
): TrackedStop {
  const { conflict, status } = serverStop;
  // After staff settle an item's conflict, the server's stop is the outcome, even if it is pending.
  const isSettled =
    conflict?.isSettled && conflict.clientId === latestItem?.clientId;
  const item = isSettled ? undefined : latestItem;
  const stop =
    item && status === 'pending' ? applyDelivery(serverStop, item) : serverStop;
  const hasOpenConflict =
    item?.conflict !== undefined || conflict?.isSettled === false;
  return {
    ...stop,
    number,
    isDone: stop.status !== 'pending' || hasOpenConflict,
    syncStatus: hasOpenConflict ? 'conflict' : item?.status,
  };
}

function trackRun(run: DriverRun, items: PendingDelivery[]): TrackedRun {
  const runItems = items.filter(item => item.runId === run.id);
  const latestItemByStopId = new Map(runItems.map(item => [item.stopId, item]));
  const stops = run.stops.map((stop, index) =>
    trackStop(stop, index + 1, latestItemByStopId.get(stop.id)),
  );
  const startedAt =
    run.startedAt ??
    runItems.find(item => item.kind === 'start')?.createdAt ??
    null;
  return {
    id: run.id,
    name: run.name,
    date: run.date,
    isStarted: startedAt !== null,
    startedAt,
    stops,
    doneCount: stops.filter(stop => stop.isDone).length,
    currentStop: stops.find(stop => !stop.isDone),
  };
}

/** `runs` may have been cached on an earlier day, so the server's rule for today applies again. */
export function trackRuns(
  runs: DriverRun[],
  items: PendingDelivery[],
  today: string,
): TrackedRun[] {
  return runs
    .filter(run => run.stops.length > 0)
    .map(run => trackRun(run, items))
    .filter(run => run.date >= today || (run.isStarted && run.currentStop));
}
