import { z } from 'zod';
import { formatCount, parseWholeQuantity } from './quantities';

const MAX_PAYMENT_TERMS_DAYS = 365;
const ERROR_MESSAGE = `Enter a number of days from 0 to ${MAX_PAYMENT_TERMS_DAYS}.`;

export const paymentTermsSchema = z
  .string()
  .transform(parseWholeQuantity)
  .pipe(z.number(ERROR_MESSAGE).max(MAX_PAYMENT_TERMS_DAYS, ERROR_MESSAGE));

/** Reads a blank field as null. */
export const optionalPaymentTermsSchema = z
  .string()
  .transform(text => text.trim() || null)
  .pipe(paymentTermsSchema.nullable());

export function formatPaymentTerms(dayCount: number): string {
  return dayCount === 0 ? 'On delivery' : formatCount(dayCount, 'day');
}
