import moment from 'moment';
import { formatDate, formatTime, getLocalDate } from './dates';

const EVENING_START_TIME = '18:00';

export function hasPassed(instant: string, now: string): boolean {
  return Date.parse(instant) <= Date.parse(now);
}

/** Returns "2d 3h", "1h 24m" or, in the last hour, "9m 05s". */
export function formatCountdown(cutoffAt: string, now: string): string {
  const remaining = moment.duration(
    Math.max(0, Date.parse(cutoffAt) - Date.parse(now)),
  );
  if (remaining.asDays() >= 1) {
    return `${Math.floor(remaining.asDays())}d ${remaining.hours()}h`;
  }
  return remaining.hours() >= 1
    ? `${remaining.hours()}h ${remaining.minutes()}m`
    : `${remaining.minutes()}m ${String(remaining.seconds()).padStart(2, '0')}s`;
}

/** Returns "22:00 tonight", "11:00 today" or "22:00 on Thu 14 Jan". */
export function formatDeadline(cutoffAt: string, today: string): string {
  const time = formatTime(cutoffAt);
  const date = getLocalDate(cutoffAt);
  if (date !== today) {
    return `${time} on ${formatDate(date, today)}`;
  }
  return `${time} ${time >= EVENING_START_TIME ? 'tonight' : 'today'}`;
}
