import Big from 'big.js';
import { parseMoney } from './money';

const MAX_PRICE_MINOR = 1_000_000_000;

export const INVALID_PRICE_MESSAGE = 'Enter a price such as 12.50.';

/** Returns pence, or null for text that is not a price that the API accepts. */
export function parsePrice(text: string): number | null {
  const priceMinor = parseMoney(text);
  return priceMinor !== null && priceMinor <= MAX_PRICE_MINOR
    ? priceMinor
    : null;
}

/** A blank field is valid: it means that the product has no price. */
export function isValidOptionalPrice(text: string): boolean {
  return text.trim() === '' || parsePrice(text) !== null;
}

/** Changes a price by `percentage`, negative to lower it, and rounds half up to a penny. */
export function adjustPrice(priceMinor: number, percentage: number): number {
  return Big(percentage)
    .plus(100)
    .times(priceMinor)
    .times(0.01)
    .round(0, Big.roundHalfUp)
    .toNumber();
}

/** The list that is created for a supplier without one. */
export const FIRST_PRICE_LIST_NAME = 'Standard';
