import { Column, is, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

function writableColumns(table: PgTable): PgColumn[] {
  return getTableConfig(table).columns.filter((column) => !column.generatedIdentity);
}

function nameOf(column: PgColumn): string {
  return `"${toSnakeCase(column.name)}"`;
}

/**
 * An INSERT that sends all its rows as one JSON parameter, which is many times quicker than a parameter for each value.
 * Column defaults do not apply.
 */
export function insertRows<Table extends PgTable>(table: Table, rows: Table['$inferInsert'][]): SQL {
  const columns = writableColumns(table);
  const records = rows as Record<string, unknown>[];
  const [first = {}] = records;
  // Most columns of a batch hold one value throughout. That is sent, and parsed, once.
  const varying = columns.filter(({ name }) => records.some((row) => row[name] !== first[name]));
  const constant = columns.filter((column) => !varying.includes(column));
  const keyOf = (column: PgColumn): string => `c${columns.indexOf(column)}`;

  function recordsOf(some: PgColumn[], from: typeof records, alias: string): SQL {
    const keys = some.map(keyOf);
    const json = from.map((row) => {
      const record: Record<string, unknown> = {};
      some.forEach(({ name }, index) => (record[keys[index]!] = row[name]));
      return record;
    });
    const shape = some.map((column) => `${keyOf(column)} ${column.getSQLType()}`).join() || 'nothing int';
    return sql`json_to_recordset(${JSON.stringify(json)}::text::json) as ${sql.raw(`${alias}(${shape})`)}`;
  }

  return sql`insert into ${table} (${sql.raw(columns.map(nameOf).join())})
    select ${sql.raw(columns.map(keyOf).join())}
    from ${recordsOf(constant, [first], 'shared')}, ${recordsOf(varying, records, 'own')}`;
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
