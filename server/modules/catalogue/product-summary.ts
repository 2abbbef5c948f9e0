import type { Product, ProductFacts } from '../../../core/contract/catalogue';
import { formatCents } from '../../../core/rules/money';
import { unitPriceCents } from '../../../core/rules/pack-size';
import { products, stores } from './schema';
import { thumbnailOf } from './picture-url';

export type ProductRow = typeof products.$inferSelect;

/** What a list shows of each product. Select it from `products` joined to `stores`. */
export const summaryColumns = {
  id: products.id,
  storeId: products.storeId,
  storeName: stores.name,
  categoryId: products.categoryId,
  name: products.name,
  brand: products.brand,
  description: products.description,
  unit: products.unit,
  priceCents: products.priceCents,
  vatRate: products.vatRate,
  depositCents: products.depositCents,
  soldByWeight: products.soldByWeight,
  packPer: products.packPer,
  packMicros: products.packMicros,
  stock: products.stock,
  held: products.held,
  barcode: products.barcode,
  imageUrls: products.imageUrls,
  active: products.active,
  labels: products.labels,
  allergens: products.allergens,
  mayContain: products.mayContain,
  position: products.position,
};

export type SummaryRow = Pick<ProductRow, Exclude<keyof typeof summaryColumns, 'storeName'>> & { storeName: string };

function unitPriceOf({
  priceCents,
  depositCents,
  packPer: per,
  packMicros: micros,
}: Omit<SummaryRow, 'storeName'>): Product['unitPrice'] {
  if (per === null || micros === null) return null;
  const cents = unitPriceCents(priceCents - depositCents, { per, micros });
  return cents === null ? null : { amount: formatCents(cents), per };
}

export function presentSummary(row: SummaryRow): Product {
  return presentProduct(row, row.storeName);
}

export function presentProduct(row: Omit<SummaryRow, 'storeName'>, storeName: string): Product {
  return {
    id: row.id,
    storeId: row.storeId,
    storeName,
    categoryId: row.categoryId,
    name: row.name,
    brand: row.brand,
    description: row.description,
    unit: row.unit,
    costPrice: formatCents(row.priceCents),
    vatRate: row.vatRate,
    deposit: row.depositCents > 0 ? formatCents(row.depositCents) : null,
    soldByWeight: row.soldByWeight,
    unitPrice: unitPriceOf(row),
    stock: Math.max(row.stock - row.held, 0),
    barcode: row.barcode,
    imageUrls: row.imageUrls,
    thumbnailUrl: row.imageUrls[0] ? thumbnailOf(row.imageUrls[0]) : null,
    active: row.active,
    labels: row.labels,
    allergens: row.allergens,
    mayContain: row.mayContain,
  };
}

export function factsOf(row: Pick<ProductRow, keyof ProductFacts>): ProductFacts {
  const { supplier, ingredients, nutrition, origin, storage } = row;
  return { supplier, ingredients, nutrition, origin, storage };
}
