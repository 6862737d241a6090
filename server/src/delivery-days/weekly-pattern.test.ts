import { calculateCutoff, expandWeeklyPattern } from './weekly-pattern.js';

const rule = { cutoffTime: '22:00', cutoffDaysBefore: 1 };

it.each([
  ['2027-03-28', '2027-03-27T22:00:00.000Z'],
  ['2027-03-29', '2027-03-28T21:00:00.000Z'],
  ['2027-11-01', '2027-10-31T22:00:00.000Z'],
])('closes delivery on %s at %s in Europe/London', (date, expected) => {
  expect(calculateCutoff(date, rule, 'Europe/London')).toBe(expected);
});

it("returns only the pattern's weekdays for 8 weeks", () => {
  const days = expandWeeklyPattern(
    [{ ...rule, weekday: 2 }],
    '2027-01-11',
    'Europe/London',
  );

  expect(days.map(day => day.date)).toEqual([
    '2027-01-12',
    '2027-01-19',
    '2027-01-26',
    '2027-02-02',
    '2027-02-09',
    '2027-02-16',
    '2027-02-23',
    '2027-03-02',
  ]);
});
