import { and, arrayOverlaps, desc, eq, getTableColumns, gt, inArray, or, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import { PRODUCTS_FOUND_MAX, type StaffProduct } from '../../../core/contract/staff-catalogue';
import { readGtin } from '../../../core/rules/barcode';
import { readCursor, toPage } from '../../db/paging';
import { categories, products } from './schema';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { factsOf, presentProduct, type ProductRow } from './product-summary';
import { matchQuery } from './search/index-queries';
import { readLexicon } from './search/lexicon';
import { bandsUpTo, storeTerm } from './search/terms';
import { wordsOf } from './search/words';
import { findStore } from './stores';

export type StaffRow = ProductRow & { category: string };

const MATCHES_SORTED = 500;
/** A shorter word would be the start of thousands. */
const MIN_PREFIX_LENGTH = 3;
const SHORTEST_NAMES = bandsUpTo(2, 0);

const categoryName = sql<string>`(select name from ${categories} where id = category_id)`;
const staffColumns = { ...getTableColumns(products), category: categoryName };
const {
  searchTerms: _terms,
  searchOutline: _outline,
  twinKey: _twinKey,
  gtins: _gtins,
  ...shownColumns
} = staffColumns;

const hasIdIn = (ids: string[]): SQL => sql`${products.id} = any(${sql.param(ids)}::uuid[])`;

export function presentStaffProduct(row: Pick<StaffRow, keyof typeof shownColumns>, storeName: string): StaffProduct {
  const { sku, category, stock, held, otherBarcodes } = row;
  return Object.assign(presentProduct(row, storeName), factsOf(row), { sku, category, stock, held, otherBarcodes });
}

export async function listStaffProducts(db: Db, storeId: string, query: PageQuery): Promise<Page<StaffProduct>> {
  const store = found(await findStore(db, storeId), 'store');
  const rows = await db
    .select(shownColumns)
    .from(products)
    .where(and(eq(products.storeId, storeId), gt(products.sku, readCursor(query.cursor, z.string()) ?? '')))
    .orderBy(products.sku)
    .limit(query.limit + 1);
  const items = rows.map((row) => presentStaffProduct(row, store.name));
  return toPage(items, query.limit, ({ sku }) => sku);
}

async function readWhere(db: Db, storeId: string, where: SQL | undefined): Promise<StaffProduct[]> {
  const store = found(await findStore(db, storeId), 'store');
  const rows = await db
    .select(shownColumns)
    .from(products)
    .where(and(eq(products.storeId, storeId), where))
    .orderBy(desc(products.active), products.nameWordCount, products.name)
    .limit(PRODUCTS_FOUND_MAX);
  return rows.map((row) => presentStaffProduct(row, store.name));
}

export async function readStaffProduct(db: Db, storeId: string, id: string): Promise<StaffProduct> {
  return found((await readWhere(db, storeId, eq(products.id, id)))[0], 'product');
}

/** Unlike the shoppers' search, this finds SKUs and withdrawn products, and never guesses at a spelling. */
export async function findStaffProducts(db: Db, storeId: string, text: string): Promise<StaffProduct[]> {
  const barcode = readGtin(text);
  const hasBarcode = 'gtins' in barcode ? arrayOverlaps(products.gtins, barcode.gtins) : undefined;
  const byCode = await readWhere(db, storeId, or(inArray(products.sku, [text, text.toUpperCase()]), hasBarcode));
  const words = wordsOf(text);
  if (byCode.length > 0 || words.length === 0) return byCode;

  const reading = words.map((word) => ({
    word,
    forms: [word],
    kinds: new Set<string>(),
    holders: new Set<string>(),
    starts: word.length >= MIN_PREFIX_LENGTH ? [word] : [],
  }));
  const { vocabulary } = await readLexicon(db, { storeId });
  const terms = `${storeTerm(storeId)}&${matchQuery([reading], vocabulary)}`;
  // Short names are listed first. If they fill the page, the rest of a common word's products are never read.
  const shortest = await readMatches(db, storeId, `${terms}&${SHORTEST_NAMES}`);
  return shortest.length === PRODUCTS_FOUND_MAX ? shortest : readMatches(db, storeId, terms);
}

function readMatches(db: Db, storeId: string, terms: string): Promise<StaffProduct[]> {
  // Behind a subquery the planner cannot see the words, so it always takes the index, however common they are.
  const query = sql`(select ${terms}::tsquery)`;
  const matches = db
    .select({ id: products.id })
    .from(products)
    .where(sql`${products.searchTerms} @@ ${query}`)
    .limit(MATCHES_SORTED);
  return readWhere(db, storeId, sql`${products.id} = any(array${matches})`);
}

export async function storedIds(db: Db, ids: string[]): Promise<Set<string>> {
  const rows = await db.select({ id: products.id }).from(products).where(hasIdIn(ids));
  return new Set(rows.map(({ id }) => id));
}

/** Locks in id order, as checkout does. */
export function lockProducts(tx: Db, ids: string[]): Promise<StaffRow[]> {
  return tx.select(staffColumns).from(products).where(hasIdIn(ids)).orderBy(products.id).for('no key update');
}
