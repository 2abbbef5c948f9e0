import { and, desc, eq, gt, inArray, lte, ne, type SQL } from 'drizzle-orm';
import type { SignedInDevice } from '../../../core/contract/accounts';
import { PAGE_MAX_SIZE } from '../../../core/rules/limits';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import { perDatabase, placeholders } from '../../db/prepared';
import { signIns } from './schema';
import { notify } from '../../db/signals';
import type { Db } from '../../db/types';
import { found, Refusal } from '../../refusal';
import { isSameHash, keyedHash } from '../../config/secrets';
import { issueAccessToken, type SignIn } from './access-tokens';

/** The NOTIFY channel that names a shopper, once one or more of their sign-ins has ended. */
export const SIGN_INS_ENDED = 'sign_ins_ended';
export const IDLE_LIMIT_SECONDS = 30 * 86_400;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

type SignInRow = typeof signIns.$inferSelect;

function refreshTokenFor(ctx: Context, id: string, rotations: number): string {
  return `${id}.${rotations}.${keyedHash(ctx, 'refresh-token', id, String(rotations))}`;
}

/** Null unless we issued the token. It may have been replaced since. */
export function readRefreshToken(ctx: Context, token: string): { signInId: string; rotations: number } | null {
  const [signInId = '', count] = token.split('.');
  const rotations = Number(count);
  return isSameHash(token, refreshTokenFor(ctx, signInId, rotations)) ? { signInId, rotations } : null;
}

async function tokensFor(ctx: Context, { id, userId, rotations }: SignInRow): Promise<TokenPair> {
  const accessToken = await issueAccessToken(ctx, { userId, signInId: id });
  return { accessToken, refreshToken: refreshTokenFor(ctx, id, rotations) };
}

const insertSignIn = perDatabase((db) =>
  db
    .insert(signIns)
    .values(placeholders('userId', 'device', 'createdAt', 'lastUsedAt'))
    .returning()
    .prepare('insert_sign_in'),
);

export async function startSignIn(tx: Db, ctx: Context, userId: string, device: string): Promise<TokenPair> {
  const now = ctx.clock.now();
  const [row] = await insertSignIn(tx).execute({ userId, device, createdAt: now, lastUsedAt: now });
  return tokensFor(ctx, row!);
}

/**
 * The token that was just replaced gives the same successor again, in case a reply was lost.
 * An older token can only be a stolen copy, so it ends the sign-in.
 */
export async function refreshSignIn(ctx: Context, refreshToken: string): Promise<TokenPair> {
  const token = readRefreshToken(ctx, refreshToken);
  if (token) {
    const now = ctx.clock.now();
    const [row] = await ctx.db
      .update(signIns)
      .set({ rotations: token.rotations + 1, lastUsedAt: now })
      .where(
        and(
          eq(signIns.id, token.signInId),
          inArray(signIns.rotations, [token.rotations, token.rotations + 1]),
          gt(signIns.lastUsedAt, secondsAfter(now, -IDLE_LIMIT_SECONDS)),
        ),
      )
      .returning();
    if (row) return tokensFor(ctx, row);
    await endSignIn(ctx.db, token.signInId);
  }
  throw new Refusal('not_signed_in', 'The refresh token is missing, expired or revoked');
}

async function endWhere(db: Db, condition: SQL | undefined): Promise<void> {
  const [ended] = await db.delete(signIns).where(condition).returning({ userId: signIns.userId });
  if (ended) await notify(db, SIGN_INS_ENDED, ended.userId);
}

export function endSignIn(db: Db, signInId: string): Promise<void> {
  return endWhere(db, eq(signIns.id, signInId));
}

export function endAllSignIns(tx: Db, userId: string): Promise<void> {
  return endWhere(tx, eq(signIns.userId, userId));
}

export function endOtherSignIns(tx: Db, { userId, signInId }: SignIn): Promise<void> {
  return endWhere(tx, and(eq(signIns.userId, userId), ne(signIns.id, signInId)));
}

export async function endOwnSignIn(db: Db, userId: string, signInId: string): Promise<void> {
  const [own] = await db
    .select()
    .from(signIns)
    .where(and(eq(signIns.userId, userId), eq(signIns.id, signInId)));
  await endSignIn(db, found(own, 'sign-in').id);
}

export async function listSignIns({ db, clock }: Context, { userId, signInId }: SignIn): Promise<SignedInDevice[]> {
  const rows = await db
    .select()
    .from(signIns)
    .where(and(eq(signIns.userId, userId), gt(signIns.lastUsedAt, secondsAfter(clock.now(), -IDLE_LIMIT_SECONDS))))
    .orderBy(desc(eq(signIns.id, signInId)), desc(signIns.lastUsedAt))
    .limit(PAGE_MAX_SIZE);
  return rows.map(({ id, device, createdAt, lastUsedAt }) => ({
    id,
    device,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
    current: id === signInId,
  }));
}

export async function purgeIdleSignIns(db: Db, now: Date): Promise<void> {
  await db.delete(signIns).where(lte(signIns.lastUsedAt, secondsAfter(now, -IDLE_LIMIT_SECONDS)));
}
