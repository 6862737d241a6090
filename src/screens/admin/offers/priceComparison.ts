import type { CustomerPrice } from '../../../api/api.generated';
import { formatMoney } from '../../../domain/money';
import { parsePrice } from '../../../domain/prices';
import { formatCount } from '../../../domain/quantities';
import { getCustomerIds, type OfferFormValues } from './offerForm';

export interface PriceComparison {
  /** The offer's customers whose own price is lower, so that the offer would raise it. */
  lowerPriced: CustomerPrice[];
  /** The offer's remaining customers. */
  otherIds: string[];
}

export function compareWithOwnPrices(
  values: OfferFormValues,
  customerPrices: CustomerPrice[],
): PriceComparison {
  const priceMinor = parsePrice(values.price) ?? 0;
  const customerIds = getCustomerIds(values);
  const recipients = customerPrices.filter(
    ({ customerId }) => customerIds?.includes(customerId) ?? true,
  );

  function isOwnPriceLower({ unitPriceMinor }: CustomerPrice): boolean {
    return unitPriceMinor !== null && unitPriceMinor < priceMinor;
  }

  return {
    lowerPriced: recipients.filter(isOwnPriceLower),
    otherIds: recipients
      .filter(customer => !isOwnPriceLower(customer))
      .map(({ customerId }) => customerId),
  };
}

export function describeLowerPrices({
  lowerPriced,
  otherIds,
}: PriceComparison): { title: string; message: string; limitLabel: string } {
  const lines = lowerPriced.map(
    ({ customerName, unitPriceMinor }) =>
      `${customerName} pays ${formatMoney(unitPriceMinor ?? 0)}`,
  );
  return {
    title: `${formatCount(lowerPriced.length, 'customer')} would pay more`,
    message: `An offer replaces a customer’s own price, even a lower one.\n\n${lines.join('\n')}`,
    limitLabel:
      otherIds.length === 1
        ? 'Limit to the other customer'
        : `Limit to the other ${formatCount(otherIds.length, 'customer')}`,
  };
}

/** Returns "Customers usually pay £1.55 to £1.68.", or undefined when none has a price. */
export function describeUsualPrices(
  customerPrices: CustomerPrice[],
): string | undefined {
  const prices = customerPrices.flatMap(
    ({ unitPriceMinor }) => unitPriceMinor ?? [],
  );
  if (prices.length === 0) {
    return undefined;
  }
  const bounds = new Set([Math.min(...prices), Math.max(...prices)]);
  return `Customers usually pay ${[...bounds].map(formatMoney).join(' to ')}.`;
}
