import type { Received } from '../../../core/contract';
import { isSameHash, keyedHash, randomToken } from '../../config/secrets';
import type { Context } from '../../context';
import { codeExpired } from '../../modules/codes';
import { findMemberByEmail, findMemberByToken, startStaffSignIn } from '../../modules/staff/members';
import { redeemCode } from '../accounts/one-time-codes';
import type { Actor } from './action';

const KEY_HOLDER: Actor = { id: null, name: null, role: 'manager', storeIds: null };

/** Read afresh for every request, so that a removal or a new role counts at once. */
export async function findActor(ctx: Context, bearer: string): Promise<Actor | undefined> {
  const hashOf = (key: string): string => keyedHash(ctx, 'staff-key', key);
  return isSameHash(hashOf(bearer), hashOf(ctx.deployment.staffKey)) ? KEY_HOLDER : findMemberByToken(ctx, bearer);
}

/** Gives the member's token. A repeat with the same request key gets that token again, though the code is used up. */
export async function signInMember(
  ctx: Context,
  { requestKey, ...proof }: Received<'POST /staff/auth/verify', 'body'>,
  ip: string,
): Promise<string> {
  const token = requestKey ? keyedHash(ctx, 'staff-token', proof.attemptId, proof.code, requestKey) : randomToken();
  try {
    await redeemCode(ctx, { purpose: 'staff', ...proof, ip }, async (tx, { email }) => {
      const member = await findMemberByEmail(tx, email);
      if (!member) throw codeExpired();
      await startStaffSignIn(tx, ctx, member.id, token);
    });
  } catch (error) {
    if (!(await findMemberByToken(ctx, token))) throw error;
  }
  return token;
}
