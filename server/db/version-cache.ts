// Keeps what was made from rows for as long as those rows are unchanged. The caller reads their version from the
// database on every use, so a change by any server, or by hand, shows at once and nothing needs invalidating.
import { is, type SQL, sql } from 'drizzle-orm';
import { type PgColumn, type PgTable, PgTransaction } from 'drizzle-orm/pg-core';
import { LruMap } from 'toad-cache';
import { perDatabase } from './prepared';
import type { Db } from './types';

/** Transaction numbers can repeat after a database is set back to an earlier state, so no entry is trusted for long. */
const LIFETIME_MS = 60_000;

interface Versioned<Value> {
  /** Selected by the same statement as the value's rows. */
  version: string;
  value: Value;
}

type VersionCache<Value> = (db: Db, currentVersion: string, read: () => Promise<Versioned<Value>>) => Promise<Value>;

/** Changes whenever the row does: PostgreSQL's `xmin` column names the transaction that last wrote it. */
export function rowVersion(table: PgTable & { id: PgColumn }): SQL<string> {
  return sql`${table.id}::text || ${table}.xmin::text`;
}

/** The values are shared between requests, so they are frozen. */
export function versionCache<Value extends object>(maxEntries: number): VersionCache<Value> {
  const entriesOf = perDatabase(() => new LruMap<Value>(maxEntries, LIFETIME_MS));
  return async (db, currentVersion, read) => {
    // A transaction can write a row twice under one version.
    if (is(db, PgTransaction)) return (await read()).value;
    const kept = entriesOf(db).get(currentVersion);
    if (kept) return kept;
    const { version, value } = await read();
    entriesOf(db).set(version, Object.freeze(value));
    return value;
  };
}
