import { isDeepStrictEqual } from 'node:util';
import { desc, eq } from 'drizzle-orm';
import { parse as uuidBytes, v5 as nameBasedUuid } from 'uuid';
import type { StaffProduct, StaffProductInput } from '../../../core/contract/staff-catalogue';
import { readGtin } from '../../../core/rules/barcode';
import { toCents } from '../../../core/rules/money';
import { packSizeOf } from '../../../core/rules/pack-size';
import { insertRows, upsertRows } from '../../db/bulk';
import { afterCommit } from '../../db/pool';
import { perDatabase } from '../../db/prepared';
import { priceChanges, products } from './schema';
import { analyseIfGrown } from '../../db/statistics';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { ensureCategories } from './categories';
import { checkProducts } from './check-products';
import { lockStore } from './save-store';
import { searchEntryOf, termsWithBand } from './search/entry';
import { learnWords } from './search/lexicon';
import { lockProducts, presentStaffProduct, type StaffRow, storedIds } from './staff-products';

/** A price and when it took effect. */
export interface PriceChange {
  priceCents: number;
  at: Date;
}

/** What a new product has until its input says otherwise. Its lists are shared, so replace them rather than add to them. */
// prettier-ignore
const BLANK_PRODUCT: StaffRow = {
  id: '', storeId: '', position: 0, sku: '', category: 'Other', categoryId: '', name: '', brand: null, unit: '', description: '',
  priceCents: 0, stock: 0, held: 0, active: true, barcode: null, otherBarcodes: [], gtins: [], packPer: null, packMicros: null,
  supplier: null, ingredients: null, allergens: null, mayContain: null, nutrition: null, origin: null, storage: null,
  imageUrls: [], searchTerms: '', searchOutline: '', twinKey: '',
  nameWordCount: 0, vatRate: null, depositCents: 0, soldByWeight: false, labels: [], firstPriceSince: null,
};

const SAVED_WORDS_KEPT = 50_000;
/** The batches of a long list share most of their words, and the vocabulary needs each only once. */
const savedWordsOf = perDatabase(() => new Set<string>());

function withInput(row: StaffRow, { costPrice, deposit, labels, ...fields }: StaffProductInput): StaffRow {
  const merged = Object.assign({ ...row }, fields);
  merged.barcode ||= null;
  if (costPrice) merged.priceCents = toCents(costPrice);
  if (deposit !== undefined) merged.depositCents = toCents(deposit ?? '0');
  if (labels) merged.labels = [...new Set(labels)];
  return merged;
}

function gtinsOf({ barcode, otherBarcodes }: StaffRow): string[] {
  const readings = (barcode ? [barcode, ...otherBarcodes] : otherBarcodes).map(readGtin);
  return [...new Set(readings.flatMap((reading) => ('gtins' in reading ? reading.gtins.slice(0, 1) : [])))];
}

interface ChangedProduct {
  row: StaffRow;
  /** What the product is found by. */
  words: string[];
}

