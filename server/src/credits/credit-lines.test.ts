import * as fc from 'fast-check';
import { sumAmounts } from '../documents/document-lines.js';
import { calculateLineAmounts } from '../pricing/line-amounts.js';
import { createCreditNoteLine } from './credit-lines.js';
import type { AcceptedLine } from './credit.model.js';

const gramsArbitrary = fc.integer({ min: 1, max: 20_000 });

const weighedLineArbitrary = fc.record({
  soldByWeight: fc.constant(true),
  nominalWeightKg: fc.constant(1),
  actualWeightKg: gramsArbitrary.map(grams => grams / 1000),
  unitPriceMinor: fc.integer({ min: 0, max: 10_000 }),
  vatRate: fc.constantFrom(0, 5, 20),
});

function sumKilograms(grams: number[]) {
  return grams.reduce((sum, part) => sum + part, 0) / 1000;
}

it('reverses exactly the net and VAT of a line, for any split into parts', async () => {
  const partsArbitrary = fc.array(gramsArbitrary, { minLength: 1 });

  await fc.assert(
    fc.property(weighedLineArbitrary, partsArbitrary, (product, parts) => {
      const quantity = sumKilograms(parts);
      const line = {
        ...product,
        orderedQty: quantity,
        approvedQty: quantity,
        deliveredQty: quantity,
      };
      const invoiced = calculateLineAmounts(line);

      const credited = sumAmounts(
        parts.map((part, index) =>
          createCreditNoteLine({
            ...line,
            creditedQty: sumKilograms(parts.slice(0, index)),
            acceptedQty: part / 1000,
          } as Partial<AcceptedLine> as AcceptedLine),
        ),
      );

      expect(invoiced.lineTotalMinor + credited.netMinor).toBe(0);
      expect(invoiced.vatMinor + credited.vatMinor).toBe(0);
    }),
    { seed: 20270112, numRuns: 500 },
  );
});
