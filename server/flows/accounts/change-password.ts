import type { Received } from '../../../core/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findShopper, type Shopper, updateShopper } from '../../modules/accounts';
import { hashNewPassword, passwordMatches } from '../../modules/accounts/passwords';
import { voidCodes } from '../../modules/codes';
import { passHolder } from '../../modules/codes/passes';
import { queueMail, sendMail } from '../../modules/mail';
import { endAllSignIns, endOtherSignIns } from '../../modules/sign-ins';
import { revokeAllDeviceSecrets } from '../../modules/sign-ins/device-secrets';
import { invalid } from '../../refusal';
import { lockPassHolder } from './passes';
import { type Caller, withPassword } from './proofs';
import { forgiveWrongPasswords, type NewSignIn, signInAs } from './sign-in';

async function replacePassword(
  tx: Db,
  ctx: Context,
  { id, email, name, language }: Shopper,
  passwordHash: string,
): Promise<void> {
  await updateShopper(tx, id, { passwordHash });
  await revokeAllDeviceSecrets(tx, id);
  await voidCodes(tx, id);
  await queueMail(tx, ctx, { kind: 'passwordChanged', to: email, name, language });
}

export async function changePassword(
  ctx: Context,
  caller: Caller,
  { currentPassword, password }: Received<'POST /account/password', 'body'>,
): Promise<void> {
  const passwordHash = await hashNewPassword(password);
  await withPassword(ctx, caller, currentPassword, async (tx, shopper) => {
    // Checked only once the password has proved right: the app relies on that to settle a lost reply.
    if (password === currentPassword) throw invalid({ password: 'password_unchanged' });
    await endOtherSignIns(tx, caller);
    await replacePassword(tx, ctx, shopper, passwordHash);
  });
  ctx.jobs.wake(sendMail.name);
}

/** For a shopper who has proved their e-mail address instead of their password. The caller holds their lock. */
export async function resetPassword(
  tx: Db,
  ctx: Context,
  shopper: Shopper,
  passwordHash: string,
  ip: string,
): Promise<void> {
  await endAllSignIns(tx, shopper.id);
  await replacePassword(tx, ctx, shopper, passwordHash);
  await forgiveWrongPasswords(tx, ctx, shopper.email, ip);
}

/** Refuses the password that the shopper already has. Hashing is slow, so call it outside a transaction. */
export async function hashReplacement({ db }: Context, userId: string, password: string): Promise<string> {
  const shopper = await findShopper(db, userId);
  if (await passwordMatches(password, shopper?.passwordHash)) throw invalid({ password: 'password_unchanged' });
  return hashNewPassword(password);
}

export async function completeReset(
  ctx: Context,
  { resetToken, password, device }: Received<'POST /auth/reset/complete', 'body'>,
  ip: string,
): Promise<NewSignIn> {
  const passwordHash = await hashReplacement(ctx, await passHolder(ctx.db, ctx, 'reset', resetToken), password);
  const signIn = await ctx.db.transaction(async (tx) => {
    const shopper = await lockPassHolder(tx, ctx, 'reset', resetToken);
    await resetPassword(tx, ctx, shopper, passwordHash, ip);
    return signInAs(tx, ctx, shopper, device);
  });
  ctx.jobs.wake(sendMail.name);
  return signIn;
}
