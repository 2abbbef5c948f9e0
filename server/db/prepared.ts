import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { connectionOf } from './pool';
import type { Db } from './types';

export type Prepared<Row> = (db: Db) => { execute(values: Record<string, unknown>): Promise<Row[]> };

/** A placeholder for each of these columns, under its own name. Values reach the driver as they are. */
export function placeholders<Name extends string>(...names: Name[]): Record<Name, SQL> {
  return Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`])) as Record<Name, SQL>;
}

/**
 * A placeholder for a list of ids. The subquery hides the list's length, for which PostgreSQL would otherwise plan the
 * statement anew on every call.
 */
export function idList(name: string): SQL {
  return sql`(select ${sql.placeholder(name)}::uuid[])::uuid[]`;
}

export function isAmong(column: PgColumn, listName: string): SQL {
  return sql`${column} = any(${idList(listName)})`;
}

/**
 * Builds a frequent query once, not once per request. End `build` with `.prepare(name)`, and PostgreSQL plans it only
 * once too. A transaction gets the copy that was built for its connection.
 */
export function perDatabase<Statement extends object>(build: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const connection = connectionOf(db);
    if (!statements.has(connection)) statements.set(connection, build(connection));
    return statements.get(connection)!;
  };
}
