import { DateTime } from 'luxon';
import { addDays, getIsoWeekday, toInstant } from '../common/dates.js';

const GENERATED_DAY_COUNT = 8 * 7;

export interface WeekdayRule {
  weekday: number;
  cutoffTime: string;
  cutoffDaysBefore: number;
}

export interface DeliveryDate {
  date: string;
  cutoffAt: string;
}

export function calculateCutoff(
  date: string,
  rule: Omit<WeekdayRule, 'weekday'>,
  timezone: string,
): string {
  return toInstant(
    addDays(date, -rule.cutoffDaysBefore),
    rule.cutoffTime,
    timezone,
  );
}

/** Returns undefined when `rules` have no delivery on the weekday of `date`. */
export function findPatternCutoff(
  date: string,
  rules: WeekdayRule[],
  timezone: string,
): string | undefined {
  const weekday = getIsoWeekday(date);
  const rule = rules.find(candidate => candidate.weekday === weekday);
  return rule && calculateCutoff(date, rule, timezone);
}

/** Returns the instant at which `newTimezone` shows the wall-clock time of `cutoffAt` in `timezone`. */
export function convertCutoff(
  cutoffAt: string,
  timezone: string,
  newTimezone: string,
): string {
  return DateTime.fromISO(cutoffAt, { zone: timezone })
    .setZone(newTimezone, { keepLocalTime: true })
    .toUTC()
    .toISO();
}

/** Returns the pattern's delivery dates from `startDate` to `dayCount` days after it. */
export function expandWeeklyPattern(
  rules: WeekdayRule[],
  startDate: string,
  timezone: string,
  dayCount = GENERATED_DAY_COUNT,
): DeliveryDate[] {
  const dates = Array.from({ length: dayCount + 1 }, (_, offset) =>
    addDays(startDate, offset),
  );
  return dates.flatMap(date => {
    const cutoffAt = findPatternCutoff(date, rules, timezone);
    return cutoffAt ? [{ date, cutoffAt }] : [];
  });
}
