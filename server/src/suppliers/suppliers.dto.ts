import { IANAZone } from 'luxon';
import { z } from 'zod';
import {
  addressLinesSchema,
  phoneSchema,
  postcodeSchema,
} from '../common/contact-schemas.js';
import { revisionSchema } from '../common/revision.js';
import {
  emailSchema,
  nameSchema,
  noteSchema,
  paymentTermsDaysSchema,
} from '../common/schemas.js';
import {
  CREDIT_NOTE_PREFIX,
  DELIVERY_NOTE_PREFIX,
} from '../documents/document.model.js';

const UK_VAT_NUMBER_PATTERN = /^(GB|XI)(\d{9}|\d{12})$/;

/** Accepts any case and spacing, with or without the GB prefix. */
const vatNumberSchema = z
  .string()
  .overwrite(text =>
    text
      .replaceAll(/\s/g, '')
      .toUpperCase()
      .replace(/^(?=\d)/, 'GB'),
  )
  .refine(text => UK_VAT_NUMBER_PATTERN.test(text), 'Expected a UK VAT number');

// Intl also accepts offsets such as "+01:00", which have no daylight saving rules.
export const timezoneSchema = nameSchema.refine(
  name => /^[a-z]/i.test(name) && IANAZone.isValidZone(name),
  'Expected an IANA time zone name',
);

// Xero joins the rows of an export that share a reference into one document.
const invoicePrefixSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{0,12}$/)
  .refine(
    prefix =>
      ![CREDIT_NOTE_PREFIX, DELIVERY_NOTE_PREFIX].includes(
        prefix.toUpperCase(),
      ),
    'Expected a prefix that no other kind of document uses',
  );

export const businessDetailsInputSchema = z
  .object({
    name: nameSchema,
    addressLines: addressLinesSchema.min(1),
    postcode: postcodeSchema,
    contactEmail: emailSchema,
    contactPhone: phoneSchema,
    vatNumber: vatNumberSchema.nullable(),
    paymentDetails: noteSchema,
    defaultPaymentTermsDays: paymentTermsDaysSchema,
    timezone: timezoneSchema,
    invoicePrefix: invoicePrefixSchema,
    firstInvoiceNumber: z
      .int()
      .min(1)
      .max(999_999_999)
      .optional()
      .describe('Rejected once an invoice exists'),
  })
  .meta({ id: 'BusinessDetailsInput' });

export const businessDetailsSchema = z
  .object({
    revision: revisionSchema,
    name: z.string(),
    addressLines: z.array(z.string()),
    postcode: z.string(),
    contactEmail: z.string(),
    contactPhone: z.string(),
    vatNumber: z.string().nullable(),
    paymentDetails: z.string(),
    defaultPaymentTermsDays: z.int(),
    timezone: z.string(),
    invoicePrefix: z.string(),
    nextInvoiceNumber: z.int(),
    hasInvoices: z.boolean(),
    availableTimezones: z.array(z.string()),
  })
  .meta({ id: 'BusinessDetails' });

export const setupStatusSchema = z
  .object({
    hasBusinessDetails: z.boolean(),
    hasProducts: z.boolean(),
    hasPrices: z.boolean(),
    hasDeliveryDays: z.boolean(),
    hasCustomers: z.boolean(),
    hasUsers: z
      .boolean()
      .describe(
        'Whether a customer or driver is a member or has an invitation',
      ),
  })
  .meta({ id: 'SetupStatus' });

export type BusinessDetails = z.infer<typeof businessDetailsSchema>;
export type BusinessDetailsInput = z.infer<typeof businessDetailsInputSchema>;
export type SetupStatus = z.infer<typeof setupStatusSchema>;
