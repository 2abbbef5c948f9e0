import { type SQL, sql } from 'drizzle-orm';
import type { Db } from './types';

export type Prepared<Row> = (db: Db) => { execute(values: Record<string, unknown>): Promise<Row[]> };

/** A placeholder for each of these columns, under its own name. Values reach the driver as they are. */
export function placeholders<Name extends string>(...names: Name[]): Record<Name, SQL> {
  return Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`])) as Record<Name, SQL>;
}

/** The pool or, for a transaction, its connection, which outlives it. */
function driverOf(db: Db): object {
  return (db._.session as unknown as { client: object }).client;
}

/** Builds a hot query once per database, or per pooled connection inside transactions, instead of once per request. */
export function perDatabase<Statement extends object>(build: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<object, Statement>();
  return (db) => {
    const statement = statements.get(driverOf(db)) ?? build(db);
    statements.set(driverOf(db), statement);
    return statement;
  };
}
