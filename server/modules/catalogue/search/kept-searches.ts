// Many shoppers search a store for the same few things. A page is sent again once the database has confirmed that
// neither the store nor a product that bears on the page has been written since. Saving products writes their store too.
import { and, eq, sql } from 'drizzle-orm';
import { LruMap } from 'toad-cache';
import type { SearchPage } from '../../../../core/contract/catalogue';
import { perDatabase } from '../../../db/prepared';
import type { Db } from '../../../db/types';
import { rowVersion } from '../../../db/version-cache';
import { products, stores } from '../schema';
import type { Candidate } from './rank';

/** A product that was not ranked may earn a place by coming back into stock, which the check cannot see. */
const LIFETIME_MS = 10_000;

interface KeptSearch {
  page: SearchPage;
  checked: { storeId: string; positions: string };
  version: string;
}

const keptSearches = perDatabase(() => new LruMap<KeptSearch>(300, LIFETIME_MS));

const currentVersion = perDatabase((db) => {
  const storeId = sql.placeholder('storeId');
  const isChecked = sql`${products.position} = any(string_to_array(${sql.placeholder('positions')}, ',')::int[])`;
  const writers = db
    .select({ writtenBy: sql`${products}.xmin` })
    .from(products)
    .where(and(eq(products.storeId, storeId), isChecked))
    .orderBy(products.position);
  return db
    .select({ version: sql<string>`${rowVersion(stores)} || ' ' || array_to_string(array${writers}, ',')` })
    .from(stores)
    .where(eq(stores.id, storeId))
    .prepare('kept_search_version');
});

export async function findKeptSearch(db: Db, key: string): Promise<SearchPage | undefined> {
  const kept = keptSearches(db).get(key);
  if (!kept) return undefined;
  const [current] = await currentVersion(db).execute(kept.checked);
  return current?.version === kept.version ? kept.page : undefined;
}

/** The page is shared between requests from here on, so it is frozen. */
export function keepSearch(
  db: Db,
  key: string,
  page: SearchPage,
  {
    storeId,
    storeVersion,
    ranked,
    pageEnd,
  }: { storeId: string; storeVersion: string; ranked: Candidate[]; pageEnd: number },
): void {
  // A product after the page can only move up by coming back into stock.
  const inOrder = ranked.filter(({ inStock }, at) => at < pageEnd || !inStock).sort((a, b) => a.position - b.position);
  keptSearches(db).set(key, {
    page: Object.freeze(page),
    checked: { storeId, positions: inOrder.map(({ position }) => position).join() },
    version: `${storeVersion} ${inOrder.map(({ writtenBy }) => writtenBy).join()}`,
  });
}
