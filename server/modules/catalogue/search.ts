import { and, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Product } from '../../../core/contract/catalogue';
import type { Page, PageQuery } from '../../../core/contract/common';
import { readCursor, toPage } from '../../db/paging';
import { perDatabase } from '../../db/prepared';
import { products, stores } from './schema';
import type { Db } from '../../db/types';
import { presentSummary, summaryColumns } from './product-summary';
import { storeTerm, typedWordsOf } from './search-terms';
import { findCorrections } from './spellings';

/** A typed word, and the words that it may be a misspelling of. */
interface Sought {
  typed: string;
  corrections: string[];
}

const { placeholder } = sql;

function matches(query: string): SQL {
  return sql`${products.searchTerms} @@ ${placeholder(query)}::tsquery`;
}

/** Lower is better: first by where the words were found, then in stock, then the shortest name. */
const rank = sql<number>`
  case when ${matches('inName')} then
    case when ${matches('whole')} then 0 else 3000 end
    + case when ${matches('asHead')} then 0 when ${matches('inSubject')} then 1000 else 2000 end
  else 6000 end
  + case when ${products.stock} > 0 then 0 else 500 end
  + least(${products.nameWordCount}, 499)`;

const bestFirst = sql`rank, octet_length(${products.name}), ${products.name} collate "C", ${products.id}`;

const bestMatches = perDatabase((db) => {
  // Little is sorted: the rest of a row is read for the page alone.
  const best = db
    .select({ id: products.id, rank: rank.as('rank') })
    .from(products)
    .where(and(matches('anywhere'), products.active))
    .orderBy(bestFirst)
    .limit(placeholder('limit'))
    .offset(placeholder('offset'))
    .as('best');
  return db
    .select(summaryColumns)
    .from(best)
    .innerJoin(products, eq(products.id, best.id))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .orderBy(bestFirst)
    .prepare('search_products');
});

function queriesFor(sought: Sought[], storeId: string | undefined): Record<string, string> {
  const begun = ({ typed }: Sought, weights: string): string[] => [`'${typed}':*${weights}`];
  const whole = ({ typed }: Sought): string[] => [`'${typed}'`, `'${typed}s'`];
  const each = (forms: typeof begun, weights: string): string[] =>
    sought.map((word) => {
      const corrected = word.corrections.map((correction) =>
        weights ? `'${correction}':${weights}` : `'${correction}'`,
      );
      return `(${[...forms(word, weights), ...corrected].join('|')})`;
    });
  return {
    anywhere: [...each(begun, ''), ...(storeId ? [storeTerm(storeId)] : [])].join('&'),
    inName: each(begun, 'ABC').join('|'),
    whole: each(whole, '').join('&'),
    asHead: each(begun, 'A').join('|'),
    inSubject: each(begun, 'B').join('|'),
  };
}

const SEARCH_MAX_RESULTS = 10_000;
const searchCursor = z.tuple([z.int().min(0).max(SEARCH_MAX_RESULTS), z.boolean()]);

/** Products that have every typed word. Typos are forgiven only when the words as typed find nothing. */
export async function searchProducts(
  db: Db,
  { q, storeId, cursor, limit }: PageQuery & { q: string; storeId?: string },
): Promise<Page<Product>> {
  const [offset, wasCorrected] = readCursor(cursor, searchCursor) ?? [0, false];
  const words = typedWordsOf(q);

  async function search(corrections?: string[][]): Promise<Page<Product>> {
    const sought = words.map((typed, index) => ({ typed, corrections: corrections?.[index] ?? [] }));
    const mayGoOn = offset + limit < SEARCH_MAX_RESULTS;
    const page = { offset, limit: mayGoOn ? limit + 1 : limit };
    const rows = await bestMatches(db).execute({ ...queriesFor(sought, storeId), ...page });
    return toPage(rows.map(presentSummary), limit, () => [offset + limit, corrections !== undefined]);
  }

  const nothing = { items: [], nextCursor: null };
  if (words.length === 0) return nothing;
  if (!wasCorrected) {
    const page = await search();
    if (page.items.length > 0 || offset > 0) return page;
  }
  const corrections = await findCorrections(db, words);
  return corrections.some((alternatives) => alternatives.length > 0) ? search(corrections) : nothing;
}
