import { addDays, getIsoWeekday, toInstant } from '../common/dates.js';

export const GENERATED_DAY_COUNT = 8 * 7;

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

/** Returns the pattern's delivery dates from `startDate` to 8 weeks after it. */
export function expandWeeklyPattern(
  rules: WeekdayRule[],
  startDate: string,
  timezone: string,
): DeliveryDate[] {
  const dates = Array.from({ length: GENERATED_DAY_COUNT + 1 }, (_, offset) =>
    addDays(startDate, offset),
  );
  return dates.flatMap(date => {
    const rule = rules.find(({ weekday }) => weekday === getIsoWeekday(date));
    return rule
      ? [{ date, cutoffAt: calculateCutoff(date, rule, timezone) }]
      : [];
  });
}
