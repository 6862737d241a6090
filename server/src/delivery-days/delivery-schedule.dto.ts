import { z } from 'zod';
import { zonedInstantSchema } from '../common/response-timezone.js';
import { revisionSchema } from '../common/revision.js';
import {
  createUniqueListSchema,
  dateSchema,
  idSchema,
  noteSchema,
  weekdaySchema,
} from '../common/schemas.js';
import { orderSummarySchema } from '../orders/orders.dto.js';

const MAX_CUTOFF_DAYS_BEFORE = 14;
const MAX_SELECTED_ORDER_COUNT = 10_000;

const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

const cutoffRuleShape = {
  cutoffTime: timeSchema,
  cutoffDaysBefore: z.int().min(0).max(MAX_CUTOFF_DAYS_BEFORE),
};

const weekdayRuleSchema = z.object({
  weekday: weekdaySchema,
  ...cutoffRuleShape,
});

const orderIdsSchema = z.array(idSchema).min(1).max(MAX_SELECTED_ORDER_COUNT);

export const cutoffRuleSchema = z
  .object(cutoffRuleShape)
  .meta({ id: 'CutoffRule' });

export const weeklyPatternInputSchema = z
  .object({
    defaultCutoffTime: timeSchema,
    weekdays: createUniqueListSchema(weekdayRuleSchema, 'weekday'),
  })
  .meta({ id: 'WeeklyPatternInput' });

export const moveOrdersInputSchema = z
  .object({ orderIds: orderIdsSchema, newDate: dateSchema })
  .meta({ id: 'MoveOrdersInput' });

export const cancelOrdersInputSchema = z
  .object({ orderIds: orderIdsSchema, reason: noteSchema.min(1) })
  .meta({ id: 'CancelOrdersInput' });

const scheduledDaySchema = z
  .object({
    date: z.iso.date(),
    open: z.boolean(),
    cutoffAt: zonedInstantSchema,
    isOverride: z.boolean(),
    orderCount: z.int().describe('Orders that are still to be delivered'),
  })
  .meta({ id: 'ScheduledDay' });

export const deliveryScheduleSchema = z
  .object({
    revision: revisionSchema,
    defaultCutoffTime: timeSchema,
    weekdays: z.array(weekdayRuleSchema.meta({ id: 'WeekdayRule' })),
    lastDate: z.iso.date().describe('The last date that staff can change'),
    days: z
      .array(scheduledDaySchema)
      .describe('From today to lastDate; an absent date has no delivery'),
  })
  .meta({ id: 'DeliverySchedule' });

export const patternUpdateSchema = z
  .object({
    keptDates: z
      .array(z.iso.date())
      .describe(
        'Dates outside the new pattern that stay open for their orders',
      ),
  })
  .meta({ id: 'PatternUpdate' });

const undeliveredOrderSchema = orderSummarySchema
  .extend({
    deliveryWeekdays: z
      .array(z.int())
      .nullable()
      .describe("The customer's permitted weekdays, which a move may override"),
  })
  .meta({ id: 'UndeliveredOrder' });

export const undeliveredOrderListSchema = z
  .object({ items: z.array(undeliveredOrderSchema) })
  .meta({ id: 'UndeliveredOrderList' });

export type CancelOrdersInput = z.infer<typeof cancelOrdersInputSchema>;
export type CutoffRule = z.infer<typeof cutoffRuleSchema>;
export type DeliverySchedule = z.infer<typeof deliveryScheduleSchema>;
export type MoveOrdersInput = z.infer<typeof moveOrdersInputSchema>;
export type PatternUpdate = z.infer<typeof patternUpdateSchema>;
export type ScheduledDay = z.infer<typeof scheduledDaySchema>;
export type UndeliveredOrder = z.infer<typeof undeliveredOrderSchema>;
export type UndeliveredOrderList = z.infer<typeof undeliveredOrderListSchema>;
export type WeeklyPatternInput = z.infer<typeof weeklyPatternInputSchema>;
