import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from './types';

const PAGES_OF_A_SMALL_TABLE = 32;

/**
 * Tells the planner when these columns' table has doubled. Autovacuum takes up to a minute to notice, and until then
 * plans made for the small table would read all of the large one for each row of an import.
 */
export async function analyseIfGrown(db: Db, ...columns: [PgColumn, ...PgColumn[]]): Promise<void> {
  const [{ table }] = columns;
  const names = columns.map(({ name }) => sql.identifier(toSnakeCase(name)));
  const pages = sql`pg_relation_size(oid) / current_setting('block_size')::int`;
  const grown = await db
    .select({ name: sql`relname` })
    .from(sql`pg_class`)
    .where(
      sql`oid = ${getTableConfig(table).name}::text::regclass and ${pages} > 2 * relpages + ${PAGES_OF_A_SMALL_TABLE}`,
    );
  if (grown.length > 0) await db.execute(sql`analyze (skip_locked) ${table} (${sql.join(names, sql`, `)})`);
}
