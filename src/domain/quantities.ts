import Big from 'big.js';
import pluralize from 'pluralize';
import { groupThousands } from './money';

export const MAX_QUANTITY = 100_000;

const INVARIANT_UNITS = [
  'kg',
  'g',
  'l',
  'ml',
  'cl',
  'lb',
  'oz',
  'each',
  'dozen',
];

export function formatQuantity(quantity: number): string {
  return groupThousands(Big(quantity).round(3).toFixed());
}

export function formatWeight(weightKg: number): string {
  return `${formatQuantity(weightKg)} kg`;
}

export function inflectNoun(noun: string, count: number): string {
  return count === 1 || INVARIANT_UNITS.includes(noun.toLowerCase())
    ? noun
    : pluralize(noun);
}

/** Returns "1 product", "46 packs" or "2.5 kg". */
export function formatCount(count: number, noun: string): string {
  return `${formatQuantity(count)} ${inflectNoun(noun, count)}`;
}

/** Reads a number of up to 3 decimal places, typed with a point or a comma. Otherwise returns null. */
export function parseQuantity(text: string): number | null {
  const decimal = text.trim().replace(',', '.');
  return /^(\d+(\.\d{0,3})?|\.\d{1,3})$/.test(decimal) ? Number(decimal) : null;
}

/** Reads digits only, so "1,000" is not mistaken for 1. */
export function parseWholeQuantity(text: string): number | null {
  return /^\d+$/.test(text.trim()) ? Number(text) : null;
}

/** Loose goods are counted in kilograms, so their weight is also their quantity. */
export function isLooseGoods(product: {
  soldByWeight: boolean;
  unit: string;
}): boolean {
  return product.soldByWeight && product.unit === 'kg';
}
