import { z } from 'zod';
import { MAX_ORDER_LINE_COUNT } from '../common/limits.js';
import { zonedInstantSchema } from '../common/response-timezone.js';
import {
  categoryIconSchema,
  createUniqueListSchema,
  idSchema,
  noteSchema,
  quantitySchema,
  shortTextSchema,
} from '../common/schemas.js';
import {
  deviceInstantSchema,
  runOrderSchema,
  runStatusSchema,
  stopStatusSchema,
} from '../runs/runs.dto.js';

const MAX_SIGNATURE_LENGTH = 20_000;

const conflictReasonSchema = z
  .enum([
    'order_changed',
    'order_cancelled',
    'stop_removed',
    'run_reassigned',
    'already_recorded',
  ])
  .meta({ id: 'DeliveryConflictReason' });

const driverLineSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    unit: z.string(),
    packSize: z.string(),
    categoryIcon: categoryIconSchema,
    photoStoragePath: z.string().nullable(),
    soldByWeight: z.boolean(),
    approvedQty: z.number(),
    actualWeightKg: z.number().nullable(),
    deliveredQty: z.number().nullable(),
  })
  .meta({ id: 'DriverLine' });

const driverSiteSchema = z
  .object({
    name: z.string(),
    customerName: z.string(),
    addressLines: z.array(z.string()),
    postcode: z.string(),
    phone: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    deliveryInstructions: z.string(),
  })
  .meta({ id: 'DriverSite' });

const driverStopSchema = z
  .object({
    id: z.uuid(),
    status: stopStatusSchema,
    completedAt: zonedInstantSchema.nullable(),
    comment: z.string(),
    recipientName: z.string(),
    signaturePath: z.string().nullable(),
    site: driverSiteSchema,
    orderNumber: z.int(),
    orderNote: z.string(),
    isApproved: z.boolean(),
    lines: z
      .array(driverLineSchema)
      .describe('The lines approved above 0; empty until approval'),
    conflict: z
      .object({ clientId: z.uuid(), isSettled: z.boolean() })
      .nullable()
      .describe("The driver's latest report that became a delivery conflict"),
  })
  .meta({ id: 'DriverStop' });

const driverRunSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    date: z.iso.date(),
    status: runStatusSchema,
    startedAt: zonedInstantSchema.nullable(),
    stops: z.array(driverStopSchema),
  })
  .meta({ id: 'DriverRun' });

export const driverRunListSchema = z
  .object({ items: z.array(driverRunSchema) })
  .meta({ id: 'DriverRunList' });

const reportedLineSchema = z
  .object({
    lineId: idSchema,
    approvedQty: quantitySchema.describe('As the reporter saw it'),
    deliveredQty: quantitySchema,
  })
  .refine(line => line.deliveredQty <= line.approvedQty, {
    path: ['deliveredQty'],
    message: 'Expected at most approvedQty',
  })
  .meta({ id: 'ReportedLine' });

export const completeStopRequestSchema = z
  .object({
    clientId: idSchema,
    completedAt: deviceInstantSchema,
    lines: createUniqueListSchema(reportedLineSchema, 'lineId')
      .min(1)
      .max(MAX_ORDER_LINE_COUNT),
    comment: noteSchema
      .default('')
      .describe('Required when every deliveredQty is 0, which skips the stop'),
    recipientName: shortTextSchema.default(''),
    signaturePath: z
      .string()
      .max(MAX_SIGNATURE_LENGTH)
      .regex(/^M\d{1,3} \d{1,3}( ?[ML]\d{1,3} \d{1,3})*$/)
      .nullable()
      .default(null)
      .describe('SVG path of M and L commands in a 600 × 300 view box'),
  })
  .meta({ id: 'CompleteStopRequest' });

export const skipStopRequestSchema = z
  .object({
    clientId: idSchema,
    completedAt: deviceInstantSchema,
    reason: noteSchema.min(1),
  })
  .meta({ id: 'SkipStopRequest' });

export const reportResultSchema = z
  .object({
    conflictReason: conflictReasonSchema
      .nullable()
      .describe('Set when the report was kept for staff instead of applied'),
  })
  .meta({ id: 'DeliveryReportResult' });

const conflictLineSchema = z
  .object({
    lineId: z.uuid(),
    name: z.string().nullable().describe('Null for a line since deleted'),
    unit: z.string().nullable(),
    reportedQty: z.number(),
    approvedQty: z.number().describe('As the order stands now'),
  })
  .meta({ id: 'DeliveryConflictLine' });

const deliveryConflictSchema = z
  .object({
    id: z.uuid(),
    reason: conflictReasonSchema,
    order: runOrderSchema,
    runName: z.string(),
    reporterName: z.string(),
    status: stopStatusSchema,
    completedAt: zonedInstantSchema,
    comment: z.string(),
    recipientName: z.string(),
    signaturePath: z.string().nullable(),
    lines: z.array(conflictLineSchema),
    canAccept: z.boolean(),
  })
  .meta({ id: 'DeliveryConflict' });

export const deliveryConflictListSchema = z
  .object({ items: z.array(deliveryConflictSchema) })
  .meta({ id: 'DeliveryConflictList' });

export const settleConflictRequestSchema = z
  .object({ resolution: z.enum(['accepted', 'dismissed']) })
  .meta({ id: 'SettleConflictRequest' });

export type CompleteStopRequest = z.infer<typeof completeStopRequestSchema>;
export type ConflictLine = z.infer<typeof conflictLineSchema>;
export type DeliveryConflict = z.infer<typeof deliveryConflictSchema>;
export type DriverRun = z.infer<typeof driverRunSchema>;
export type ReportedLine = z.infer<typeof reportedLineSchema>;
export type ReportResult = z.infer<typeof reportResultSchema>;
export type SettleConflictRequest = z.infer<typeof settleConflictRequestSchema>;
export type SkipStopRequest = z.infer<typeof skipStopRequestSchema>;
