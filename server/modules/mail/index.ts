// The outbox. A letter is saved with the change that caused it, and sent after that commit, until a mail server takes it.
import { eq, sql } from 'drizzle-orm';
import { CompactEncrypt, compactDecrypt } from 'jose';
import { secondsAfter } from '../../adapters/clock';
import type { Context, Job } from '../../context';
import { claimDue } from '../../db/due';
import { perDatabase, placeholders } from '../../db/prepared';
import { mailOutbox } from './schema';
import type { Db } from '../../db/types';
import { keyedHash } from '../../config/secrets';
import { type Letter, writeMail } from './letters';

const NOTICE_LIFETIME_SECONDS = 7 * 86_400;

/** A letter with no `kind` is saved and never sent, so that a request for an unknown address does the same work. */
export type OutboxLetter = Letter | (Omit<Letter, 'kind'> & { kind: null });

const insertLetter = perDatabase((db) => {
  const letter = placeholders('recipientHash', 'sealedLetter', 'attemptId', 'expiresAt', 'dueAt');
  const replaced = db.$with('replaced').as(db.delete(mailOutbox).where(eq(mailOutbox.attemptId, letter.attemptId)));
  return db.with(replaced).insert(mailOutbox).values(letter).prepare('queue_mail');
});
const deleteLetter = perDatabase((db) =>
  db
    .delete(mailOutbox)
    .where(eq(mailOutbox.id, sql.placeholder('id')))
    .prepare('delete_mail'),
);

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
    sealedLetter: await seal(ctx, letter),
    attemptId: attempt?.id ?? null,
    expiresAt: attempt?.expiresAt ?? secondsAfter(now, NOTICE_LIFETIME_SECONDS),
    dueAt: now,
  });
}

export async function eraseMailTo(tx: Db, ctx: Context, email: string): Promise<void> {
  await tx.delete(mailOutbox).where(eq(mailOutbox.recipientHash, keyedHash(ctx, 'recipient', email)));
}

async function deliver(ctx: Context, row: typeof mailOutbox.$inferSelect): Promise<void> {
  try {
    const letter = row.expiresAt > ctx.clock.now() ? await unseal(ctx, row.sealedLetter) : null;
    if (letter?.kind) await ctx.mailer.send(writeMail(ctx.deployment, letter));
    await deleteLetter(ctx.db).execute({ id: row.id });
  } catch (error) {
    // Not the message: a mail server's answer can quote the address.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    ctx.log.warn({ mail: row.id, tries: row.tries, code, responseCode }, 'mail not sent, will try again');
  }
}

export const sendMail: Job = {
  name: 'send-mail',
  everySeconds: 5,
  async run(ctx) {
    const rows = await claimDue(ctx.db, mailOutbox, ctx.clock.now());
    const queues = new Map<string, Promise<void>>();
    // Recipients side by side, each one's letters in the order they were written.
    for (const row of rows.toSorted((a, b) => a.id - b.id)) {
      const earlier = queues.get(row.recipientHash) ?? Promise.resolve();
      queues.set(
        row.recipientHash,
        earlier.then(() => deliver(ctx, row)),
      );
    }
    await Promise.all(queues.values());
    return rows.length > 0;
  },
};
