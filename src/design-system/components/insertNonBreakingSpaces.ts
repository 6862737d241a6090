const UNBREAKABLE_PHRASES = [
  /est\. /,
  / \/ kg\b/,
  /\d (?:kg|g|ml|litre|products?|short)\b/,
  // Excludes a weekday at index 0, so that a date can still wrap in a narrow field.
  /(?<= )(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun) (?=\d)/,
  /\d (?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\b/,
  /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/,
];

const PHRASE_PATTERN = new RegExp(
  UNBREAKABLE_PHRASES.map(({ source }) => source).join('|'),
  'g',
);

/** Prevents a line break inside a price, a quantity, a date or a postcode. */
export function insertNonBreakingSpaces(text: string): string {
  return text.replace(PHRASE_PATTERN, phrase =>
    phrase.replaceAll(' ', '\u00a0'),
  );
}
