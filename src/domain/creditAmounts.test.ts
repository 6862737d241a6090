import { createWeighedLine } from '../../test/factories/orderFactories';
import { calculateCredit } from './creditAmounts';

it('splits an invoiced £70.48 into thirds that sum to it', () => {
  const line = createWeighedLine({
    unitPriceMinor: 2499,
    vatRate: 20,
    approvedQty: 3,
    actualWeightKg: 2.35,
  });

  const credits = [0, 1, 2].map(creditedQty =>
    calculateCredit({ ...line, creditedQty }, 1),
  );

  expect(credits).toEqual([2350, 2348, 2350]);
});
