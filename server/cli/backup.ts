import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import { OperatorError } from '../config/operator-error';
import { withDatabase } from './with-database';

export function registerBackup(program: Command): void {
  program
    .command('backup <file>')
    .description('write the database at DATABASE_URL or DATA_DIR to a new file (stop an embedded one first)')
    .action(async (file: string) => {
      if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
      const { writeBackup } = await import('../db/backup/write');
      console.log(`Wrote ${await withDatabase('as-is', (db) => writeBackup(db, file))} rows to ${file}.`);
    });

  program
    .command('restore <file>')
    .description('load a backup of either database into an empty one, at DATABASE_URL or DATA_DIR')
    .action(async (file: string) => {
      const { checkBackup, restoreBackup } = await import('../db/backup/restore');
      const { mode } = await checkBackup(file);
      console.log(`Restored ${await withDatabase(mode, (db) => restoreBackup(db, file))} rows from ${file}.`);
    });
}
