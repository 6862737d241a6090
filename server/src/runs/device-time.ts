import type { Clock } from '../common/clock.js';

/**
 * Returns the device's `instant` in UTC. One in the future or before `earliestInstant` shows that
 * the device's clock is wrong, so the current time replaces it.
 */
export function resolveDeviceTime(
  instant: string,
  clock: Clock,
  earliestInstant = instant,
): string {
  const isPlausible =
    clock.hasPassed(instant) &&
    Date.parse(instant) >= Date.parse(earliestInstant);
  return isPlausible ? new Date(instant).toISOString() : clock.getNow();
}
