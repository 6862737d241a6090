import { z } from 'zod';
import { zonedInstantSchema } from '../common/response-timezone.js';
import { categoryIconSchema, dateSchema } from '../common/schemas.js';
import { orderStatusSchema, orderSummarySchema } from '../orders/orders.dto.js';

export const dayQuerySchema = z.object({ date: dateSchema });

export const pickListQuerySchema = dayQuerySchema.extend({
  groupBy: z.enum(['product', 'customer']),
});

const statusTotalSchema = z
  .object({
    status: orderStatusSchema,
    orderCount: z.int(),
    totalMinor: z.int().describe('Including VAT'),
    isEstimate: z.boolean(),
  })
  .meta({ id: 'StatusTotal' });

export const productTotalSchema = z
  .object({
    productId: z.uuid(),
    name: z.string(),
    sku: z.string(),
    unit: z.string(),
    categoryIcon: categoryIconSchema,
    photoStoragePath: z.string().nullable(),
    soldByWeight: z.boolean(),
    customerCount: z.int(),
    quantity: z.number().describe('Approved where entered, otherwise ordered'),
    weightKg: z
      .number()
      .nullable()
      .describe('Actual where entered, otherwise nominal'),
    isWeightEstimate: z.boolean(),
    missingWeightCount: z.int().describe('Unweighed lines of closed orders'),
  })
  .meta({ id: 'ProductTotal' });

export const dayViewSchema = z
  .object({
    etag: z
      .string()
      .describe('Send as If-None-Match to receive 304 while nothing changed'),
    cutoffAt: zonedInstantSchema
      .nullable()
      .describe('Null when the date is not an open delivery day'),
    nextOrderDate: z.iso
      .date()
      .nullable()
      .describe('The first later date that has orders'),
    failedDeliveryCount: z
      .int()
      .describe(
        'Orders due by the date that were skipped and have no new stop',
      ),
    statusTotals: z.array(statusTotalSchema),
    products: z.array(productTotalSchema),
  })
  .meta({ id: 'DayView' });

const dayOrderSchema = orderSummarySchema
  .omit({ allowedActions: true, cutoffAt: true })
  .meta({ id: 'DayOrder' });

export const dayOrderListSchema = z
  .object({ items: z.array(dayOrderSchema) })
  .meta({ id: 'DayOrderList' });

const dayLineSchema = z
  .object({
    orderId: z.uuid(),
    orderNumber: z.int(),
    orderStatus: orderStatusSchema,
    customerName: z.string(),
    siteName: z.string(),
    unit: z.string(),
    soldByWeight: z.boolean(),
    nominalWeightKg: z.number().nullable(),
    quantity: z.number(),
    actualWeightKg: z.number().nullable(),
    note: z.string(),
    batchReference: z.string(),
  })
  .meta({ id: 'DayLine' });

export const dayProductSchema = z
  .object({ name: z.string(), lines: z.array(dayLineSchema) })
  .meta({ id: 'DayProduct' });

export type DayLine = z.infer<typeof dayLineSchema>;
export type DayOrder = z.infer<typeof dayOrderSchema>;
export type DayOrderList = z.infer<typeof dayOrderListSchema>;
export type DayProduct = z.infer<typeof dayProductSchema>;
export type DayQuery = z.infer<typeof dayQuerySchema>;
export type DayView = z.infer<typeof dayViewSchema>;
export type PickListQuery = z.infer<typeof pickListQuerySchema>;
export type ProductTotal = z.infer<typeof productTotalSchema>;
