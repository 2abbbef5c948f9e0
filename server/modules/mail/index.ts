// The outbox. A letter is saved with the change that caused it, and sent after that commit, until a mail server takes it.
import { setTimeout as pause } from 'node:timers/promises';
import { and, eq, gt, isNotNull, isNull, lte, max, notInArray, or, sql } from 'drizzle-orm';
import { secondsAfter } from '../../adapters/clock';
import { MailRefused, MAILS_AT_ONCE } from '../../adapters/mailer';
import type { Context, Job } from '../../context';
import { perDatabase, placeholders } from '../../db/prepared';
import { mailOutbox } from './schema';
import type { Db } from '../../db/types';
import { keyedHash } from '../../config/secrets';
import { type Letter, writeMail } from './letters';
import { canUnseal, seal, unseal } from './seal';

const NOTICE_LIFETIME_SECONDS = 7 * 86_400;
const CLAIM_SECONDS = 30;
const FIRST_RETRY_SECONDS = 5;
const LONGEST_RETRY_SECONDS = 3600;
/** A round is short, so that a new code never waits long behind other mail or a slow recipient. */
const ROUND = { letters: 100, ms: 1000 };

type OutboxRow = typeof mailOutbox.$inferSelect;

/** A letter with no `kind` is saved and never sent, so that a request for an unknown recipient takes as long as any other. */
export type OutboxLetter = Letter | (Omit<Letter, 'kind'> & { kind: null });

const insertLetter = perDatabase((db) => {
  const letter = placeholders('recipientHash', 'userId', 'sealedLetter', 'attemptId', 'expiresAt', 'dueAt');
  const replaced = db.$with('replaced').as(db.delete(mailOutbox).where(eq(mailOutbox.attemptId, letter.attemptId)));
  return db.with(replaced).insert(mailOutbox).values(letter).prepare('queue_mail');
});

/** Wake `sendMail` after the commit. A letter about an attempt replaces the unsent one, and expires with the code. */
export async function queueMail(
  tx: Db,
  ctx: Context,
  letter: OutboxLetter,
  attempt?: { id: string; expiresAt: Date },
): Promise<void> {
  const now = ctx.clock.now();
  await insertLetter(tx).execute({
    recipientHash: keyedHash(ctx, 'recipient', letter.to),
    userId: letter.userId ?? null,
    sealedLetter: seal(ctx, JSON.stringify(letter)),
    attemptId: attempt?.id ?? null,
    expiresAt: attempt?.expiresAt ?? secondsAfter(now, NOTICE_LIFETIME_SECONDS),
    dueAt: now,
  });
}

/** Drops the letters that `work` queues. Only for a database that no server is using. */
export async function withoutMail<Result>(tx: Db, work: () => Promise<Result>): Promise<Result> {
  const [newest] = await tx.select({ id: max(mailOutbox.id) }).from(mailOutbox);
  const result = await work();
  await tx.delete(mailOutbox).where(gt(mailOutbox.id, newest?.id ?? 0));
  return result;
}

/**
 * Takes the next letters, codes first. Their deadline moves out, so that no other server takes them and they come due
 * again if this one dies. A notice waits while another to its recipient is being sent or retried, to keep their order.
 */
const claimLetters = perDatabase((db) => {
  const { id, attemptId, recipientHash, dueAt } = mailOutbox;
  const { now, until } = placeholders('now', 'until');
  const busyRecipients = db
    .select({ recipientHash })
    .from(mailOutbox)
    .where(and(gt(dueAt, now), isNull(attemptId)));
  const next = db
    .select({ id })
    .from(mailOutbox)
    .where(and(lte(dueAt, now), or(isNotNull(attemptId), notInArray(recipientHash, busyRecipients))))
    .orderBy(isNull(attemptId), id)
    .limit(ROUND.letters)
    .for('update', { skipLocked: true });
  return db
    .update(mailOutbox)
    .set({ dueAt: until })
    .where(sql`${id} = any(array${next})`)
    .returning()
    .prepare('claim_mail');
});

