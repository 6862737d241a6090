import { Info } from 'luxon';

const FORMULA_START = /^[=+\-@＝＋－＠]/;

/** Words that do not stop Excel from reading a cell as a number, date, time or boolean. */
const CONVERTIBLE_WORDS = new Set(
  [
    ...Info.months('long', { locale: 'en' }),
    ...Info.months('short', { locale: 'en' }),
    'sept',
    'e',
    'am',
    'pm',
    'true',
    'false',
  ].map(word => word.toLowerCase()),
);

function isConvertedByExcel(text: string): boolean {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  return (
    FORMULA_START.test(text) || words.every(word => CONVERTIBLE_WORDS.has(word))
  );
}

/** Writes text that Excel would evaluate or convert (=A1, 007, 1/2) as a constant: ="007". */
export function encodeTextCell(text: string): string {
  return text !== '' && isConvertedByExcel(text)
    ? `="${text.replaceAll('"', '""')}"`
    : text;
}

export function decodeTextCell(cell: string): string {
  return /^="(.*)"$/s.exec(cell)?.[1].replaceAll('""', '"') ?? cell;
}
