import { formatWeekdays } from './weekdays';

it.each([
  [[7], 'Sun'],
  [[5, 2], 'Tue and Fri'],
  [[1, 3, 5], 'Mon, Wed and Fri'],
  [[1, 2, 3, 4, 5], 'Mon to Fri'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('formats weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});
