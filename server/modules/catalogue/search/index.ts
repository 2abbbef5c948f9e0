import { z } from 'zod';
import type { Product, SearchPage } from '../../../../core/contract/catalogue';
import type { PageQuery } from '../../../../core/contract/common';
import { readGtin } from '../../../../core/rules/barcode';
import { readCursor, toPage } from '../../../db/paging';
import type { Db } from '../../../db/types';
import { lookUpProducts } from '../product-lists';
import { readCandidates, resultKeyOf, type Scope } from './candidates';
import { listMatches, readResults, type Result } from './results';
import { findMatches, loosen, openSearcher, type Outcome, type Searcher } from './matches';
import { isConjunction, isPrepositionAnywhere } from './grammar';
import { matchQuery } from './index-queries';
import { findKeptSearch, keepSearch } from './kept-searches';
import { typedWordsOf } from './words';

const RESULTS_MAX = 10_000;
const offsetCursor = z.int().min(0).max(RESULTS_MAX);
const WRITTEN_WORD = /[\p{L}\p{M}'’]+|[\d.,%]+/gu;

/** The text that was searched for in place of the typed one, with the accents that the products give its words. */
export function correctedText(typed: string, { replaced }: Outcome, found: Product[]): string | null {
  if (!replaced) return null;
  const folded = (word: string): string => typedWordsOf(word).at(-1) ?? '';
  const inNames = found.flatMap(({ name }) => name.toLowerCase().match(WRITTEN_WORD) ?? []);
  const text = typed.replace(WRITTEN_WORD, (word) => {
    const replacement = replaced.get(folded(word));
    return (replacement && inNames.find((written) => folded(written) === replacement)) ?? replacement ?? word;
  });
  // Leaving a word out can strand the one that linked it: "mac and cheese" must not become "and cheese".
  const words = text.trim().split(/\s+/);
  const isContent = (word: string): boolean =>
    word !== '&' && !isConjunction(folded(word)) && !isPrepositionAnywhere(folded(word));
  const kept = words.slice(words.findIndex(isContent), words.findLastIndex(isContent) + 1);
  return ([...replaced.values()].includes('') && kept.length > 0 ? kept : words).join(' ');
}

export async function findByBarcode(db: Db, code: string, scope: Scope): Promise<Result[]> {
  if (!('gtins' in readGtin(code))) return [];
  const found = await lookUpProducts(db, code, scope.storeId);
  const ids = found.filter(({ storeId }) => storeId === (scope.storeId ?? storeId)).map(({ id }) => id);
  const candidates = await readCandidates(db, ids, scope);
  return [...new Map(candidates.map((candidate) => [resultKeyOf(candidate, scope), candidate])).values()];
}

/** The ranked matches, and after them any that were too many to rank. A sort by price takes the place of both. */
async function stretchOf(
  db: Db,
  { lexicon }: Searcher,
  outcome: Outcome,
  scope: Scope,
  { offset, limit }: { offset: number; limit: number },
): Promise<Result[]> {
  if (outcome.matches.length === 0) return [];
  const ranked = scope.sort ? [] : outcome.matches.map(({ candidate }) => candidate);
  const first = ranked.slice(offset, offset + limit);
  if (first.length === limit || !(scope.sort || outcome.isPartial)) return first;
  const rest = { skipped: ranked, offset: Math.max(0, offset - ranked.length), limit: limit - first.length };
  return [...first, ...(await listMatches(db, matchQuery(outcome.readings, lexicon.vocabulary), scope, rest))];
}

export async function searchProducts(
  db: Db,
  { q, cursor, limit, ...scope }: PageQuery & Scope & { q: string },
): Promise<SearchPage> {
  const offset = readCursor(cursor, offsetCursor) ?? 0;
  // One more than a page shows whether another follows.
  const wanted = offset + limit < RESULTS_MAX ? limit + 1 : limit;

  const searcher = await openSearcher(db, scope);
  const key = JSON.stringify([q, offset, limit, scope, searcher.lexicon.languages, searcher.lexicon.vocabulary.size]);
  const kept = await findKeptSearch(db, key);
  if (kept) return kept;

  let results = (await findByBarcode(db, q, scope)).slice(offset, offset + wanted);
  let outcome: Outcome | undefined;
  if (results.length === 0) {
    outcome = await findMatches(searcher, q);
    if (outcome.matches.length === 0) outcome = (await loosen(searcher, q)) ?? outcome;
    results = await stretchOf(db, searcher, outcome, scope, { offset, limit: wanted });
  }

  const shown = toPage(results, limit, () => offset + limit);
  const items = await readResults(db, shown.items, scope);
  const corrected = outcome ? correctedText(q, outcome, items) : null;
  const page = {
    items,
    nextCursor: shown.nextCursor,
    correctedTo: outcome?.keepsTyped ? null : corrected,
    alsoSearched: outcome?.keepsTyped ? corrected : null,
  };

  // Any other page depends on the stock or price of products that were not ranked.
  const ranked = outcome?.matches.map(({ candidate }) => candidate) ?? [];
  const hasOnlyRanked = !scope.sort && !scope.inStock && offset + results.length <= ranked.length;
  const [{ storeId }, { storeVersion }] = [scope, searcher];
  if (storeId && storeVersion && hasOnlyRanked)
    keepSearch(db, key, page, { storeId, storeVersion, ranked, pageEnd: offset + limit });
  return page;
}
