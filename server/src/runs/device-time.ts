import type { Clock } from '../common/clock.js';

/** Returns the device's `instant` in UTC, or the current time if the device's clock is ahead. */
export function capDeviceTime(instant: string, clock: Clock): string {
  return clock.hasPassed(instant)
    ? new Date(instant).toISOString()
    : clock.getNow();
}
