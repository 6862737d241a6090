import { z } from 'zod';
import { categoryIconSchema, idSchema } from '../common/schemas.js';
import { allergenSchema } from '../products/allergens.js';

export const catalogueProductSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    sku: z.string(),
    unit: z.string(),
    packSize: z.string(),
    categoryId: z.uuid().nullable(),
    categoryIcon: categoryIconSchema,
    photoStoragePath: z.string().nullable(),
    soldByWeight: z.boolean(),
    nominalWeightKg: z.number().nullable(),
    vatRate: z.int(),
    unitPriceMinor: z.int(),
    listPriceMinor: z.int().nullable(),
    isOffer: z.boolean(),
  })
  .meta({ id: 'CatalogueProduct' });

const catalogueCategorySchema = z
  .object({ id: z.uuid(), name: z.string(), icon: categoryIconSchema })
  .meta({ id: 'CatalogueCategory' });

export const catalogueSchema = z
  .object({
    etag: z
      .string()
      .describe('Send as If-None-Match to receive 304 while nothing changed'),
    categories: z.array(catalogueCategorySchema),
    products: z.array(catalogueProductSchema),
  })
  .meta({ id: 'Catalogue' });

export const catalogueQuerySchema = z.object({
  customerId: idSchema.optional().describe('Required for staff'),
});

export const productInformationSchema = z
  .object({
    description: z.string(),
    allergens: z
      .array(allergenSchema)
      .nullable()
      .describe('Null when the supplier has not stated them'),
  })
  .meta({ id: 'ProductInformation' });

const usualProductSchema = z
  .object({ productId: z.uuid(), lastOrderedQty: z.number() })
  .meta({ id: 'UsualProduct' });

export const usualProductListSchema = z
  .object({ items: z.array(usualProductSchema) })
  .meta({ id: 'UsualProductList' });

export type Catalogue = z.infer<typeof catalogueSchema>;
export type CatalogueCategory = z.infer<typeof catalogueCategorySchema>;
export type CatalogueQuery = z.infer<typeof catalogueQuerySchema>;
export type ProductInformation = z.infer<typeof productInformationSchema>;
export type UsualProduct = z.infer<typeof usualProductSchema>;
export type UsualProductList = z.infer<typeof usualProductListSchema>;
