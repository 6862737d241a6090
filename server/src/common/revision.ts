import { hash } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from './api-error.js';

const REVISION_LENGTH = 16;

export const revisionSchema = z
  .string()
  .describe('Changes whenever a field that its form saves does');

export const revisionQuerySchema = z.object({
  revision: z
    .hex()
    .length(REVISION_LENGTH)
    .optional()
    .describe(
      'The revision that the edit started from. Without it, the save is unconditional.',
    ),
});

export type RevisionQuery = z.infer<typeof revisionQuerySchema>;

/**
 * Adds a hash of `fields`. Unlike a counter, it needs no cooperation from the other writers of the
 * record, such as imports and price list changes.
 */
export function addRevision<Row>(
  row: Row,
  fields: readonly (keyof Row)[],
): Row & { revision: string } {
  const json = JSON.stringify(fields.map(field => row[field]));
  return { ...row, revision: hash('sha256', json).slice(0, REVISION_LENGTH) };
}

/** Read `current` under the lock that the save holds, so that two saves cannot both pass. */
export function assertRevision(
  current: { revision: string },
  expectedRevision: string | undefined,
): void {
  if (expectedRevision !== undefined && expectedRevision !== current.revision) {
    throw new ApiError(
      'RECORD_CHANGED',
      `Stale revision: received ${expectedRevision}, current ${current.revision}`,
    );
  }
}
