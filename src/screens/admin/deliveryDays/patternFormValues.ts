import type {
  CutoffRule,
  DeliverySchedule,
  WeeklyPatternInput,
} from '../../../api/api.generated';
import { WEEKDAYS } from '../../../domain/weekdays';
import {
  findWeekdayRule,
  getDefaultCutoffRule,
  hasUniformCutoff,
} from './cutoffRules';

export interface PatternFormValues {
  weekdays: number[];
  isCutoffUniform: boolean;
  uniformCutoff: CutoffRule;
  /** Monday first. A weekday with null has `uniformCutoff`. */
  weekdayCutoffs: (CutoffRule | null)[];
}

export function createPatternFormValues(
  schedule: DeliverySchedule,
): PatternFormValues {
  const isCutoffUniform = hasUniformCutoff(schedule.weekdays);
  return {
    weekdays: schedule.weekdays.map(rule => rule.weekday),
    isCutoffUniform,
    uniformCutoff: getDefaultCutoffRule(schedule),
    weekdayCutoffs: WEEKDAYS.map(weekday =>
      isCutoffUniform ? null : (findWeekdayRule(schedule, weekday) ?? null),
    ),
  };
}

export function getWeekdayCutoff(
  values: PatternFormValues,
  weekday: number,
): CutoffRule {
  const ownCutoff = values.isCutoffUniform
    ? null
    : values.weekdayCutoffs[weekday - 1];
  return ownCutoff ?? values.uniformCutoff;
}

export function toWeeklyPatternInput(
  values: PatternFormValues,
): WeeklyPatternInput {
  return {
    defaultCutoffTime: values.uniformCutoff.cutoffTime,
    weekdays: values.weekdays.map(weekday => ({
      weekday,
      ...getWeekdayCutoff(values, weekday),
    })),
  };
}
