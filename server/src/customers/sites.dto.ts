import { z } from 'zod';
import {
  addressLinesSchema,
  phoneSchema,
  postcodeSchema,
} from '../common/contact-schemas.js';
import { revisionSchema } from '../common/revision.js';
import { nameSchema, noteSchema } from '../common/schemas.js';

export const siteInputSchema = z
  .object({
    name: nameSchema,
    addressLines: addressLinesSchema.min(1),
    postcode: postcodeSchema,
    phone: phoneSchema.default(''),
    deliveryInstructions: noteSchema.default(''),
    lat: z.number().min(-90).max(90).nullable().default(null),
    lng: z.number().min(-180).max(180).nullable().default(null),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lng'],
    error: 'Expected both lat and lng, or neither',
  })
  .meta({ id: 'SiteInput' });

export const EDITABLE_SITE_FIELDS = siteInputSchema.keyof().options;

export const siteSchema = z
  .object({
    id: z.uuid(),
    revision: revisionSchema,
    name: z.string(),
    addressLines: z.array(z.string()),
    postcode: z.string(),
    phone: z.string(),
    deliveryInstructions: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    archived: z.boolean(),
    hasOrders: z.boolean(),
  })
  .meta({ id: 'CustomerSite' });

export type SiteInput = z.infer<typeof siteInputSchema>;
