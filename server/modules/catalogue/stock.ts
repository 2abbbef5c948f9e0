// Everything that locks products does so in id order, so nothing deadlocks.
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import { thumbnailOf } from './picture-address';
import { products } from './schema';

type Quantities = { productId: string; qty: number }[];

const wantedIds = sql`${sql.placeholder('ids')}::uuid[]`;
const isWanted = sql`${products.id} = any(${wantedIds})`;
// "is true" keeps any plan from walking the whole store through its index.
const isInStore = sql`(${eq(products.storeId, sql.placeholder('storeId'))}) is true`;

/** This product's entry in a list of numbers that runs parallel to the wanted ids. */
function entryOf(list: string): SQL {
  return sql`(${sql.placeholder(list)}::int[])[array_position(${wantedIds}, ${products.id})]`;
}

function lockedInIdOrder(db: Db, where: SQL | undefined): SQL {
  const locked = db.select({ id: products.id }).from(products).where(where).orderBy(products.id).for('no key update');
  return sql`${products.id} = any(array${locked})`;
}

function totalsFor(ids: string[], quantities: Quantities): number[] {
  const totals = new Map(ids.map((id) => [id, 0]));
  for (const { productId, qty } of quantities) totals.set(productId, totals.get(productId)! + qty);
  return [...totals.values()];
}

function idsIn(mentions: { productId: string }[]): string[] {
  return [...new Set(mentions.map(({ productId }) => productId))];
}

const saleColumns = {
  productId: products.id,
  name: products.name,
  unit: products.unit,
  thumbnailUrl: sql`${products.imageUrls}[1]`.mapWith((url): string | null => thumbnailOf(url)),
  unitPriceCents: products.priceCents,
  active: products.active,
  available: products.stock,
};
export type ProductForSale = SelectResultFields<typeof saleColumns>;

const selectForSale = perDatabase((db) =>
  db.select(saleColumns).from(products).where(and(isWanted, isInStore)).prepare('products_for_sale'),
);
const holdAndSelect = perDatabase((db) =>
  db
    .update(products)
    .set({ stock: sql`${products.stock} - ${entryOf('held')}` })
    .where(lockedInIdOrder(db, and(isWanted, isInStore)))
    .returning({ ...saleColumns, available: sql<number>`${products.stock} + ${entryOf('held')}` })
    .prepare('hold_products'),
);
const addToStock = perDatabase((db) =>
  db
    .update(products)
    .set({ stock: sql`${products.stock} + ${entryOf('shelf')}` })
    .where(lockedInIdOrder(db, isWanted))
    .prepare('change_stock'),
);

/** Those of the products that belong to the store. */
export function readForSale(db: Db, storeId: string, wanted: { productId: string }[]): Promise<ProductForSale[]> {
  return selectForSale(db).execute({ storeId, ids: idsIn(wanted) });
}

/** Holds goods for a new order, and gives the products as they were before. If too few were available, roll back. */
export function holdForSale(tx: Db, storeId: string, wanted: Quantities): Promise<ProductForSale[]> {
  const ids = idsIn(wanted);
  return holdAndSelect(tx).execute({ storeId, ids, held: totalsFor(ids, wanted) });
}

export async function returnStock(tx: Db, returned: Quantities): Promise<void> {
  const ids = idsIn(returned);
  await addToStock(tx).execute({ ids, shelf: totalsFor(ids, returned) });
}
