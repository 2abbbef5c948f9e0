import { existsSync } from 'node:fs';
import Fastify from 'fastify';
import { OperatorError } from '../config/operator-error';
import { randomToken } from '../config/secrets';
import { readSettings } from '../config/settings';
import type { Context } from '../context';
import { checkBackup, restoreBackup } from '../db/backup/restore';
import { openDatabase } from '../db/open';
import type { Database, Db } from '../db/types';
import { demoEdges } from '../demo/edges';
import { type DeletionLog, readDeletionLog, recordedDeletionLog } from '../flows/privacy/deletion-log';
import { eraseAgain, type ErasedAgain } from '../flows/privacy/erase-again';
import { jobs } from '../jobs';
import { createJobRunner } from '../jobs/runner';
import { markPaidAgain } from '../modules/wallet/payouts';
import { databaseLocation, deletionLogPath } from './with-database';

export interface RestoreOptions {
  withoutDeletionLog?: boolean;
}

/** Loads a backup and applies the deletion log in one transaction, so a deleted account is never back for a moment. */
export async function restore(file: string, options: RestoreOptions): Promise<void> {
  const header = await checkBackup(file);
  const database = await openDatabase({ ...databaseLocation(), mode: 'unmigrated' });
  const { rows, logs, paidSince, erased, droppedMails } = await database.db
    .transaction(async (tx) => {
      const rows = await restoreBackup(tx, file, header);
      const logs = await findDeletionLogs(tx, options);
      const deletedIds = new Set(logs.flatMap(({ ids }) => [...ids]));
      const ctx = await offlineContext(database);
      const paidIds = new Set(logs.flatMap(({ paidPayoutIds }) => [...paidPayoutIds]));
      const paidSince = await markPaidAgain(tx, paidIds, ctx.clock.now());
      return { rows, logs, paidSince, ...(await eraseAgain(tx, ctx, deletedIds)) };
    })
    .finally(database.close);

  console.log(`Restored ${rows} rows from ${file}.`);
  for (const { path, ids } of logs) console.log(`Deleted accounts listed in ${path}: ${ids.size}.`);
  if (logs.length === 0)
    console.log(`There is no deletion log at ${deletionLogPath()}, so no account was erased again.`);
  if (paidSince > 0) console.log(`Payouts made since the backup, and marked as paid again: ${paidSince}.`);
  if (erased.length > 0) printErased(erased);
  if (droppedMails > 0) {
    console.log(
      `Unsent mails left out: ${droppedMails}. To keep other shoppers' mail, restore with the server's SECRET set.`,
    );
  }
}

/** Looks where the settings say, and where the server that was backed up kept its log. */
async function findDeletionLogs(tx: Db, { withoutDeletionLog }: RestoreOptions): Promise<DeletionLog[]> {
  const { path: recorded, mark } = await recordedDeletionLog(tx);
  const paths = [...new Set([deletionLogPath(), recorded ?? deletionLogPath()])].filter(existsSync);
  const logs = await Promise.all(paths.map(readDeletionLog));
  // A server that starts on a new machine makes a log too, but that one knows none of this database's deletions.
  if (mark && !logs.some(({ marks }) => marks.has(mark)) && !withoutDeletionLog) {
    const cause =
      logs.length > 0
        ? `the deletion log at ${paths.join(' and ')} is of another database, such as a new one that a server was started on`
        : `the deletion log ${recorded} is missing`;
    throw new OperatorError(
      `Nothing was restored, because ${cause}. Set DELETION_LOG to the newest copy of the backed-up server's log. If it is lost, pass --without-deletion-log, which brings back the accounts deleted since the backup.`,
    );
  }
  return logs;
}

/** Lets flows run with nothing that reaches the outside: no real mail, no real card processor and no jobs. */
async function offlineContext(database: Database): Promise<Context> {
  const SECRET = process.env.SECRET?.trim() || randomToken();
  const edges = demoEdges(database, readSettings('demo', { SECRET, STAFF_KEY: randomToken() }));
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
