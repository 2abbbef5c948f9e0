import type { Place } from '../../../core/contract/catalogue';
import { upsertRows } from '../../db/bulk';
import { keyMatches } from '../../db/key-match';
import { postcodes } from './schema';
import type { Db } from '../../db/types';
import { placeKey } from '../../text/fold-text';

export type PostcodePlace = Required<Omit<Place, 'small'>>;

/** A postcode that is sent again with the same country and place name is updated. Gives the number saved. */
export async function savePostcodes(db: Db, items: PostcodePlace[]): Promise<number> {
  const rows = items.map((item) => ({ ...item, key: placeKey(item.postcode) }));
  const distinct = new Map(rows.map((row) => [[row.key, row.country, row.name].join('\n'), row]));
  // In one order, so that two imports of the same file cannot deadlock.
  const ordered = [...distinct].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, row]) => row);
  await db.execute(upsertRows(postcodes, { key: [postcodes.key, postcodes.country, postcodes.name] }, ordered));
  return ordered.length;
}

export function findPostcodes(
  db: Db,
  start: string,
  whole: string[],
  limit: number,
): Promise<(Place & { key: string })[]> {
  return db
    .select()
    .from(postcodes)
    .where(keyMatches(postcodes.key, start, whole))
    .orderBy(postcodes.key, postcodes.country, postcodes.name)
    .limit(limit);
}
