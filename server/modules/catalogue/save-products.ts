import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { desc, eq } from 'drizzle-orm';
import type { StaffProduct, StaffProductInput } from '../../../core/contract/staff-catalogue';
import { readGtin } from '../../../core/rules/barcode';
import { toCents } from '../../../core/rules/money';
import { parsePackSize } from '../../../core/rules/pack-size';
import { insertRows, upsertRows } from '../../db/bulk';
import { priceChanges, products } from '../../db/schema/catalogue';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { ensureCategories } from './categories';
import { checkProducts } from './check-products';
import { lockStore } from './save-store';
import { searchEntryOf } from './search-terms';
import { learnSpellings } from './spellings';
import { lockBySku, presentStaffProduct, type StaffRow } from './staff-products';

/** A price and when it took effect. */
export interface PriceChange {
  priceCents: number;
  at: Date;
}

// prettier-ignore
const BLANK_PRODUCT = {
  category: 'Other', categoryId: '', name: '', brand: null, unit: '', description: '', imageUrls: [],
  priceCents: 0, stock: 0, active: true, barcode: null, otherBarcodes: [], gtins: [], packPer: null, packMicros: null,
  supplier: null, ingredients: null, allergens: null, mayContain: null, nutrition: null, origin: null, storage: null,
  searchTerms: '', nameWordCount: 0,
} satisfies Omit<StaffRow, 'id' | 'storeId' | 'sku' | 'position'>;

function withInput(row: StaffRow, { costPrice, ...fields }: StaffProductInput): StaffRow {
  const merged = { ...row, ...fields };
  return { ...merged, barcode: merged.barcode || null, priceCents: costPrice ? toCents(costPrice) : row.priceCents };
}

function gtinsOf({ barcode, otherBarcodes }: StaffRow): string[] {
  const readings = (barcode ? [barcode, ...otherBarcodes] : otherBarcodes).map(readGtin);
  return [...new Set(readings.flatMap((reading) => ('gtins' in reading ? reading.gtins.slice(0, 1) : [])))];
}

/** Fills in what follows from the store's own fields, and gives the words that the product is found by. */
function derive(row: StaffRow, categoryIds: Map<string, string>): string[] {
  const pack = parsePackSize(row.unit);
  const { words, ...searchColumns } = searchEntryOf(row);
  Object.assign(row, searchColumns, {
    categoryId: found(categoryIds.get(row.category), 'category'),
    packPer: pack?.per ?? null,
    packMicros: pack?.micros ?? null,
    gtins: gtinsOf(row),
  } satisfies Partial<StaffRow>);
  return words;
}

async function lastPosition(tx: Db, storeId: string): Promise<number> {
  const [last] = await tx
    .select({ position: products.position })
    .from(products)
    .where(eq(products.storeId, storeId))
    .orderBy(desc(products.position))
    .limit(1);
  return last?.position ?? 0;
}

/**
 * Creates or updates products by SKU, all or none. A product that the batch leaves as it was is not written.
 * `historyOf` says what to record for a product whose price is new: usually that price, now.
 */
export function saveProducts(
  db: Db,
  storeId: string,
  items: StaffProductInput[],
  historyOf: (product: { sku: string; priceCents: number }) => PriceChange[],
): Promise<StaffProduct[]> {
  return db.transaction(async (tx) => {
    const store = await lockStore(tx, storeId);
    const skus = items.map(({ sku }) => sku);
    const before = new Map((await lockBySku(tx, storeId, skus)).map((row) => [row.sku, row]));
    await checkProducts(tx, items, new Set(before.keys()));

    let position = await lastPosition(tx, storeId);
    const blank = (sku: string): StaffRow => ({
      ...BLANK_PRODUCT,
      id: randomUUID(),
      storeId,
      sku,
      position: ++position,
    });
    const rows = items.map((item) => withInput(before.get(item.sku) ?? blank(item.sku), item));
    const changed = rows.filter((row) => !isDeepStrictEqual(row, before.get(row.sku)));

    if (changed.length > 0) {
      const categoryNames = changed.map(({ category }) => category);
      const categoryIds = await ensureCategories(tx, storeId, categoryNames);
      const words = changed.flatMap((row) => derive(row, categoryIds));
      const prices = changed
        .filter((row) => row.priceCents !== before.get(row.sku)?.priceCents)
        .flatMap((row) => historyOf(row).map((change) => ({ productId: row.id, ...change })));
      await tx.execute(upsertRows(products, [products.id], changed));
      await tx.execute(insertRows(priceChanges, prices));
      await learnSpellings(tx, words);
    }
    return rows.map((row) => presentStaffProduct(row, store.name));
  });
}
