import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../../db/types';
import { lockStore } from '../save-store';
import { categories, products, searchRebuilds } from '../schema';
import { searchEntryOf, termsWithBand } from './entry';
import { learnWords } from './lexicon';

const BATCH_SIZE = 2_000;

/** Rewrites the next products of one store. The store's lock keeps other servers and imports off them meanwhile. */
async function rebuildBatch(tx: Db, storeId: string): Promise<void> {
  await lockStore(tx, storeId);
  const ofStore = eq(searchRebuilds.storeId, storeId);
  const [rebuild] = await tx.select().from(searchRebuilds).where(ofStore);
  if (!rebuild) return;
  const next = tx
    .select({ id: products.id })
    .from(products)
    .where(and(eq(products.storeId, storeId), gt(products.position, rebuild.afterPosition)))
    .orderBy(products.position)
    .limit(BATCH_SIZE);
  const { id, position, name, brand, unit, gtins } = products;
  const rows = await tx
    .select({ id, position, name, brand, unit, gtins, category: categories.name })
    .from(products)
    .innerJoin(categories, eq(categories.id, products.categoryId))
    .where(inArray(id, next))
    // Locked in id order, as checkout does.
    .orderBy(id)
    .for('no key update', { of: products });
  if (rows.length === 0) return void (await tx.delete(searchRebuilds).where(ofStore));

  const entries = rows.map((row) => {
    const entry = searchEntryOf({ ...row, storeId });
    return { ...entry, productId: row.id, searchTerms: termsWithBand(entry, row.position) };
  });
  await tx
    .update(products)
    .set({
      searchTerms: sql`(entry ->> 'searchTerms')::tsvector`,
      searchOutline: sql`entry ->> 'searchOutline'`,
      nameWordCount: sql`(entry ->> 'nameWordCount')::int`,
      twinKey: sql`entry ->> 'twinKey'`,
    })
    .from(sql`jsonb_array_elements(${JSON.stringify(entries)}::text::jsonb) entry`)
    .where(eq(id, sql`(entry ->> 'productId')::uuid`));
  await tx
    .update(searchRebuilds)
    .set({ afterPosition: Math.max(...rows.map((row) => row.position)) })
    .where(ofStore);
  await learnWords(
    tx,
    storeId,
    entries.flatMap(({ words }) => words),
  );
}

/** Finishes what a migration began, since SQL cannot cut words as the server does. It goes on where it was stopped. */
export async function finishSearchRebuilds(db: Db, onStart: () => void): Promise<void> {
  for (let batch = 0; ; batch++) {
    const [waiting] = await db.select().from(searchRebuilds).orderBy(searchRebuilds.storeId).limit(1);
    if (!waiting) return;
    if (batch === 0) onStart();
    await db.transaction((tx) => rebuildBatch(tx, waiting.storeId));
  }
}
