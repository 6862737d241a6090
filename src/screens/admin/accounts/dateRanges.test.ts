import { setEndDate, setStartDate } from './dateRanges';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

it('moves endDate to a startDate that passes it', () => {
  expect(setStartDate(JANUARY, '2027-02-10').endDate).toBe('2027-02-10');
});

it('moves startDate to an endDate that precedes it', () => {
  expect(setEndDate(JANUARY, '2026-12-20').startDate).toBe('2026-12-20');
});

it('limits a range to 366 days', () => {
  expect(setStartDate(JANUARY, '2025-01-01').endDate).toBe('2026-01-01');
});
