import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone, Settings } from 'luxon';

const MS_PER_MINUTE = 60_000;

Settings.throwOnInvalid = true;

declare module 'luxon' {
  interface TSSettings {
    throwOnInvalid: true;
  }
}

/** Luxon calls Intl for each offset, which would dominate the cost of a list of instants. */
class CachingZone extends IANAZone {
  private readonly offsetByMinute = new LRUCache<number, number>({
    max: 1_000,
    memoMethod: minute => super.offset(minute * MS_PER_MINUTE),
  });

  override offset(timestamp: number): number {
    return this.offsetByMinute.memo(Math.floor(timestamp / MS_PER_MINUTE));
  }
}

const zoneByName = new LRUCache<string, CachingZone>({
  max: 100,
  memoMethod: name => new CachingZone(name),
});

function toZonedDateTime(instant: string, timezone: string): DateTime {
  return DateTime.fromMillis(Date.parse(instant), {
    zone: zoneByName.memo(timezone),
  });
}

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `timezone`. */
export function toLocalDate(instant: string, timezone: string): string {
  return toZonedDateTime(instant, timezone).toISODate();
}

/** Returns the same instant, written with the UTC offset of `timezone`. */
export function toZonedInstant(instant: string, timezone: string): string {
  return toZonedDateTime(instant, timezone).toISO();
}

/** Returns the UTC instant of the wall-clock `time` (HH:mm) on `date` in `timezone`. */
export function toInstant(
  date: string,
  time: string,
  timezone: string,
): string {
  return DateTime.fromISO(`${date}T${time}`, { zone: timezone })
    .toUTC()
    .toISO();
}

export function addDays(date: string, days: number): string {
  return DateTime.fromISO(date, { zone: 'utc' }).plus({ days }).toISODate();
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return DateTime.fromISO(date, { zone: 'utc' }).weekday;
}
