import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  versionSchema,
  weekdayListSchema,
} from '../common/schemas.js';
import { orderContentSchema } from '../ordering/ordering.dto.js';
import { orderStatusSchema } from '../orders/orders.dto.js';

const standingOrderContentSchema = orderContentSchema.extend({
  weekdays: weekdayListSchema,
});

export const createStandingOrderRequestSchema = standingOrderContentSchema
  .extend({
    clientId: idSchema.describe(
      'Idempotency key: a retry updates the same standing order',
    ),
    siteId: idSchema,
  })
  .meta({ id: 'CreateStandingOrderRequest' });

export const updateStandingOrderRequestSchema = standingOrderContentSchema
  .extend({ version: versionSchema })
  .meta({ id: 'UpdateStandingOrderRequest' });

export const pauseRequestSchema = z
  .object({ startsOn: dateSchema, endsOn: dateSchema })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, {
    path: ['endsOn'],
    message: 'Expected a date on or after startsOn',
  })
  .meta({ id: 'PauseRequest' });

const standingOrderLineSchema = z
  .object({
    productId: z.uuid(),
    name: z.string(),
    orderedQty: z.number(),
    note: z.string(),
  })
  .meta({ id: 'StandingOrderLine' });

const occurrenceSchema = z
  .object({
    deliveryDate: z.iso.date(),
    outcome: z
      .enum([
        'placed',
        'order_exists',
        'account_on_hold',
        'no_delivery',
        'no_products',
        'total_too_large',
        'failed',
        'missed',
      ])
      .meta({ id: 'OccurrenceOutcome' }),
    order: z
      .object({
        id: z.uuid(),
        number: z.int(),
        status: orderStatusSchema,
        deliveryDate: z.iso.date(),
      })
      .nullable(),
    droppedProductNames: z.array(z.string()),
  })
  .meta({ id: 'StandingOrderOccurrence' });

export const standingOrderSchema = z
  .object({
    id: z.uuid(),
    version: z.int(),
    siteName: z.string(),
    weekdays: z.array(z.int()),
    note: z.string(),
    poReference: z.string(),
    pauseStartsOn: z.iso.date().nullable(),
    pauseEndsOn: z.iso.date().nullable(),
    nextDeliveryDate: z.iso
      .date()
      .nullable()
      .describe('The first date for which an order is still to be placed'),
    lines: z.array(standingOrderLineSchema),
    occurrences: z
      .array(occurrenceSchema)
      .describe('The most recent, latest first'),
  })
  .meta({ id: 'StandingOrder' });

export const standingOrderListSchema = z
  .object({ items: z.array(standingOrderSchema) })
  .meta({ id: 'StandingOrderList' });

export type CreateStandingOrderRequest = z.infer<
  typeof createStandingOrderRequestSchema
>;
export type PauseRequest = z.infer<typeof pauseRequestSchema>;
export type StandingOrder = z.infer<typeof standingOrderSchema>;
export type StandingOrderContent = z.infer<typeof standingOrderContentSchema>;
export type StandingOrderLine = z.infer<typeof standingOrderLineSchema>;
export type StandingOrderList = z.infer<typeof standingOrderListSchema>;
export type UpdateStandingOrderRequest = z.infer<
  typeof updateStandingOrderRequestSchema
>;
