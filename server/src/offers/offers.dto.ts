import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { revisionSchema } from '../common/revision.js';
import {
  dateSchema,
  idSchema,
  moneySchema,
  shortTextSchema,
} from '../common/schemas.js';
import { productSummarySchema } from '../products/products.dto.js';

const offerStatusSchema = z
  .enum(['current', 'upcoming', 'ended'])
  .meta({ id: 'OfferStatus' });

export const offerSchema = z
  .object({
    id: z.uuid(),
    revision: revisionSchema,
    product: productSummarySchema,
    priceMinor: z.int(),
    startsOn: z.iso.date(),
    endsOn: z.iso.date(),
    /** Null means all customers. */
    customerIds: z.array(z.uuid()).nullable(),
    status: offerStatusSchema,
  })
  .meta({ id: 'Offer' });

export const offerPageSchema = createPageSchema(offerSchema).meta({
  id: 'OfferPage',
});

export const offerListQuerySchema = pageQuerySchema.extend({
  status: z.enum(offerStatusSchema.options).default('current'),
  /** Part of the product's name or SKU. */
  search: shortTextSchema.optional(),
});

export const offerRequestSchema = z
  .object({
    productId: idSchema,
    priceMinor: moneySchema,
    startsOn: dateSchema,
    endsOn: dateSchema,
    customerIds: z
      .array(idSchema)
      .min(1)
      .overwrite(ids => [...new Set(ids)])
      .nullable(),
  })
  .refine(offer => offer.startsOn <= offer.endsOn, {
    path: ['endsOn'],
    error: 'Expected a date on or after startsOn',
  })
  .meta({ id: 'OfferRequest' });

export const createOfferRequestSchema = offerRequestSchema
  .safeExtend({ clientId: idSchema })
  .meta({ id: 'CreateOfferRequest' });

export type OfferStatus = z.infer<typeof offerStatusSchema>;
export type Offer = z.infer<typeof offerSchema>;
export type OfferListQuery = z.infer<typeof offerListQuerySchema>;
export type OfferRequest = z.infer<typeof offerRequestSchema>;
export type CreateOfferRequest = z.infer<typeof createOfferRequestSchema>;
