import { and, eq, sql } from 'drizzle-orm';
import { products } from '../../db/schema/catalogue';
import type { Db } from '../../db/types';
import { thumbnailOf } from './picture-address';

export interface ProductForSale {
  id: string;
  name: string;
  unit: string;
  priceCents: number;
  stock: number;
  active: boolean;
  thumbnailUrl: string | null;
}

/** The store's products among `ids`. Everything that locks products does so in id order, so nothing deadlocks. */
export async function readForSale(
  db: Db,
  storeId: string,
  ids: string[],
  { lock }: { lock: boolean },
): Promise<ProductForSale[]> {
  const { id, name, unit, priceCents, stock, active, imageUrls } = products;
  const query = db
    .select({ id, name, unit, priceCents, stock, active, imageUrls })
    .from(products)
    // Written so that no plan walks the whole store through its index.
    .where(and(sql`${id} = any(${sql.param(ids)}::uuid[])`, sql`(${eq(products.storeId, storeId)}) is true`))
    .orderBy(id);
  const rows = await (
    lock ? query.for('no key update').prepare('lock_products_for_sale') : query.prepare('products_for_sale')
  ).execute();
  return rows.map(({ imageUrls: [first], ...row }) => ({ ...row, thumbnailUrl: first ? thumbnailOf(first) : null }));
}

/** Takes stock (a negative `delta`) or gives it back, in one statement that locks in id order. */
export async function changeStock(tx: Db, changes: { productId: string; delta: number }[]): Promise<void> {
  const deltas = new Map<string, number>();
  for (const { productId, delta } of changes) deltas.set(productId, (deltas.get(productId) ?? 0) + delta);
  const ids = sql`${sql.param([...deltas.keys()])}::uuid[]`;
  const delta = sql`(${sql.param([...deltas.values()])}::int[])[array_position(${ids}, ${products.id})]`;
  const locked = sql`select id from ${products} where id = any(${ids}) order by id for no key update`;
  await tx
    .update(products)
    .set({ stock: sql`${products.stock} + ${delta}` })
    .where(sql`${products.id} = any(array(${locked}))`)
    .prepare('change_stock')
    .execute();
}
