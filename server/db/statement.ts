import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from './types';

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * A hot statement that is built and planned once, and can run inside any transaction. Values go to the driver as they
 * are, and rows come back as the driver gives them: cast a bigint to float8 to get a number from both databases.
 */
export function statement<Values extends object, Row = never>(
  name: string,
  text: SQL,
): (db: Db, values: Values) => Promise<Row[]> {
  const query = dialect.sqlToQuery(text);
  return async (db, values) => {
    const prepared = db._.session.prepareQuery(query, undefined, name, false);
    return ((await prepared.execute(values as Record<string, unknown>)) as { rows: Row[] }).rows;
  };
}
