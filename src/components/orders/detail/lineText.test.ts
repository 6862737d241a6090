import {
  createTestLine,
  createWeighedLine,
} from '../../../../test/factories/orderFactories';
import { describeCharge, listQuantityChanges } from './lineText';

it.each([
  ['2 bottles × £1.68', createTestLine()],
  ['2 packs · est. 2 kg × £8.00', createWeighedLine()],
  [
    '2 packs · 2.35 kg × £8.00',
    createWeighedLine({ approvedQty: 2, actualWeightKg: 2.35 }),
  ],
  [
    '2 packs · 2.35 kg × £8.00 × 2 ÷ 3',
    createWeighedLine({
      approvedQty: 3,
      actualWeightKg: 2.35,
      deliveredQty: 2,
    }),
  ],
  [
    '1.8 kg × £8.00',
    createWeighedLine({
      unit: 'kg',
      approvedQty: 2.35,
      actualWeightKg: 2.35,
      deliveredQty: 1.8,
    }),
  ],
  ['Not available', createTestLine({ approvedQty: 0 })],
  ['Not delivered', createTestLine({ approvedQty: 2, deliveredQty: 0 })],
])('describes a charge as "%s"', (expected, line) => {
  expect(describeCharge(line)).toBe(expected);
});

it('compares ordered, approved and delivered quantities', () => {
  const line = createTestLine({
    orderedQty: 12,
    approvedQty: 11,
    deliveredQty: 10,
  });

  expect(listQuantityChanges(line)).toEqual([
    { label: '11 of 12 ordered', isShort: true },
    { label: '10 of 11 delivered', isShort: true },
  ]);
});

it('lists no change when the quantities are equal', () => {
  const line = createTestLine({ approvedQty: 2, deliveredQty: 2 });

  expect(listQuantityChanges(line)).toEqual([]);
});

it('does not mark underweight loose goods as short', () => {
  const line = createWeighedLine({ unit: 'kg', approvedQty: 1.95 });

  expect(listQuantityChanges(line)).toEqual([
    { label: '2 kg ordered', isShort: false },
  ]);
});

it('marks loose goods as short when the server does', () => {
  const line = createWeighedLine({ unit: 'kg', approvedQty: 1, isShort: true });

  expect(listQuantityChanges(line)).toEqual([
    { label: '1 of 2 ordered', isShort: true },
  ]);
});
