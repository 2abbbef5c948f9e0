import type { z } from 'zod';
import type { Page } from '../../core/contract/common';
import { invalid } from '../refusal';

/** Reads a cursor made by `toPage`. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    // PostgreSQL text cannot hold NUL, and no cursor of ours does.
    if (!json.includes('\\u0000')) return key.parse(JSON.parse(json));
  } catch {
    // Refused below.
  }
  throw invalid({ cursor: 'invalid' });
}

/** Makes a page from up to `limit + 1` rows. The extra row only shows that more follow. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (last: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null };
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
