import cases from '../../test/line-amount-cases.json' with { type: 'json' };
import { calculateLineAmounts } from './line-amounts.js';

it.each(cases)('$name', ({ line, expected }) => {
  expect(calculateLineAmounts(line)).toEqual(expected);
});
