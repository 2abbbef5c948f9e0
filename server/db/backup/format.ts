// A backup is gzipped lines of JSON: a header, then each table's name followed by its rows in PostgreSQL's own text
// form. Both databases read and write that form, so a backup of one restores into the other.
import { sql, type SQL } from 'drizzle-orm';
import type { Mode } from '../../config/settings';
import type { Db } from '../types';

export const BACKUP_FORMAT = 'store-delivery backup 1';

export interface BackupHeader {
  format: typeof BACKUP_FORMAT;
  release: string;
  mode: Mode;
  /** The time stamp of the last migration that the database had. */
  migration: number;
}

/** A line that is neither the header nor a row. */
export type BackupMarker = { table: string } | { sequence: string; value: string };

export interface Table {
  name: string;
  /** Those that can be written, quoted and joined by commas. */
  columns: string;
}

export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

export function listTables(db: Db): Promise<Table[]> {
  return rowsOf(
    db,
    sql`select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = 'public'::regnamespace and relkind = 'r'
          and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );
}
