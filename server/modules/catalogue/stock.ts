import { sql } from 'drizzle-orm';
import { statement } from '../../db/statement';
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

type SaleRow = Omit<ProductForSale, 'thumbnailUrl'> & { imageUrl: string | null };
type Wanted = { storeId: string; ids: string[] };

const wantedIds = sql`${sql.placeholder('ids')}::uuid[]`;
// "is true" keeps any plan from walking the whole store through its index.
const forSale = sql`
  select id, name, unit, price_cents::float8 as "priceCents", stock, active, image_urls[1] as "imageUrl"
  from products where id = any(${wantedIds}) and (store_id = ${sql.placeholder('storeId')}) is true order by id`;
const readProducts = statement<Wanted, SaleRow>('products_for_sale', forSale);
const lockProducts = statement<Wanted, SaleRow>('lock_products_for_sale', sql`${forSale} for no key update`);
const addToStock = statement<{ ids: string[]; deltas: number[] }>(
  'change_stock',
  sql`update products set stock = stock + (${sql.placeholder('deltas')}::int[])[array_position(${wantedIds}, id)]
      where id = any(array(select id from products where id = any(${wantedIds}) order by id for no key update))`,
);

/** The store's products among `ids`. Everything that locks products does so in id order, so nothing deadlocks. */
export async function readForSale(
  db: Db,
  storeId: string,
  ids: string[],
  { lock }: { lock: boolean },
): Promise<ProductForSale[]> {
  const rows = await (lock ? lockProducts : readProducts)(db, { storeId, ids });
  return rows.map((row) => ({ thumbnailUrl: row.imageUrl ? thumbnailOf(row.imageUrl) : null, ...row }));
}

/** Takes stock (a negative `delta`) or gives it back, in one statement that locks in id order. */
export async function changeStock(tx: Db, changes: { productId: string; delta: number }[]): Promise<void> {
  const deltas = new Map<string, number>();
  for (const { productId, delta } of changes) deltas.set(productId, (deltas.get(productId) ?? 0) + delta);
  await addToStock(tx, { ids: [...deltas.keys()], deltas: [...deltas.values()] });
}
