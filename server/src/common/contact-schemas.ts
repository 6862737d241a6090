import { z } from 'zod';
import { createTextSchema, nameSchema } from './schemas.js';

export const MAX_ADDRESS_LINE_COUNT = 6;

const UK_POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?|GIR) \d[A-Z]{2}$/;

/** Returns upper case with one space before the inward code: "bs14rw" becomes "BS1 4RW". */
function normalizePostcode(text: string): string {
  const compact = text.replaceAll(/\s/g, '').toUpperCase();
  return `${compact.slice(0, -3)} ${compact.slice(-3)}`.trim();
}

/** A UK postcode in any case or spacing, or an empty string. */
export const optionalPostcodeSchema = z
  .string()
  .overwrite(normalizePostcode)
  .refine(
    postcode => postcode === '' || UK_POSTCODE_PATTERN.test(postcode),
    'Expected a UK postcode',
  );

export const postcodeSchema = optionalPostcodeSchema.min(1);

export const addressLinesSchema = z
  .array(nameSchema)
  .max(MAX_ADDRESS_LINE_COUNT);

/** Free text, because numbers are written with extensions and country codes. May be empty. */
export const phoneSchema = createTextSchema(40);

export const optionalEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine(
    email => email === '' || z.regexes.email.test(email),
    'Expected an email address',
  );
