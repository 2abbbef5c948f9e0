// Where a step follows the code (a new password, the deletion summary), the code is traded for a short-lived pass.
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { isLive, lockShopperEvenIfDeleted, type Shopper } from '../../modules/accounts';
import { codeExpired, type Purpose } from '../../modules/codes';
import { issuePass, passHolder } from '../../modules/codes/passes';
import { Refusal } from '../../refusal';
import { keyedHash, randomToken } from '../../config/secrets';
import { type CodeEntry, redeemCode } from './one-time-codes';

/** The code works once, but whoever used it gets the same pass again by repeating their `requestKey`. */
export async function tradeCodeForPass(
  ctx: Context,
  { requestKey = randomToken(), ...entry }: CodeEntry & { requestKey?: string },
): Promise<string> {
  const pass = keyedHash(ctx, 'pass-for', entry.attemptId, entry.code, requestKey);
  try {
    await redeemCode(ctx, entry, (tx, { purpose, userId }) => issuePass(tx, ctx, purpose, userId!, pass));
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'code_expired')) throw error;
    await passHolder(ctx.db, ctx, entry.purpose, pass);
  }
  return pass;
}

export async function lockPassHolder(tx: Db, ctx: Context, purpose: Purpose, pass: string): Promise<Shopper> {
  const shopper = await lockShopperEvenIfDeleted(tx, await passHolder(tx, ctx, purpose, pass));
  // Whoever held the lock before us may have used the pass.
  await passHolder(tx, ctx, purpose, pass);
  if (!isLive(shopper)) throw codeExpired();
  return shopper;
}
