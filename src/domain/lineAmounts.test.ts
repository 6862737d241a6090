import cases from '../../server/test/line-amount-cases.json';
import { calculateLineAmounts } from './lineAmounts';

it.each(cases)('$name', ({ line, expected }) => {
  expect(calculateLineAmounts(line)).toEqual(expected);
});
