// Where a step follows the code (a new password, the deletion summary), the code is traded for a short-lived pass.
import type { Context } from '../context';
import type { Db } from '../db/types';
import { isLive, lockShopperEvenIfDeleted, type Shopper } from '../modules/accounts';
import { codeExpired, type Purpose } from '../modules/codes';
import { issuePass, passHolder } from '../modules/codes/passes';
import { type CodeEntry, redeemCode } from './one-time-codes';

export function tradeCodeForPass(ctx: Context, entry: CodeEntry): Promise<string> {
  return redeemCode(ctx, entry, (tx, { purpose, userId }) => issuePass(tx, ctx, purpose, userId!));
}

export async function lockPassHolder(tx: Db, ctx: Context, purpose: Purpose, pass: string): Promise<Shopper> {
  const shopper = await lockShopperEvenIfDeleted(tx, await passHolder(tx, ctx, purpose, pass));
  // Whoever held the lock before us may have used the pass.
  await passHolder(tx, ctx, purpose, pass);
  if (!isLive(shopper)) throw codeExpired();
  return shopper;
}
