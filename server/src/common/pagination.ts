import { z } from 'zod';
import { ValidationError } from './api-error.js';

const CURSOR_SEPARATOR = '_';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().optional(),
  });
}

/** Builds a page from a query that fetched `limit + 1` rows. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => (string | number)[],
): Page<Item> {
  const items = rows.slice(0, limit);
  const hasNextPage = rows.length > limit;
  return {
    items,
    nextCursor: hasNextPage
      ? getSortKey(items[limit - 1]).join(CURSOR_SEPARATOR)
      : undefined,
  };
}

export function parseCursor<SortKey>(
  cursor: string,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey {
  const result = sortKeySchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!result.success) {
    throw ValidationError.forField(
      'cursor',
      'Expected the nextCursor of a previous page',
    );
  }
  return result.data;
}
