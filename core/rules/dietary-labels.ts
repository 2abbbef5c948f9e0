/** What a store may state about a product. A missing label says nothing either way. */
export const DIETARY_LABELS = [
  'vegan',
  'vegetarian',
  'organic',
  'gluten_free',
  'lactose_free',
  'halal',
  'kosher',
] as const;
export type DietaryLabel = (typeof DIETARY_LABELS)[number];
