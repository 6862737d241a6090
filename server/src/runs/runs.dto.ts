import { z } from 'zod';
import { zonedInstantSchema } from '../common/response-timezone.js';
import { revisionSchema } from '../common/revision.js';
import { dateSchema, idSchema, nameSchema } from '../common/schemas.js';
import { orderStatusSchema } from '../orders/orders.dto.js';

const MAX_ID_COUNT = 2_000;

const idListSchema = z
  .array(idSchema)
  .max(MAX_ID_COUNT)
  .refine(ids => new Set(ids).size === ids.length, 'Expected unique ids');

export const deviceInstantSchema = z.iso
  .datetime({ offset: true })
  .refine(instant => instant >= '1970', 'Expected a year from 1970')
  .describe("The device's time; the server caps it at its own");

export const runStatusSchema = z
  .enum(['planned', 'in_progress', 'done'])
  .meta({ id: 'RunStatus' });

export const stopStatusSchema = z
  .enum(['pending', 'delivered', 'skipped'])
  .meta({ id: 'StopStatus' });

export const runOrderSchema = z
  .object({
    id: z.uuid(),
    number: z.int(),
    status: orderStatusSchema,
    deliveryDate: z.iso.date(),
    lineCount: z.int(),
    customerName: z.string(),
    siteId: z.uuid(),
    siteName: z.string(),
    postcode: z.string(),
  })
  .meta({ id: 'RunOrder' });

const unassignedOrderSchema = runOrderSchema
  .extend({
    skipReason: z
      .string()
      .nullable()
      .describe('Why the last attempt to deliver it failed'),
  })
  .meta({ id: 'UnassignedOrder' });

const runStopSchema = z
  .object({
    id: z.uuid(),
    orderId: z.uuid(),
    order: runOrderSchema,
    status: stopStatusSchema,
    completedAt: zonedInstantSchema.nullable(),
    comment: z.string(),
    recipientName: z.string(),
    signaturePath: z.string().nullable(),
    shortages: z.array(
      z.object({
        lineId: z.uuid(),
        name: z.string(),
        unit: z.string(),
        approvedQty: z.number(),
        deliveredQty: z.number(),
      }),
    ),
  })
  .meta({ id: 'RunStop' });

export const runSchema = z
  .object({
    id: z.uuid(),
    revision: revisionSchema,
    name: z.string(),
    date: z.iso.date(),
    status: runStatusSchema,
    startedAt: zonedInstantSchema.nullable(),
    driverId: z.uuid().nullable(),
    driverName: z.string().nullable(),
    stops: z.array(runStopSchema),
  })
  .meta({ id: 'Run' });

const runDriverSchema = z
  .object({ id: z.uuid(), name: z.string() })
  .meta({ id: 'RunDriver' });

export const runPlanSchema = z
  .object({
    date: z.iso.date(),
    runs: z.array(runSchema),
    unassignedOrders: z.array(unassignedOrderSchema),
    drivers: z.array(runDriverSchema),
    previousPlanDate: z.iso
      .date()
      .nullable()
      .describe('The latest earlier date on the same weekday that has runs'),
  })
  .meta({ id: 'RunPlan' });

export const runPlanQuerySchema = z.object({ date: dateSchema });

export const copyRunsRequestSchema = z
  .object({ date: dateSchema })
  .meta({ id: 'CopyRunsRequest' });

export const updateRunRequestSchema = z
  .object({
    name: nameSchema,
    driverId: idSchema.nullable().describe("The driver's membership"),
  })
  .meta({ id: 'UpdateRunRequest' });

export const createRunRequestSchema = updateRunRequestSchema
  .extend({ date: dateSchema, orderIds: idListSchema.default([]) })
  .meta({ id: 'CreateRunRequest' });

export const addStopsRequestSchema = z
  .object({ orderIds: idListSchema.min(1) })
  .meta({ id: 'AddStopsRequest' });

export const reorderStopsRequestSchema = z
  .object({ stopIds: idListSchema.describe('Every stop of the run') })
  .meta({ id: 'ReorderStopsRequest' });

export const moveStopRequestSchema = z
  .object({ runId: idSchema })
  .meta({ id: 'MoveStopRequest' });

export const startRunRequestSchema = z
  .object({ startedAt: deviceInstantSchema.optional() })
  .meta({ id: 'StartRunRequest' });

export type AddStopsRequest = z.infer<typeof addStopsRequestSchema>;
export type CopyRunsRequest = z.infer<typeof copyRunsRequestSchema>;
export type CreateRunRequest = z.infer<typeof createRunRequestSchema>;
export type MoveStopRequest = z.infer<typeof moveStopRequestSchema>;
export type ReorderStopsRequest = z.infer<typeof reorderStopsRequestSchema>;
export type Run = z.infer<typeof runSchema>;
export type RunDriver = z.infer<typeof runDriverSchema>;
export type RunOrder = z.infer<typeof runOrderSchema>;
export type RunPlan = z.infer<typeof runPlanSchema>;
export type RunPlanQuery = z.infer<typeof runPlanQuerySchema>;
export type StartRunRequest = z.infer<typeof startRunRequestSchema>;
export type UnassignedOrder = z.infer<typeof unassignedOrderSchema>;
export type UpdateRunRequest = z.infer<typeof updateRunRequestSchema>;
