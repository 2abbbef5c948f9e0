// How staff find a shopper by name: by any parts of it, in any order, whatever the case and the accents.
import { and, eq, isNull, like, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../db/types';
import { foldText } from '../../text/fold-text';
import { profiles } from './schema';

export function foldedWords(typed: string): string[] {
  return foldText(typed).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** `words` come from `foldedWords`, so they hold no "%" or "_". */
export function hasInName(words: string[]): SQL | undefined {
  return and(...words.map((word) => like(profiles.foldedName, `%${word}%`)));
}

/** A subquery for their ids. */
export function shoppersNamed(db: Db, words: string[]): SQLWrapper {
  return db.select({ id: profiles.id }).from(profiles).where(hasInName(words));
}

/** Finishes what a migration began, since SQL cannot fold text as the server does. */
export async function foldStoredNames(db: Db): Promise<void> {
  const isUnfolded = and(isNull(profiles.foldedName), isNull(profiles.deletedAt));
  const rows = await db.selectDistinct({ name: profiles.name }).from(profiles).where(isUnfolded);
  if (rows.length === 0) return;
  const pairs = rows.map(({ name }) => [name, foldText(name)]);
  await db
    .update(profiles)
    .set({ foldedName: sql`pair ->> 1` })
    .from(sql`jsonb_array_elements(${JSON.stringify(pairs)}::text::jsonb) pair`)
    .where(and(isUnfolded, eq(profiles.name, sql`pair ->> 0`)));
}
