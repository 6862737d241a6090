import moment from 'moment';

// A date is YYYY-MM-DD. An instant is ISO 8601 with the supplier's UTC offset; parseZone keeps that
// offset, so times read the same whatever the device's time zone.

const DATE_FORMAT = 'YYYY-MM-DD';
const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

export function getLocalDate(instant: string): string {
  return instant.slice(0, DATE_FORMAT.length);
}

export function createInstant(
  epochMs: number,
  utcOffsetMinutes: number,
): string {
  return moment(epochMs).utcOffset(utcOffsetMinutes).toISOString(true);
}

/** Returns "Tue 12 Jan", with the year when it differs from that of `today`. */
export function formatDate(date: string, today: string = date): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return moment.utc(date).format(isSameYear ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** Returns "12 Jan 2027". */
export function formatDateWithYear(date: string): string {
  return moment.utc(date).format('D MMM YYYY');
}

export function getRelativeDayName(
  date: string,
  today: string,
): string | undefined {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
}

/** Returns "Tomorrow, Tue 12 Jan" for a date next to `today`, and the plain date otherwise. */
export function formatRelativeDate(date: string, today: string): string {
  const dayName = getRelativeDayName(date, today);
  return dayName ? `${dayName}, ${formatDate(date)}` : formatDate(date, today);
}

export function formatTime(instant: string): string {
  return moment.parseZone(instant).format('HH:mm');
}

/** Returns "06:05" today, "Mon 20:37" within six days, and "Mon 4 Jan, 20:37" otherwise. */
export function formatInstant(instant: string, today: string): string {
  const date = getLocalDate(instant);
  const distanceInDays = Math.abs(countDaysBetween(today, date));
  if (distanceInDays === 0) {
    return formatTime(instant);
  }
  return distanceInDays < 7
    ? moment.parseZone(instant).format('ddd HH:mm')
    : `${formatDate(date, today)}, ${formatTime(instant)}`;
}

/** Returns "just now" or "5 minutes ago". */
export function formatAge(ageMs: number): string {
  return ageMs < 60_000 ? 'just now' : moment.duration(-ageMs).humanize(true);
}
