import { ApiError } from '../common/api-error.js';
import { getIsoWeekday } from '../common/dates.js';

export interface TradingTerms {
  customerId: string;
  /** Compared with the order's value before VAT. */
  minimumOrderMinor: number;
  /** ISO weekdays. Null permits every delivery day. */
  deliveryWeekdays: number[] | null;
  /** Also true for an archived customer. */
  onHold: boolean;
}

export function isWeekdayPermitted(
  { deliveryWeekdays }: TradingTerms,
  weekday: number,
): boolean {
  return deliveryWeekdays?.includes(weekday) ?? true;
}

export function isDatePermitted(terms: TradingTerms, date: string): boolean {
  return isWeekdayPermitted(terms, getIsoWeekday(date));
}

export function assertNotOnHold({ customerId, onHold }: TradingTerms): void {
  if (onHold) {
    throw new ApiError(
      'ACCOUNT_ON_HOLD',
      `Account is on hold: customerId=${customerId}`,
    );
  }
}

export function assertMinimumReached(
  netMinor: number,
  minimumMinor: number,
): void {
  if (netMinor < minimumMinor) {
    throw new ApiError(
      'BELOW_MINIMUM_ORDER',
      `Order value is below the minimum: netMinor=${netMinor} minimumMinor=${minimumMinor}`,
      { amountMinor: minimumMinor - netMinor },
    );
  }
}
