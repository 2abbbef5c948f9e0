import { and, lte, type SQL, sql } from 'drizzle-orm';
import { pictures } from '../../db/schema/catalogue';
import type { Db } from '../../db/types';

function isUnused(now: Date): SQL | undefined {
  return and(
    lte(pictures.keptUntil, now),
    sql`not exists (select from products, unnest(image_urls) address
      where substring(address from '^/pictures/([0-9a-f]+)') = ${pictures.hash})`,
  );
}

function isAmong(hashes: string[]): SQL {
  return sql`${pictures.hash} = any(${sql.param(hashes)}::text[])`;
}

/** Passes over a picture that is being given to a product just now. */
export async function lockUnusedPictures(tx: Db, now: Date): Promise<string[]> {
  const rows = await tx
    .select({ hash: pictures.hash })
    .from(pictures)
    .where(isUnused(now))
    .for('update', { skipLocked: true });
  return rows.map(({ hash }) => hash);
}

export async function keepPictures(tx: Db, hashes: string[]): Promise<void> {
  await tx.update(pictures).set({ keptUntil: null }).where(isAmong(hashes));
}

/** Looks at the products again, since one may have taken a picture just before it was locked. */
export async function removeUnusedPictures(tx: Db, locked: string[], now: Date): Promise<void> {
  await tx.delete(pictures).where(and(isAmong(locked), isUnused(now)));
}
