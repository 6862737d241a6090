import { DateTime } from 'luxon';

const LOCALE = 'en-GB';
const moneyFormat = new Intl.NumberFormat(LOCALE, {
  style: 'currency',
  currency: 'GBP',
});
const quantityFormat = new Intl.NumberFormat(LOCALE, {
  maximumFractionDigits: 3,
});

/** Returns "£1,234.50". */
export function formatMoney(amountMinor: number): string {
  return moneyFormat.format(amountMinor / 100);
}

export function formatQuantity(quantity: number): string {
  return quantityFormat.format(quantity);
}

export function formatWeight(weightKg: number): string {
  return `${formatQuantity(weightKg)} kg`;
}

/** Returns "Tue 12 Jan 2027" for a YYYY-MM-DD `date`. */
export function formatDate(date: string): string {
  // The en-GB locale abbreviates September as "Sept", unlike the app.
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat(
    'ccc d LLL yyyy',
  );
}
