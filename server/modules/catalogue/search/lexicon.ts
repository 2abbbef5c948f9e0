// The catalogues' words and languages: written when products are saved, and read before each search.
import { and, eq, gt, inArray, isNotNull, max, type SQL, sql } from 'drizzle-orm';
import { LruMap } from 'toad-cache';
import { distanceMetres, type Position } from '../../../../core/rules/distance';
import { perDatabase, type Prepared } from '../../../db/prepared';
import type { Db } from '../../../db/types';
import { catalogueWords, products, stores } from '../schema';
import { positionIn, remoteness } from '../stores';
import { detectLanguage } from './detect-language';
import { grammarOf } from './grammar';
import type { Lexicon } from './readings';
import { Vocabulary } from './vocabulary';
import { isNumber } from './words';

const { placeholder } = sql;
const LANGUAGE_SETTLED_PRODUCTS = 5_000;
/** How long another server's new words may take to be known here. */
const FRESH_MS = 1_000;
const NEAREST_STORES = 30;
const NAMES_TO_TELL_LANGUAGE = 64;

/** Lets this server's own saves show at once. */
let savesHere = 0;

async function languageOf(tx: Db, storeId: string): Promise<string> {
  const inStore = eq(products.storeId, storeId);
  const lastPosition = tx
    .select({ position: max(products.position) })
    .from(products)
    .where(inStore);
  const [store] = await tx
    .select({
      country: stores.country,
      language: stores.catalogueLanguage,
      size: sql<number>`coalesce(${lastPosition}, 0)`,
    })
    .from(stores)
    .where(eq(stores.id, storeId));
  const { country, language, size } = store!;
  if (size > LANGUAGE_SETTLED_PRODUCTS && language) return language;
  const step = Math.max(1, size / NAMES_TO_TELL_LANGUAGE);
  const positions = Array.from({ length: NAMES_TO_TELL_LANGUAGE }, (_, index) => 1 + Math.floor(index * step));
  const sample = await tx
    .select({ name: products.name })
    .from(products)
    .where(and(inStore, inArray(products.position, positions)))
    .orderBy(products.position);
  return detectLanguage(
    sample.map(({ name }) => name),
    country,
  );
}

/** Call it last in the transaction that wrote a store's products: other stores' saves wait from here to its commit. */
export async function learnWords(tx: Db, storeId: string, words: string[]): Promise<void> {
  const catalogueLanguage = await languageOf(tx, storeId);
  // Written even if unchanged, since the store's new version is what ends its kept searches.
  await tx.update(stores).set({ catalogueLanguage }).where(eq(stores.id, storeId));
  const kept = [...new Set(words)].filter((word) => word.length > 1 && !isNumber(word));
  // With the lock, batches are numbered in the order of their commits, so a server that has read one has read all before it.
  await tx.select({ locked: sql`1` }).from(sql`pg_advisory_xact_lock(hashtext('store-delivery words'))`);
  const lastBatch = tx.select({ batch: max(catalogueWords.batch) }).from(catalogueWords);
  await tx
    .insert(catalogueWords)
    .select(sql`select unnest(${sql.param(kept)}::text[]), coalesce(${lastBatch}, 0) + 1`)
    .onConflictDoNothing();
  savesHere++;
}

export const shopperPosition = { lat: sql`${placeholder('lat')}::float8`, lng: sql`${placeholder('lng')}::float8` };

interface News {
  words: string | null;
  batch: number | null;
  languages: (string | null)[];
}

function newsQuery(name: string, isSearched: SQL): Prepared<News> {
  return perDatabase((db) => {
    const languages = db.selectDistinct({ language: stores.catalogueLanguage }).from(stores).where(isSearched);
    return db
      .select({
        words: sql<string | null>`string_agg(${catalogueWords.word}, ' ')`,
        batch: max(catalogueWords.batch),
        languages: sql<(string | null)[]>`array${languages}`,
      })
      .from(catalogueWords)
      .where(gt(catalogueWords.batch, placeholder('batch')))
      .prepare(name);
  });
}

const newsOfStore = newsQuery('store_lexicon', eq(stores.id, placeholder('storeId')));
const newsOfAllStores = newsQuery('whole_lexicon', isNotNull(stores.catalogueLanguage));

/** Words are only ever added, so each server keeps those that it has read and asks only for newer ones. */
const wordsRead = perDatabase(() => ({
  vocabulary: new Vocabulary(),
  batch: 0,
  languages: new LruMap<News['languages']>(1_000, FRESH_MS),
}));

const nearestWithProducts = perDatabase((db) =>
  db
    .select({ id: stores.id, lat: stores.lat, lng: stores.lng })
    .from(stores)
    .where(isNotNull(stores.catalogueLanguage))
    .orderBy(remoteness(shopperPosition, stores), stores.id)
    .limit(NEAREST_STORES)
    .prepare('nearest_stores_with_products'),
);

/** What a search must know of the stores that it covers. */
export interface Catalogues {
  languages: (string | null)[];
  /** Empty unless all stores are searched from a position. */
  nearestStores: { id: string; distanceKm: number }[];
}

async function findNearestStores(db: Db, from: Position): Promise<Catalogues['nearestStores']> {
  const nearest = await nearestWithProducts(db).execute({ ...from });
  return nearest.map((store) => ({ id: store.id, distanceKm: distanceMetres(from, store) / 1000 }));
}

/** Brings the vocabulary up to date, and gives the languages of one store or of all. */
async function catchUp(db: Db, storeId: string | undefined): Promise<News['languages']> {
  const read = wordsRead(db);
  const key = `${savesHere} ${storeId}`;
  const fresh = read.languages.get(key);
  if (fresh) return fresh;
  const [news] = await (storeId ? newsOfStore : newsOfAllStores)(db).execute({ storeId, batch: read.batch });
  const { words, batch, languages } = news!;
  for (const word of words?.split(' ') ?? []) read.vocabulary.add(word);
  read.batch = Math.max(read.batch, batch ?? 0);
  read.languages.set(key, languages.sort());
  return languages;
}

export async function readLexicon(
  db: Db,
  { storeId, ...query }: { storeId?: string } & Partial<Position>,
): Promise<Lexicon & Catalogues> {
  const from = positionIn(query);
  const [languages, nearestStores] = await Promise.all([
    catchUp(db, storeId),
    from && !storeId ? findNearestStores(db, from) : [],
  ]);
  const grammars = [...new Set(languages.map(grammarOf))];
  return { vocabulary: wordsRead(db).vocabulary, grammars, languages, nearestStores };
}
