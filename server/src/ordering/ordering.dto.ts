import { z } from 'zod';
import { MAX_ORDER_LINE_COUNT } from '../common/limits.js';
import { zonedInstantSchema } from '../common/response-timezone.js';
import {
  createUniqueListSchema,
  dateSchema,
  idSchema,
  moneySchema,
  noteSchema,
  quantitySchema,
  shortTextSchema,
  versionSchema,
} from '../common/schemas.js';

const requestedLineSchema = z
  .object({
    productId: idSchema,
    orderedQty: quantitySchema.positive(),
    unitPriceMinor: moneySchema.describe('The price that the user was shown'),
    note: noteSchema.default(''),
  })
  .meta({ id: 'RequestedLine' });

export const orderContentSchema = z.object({
  note: noteSchema.default(''),
  poReference: shortTextSchema.default(''),
  lines: createUniqueListSchema(requestedLineSchema, 'productId')
    .min(1)
    .max(MAX_ORDER_LINE_COUNT),
});

export const placeOrderRequestSchema = orderContentSchema
  .extend({
    clientId: idSchema.describe(
      'Idempotency key: a retry returns the same order',
    ),
    siteId: idSchema,
    deliveryDate: dateSchema,
    repeatedFromId: idSchema.optional(),
  })
  .meta({ id: 'PlaceOrderRequest' });

export const updateOrderRequestSchema = orderContentSchema
  .extend({ version: versionSchema })
  .meta({ id: 'UpdateOrderRequest' });

export const siteQuerySchema = z.object({ siteId: idSchema });

const orderReferenceSchema = z.object({ id: z.uuid(), number: z.int() });

const orderableDateSchema = z
  .object({
    date: z.iso.date(),
    cutoffAt: zonedInstantSchema,
    openOrder: orderReferenceSchema.nullable(),
    closedOrder: orderReferenceSchema
      .nullable()
      .describe("The site's latest order that is neither open nor cancelled"),
  })
  .meta({ id: 'OrderableDate' });

export const orderingTermsSchema = z
  .object({
    minimumOrderMinor: z.int(),
    onHold: z.boolean(),
    deliveryDates: z
      .array(orderableDateSchema)
      .describe('Earliest first. For staff, includes dates past their cut-off'),
  })
  .meta({ id: 'OrderingTerms' });

export type OrderableDate = z.infer<typeof orderableDateSchema>;
export type OrderingTerms = z.infer<typeof orderingTermsSchema>;
export type PlaceOrderRequest = z.infer<typeof placeOrderRequestSchema>;
export type RequestedLine = z.infer<typeof requestedLineSchema>;
export type SiteQuery = z.infer<typeof siteQuerySchema>;
export type UpdateOrderRequest = z.infer<typeof updateOrderRequestSchema>;
