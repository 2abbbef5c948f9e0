import type { Received } from '../../../core/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { type Shopper, updateShopper } from '../../modules/accounts';
import { hashNewPassword } from '../../modules/accounts/passwords';
import { voidCodes } from '../../modules/codes';
import { queueMail, sendMail } from '../../modules/mail';
import { endAllSignIns, endOtherSignIns } from '../../modules/sign-ins';
import { revokeAllDeviceSecrets } from '../../modules/sign-ins/device-secrets';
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
    await endOtherSignIns(tx, caller);
    await replacePassword(tx, ctx, shopper, passwordHash);
  });
  ctx.jobs.wake(sendMail.name);
}

export async function completeReset(
  ctx: Context,
  { resetToken, password }: Received<'POST /auth/reset/complete', 'body'>,
  ip: string,
): Promise<NewSignIn> {
  const passwordHash = await hashNewPassword(password);
  const signIn = await ctx.db.transaction(async (tx) => {
    const shopper = await lockPassHolder(tx, ctx, 'reset', resetToken);
    await endAllSignIns(tx, shopper.id);
    await replacePassword(tx, ctx, shopper, passwordHash);
    await forgiveWrongPasswords(tx, ctx, shopper.email, ip);
    return signInAs(tx, ctx, shopper);
  });
  ctx.jobs.wake(sendMail.name);
  return signIn;
}
