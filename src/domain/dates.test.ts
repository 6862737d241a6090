import { formatRelativeDate, formatTime, getLocalDate } from './dates';

it("formats a time in the instant's own UTC offset", () => {
  expect(formatTime('2027-07-01T22:00:00+01:00')).toBe('22:00');
});

it("takes the date from the instant's own UTC offset", () => {
  expect(getLocalDate('2027-07-01T00:30:00+01:00')).toBe('2027-07-01');
});

it.each([
  ['2027-01-12', 'Tomorrow, Tue 12 Jan'],
  ['2027-01-08', 'Fri 8 Jan'],
  ['2026-12-30', 'Wed 30 Dec 2026'],
])('formats %s relative to 2027-01-11 as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-11')).toBe(expected);
});
