import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../../config/operator-error';
import {
  BACKUP_FORMAT,
  type BackupHeader,
  type BackupLine,
  dataTables,
  liftTimeLimits,
  rowsOf,
  type Table,
} from './format';
import { knownMigrations } from '../migrate';
import type { Db } from '../types';

const BATCH_CHARACTERS = 2_000_000;

/** Gzip's checksum and length, at the end of the file, make a damaged or shortened one throw. */
async function* readLines(file: string): AsyncGenerator<unknown> {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    for await (const text of createInterface({ input })) yield JSON.parse(text);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    throw new OperatorError(`${file} is damaged, or is not a store-delivery backup. Nothing was restored.`);
  } finally {
    input.destroy();
  }
}

/** Reads the whole file, so that a damaged one is refused before any database is touched. */
export async function checkBackup(file: string): Promise<BackupHeader> {
  let header: BackupHeader | undefined;
  for await (const line of readLines(file)) {
    header ??= line as BackupHeader;
    if (header?.format !== BACKUP_FORMAT) break;
  }
  if (header?.format !== BACKUP_FORMAT) throw new OperatorError(`${file} is not a store-delivery backup.`);
  if (header.migration !== knownMigrations().at(-1)) {
    throw new OperatorError(
      `This backup has other tables than this release. Restore it with store-delivery ${header.release}.`,
    );
  }
  return header;
}

/** Fills an empty database, all or nothing. Gives the count of rows. */
export function restoreBackup(db: Db, file: string): Promise<number> {
  return db.transaction(async (tx) => {
    await liftTimeLimits(tx);
    const tables = await dataTables(tx);
    for (const { name } of tables) {
      if ((await rowsOf(tx, sql`select 1 from ${sql.identifier(name)} limit 1`)).length > 0) {
        throw new OperatorError('This database is not empty. Set DATABASE_URL or DATA_DIR to a new one.');
      }
    }
    // With the foreign keys lifted the tables load in any order, and putting them back checks every row.
    const keys = await rowsOf<{ lift: string; putBack: string }>(
      tx,
      sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
            format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "putBack"
          from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
    );
    for (const { lift } of keys) await tx.execute(sql.raw(lift));
    const count = await load(tx, tables, file);
    for (const { putBack } of keys) await tx.execute(sql.raw(putBack));
    for (const { name } of tables) await tx.execute(sql`analyze ${sql.identifier(name)}`);
    return count;
  });
}

async function load(tx: Db, tables: Table[], file: string): Promise<number> {
  let table: Table | undefined;
  let batch: string[] = [];
  let characters = 0;
  let count = 0;

  async function flush(): Promise<void> {
    if (batch.length === 0) return;
    if (!table) throw new OperatorError('The backup holds a table that is not ours. Nothing was restored.');
    const [name, columns] = [sql.identifier(table.name), sql.raw(table.columns)];
    await tx.execute(
      sql`insert into ${name} (${columns}) overriding system value select ${columns}
          from unnest(array(select json_array_elements_text(${JSON.stringify(batch)}::text::json)::public.${name}))`,
    );
    count += batch.length;
    batch = [];
    characters = 0;
  }

  for await (const line of readLines(file) as AsyncGenerator<BackupHeader | BackupLine>) {
    if (typeof line === 'string') {
      batch.push(line);
      characters += line.length;
      if (characters >= BATCH_CHARACTERS) await flush();
    } else if ('table' in line) {
      await flush();
      table = tables.find(({ name }) => name === line.table);
    } else if ('sequence' in line) {
      await tx.execute(sql`select setval(quote_ident(${line.sequence})::regclass, ${line.value}::text::bigint)`);
    }
  }
  await flush();
  return count;
}
