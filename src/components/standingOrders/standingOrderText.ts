import type {
  OccurrenceOutcome,
  StandingOrderOccurrence,
} from '../../api/api.generated';
import {
  formatWeekdays,
  getWeekdayName,
  WEEKDAYS,
} from '../../domain/weekdays';

const SKIP_REASONS: Record<Exclude<OccurrenceOutcome, 'placed'>, string> = {
  order_exists: 'the site already had an order',
  account_on_hold: 'the account was on hold',
  no_delivery: 'no delivery that day',
  no_products: 'none of its products was available',
  total_too_large: 'its total was too large',
  failed: 'a system fault stopped it',
  missed: 'the cut-off passed before it was placed',
};

/** Returns "Every Tuesday" or "Every Mon, Wed and Fri". */
export function describeSchedule(weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) {
    return 'Every day';
  }
  return `Every ${weekdays.length === 1 ? getWeekdayName(weekdays[0]) : formatWeekdays(weekdays)}`;
}

/** Returns undefined for an occurrence that was placed in full. */
export function describeOccurrenceProblem({
  outcome,
  droppedProductNames,
}: StandingOrderOccurrence): string | undefined {
  if (outcome !== 'placed') {
    return `Skipped: ${SKIP_REASONS[outcome]}.`;
  }
  return droppedProductNames.length > 0
    ? `Unavailable, so left out: ${droppedProductNames.join('; ')}.`
    : undefined;
}
