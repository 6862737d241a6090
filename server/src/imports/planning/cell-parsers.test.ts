import {
  parseAllergenNames,
  parseBoolean,
  parseDayCount,
  parsePrice,
  parseSku,
  parseVatRate,
  parseWeight,
} from './cell-parsers.js';

describe('parsePrice', () => {
  it.each([
    ['12', 1200],
    ['12.5', 1250],
    ['12,50', 1250],
    ['.85', 85],
    ['85p', 85],
    ['18.0000', 1800],
    ['£1,234', 123_400],
    ['£ 1,234.50', 123_450],
    ['1.234,50 £', 123_450],
    ['1 234,50', 123_450],
  ])('reads %j as %d pence', (text, expected) => {
    expect(parsePrice(text)).toBe(expected);
  });

  it.each(['1,234', '1.500', '12,34.50', '-5', '€5', '5-6', 'POA', '£'])(
    'rejects %j',
    text => {
      expect(parsePrice(text)).toBeUndefined();
    },
  );
});

it.each([
  ['1.250', 1.25],
  ['1,4 kg', 1.4],
  ['500g', 0.5],
  ['1,250', undefined],
  ['2 lb', undefined],
])('parseWeight reads %j as %j', (text, expected) => {
  expect(parseWeight(text)).toBe(expected);
});

it.each([
  ['20', 20],
  ['20.00 %', 20],
  ['0.05', 5],
  ['Zero-rated', 0],
  ['Standard rate', 20],
  ['T1', undefined],
])('parseVatRate reads %j as %j', (text, expected) => {
  expect(parseVatRate(text)).toBe(expected);
});

it.each([
  ['yes', true],
  ['Y', true],
  ['TRUE', true],
  ['No', false],
  ['0', false],
  ['maybe', undefined],
])('parseBoolean reads %j as %j', (text, expected) => {
  expect(parseBoolean(text)).toBe(expected);
});

it.each([
  ['Net 30', 30],
  ['14 days', 14],
  ['30.0', 30],
  ['30 days EOM', undefined],
])('parseDayCount reads %j as %j', (text, expected) => {
  expect(parseDayCount(text)).toBe(expected);
});

it.each([
  ['None', []],
  ['Wheat, Egg and Milk', ['gluten', 'eggs', 'milk']],
  [',', undefined],
])('parseAllergenNames reads %j as %j', (text, expected) => {
  expect(parseAllergenNames(text)).toEqual(expected);
});

it('parseSku rejects a number in scientific notation', () => {
  expect(parseSku('5.01235E+12')).toBeUndefined();
});
