import { formatMoney, parseMoney } from './money';

it.each([
  [0, '£0.00'],
  [123450, '£1,234.50'],
  [-705, '−£7.05'],
])('formats %d pence as %s', (amountMinor, expected) => {
  expect(formatMoney(amountMinor)).toBe(expected);
});

it.each([
  ['19.99', 1999],
  ['12,5', 1250],
  ['£1,234.50', 123450],
  ['.5', 50],
  ['1.005', null],
  ['-1', null],
  ['', null],
])('parses %j as %j', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});
