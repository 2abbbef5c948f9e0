// A backup still holds the accounts that were deleted after it was made. So the ids of deleted accounts are also kept in
// a file outside the database, one to a line, and a restore erases them again.
import { appendFile, readFile } from 'node:fs/promises';
import { OperatorError } from '../../config/operator-error';
import type { Job } from '../../context';
import { installation } from '../../db/schema';
import type { Db } from '../../db/types';
import { listDeletedIds } from '../../modules/accounts';

async function ensureDeletionLog(file: string): Promise<void> {
  await appendFile(file, '', { mode: 0o600 }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot write ${file} (${code}). Set DELETION_LOG to a file that this user may write.`);
  });
}

/** A path that cannot be written stops the server at its start. */
export async function startDeletionLog(db: Db, file: string): Promise<void> {
  await ensureDeletionLog(file);
  await db.update(installation).set({ deletionLog: file });
}

/** Null if no server of this database has kept one. */
export async function recordedDeletionLog(db: Db): Promise<string | null> {
  return (await db.select().from(installation))[0]!.deletionLog;
}

export async function readDeletionLog(file: string): Promise<Set<string>> {
  return new Set((await readFile(file, 'utf8')).match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\b/g));
}

/** Copies from the database, so the log also gets deletions by other servers and any that a crash cut off. */
export const logDeletions: Job = {
  name: 'log-deletions',
  everySeconds: 15,
  async run({ db, deployment: { deletionLog } }) {
    if (!deletionLog) return;
    await ensureDeletionLog(deletionLog);
    const logged = await readDeletionLog(deletionLog);
    const missing = (await listDeletedIds(db)).filter((id) => !logged.has(id));
    if (missing.length > 0) await appendFile(deletionLog, `${missing.join('\n')}\n`, { flush: true });
  },
};
