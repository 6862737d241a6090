import { sql } from 'kysely';
import type { CategoryIcon } from '../database/tables.generated.js';

/** Selects a product's icon in a query that left-joins `categories`. */
export const categoryIconColumn =
  sql<CategoryIcon>`coalesce(categories.icon, 'other')`.as('categoryIcon');
