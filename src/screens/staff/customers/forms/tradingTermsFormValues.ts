import { z } from 'zod';
import type {
  Customer,
  TradingTermsInput,
} from '../../../../api/api.generated';
import { formatMoneyInput } from '../../../../domain/money';
import { parsePrice } from '../../../../domain/prices';

export const tradingTermsFormSchema = z
  .object({
    minimumOrder: z
      .string()
      .transform(text => parsePrice(text.trim() || '0'))
      .pipe(z.number('Enter an amount, like 50.00.')),
    isWeekdayLimited: z.boolean(),
    weekdays: z.array(z.number()),
    onHold: z.boolean(),
  })
  .refine(values => !values.isWeekdayLimited || values.weekdays.length > 0, {
    path: ['weekdays'],
    error: 'Choose at least one day.',
  })
  .transform((values): TradingTermsInput => ({
    minimumOrderMinor: values.minimumOrder,
    deliveryWeekdays: values.isWeekdayLimited ? values.weekdays : null,
    onHold: values.onHold,
  }));

export function createTradingTermsFormValues({
  minimumOrderMinor,
  deliveryWeekdays,
  onHold,
}: Customer): z.input<typeof tradingTermsFormSchema> {
  return {
    minimumOrder:
      minimumOrderMinor > 0 ? formatMoneyInput(minimumOrderMinor) : '',
    isWeekdayLimited: deliveryWeekdays !== null,
    weekdays: deliveryWeekdays ?? [],
    onHold,
  };
}
