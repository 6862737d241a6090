import Big from 'big.js';
import type {
  DeliveryConflictReason,
  StopStatus,
} from '../../api/api.generated';
import { formatTime } from '../../domain/dates';
import { formatQuantity } from '../../domain/quantities';

export const CONFLICT_DESCRIPTIONS: Record<DeliveryConflictReason, string> = {
  order_changed: 'The order had been changed.',
  order_cancelled: 'The order had been cancelled.',
  stop_removed: 'The stop had been taken off the run.',
  run_reassigned: 'The run had gone to another driver.',
  already_recorded: 'The stop had already been recorded.',
};

/** The position is the count of delivered and skipped stops, plus 1. */
export function describePosition(doneCount: number, stopCount: number): string {
  return doneCount < stopCount
    ? `Stop ${doneCount + 1} of ${stopCount}`
    : 'Run finished';
}

/** Returns "1 short of 3". */
export function describeShortage(line: {
  approvedQty: number;
  deliveredQty: number;
}): string {
  const shortQty = Big(line.approvedQty).minus(line.deliveredQty).toNumber();
  return `${formatQuantity(shortQty)} short of ${formatQuantity(line.approvedQty)}`;
}

/** Returns "Delivered 06:41 · 1 short" or "Not delivered 06:50"; undefined while pending. */
export function describeOutcome(
  { status, completedAt }: { status: StopStatus; completedAt: string | null },
  shortLineCount = 0,
): string | undefined {
  if (status === 'pending' || completedAt === null) {
    return undefined;
  }
  const time = formatTime(completedAt);
  if (status === 'skipped') {
    return `Not delivered ${time}`;
  }
  return shortLineCount > 0
    ? `Delivered ${time} · ${shortLineCount} short`
    : `Delivered ${time}`;
}
