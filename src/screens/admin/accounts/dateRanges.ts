import { addDays, formatDate } from '../../../domain/dates';

const MAX_RANGE_DAY_COUNT = 366;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface RangePreset {
  label: string;
  getRange: (today: string) => DateRange;
}

function getMonthUntil(endDate: string): DateRange {
  return { startDate: `${endDate.slice(0, 7)}-01`, endDate };
}

export const RANGE_PRESETS: RangePreset[] = [
  {
    label: '30 days',
    getRange: today => ({ startDate: addDays(today, -29), endDate: today }),
  },
  { label: 'This month', getRange: getMonthUntil },
  {
    label: 'Last month',
    getRange: today =>
      getMonthUntil(addDays(getMonthUntil(today).startDate, -1)),
  },
];

function clampDate(date: string, minDate: string, maxDate: string): string {
  if (date < minDate) {
    return minDate;
  }
  return date > maxDate ? maxDate : date;
}

/** Moves the end of the range too, where that is needed to keep it valid. */
export function setStartDate(
  { endDate }: DateRange,
  startDate: string,
): DateRange {
  const maxDate = addDays(startDate, MAX_RANGE_DAY_COUNT - 1);
  return { startDate, endDate: clampDate(endDate, startDate, maxDate) };
}

/** Moves the start of the range too, where that is needed to keep it valid. */
export function setEndDate(
  { startDate }: DateRange,
  endDate: string,
): DateRange {
  const minDate = addDays(endDate, 1 - MAX_RANGE_DAY_COUNT);
  return { startDate: clampDate(startDate, minDate, endDate), endDate };
}

export function formatDateRange(
  { startDate, endDate }: DateRange,
  today: string,
): string {
  return startDate === endDate
    ? formatDate(startDate, today)
    : `${formatDate(startDate, today)} to ${formatDate(endDate, today)}`;
}
