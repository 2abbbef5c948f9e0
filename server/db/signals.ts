// Statements that read no table, which Drizzle's builder cannot write.
import { sql } from 'drizzle-orm';
import type { Db } from './types';

/** Reaches `Database.listen` on every server. Inside a transaction it is sent at the commit. */
export async function notify(db: Db, channel: string, payload: string): Promise<void> {
  await db.execute(sql`select pg_notify(${channel}, ${payload})`);
}

export async function ping(db: Db): Promise<void> {
  await db.execute(sql`select 1`);
}
