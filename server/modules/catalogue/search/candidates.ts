// Reads the few matches that are worth ranking.
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { ProductFilters } from '../../../../core/contract/catalogue';
import type { Position } from '../../../../core/rules/distance';
import { perDatabase, type Prepared } from '../../../db/prepared';
import { rowVersion } from '../../../db/version-cache';
import type { Db } from '../../../db/types';
import { filterValues, isInStock, passesFilters } from '../product-filters';
import { products, stores } from '../schema';
import { storeTerm } from './entry';
import type { Catalogues } from './lexicon';
import type { Candidate } from './rank';

/** Of each tier's matches this many are read, and of those the shortest names are ranked. */
const READ_MAX = 500;
export const RANKED_MAX = 120;

export type Scope = ProductFilters & Partial<Position> & { storeId?: string };

const { placeholder } = sql;

export function within(storeId: string | undefined, query: string): string {
  return storeId ? `${query}&${storeTerm(storeId)}` : query;
}

/** In a search of all stores, a product that several sell is one result. */
export function resultKeyOf({ twinKey, position }: Candidate, { storeId }: Scope): string {
  return storeId ? String(position) : twinKey;
}

/** Looks for candidates `where`, for each row of `source` in turn until there are enough. Later rows then cost nothing. */
function candidateQuery(
  name: string,
  source: SQL,
  where: SQL,
  { mergesTwins = false } = {},
): Prepared<{ lines: string | null; mostRead: number | null; storeVersion: string | null }> {
  return perDatabase((db) => {
    const read = db
      .select({
        id: products.id,
        storeId: products.storeId,
        twinKey: products.twinKey,
        outline: products.searchOutline,
        writtenBy: sql`${products}.xmin`.as('written_by'),
        wordCount: products.nameWordCount,
        position: products.position,
        inStock: isInStock.as('in_stock'),
        storeRank: sql`array_position(${placeholder('nearestIds')}::uuid[], ${products.storeId})`.as('store_rank'),
      })
      .from(products)
      .where(and(where, passesFilters))
      .limit(READ_MAX)
      .as('read');
    const { id, storeId, twinKey, outline, position, inStock, storeRank, writtenBy } = read;
    const readCount = (mergesTwins ? sql`count(*) over ()` : sql`0`).as('read_count');
    const columns = { id, storeId, twinKey, outline, position, inStock, storeRank, writtenBy, readCount };
    const rows = (mergesTwins ? db.selectDistinctOn([read.wordCount, twinKey], columns) : db.select(columns))
      .from(read)
      .orderBy(read.wordCount, read.twinKey, desc(read.inStock), read.storeRank, read.position)
      .limit(RANKED_MAX)
      .as('shortest');
    const ofStore = db.select({ language: stores.catalogueLanguage }).from(stores).where(eq(stores.id, rows.storeId));
    const language = sql`coalesce(${placeholder('onlyLanguage')}::text, ${ofStore}, '')`;
    // One text is read many times more quickly than a thousand separate values.
    const line = sql`concat_ws(';', ${rows.id}, ${rows.twinKey}, ${rows.position}, ${rows.inStock}, ${language},
      coalesce(${rows.storeRank}, 0), ${rows.writtenBy}, ${rows.outline})`;
    const found = db
      .select({ line: line.as('line'), readCount: rows.readCount })
      .from(source)
      .crossJoinLateral(rows)
      .limit(placeholder('limit'))
      .as('found');
    return db
      .select({
        lines: sql<string | null>`string_agg(${found.line}, chr(10))`,
        mostRead: sql<number | null>`max(${found.readCount})::int`,
        storeVersion: sql<string | null>`${db
          .select({ version: rowVersion(stores) })
          .from(stores)
          .where(eq(stores.id, placeholder('storeId')))}`,
      })
      .from(found)
      .prepare(name);
  });
}

// Hidden in a subquery, the words cannot tempt the planner to read the whole table.
const eachTier = sql`unnest((select ${placeholder('tiers')}::tsquery[])) tier`;
const isInTier = sql`${products.searchTerms} @@ tier`;
const inOneStore = candidateQuery('candidates_in_store', eachTier, isInTier);
const inAllStores = candidateQuery('candidates_in_all_stores', eachTier, isInTier, { mergesTwins: true });
const byIds = candidateQuery(
  'candidates_by_ids',
  sql`unnest(${placeholder('ids')}::uuid[]) wanted`,
  sql`${products.id} = wanted`,
);

interface Found {
  candidates: Candidate[];
  /** More products may match. */
  isPartial: boolean;
}

async function run(
  db: Db,
  query: typeof byIds,
  values: object,
  scope: Scope,
  { languages, nearestStores }: Catalogues,
): Promise<Found> {
  const [found] = await query(db).execute({
    ...values,
    ...filterValues(scope),
    storeId: scope.storeId ?? null,
    nearestIds: nearestStores.map(({ id }) => id),
    onlyLanguage: languages.length === 1 ? languages[0] : null,
  });
  const candidates = (found?.lines?.split('\n') ?? []).map((line) => {
    const [id = '', twinKey = '', position, inStock, language = '', storeRank, writtenBy, outline = ''] =
      line.split(';');
    // A store that is not among the nearest counts as the last of them.
    const distanceKm = nearestStores.at(Number(storeRank) - 1)?.distanceKm ?? null;
    const version = found?.storeVersion ? `${id}${writtenBy}${found.storeVersion}` : undefined;
    return {
      id,
      version,
      twinKey,
      position: Number(position),
      inStock: inStock === 't',
      language,
      distanceKm,
      outline,
    };
  });
  return { candidates, isPartial: candidates.length === RANKED_MAX || found?.mostRead === READ_MAX };
}

/** Up to `RANKED_MAX` products, from the first tier on. A product may come from more than one. */
export async function findCandidates(db: Db, tiers: string[], scope: Scope, catalogues: Catalogues): Promise<Found> {
  const inStore = (storeId: string, queries: string[]): Promise<Found> =>
    run(
      db,
      inOneStore,
      { tiers: queries.map((query) => within(storeId, query)), limit: RANKED_MAX },
      scope,
      catalogues,
    );
  if (scope.storeId) return inStore(scope.storeId, tiers);

  const found = await run(db, inAllStores, { tiers, limit: RANKED_MAX }, scope, catalogues);
  const [nearest] = catalogues.nearestStores;
  // Among many stores' matches, those of the shopper's own may not have been read.
  if (nearest && found.isPartial && !found.candidates.some(({ distanceKm }) => distanceKm === nearest.distanceKm)) {
    found.candidates.unshift(...(await inStore(nearest.id, tiers.slice(0, 1))).candidates);
  }
  return found;
}

/** In the order of `ids`, without those that the scope's filters leave out. */
export async function readCandidates(db: Db, ids: string[], scope: Scope): Promise<Candidate[]> {
  if (ids.length === 0) return [];
  return (await run(db, byIds, { ids, limit: ids.length }, scope, { languages: [], nearestStores: [] })).candidates;
}
