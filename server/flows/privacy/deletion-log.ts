// A backup still holds the accounts that were deleted after it was made. So the ids of deleted accounts are also kept in
// a file outside the database, one to a line, and a restore erases them again. The file also lists their payouts that
// staff have marked paid, so that a restore does not show those as owed.
import { randomBytes } from 'node:crypto';
import { appendFile, readFile } from 'node:fs/promises';
import { isNull } from 'drizzle-orm';
import { OperatorError } from '../../config/operator-error';
import type { Job } from '../../context';
import { installation } from '../../db/schema';
import type { Db } from '../../db/types';
import { listDeletedIds } from '../../modules/accounts';
import { listPaidPayoutIds } from '../../modules/wallet/payouts';

const PAID = 'paid ';
const UUID = String.raw`[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\b`;

async function ensureDeletionLog(file: string): Promise<void> {
  await appendFile(file, '', { mode: 0o600 }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot write ${file} (${code}). Set DELETION_LOG to a file that this user may write.`);
  });
}

/** A path that cannot be written stops the server at its start. */
export async function startDeletionLog(db: Db, file: string): Promise<void> {
  await ensureDeletionLog(file);
  await db.update(installation).set({ deletionLog: file });
  const deletionLogMark = `database ${randomBytes(16).toString('hex')}`;
  await db.update(installation).set({ deletionLogMark }).where(isNull(installation.deletionLogMark));
  await updateDeletionLog(db, file);
}

/** Both are null if no server of this database has kept a log. */
export async function recordedDeletionLog(db: Db): Promise<{ path: string | null; mark: string | null }> {
  return (
    await db.select({ path: installation.deletionLog, mark: installation.deletionLogMark }).from(installation)
  )[0]!;
}

export interface DeletionLog {
  path: string;
  ids: Set<string>;
  paidPayoutIds: Set<string>;
  /** One for each database whose deletions it lists. */
  marks: Set<string>;
}

export async function readDeletionLog(path: string): Promise<DeletionLog> {
  const text = await readFile(path, 'utf8');
  const every = (pattern: string): Set<string> => new Set(text.match(new RegExp(pattern, 'g')));
  return {
    path,
    ids: every(`(?<!${PAID})${UUID}`),
    paidPayoutIds: every(`(?<=${PAID})${UUID}`),
    marks: every('database [0-9a-f]{32}'),
  };
}

/** Copies from the database, so the log also gets deletions by other servers and any that a crash cut off. */
async function updateDeletionLog(db: Db, file: string): Promise<void> {
  await ensureDeletionLog(file);
  const { ids, paidPayoutIds, marks } = await readDeletionLog(file);
  const { mark } = await recordedDeletionLog(db);
  const missing = (await listDeletedIds(db)).filter((id) => !ids.has(id));
  for (const id of await listPaidPayoutIds(db)) if (!paidPayoutIds.has(id)) missing.push(PAID + id);
  if (mark && !marks.has(mark)) missing.push(mark);
  if (missing.length > 0) await appendFile(file, `${missing.join('\n')}\n`, { flush: true });
}

export const logDeletions: Job = {
  name: 'log-deletions',
  everySeconds: 15,
  async run({ db, deployment: { deletionLog } }) {
    if (deletionLog) await updateDeletionLog(db, deletionLog);
  },
};
