import { eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { NIL } from 'uuid';
import { z } from 'zod';
import type { Store } from '../../../core/contract/catalogue';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { DeliveryTerms } from '../../../core/rules/delivery';
import { distanceMetres, type Position } from '../../../core/rules/distance';
import { formatCents } from '../../../core/rules/money';
import { openingAt } from '../../../core/rules/opening-hours';
import { readCursor, toPage } from '../../db/paging';
import { perDatabase } from '../../db/prepared';
import { stores } from './schema';
import type { Db } from '../../db/types';
import { rowVersion, versionCache } from '../../db/version-cache';
import { found, invalid } from '../../refusal';

type StoreRow = typeof stores.$inferSelect;
export type StoreRecord = StoreRow & DeliveryTerms & Pick<Store, 'unpaidLimit' | 'orderLimit'>;

const { placeholder } = sql;

export function toStoreRecord(row: StoreRow): StoreRecord {
  return {
    baseFee: formatCents(row.baseFeeCents),
    perKmFee: formatCents(row.perKmFeeCents),
    unpaidLimit: formatCents(row.unpaidLimitCents),
    orderLimit: formatCents(row.orderLimitCents),
    ...row,
  };
}

export function presentStore(store: StoreRecord, now: Date, from?: Position): Store {
  const { openNow, closesAt, opensAt } = openingAt(store, now);
  return {
    openNow,
    closesAt: closesAt?.toISOString() ?? null,
    opensAt: opensAt?.toISOString() ?? null,
    distanceKm: from ? distanceMetres(from, store) / 1000 : null,
    ...store,
  };
}

const storeById = perDatabase((db) =>
  db
    .select({ store: stores, version: rowVersion(stores) })
    .from(stores)
    .where(eq(stores.id, placeholder('id')))
    .prepare('store_by_id'),
);

export async function findStore(db: Db, id: string): Promise<StoreRecord | undefined> {
  const [row] = await storeById(db).execute({ id });
  return row && toStoreRecord(row.store);
}

const keptStores = versionCache<StoreRecord>(1000);

/** For a query that has just selected `rowVersion(stores)`. It needs no query of its own while the store is unchanged. */
export function storeAtVersion(db: Db, id: string, currentVersion: string): Promise<StoreRecord> {
  return keptStores(db, currentVersion, async () => {
    const { store, version } = found((await storeById(db).execute({ id }))[0], 'store');
    return { version, value: toStoreRecord(store) };
  });
}

/** Those that exist, by name. */
export async function findStores(db: Db, ids: string[]): Promise<StoreRecord[]> {
  const rows = await db.select().from(stores).where(inArray(stores.id, ids)).orderBy(stores.nameKey);
  return rows.map(toStoreRecord);
}

/** Grows with the distance between two positions. It only sorts; distances that people see come from `core`. */
export function remoteness(from: Record<keyof Position, SQLWrapper>, to: Record<keyof Position, SQLWrapper>): SQL {
  return sql`sin(radians(${to.lat} - ${from.lat}) / 2) ^ 2
    + cos(radians(${from.lat})) * cos(radians(${to.lat})) * sin(radians(${to.lng} - ${from.lng}) / 2) ^ 2`;
}

const afterId = sql`${placeholder('after')}::uuid`;
const storesByName = perDatabase((db) => {
  const afterName = db.select({ nameKey: stores.nameKey }).from(stores).where(eq(stores.id, afterId));
  return db
    .select()
    .from(stores)
    .where(sql`(${stores.nameKey}, ${stores.id}) > (coalesce(${afterName}, ''), ${afterId})`)
    .orderBy(stores.nameKey, stores.id)
    .limit(placeholder('limit'))
    .prepare('stores_by_name');
});

/**
 * The index finds the nearest stores on a flat map, which is only roughly right. The furthest of those gives a distance
 * within which all the truly nearest stores lie, so only that band of latitudes is sorted by true distance.
 */
const storesByDistance = perDatabase((db) => {
  const from = { lat: sql`${placeholder('lat')}::float8`, lng: sql`${placeholder('lng')}::float8` };
  const distance = remoteness(from, stores);
  const onFlatMap = db
    .select({ distance: distance.as('distance') })
    .from(stores)
    .orderBy(sql`point(lng, lat) <-> point(${from.lng}, ${from.lat})`)
    .limit(placeholder('wanted'));
  const band = sql`select box(point(-180, ${from.lat} - reach), point(180, ${from.lat} + reach))
    from (select degrees(2 * asin(sqrt(least(max(distance), 1)))) + 0.00001 as reach from ${onFlatMap} flat) furthest`;
  return db
    .select()
    .from(stores)
    .where(sql`point(lng, lat) <@ (${band})`)
    .orderBy(distance, stores.id)
    .limit(placeholder('limit'))
    .offset(placeholder('offset'))
    .prepare('stores_by_distance');
});
const idCursor = z.uuid();
const offsetCursor = z.int32().min(0);

export function positionIn({ lat, lng }: Partial<Position>): Position | undefined {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat === lng) return undefined;
  throw invalid(lat === undefined ? { lat: 'required' } : { lng: 'required' });
}

async function pageByName(db: Db, { cursor, limit }: PageQuery): Promise<Page<StoreRow>> {
  const rows = await storesByName(db).execute({ after: readCursor(cursor, idCursor) ?? NIL, limit: limit + 1 });
  return toPage(rows, limit, ({ id }) => id);
}

async function pageByDistance(db: Db, { cursor, limit }: PageQuery, from: Position): Promise<Page<StoreRow>> {
  const offset = readCursor(cursor, offsetCursor) ?? 0;
  const rows = await storesByDistance(db).execute({ offset, limit: limit + 1, wanted: offset + limit + 1, ...from });
  return toPage(rows, limit, () => offset + limit);
}

export async function listStores(db: Db, query: PageQuery & Partial<Position>, now: Date): Promise<Page<Store>> {
  const from = positionIn(query);
  const { items, nextCursor } = await (from ? pageByDistance(db, query, from) : pageByName(db, query));
  return { items: items.map((row) => presentStore(toStoreRecord(row), now, from)), nextCursor };
}
