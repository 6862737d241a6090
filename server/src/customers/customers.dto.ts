import { z } from 'zod';
import {
  addressLinesSchema,
  optionalEmailSchema,
  optionalPostcodeSchema,
  phoneSchema,
} from '../common/contact-schemas.js';
import { revisionSchema } from '../common/revision.js';
import {
  idSchema,
  moneySchema,
  nameSchema,
  noteSchema,
  paymentTermsDaysSchema,
  shortTextSchema,
  weekdayListSchema,
} from '../common/schemas.js';
import { siteInputSchema, siteSchema } from './sites.dto.js';

export const customerInputSchema = z
  .object({
    name: nameSchema,
    priceListId: idSchema,
    contactName: shortTextSchema.default(''),
    contactEmail: optionalEmailSchema.default(''),
    contactPhone: phoneSchema.default(''),
    notes: noteSchema.default(''),
    billingAddressLines: addressLinesSchema.default([]),
    billingPostcode: optionalPostcodeSchema.default(''),
    paymentTermsDays: paymentTermsDaysSchema
      .nullable()
      .default(null)
      .describe("Null means the supplier's default"),
  })
  .meta({ id: 'CustomerInput' });

export const newCustomerInputSchema = customerInputSchema
  .extend({ site: siteInputSchema })
  .meta({ id: 'NewCustomerInput' });

export const tradingTermsInputSchema = z
  .object({
    minimumOrderMinor: moneySchema,
    deliveryWeekdays: weekdayListSchema
      .nullable()
      .describe('Null means every delivery day'),
    onHold: z.boolean(),
  })
  .meta({ id: 'TradingTermsInput' });

export const archiveInputSchema = z
  .object({ archived: z.boolean() })
  .meta({ id: 'ArchiveInput' });

export const customerListQuerySchema = z.object({
  filter: z
    .enum(['active', 'all'])
    .default('active')
    .describe('"all" includes archived customers'),
});

const customerSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    contactName: z.string(),
    contactEmail: z.string(),
    priceListId: z.uuid(),
    priceListName: z.string(),
    onHold: z.boolean(),
    archived: z.boolean(),
    siteCount: z.int().describe('Excludes archived sites'),
  })
  .meta({ id: 'CustomerSummary' });

export const customerListSchema = z
  .object({ items: z.array(customerSummarySchema) })
  .meta({ id: 'CustomerList' });

export const customerSchema = customerSummarySchema
  .extend({
    revision: revisionSchema,
    contactPhone: z.string(),
    notes: z.string(),
    billingAddressLines: z.array(z.string()),
    billingPostcode: z.string(),
    paymentTermsDays: z.int().nullable(),
    defaultPaymentTermsDays: z.int(),
    minimumOrderMinor: z.int(),
    deliveryWeekdays: z.array(z.int()).nullable(),
    orderCount: z.int().describe('Excludes cancelled orders'),
    lastDeliveryDate: z.iso.date().nullable(),
    sites: z.array(siteSchema),
    users: z
      .array(z.object({ displayName: z.string(), email: z.string() }))
      .describe('Users with an active membership of the customer'),
  })
  .meta({ id: 'Customer' });

export type ArchiveInput = z.infer<typeof archiveInputSchema>;
export type Customer = z.infer<typeof customerSchema>;
export type CustomerInput = z.infer<typeof customerInputSchema>;
export type CustomerList = z.infer<typeof customerListSchema>;
export type CustomerListQuery = z.infer<typeof customerListQuerySchema>;
export type CustomerSummary = z.infer<typeof customerSummarySchema>;
export type NewCustomerInput = z.infer<typeof newCustomerInputSchema>;
export type TradingTermsInput = z.infer<typeof tradingTermsInputSchema>;
