import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Category } from '../../../core/contract/catalogue';
import { insertRows } from '../../db/bulk';
import { perDatabase } from '../../db/prepared';
import { categories, products } from './schema';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { findStore } from './stores';

const categoriesInUse = perDatabase((db) => {
  const firstProduct = db
    .select({ position: products.position })
    .from(products)
    .where(and(eq(products.categoryId, categories.id), products.active))
    .orderBy(products.position)
    .limit(1);
  return db
    .select()
    .from(categories)
    .where(and(eq(categories.storeId, sql.placeholder('storeId')), isNotNull(firstProduct)))
    .orderBy(categories.sort)
    .prepare('categories_in_use');
});

/** The categories that have something on sale. */
export async function listCategories(db: Db, storeId: string): Promise<Category[]> {
  const rows = await categoriesInUse(db).execute({ storeId });
  if (rows.length === 0) found(await findStore(db, storeId), 'store');
  return rows;
}

/** Adds the names that the store lacks, and gives every category's id by name. Hold the store's lock. */
export async function ensureCategories(tx: Db, storeId: string, names: string[]): Promise<Map<string, string>> {
  const known = await tx.select().from(categories).where(eq(categories.storeId, storeId));
  const knownNames = new Set(known.map(({ name }) => name));
  const added = [...new Set(names)]
    .filter((name) => !knownNames.has(name))
    .map((name, index) => ({ id: randomUUID(), storeId, name, sort: known.length + index }));
  if (added.length > 0) await tx.execute(insertRows(categories, added));
  return new Map([...known, ...added].map(({ name, id }) => [name, id]));
}
