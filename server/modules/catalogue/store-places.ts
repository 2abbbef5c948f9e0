import { sql } from 'drizzle-orm';
import type { Place } from '../../../core/contract/catalogue';
import type { Position } from '../../../core/rules/distance';
import { keyMatches } from '../../db/key-match';
import { stores } from './schema';
import type { Db } from '../../db/types';

type Match = Place & { key: string };

const placeColumns = { name: stores.city, country: stores.country, lat: stores.lat, lng: stores.lng };

/** The cities that have a store. Each takes the position of one of its stores. */
export function findStoreCities(db: Db, start: string, limit: number): Promise<Match[]> {
  return db
    .selectDistinctOn([stores.cityKey, stores.country], { ...placeColumns, key: stores.cityKey })
    .from(stores)
    .where(keyMatches(stores.cityKey, start))
    .orderBy(stores.cityKey, stores.country, stores.id)
    .limit(limit);
}

export function findStorePostcodes(db: Db, start: string, whole: string[], limit: number): Promise<Match[]> {
  const { postcodeKey, postcode, cityKey } = stores;
  return db
    .selectDistinctOn([postcodeKey, cityKey], { ...placeColumns, postcode, key: postcodeKey })
    .from(stores)
    .where(keyMatches(postcodeKey, start, whole))
    .orderBy(postcodeKey, cityKey, stores.id)
    .limit(limit);
}

/** The position of a store close to each place. The index measures on a flat map, which is true enough nearby. */
export function findStoresNextTo(db: Db, places: Position[]): Promise<Position[]> {
  const [lats, lngs] = [places.map(({ lat }) => lat), places.map(({ lng }) => lng)];
  const nearest = db
    .select({ lat: stores.lat, lng: stores.lng })
    .from(stores)
    .orderBy(sql`point(${stores.lng}, ${stores.lat}) <-> point(place.lng, place.lat)`)
    .limit(1)
    .as('nearest');
  return db
    .select({ lat: nearest.lat, lng: nearest.lng })
    .from(sql`unnest(${sql.param(lats)}::float8[], ${sql.param(lngs)}::float8[]) place (lat, lng)`)
    .crossJoinLateral(nearest);
}
