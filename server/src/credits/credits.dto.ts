import { z } from 'zod';
import { MAX_ORDER_LINE_COUNT } from '../common/limits.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { zonedInstantSchema } from '../common/response-timezone.js';
import {
  createUniqueListSchema,
  idSchema,
  noteSchema,
  quantitySchema,
} from '../common/schemas.js';
import { orderLineSchema } from '../orders/orders.dto.js';

const PROBLEM_REASONS = ['missing', 'damaged', 'other'] as const;

const creditableLineSchema = orderLineSchema
  .pick({
    productId: true,
    name: true,
    unit: true,
    categoryIcon: true,
    photoStoragePath: true,
    soldByWeight: true,
    nominalWeightKg: true,
    vatRate: true,
    unitPriceMinor: true,
    orderedQty: true,
    approvedQty: true,
    actualWeightKg: true,
  })
  .extend({
    invoicedQty: z.number(),
    creditedQty: z.number(),
    pendingQty: z.number().describe('In other open reports'),
    availableQty: z.number().describe('Invoiced, less credited and pending'),
  })
  .meta({ id: 'CreditableLine' });

export const creditableInvoiceSchema = z
  .object({
    reference: z.string(),
    orderNumber: z.int(),
    lines: z.array(creditableLineSchema),
  })
  .meta({ id: 'CreditableInvoice' });

const problemReportSummarySchema = z
  .object({
    id: z.uuid(),
    status: z
      .enum(['open', 'accepted', 'declined'])
      .meta({ id: 'ProblemReportStatus' }),
    isRaisedByStaff: z.boolean(),
    reportedAt: zonedInstantSchema,
    orderId: z.uuid(),
    orderNumber: z.int(),
    deliveryDate: z.iso.date(),
    customerName: z.string(),
    siteName: z.string(),
    productNames: z.array(z.string()),
    creditNote: z
      .object({
        id: z.uuid(),
        reference: z.string(),
        totalMinor: z.int().describe('Includes VAT, and is negative'),
      })
      .nullable(),
  })
  .meta({ id: 'ProblemReportSummary' });

const problemReportLineSchema = creditableLineSchema
  .extend({
    reason: z.enum(PROBLEM_REASONS).meta({ id: 'ProblemReason' }),
    reportedQty: z.number(),
    acceptedQty: z.number().nullable(),
  })
  .meta({ id: 'ProblemReportLine' });

export const problemReportSchema = problemReportSummarySchema
  .extend({
    note: z.string(),
    response: z.string(),
    resolvedAt: zonedInstantSchema.nullable(),
    lines: z.array(problemReportLineSchema),
  })
  .meta({ id: 'ProblemReport' });

export const problemReportPageSchema = createPageSchema(
  problemReportSummarySchema,
).meta({ id: 'ProblemReportPage' });

export const problemReportCountSchema = z
  .object({ count: z.int() })
  .meta({ id: 'ProblemReportCount' });

export const problemReportListQuerySchema = pageQuerySchema.extend({
  filter: z
    .enum(['all', 'open', 'resolved'])
    .default('all')
    .describe('The open filter lists the oldest first; the others, the latest'),
  orderId: idSchema.optional(),
});

const reportedLineSchema = z.object({
  productId: idSchema,
  reason: z.enum(PROBLEM_REASONS),
  reportedQty: quantitySchema.positive(),
});

export const problemReportRequestSchema = z
  .object({
    clientId: idSchema.describe('A retry with it returns the same report'),
    note: noteSchema.default(''),
    lines: createUniqueListSchema(reportedLineSchema, 'productId')
      .min(1)
      .max(MAX_ORDER_LINE_COUNT),
  })
  .meta({ id: 'ProblemReportRequest' });

const acceptedLineSchema = z.object({
  productId: idSchema,
  acceptedQty: quantitySchema,
});

export const acceptReportRequestSchema = z
  .object({
    response: noteSchema.default(''),
    lines: createUniqueListSchema(acceptedLineSchema, 'productId')
      .max(MAX_ORDER_LINE_COUNT)
      .default([])
      .describe('A reported line that is not listed is accepted in full'),
  })
  .meta({ id: 'AcceptReportRequest' });

export const declineReportRequestSchema = z
  .object({ response: noteSchema.min(1) })
  .meta({ id: 'DeclineReportRequest' });

export type AcceptReportRequest = z.infer<typeof acceptReportRequestSchema>;
export type CreditableInvoice = z.infer<typeof creditableInvoiceSchema>;
export type CreditableLine = z.infer<typeof creditableLineSchema>;
export type DeclineReportRequest = z.infer<typeof declineReportRequestSchema>;
export type ProblemReport = z.infer<typeof problemReportSchema>;
export type ProblemReportCount = z.infer<typeof problemReportCountSchema>;
export type ProblemReportListQuery = z.infer<
  typeof problemReportListQuerySchema
>;
export type ProblemReportRequest = z.infer<typeof problemReportRequestSchema>;
export type ProblemReportSummary = z.infer<typeof problemReportSummarySchema>;
