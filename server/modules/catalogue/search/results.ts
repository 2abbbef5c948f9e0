// Reads a search's results beyond ranking: in order of price, past the ranked ones, and from the nearest store.
import { and, count, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { FoundProduct, ProductSort } from '../../../../core/contract/catalogue';
import { distanceMetres } from '../../../../core/rules/distance';
import { perDatabase, type Prepared } from '../../../db/prepared';
import type { Db } from '../../../db/types';
import { filterValues, isInStock, passesFilters, SORT_KEYS } from '../product-filters';
import { readProducts } from '../product-lists';
import { presentSummary, summaryColumns } from '../product-summary';
import { products, stores } from '../schema';
import { positionIn, remoteness } from '../stores';
import { resultKeyOf, type Scope, within } from './candidates';
import { shopperPosition } from './lexicon';
import type { Candidate } from './rank';

const EARTH_DIAMETER_KM = 12_742;

const { placeholder } = sql;

function valuesOf(scope: Scope): Record<string, unknown> {
  return { ...filterValues(scope), lat: scope.lat ?? null, lng: scope.lng ?? null, mergesTwins: !scope.storeId };
}

/** In a search of all stores, a product that several sell is one result. */
const resultKey = sql<string>`case when ${placeholder('mergesTwins')}::boolean
  then ${products.twinKey} else ${products.position}::text end`;

function distanceKm(db: Db): SQL<number | null> {
  const ofStore = db
    .select({ km: sql`${EARTH_DIAMETER_KM} * asin(sqrt(least(${remoteness(shopperPosition, stores)}, 1)))` })
    .from(stores)
    .where(eq(stores.id, products.storeId));
  return sql`case when ${shopperPosition.lat} is not null then ${ofStore} end`;
}

function sortedQuery(
  name: string,
  { group, amount }: (typeof SORT_KEYS)[ProductSort],
  { isNearestFirst = false } = {},
): Prepared<Result> {
  return perDatabase((db) => {
    // Hidden in a subquery, the words cannot tempt the planner to read the whole table.
    const matches = sql`${products.searchTerms} @@ (select ${placeholder('query')}::tsquery)`;
    const read = db
      .select({
        id: products.id,
        twinKey: products.twinKey,
        position: products.position,
        resultKey: resultKey.as('result_key'),
        inStock: isInStock.as('in_stock'),
        distanceKm: distanceKm(db).as('distance_km'),
        group: group.as('sort_group'),
        amount: amount.as('sort_amount'),
      })
      .from(products)
      .where(and(matches, passesFilters, sql`${resultKey} not in (select unnest(${placeholder('skipped')}::text[]))`))
      .as('read');
    const merged = db
      .selectDistinctOn([read.resultKey])
      .from(read)
      .orderBy(read.resultKey, desc(read.inStock), read.distanceKm, read.group, read.amount, read.position, read.id)
      .as('merged');
    const order = isNearestFirst ? [merged.distanceKm, merged.amount] : [merged.amount, merged.distanceKm];
    return db
      .select({ id: merged.id, twinKey: merged.twinKey })
      .from(merged)
      .orderBy(merged.group, ...order, merged.position, merged.twinKey)
      .limit(placeholder('limit'))
      .offset(placeholder('offset'))
      .prepare(name);
  });
}

const SORTED = {
  price: sortedQuery('matches_by_price', SORT_KEYS.price),
  unitPrice: sortedQuery('matches_by_unit_price', SORT_KEYS.unitPrice),
  length: sortedQuery(
    'matches_by_length',
    {
      group: sql`(not ${isInStock})::int`,
      amount: sql`${products.nameWordCount}`,
    },
    { isNearestFirst: true },
  ),
};

export type Result = Pick<Candidate, 'id' | 'twinKey'>;

/** A stretch of the matches that are not `skipped`: in the scope's sort, or else by stock, distance and length of name. */
export function listMatches(
  db: Db,
  query: string,
  scope: Scope,
  { skipped, ...stretch }: { skipped: Candidate[]; offset: number; limit: number },
): Promise<Result[]> {
  return SORTED[scope.sort ?? 'length'](db).execute({
    ...valuesOf(scope),
    ...stretch,
    query: within(scope.storeId, query),
    skipped: skipped.map((candidate) => resultKeyOf(candidate, scope)),
  });
}

const nearestTwins = perDatabase((db) => {
  const isAmongIds = sql`${products.id} = any(${placeholder('ids')}::uuid[])`;
  const inEachStore = db
    .selectDistinctOn([products.twinKey, products.storeId], {
      id: products.id,
      twinKey: products.twinKey,
      inStock: isInStock.as('in_stock'),
      distanceKm: distanceKm(db).as('distance_km'),
      wasFound: isAmongIds.as('was_found'),
    })
    .from(products)
    .where(and(sql`${products.twinKey} = any(${placeholder('twinKeys')}::text[])`, passesFilters))
    .orderBy(products.twinKey, products.storeId, desc(isInStock), desc(isAmongIds), products.position)
    .as('twin');
  const { id, twinKey, inStock } = inEachStore;
  const nearest = db
    .selectDistinctOn([twinKey], {
      id,
      storesWithStock: sql<number>`(${count()} filter (where ${inStock}) over (partition by ${twinKey}))::int`.as(
        'stores_with_stock',
      ),
    })
    .from(inEachStore)
    .orderBy(twinKey, desc(inStock), inEachStore.distanceKm, desc(inEachStore.wasFound), id)
    .as('nearest');
  return db
    .select({
      ...summaryColumns,
      twinKey: products.twinKey,
      lat: stores.lat,
      lng: stores.lng,
      storesWithStock: nearest.storesWithStock,
    })
    .from(nearest)
    .innerJoin(products, eq(products.id, nearest.id))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .prepare('nearest_twins');
});

/** Each result as the searched store sells it, or else the nearest store that has it in stock. */
export async function readResults(db: Db, results: Result[], scope: Scope): Promise<FoundProduct[]> {
  const wanted = { ids: results.map(({ id }) => id), twinKeys: results.map(({ twinKey }) => twinKey) };
  if (scope.storeId || results.length === 0) {
    const found = await readProducts(db, wanted.ids);
    return found.map((product) => Object.assign(product, { distanceKm: null, otherStoreCount: 0 }));
  }
  const from = positionIn(scope);
  const twins = await nearestTwins(db).execute({ ...valuesOf(scope), ...wanted });
  return [...new Set(wanted.twinKeys)]
    .flatMap((twinKey) => twins.find((twin) => twin.twinKey === twinKey) ?? [])
    .map((twin) =>
      Object.assign(presentSummary(twin), {
        distanceKm: from ? distanceMetres(from, twin) / 1000 : null,
        otherStoreCount: Math.max(0, twin.storesWithStock - 1),
      }),
    );
}
