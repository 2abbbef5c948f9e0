import { and, asc, desc, eq, gt, isNotNull, lt, notExists, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Product, ProductFilters, ProductSort } from '../../../core/contract/catalogue';
import type { Page, PageQuery } from '../../../core/contract/common';
import { readScaleLabel } from '../../../core/rules/barcode';
import { PAGE_MAX_SIZE } from '../../../core/rules/limits';
import { readScannedCode } from '../../../core/rules/scanned-code';
import { readCursor, toPage } from '../../db/paging';
import { perDatabase, type Prepared } from '../../db/prepared';
import { availableStock, products, stores } from './schema';
import type { Db } from '../../db/types';
import { rowVersion, versionCache } from '../../db/version-cache';
import { found, Refusal } from '../../refusal';
import { filterValues, passesFilters, SORT_KEYS } from './product-filters';
import { summaryColumns, type SummaryRow, presentSummary } from './product-summary';

const { placeholder } = sql;
const SIMILAR_MAX = 6;
/** In a larger category, such as "Food", neighbours have nothing in common: salt would stand in for sugar. */
const NARROW_CATEGORY_MAX = 200;

const SHELF_ORDER = [asc(products.position)];
const ofItsStore = eq(stores.id, products.storeId);

function summaryQuery(
  name: string,
  where: SQL | undefined,
  order = SHELF_ORDER,
): Prepared<SummaryRow & { version: string; storeVersion: string }> {
  return perDatabase((db) => {
    const rows = db
      .select({ ...summaryColumns, version: rowVersion(products), storeVersion: rowVersion(stores) })
      .from(products)
      .innerJoin(stores, ofItsStore);
    return rows
      .where(where)
      .orderBy(...order)
      .limit(placeholder('limit'))
      .prepare(name);
  });
}

interface PageQueries {
  rows: ReturnType<typeof summaryQuery>;
  /** The versions of the store and of the same rows as one text, which is far quicker to fetch than the rows. */
  versions: Prepared<{ joined: string }>;
}

function pageQueries(name: string, where: SQL | undefined, order = SHELF_ORDER): PageQueries {
  const versions = perDatabase((db) => {
    const inOrder = db
      .select({ version: rowVersion(products) })
      .from(products)
      .where(where)
      .orderBy(...order);
    // A limit that the planner can see makes it plan anew for each request, which takes longer than the query.
    const page = sql`array(${inOrder.getSQL()} limit (select ${placeholder('limit')}::int))`;
    return db
      .select({ joined: sql<string>`${rowVersion(stores)} || array_to_string(${page}, ',')` })
      .from(stores)
      .where(eq(stores.id, placeholder('storeId')))
      .prepare(`${name}_versions`);
  });
  return { rows: summaryQuery(name, where, order), versions };
}

const inStore = eq(products.storeId, placeholder('storeId'));
const inCategory = eq(products.categoryId, placeholder('categoryId'));
const isAfter = gt(products.position, placeholder('after'));

/** In every order a cursor is the position of the last product shown. */
function pagesWhere(name: string, where: SQL | undefined): Record<ProductSort | 'all' | 'filtered', PageQueries> {
  const sortedBy = (sort: ProductSort): PageQueries => {
    const key = { ...SORT_KEYS[sort], position: sql`${products.position}` };
    const last = new QueryBuilder({ casing: 'snake_case' })
      .select(key)
      .from(products)
      .where(and(inStore, eq(products.position, placeholder('after'))));
    const follows = sql`((${key.group}, ${key.amount}, ${key.position}) > ${last}) is not false`;
    return pageQueries(`${name}_by_${sort}`, and(where, passesFilters, follows), Object.values(key));
  };
  return {
    all: pageQueries(name, and(where, products.active, isAfter)),
    filtered: pageQueries(`${name}_filtered`, and(where, passesFilters, isAfter)),
    price: sortedBy('price'),
    unitPrice: sortedBy('unitPrice'),
  };
}

const storePages = pagesWhere('store_products', inStore);
// "is true" keeps the planner off the store's index, where it would walk every other category's products.
const categoryPages = pagesWhere('category_products', and(sql`(${inStore}) is true`, inCategory));
const positionCursor = z.int32();
/** Most shoppers open the same few pages. */
const keptPages = versionCache<Page<Product>>(200);

export async function listProducts(
  db: Db,
  storeId: string,
  { categoryId, cursor, limit, ...filters }: PageQuery & ProductFilters & { categoryId?: string },
): Promise<Page<Product>> {
  const after = readCursor(cursor, positionCursor) ?? 0;
  const queries = (categoryId ? categoryPages : storePages)[
    filters.sort ?? (filters.inStock || filters.label ? 'filtered' : 'all')
  ];
  const values = { storeId, categoryId, after, limit: limit + 1, ...filterValues(filters) };
  const { joined } = found((await queries.versions(db).execute(values))[0], 'store');
  return keptPages(db, `${limit} ${joined}`, async () => {
    const rows = await queries.rows(db).execute(values);
    const { items, nextCursor } = toPage(rows, limit, ({ position }) => position);
    return {
      version: `${limit} ${rows[0]?.storeVersion}${rows.map((row) => row.version).join()}`,
      value: { items: items.map(presentSummary), nextCursor },
    };
  });
}

