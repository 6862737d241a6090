import { MAX_QUANTITY, parseQuantity } from './quantities';

const MAX_DEVIATION_PERCENT = 30;

function toGrams(weightKg: number): number {
  return Math.round(weightKg * 1000);
}

export function estimateWeight(
  quantity: number,
  nominalWeightKg: number | null,
): number {
  return toGrams(quantity * (nominalWeightKg ?? 1)) / 1000;
}

/** Reads a weight above 0 in kilograms, typed with a point or a comma. Otherwise returns null. */
export function parseWeight(text: string): number | null {
  const weightKg = parseQuantity(text);
  return weightKg && weightKg <= MAX_QUANTITY ? weightKg : null;
}

/** True for a weight so far from the estimate that it may be a typing error. */
export function isWeightOutlier(weightKg: number, estimateKg: number): boolean {
  const deviationGrams = Math.abs(toGrams(weightKg) - toGrams(estimateKg));
  return deviationGrams * 100 > toGrams(estimateKg) * MAX_DEVIATION_PERCENT;
}
