import type { Db } from './types';

export type Prepared<Row> = (db: Db) => { execute(values: Record<string, unknown>): Promise<Row[]> };

/** Builds a hot query once per database instead of once per request. */
export function perDatabase<Statement extends object>(build: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}
