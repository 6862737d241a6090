import { z } from 'zod';
import type {
  BusinessDetails,
  BusinessDetailsInput,
} from '../../../api/api.generated';
import {
  addressSchema,
  optionalEmailSchema,
  postcodeSchema,
} from '../../../domain/contactDetails';
import { paymentTermsSchema } from '../../../domain/paymentTerms';
import { parseWholeQuantity } from '../../../domain/quantities';

const VAT_NUMBER_PATTERN = /^(GB|XI)?(\d{9}|\d{12})$/i;
const INVOICE_NUMBER_MESSAGE = 'Enter a whole number of 1 or more.';

export const businessFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter your business name.'),
  addressLines: addressSchema,
  postcode: postcodeSchema,
  timezone: z.string(),
  contactEmail: optionalEmailSchema.min(1, 'Enter an email address.'),
  contactPhone: z.string(),
  vatNumber: z
    .string()
    .transform(text => text.replace(/\s/g, '') || null)
    .refine(
      text => text === null || VAT_NUMBER_PATTERN.test(text),
      'Enter a UK VAT number, like GB 123 4567 89.',
    ),
  invoicePrefix: z
    .string()
    .trim()
    .regex(/^[A-Za-z0-9-]*$/, 'Use only letters, numbers and hyphens.')
    .refine(
      prefix => !/^[CD]N-$/i.test(prefix),
      'CN- and DN- are kept for credit notes and delivery notes.',
    ),
  nextInvoiceNumber: z
    .string()
    .transform(parseWholeQuantity)
    .pipe(z.number(INVOICE_NUMBER_MESSAGE).min(1, INVOICE_NUMBER_MESSAGE)),
  defaultPaymentTermsDays: paymentTermsSchema,
  paymentDetails: z.string(),
});

export type BusinessFormValues = z.input<typeof businessFormSchema>;

export function createBusinessFormValues(
  details: BusinessDetails,
): BusinessFormValues {
  return {
    name: details.name,
    addressLines: details.addressLines.join('\n'),
    postcode: details.postcode,
    timezone: details.timezone,
    contactEmail: details.contactEmail,
    contactPhone: details.contactPhone,
    vatNumber: details.vatNumber ?? '',
    invoicePrefix: details.invoicePrefix,
    nextInvoiceNumber: String(details.nextInvoiceNumber),
    defaultPaymentTermsDays: String(details.defaultPaymentTermsDays),
    paymentDetails: details.paymentDetails,
  };
}

export function toBusinessDetailsInput(
  { nextInvoiceNumber, ...fields }: z.output<typeof businessFormSchema>,
  hasInvoices: boolean,
): BusinessDetailsInput {
  return hasInvoices
    ? fields
    : { ...fields, firstInvoiceNumber: nextInvoiceNumber };
}
