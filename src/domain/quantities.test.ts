import { formatCount, parseQuantity, parseWholeQuantity } from './quantities';

it.each([
  ['2.35', 2.35],
  ['2,35', 2.35],
  [' 12 ', 12],
  ['1.2345', null],
  ['1e3', null],
  ['', null],
])('parses %j as %j', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

it('rejects a separator in a whole quantity', () => {
  expect(parseWholeQuantity('1,000')).toBeNull();
});

it.each([
  [1, 'box', '1 box'],
  [1200, 'loaf', '1,200 loaves'],
  [2.5, 'kg', '2.5 kg'],
])('formats %d %s as %s', (count, noun, expected) => {
  expect(formatCount(count, noun)).toBe(expected);
});
