import { existsSync } from 'node:fs';
import type { Writable } from 'node:stream';
import type { Command } from 'commander';
import { OperatorError } from '../config/operator-error';
import type { RestoreOptions } from './restore';
import { databaseLocation, withDatabase } from './with-database';

/** Gives the count of rows. */
async function backUpTo(output: Writable): Promise<number> {
  const { url, dataDir } = databaseLocation();
  const { fetchBackup } = await import('../db/embedded/live-backup');
  const fetched = url ? undefined : await fetchBackup(dataDir, output);
  if (fetched !== undefined) return fetched;

  const { streamBackup } = await import('../db/backup/write');
  let count = 0;
  await withDatabase('as-is', (db) => streamBackup(db, output, (rows) => (count = rows)));
  return count;
}

export function registerBackup(program: Command): void {
  program
    .command('backup <file>')
    .description('write the database at DATABASE_URL or DATA_DIR to a new file, while the server runs or not')
    .action(async (file: string) => {
      if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
      const { writeWhole } = await import('../db/backup/write');
      console.log(`Wrote ${await writeWhole(file, backUpTo)} rows to ${file}.`);
    });

  program
    .command('restore <file>')
    .description('load a backup of either database into an empty one, at DATABASE_URL or DATA_DIR')
    .option('--without-deletion-log', 'go on if that log is lost, which brings back accounts deleted since the backup')
    .action(async (file: string, options: RestoreOptions) => (await import('./restore')).restore(file, options));
}
