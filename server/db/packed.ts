import { type InferColumnsDataTypes, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/**
 * Selects several columns as one JSON value, because the drivers take longer over each value than the database does
 * over a page of rows. Not for dates, nor for a query that sorts many rows: each would be packed before the sort.
 */
export function packed<Columns extends Record<string, PgColumn>>(
  columns: Columns,
): SQL<InferColumnsDataTypes<Columns>> {
  const names = Object.keys(columns);
  // An object that is given many fields one by one becomes a hash table, which is slow to read and to copy.
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  return sql`json_build_array(${sql.join(Object.values(columns), sql`, `)})`.mapWith((values: unknown[]) => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row as InferColumnsDataTypes<Columns>;
  });
}
