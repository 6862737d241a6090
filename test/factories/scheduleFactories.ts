import type {
  DeliverySchedule,
  ScheduledDay,
} from '../../src/api/api.generated';

/** One hour before the cut-off for Tuesday 12 January. */
export const SCHEDULE_NOW = new Date('2027-01-11T21:00:00Z');

/** Returns a schedule of Tuesdays and Wednesdays; `tuesday` overrides the first date. */
export function createTestSchedule(
  tuesday: Partial<ScheduledDay> = {},
): DeliverySchedule {
  const day = { open: true, isOverride: false, orderCount: 0 };
  return {
    revision: 'revision-1',
    defaultCutoffTime: '22:00',
    weekdays: [2, 3].map(weekday => ({
      weekday,
      cutoffTime: '22:00',
      cutoffDaysBefore: 1,
    })),
    lastDate: '2028-01-12',
    days: [
      {
        ...day,
        date: '2027-01-12',
        cutoffAt: '2027-01-11T22:00:00.000+00:00',
        ...tuesday,
      },
      { ...day, date: '2027-01-13', cutoffAt: '2027-01-12T22:00:00.000+00:00' },
    ],
  };
}
