import { z } from 'zod';
import type { Customer } from '../../../../api/api.generated';
import {
  optionalAddressSchema,
  optionalEmailSchema,
  optionalPostcodeSchema,
} from '../../../../domain/contactDetails';
import { optionalPaymentTermsSchema } from '../../../../domain/paymentTerms';

export const customerFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter the business name.'),
  priceListId: z.string().min(1, 'Choose a price list.'),
  contactName: z.string(),
  contactEmail: optionalEmailSchema,
  contactPhone: z.string(),
  billingAddressLines: optionalAddressSchema,
  billingPostcode: optionalPostcodeSchema,
  paymentTermsDays: optionalPaymentTermsSchema,
  notes: z.string(),
});

export type CustomerFormValues = z.input<typeof customerFormSchema>;

export const CUSTOMER_NAME_ERROR = {
  code: 'NAME_TAKEN',
  name: 'name',
  message: 'Another customer, current or archived, has this name.',
} as const;

/** Returns a blank form when `customer` is undefined. */
export function createCustomerFormValues(
  customer?: Customer,
): CustomerFormValues {
  return {
    name: customer?.name ?? '',
    priceListId: customer?.priceListId ?? '',
    contactName: customer?.contactName ?? '',
    contactEmail: customer?.contactEmail ?? '',
    contactPhone: customer?.contactPhone ?? '',
    billingAddressLines: customer?.billingAddressLines.join('\n') ?? '',
    billingPostcode: customer?.billingPostcode ?? '',
    paymentTermsDays: String(customer?.paymentTermsDays ?? ''),
    notes: customer?.notes ?? '',
  };
}
