import { between, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** For a column in byte order: it starts with `start`, or is one of `whole`. Written as a range, so an index serves. */
export function keyMatches(column: PgColumn, start: string, whole: string[] = []): SQL {
  return sql`(${between(column, start, `${start}\u{10ffff}`)} or ${column} = any(${sql.param(whole)}::text[]))`;
}
