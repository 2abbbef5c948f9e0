import { and, desc, eq, getTableColumns, lte, max, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ProductDetail } from '../../../core/contract/catalogue';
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

function recentPrices(db: Db): SQL<{ priceCents: number; at: string }[]> {
  const ofProduct = eq(priceChanges.productId, products.id);
  const inForceAtStart = db
    .select({ serial: max(priceChanges.serial) })
    .from(priceChanges)
    .where(and(ofProduct, lte(priceChanges.at, sql`${sql.placeholder('since')}`)));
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
    lat: sql`coalesce(${sql.placeholder('lat')}, ${stores.lat})`,
    lng: sql`coalesce(${sql.placeholder('lng')}, ${stores.lng})`,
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
      product: shownColumns,
      storeVersion: rowVersion(stores),
      prices: recentPrices(db),
      offers: nearestOffers(db),
    })
    .from(products)
    .innerJoin(stores, eq(stores.id, products.storeId))
    .where(eq(products.id, sql.placeholder('id')))
    .prepare('product_page'),
);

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
  const [row] = await productPage(db).execute({ id, since, lat: null, lng: null, ...near });
  const { product, storeVersion, prices, offers } = found(row, 'product');
  const store = await storeAtVersion(db, product.storeId, storeVersion);
  const priceHistory = prices
    .map(({ priceCents, at }) => ({ costPrice: formatCents(priceCents), at: new Date(at).toISOString() }))
    .reverse();
  const canBeBought = product.active && product.stock > 0;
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
