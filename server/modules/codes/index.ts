import { randomInt, randomUUID } from 'node:crypto';
import { and, eq, gt, inArray, lt, lte, or, sql } from 'drizzle-orm';
import { v5 as uuidFrom } from 'uuid';
import { CODE_LENGTH, CODE_LIFETIME_SECONDS, CODE_TRIES } from '../../../core/rules/limits';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import { perDatabase, placeholders } from '../../db/prepared';
import { codeAttempts as attempts, codePasses } from './schema';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';
import { isSameHash, keyedHash } from '../../config/secrets';

export type CodeAttempt = typeof attempts.$inferSelect;
export type Purpose = CodeAttempt['purpose'];
export type AttemptDraft = Omit<typeof attempts.$inferInsert, 'codeHash' | 'wrongTries' | 'expiresAt'>;

/** How long after its code expired an attempt can still ask for a new one. */
const ABANDONED_AFTER_SECONDS = 86_400;

const hasId = eq(attempts.id, sql.placeholder('id'));
const readById = perDatabase((db) => db.select().from(attempts).where(hasId).prepare('attempt_by_id'));
const lockById = perDatabase((db) => db.select().from(attempts).where(hasId).for('update').prepare('lock_attempt'));
const deleteById = perDatabase((db) => db.delete(attempts).where(hasId).prepare('delete_attempt'));
const upsert = perDatabase((db) => {
  const whose = placeholders('id', 'purpose', 'email', 'language', 'userId', 'name', 'passwordHash');
  const code = { ...placeholders('codeHash', 'expiresAt'), wrongTries: 0 };
  const row = { ...whose, ...code };
  return db
    .insert(attempts)
    .values(row)
    .onConflictDoUpdate({ target: attempts.id, set: row })
    .returning()
    .prepare('save_attempt');
});

export function codeExpired(): Refusal {
  return new Refusal('code_expired', 'The code has expired or has been used');
}

function codeLocked(): Refusal {
  return new Refusal('code_locked', 'Too many wrong tries. Ask for a new code');
}

export function drawCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** A repeated request gets the same id. The id is a keyed hash, so nobody can pick a key that gives someone else's. */
export function attemptIdFor(
  ctx: Context,
  { purpose, email }: AttemptDraft,
  requestKey: string,
  requester = '',
): string {
  return uuidFrom(keyedHash(ctx, 'attempt-id', purpose, email, requester, requestKey), uuidFrom.URL);
}

/** Starts an attempt, or gives one that has an id a fresh start. With a null code, every try will be wrong. */
export async function saveAttempt(
  tx: Db,
  ctx: Context,
  draft: AttemptDraft,
  code: string | null,
  lifetimeSeconds = CODE_LIFETIME_SECONDS,
): Promise<CodeAttempt> {
  const id = draft.id ?? randomUUID();
  const [attempt] = await upsert(tx).execute({
    userId: null,
    name: null,
    passwordHash: null,
    ...draft,
    id,
    codeHash: code && keyedHash(ctx, 'code', id, code),
    expiresAt: secondsAfter(ctx.clock.now(), lifetimeSeconds),
  });
  return attempt!;
}

/** Leaves the code, its tries and its time as they are. */
export async function amendSignUpAttempt(
  db: Db,
  id: string,
  details: Pick<CodeAttempt, 'name' | 'language' | 'passwordHash'>,
): Promise<void> {
  const isSignUp = and(eq(attempts.id, id), eq(attempts.purpose, 'signUp'));
  const [amended] = await db.update(attempts).set(details).where(isSignUp).returning({ id: attempts.id });
  if (!amended) throw codeExpired();
}

export async function findAttempt(db: Db, id: string): Promise<CodeAttempt | undefined> {
  const [attempt] = await readById(db).execute({ id });
  return attempt;
}

export async function readAttempt(db: Db, id: string): Promise<CodeAttempt> {
  const attempt = await findAttempt(db, id);
  if (!attempt) throw codeExpired();
  return attempt;
}

export async function lockAttempt(tx: Db, id: string): Promise<CodeAttempt> {
  const [attempt] = await lockById(tx).execute({ id });
  if (!attempt) throw codeExpired();
  return attempt;
}

export async function findOpenAttempt(db: Db, id: string, now: Date): Promise<CodeAttempt | undefined> {
  const isOpen = and(lt(attempts.wrongTries, CODE_TRIES), gt(attempts.expiresAt, now));
  const [attempt] = await db
    .select()
    .from(attempts)
    .where(and(eq(attempts.id, id), isOpen));
  return attempt;
}

export function requireOpen(attempt: CodeAttempt, now: Date): void {
  if (attempt.wrongTries >= CODE_TRIES) throw codeLocked();
  if (attempt.expiresAt <= now) throw codeExpired();
}

export function isRightCode(ctx: Context, { id, codeHash }: CodeAttempt, code: string): boolean {
  return isSameHash(keyedHash(ctx, 'code', id, code), codeHash ?? '');
}

/** Uses up a right code. For a wrong one the refusal is returned, since throwing it would undo the count. */
export async function judgeCode(tx: Db, ctx: Context, attempt: CodeAttempt, code: string): Promise<Refusal | null> {
  if (isRightCode(ctx, attempt, code)) {
    await deleteById(tx).execute({ id: attempt.id });
    return null;
  }
  const wrongTries = attempt.wrongTries + 1;
  await tx.update(attempts).set({ wrongTries }).where(eq(attempts.id, attempt.id));
  return wrongCode(wrongTries);
}

export function wrongCode(wrongTries: number): Refusal {
  const triesLeft = CODE_TRIES - wrongTries;
  return triesLeft > 0 ? new Refusal('code_wrong', 'The code is wrong', { triesLeft }) : codeLocked();
}

/**
 * Makes an account's open codes and passes useless. Attempts that a stranger could have started are kept,
 * with no right code, because their disappearance would show that the account exists.
 */
export async function voidCodes(tx: Db, userId: string): Promise<void> {
  const isTheirs = eq(attempts.userId, userId);
  await tx.delete(attempts).where(and(isTheirs, inArray(attempts.purpose, SIGNED_IN_PURPOSES)));
  await tx.update(attempts).set({ userId: null, codeHash: null }).where(isTheirs);
  await tx.delete(codePasses).where(eq(codePasses.userId, userId));
}

export const SIGNED_IN_PURPOSES: Purpose[] = ['emailChange', 'deletion'];

export async function eraseCodes(tx: Db, userId: string, email: string): Promise<void> {
  await tx.delete(attempts).where(or(eq(attempts.userId, userId), eq(attempts.email, email)));
  await tx.delete(codePasses).where(eq(codePasses.userId, userId));
}

export async function purgeCodes(db: Db, now: Date): Promise<void> {
  await db.delete(attempts).where(lte(attempts.expiresAt, secondsAfter(now, -ABANDONED_AFTER_SECONDS)));
  await db.delete(codePasses).where(lte(codePasses.expiresAt, now));
}
