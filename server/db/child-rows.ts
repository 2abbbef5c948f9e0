// Reads and writes a record's child rows in the same statement as the record, as JSON. Columns come from the table's
// definition, so a new one is stored and read without being named here.
import { getTableColumns, getTableName, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** A field to select: the rows of `table` that match, in the order of their `position`. */
export function childRows<Table extends PgTable & { position: PgColumn }>(
  table: Table,
  where: SQL,
): SQL<Table['$inferSelect'][]> {
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  const pairs = columns.map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`);
  const list = sql`json_agg(json_build_object(${sql.join(pairs, sql`, `)}) order by ${table.position})`;
  const dates = columns.filter(([, column]) => column.dataType === 'date').map(([name]) => name);
  return sql`(select coalesce(${list}, '[]') from ${table} where ${where})`.mapWith((rows) => {
    for (const row of rows) for (const name of dates) row[name] &&= new Date(row[name]);
    return rows;
  });
}

/**
 * The source for `insert(table).select(…)`, from a placeholder that holds the rows as JSON. Drizzle names every column
 * in such an insert, so defaults do not apply, and an identity column is given its next number here.
 */
export function rowsFromJson(table: PgTable, json: Placeholder): SQL {
  const columns = Object.entries(getTableColumns(table));
  const shape = columns.map(([name, column]) => `"${name}" ${column.getSQLType()}`);
  const values = columns.map(([name, column]) =>
    column.generatedIdentity ? `nextval('${getTableName(table)}_${name}_seq')` : `"${name}"`,
  );
  return sql`overriding system value select ${sql.raw(values.join())}
    from json_to_recordset(${json}::text::json) as given(${sql.raw(shape.join())})`;
}
