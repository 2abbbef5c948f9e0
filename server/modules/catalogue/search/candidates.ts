// Reads the few matches that are worth ranking.
import { LruMap } from 'toad-cache';
import type { ProductFilters } from '../../../../core/contract/catalogue';
import type { Position } from '../../../../core/rules/distance';
import { perDatabase } from '../../../db/prepared';
import type { Db } from '../../../db/types';
import { filterValues } from '../product-filters';
import { byIds, inAllStores, inOneStore } from './candidate-queries';
import type { Catalogues } from './lexicon';
import type { Candidate } from './rank';
import { anyOf, bandsUpTo, storeTerm } from './terms';

/** Two letters that are no word say too little for a long ranking to help, and every typed search begins with them. */
export const RANKED_MAX = { usual: 120, forTwoLetters: 50 };
/** A tier with this many matches for each place to fill is crowded. */
const READ_PER_PLACE = 3;
/** So many of the nearest store's products are ranked, however many better names other stores have. */
const RANKED_OF_NEAREST = 24;
/** Where so many stores have enough matches between them, those of stores further away follow unranked. */
const NEIGHBOURHOOD = { stores: 10, enoughMatches: 30 };

export type Scope = ProductFilters & Partial<Position> & { storeId?: string };

export function within(storeId: string | undefined, query: string): string {
  return storeId ? `${query}&${storeTerm(storeId)}` : query;
}

/** In a search of all stores, a product that several sell is one result. */
export function resultKeyOf({ twinKey, position }: Candidate, { storeId }: Scope): string {
  return storeId ? String(position) : twinKey;
}

interface Found {
  /** A line for each candidate. */
  lines: string[];
  /** Null in a search of all stores. */
  storeVersion: string | null;
  /** More products may match. */
  isPartial: boolean;
}

const linesOf = (text: string | null): string[] => text?.split('\n') ?? [];

function candidatesIn(lines: string[], { nearestStores }: Catalogues): Candidate[] {
  return lines.map((line) => {
    const [, , position, id = '', twinKey = '', inStock, language = '', storeRank, writtenBy = '', outline = ''] =
      line.split(';');
    return {
      id,
      writtenBy,
      twinKey,
      position: Number(position),
      inStock: inStock === 't',
      language,
      // A store that is not among the nearest counts as the last of them.
      distanceKm: nearestStores.at(Number(storeRank) - 1)?.distanceKm ?? null,
      outline,
    };
  });
}

function valuesOf(scope: Scope, { languages, nearestStores }: Catalogues): Record<string, unknown> {
  return {
    ...filterValues(scope),
    readMax: null,
    storeId: scope.storeId ?? null,
    nearestIds: nearestStores.map(({ id }) => id),
    onlyLanguage: languages.length === 1 ? languages[0] : null,
  };
}

/** For searches that met a crowd, the narrower tiers that were enough. Common words are searched again and again. */
const narrowedTiers = perDatabase(() => new LruMap<string[]>(2_000));

/** Up to `limit` products, from the first tier on. They are the same as if every match had been read. */
async function readTiers(db: Db, tiers: string[], limit: number, scope: Scope, catalogues: Catalogues): Promise<Found> {
  const query = (scope.storeId ? inOneStore : inAllStores)(db);
  const values = valuesOf(scope, catalogues);
  const inScope = tiers.map((tier) => within(scope.storeId, tier));
  const key = `${limit} ${inScope.join()}`;
  const narrowed = narrowedTiers(db).get(key);
  if (narrowed) {
    // They hold the first products of the whole tiers, so they are right for as long as they fill the list.
    const [found] = await query.execute({ ...values, limit, tiers: narrowed });
    const lines = linesOf(found!.lines);
    if (lines.length === limit) return { lines, storeVersion: found!.storeVersion, isPartial: true };
  }

  const [first] = await query.execute({ ...values, limit, tiers: inScope, readMax: limit * READ_PER_PLACE });
  const { crowdedTier, storeVersion } = first!;
  const read = linesOf(first!.lines);
  if (crowdedTier === null) return { lines: read, storeVersion, isPartial: read.length === limit };

  // Only a sample of the crowded tier was read. If that filled the list, the best lie in the bands up to its last line.
  const [lastTier, wordCount, position] = read.at(-1)!.split(';', 3).map(Number);
  const bands = read.length === limit && lastTier === crowdedTier ? `&${bandsUpTo(wordCount!, position!)}` : '';
  const lines = read.filter((line) => parseInt(line) < crowdedTier);
  const [best] = await query.execute({
    ...values,
    limit: limit - lines.length,
    tiers: [inScope[crowdedTier - 1] + bands],
  });
  lines.push(...linesOf(best!.lines));
  if (bands) narrowedTiers(db).set(key, [...inScope.slice(0, crowdedTier - 1), inScope[crowdedTier - 1] + bands]);

  // A crowd may be a few products in many stores, which leave room for more.
  const room = limit - lines.length;
  if (room > 0) lines.push(...(await readTiers(db, tiers.slice(crowdedTier), room, scope, catalogues)).lines);
  return { lines, storeVersion, isPartial: lines.length === limit };
}

async function readNeighbourhood(
  db: Db,
  tiers: string[],
  limit: number,
  scope: Scope,
  catalogues: Catalogues,
): Promise<Found | null> {
  const { nearestStores } = catalogues;
  if (nearestStores.length <= NEIGHBOURHOOD.stores) return null;
  const isNear = anyOf(nearestStores.slice(0, NEIGHBOURHOOD.stores).map(({ id }) => storeTerm(id)));
  const nearTiers = tiers.map((tier) => `${tier}&${isNear}`);
  const found = await readTiers(db, nearTiers, limit, scope, catalogues);
  return found.lines.length >= NEIGHBOURHOOD.enoughMatches ? { ...found, isPartial: true } : null;
}

/** A product may come from more than one tier. */
export async function findCandidates(
  db: Db,
  tiers: string[],
  limit: number,
  scope: Scope,
  catalogues: Catalogues,
): Promise<Omit<Found, 'lines'> & { candidates: Candidate[] }> {
  const { lines, storeVersion, isPartial } =
    (await readNeighbourhood(db, tiers, limit, scope, catalogues)) ??
    (await readTiers(db, tiers, limit, scope, catalogues));
  const candidates = candidatesIn(lines, catalogues);
  const [nearest] = catalogues.nearestStores;
  const ofNearest = candidates.filter(({ distanceKm }) => distanceKm === nearest?.distanceKm);
  if (nearest && isPartial && ofNearest.length < RANKED_OF_NEAREST) {
    const near = await readTiers(db, tiers, RANKED_OF_NEAREST, { ...scope, storeId: nearest.id }, catalogues);
    candidates.unshift(...candidatesIn(near.lines, catalogues));
  }
  return { candidates, storeVersion, isPartial };
}

/** In the order of `ids`, without those that the scope's filters leave out. */
export async function readCandidates(db: Db, ids: string[], scope: Scope): Promise<Candidate[]> {
  if (ids.length === 0) return [];
  const catalogues = { languages: [], nearestStores: [] };
  const [found] = await byIds(db).execute({ ...valuesOf(scope, catalogues), ids, limit: ids.length });
  return candidatesIn(linesOf(found!.lines), catalogues);
}
