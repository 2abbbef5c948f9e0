// A store's products with only what a price list can say of them. Imports and exports read every one.
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { ListedProduct } from '../../../core/contract/staff-catalogue';
import { formatCents } from '../../../core/rules/money';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { categories, products } from './schema';
import { findStore } from './stores';

const PAGE_OF_WALK = 500;

const listedColumns = {
  sku: products.sku,
  name: products.name,
  brand: products.brand,
  category: sql<string>`(select name from ${categories} where id = category_id)`,
  unit: products.unit,
  costPrice: sql`${products.priceCents}`.mapWith((cents) => formatCents(Number(cents))),
  deposit: sql`nullif(${products.depositCents}, 0)`.mapWith((cents): string | null => formatCents(Number(cents))),
  vatRate: products.vatRate,
  stock: products.stock,
  active: products.active,
  soldByWeight: products.soldByWeight,
  barcode: products.barcode,
  otherBarcodes: products.otherBarcodes,
  labels: products.labels,
  supplier: products.supplier,
  description: products.description,
  ingredients: products.ingredients,
  allergens: products.allergens,
  mayContain: products.mayContain,
  origin: products.origin,
  storage: products.storage,
  nutrition: products.nutrition,
};

export async function readListedProducts(db: Db, storeId: string, query: PageQuery): Promise<Page<ListedProduct>> {
  const rows = await db
    .select(listedColumns)
    .from(products)
    .where(and(eq(products.storeId, storeId), gt(products.sku, readCursor(query.cursor, z.string()) ?? '')))
    .orderBy(products.sku)
    .limit(query.limit + 1);
  if (rows.length === 0) found(await findStore(db, storeId), 'store');
  return toPage(rows, query.limit, ({ sku }) => sku);
}

/** All of a store's products. The embedded database never waits, so other requests get a turn after each page. */
export async function* pagesOfListedProducts(db: Db, storeId: string): AsyncGenerator<ListedProduct[], void> {
  let cursor: string | undefined;
  do {
    const page = await readListedProducts(db, storeId, { cursor, limit: PAGE_OF_WALK });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
    await letRequestsIn();
  } while (cursor);
}
