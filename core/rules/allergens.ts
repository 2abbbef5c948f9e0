/** The 14 groups of Regulation (EU) 1169/2011, annex II. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soybeans',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** A list that is null or missing was not provided. An empty one declares that there are none. */
export interface DeclaredAllergens {
  allergens?: readonly Allergen[] | null;
  mayContain?: readonly Allergen[] | null;
}

/** Which avoided allergens a product declares, and whether its store has left any of that unsaid. */
export function findAvoided(
  { allergens, mayContain }: DeclaredAllergens,
  avoided: readonly Allergen[],
): { contains: Allergen[]; mayContain: Allergen[]; incomplete: boolean } {
  return {
    contains: avoided.filter((allergen) => allergens?.includes(allergen)),
    mayContain: avoided.filter((allergen) => mayContain?.includes(allergen) && !allergens?.includes(allergen)),
    incomplete: avoided.length > 0 && (!allergens || !mayContain),
  };
}
