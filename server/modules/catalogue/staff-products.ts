import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { StaffProduct } from '../../../core/contract/staff-catalogue';
import { readCursor, toPage } from '../../db/paging';
import { categories, products } from './schema';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { factsOf, presentProduct, type ProductRow } from './product-summary';
import { findStore } from './stores';

export type StaffRow = ProductRow & { category: string };

const categoryName = sql<string>`(select name from ${categories} where id = category_id)`;
const staffColumns = { ...getTableColumns(products), category: categoryName };

export function presentStaffProduct(row: StaffRow, storeName: string): StaffProduct {
  const { sku, category, stock, held, otherBarcodes } = row;
  return Object.assign(presentProduct(row, storeName), factsOf(row), { sku, category, stock, held, otherBarcodes });
}

export async function listStaffProducts(db: Db, storeId: string, query: PageQuery): Promise<Page<StaffProduct>> {
  const store = found(await findStore(db, storeId), 'store');
  const rows = await db
    .select(staffColumns)
    .from(products)
    .where(and(eq(products.storeId, storeId), gt(products.sku, readCursor(query.cursor, z.string()) ?? '')))
    .orderBy(products.sku)
    .limit(query.limit + 1);
  const items = rows.map((row) => presentStaffProduct(row, store.name));
  return toPage(items, query.limit, ({ sku }) => sku);
}

/** Locks in id order, as checkout does. */
export function lockProducts(tx: Db, ids: string[]): Promise<StaffRow[]> {
  return tx
    .select(staffColumns)
    .from(products)
    .where(sql`${products.id} = any(${sql.param(ids)}::uuid[])`)
    .orderBy(products.id)
    .for('no key update');
}
