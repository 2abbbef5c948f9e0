import type { Received } from '../../../core/contract';
import type { Attempt } from '../../../core/contract/accounts';
import type { Context } from '../../context';
import { createShopper } from '../../modules/accounts';
import { hashNewPassword } from '../../modules/accounts/passwords';
import { amendSignUpAttempt, codeExpired } from '../../modules/codes';
import { redeemCode, sendCode } from './one-time-codes';
import { type NewSignIn, signInAs } from './sign-in';

/** No account exists yet: the name and password belong to this attempt alone. */
export async function startSignUp(
  ctx: Context,
  { password, ...details }: Received<'POST /auth/signup', 'body'>,
  ip: string,
): Promise<Attempt> {
  return sendCode(ctx, { purpose: 'signUp', ...details, passwordHash: await hashNewPassword(password) }, ip);
}

export async function correctSignUp(
  ctx: Context,
  { attemptId, password, ...details }: Received<'PATCH /auth/signup', 'body'>,
): Promise<void> {
  await amendSignUpAttempt(ctx.db, attemptId, { ...details, passwordHash: await hashNewPassword(password) });
}

export function finishSignUp(
  ctx: Context,
  { device, ...proof }: Received<'POST /auth/verify', 'body'>,
  ip: string,
): Promise<NewSignIn> {
  return redeemCode(ctx, { purpose: 'signUp', ...proof, ip }, async (tx, { email, language, name, passwordHash }) => {
    const shopper = await createShopper(tx, {
      email,
      language,
      name: name!,
      passwordHash: passwordHash!,
      createdAt: ctx.clock.now(),
    });
    // Another attempt for this address was finished first.
    if (!shopper) throw codeExpired();
    return signInAs(tx, ctx, shopper, device);
  });
}
