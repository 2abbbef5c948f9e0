import { existsSync } from 'node:fs';
import Fastify from 'fastify';
import { randomToken } from '../config/secrets';
import { readSettings } from '../config/settings';
import type { Context } from '../context';
import { checkBackup, restoreBackup } from '../db/backup/restore';
import { openDatabase } from '../db/open';
import type { Database } from '../db/types';
import { demoEdges } from '../demo/edges';
import { readDeletionLog } from '../flows/privacy/deletion-log';
import { eraseAgain, type ErasedAgain } from '../flows/privacy/erase-again';
import { jobs } from '../jobs';
import { createJobRunner } from '../jobs/runner';
import { databaseLocation, deletionLogPath } from './with-database';

/** Loads a backup and applies the deletion log in one transaction, so a deleted account is never back for a moment. */
export async function restore(file: string): Promise<void> {
  const header = await checkBackup(file);
  const log = deletionLogPath();
  const deletedIds = existsSync(log) ? await readDeletionLog(log) : undefined;
  const database = await openDatabase({ ...databaseLocation(), mode: 'unmigrated' });
  const { rows, erased } = await database.db
    .transaction(async (tx) => ({
      rows: await restoreBackup(tx, file, header),
      erased: await eraseAgain(tx, await offlineContext(database), deletedIds ?? []),
    }))
    .finally(database.close);

  console.log(`Restored ${rows} rows from ${file}.`);
  if (erased.length > 0) printErased(erased);
  if (!deletedIds) {
    console.error(
      `There is no deletion log at ${log}. If any account was deleted after this backup, it is back: set DELETION_LOG to the server's log and restore into a new database.`,
    );
  }
}

/** Lets flows run with nothing that reaches the outside: no real mail, no real card processor and no jobs. */
async function offlineContext(database: Database): Promise<Context> {
  const edges = demoEdges(database, readSettings('demo', { SECRET: randomToken(), STAFF_KEY: randomToken() }));
  const ctx: Context = {
    ...edges,
    db: database.db,
    ipRateLimit: 'off',
    log: Fastify().log,
    jobs: createJobRunner(jobs, () => ctx),
  };
  await ctx.jobs.stop();
  return ctx;
}

function printErased(erased: ErasedAgain[]): void {
  console.log('These accounts were deleted after the backup, and are erased again. Their balances are not paid again:');
  for (const { id, balance, openOrderNumbers } of erased) {
    const orders = openOrderNumbers.length > 0 ? `  open orders, now cancelled: ${openOrderNumbers.join(', ')}` : '';
    console.log(`  ${id}  balance ${balance}${orders}`);
  }
}
