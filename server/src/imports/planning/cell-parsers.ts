// Each parser returns undefined for text that is invalid or has more than one reading.
import Big from 'big.js';
import type { Allergen } from '../../products/allergens.js';

const NUMBER_FORMATS = [
  { pattern: /^(\d+(\.\d+)?|\.\d+)$/, decimalMark: '.' },
  { pattern: /^[1-9]\d{0,2}([,\s]\d{3})+(\.\d+)?$/, decimalMark: '.' },
  { pattern: /^(\d+|[1-9]\d{0,2}([.\s]\d{3})+),\d+$/, decimalMark: ',' },
];

/** In "1,234" and "1.234" the mark may separate either thousands or decimals. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const AMBIGUOUS_POINT = /^[1-9]\d{0,2}\.\d{3}$/;

const VAT_RATE_BY_TEXT = new Map([
  ['zero', 0],
  ['exempt', 0],
  ['reduced', 5],
  ['standard', 20],
  // A workbook stores a percentage as a fraction.
  ['0.05', 5],
  ['0.2', 20],
  ['0.20', 20],
]);

const ALLERGEN_BY_SYNONYM = new Map<string, Allergen>([
  ['cereals containing gluten', 'gluten'],
  ['wheat', 'gluten'],
  ['crustacean', 'crustaceans'],
  ['egg', 'eggs'],
  ['dairy', 'milk'],
  ['mollusc', 'molluscs'],
  ['tree nuts', 'nuts'],
  ['peanut', 'peanuts'],
  ['sesame seeds', 'sesame'],
  ['soy', 'soya'],
  ['soybeans', 'soya'],
  ['sulphur dioxide', 'sulphites'],
  ['sulfites', 'sulphites'],
]);

function parseDecimal(text: string): Big | undefined {
  const format = NUMBER_FORMATS.find(({ pattern }) => pattern.test(text));
  if (!format) {
    return undefined;
  }
  const [integerPart, fraction = '0'] = text.split(format.decimalMark);
  return Big(`${integerPart.replaceAll(/\D/g, '')}.${fraction}`);
}

/** Returns pence for "12.50", "12,50", "£1,234.50" and "85p". */
export function parsePrice(text: string): number | undefined {
  if (/^\d+p$/i.test(text)) {
    return Number.parseInt(text, 10);
  }
  // A pound sign implies British separators, so only a bare number is ambiguous.
  if (AMBIGUOUS_COMMA.test(text) || AMBIGUOUS_POINT.test(text)) {
    return undefined;
  }
  const pounds = text.replace(/^(£|GBP)|(£|GBP)$/i, '').trim();
  return parseDecimal(pounds)?.times(100).toNumber();
}

/** Returns kilograms for "1.4", "1.4 kg" and "500 g". */
export function parseWeight(text: string): number | undefined {
  const amount = text.replace(/k?g$/i, '').trim();
  if (/[\d\s]g$/i.test(text)) {
    return parseDecimal(amount)?.div(1_000).toNumber();
  }
  return AMBIGUOUS_COMMA.test(amount)
    ? undefined
    : parseDecimal(amount)?.toNumber();
}

/** Returns the percentage for "20", "20%", "0.2" and "Standard rate". */
export function parseVatRate(text: string): number | undefined {
  return (
    VAT_RATE_BY_TEXT.get(text.toLowerCase().replace(/[\s-]rated?$/, '')) ??
    parseDecimal(text.replace(/%$/, '').trim())?.toNumber()
  );
}

export function parseBoolean(text: string): boolean | undefined {
  if (/^(y|yes|true|1)$/i.test(text)) {
    return true;
  }
  return /^(n|no|false|0)$/i.test(text) ? false : undefined;
}

/** Returns the day count for "30", "30 days" and "Net 30". */
export function parseDayCount(text: string): number | undefined {
  const match = /^(?:net\s?)?(\d+)(?:\.0{1,2})?(?:\s?days?)?$/i.exec(text);
  return match ? Number(match[1]) : undefined;
}

/** Excel saves a long number as "5.01235E+12", which has lost digits of the SKU. */
export function parseSku(text: string): string | undefined {
  return /^\d([.,]\d+)?E\+\d+$/i.test(text) ? undefined : text;
}

export function parseAllergenNames(text: string): string[] | undefined {
  if (/^(none|no allergens)$/i.test(text)) {
    return [];
  }
  const names = text
    .toLowerCase()
    .split(/[,;/|&\n]|\band\b/)
    .map(name => name.trim())
    .filter(Boolean)
    .map(name => ALLERGEN_BY_SYNONYM.get(name) ?? name);
  return names.length > 0 ? names : undefined;
}

export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

export function joinLines(text: string): string {
  return splitLines(text).join(' ');
}
