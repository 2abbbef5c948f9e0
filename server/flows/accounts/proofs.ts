// What a signed-in shopper shows before a grave step. A wrong proof is never a 401, which would sign the app out.
import type { PaymentProof } from '../../../core/contract/accounts';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { readShopper, type Shopper } from '../../modules/accounts';
import { passwordMatches } from '../../modules/accounts/passwords';
import { checkLimits, countUse } from '../../modules/limits';
import { findSignIn, type SignIn } from '../../modules/sign-ins/access-tokens';
import { requireDeviceSecret } from '../../modules/sign-ins/device-secrets';
import { Refusal } from '../../refusal';
import { withShopperLock } from '../shopper-lock';
import { WRONG_PASSWORDS } from './sign-in';

export type Caller = SignIn & { ip: string };

function passwordWrong(): Refusal {
  return new Refusal('password_wrong', 'The password is wrong');
}

/** Has its own budget, so that guesses on the sign-in screen never stop a signed-in shopper. */
async function requirePassword(ctx: Context, { userId, signInId }: SignIn, password: string): Promise<Shopper> {
  const { windowSeconds, oneCaller } = WRONG_PASSWORDS;
  const limits = [{ subject: userId, name: `wrong proofs ${signInId}`, max: oneCaller, windowSeconds }];
  const shopper = await readShopper(ctx.db, userId);
  const matches = await passwordMatches(password, shopper.passwordHash, {
    before: () => checkLimits(ctx.db, ctx, limits),
    onWrong: () => countUse(ctx.db, ctx, limits),
  });
  if (!matches) throw passwordWrong();
  return shopper;
}

/** Runs `work` under the shopper's lock, if the password is right and still is by then. */
export async function withPassword<Result>(
  ctx: Context,
  caller: Caller,
  password: string,
  work: (tx: Db, shopper: Shopper) => Promise<Result>,
): Promise<Result> {
  const checked = await requirePassword(ctx, caller, password);
  return withShopperLock(ctx, caller.userId, async (tx, shopper) => {
    if (!(await findSignIn(tx, caller.signInId))) throw new Refusal('not_signed_in', 'This sign-in has ended');
    if (shopper.passwordHash !== checked.passwordHash) throw passwordWrong();
    return work(tx, shopper);
  });
}

/** Refuses with `proof_refused`, `password_wrong` or `too_many_requests`. Call it outside a transaction. */
export async function requirePaymentProof(
  ctx: Context,
  { userId, signInId }: SignIn,
  proof: PaymentProof,
): Promise<void> {
  if ('password' in proof) await requirePassword(ctx, { userId, signInId }, proof.password);
  else await requireDeviceSecret(ctx.db, ctx, signInId, proof.deviceSecret, ['biometric', 'pin']);
}
