import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { zonedInstantSchema } from '../common/response-timezone.js';
import {
  categoryIconSchema,
  dateSchema,
  idSchema,
  noteSchema,
  roleSchema,
  shortTextSchema,
  versionSchema,
} from '../common/schemas.js';

export const orderStatusSchema = z
  .enum([
    'open',
    'closed',
    'approved',
    'cancelled',
    'out_for_delivery',
    'delivered',
  ])
  .meta({ id: 'OrderStatus' });

export const documentKindSchema = z
  .enum(['delivery_note', 'invoice', 'credit_note'])
  .meta({ id: 'DocumentKind' });

const orderActionSchema = z
  .enum(['edit', 'cancel', 'approve', 'reopen', 'repeat'])
  .meta({ id: 'OrderAction' });

export const orderLineSchema = z
  .object({
    id: z.uuid(),
    productId: z.uuid(),
    name: z.string(),
    sku: z.string(),
    unit: z.string(),
    packSize: z.string(),
    categoryIcon: categoryIconSchema,
    photoStoragePath: z.string().nullable(),
    soldByWeight: z.boolean(),
    nominalWeightKg: z.number().nullable(),
    vatRate: z.int(),
    unitPriceMinor: z.int(),
    orderedQty: z.number(),
    approvedQty: z.number().nullable(),
    actualWeightKg: z.number().nullable(),
    deliveredQty: z.number().nullable(),
    lineTotalMinor: z.int(),
    vatMinor: z.int(),
    isEstimate: z.boolean(),
    isShort: z.boolean(),
    note: z.string(),
    batchReference: z.string(),
    substitutesProductId: z.uuid().nullable(),
  })
  .meta({ id: 'OrderLine' });

const orderEventSchema = z
  .object({
    kind: z.enum([
      'placed',
      'changed',
      'rescheduled',
      'closed',
      'approved',
      'reopened',
      'cancelled',
      'dispatched',
      'returned',
      'delivered',
    ]),
    occurredAt: zonedInstantSchema,
    actorName: z.string().nullable(),
    actorRole: roleSchema.nullable(),
    reason: z.string().nullable(),
  })
  .meta({ id: 'OrderEvent' });

export const orderSummarySchema = z
  .object({
    id: z.uuid(),
    number: z.int(),
    version: z.int(),
    status: orderStatusSchema,
    customerId: z.uuid(),
    customerName: z.string(),
    siteId: z.uuid(),
    siteName: z.string(),
    deliveryDate: z.iso.date(),
    cutoffAt: zonedInstantSchema,
    netMinor: z.int(),
    vatMinor: z.int(),
    isEstimate: z.boolean(),
    lineCount: z.int(),
    shortLineCount: z.int(),
    allowedActions: z.array(orderActionSchema),
  })
  .meta({ id: 'OrderSummary' });

const orderDocumentSchema = z
  .object({ id: z.uuid(), kind: documentKindSchema, reference: z.string() })
  .meta({ id: 'OrderDocument' });

const runPositionSchema = z
  .object({ stopNumber: z.int(), driverStopNumber: z.int() })
  .meta({ id: 'RunPosition' });

const deliveryAttemptSchema = z
  .object({
    isDelivered: z.boolean(),
    comment: z.string(),
    recipientName: z.string(),
    signaturePath: z.string().nullable(),
  })
  .meta({ id: 'DeliveryAttempt' });

export const orderSchema = orderSummarySchema
  .extend({
    note: z.string(),
    poReference: z.string(),
    cancelReason: z.string().nullable(),
    repeatedFromId: z.uuid().nullable(),
    lines: z.array(orderLineSchema),
    events: z.array(orderEventSchema),
    documents: z.array(orderDocumentSchema),
    runPosition: runPositionSchema.nullable(),
    lastDeliveryAttempt: deliveryAttemptSchema.nullable(),
  })
  .meta({ id: 'Order' });

export const orderPageSchema = createPageSchema(orderSummarySchema).meta({
  id: 'OrderPage',
});

export const orderListQuerySchema = pageQuerySchema.extend({
  filter: z
    .enum(['all', 'upcoming', 'open', 'delivered', 'cancelled'])
    .default('all'),
  customerId: idSchema.optional(),
  siteId: idSchema.optional(),
  deliveryDate: dateSchema.optional(),
  search: shortTextSchema
    .optional()
    .describe('Part of an order number, PO reference or product name'),
});

export const cancelOrderRequestSchema = z
  .object({
    version: versionSchema,
    reason: noteSchema.default('').describe('Required for staff'),
  })
  .meta({ id: 'CancelOrderRequest' });

export type CancelOrderRequest = z.infer<typeof cancelOrderRequestSchema>;
export type Order = z.infer<typeof orderSchema>;
export type OrderAction = z.infer<typeof orderActionSchema>;
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;
export type OrderSummary = z.infer<typeof orderSummarySchema>;
