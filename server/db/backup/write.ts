import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { version } from '../../../package.json';
import { BACKUP_FORMAT, type BackupHeader, type BackupLine, dataTables, liftTimeLimits, rowsOf } from './format';
import { appliedMigrations } from '../migrate';
import { installation } from '../schema';
import type { Db } from '../types';

const line = (value: BackupHeader | BackupLine): string => `${JSON.stringify(value)}\n`;

/** Writes the database as it stood at one moment. The file appears only when it is whole. Gives the count of rows. */
export async function writeBackup(db: Db, file: string): Promise<number> {
  let count = 0;

  async function* lines(tx: Db): AsyncGenerator<string> {
    await liftTimeLimits(tx);
    const [marked] = await tx.select().from(installation);
    const migration = Math.max(...(await appliedMigrations(tx)));
    yield line({ format: BACKUP_FORMAT, release: version, mode: marked!.mode, migration });
    for (const { name } of await dataTables(tx)) {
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
    const sequences = await rowsOf<BackupLine>(
      tx,
      sql`select sequencename as sequence, last_value::text as value from pg_sequences
          where schemaname = 'public' and last_value is not null`,
    );
    yield* sequences.map(line);
  }

  const draft = `${file}.part`;
  try {
    await db.transaction(
      (tx) => pipeline(lines(tx), createGzip(), createWriteStream(draft, { mode: 0o600, flush: true })),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  return count;
}
