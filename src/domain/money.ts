import Big from 'big.js';

/** Inserts thousands separators into the integer part of a decimal string. */
export function groupThousands(decimal: string): string {
  return decimal.replace(/^\d+/, digits =>
    digits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

export function formatMoney(amountMinor: number): string {
  const pounds = groupThousands(formatMoneyInput(Math.abs(amountMinor)));
  return `${amountMinor < 0 ? '−' : ''}£${pounds}`;
}

/** Rounds to the nearest pound, for a headline figure: "£6,418". */
export function formatWholePounds(amountMinor: number): string {
  return formatMoney(Math.round(amountMinor / 100) * 100).replace(/\.00$/, '');
}

/** Marks an amount that depends on a weight still to be taken. */
export function formatAmount(amountMinor: number, isEstimate: boolean): string {
  return `${isEstimate ? 'est. ' : ''}${formatMoney(amountMinor)}`;
}

export function formatUnitPrice(product: {
  unitPriceMinor: number;
  soldByWeight: boolean;
}): string {
  return `${formatMoney(product.unitPriceMinor)}${product.soldByWeight ? ' / kg' : ''}`;
}

/** Returns pounds as a field shows them: "1234.50". */
export function formatMoneyInput(amountMinor: number): string {
  return Big(amountMinor).times('0.01').toFixed(2);
}

/** Returns pence for "12.50", "12,50" or "£1,234.50", and null for any other text. */
export function parseMoney(text: string): number | null {
  const amount = text.trim().replace(/^£\s*/, '');
  const hasThousandsSeparators = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(amount);
  const decimal = hasThousandsSeparators
    ? amount.replaceAll(',', '')
    : amount.replace(',', '.');
  return /^(\d+(\.\d{0,2})?|\.\d{1,2})$/.test(decimal)
    ? Big(decimal).times(100).toNumber()
    : null;
}
