import { and, lte, type SQL, sql } from 'drizzle-orm';
import { pictures } from './schema';
import type { Db } from '../../db/types';

/** Written as a difference of sets, so that every plan reads the products once. */
function isUnused(now: Date): SQL {
  return sql`${pictures.hash} = any(array(
    select hash from ${pictures} where ${lte(pictures.keptUntil, now)}
    except select substr(address, length('/pictures/') + 1, 32) from products, unnest(image_urls) address))`;
}

function isAmong(hashes: string[]): SQL {
  return sql`${pictures.hash} = any(${sql.param(hashes)}::text[])`;
}

/** Passes over a picture that is being given to a product just now. */
export async function lockUnusedPictures(tx: Db, now: Date): Promise<string[]> {
  if ((await tx.$count(pictures, lte(pictures.keptUntil, now))) === 0) return [];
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
