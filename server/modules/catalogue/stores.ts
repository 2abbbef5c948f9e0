import { eq, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Store } from '../../../core/contract/catalogue';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { DeliveryTerms } from '../../../core/rules/delivery';
import { distanceMetres, type Position } from '../../../core/rules/distance';
import { formatCents } from '../../../core/rules/money';
import { openingAt } from '../../../core/rules/opening-hours';
import { packed } from '../../db/packed';
import { readCursor, toPage } from '../../db/paging';
import { perDatabase, type Prepared } from '../../db/prepared';
import { stores } from '../../db/schema/catalogue';
import type { Db } from '../../db/types';
import { invalid } from '../../refusal';

type StoreRow = typeof stores.$inferSelect;
export type StoreRecord = StoreRow & DeliveryTerms;

const { placeholder } = sql;

export const packedStore = packed(getTableColumns(stores));

export function toStoreRecord(row: StoreRow): StoreRecord {
  return { baseFee: formatCents(row.baseFeeCents), perKmFee: formatCents(row.perKmFeeCents), ...row };
}

export function presentStore(store: StoreRecord, now: Date, from?: Position): Store {
  const { openNow, closesAt, opensAt } = openingAt(store.openHours, store.timeZone, now);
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
    .select({ store: packedStore })
    .from(stores)
    .where(eq(stores.id, placeholder('id')))
    .prepare('store_by_id'),
);

export async function findStore(db: Db, id: string): Promise<StoreRecord | undefined> {
  const [row] = await storeById(db).execute({ id });
  return row && toStoreRecord(row.store);
}

/** Grows with the distance between two positions. It only sorts; distances that people see come from `core`. */
export function remoteness(from: Record<keyof Position, SQLWrapper>, to: Record<keyof Position, SQLWrapper>): SQL {
  return sql`sin(radians(${to.lat} - ${from.lat}) / 2) ^ 2
    + cos(radians(${from.lat})) * cos(radians(${to.lat})) * sin(radians(${to.lng} - ${from.lng}) / 2) ^ 2`;
}

function storePage(name: string, order: SQLWrapper): Prepared<StoreRow> {
  return perDatabase((db) =>
    db
      .select()
      .from(stores)
      .orderBy(sql`${order}`, stores.id)
      .limit(placeholder('limit'))
      .offset(placeholder('offset'))
      .prepare(name),
  );
}

const storesByName = storePage('stores_by_name', stores.nameKey);
const storesByDistance = storePage(
  'stores_by_distance',
  remoteness({ lat: placeholder('lat'), lng: placeholder('lng') }, stores),
);
const offsetCursor = z.int32().min(0);

function positionIn({ lat, lng }: Partial<Position>): Position | undefined {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat === lng) return undefined;
  throw invalid(lat === undefined ? { lat: 'required' } : { lng: 'required' });
}

export async function listStores(db: Db, query: PageQuery & Partial<Position>, now: Date): Promise<Page<Store>> {
  const from = positionIn(query);
  const offset = readCursor(query.cursor, offsetCursor) ?? 0;
  const rows = await (from ? storesByDistance : storesByName)(db).execute({ offset, limit: query.limit + 1, ...from });
  const { items, nextCursor } = toPage(rows, query.limit, () => offset + query.limit);
  return { items: items.map((row) => presentStore(toStoreRecord(row), now, from)), nextCursor };
}
