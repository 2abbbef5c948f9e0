import pLimit from 'p-limit';
import type { ListMatch, Product } from '../../../../core/contract/catalogue';
import { parsePackSize } from '../../../../core/rules/pack-size';
import { type ListEntry, packsFor } from '../../../../core/rules/shopping-list';
import type { Db } from '../../../db/types';
import { readProducts } from '../product-lists';
import { correctedText, findByBarcode } from '.';
import { readCandidates } from './candidates';
import { findMatches, openSearcher, type Outcome } from './matches';
import { type Candidate, hasWholeWord, type Match, rank } from './rank';

const PRODUCTS_PER_ENTRY = 5;
/** Leaves most of the pool's connections to other shoppers. */
const SEARCHES_AT_ONCE = 3;

/** A search may show what is merely possible, but a list's first match goes into the cart. */
function sureMatches({ matches, readings, replaced, keepsTyped }: Outcome): Match[] {
  const sure = matches.filter(({ candidate, isGuess }) => !isGuess && hasWholeWord(candidate, readings));
  // A correction that names no product has probably bent a right word for something that the store lacks.
  return replaced && !keepsTyped && !sure.some(({ isNamed }) => isNamed) ? [] : sure;
}

/** Having bought milk chocolate does not make it the best match for "milk". */
function boughtMatches(outcome: Outcome, bought: Candidate[]): string[] {
  const fitting = sureMatches({ ...outcome, matches: rank(bought, outcome.readings) }).filter(
    ({ isNamed }) => isNamed || !outcome.matches[0]?.isNamed,
  );
  const ids = new Set(fitting.map(({ candidate }) => candidate.id));
  return bought.map(({ id }) => id).filter((id) => ids.has(id));
}

/** Among sizes of the best match, the one that was asked for comes first. */
function askedSizeFirst(found: Product[], { amount }: ListEntry): Product[] {
  const asked = found.find(({ name, unit, stock }) => {
    const pack = parsePackSize(unit);
    return amount && stock > 0 && name === found[0]?.name && pack?.per === amount.per && pack.micros === amount.micros;
  });
  return asked ? [asked, ...found.filter((product) => product !== asked)] : found;
}

/** The best products for each entry. `boughtIds` are the shopper's own at this store, the most often bought first. */
export async function matchEntries(
  db: Db,
  storeId: string,
  entries: ListEntry[],
  boughtIds: string[],
): Promise<ListMatch[]> {
  const searcher = await openSearcher(db, { storeId });
  const bought = await readCandidates(db, boughtIds, { storeId, inStock: true });
  const inTurn = pLimit(SEARCHES_AT_ONCE);

  async function choose(entry: ListEntry): Promise<{ entry: ListEntry; outcome: Outcome; ids: string[] }> {
    const scanned = (await findByBarcode(db, entry.text, { storeId })).map(({ id }) => id);
    const outcome = await findMatches(searcher, entry.text);
    const best = sureMatches(outcome).slice(0, PRODUCTS_PER_ENTRY);
    // What cannot be bought gives way to the same thing in stock.
    const ready = best.filter(({ candidate, isNamed }) => candidate.inStock && isNamed === best[0]?.isNamed);
    const ids = [
      ...scanned,
      ...boughtMatches(outcome, bought),
      ...[...ready, ...best].map(({ candidate }) => candidate.id),
    ];
    return { entry, outcome, ids: [...new Set(ids)].slice(0, PRODUCTS_PER_ENTRY) };
  }

  const choices = await Promise.all(entries.map((entry) => inTurn(choose, entry)));
  const all = await readProducts(db, [...new Set(choices.flatMap(({ ids }) => ids))]);
  const byId = new Map(all.map((product) => [product.id, product]));
  return choices.map(({ entry, outcome, ids }) => {
    const products = askedSizeFirst(
      ids.flatMap((id) => byId.get(id) ?? []),
      entry,
    );
    const qty = products[0] ? packsFor(entry, products[0]) : entry.count;
    return {
      ...entry,
      qty,
      products,
      correctedTo: outcome.keepsTyped || products.length === 0 ? null : correctedText(entry.text, outcome, products),
    };
  });
}
