import { describePack } from './packs';

it.each([
  ['2 litre bottle', { unit: 'bottle', packSize: '2 litre bottle' }],
  ['Tray', { unit: 'tray' }],
  [
    'Pack, about 1.4 kg',
    { unit: 'pack', soldByWeight: true, nominalWeightKg: 1.4 },
  ],
  ['Loose, by the kg', { unit: 'kg', soldByWeight: true, nominalWeightKg: 1 }],
])('describes a pack as "%s"', (expected, product) => {
  const defaults = { packSize: '', soldByWeight: false, nominalWeightKg: null };

  expect(describePack({ ...defaults, ...product })).toBe(expected);
});
