import { z } from 'zod';
import { revisionSchema } from '../common/revision.js';
import {
  categoryIconSchema,
  idSchema,
  moneySchema,
  shortTextSchema,
} from '../common/schemas.js';
import { allergenSchema } from './allergens.js';
import { PHOTO_PATH_PREFIX } from './photo-processing.js';
import { productInputSchema } from './product-input.js';

export const productSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    sku: z.string(),
    unit: z.string(),
    packSize: z.string(),
    soldByWeight: z.boolean(),
    nominalWeightKg: z.number().nullable(),
    categoryId: z.uuid().nullable(),
    categoryIcon: categoryIconSchema,
    photoStoragePath: z.string().nullable(),
    active: z.boolean(),
  })
  .meta({ id: 'ProductSummary' });

export const productCollectionSchema = z
  .object({ etag: z.string(), items: z.array(productSummarySchema) })
  .meta({ id: 'ProductCollection' });

export const productSchema = productSummarySchema
  .extend({
    revision: revisionSchema,
    vatRate: z.int(),
    description: z.string(),
    allergens: z.array(allergenSchema).nullable(),
    prices: z.array(
      z.object({ priceListId: z.uuid(), unitPriceMinor: z.int() }),
    ),
  })
  .meta({ id: 'Product' });

const customerPriceSchema = z
  .object({
    customerId: z.uuid(),
    customerName: z.string(),
    /** The price on the customer's price list, without offers. */
    unitPriceMinor: z.int().nullable(),
  })
  .meta({ id: 'CustomerPrice' });

export const customerPriceCollectionSchema = z
  .object({ items: z.array(customerPriceSchema) })
  .meta({ id: 'CustomerPriceCollection' });

export const productRequestSchema = productInputSchema
  .safeExtend({
    /** Only the prices that change. Null takes the product off the list. */
    prices: z
      .array(
        z.object({
          priceListId: idSchema,
          unitPriceMinor: moneySchema.nullable(),
        }),
      )
      .default([]),
    /** Null removes the photo; absent keeps it. */
    photoBase64: z.string().nullish(),
  })
  .meta({ id: 'ProductRequest' });

export const photoQuerySchema = z.object({
  storagePath: shortTextSchema.startsWith(PHOTO_PATH_PREFIX),
});

export type ProductSummary = z.infer<typeof productSummarySchema>;
export type ProductCollection = z.infer<typeof productCollectionSchema>;
export type Product = z.infer<typeof productSchema>;
export type CustomerPrice = z.infer<typeof customerPriceSchema>;
export type CustomerPriceCollection = z.infer<
  typeof customerPriceCollectionSchema
>;
export type ProductRequest = z.infer<typeof productRequestSchema>;
export type PhotoQuery = z.infer<typeof photoQuerySchema>;
