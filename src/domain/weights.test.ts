import { estimateWeight, isWeightOutlier, parseWeight } from './weights';

it('estimates a weight to the gram', () => {
  expect(estimateWeight(3, 1.1)).toBe(3.3);
});

it.each([
  ['2.35', 2.35],
  ['2,35', 2.35],
  ['.5', 0.5],
  ['0', null],
  ['2.3456', null],
  ['100001', null],
  ['', null],
])('parses the weight %p as %p', (text, expected) => {
  expect(parseWeight(text)).toBe(expected);
});

it.each([
  [2.6, false],
  [1.4, false],
  [2.601, true],
  [1.399, true],
])(
  'classifies %p kg against an estimate of 2 kg as outlier=%p',
  (weightKg, expected) => {
    expect(isWeightOutlier(weightKg, 2)).toBe(expected);
  },
);
