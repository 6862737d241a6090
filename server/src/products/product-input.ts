import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  noteSchema,
  quantitySchema,
  shortTextSchema,
} from '../common/schemas.js';
import { allergenSchema, normalizeAllergens } from './allergens.js';

const MAX_SKU_LENGTH = 40;
const MAX_UNIT_LENGTH = 30;
export const LOOSE_GOODS_UNIT = 'kg';
const VAT_RATES = [0, 5, 20];

/** Loose goods are recognised by the exact unit "kg", so "KG" and "Kg" are stored as that. */
function normalizeUnit(unit: string): string {
  return unit.toLowerCase() === LOOSE_GOODS_UNIT ? LOOSE_GOODS_UNIT : unit;
}

/** The rules for a product's own columns. `.shape` holds the rule of each single field. */
export const productInputSchema = z
  .object({
    name: nameSchema,
    sku: createTextSchema(MAX_SKU_LENGTH).min(1),
    unit: createTextSchema(MAX_UNIT_LENGTH).min(1).overwrite(normalizeUnit),
    packSize: shortTextSchema,
    soldByWeight: z.boolean(),
    nominalWeightKg: quantitySchema.positive().nullable(),
    vatRate: z
      .int()
      .refine(rate => VAT_RATES.includes(rate), 'Expected 0, 5 or 20'),
    categoryId: idSchema.nullable(),
    description: noteSchema,
    /** Null means not stated; an empty array means none. */
    allergens: z.array(allergenSchema).overwrite(normalizeAllergens).nullable(),
    active: z.boolean(),
  })
  .refine(
    product => !product.soldByWeight || product.nominalWeightKg !== null,
    {
      path: ['nominalWeightKg'],
      error: 'Required when soldByWeight is true',
    },
  )
  .refine(
    ({ soldByWeight, unit, nominalWeightKg }) =>
      !(soldByWeight && unit === LOOSE_GOODS_UNIT) || nominalWeightKg === 1,
    { path: ['nominalWeightKg'], error: 'Expected 1 when unit is kg' },
  );

export type ProductInput = z.infer<typeof productInputSchema>;
