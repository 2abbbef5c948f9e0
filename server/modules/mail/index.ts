// The outbox. A letter is saved with the change that caused it, and sent after that commit, until a mail server takes it.
import { setTimeout as pause } from 'node:timers/promises';
import { and, eq, isNotNull, isNull, lt, lte, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { CompactEncrypt, compactDecrypt } from 'jose';
import { secondsAfter } from '../../adapters/clock';
import { MailRefused, MAILS_AT_ONCE } from '../../adapters/mailer';
import type { Context, Job } from '../../context';
import { perDatabase, placeholders } from '../../db/prepared';
import { mailOutbox } from './schema';
import type { Db } from '../../db/types';
import { keyedHash } from '../../config/secrets';
import { type Letter, writeMail } from './letters';

const NOTICE_LIFETIME_SECONDS = 7 * 86_400;
const CLAIM_SECONDS = 30;
const FIRST_RETRY_SECONDS = 5;
const LONGEST_RETRY_SECONDS = 3600;
/** After this long the next letters no longer wait for a delivery. */
const SLOW_DELIVERY_MS = 1000;

type OutboxRow = typeof mailOutbox.$inferSelect;

/** A letter with no `kind` is saved and never sent, so that a request for an unknown recipient takes as long as any other. */
export type OutboxLetter = Letter | (Omit<Letter, 'kind'> & { kind: null });

const insertLetter = perDatabase((db) => {
  const letter = placeholders('recipientHash', 'userId', 'sealedLetter', 'attemptId', 'expiresAt', 'dueAt');
  const replaced = db.$with('replaced').as(db.delete(mailOutbox).where(eq(mailOutbox.attemptId, letter.attemptId)));
  return db.with(replaced).insert(mailOutbox).values(letter).prepare('queue_mail');
});

function sealingKey(ctx: Context): Uint8Array {
  return Buffer.from(keyedHash(ctx, 'outbox-key'), 'base64url');
}

function seal(ctx: Context, letter: OutboxLetter): Promise<string> {
  return new CompactEncrypt(Buffer.from(JSON.stringify(letter)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(sealingKey(ctx));
}

async function unseal(ctx: Context, sealedLetter: string): Promise<OutboxLetter> {
  const { plaintext } = await compactDecrypt(sealedLetter, sealingKey(ctx));
  return JSON.parse(Buffer.from(plaintext).toString()) as OutboxLetter;
}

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
    sealedLetter: await seal(ctx, letter),
    attemptId: attempt?.id ?? null,
    expiresAt: attempt?.expiresAt ?? secondsAfter(now, NOTICE_LIFETIME_SECONDS),
    dueAt: now,
  });
}

export async function eraseMailTo(tx: Db, ctx: Context, email: string): Promise<void> {
  await tx.delete(mailOutbox).where(eq(mailOutbox.recipientHash, keyedHash(ctx, 'recipient', email)));
}

/**
 * Takes the next few letters, codes first. Their deadline moves out, so that no other server takes them and they come
 * due again if this one dies. A notice waits for its recipient's earlier notices, so that they arrive in order.
 */
function claimLetters(db: Db, now: Date): Promise<OutboxRow[]> {
  const { id, attemptId, recipientHash, dueAt, tries } = mailOutbox;
  const earlier = alias(mailOutbox, 'earlier');
  const earlierNotices = db
    .select()
    .from(earlier)
    .where(and(eq(earlier.recipientHash, recipientHash), lt(earlier.id, id), isNull(earlier.attemptId)));
  const next = db
    .select({ id })
    .from(mailOutbox)
    .where(and(lte(dueAt, now), or(isNotNull(attemptId), notExists(earlierNotices))))
    .orderBy(isNull(attemptId), tries, id)
    .limit(MAILS_AT_ONCE)
    .for('update', { skipLocked: true });
  return db
    .update(mailOutbox)
    .set({ dueAt: secondsAfter(now, CLAIM_SECONDS), tries: sql`${tries} + 1` })
    .where(sql`${id} = any(array${next})`)
    .returning();
}

async function deliver(ctx: Context, row: OutboxRow): Promise<void> {
  const isThisRow = eq(mailOutbox.id, row.id);
  try {
    const letter = row.expiresAt > ctx.clock.now() ? await unseal(ctx, row.sealedLetter) : null;
    if (letter?.kind) await ctx.mailer.send(writeMail(ctx.deployment, letter));
  } catch (error) {
    // The error's message is not logged, since a mail server's answer can quote the recipient.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    const willRetry = !(error instanceof MailRefused);
    ctx.log.warn({ mail: row.id, tries: row.tries, code, responseCode, willRetry }, 'mail not sent');
    if (willRetry) {
      const wait = Math.min(FIRST_RETRY_SECONDS * 2 ** (row.tries - 1), LONGEST_RETRY_SECONDS);
      await ctx.db
        .update(mailOutbox)
        .set({ dueAt: secondsAfter(ctx.clock.now(), wait) })
        .where(isThisRow);
      return;
    }
  }
  await ctx.db.delete(mailOutbox).where(isThisRow);
}

export const sendMail: Job = {
  name: 'send-mail',
  everySeconds: 5,
  async run(ctx) {
    const rows = await claimLetters(ctx.db, ctx.clock.now());
    if (rows.length === 0) return false;
    const deliveries = rows.map((row) => ctx.jobs.finishInBackground(deliver(ctx, row)));
    await Promise.race([Promise.all(deliveries), pause(SLOW_DELIVERY_MS, undefined, { ref: false })]);
    return true;
  },
};

/** Drops the letters that were sealed under another SECRET, and gives their count. */
export async function dropUnreadableMail(tx: Db, ctx: Context): Promise<number> {
  let dropped = 0;
  for (const { id, sealedLetter } of await tx.select().from(mailOutbox)) {
    if (await unseal(ctx, sealedLetter).catch(() => null)) continue;
    await tx.delete(mailOutbox).where(eq(mailOutbox.id, id));
    dropped += 1;
  }
  return dropped;
}
