import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../../config/operator-error';
import { knownMigrations, lockForMigration, migrate, storedMode, storeMode } from '../migrate';
import type { Db } from '../types';
import { BACKUP_FORMAT, type BackupHeader, type BackupMarker, listTables, rowsOf, type Table } from './format';

const BATCH_CHARACTERS = 2_000_000;

/** Gives the lines many at a time. Gzip's checksum, at the end of the file, makes a damaged or shortened one throw. */
async function* readLines(file: string): AsyncGenerator<string[]> {
  const input = pipeline(createReadStream(file), createGunzip({ chunkSize: 256 * 1024 }), () => {});
  let unfinished = '';
  try {
    for await (const text of input.setEncoding('utf8')) {
      const lines = (unfinished + text).split('\n');
      unfinished = lines.pop()!;
      if (lines.length > 0) yield lines;
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    throw new OperatorError(`${file} is damaged, or is not a store-delivery backup. Nothing was restored.`);
  }
}

/** Reads the whole file, so that a damaged one is refused before any database is touched. */
export async function checkBackup(file: string): Promise<BackupHeader> {
  let header: BackupHeader | undefined;
  for await (const [first = ''] of readLines(file)) {
    if (!header && !first.startsWith(`{"format":"${BACKUP_FORMAT}"`)) break;
    header ??= JSON.parse(first) as BackupHeader;
  }
  if (!header) throw new OperatorError(`${file} is not a store-delivery backup.`);
  if (!knownMigrations().includes(header.migration)) {
    throw new OperatorError(`A newer release (${header.release}) made this backup. Upgrade store-delivery first.`);
  }
  return header;
}

/**
 * Fills an empty database: makes the tables as they were when the backup was written, loads them, and then runs the
 * later migrations as an upgrade would. Gives the count of rows loaded.
 */
export async function restoreBackup(tx: Db, file: string, { mode, migration }: BackupHeader): Promise<number> {
  await lockForMigration(tx, mode);
  if (await storedMode(tx)) await dropUnusedShop(tx);
  await migrate(tx, migration);
  const count = await withoutIndexes(tx, () => loadRows(tx, file));
  await analyseNewTables(tx);
  await migrate(tx);
  await analyseNewTables(tx);
  await storeMode(tx, mode);
  return count;
}

/** A server that was only started leaves empty tables, which may be newer than the backup's. */
async function dropUnusedShop(tx: Db): Promise<void> {
  for (const { name } of await listTables(tx)) {
    if (name !== 'installation' && (await rowsOf(tx, sql`select from ${sql.identifier(name)} limit 1`)).length > 0) {
      throw new OperatorError('This database is not empty. Set DATABASE_URL or DATA_DIR to a new one.');
    }
  }
  // Objects that belong to an extension (deptype e) or to a table (i) are not ours to drop.
  const objects = await rowsOf<{ drop: string }>(
    tx,
    sql`select format('drop %s if exists %s cascade', type, identity) as drop
        from pg_depend, pg_identify_object(classid, objid, 0)
        where refobjid = 'public'::regnamespace and type in ('table', 'sequence', 'function', 'type')
          and objid not in (select objid from pg_depend where deptype in ('e', 'i'))`,
  );
  for (const { drop } of objects) await tx.execute(sql.raw(drop));
  await tx.execute(sql`drop table drizzle.__drizzle_migrations`);
}

/**
 * Building an index once is many times quicker than updating it for each row. Without foreign keys the tables load in
 * any order, and putting the keys back checks every row.
 */
async function withoutIndexes<Result>(tx: Db, load: () => Promise<Result>): Promise<Result> {
  // Foreign keys rest on indexes, so they are dropped first and added last.
  const parts = await rowsOf<{ drop: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add,
          contype = 'f' as is_foreign_key
        from pg_constraint where contype in ('f', 'p', 'u', 'x') and connamespace = 'public'::regnamespace
        union all
        select format('drop index %I', indexname), indexdef, false
        from pg_indexes where schemaname = 'public' and indexname not in (select conname from pg_constraint)
        order by is_foreign_key desc`,
  );
  for (const { drop } of parts) await tx.execute(sql.raw(drop));
  const result = await load();
  for (const { add } of parts.reverse()) await tx.execute(sql.raw(add));
  return result;
}

async function analyseNewTables(tx: Db): Promise<void> {
  const tables = await rowsOf<{ name: string }>(
    tx,
    sql`select tablename as name from pg_tables where schemaname = 'public'
        except select tablename from pg_stats where schemaname = 'public'`,
  );
  for (const { name } of tables) await tx.execute(sql`analyze ${sql.identifier(name)}`);
}

/** `lines` are as the file has them: each is one row's text form, as a JSON string. */
async function insertLines(tx: Db, table: Table, lines: string[]): Promise<void> {
  const [name, columns] = [sql.identifier(table.name), sql.raw(table.columns)];
  await tx.execute(
    sql`insert into ${name} (${columns}) overriding system value select ${columns}
        from unnest(array(select json_array_elements_text(${`[${lines.join()}]`}::json)::public.${name}))`,
  );
}

async function loadRows(tx: Db, file: string): Promise<number> {
  const tables = await listTables(tx);
  let table: Table | undefined;
  let batch: string[] = [];
  let characters = 0;
  let count = 0;
  let inserting = Promise.resolve();

  /** Starts the batch's insert without waiting for it, so that the next batch is read meanwhile. */
  async function flush(): Promise<void> {
    await inserting;
    if (batch.length === 0) return;
    if (!table) throw new OperatorError('The backup holds a table that is not ours. Nothing was restored.');
    inserting = insertLines(tx, table, batch);
    inserting.catch(() => {}); // The next `await inserting` throws it.
    count += batch.length;
    batch = [];
    characters = 0;
  }

  // A migration may have written rows that the backup holds too.
  for (const { name } of tables) await tx.execute(sql`delete from ${sql.identifier(name)}`);
  for await (const lines of readLines(file)) {
    for (const line of lines) {
      if (line.startsWith('"')) {
        batch.push(line);
        characters += line.length;
        if (characters >= BATCH_CHARACTERS) await flush();
        continue;
      }
      await flush();
      await inserting;
      const marker = JSON.parse(line) as BackupHeader | BackupMarker;
      if ('table' in marker) table = tables.find(({ name }) => name === marker.table);
      if ('sequence' in marker) {
        await tx.execute(sql`select setval(quote_ident(${marker.sequence})::regclass, ${marker.value}::bigint)`);
      }
    }
  }
  await flush();
  await inserting;
  return count;
}
