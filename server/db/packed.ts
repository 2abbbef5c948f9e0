import { type InferColumnsDataTypes, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

type Columns = Record<string, PgColumn>;

function unpackerOf<Packed extends Columns>(columns: Packed): (values: unknown[]) => InferColumnsDataTypes<Packed> {
  const names = Object.keys(columns);
  // An object that is given many fields one by one becomes a hash table, which is slow to read and to copy.
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  return (values) => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row as InferColumnsDataTypes<Packed>;
  };
}

/**
 * Selects several columns as one JSON value, because the drivers take longer over each value than the database does
 * over a page of rows. Not for dates, nor for a query that sorts many rows: each would be packed before the sort.
 */
export function packed<Packed extends Columns>(columns: Packed): SQL<InferColumnsDataTypes<Packed>> {
  return sql`json_build_array(${sql.join(Object.values(columns), sql`, `)})`.mapWith(unpackerOf(columns));
}

/** As `packed`, but all the rows of a query that selects only `packed(columns)` become one value. */
export function packedRows<Packed extends Columns>(
  columns: Packed,
  query: SQLWrapper,
): SQL<InferColumnsDataTypes<Packed>[]> {
  const unpack = unpackerOf(columns);
  return sql`array_to_json(array${query})`.mapWith((rows: unknown[][]) => rows.map(unpack));
}
