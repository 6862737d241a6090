import { z } from 'zod';

/** The 14 allergens that UK food law requires a business to declare. */
export const allergenSchema = z
  .enum([
    'celery',
    'gluten',
    'crustaceans',
    'eggs',
    'fish',
    'lupin',
    'milk',
    'molluscs',
    'mustard',
    'nuts',
    'peanuts',
    'sesame',
    'soya',
    'sulphites',
  ])
  .meta({ id: 'Allergen' });

export type Allergen = z.infer<typeof allergenSchema>;

/** Returns `allergens` in declaration order without duplicates, so equal sets are equal arrays. */
export function normalizeAllergens(allergens: Allergen[]): Allergen[] {
  return allergenSchema.options.filter(option => allergens.includes(option));
}