const byIds = summaryQuery('products_by_ids', sql`${products.id} = any(${placeholder('ids')}::uuid[])`);

/** In the order asked for, with those that are no longer sold. Unknown ids are left out. */
export async function readProducts(db: Db, ids: string[]): Promise<Product[]> {
  if (ids.length === 0) return [];
  const rows = await byIds(db).execute({ ids, limit: ids.length });
  const byId = new Map(rows.map((row) => [row.id, presentSummary(row)]));
  return [...new Set(ids)].flatMap((id) => byId.get(id) ?? []);
}

const byGtins = summaryQuery('products_by_gtins', sql`${products.gtins} && ${placeholder('gtins')}::text[]`, [
  desc(products.active),
  desc(sql`${products.storeId} is not distinct from ${placeholder('storeId')}`),
  desc(gt(availableStock, 0)),
  sql`${stores.nameKey}, ${products.id}`,
]);

const storesToTry = new QueryBuilder({ casing: 'snake_case' })
  .select({ id: stores.id })
  .from(stores)
  .where(
    and(isNotNull(stores.catalogueLanguage), eq(stores.id, sql`coalesce(${placeholder('storeId')}, ${stores.id})`)),
  );
// Short SKUs are common, so a product with a maker's barcode is not taken for one from the scale.
const byItemNumber = summaryQuery(
  'products_by_item_number',
  and(
    sql`${products.storeId} = any(array${storesToTry})`,
    sql`${products.sku} = any(${placeholder('skus')}::text[])`,
    sql`(${products.soldByWeight} or coalesce(${products.gtins}[1], '02') like '02%')`,
  ),
  [desc(products.active), asc(stores.nameKey), asc(products.id)],
);

async function findByGtins(db: Db, gtins: string[], storeId: string | undefined): Promise<SummaryRow[]> {
  const values = { storeId: storeId ?? null, limit: PAGE_MAX_SIZE };
  const exact = await byGtins(db).execute({ ...values, gtins });
  const label = readScaleLabel(gtins[0]!);
  if (!label) return exact;
  const likeliestFirst = [
    exact,
    await byGtins(db).execute({ ...values, gtins: label.gtins.slice(0, 1) }),
    await byItemNumber(db).execute({ ...values, skus: label.skus }),
    await byGtins(db).execute({ ...values, gtins: label.gtins.slice(1) }),
  ].filter((rows) => rows.length > 0);
  return likeliestFirst.find((rows) => rows.some((row) => row.storeId === storeId)) ?? likeliestFirst[0] ?? [];
}

/** The products that a scanned or typed code stands for. One that is no longer sold counts only if no other does. */
export async function lookUpProducts(db: Db, code: string, storeId: string | undefined): Promise<Product[]> {
  const scanned = readScannedCode(code);
  if (scanned.kind === 'product') return readProducts(db, [scanned.productId]);
  if (scanned.kind === 'wrong_check_digit') throw new Refusal('barcode_check_digit', 'The check digit is wrong');
  if (scanned.kind !== 'barcode') throw new Refusal('code_unknown', 'This is neither a barcode nor a product link');

  const rows = await findByGtins(db, scanned.gtins, storeId);
  const candidates = rows.map(presentSummary).filter(({ active }) => active === rows[0]?.active);
  const preferred = candidates.filter((row) => row.storeId === storeId);
  return preferred.length > 0 ? preferred : candidates;
}

/** A few products in stock from one category, however large it is. */
function fewOnShelf(where: SQL | undefined, ...order: SQL[]): SQL {
  const ids = new QueryBuilder({ casing: 'snake_case' })
    .select({ id: products.id })
    .from(products)
    .where(and(inCategory, products.active, gt(availableStock, 0), where))
    .orderBy(...order)
    .limit(SIMILAR_MAX);
  return sql`array${ids}`;
}

const isSameKind = sql`${products.searchTerms} @@ ${placeholder('sameKind')}::tsquery`;
const shelfDistance = sql`abs(${products.position} - ${placeholder('position')})`;
const sizeGap = sql`abs(ln(nullif(${products.packMicros}, 0) / nullif(${placeholder('packMicros')}::float8, 0)))`;
const isNarrowCategory = notExists(
  new QueryBuilder({ casing: 'snake_case' })
    .select({ id: products.id })
    .from(products)
    .where(and(inCategory, products.active))
    .offset(NARROW_CATEGORY_MAX),
);
const alternatives = summaryQuery(
  'similar_products',
  sql`${products.id} = any(${fewOnShelf(isSameKind, sizeGap, shelfDistance)}
    || ${fewOnShelf(and(isNarrowCategory, gt(products.position, placeholder('position'))), asc(products.position))}
    || ${fewOnShelf(and(isNarrowCategory, lt(products.position, placeholder('position'))), desc(products.position))})`,
  [desc(isSameKind), sql`case when ${isSameKind} then ${sizeGap} end`, shelfDistance, asc(products.position)],
);

/** Products in stock from the same category: those that match `sameKind`, nearest in size first, then its neighbours. */
export async function listSimilar(
  db: Db,
  like: { categoryId: string; position: number; packMicros: number | null; sameKind: string },
): Promise<Product[]> {
  return (await alternatives(db).execute({ ...like, limit: SIMILAR_MAX })).map(presentSummary);
}