/** Fills in what follows from the store's own fields. */
function fillDerivedColumns(row: StaffRow): ChangedProduct {
  const pack = packSizeOf(row);
  row.gtins = gtinsOf(row);
  const { words, ...searchColumns } = searchEntryOf(row);
  Object.assign(row, searchColumns, {
    packPer: pack?.per ?? null,
    packMicros: pack?.micros ?? null,
  } satisfies Partial<StaffRow>);
  return { row, words };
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

interface SaveOptions {
  now: Date;
  /** Refuses a SKU that the store already has. */
  onlyNew?: boolean;
  /** The history to record for a new price, in place of that price as of now. */
  historyOf?(sku: string): PriceChange[];
}

/** Dates a new product's price, or gives the rows that the history gains. A first price joins them once there is a second. */
function recordPrice(row: StaffRow, known: StaffRow | undefined, { now, historyOf }: SaveOptions): PriceChange[] {
  if (row.priceCents === known?.priceCents) return [];
  row.firstPriceSince = known || historyOf ? null : now;
  if (row.firstPriceSince) return [];
  const changes = historyOf?.(row.sku) ?? [{ priceCents: row.priceCents, at: now }];
  return known?.firstPriceSince ? [{ priceCents: known.priceCents, at: known.firstPriceSince }, ...changes] : changes;
}

async function writeProducts(
  tx: Db,
  rows: StaffRow[],
  before: Map<string, StaffRow>,
  options: SaveOptions,
): Promise<void> {
  const added = rows.filter(({ sku }) => !before.has(sku));
  const updated = rows.filter(({ sku }) => before.has(sku));
  const prices = rows.flatMap((row) =>
    recordPrice(row, before.get(row.sku), options).map((change) => ({ productId: row.id, ...change })),
  );
  if (added.length > 0) await tx.execute(insertRows(products, added));
  if (updated.length > 0)
    await tx.execute(upsertRows(products, { key: [products.id], kept: [products.storeId, products.sku] }, updated));
  if (prices.length > 0) await tx.execute(insertRows(priceChanges, prices));
}

/** Creates or updates products by SKU, all or none. A product that the batch leaves as it was is not written. */
export async function saveProducts(
  db: Db,
  storeId: string,
  items: StaffProductInput[],
  options: SaveOptions,
): Promise<StaffProduct[]> {
  await analyseIfGrown(db, products.id, products.storeId, products.categoryId, products.position, products.active);
  // The id follows from the store and the SKU, so a batch is found by primary key however large the store is.
  const namespace = uuidBytes(storeId);
  const ids = items.map(({ sku }) => nameBasedUuid(Buffer.from(sku), namespace));
  const asNew = (item: StaffProductInput, index: number): ChangedProduct =>
    fillDerivedColumns(Object.assign(withInput(BLANK_PRODUCT, item), { id: ids[index]!, storeId }));
  // This needs no lock, so it is done while the database writes the batch before.
  const stored = await storedIds(db, ids);
  const drafts = items.map((item, index) => (stored.has(ids[index]!) ? undefined : asNew(item, index)));

  const savedWords = savedWordsOf(db);
  const newWords: string[] = [];
  const saved = await db.transaction(async (tx) => {
    const store = await lockStore(tx, storeId);
    const before = new Map((await lockProducts(tx, ids)).map((row) => [row.sku, row]));

    let position = await lastPosition(tx, storeId);
    const changed: ChangedProduct[] = [];
    const rows = items.map((item, index) => {
      const known = before.get(item.sku);
      if (!known) {
        const draft = drafts[index] ?? asNew(item, index);
        changed.push(draft);
        return Object.assign(draft.row, { position: ++position });
      }
      const row = withInput(known, item);
      if (!isDeepStrictEqual(row, known)) changed.push(fillDerivedColumns(row));
      return row;
    });
    await checkProducts(tx, items, rows, { knownSkus: new Set(before.keys()), onlyNew: options.onlyNew });
    if (changed.length > 0) {
      const changedRows = changed.map(({ row }) => row);
      const categoryIds = await ensureCategories(
        tx,
        storeId,
        changedRows.map(({ category }) => category),
      );
      for (const row of changedRows) {
        row.categoryId = found(categoryIds.get(row.category), 'category');
        row.searchTerms = termsWithBand(row, row.position);
      }
      await writeProducts(tx, changedRows, before, options);
      for (const { words } of changed) newWords.push(...words.filter((word) => !savedWords.has(word)));
      await learnWords(tx, storeId, newWords);
    }
    return { rows, store };
  });
  afterCommit(db, () => {
    if (savedWords.size > SAVED_WORDS_KEPT) savedWords.clear();
    for (const word of newWords) savedWords.add(word);
  });
  return saved.rows.map((row) => presentStaffProduct(row, saved.store.name));
}
