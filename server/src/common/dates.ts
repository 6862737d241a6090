import { DateTime, Settings } from 'luxon';

Settings.throwOnInvalid = true;

declare module 'luxon' {
  interface TSSettings {
    throwOnInvalid: true;
  }
}

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `timezone`. */
export function toLocalDate(instant: string, timezone: string): string {
  return DateTime.fromMillis(Date.parse(instant), {
    zone: timezone,
  }).toISODate();
}

/** Returns the same instant, written with the UTC offset of `timezone`. */
export function toZonedInstant(instant: string, timezone: string): string {
  return DateTime.fromMillis(Date.parse(instant), { zone: timezone }).toISO();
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
