// Everything that locks products does so in id order, so nothing deadlocks.
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Basket } from '../../../core/contract/orders';
import { batchedRead } from '../../db/batched-read';
import { idList, perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import { thumbnailOf } from './picture-url';
import { availableStock, products } from './schema';

/** What to add to a product's shelf count, and to what orders hold of it. */
export interface StockChange {
  productId: string;
  shelf?: number;
  held?: number;
}

const wantedIds = idList('ids');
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

/** One total for each product, in the order of `idsIn`. */
function totalsFor<Mention extends { productId: string }>(
  mentions: Mention[],
  countOf: (mention: Mention) => number,
): number[] {
  const totals = new Map<string, number>();
  for (const each of mentions) totals.set(each.productId, (totals.get(each.productId) ?? 0) + countOf(each));
  return [...totals.values()];
}

function idsIn(mentions: { productId: string }[]): string[] {
  return [...new Set(mentions.map(({ productId }) => productId))];
}

/** An order's line copies all of these but `active` and `available`. */
const saleColumns = {
  productId: products.id,
  name: products.name,
  unit: products.unit,
  thumbnailUrl: sql`${products.imageUrls}[1]`.mapWith((url): string | null => thumbnailOf(url)),
  unitPriceCents: products.priceCents,
  active: products.active,
  available: availableStock,
  depositCents: products.depositCents,
  vatRate: products.vatRate,
  packMilligrams: sql<number | null>`case when ${products.soldByWeight} then ${products.packMicros}::int end`,
};
export type ProductForSale = SelectResultFields<typeof saleColumns>;

const selectForSale = perDatabase((db) =>
  db
    .select({ storeId: products.storeId, product: saleColumns })
    .from(products)
    .where(isWanted)
    .prepare('products_for_sale'),
);
const holdAndSelect = perDatabase((db) =>
  db
    .update(products)
    .set({ held: sql`${products.held} + ${entryOf('held')}` })
    .where(lockedInIdOrder(db, and(isWanted, isInStore)))
    .returning({
      ...saleColumns,
      available: sql<number>`greatest(${products.stock} - ${products.held} + ${entryOf('held')}, 0)`,
    })
    .prepare('hold_products'),
);
const addToStock = perDatabase((db) =>
  db
    .update(products)
    .set({
      // A count may have been lowered below what a picker then finds.
      stock: sql`greatest(${products.stock} + ${entryOf('shelf')}, 0)`,
      held: sql`${products.held} + ${entryOf('held')}`,
    })
    .where(lockedInIdOrder(db, isWanted))
    .prepare('change_stock'),
);

/** Those of a basket's products that belong to its store. */
export const readForSale = batchedRead<Pick<Basket, 'storeId' | 'lines'>, ProductForSale[]>(async (db, baskets) => {
  const rows = await selectForSale(db).execute({ ids: idsIn(baskets.flatMap(({ lines }) => lines)) });
  const byId = new Map(rows.map((row) => [row.product.productId, row]));
  return baskets.map(({ storeId, lines }) =>
    idsIn(lines).flatMap((id) => {
      const row = byId.get(id);
      return row?.storeId === storeId ? row.product : [];
    }),
  );
});

/** Holds goods for a new order, and gives the products as they were before. If too few were available, roll back. */
export function holdForSale(
  tx: Db,
  storeId: string,
  wanted: { productId: string; qty: number }[],
): Promise<ProductForSale[]> {
  const ids = idsIn(wanted);
  return holdAndSelect(tx).execute({ storeId, ids, held: totalsFor(wanted, ({ qty }) => qty) });
}

export async function changeStock(tx: Db, changes: StockChange[]): Promise<void> {
  if (changes.length === 0) return;
  const shelf = totalsFor(changes, (change) => change.shelf ?? 0);
  const held = totalsFor(changes, (change) => change.held ?? 0);
  await addToStock(tx).execute({ ids: idsIn(changes), shelf, held });
}

export async function setShelfCount(tx: Db, productId: string, stock: number): Promise<void> {
  await tx.update(products).set({ stock }).where(eq(products.id, productId));
}

const substitutionColumns = { ...saleColumns, allergens: products.allergens, mayContain: products.mayContain };

export async function readForSubstitution(
  db: Db,
  storeId: string,
  ids: string[],
): Promise<Map<string, SelectResultFields<typeof substitutionColumns>>> {
  const rows = await db
    .select(substitutionColumns)
    .from(products)
    .where(and(isWanted, isInStore))
    .execute({ storeId, ids });
  return new Map(rows.map((row) => [row.productId, row]));
}
