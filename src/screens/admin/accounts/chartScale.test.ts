import { calculateTicks } from './chartScale';

it('rounds the top of the scale up', () => {
  expect(calculateTicks([52_000, 134_800])).toEqual([
    150_000, 100_000, 50_000, 0,
  ]);
});

it('extends below 0 for a day of net credit', () => {
  expect(calculateTicks([2_000, -1_200])).toEqual([2_000, 1_000, 0, -1_000]);
});

it('adds no tick below 0 for a small net credit', () => {
  expect(calculateTicks([2_000, -10])).toEqual([2_000, 1_000, 0]);
});

it('has a span when every amount is 0', () => {
  expect(calculateTicks([0])).toEqual([100, 0]);
});
