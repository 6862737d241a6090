import { z } from 'zod';
import { revisionSchema } from '../common/revision.js';
import { categoryIconSchema, idSchema, nameSchema } from '../common/schemas.js';

export const categorySchema = z
  .object({
    id: z.uuid(),
    revision: revisionSchema,
    name: z.string(),
    icon: categoryIconSchema,
    /** Includes inactive products. */
    productCount: z.int(),
  })
  .meta({ id: 'Category' });

export const categoryCollectionSchema = z
  .object({ items: z.array(categorySchema) })
  .meta({ id: 'CategoryCollection' });

export const categoryRequestSchema = z
  .object({ name: nameSchema, icon: categoryIconSchema })
  .meta({ id: 'CategoryRequest' });

export const reorderCategoriesRequestSchema = z
  .object({
    /** A category that is not listed follows those that are. */
    categoryIds: z.array(idSchema),
  })
  .meta({ id: 'ReorderCategoriesRequest' });

export type Category = z.infer<typeof categorySchema>;
export type CategoryCollection = z.infer<typeof categoryCollectionSchema>;
export type CategoryRequest = z.infer<typeof categoryRequestSchema>;
export type ReorderCategoriesRequest = z.infer<
  typeof reorderCategoriesRequestSchema
>;
