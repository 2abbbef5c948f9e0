import { sql } from 'drizzle-orm';

/** Every row of every table in every schema, by table name. Tables outside `public` carry their schema's name. */
export async function dumpDatabase(db) {
  const { rows: tables } = await db.execute(sql`
    select table_schema as schema, table_name as name from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')`);
  const dump = {};
  for (const { schema, name } of tables) {
    const { rows } = await db.execute(
      sql`select to_jsonb(t) as row from ${sql.identifier(schema)}.${sql.identifier(name)} t`,
    );
    dump[schema === 'public' ? name : `${schema}.${name}`] = rows.map(({ row }) => row);
  }
  return dump;
}
