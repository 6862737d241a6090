import { z } from 'zod';
import { MAX_ORDER_LINE_COUNT } from '../common/limits.js';
import {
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

const orderContentSchema = z.object({
  note: noteSchema.default(''),
  poReference: shortTextSchema.default(''),
  lines: z
    .array(requestedLineSchema)
    .min(1)
    .max(MAX_ORDER_LINE_COUNT)
    .refine(
      lines => new Set(lines.map(line => line.productId)).size === lines.length,
      'Expected each productId at most once',
    ),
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

export type PlaceOrderRequest = z.infer<typeof placeOrderRequestSchema>;
export type RequestedLine = z.infer<typeof requestedLineSchema>;
export type UpdateOrderRequest = z.infer<typeof updateOrderRequestSchema>;
