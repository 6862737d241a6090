import { createWeightField, findNextField } from './weightFields';

/** Returns a field with an estimate of 2 kg for each saved weight. */
function createFields(savedWeightsKg: (number | null)[]) {
  return savedWeightsKg.map((savedWeightKg, rowIndex) =>
    createWeightField({
      id: `line-${rowIndex}`,
      rowIndex,
      name: 'Beef mince',
      estimateKg: 2,
      savedWeightKg,
    }),
  );
}

it('accepts a saved outlier without a second confirmation', () => {
  expect(createFields([23.5])[0].status).toBe('valid');
});

describe('findNextField', () => {
  it('skips the lines that have a weight', () => {
    const fields = createFields([null, null, 2.1, null]);

    expect(findNextField(fields, fields[1])).toBe(fields[3]);
  });

  it('wraps round to a missing weight above', () => {
    const fields = createFields([null, 2.1, null]);

    expect(findNextField(fields, fields[2])).toBe(fields[0]);
  });

  it('returns undefined on the last missing weight', () => {
    const fields = createFields([2.1, null]);

    expect(findNextField(fields, fields[1])).toBeUndefined();
  });
});
