import { z } from 'zod';
import { idSchema, moneySchema, nameSchema } from '../common/schemas.js';

const MAX_PRICE_CHANGE_COUNT = 50_000;

export const priceListSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    /** Excludes archived customers. */
    customerCount: z.int(),
    /** Both product counts exclude inactive products. */
    pricedProductCount: z.int(),
    unpricedProductCount: z.int(),
  })
  .meta({ id: 'PriceListSummary' });

export const priceListCollectionSchema = z
  .object({ items: z.array(priceListSummarySchema) })
  .meta({ id: 'PriceListCollection' });

export const priceListSchema = priceListSummarySchema
  .extend({ priceMinorByProductId: z.record(z.string(), z.int()) })
  .meta({ id: 'PriceList' });

export const createPriceListRequestSchema = z
  .object({ name: nameSchema, copyFromId: idSchema.optional() })
  .meta({ id: 'CreatePriceListRequest' });

export const renamePriceListRequestSchema = z
  .object({ name: nameSchema })
  .meta({ id: 'RenamePriceListRequest' });

export const updatePricesRequestSchema = z
  .object({
    /** Only the prices that change. Null takes the product off the list. */
    prices: z
      .array(
        z.object({
          productId: idSchema,
          unitPriceMinor: moneySchema.nullable(),
        }),
      )
      .max(MAX_PRICE_CHANGE_COUNT),
  })
  .meta({ id: 'UpdatePricesRequest' });

export const assignCustomersRequestSchema = z
  .object({ customerIds: z.array(idSchema).min(1) })
  .meta({ id: 'AssignCustomersRequest' });

export type PriceListSummary = z.infer<typeof priceListSummarySchema>;
export type PriceListCollection = z.infer<typeof priceListCollectionSchema>;
export type PriceList = z.infer<typeof priceListSchema>;
export type CreatePriceListRequest = z.infer<
  typeof createPriceListRequestSchema
>;
export type RenamePriceListRequest = z.infer<
  typeof renamePriceListRequestSchema
>;
export type UpdatePricesRequest = z.infer<typeof updatePricesRequestSchema>;
export type AssignCustomersRequest = z.infer<
  typeof assignCustomersRequestSchema
>;
