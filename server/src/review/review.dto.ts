import { z } from 'zod';
import { MAX_ORDER_LINE_COUNT } from '../common/limits.js';
import {
  createUniqueListSchema,
  idSchema,
  moneySchema,
  quantitySchema,
  shortTextSchema,
  versionSchema,
} from '../common/schemas.js';
import { orderSummarySchema } from '../orders/orders.dto.js';

/** The most orders that the queue lists, and that one request approves or weighs. */
export const MAX_REVIEW_ORDER_COUNT = 2_000;

const weightSchema = quantitySchema.positive().nullable();

const lineEditSchema = z
  .object({
    productId: idSchema,
    approvedQty: quantitySchema.optional(),
    actualWeightKg: weightSchema.optional(),
    batchReference: shortTextSchema.optional(),
    substitutesProductId: idSchema.nullable().optional(),
    unitPriceMinor: moneySchema
      .optional()
      .describe('The price that the user was shown; required to add a product'),
  })
  .describe('Changes or adds the line of one product; an omitted field is kept')
  .meta({ id: 'LineEdit' });

export const reviewOrderRequestSchema = z
  .object({
    version: versionSchema,
    lines: createUniqueListSchema(lineEditSchema, 'productId')
      .max(MAX_ORDER_LINE_COUNT)
      .default([]),
  })
  .meta({ id: 'ReviewOrderRequest' });

export const reopenOrderRequestSchema = z
  .object({ version: versionSchema })
  .meta({ id: 'ReopenOrderRequest' });

const queuedOrderSchema = orderSummarySchema
  .omit({ allowedActions: true, cutoffAt: true })
  .extend({
    missingWeightCount: z.int(),
    hasNote: z.boolean().describe('True for a note on the order or any line'),
  })
  .meta({ id: 'QueuedOrder' });

export const reviewQueueSchema = z
  .object({ items: z.array(queuedOrderSchema) })
  .meta({ id: 'ReviewQueue' });

export const bulkApprovalRequestSchema = z
  .object({
    orders: createUniqueListSchema(
      z.object({ id: idSchema, version: versionSchema }),
      'id',
    )
      .min(1)
      .max(MAX_REVIEW_ORDER_COUNT),
  })
  .meta({ id: 'BulkApprovalRequest' });

const skippedOrderSchema = z
  .object({
    id: z.uuid(),
    reason: z.enum(['order_changed', 'weight_required', 'nothing_to_approve']),
    unweighedProductNames: z.array(z.string()),
  })
  .meta({ id: 'SkippedOrder' });

export const bulkApprovalSchema = z
  .object({
    approvedCount: z.int(),
    skippedOrders: z.array(skippedOrderSchema),
  })
  .meta({ id: 'BulkApproval' });

const orderWeightSchema = z
  .object({
    orderId: idSchema,
    actualWeightKg: weightSchema,
    previousQty: quantitySchema.describe(
      'The quantity that the user was shown',
    ),
    previousWeightKg: weightSchema.describe(
      'The weight that the user was shown',
    ),
  })
  .meta({ id: 'OrderWeight' });

export const productWeightsRequestSchema = z
  .object({
    productId: idSchema,
    batchReference: shortTextSchema.optional(),
    weights: createUniqueListSchema(orderWeightSchema, 'orderId')
      .min(1)
      .max(MAX_REVIEW_ORDER_COUNT),
  })
  .meta({ id: 'ProductWeightsRequest' });

export type BulkApproval = z.infer<typeof bulkApprovalSchema>;
export type BulkApprovalRequest = z.infer<typeof bulkApprovalRequestSchema>;
export type LineEdit = z.infer<typeof lineEditSchema>;
export type OrderWeight = z.infer<typeof orderWeightSchema>;
export type ProductWeightsRequest = z.infer<typeof productWeightsRequestSchema>;
export type QueuedOrder = z.infer<typeof queuedOrderSchema>;
export type ReopenOrderRequest = z.infer<typeof reopenOrderRequestSchema>;
export type ReviewOrderRequest = z.infer<typeof reviewOrderRequestSchema>;
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;
export type SkippedOrder = z.infer<typeof skippedOrderSchema>;
