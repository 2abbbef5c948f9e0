import { and, eq, gt } from 'drizzle-orm';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import { codePasses } from './schema';
import type { Db } from '../../db/types';
import { keyedHash } from '../../config/secrets';
import { codeExpired, type Purpose } from '.';

const LIFETIME_SECONDS = 900;

export async function issuePass(tx: Db, ctx: Context, purpose: Purpose, userId: string, token: string): Promise<void> {
  const expiresAt = secondsAfter(ctx.clock.now(), LIFETIME_SECONDS);
  await tx.insert(codePasses).values({ tokenHash: keyedHash(ctx, 'pass', token), purpose, userId, expiresAt });
}

/** The user id that a pass acts on. `voidCodes` ends the pass. */
export async function passHolder(db: Db, ctx: Context, purpose: Purpose, token: string): Promise<string> {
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
  if (!pass) throw codeExpired();
  return pass.userId;
}
