import type { DriverRun, DriverStop } from '../../api/api.generated';
import { formatDestination } from '../../domain/orderNames';
import type { PendingDelivery, RecordedLine } from './pendingDelivery';

type StopDelivery = Exclude<PendingDelivery, { kind: 'start' }>;

export type SyncStatus = PendingDelivery['status'] | 'conflict';

export interface TrackedStop extends DriverStop {
  number: number;
  title: string;
  /** Empty unless the stop is delivered. */
  recordedLines: RecordedLine[];
  shortLineCount: number;
  isDone: boolean;
  /** Undefined when this device recorded nothing for the stop. */
  syncStatus: SyncStatus | undefined;
}

/** A run from the server, with what the driver has recorded on this device laid over it. */
export interface TrackedRun extends Pick<DriverRun, 'id' | 'name' | 'date'> {
  isStarted: boolean;
  stops: TrackedStop[];
  doneCount: number;
  /** Undefined once every stop is done. */
  currentStop: TrackedStop | undefined;
}

type RecordedStop = DriverStop & Pick<TrackedStop, 'recordedLines'>;

function readServerRecord(stop: DriverStop): RecordedStop {
  const lines = stop.status === 'delivered' ? stop.lines : [];
  const recordedLines = lines.map(line => ({
    ...line,
    lineId: line.id,
    deliveredQty: line.deliveredQty ?? 0,
  }));
  return { ...stop, recordedLines };
}

function applyLocalRecord(stop: DriverStop, item: StopDelivery): RecordedStop {
  const completedAt = item.createdAt;
  if (item.kind === 'skip') {
    const comment = item.payload.reason;
    return {
      ...stop,
      status: 'skipped',
      completedAt,
      comment,
      recordedLines: [],
    };
  }
  const { lines: recordedLines, ...details } = item.payload;
  return {
    ...stop,
    ...details,
    status: 'delivered',
    completedAt,
    recordedLines,
  };
}

function trackStop(
  serverStop: DriverStop,
  number: number,
  latestItem: StopDelivery | undefined,
): TrackedStop {
  const { conflict, status } = serverStop;
  // After staff settle an item's conflict, the server's stop is the outcome, even if it is pending.
  const isSettled =
    conflict?.isSettled && conflict.clientId === latestItem?.clientId;
  const item = isSettled ? undefined : latestItem;
  const stop =
    item && status === 'pending'
      ? applyLocalRecord(serverStop, item)
      : readServerRecord(serverStop);
  const hasOpenConflict =
    item?.conflict !== undefined || conflict?.isSettled === false;
  const { name: siteName, customerName } = stop.site;
  return {
    ...stop,
    number,
    title: formatDestination({ siteName, customerName }),
    shortLineCount: stop.recordedLines.filter(
      line => line.deliveredQty < line.approvedQty,
    ).length,
    isDone: stop.status !== 'pending' || hasOpenConflict,
    syncStatus: hasOpenConflict ? 'conflict' : item?.status,
  };
}

function trackRun(run: DriverRun, items: PendingDelivery[]): TrackedRun {
  const runItems = items.filter(item => item.runId === run.id);
  const latestItemByStopId = new Map(
    runItems
      .filter(item => item.kind !== 'start')
      .map(item => [item.stopId, item]),
  );
  const stops = run.stops.map((stop, index) =>
    trackStop(stop, index + 1, latestItemByStopId.get(stop.id)),
  );
  return {
    id: run.id,
    name: run.name,
    date: run.date,
    isStarted:
      run.startedAt !== null || runItems.some(item => item.kind === 'start'),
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
