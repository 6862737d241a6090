import { z } from 'zod';
import { MAX_ORDER_LINE_COUNT } from '../common/limits.js';
import {
  idSchema,
  quantitySchema,
  shortTextSchema,
  versionSchema,
} from '../common/schemas.js';

const lineEditSchema = z
  .object({
    productId: idSchema,
    approvedQty: quantitySchema.optional(),
    actualWeightKg: quantitySchema.positive().nullable().optional(),
    batchReference: shortTextSchema.optional(),
  })
  .describe('Changes to the line of one product; an omitted field is kept')
  .meta({ id: 'LineEdit' });

export const reviewOrderRequestSchema = z
  .object({
    version: versionSchema,
    lines: z.array(lineEditSchema).max(MAX_ORDER_LINE_COUNT).default([]),
  })
  .meta({ id: 'ReviewOrderRequest' });

export const reopenOrderRequestSchema = z
  .object({ version: versionSchema })
  .meta({ id: 'ReopenOrderRequest' });

export type LineEdit = z.infer<typeof lineEditSchema>;
export type ReopenOrderRequest = z.infer<typeof reopenOrderRequestSchema>;
export type ReviewOrderRequest = z.infer<typeof reviewOrderRequestSchema>;
