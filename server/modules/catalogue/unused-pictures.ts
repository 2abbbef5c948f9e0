import { and, lte, type SQL, sql } from 'drizzle-orm';
import { pictures, products } from './schema';
import type { Db } from '../../db/types';

/** Written as a difference of sets, so that every plan reads the products once. */
function isUnused(db: Db, now: Date): SQL {
  const inUse = db
    .select({ hash: sql<string>`substr(unnest(${products.imageUrls}), length('/pictures/') + 1, 32)` })
    .from(products);
  const unused = db.select({ hash: pictures.hash }).from(pictures).where(lte(pictures.keptUntil, now)).except(inUse);
  return sql`${pictures.hash} = any(array${unused})`;
}

function isAmong(hashes: string[]): SQL {
  return sql`${pictures.hash} = any(${sql.param(hashes)}::text[])`;
}

/** Skips a picture that another transaction is adding to a product. */
export async function lockUnusedPictures(tx: Db, now: Date): Promise<string[]> {
  if ((await tx.$count(pictures, lte(pictures.keptUntil, now))) === 0) return [];
  const rows = await tx
    .select({ hash: pictures.hash })
    .from(pictures)
    .where(isUnused(tx, now))
    .for('update', { skipLocked: true });
  return rows.map(({ hash }) => hash);
}

export async function keepPictures(tx: Db, hashes: string[]): Promise<void> {
  await tx.update(pictures).set({ keptUntil: null }).where(isAmong(hashes));
}

/** Looks at the products again, since one may have taken a picture just before it was locked. */
export async function removeUnusedPictures(tx: Db, locked: string[], now: Date): Promise<void> {
  await tx.delete(pictures).where(and(isAmong(locked), isUnused(tx, now)));
}
