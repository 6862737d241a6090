import { formatCountdown, formatDeadline } from './cutoff';

it.each([
  ['2027-01-09T19:00:00Z', '2d 3h'],
  ['2027-01-11T20:36:00Z', '1h 24m'],
  ['2027-01-11T21:50:55Z', '9m 05s'],
  ['2027-01-11T22:00:01Z', '0m 00s'],
])('formats the countdown at %s as %s', (now, expected) => {
  expect(formatCountdown('2027-01-11T22:00:00Z', now)).toBe(expected);
});

it.each([
  ['2027-03-28T22:00:00+01:00', '22:00 tonight'],
  ['2027-03-28T11:00:00+01:00', '11:00 today'],
  ['2027-03-29T00:30:00+01:00', '00:30 on Mon 29 Mar'],
])('formats the deadline %s in supplier time', (cutoffAt, expected) => {
  expect(formatDeadline(cutoffAt, '2027-03-28')).toBe(expected);
});
