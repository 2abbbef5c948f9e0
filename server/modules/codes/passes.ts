import { and, eq, gt } from 'drizzle-orm';
import { PASS_LIFETIME_SECONDS } from '../../../core/rules/limits';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import { codePasses } from './schema';
import type { Db } from '../../db/types';
import { keyedHash } from '../../config/secrets';
import { codeExpired, type Purpose } from '.';

export async function issuePass(tx: Db, ctx: Context, purpose: Purpose, userId: string, token: string): Promise<void> {
  const expiresAt = secondsAfter(ctx.clock.now(), PASS_LIFETIME_SECONDS);
  await tx
    .insert(codePasses)
    .values({ tokenHash: keyedHash(ctx, 'pass', token), purpose, userId, expiresAt })
    .onConflictDoUpdate({ target: codePasses.tokenHash, set: { userId, expiresAt } });
}

/** The user id that a pass acts on. `voidCodes` ends the pass. */
export async function findPassHolder(
  db: Db,
  ctx: Context,
  purpose: Purpose,
  token: string,
): Promise<string | undefined> {
  const [pass] = await db
    .select()
    .from(codePasses)
    .where(
      and(
        eq(codePasses.tokenHash, keyedHash(ctx, 'pass', token)),
        eq(codePasses.purpose, purpose),
        gt(codePasses.expiresAt, ctx.clock.now()),
      ),
    );
  return pass?.userId;
}

export async function passHolder(db: Db, ctx: Context, purpose: Purpose, token: string): Promise<string> {
  const userId = await findPassHolder(db, ctx, purpose, token);
  if (!userId) throw codeExpired();
  return userId;
}
