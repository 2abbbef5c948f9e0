import { Column, is, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

function writableColumns(table: PgTable): PgColumn[] {
  return getTableConfig(table).columns.filter((column) => !column.generatedIdentity);
}

function nameOf(column: PgColumn): string {
  return `"${toSnakeCase(column.name)}"`;
}

const areAlike = (values: unknown[]): boolean => values.every((value) => value === values[0]);

/**
 * An INSERT that sends each column as one parameter, which is many times quicker than a parameter for each value.
 * Column defaults do not apply.
 */
export function insertRows<Table extends PgTable>(table: Table, rows: Table['$inferInsert'][]): SQL {
  const columns = writableColumns(table);
  const fields = columns.map((column, index) => {
    const type = sql.raw(column.getSQLType());
    const encode = (value: unknown = null): unknown => (value === null ? null : column.mapToDriverValue(value));
    const given = rows.map((row: Record<string, unknown>) => row[column.name]);
    // Most columns of a batch hold one value throughout, which is sent once. The first column gives the number of rows.
    const values = index > 0 && areAlike(given) ? [encode(given[0])] : given.map(encode);
    return index > 0 && areAlike(values)
      ? sql`${sql.param(values[0])}::${type}`
      : sql`unnest(${sql.param(values)}::text[])::${type}`;
  });
  return sql`insert into ${table} (${sql.raw(columns.map(nameOf).join())}) select ${sql.join(fields, sql`, `)}`;
}

/**
 * As `insertRows`, but a row whose `key` is taken replaces the one that is there. Name any other unique columns as
 * `kept`: setting one, even to the value it has, would wait for every transaction that refers to the row.
 */
export function upsertRows<Table extends PgTable>(
  table: Table,
  { key, kept = [] }: { key: PgColumn[]; kept?: PgColumn[] },
  rows: Table['$inferInsert'][],
): SQL {
  const others = writableColumns(table).filter((column) => ![...key, ...kept].includes(column));
  const changes = others.map(nameOf).map((name) => `${name} = excluded.${name}`);
  return sql`${insertRows(table, rows)}
    on conflict (${sql.raw(key.map(nameOf).join())}) do update set ${sql.raw(changes.join())}`;
}

/**
 * A field to select that holds several values as one JSON list, which is far quicker to read in bulk than a field for
 * each. Times come as the text that `toISOString` would give.
 */
export function valuesAsJson<Values extends unknown[]>(values: SQLWrapper[]): SQL<Values> {
  const parts = values.map((value) =>
    is(value, Column) && value.dataType === 'date'
      ? sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : value,
  );
  return sql`json_build_array(${sql.join(parts, sql`, `)})`;
}
