import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Offer } from '../../../api/api.generated';
import { addDays } from '../../../domain/dates';
import { formatMoneyInput } from '../../../domain/money';
import { INVALID_PRICE_MESSAGE, parsePrice } from '../../../domain/prices';

const DEFAULT_DAY_COUNT = 7;

export const offerFormSchema = z
  .object({
    productId: z.string().min(1, 'Choose a product.'),
    price: z
      .string()
      .refine(text => parsePrice(text) !== null, INVALID_PRICE_MESSAGE),
    startsOn: z.string(),
    endsOn: z.string(),
    isForAllCustomers: z.boolean(),
    customerIds: z.array(z.string()),
  })
  .refine(values => values.startsOn <= values.endsOn, {
    path: ['endsOn'],
    error: 'Choose a day on or after the first.',
  })
  .refine(values => values.isForAllCustomers || values.customerIds.length > 0, {
    path: ['customerIds'],
    error: 'Choose at least one customer.',
  });

export type OfferFormValues = z.infer<typeof offerFormSchema>;
export type OfferForm = UseFormReturn<OfferFormValues>;

export function toFormValues(
  offer: Offer | undefined,
  today: string,
): OfferFormValues {
  return {
    productId: offer?.product.id ?? '',
    price: offer ? formatMoneyInput(offer.priceMinor) : '',
    startsOn: offer?.startsOn ?? today,
    endsOn: offer?.endsOn ?? addDays(today, DEFAULT_DAY_COUNT - 1),
    isForAllCustomers: !offer?.customerIds,
    customerIds: offer?.customerIds ?? [],
  };
}

export function getCustomerIds(values: OfferFormValues): string[] | null {
  return values.isForAllCustomers ? null : values.customerIds;
}
