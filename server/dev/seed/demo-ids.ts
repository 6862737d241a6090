import { hash } from 'node:crypto';

/** Derives a version 8 UUID from `nameParts`, so that every start finds the rows of earlier starts. */
export function getDemoId(...nameParts: string[]): string {
  const hex = hash('sha256', nameParts.join('/'));
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(12, 15)}`,
    `8${hex.slice(15, 18)}`,
    hex.slice(18, 30),
  ].join('-');
}
