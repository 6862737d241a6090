import type { RunPosition } from '../../../api/api.generated';

/** Nodes other than the driver and the destination. Five in all fit the narrowest phone. */
const MAX_STOP_NODE_COUNT = 3;

/** A number is a stop that is still to come. */
export type TrackerNode =
  'completed' | 'driver' | 'ellipsis' | 'destination' | number;

/** Returns the stops around the driver, up to the customer's own. */
export function listTrackerNodes({
  stopNumber,
  driverStopNumber,
}: RunPosition): TrackerNode[] {
  if (driverStopNumber > stopNumber) {
    return ['driver', 'ellipsis', 'destination'];
  }
  const upcomingCount = Math.max(0, stopNumber - driverStopNumber - 1);
  const upcoming: TrackerNode[] =
    upcomingCount > MAX_STOP_NODE_COUNT
      ? [driverStopNumber + 1, 'ellipsis', stopNumber - 1]
      : Array.from(
          { length: upcomingCount },
          (_, index) => driverStopNumber + 1 + index,
        );
  const completedCount = Math.min(
    driverStopNumber - 1,
    MAX_STOP_NODE_COUNT - upcoming.length,
  );
  return [
    ...Array<TrackerNode>(completedCount).fill('completed'),
    'driver',
    ...upcoming,
    'destination',
  ];
}