const isAmongIds = sql`${mailOutbox.id} = any(${sql.placeholder('ids')})`;
const removeLetters = perDatabase((db) => db.delete(mailOutbox).where(isAmongIds).prepare('remove_mail'));
const releaseLetters = perDatabase((db) =>
  db.update(mailOutbox).set(placeholders('dueAt')).where(isAmongIds).prepare('release_mail'),
);

/** False when the letter is to be tried again. */
async function deliver(ctx: Context, row: OutboxRow): Promise<boolean> {
  try {
    if (row.expiresAt <= ctx.clock.now()) return true;
    const letter = JSON.parse(unseal(ctx, row.sealedLetter)) as OutboxLetter;
    if (letter.kind) await ctx.mailer.send(writeMail(ctx.deployment, letter));
    return true;
  } catch (error) {
    // The error's message is not logged, since a mail server's answer can quote the recipient.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    const willRetry = !(error instanceof MailRefused);
    const tries = row.tries + 1;
    ctx.log.warn({ mail: row.id, tries, code, responseCode, willRetry }, 'mail not sent');
    if (!willRetry) return true;
    const dueAt = secondsAfter(ctx.clock.now(), Math.min(FIRST_RETRY_SECONDS * 2 ** row.tries, LONGEST_RETRY_SECONDS));
    await ctx.db.update(mailOutbox).set({ dueAt, tries }).where(eq(mailOutbox.id, row.id));
    return false;
  }
}

/** Each code is a queue of its own, and each recipient's notices are one. Codes lead, and then first tries. */
function toQueues(rows: OutboxRow[]): OutboxRow[][] {
  const queues = new Map<string, OutboxRow[]>();
  for (const row of rows.toSorted((one, other) => one.id - other.id)) {
    const name = row.attemptId ?? row.recipientHash;
    queues.set(name, [...(queues.get(name) ?? []), row]);
  }
  const rank = ([first]: OutboxRow[]): number => (first!.attemptId ? 0 : 2) + Math.sign(first!.tries);
  return [...queues.values()].sort((one, other) => rank(one) - rank(other));
}

/** Sends for one round's time, and gives back what it did not get to. A slow delivery ends by itself afterwards. */
async function sendRound(ctx: Context): Promise<boolean> {
  const { db, jobs } = ctx;
  const now = ctx.clock.now();
  const rows = await claimLetters(db).execute({ now, until: secondsAfter(now, CLAIM_SECONDS) });
  if (rows.length === 0) return false;
  const queues = toQueues(rows);
  const untried = new Set(rows.map(({ id }) => id));
  const finished: number[] = [];
  let isOver = false;

  async function sendQueues(): Promise<void> {
    for (let queue; (queue = queues.shift());) {
      for (const row of queue) {
        if (isOver) return;
        untried.delete(row.id);
        if (!(await deliver(ctx, row))) break;
        if (isOver) {
          await removeLetters(db).execute({ ids: [row.id] });
          return jobs.wake(sendMail.name);
        }
        finished.push(row.id);
      }
    }
  }

  const senders = Array.from({ length: MAILS_AT_ONCE }, () => jobs.finishInBackground(sendQueues()));
  await Promise.race([Promise.all(senders), pause(ROUND.ms, undefined, { ref: false })]);
  isOver = true;
  await removeLetters(db).execute({ ids: finished });
  if (untried.size > 0) await releaseLetters(db).execute({ ids: [...untried], dueAt: now });
  return untried.size > 0 || rows.length === ROUND.letters;
}

export const sendMail: Job = { name: 'send-mail', everySeconds: 5, run: sendRound };

/** Drops the letters that were sealed under another SECRET, and gives their count. */
export async function dropUnreadableMail(tx: Db, ctx: Context): Promise<number> {
  let dropped = 0;
  for (const { id, sealedLetter } of await tx.select().from(mailOutbox)) {
    if (canUnseal(ctx, sealedLetter)) continue;
    await tx.delete(mailOutbox).where(eq(mailOutbox.id, id));
    dropped += 1;
  }
  return dropped;
}
