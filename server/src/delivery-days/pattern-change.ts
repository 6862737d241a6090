import type { ScheduledDay } from './delivery-schedule.dto.js';
import { findPatternCutoff, type WeekdayRule } from './weekly-pattern.js';

interface PatternChange {
  /** Dates of the new pattern, with their new cut-off. */
  updatedDays: ScheduledDay[];
  /** Dates outside it that have orders, marked as overrides. */
  keptDays: ScheduledDay[];
  removedDates: string[];
}

/** Decides what new `rules` mean for each stored date. Staff overrides are left out. */
export function planPatternChange(
  storedDays: ScheduledDay[],
  rules: WeekdayRule[],
  timezone: string,
): PatternChange {
  const change: PatternChange = {
    updatedDays: [],
    keptDays: [],
    removedDates: [],
  };
  for (const day of storedDays.filter(({ isOverride }) => !isOverride)) {
    const cutoffAt = findPatternCutoff(day.date, rules, timezone);
    if (cutoffAt) {
      change.updatedDays.push({ ...day, cutoffAt });
    } else if (day.orderCount > 0) {
      change.keptDays.push({ ...day, isOverride: true });
    } else {
      change.removedDates.push(day.date);
    }
  }
  return change;
}
