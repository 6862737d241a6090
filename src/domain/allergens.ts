/** The 14 allergens that UK food law requires a business to declare. */
export const ALLERGEN_LABELS = {
  celery: 'Celery',
  gluten: 'Gluten',
  crustaceans: 'Crustaceans',
  eggs: 'Eggs',
  fish: 'Fish',
  lupin: 'Lupin',
  milk: 'Milk',
  molluscs: 'Molluscs',
  mustard: 'Mustard',
  nuts: 'Tree nuts',
  peanuts: 'Peanuts',
  sesame: 'Sesame',
  soya: 'Soya',
  sulphites: 'Sulphites',
} as const;

export const ALLERGENS = Object.keys(
  ALLERGEN_LABELS,
) as (keyof typeof ALLERGEN_LABELS)[];
