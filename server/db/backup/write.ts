import { open, rename, rm } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { version } from '../../../package.json';
import { BACKUP_FORMAT, type BackupHeader, type BackupMarker, listTables, rowsOf } from './format';
import { appliedMigrations, storedMode } from '../migrate';
import type { Db } from '../types';

const line = (value: BackupHeader | BackupMarker | string): string => `${JSON.stringify(value)}\n`;

/** Writes the database as it stood at one moment. `onCounted` gets the count of rows, before `output` is ended. */
export async function streamBackup(db: Db, output: Writable, onCounted: (rows: number) => void): Promise<void> {
  let count = 0;

  async function* lines(tx: Db): AsyncGenerator<string> {
    const migration = Math.max(...(await appliedMigrations(tx)));
    yield line({ format: BACKUP_FORMAT, release: version, mode: (await storedMode(tx))!, migration });
    for (const { name } of await listTables(tx)) {
      yield line({ table: name });
      await tx.execute(
        sql`declare backup cursor for select whole_row::text as text from ${sql.identifier(name)} whole_row`,
      );
      for (let rows; (rows = await rowsOf<{ text: string }>(tx, sql`fetch 200 from backup`)).length > 0;) {
        count += rows.length;
        yield rows.map(({ text }) => line(text)).join('');
      }
      await tx.execute(sql`close backup`);
    }
    const sequences = await rowsOf<BackupMarker>(
      tx,
      sql`select sequencename as sequence, last_value::text as value from pg_sequences
          where schemaname = 'public' and last_value is not null`,
    );
    yield* sequences.map(line);
    onCounted(count);
  }

  await db.transaction((tx) => pipeline(lines(tx), createGzip(), output), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

/** Makes a file that only its owner can read, and that appears only when it is whole. */
export async function writeWhole<Result>(file: string, write: (output: Writable) => Promise<Result>): Promise<Result> {
  const draft = `${file}.part`;
  const output = (await open(draft, 'w', 0o600)).createWriteStream({ flush: true });
  try {
    const result = await write(output);
    await rename(draft, file);
    return result;
  } finally {
    output.destroy();
    await rm(draft, { force: true });
  }
}
