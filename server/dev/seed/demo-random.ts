import { hash } from 'node:crypto';

/** Returns a pseudorandom number in [0, 1) that depends only on `seedParts`. */
export function getFraction(...seedParts: string[]): number {
  return hash('sha256', seedParts.join('/'), 'buffer').readUInt32BE() / 2 ** 32;
}

/** Returns `value` scaled by a pseudorandom factor within 1 ± `spread`. */
export function addJitter(
  value: number,
  spread: number,
  ...seedParts: string[]
): number {
  return value * (1 + spread * (2 * getFraction(...seedParts) - 1));
}
