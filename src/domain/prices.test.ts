import { adjustPrice, isValidOptionalPrice } from './prices';

it.each([
  [168, 5, 176],
  [110, 5, 116],
  [100, 0.5, 101],
  [150, -15, 128],
  [0, 10, 0],
])(
  'adjusts %i pence by %d percent to %i',
  (priceMinor, percentage, expected) => {
    expect(adjustPrice(priceMinor, percentage)).toBe(expected);
  },
);

it.each([
  [' ', true],
  ['0', true],
  ['£1,234.50', true],
  ['10000000.01', false],
  ['1.234', false],
  ['-1', false],
])('reports the optional price "%s" as valid=%s', (text, expected) => {
  expect(isValidOptionalPrice(text)).toBe(expected);
});
