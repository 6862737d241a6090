import { sql } from 'kysely';

/**
 * Selects the current photo of a line's product in a query on `order_lines`. A line keeps no
 * snapshot of the path, because replacing a photo deletes the previous file.
 */
export const linePhotoColumn = sql<string | null>`(
  select photo_storage_path from products where products.id = order_lines.product_id
)`.as('photoStoragePath');
