import { z } from 'zod';
import { MAX_NAME_LENGTH } from './limits';

const MAX_ADDRESS_LINE_COUNT = 6;
const UK_POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?|GIR)\d[A-Z]{2}$/i;

export function formatAddress(
  addressLines: string[],
  postcode: string,
): string {
  return [...addressLines, postcode].filter(Boolean).join(', ');
}

/** Drops an optional trunk prefix, as in "+44 (0)117", and anything from an extension onwards. */
export function createPhoneUrl(phone: string): string {
  const [number = ''] =
    phone.replace('(0)', '').match(/\+?\d[\d\s().-]*/) ?? [];
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

/** Reads a multi-line field as address lines, without the blank ones. */
export const optionalAddressSchema = z
  .string()
  .transform(text =>
    text
      .split('\n')
      .map(line => line.trim())
      .filter(Boolean),
  )
  .refine(
    lines => lines.length <= MAX_ADDRESS_LINE_COUNT,
    `Use at most ${MAX_ADDRESS_LINE_COUNT} lines.`,
  )
  .refine(
    lines => lines.every(line => line.length <= MAX_NAME_LENGTH),
    `Keep each line to ${MAX_NAME_LENGTH} characters.`,
  );

export const addressSchema = optionalAddressSchema.refine(
  lines => lines.length > 0,
  'Enter the address.',
);

/** Accepts any case and spacing, which the server normalises. */
export const optionalPostcodeSchema = z
  .string()
  .trim()
  .refine(
    text => text === '' || UK_POSTCODE_PATTERN.test(text.replace(/\s/g, '')),
    'Enter a full UK postcode, like BS1 4RW.',
  );

export const postcodeSchema = optionalPostcodeSchema.min(
  1,
  'Enter the postcode.',
);

export const optionalEmailSchema = z
  .string()
  .trim()
  .refine(
    text => text === '' || z.regexes.email.test(text),
    'Enter an email address, like name@example.com.',
  );
