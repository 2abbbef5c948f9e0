import { and, asc, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Product } from '../../../core/contract/catalogue';
import type { Page, PageQuery } from '../../../core/contract/common';
import { PAGE_MAX_SIZE } from '../../../core/rules/limits';
import { readScannedCode } from '../../../core/rules/scanned-code';
import { packedRows } from '../../db/packed';
import { readCursor, toPage } from '../../db/paging';
import { perDatabase, type Prepared } from '../../db/prepared';
import { products, stores } from './schema';
import type { Db } from '../../db/types';
import { found, Refusal } from '../../refusal';
import { card, cardColumns, type CardRow, presentCard } from './product-card';
import { findStore } from './stores';

type CardQuery = Prepared<CardRow>;

const { placeholder } = sql;
const SIMILAR_MAX = 6;

function cardQuery(name: string, where: SQL | undefined, order: SQL[] = [asc(products.position)]): CardQuery {
  return perDatabase((db) => {
    const page = db
      .select({ card })
      .from(products)
      .innerJoin(stores, eq(stores.id, products.storeId))
      .where(where)
      .orderBy(...order)
      .limit(placeholder('limit'));
    const query = db
      .select({ cards: packedRows(cardColumns, page) })
      .from(sql`(select) one_row`)
      .prepare(name);
    return { execute: async (values) => (await query.execute(values))[0]!.cards };
  });
}

const inStore = eq(products.storeId, placeholder('storeId'));
const inCategory = eq(products.categoryId, placeholder('categoryId'));
const onSaleAfter = and(products.active, gt(products.position, placeholder('after')));
const storePage = cardQuery('store_products', and(inStore, onSaleAfter));
// "is true" keeps the planner off the store's index, where it would walk every other category's products.
const categoryPage = cardQuery('category_products', and(sql`(${inStore}) is true`, inCategory, onSaleAfter));
const positionCursor = z.int32();

export async function listProducts(
  db: Db,
  storeId: string,
  { categoryId, cursor, limit }: PageQuery & { categoryId?: string },
): Promise<Page<Product>> {
  const after = readCursor(cursor, positionCursor) ?? 0;
  const rows = await (categoryId ? categoryPage : storePage)(db).execute({
    storeId,
    categoryId,
    after,
    limit: limit + 1,
  });
  if (rows.length === 0) found(await findStore(db, storeId), 'store');
  const { items, nextCursor } = toPage(rows, limit, ({ position }) => position);
  return { items: items.map(presentCard), nextCursor };
}

const byIds = cardQuery('products_by_ids', sql`${products.id} = any(${placeholder('ids')}::uuid[])`);

/** In the order asked for, with those that are no longer sold. Unknown ids are left out. */
export async function readProducts(db: Db, ids: string[]): Promise<Product[]> {
  if (ids.length === 0) return [];
  const rows = await byIds(db).execute({ ids, limit: ids.length });
  const byId = new Map(rows.map((row) => [row.id, presentCard(row)]));
  return [...new Set(ids)].flatMap((id) => byId.get(id) ?? []);
}

const byGtins = cardQuery('products_by_gtins', sql`${products.gtins} && ${placeholder('gtins')}::text[]`, [
  desc(products.active),
  desc(sql`${products.storeId} is not distinct from ${placeholder('storeId')}`),
  desc(sql`${products.stock} > 0`),
  sql`${stores.nameKey}, ${products.id}`,
]);

/** The products that a scanned or typed code stands for. One that is no longer sold counts only if no other does. */
export async function lookUpProducts(db: Db, code: string, storeId: string | undefined): Promise<Product[]> {
  const scanned = readScannedCode(code);
  if (scanned.kind === 'product') return readProducts(db, [scanned.productId]);
  if (scanned.kind === 'wrong_check_digit') throw new Refusal('barcode_check_digit', 'The check digit is wrong');
  if (scanned.kind !== 'barcode') throw new Refusal('code_unknown', 'This is neither a barcode nor a product link');

  const rows = await byGtins(db).execute({ gtins: scanned.gtins, storeId: storeId ?? null, limit: PAGE_MAX_SIZE });
  const candidates = rows.map(presentCard).filter(({ active }) => active === rows[0]?.active);
  const preferred = candidates.filter((row) => row.storeId === storeId);
  return preferred.length > 0 ? preferred : candidates;
}

/** A few products in stock from one category, however large it is. */
function fewOnShelf(where: SQL, order: SQL): SQL {
  return sql`array(select ${products.id} from ${products}
    where ${and(inCategory, products.active, gt(products.stock, 0), where)} order by ${order} limit ${sql.raw(`${SIMILAR_MAX}`)})`;
}

const isSameKind = sql`${products.searchTerms} @@ ${placeholder('sameKind')}::tsquery`;
const shelfDistance = sql`abs(${products.position} - ${placeholder('position')})`;
const alternatives = cardQuery(
  'similar_products',
  sql`${products.id} = any(${fewOnShelf(isSameKind, shelfDistance)}
    || ${fewOnShelf(gt(products.position, placeholder('position')), asc(products.position))}
    || ${fewOnShelf(lt(products.position, placeholder('position')), desc(products.position))})`,
  [desc(isSameKind), shelfDistance, asc(products.position)],
);

/** Products in stock from the same category: those that match `sameKind` first, then the nearest on the shelf. */
export async function listSimilar(
  db: Db,
  like: { categoryId: string; position: number; sameKind: string },
): Promise<Product[]> {
  return (await alternatives(db).execute({ ...like, limit: SIMILAR_MAX })).map(presentCard);
}
