import type {
  CutoffRule,
  DeliverySchedule,
  ScheduledDay,
} from '../../../api/api.generated';
import {
  countDaysBetween,
  formatDate,
  formatTime,
  getLocalDate,
} from '../../../domain/dates';
import { getWeekday } from '../../../domain/weekdays';

const DAYS_BEFORE_NAMES = ['on the day', 'the day before'];

export function formatDaysBefore(dayCount: number): string {
  return DAYS_BEFORE_NAMES[dayCount] ?? `${dayCount} days before`;
}

/** Returns "22:00 the day before" or "12:00, 2 days before". */
export function formatCutoffRule({
  cutoffTime,
  cutoffDaysBefore,
}: CutoffRule): string {
  const separator = cutoffDaysBefore < DAYS_BEFORE_NAMES.length ? ' ' : ', ';
  return cutoffTime + separator + formatDaysBefore(cutoffDaysBefore);
}

/** Returns "Mon 11 Jan, 22:00". */
export function formatCutoff(cutoffAt: string): string {
  return `${formatDate(getLocalDate(cutoffAt))}, ${formatTime(cutoffAt)}`;
}

export function isSameCutoffRule(
  first: CutoffRule,
  second: CutoffRule,
): boolean {
  return (
    first.cutoffTime === second.cutoffTime &&
    first.cutoffDaysBefore === second.cutoffDaysBefore
  );
}

export function hasUniformCutoff(rules: CutoffRule[]): boolean {
  return rules.every(rule => isSameCutoffRule(rule, rules[0]));
}

export function getDayCutoffRule({ date, cutoffAt }: ScheduledDay): CutoffRule {
  return {
    cutoffTime: formatTime(cutoffAt),
    cutoffDaysBefore: countDaysBetween(getLocalDate(cutoffAt), date),
  };
}

export function findWeekdayRule(
  { weekdays }: DeliverySchedule,
  weekday: number,
): CutoffRule | undefined {
  const rule = weekdays.find(candidate => candidate.weekday === weekday);
  return (
    rule && {
      cutoffTime: rule.cutoffTime,
      cutoffDaysBefore: rule.cutoffDaysBefore,
    }
  );
}

export function findPatternRule(
  schedule: DeliverySchedule,
  date: string,
): CutoffRule | undefined {
  return findWeekdayRule(schedule, getWeekday(date));
}

/** The cut-off to propose for a weekday or a date that has none yet. */
export function getDefaultCutoffRule({
  defaultCutoffTime,
  weekdays,
}: DeliverySchedule): CutoffRule {
  // A longer lead time is usually an exception, such as Monday's order closing on Friday.
  const [shortestLeadRule] = [...weekdays].sort(
    (a, b) => a.cutoffDaysBefore - b.cutoffDaysBefore,
  );
  return {
    cutoffTime: shortestLeadRule?.cutoffTime ?? defaultCutoffTime,
    cutoffDaysBefore: shortestLeadRule?.cutoffDaysBefore ?? 1,
  };
}
