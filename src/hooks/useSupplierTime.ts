import { useSyncExternalStore } from 'react';
import { createInstant, formatAge, getLocalDate } from '../domain/dates';
import { useAppSelector } from '../store/storeHooks';

const tickListeners = new Set<() => void>();
let tickInterval: ReturnType<typeof setInterval>;

/** All subscribers share one interval, so whatever depends on the time changes in one render. */
function subscribeToSeconds(onTick: () => void): () => void {
  if (tickListeners.size === 0) {
    tickInterval = setInterval(
      () => tickListeners.forEach(listener => listener()),
      1000,
    );
  }
  tickListeners.add(onTick);
  return () => {
    tickListeners.delete(onTick);
    if (tickListeners.size === 0) {
      clearInterval(tickInterval);
    }
  };
}

/**
 * Derives a value from the supplier's current time, corrected for the device's clock. The instant
 * has a resolution of one second, and the component renders only when the value changes.
 */
export function useSupplierTime<
  Value extends string | number | boolean | undefined,
>(selectValue: (now: string) => Value): Value {
  const { skewMs, utcOffsetMinutes } = useAppSelector(
    state => state.connection.serverClock,
  );
  return useSyncExternalStore(subscribeToSeconds, () => {
    const epochSeconds = Math.floor((Date.now() + skewMs) / 1000);
    return selectValue(createInstant(epochSeconds * 1000, utcOffsetMinutes));
  });
}

export function useToday(): string {
  return useSupplierTime(getLocalDate);
}

/** Returns how long ago `deviceTimeMs` was, such as "5 minutes ago", and keeps it current. */
export function useAge(deviceTimeMs: number): string {
  return useSyncExternalStore(subscribeToSeconds, () =>
    formatAge(Date.now() - deviceTimeMs),
  );
}
