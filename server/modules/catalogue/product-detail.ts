import DataLoader from 'dataloader';
import { and, desc, eq, getTableColumns, lte, max, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Product, ProductDetail } from '../../../core/contract/catalogue';
import { distanceMetres, type Position } from '../../../core/rules/distance';
import { formatCents } from '../../../core/rules/money';
import { DAY_MS } from '../../../core/rules/wall-clock';
import { perDatabase } from '../../db/prepared';
import { priceChanges, products, stores } from './schema';
import type { Db } from '../../db/types';
import { rowVersion } from '../../db/version-cache';
import { found } from '../../refusal';
import { factsOf, presentProduct } from './product-summary';
import { listSimilar } from './product-lists';
import { sameKindQuery } from './search/entry';
import { presentStore, remoteness, storeAtVersion } from './stores';

type Offer = Position & { productId: string; storeId: string; storeName: string; priceCents: number; stock: number };

const HISTORY_DAYS = 90;
const HISTORY_MAX_CHANGES = 400;
const NEARBY_METRES = 50_000;
const OTHER_STORES_CONSIDERED = 20;
const OTHER_STORES_SHOWN = 5;

interface Question extends Partial<Position> {
  id: string;
  /** Where the price history starts. */
  since: string;
}

// The subqueries hide the number of questions from the planner, so that one plan serves every batch.
const questions = sql`unnest((select ${sql.placeholder('ids')}::uuid[]), (select ${sql.placeholder('sinces')}::timestamptz[]),
  (select ${sql.placeholder('lats')}::float8[]), (select ${sql.placeholder('lngs')}::float8[]))
  with ordinality as asked(id, since, lat, lng, number)`;

function recentPrices(db: Db): SQL<{ priceCents: number; at: string }[]> {
  const ofProduct = eq(priceChanges.productId, products.id);
  const inForceAtStart = db
    .select({ serial: max(priceChanges.serial) })
    .from(priceChanges)
    .where(and(ofProduct, lte(priceChanges.at, sql`asked.since`)));
  const newestFirst = db
    .select({ change: sql`json_build_object('priceCents', ${priceChanges.priceCents}, 'at', ${priceChanges.at})` })
    .from(priceChanges)
    .where(and(ofProduct, sql`${priceChanges.serial} >= coalesce(${inForceAtStart}, 0)`))
    .orderBy(desc(priceChanges.serial))
    .limit(HISTORY_MAX_CHANGES);
  return sql`array_to_json(array${newestFirst})`;
}

function nearestOffers(db: Db): SQL<Offer[]> {
  const twin = alias(products, 'twin');
  const branch = alias(stores, 'branch');
  const offer = sql`json_build_object('productId', ${twin.id}, 'storeId', ${branch.id}, 'storeName', ${branch.name},
    'lat', ${branch.lat}, 'lng', ${branch.lng}, 'priceCents', ${twin.priceCents}, 'stock', greatest(${twin.stock} - ${twin.held}, 0))`;
  const origin = {
    lat: sql`coalesce(asked.lat, ${stores.lat})`,
    lng: sql`coalesce(asked.lng, ${stores.lng})`,
  };
  const nearestFirst = db
    .select({ offer })
    .from(twin)
    .innerJoin(branch, eq(branch.id, twin.storeId))
    .where(and(sql`${twin.gtins} && ${products.gtins}`, ne(twin.storeId, products.storeId), twin.active))
    .orderBy(remoteness(origin, branch), twin.id)
    .limit(OTHER_STORES_CONSIDERED);
  return sql`case when ${products.gtins} = '{}' then '[]' else array_to_json(array${nearestFirst}) end`;
}

const { searchTerms, sku, gtins, otherBarcodes, nameWordCount, ...shownColumns } = getTableColumns(products);

const productPage = perDatabase((db) =>
  db
    .select({
      number: sql<number>`asked.number::int`,
      product: shownColumns,
      storeVersion: rowVersion(stores),
      prices: recentPrices(db),
      offers: nearestOffers(db),
    })
    .from(questions)
    .innerJoin(products, eq(products.id, sql`asked.id`))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .prepare('product_page'),
);

type ProductPageRow = Awaited<ReturnType<ReturnType<typeof productPage>['execute']>>[number];

/** Requests that arrive together share one trip to the database. Nothing is kept, so nothing can be stale. */
const productPageLoader = perDatabase((db) => {
  async function load(batch: readonly Question[]): Promise<(ProductPageRow | undefined)[]> {
    const rows = await productPage(db).execute({
      ids: batch.map(({ id }) => id),
      sinces: batch.map(({ since }) => since),
      lats: batch.map(({ lat }) => lat),
      lngs: batch.map(({ lng }) => lng),
    });
    return batch.map((_question, index) => rows.find(({ number }) => number === index + 1));
  }
  return new DataLoader(load, { cache: false, maxBatchSize: 20, batchScheduleFn: setImmediate });
});

function presentOffers(offers: Offer[], from: Position): ProductDetail['otherStores'] {
  return offers
    .map((offer) => ({
      costPrice: formatCents(offer.priceCents),
      distanceKm: distanceMetres(from, offer) / 1000,
      ...offer,
    }))
    .filter(({ distanceKm }) => distanceKm <= NEARBY_METRES / 1000)
    .sort((a, b) => Number(b.stock > 0) - Number(a.stock > 0))
    .slice(0, OTHER_STORES_SHOWN);
}

/** One query, and a second for alternatives when the product cannot be bought. */
export async function readProductDetail(
  db: Db,
  id: string,
  now: Date,
  { lat, lng }: Partial<Position> = {},
): Promise<ProductDetail> {
  const since = new Date(now.getTime() - HISTORY_DAYS * DAY_MS).toISOString();
  const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const row = await productPageLoader(db).load({ id, since, ...near });
  const { product, storeVersion, prices, offers } = found(row, 'product');
  const store = await storeAtVersion(db, product.storeId, storeVersion);
  const changes = product.firstPriceSince ? [{ priceCents: product.priceCents, at: product.firstPriceSince }] : prices;
  const priceHistory = changes
    .map(({ priceCents, at }) => ({ costPrice: formatCents(priceCents), at: new Date(at).toISOString() }))
    .reverse();
  const canBeBought = product.active && product.stock > product.held;
  return {
    store: presentStore(store, now),
    priceSetAt: found(priceHistory.at(-1), 'price').at,
    priceHistory,
    otherStores: presentOffers(offers, near ?? store),
    similar: canBeBought
      ? []
      : await listSimilar(db, { ...product, sameKind: sameKindQuery(product.name, store.catalogueLanguage) }),
    ...presentProduct(product, store.name),
    ...factsOf(product),
  };
}

export async function listSimilarTo(db: Db, id: string): Promise<Product[]> {
  const { name, categoryId, position, packMicros } = products;
  const [row] = await db
    .select({ name, categoryId, position, packMicros, language: stores.catalogueLanguage })
    .from(products)
    .innerJoin(stores, eq(stores.id, products.storeId))
    .where(eq(products.id, id));
  const product = found(row, 'product');
  const similar = await listSimilar(db, { ...product, sameKind: sameKindQuery(product.name, product.language) });
  return similar.filter((other) => other.id !== id);
}
