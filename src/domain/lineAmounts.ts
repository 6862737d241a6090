import Big from 'big.js';

// The server decides every amount. This copy of its rule gives instant previews, and both sides
// are tested against server/test/line-amount-cases.json.

export interface BillableLine {
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  unitPriceMinor: number;
  vatRate: number;
  orderedQty: number;
  approvedQty?: number | null;
  actualWeightKg?: number | null;
  deliveredQty?: number | null;
}

export interface LineAmounts {
  lineTotalMinor: number;
  vatMinor: number;
  isEstimate: boolean;
}

export interface Totals {
  netMinor: number;
  vatMinor: number;
  isEstimate: boolean;
}

export function getBilledQty(line: BillableLine): number {
  return line.deliveredQty ?? line.approvedQty ?? line.orderedQty;
}

export function calculateLineAmounts(line: BillableLine): LineAmounts {
  const billedQty = getBilledQty(line);
  const isChargedByWeight = line.soldByWeight && billedQty > 0;
  let total = Big(billedQty).times(line.unitPriceMinor);
  if (isChargedByWeight) {
    total = line.actualWeightKg
      ? total
          .times(line.actualWeightKg)
          .div(line.approvedQty ?? line.orderedQty)
      : total.times(line.nominalWeightKg ?? 1);
  }
  const roundedTotal = total.round(0, Big.roundHalfUp);
  return {
    lineTotalMinor: roundedTotal.toNumber(),
    vatMinor: roundedTotal
      .times(line.vatRate)
      .div(100)
      .round(0, Big.roundHalfUp)
      .toNumber(),
    isEstimate: isChargedByWeight && !line.actualWeightKg,
  };
}

export function calculateTotals(lines: BillableLine[]): Totals {
  return sumLineAmounts(lines.map(calculateLineAmounts));
}

export function sumLineAmounts(amounts: LineAmounts[]): Totals {
  return {
    netMinor: amounts.reduce((sum, line) => sum + line.lineTotalMinor, 0),
    vatMinor: amounts.reduce((sum, line) => sum + line.vatMinor, 0),
    isEstimate: amounts.some(line => line.isEstimate),
  };
}
