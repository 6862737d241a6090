import Big from 'big.js';
import { z } from 'zod';
import {
  MAX_AMOUNT_MINOR,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
} from './limits.js';

/** Text that PostgreSQL can store: no NUL character and no unpaired surrogate. */
export const wellFormedTextSchema = z
  .string()
  .refine(
    text => !text.includes('\0') && text.isWellFormed(),
    'Expected well-formed Unicode without NUL characters',
  );

export function createTextSchema(maxLength: number): z.ZodString {
  return wellFormedTextSchema.trim().max(maxLength);
}

export function createUniqueListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  key: keyof Item & string,
): z.ZodArray<z.ZodType<Item>> {
  return z
    .array(itemSchema)
    .refine(
      items => new Set(items.map(item => item[key])).size === items.length,
      `Expected each ${key} at most once`,
    );
}

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());
export const moneySchema = z.int().min(0).max(MAX_AMOUNT_MINOR);
export const versionSchema = z.int32().positive();
export const paymentTermsDaysSchema = z.int().min(0).max(365);

/** An ISO weekday: 1 is Monday. */
export const weekdaySchema = z.int().min(1).max(7);

/** At least one weekday; parsing sorts them and drops repeats. */
export const weekdayListSchema = z
  .array(weekdaySchema)
  .min(1)
  .max(7)
  .overwrite(weekdays =>
    [...new Set(weekdays)].toSorted((first, second) => first - second),
  );

export const dateSchema = z.iso
  .date()
  .refine(
    date => date >= '2000' && date < '2100',
    'Expected a year from 2000 to 2099',
  );

/** A quantity or a weight in kilograms; zero is allowed. */
export const quantitySchema = z
  .number()
  .min(0)
  .max(MAX_QUANTITY)
  .refine(
    value => Big(value).round(3).eq(value),
    'Expected at most 3 decimal places',
  );

export const roleSchema = z
  .enum(['customer', 'staff', 'driver'])
  .meta({ id: 'Role' });

export const categoryIconSchema = z
  .enum([
    'meat',
    'poultry',
    'fish',
    'dairy',
    'eggs',
    'vegetables',
    'fruit',
    'herbs',
    'bakery',
    'pantry',
    'frozen',
    'drinks',
    'coffee',
    'sweets',
    'cleaning',
    'other',
  ])
  .meta({ id: 'CategoryIcon' });
