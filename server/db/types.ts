import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The pool or a transaction. Inside a transaction use only the transaction: the embedded database has one connection. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** Hears NOTIFY from every server. Messages sent while the connection was down are lost, hence `onReconnect`. */
  listen(channel: string, onMessage: (payload: string) => void, onReconnect: () => void): Promise<void>;
  close(): Promise<void>;
}
