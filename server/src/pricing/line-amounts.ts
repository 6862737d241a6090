import Big from 'big.js';

export interface BillableLine {
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  /** Pence per unit, or per kilogram when the product is sold by weight. */
  unitPriceMinor: number;
  vatRate: number;
  orderedQty: number;
  approvedQty: number | null;
  actualWeightKg: number | null;
  deliveredQty: number | null;
}

export interface LineAmounts {
  lineTotalMinor: number;
  vatMinor: number;
  isEstimate: boolean;
}

function roundToPence(amount: Big): number {
  return amount.round(0, Big.roundHalfUp).toNumber();
}

function calculateVat(netMinor: number, vatRate: number): number {
  return roundToPence(Big(netMinor).times(vatRate).div(100));
}

export function getBilledQty(
  line: Pick<BillableLine, 'orderedQty' | 'approvedQty' | 'deliveredQty'>,
): number {
  return line.deliveredQty ?? line.approvedQty ?? line.orderedQty;
}

export function calculateLineAmounts(line: BillableLine): LineAmounts {
  const lineTotalMinor = roundToPence(calculateExactTotal(line));
  return {
    lineTotalMinor,
    vatMinor: calculateVat(lineTotalMinor, line.vatRate),
    isEstimate:
      line.soldByWeight &&
      line.actualWeightKg === null &&
      getBilledQty(line) > 0,
  };
}

function calculateExactTotal(line: BillableLine): Big {
  const quantityTimesPrice = Big(getBilledQty(line)).times(line.unitPriceMinor);
  if (!line.soldByWeight || quantityTimesPrice.eq(0)) {
    return quantityTimesPrice;
  }
  if (line.actualWeightKg === null) {
    return quantityTimesPrice.times(line.nominalWeightKg ?? 1);
  }
  // actualWeightKg covers the whole approved quantity, so a shortage is charged pro rata.
  return quantityTimesPrice
    .times(line.actualWeightKg)
    .div(line.approvedQty ?? line.orderedQty);
}
