// The statements that read candidates. Each gives one text with a line for each product, which is read many times more
// quickly than a thousand separate values.
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { perDatabase, type Prepared } from '../../../db/prepared';
import { rowVersion } from '../../../db/version-cache';
import { isInStock, passesFilters } from '../product-filters';
import { products, stores } from '../schema';
import { BLOCK_STARTS } from './terms';

const { placeholder } = sql;

type CandidateQuery = Prepared<{
  lines: string | null;
  /** The first tier, counted from 1, of which `readMax` matches were read. Which those are depends on order on disk. */
  crowdedTier: number | null;
  storeVersion: string | null;
}>;

/** Takes the shortest names from each of `tiers` in turn until there are enough. Later tiers then cost nothing. */
function candidateQuery(name: string, tiers: SQL, isInTier: SQL, { mergesTwins = false } = {}): CandidateQuery {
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
        block: sql`width_bucket(${products.position}, ${sql.param(BLOCK_STARTS)}::int[])`.as('block'),
        inStock: isInStock.as('in_stock'),
        storeRank: sql`array_position(${placeholder('nearestIds')}::uuid[], ${products.storeId})`.as('store_rank'),
      })
      .from(products)
      .where(and(isInTier, passesFilters))
      .limit(placeholder('readMax'))
      .as('read');
    const { id, storeId, twinKey, outline, writtenBy, wordCount, position, block, inStock, storeRank } = read;
    const readCount = sql`count(*) over ()`.as('read_count');
    const columns = { id, storeId, twinKey, outline, writtenBy, wordCount, position, inStock, storeRank, readCount };
    const inOrder = mergesTwins
      ? db
          .selectDistinctOn([wordCount, block, twinKey], columns)
          .from(read)
          .orderBy(wordCount, block, twinKey, desc(inStock), storeRank, position, storeId)
      : db.select(columns).from(read).orderBy(wordCount, block, desc(inStock), twinKey, position);
    const rows = inOrder.limit(placeholder('limit')).as('shortest');

    const ofStore = db.select({ language: stores.catalogueLanguage }).from(stores).where(eq(stores.id, rows.storeId));
    const language = sql`coalesce(${placeholder('onlyLanguage')}::text, ${ofStore}, '')`;
    const line = sql`concat_ws(';', tier_number, ${rows.wordCount}, ${rows.position}, ${rows.id}, ${rows.twinKey},
      ${rows.inStock}, ${language}, coalesce(${rows.storeRank}, 0), ${rows.writtenBy}, ${rows.outline})`;
    const found = db
      .select({ line: line.as('line'), tierNumber: sql`tier_number::int`.as('tier_number'), readCount: rows.readCount })
      .from(sql`unnest(${tiers}) with ordinality as tiers (tier, tier_number)`)
      .crossJoinLateral(rows)
      .limit(placeholder('limit'))
      .as('found');
    const storeVersion = db
      .select({ version: rowVersion(stores) })
      .from(stores)
      .where(eq(stores.id, placeholder('storeId')));
    const isCrowded = eq(found.readCount, placeholder('readMax'));
    return db
      .select({
        lines: sql<string | null>`string_agg(${found.line}, chr(10))`,
        crowdedTier: sql<number | null>`min(${found.tierNumber}) filter (where ${isCrowded})`,
        storeVersion: sql<string | null>`${storeVersion}`,
      })
      .from(found)
      .prepare(name);
  });
}

// Hidden in a subquery, the words cannot tempt the planner to read the whole table.
const tiers = sql`(select ${placeholder('tiers')}::tsquery[])`;
const hasTerms = sql`${products.searchTerms} @@ tier`;

export const inOneStore = candidateQuery('candidates_in_store', tiers, hasTerms);
export const inAllStores = candidateQuery('candidates_in_all_stores', tiers, hasTerms, { mergesTwins: true });
/** Each id is a tier of its own, which keeps their order. */
export const byIds = candidateQuery(
  'candidates_by_ids',
  sql`${placeholder('ids')}::uuid[]`,
  sql`${products.id} = tier`,
);
