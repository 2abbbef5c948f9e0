// How a shopper narrows and sorts products, in a store's list and in a search alike.
import { and, type SQL, sql } from 'drizzle-orm';
import type { ProductFilters, ProductSort } from '../../../core/contract/catalogue';
import { availableStock, products } from './schema';

const { placeholder } = sql;

export const isInStock = sql<boolean>`${availableStock} > 0`;

/** Its placeholders are filled by `filterValues`. */
export const passesFilters = and(
  products.active,
  sql`(not ${placeholder('inStock')}::boolean or ${isInStock})`,
  sql`${products.labels} @> ${placeholder('labels')}::text[]`,
);

export function filterValues({ inStock = false, label = [] }: ProductFilters): { inStock: boolean; labels: string[] } {
  return { inStock, labels: label };
}

/**
 * Each sort as a group and an amount. Prices per kilogram, litre and piece cannot be compared, so they are groups in
 * that order, and products without a unit price come last.
 */
export const SORT_KEYS: Record<ProductSort, { group: SQL<number>; amount: SQL<number> }> = {
  price: { group: sql`0::int`, amount: sql`${products.priceCents}::float8` },
  unitPrice: {
    group: sql`coalesce(array_position(array['kg', 'l', 'each'], ${products.packPer}), 4)`,
    amount: sql`(${products.priceCents} - ${products.depositCents})::float8 / coalesce(${products.packMicros}, 1)`,
  },
};
