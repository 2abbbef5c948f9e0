import { sql } from 'drizzle-orm';
import { insertRows } from '../../db/bulk';
import { perDatabase } from '../../db/prepared';
import { spellings } from './schema';
import type { Db } from '../../db/types';

const KEY_SOURCE_LENGTH = 4;
const CORRECTIONS_MAX = 20;
const CORRECTABLE = /^[\p{L}\p{M}]{4,}$/u;
const WORTH_KEEPING = /^[\p{L}\p{M}]{3,}$/u;

/** The first four letters, less each in turn. Two words that are one slip apart always share one of these. */
function keysOf(word: string): string[] {
  const start = [...word].slice(0, KEY_SOURCE_LENGTH);
  if (start.length < KEY_SOURCE_LENGTH) return [word];
  return [...new Set(start.map((_, index) => start.toSpliced(index, 1).join('')))];
}

/** Whether one wrong, missing, extra or swapped letter explains `typed`, given a way to compare what follows it. */
function isOneSlipFrom(word: string, typed: string, agree: (wordRest: string, typedRest: string) => boolean): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const restsAgree = (inWord: number, inTyped: number): boolean =>
    agree(word.slice(at + inWord), typed.slice(at + inTyped));
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return restsAgree(1, 1) || restsAgree(1, 0) || restsAgree(0, 1) || (swapped && restsAgree(2, 2));
}

export async function learnSpellings(tx: Db, words: string[]): Promise<void> {
  // Sorted, so that two imports that bring the same new words cannot deadlock.
  const kept = [...new Set(words)].filter((word) => WORTH_KEEPING.test(word)).sort();
  const firstKeys = sql.param(kept.map((word) => keysOf(word)[0]));
  // Most words are known already, and one key is enough to tell.
  const added = await tx
    .insert(spellings)
    .select(sql`select * from unnest(${firstKeys}::text[], ${sql.param(kept)}::text[])`)
    .onConflictDoNothing()
    .returning({ word: spellings.word });
  const otherKeys = added.flatMap(({ word }) =>
    keysOf(word)
      .slice(1)
      .map((key) => ({ key, word })),
  );
  if (otherKeys.length > 0) await tx.execute(insertRows(spellings, otherKeys));
}

const wordsUnderKeys = perDatabase((db) =>
  db
    .select({ words: sql<string | null>`string_agg(distinct ${spellings.word}, ' ')` })
    .from(spellings)
    .where(sql`${spellings.key} = any(${sql.placeholder('keys')}::text[])`)
    .prepare('words_under_keys'),
);

function correctionsOf(typed: string, known: string[]): string[] {
  if (!CORRECTABLE.test(typed)) return [];
  const whole = known.filter((word) => isOneSlipFrom(word, typed, (wordRest, typedRest) => wordRest === typedRest));
  // Four letters with a slip in them are the start of far too many words.
  const begun =
    typed.length > KEY_SOURCE_LENGTH
      ? known.filter((word) => isOneSlipFrom(word, typed, (wordRest, typedRest) => wordRest.startsWith(typedRest)))
      : known.filter((word) => whole.some((stem) => word === `${stem}s`));
  return [...new Set([...whole, ...begun.sort((a, b) => a.length - b.length)])].slice(0, CORRECTIONS_MAX);
}

/** For each typed word, the catalogue's words that it may be a misspelling of. */
export async function findCorrections(db: Db, typedWords: string[]): Promise<string[][]> {
  const keys = typedWords.filter((typed) => CORRECTABLE.test(typed)).flatMap(keysOf);
  const [row] = keys.length > 0 ? await wordsUnderKeys(db).execute({ keys }) : [];
  const known = row?.words?.split(' ') ?? [];
  return typedWords.map((typed) => correctionsOf(typed, known));
}
