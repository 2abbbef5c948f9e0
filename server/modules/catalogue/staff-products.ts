import { and, eq, getTableColumns, gt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { StaffProduct } from '../../../core/contract/staff-catalogue';
import { readCursor, toPage } from '../../db/paging';
import { categories, products } from '../../db/schema/catalogue';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { presentProduct, type ProductRow } from './product-card';
import { findStore } from './stores';

export type StaffRow = ProductRow & { category: string };

const categoryName = sql<string>`(select name from ${categories} where id = category_id)`;
const staffColumns = { ...getTableColumns(products), category: categoryName };

export function presentStaffProduct(row: StaffRow, storeName: string): StaffProduct {
  return { ...row, ...presentProduct({ ...row, storeName }) };
}

function inStore(storeId: string, condition: SQL): SQL | undefined {
  return and(eq(products.storeId, storeId), condition);
}

export async function listStaffProducts(db: Db, storeId: string, query: PageQuery): Promise<Page<StaffProduct>> {
  const store = found(await findStore(db, storeId), 'store');
  const rows = await db
    .select(staffColumns)
    .from(products)
    .where(inStore(storeId, gt(products.sku, readCursor(query.cursor, z.string()) ?? '')))
    .orderBy(products.sku)
    .limit(query.limit + 1);
  const items = rows.map((row) => presentStaffProduct(row, store.name));
  return toPage(items, query.limit, ({ sku }) => sku);
}

/** Locks in id order, as checkout does. */
export function lockBySku(tx: Db, storeId: string, skus: string[]): Promise<StaffRow[]> {
  // One index look-up for each SKU. Left to choose, the planner reads the whole store while its statistics lag an import.
  const ids = sql`select (select id from ${products} where store_id = ${storeId} and sku = wanted)
    from unnest(${sql.param(skus)}::text[]) as wanted`;
  return tx
    .select(staffColumns)
    .from(products)
    .where(sql`${products.id} = any(array_remove(array(${ids}), null))`)
    .orderBy(products.id)
    .for('no key update');
}
