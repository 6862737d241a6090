import moment from 'moment';

/** ISO weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getWeekday(date: string): number {
  return moment.utc(date).isoWeekday();
}

export function getWeekdayName(weekday: number): string {
  return moment.weekdays(weekday % 7);
}

export function getShortWeekdayName(weekday: number): string {
  return moment.weekdaysShort(weekday % 7);
}

/** Returns "Every day", "Mon to Fri" or "Mon, Wed and Fri". */
export function formatWeekdays(weekdays: number[]): string {
  const sorted = WEEKDAYS.filter(weekday => weekdays.includes(weekday));
  const names = sorted.map(getShortWeekdayName);
  const lastIndex = sorted.length - 1;
  if (sorted.length === WEEKDAYS.length) {
    return 'Every day';
  }
  if (sorted.length <= 2) {
    return names.join(' and ');
  }
  const isConsecutive = sorted[lastIndex] - sorted[0] === lastIndex;
  return isConsecutive
    ? `${names[0]} to ${names[lastIndex]}`
    : `${names.slice(0, lastIndex).join(', ')} and ${names[lastIndex]}`;
}
