import type { Received } from '../../../core/contract';
import type { Attempt, Profile } from '../../../core/contract/accounts';
import type { Context } from '../../context';
import { moveToEmail, readShopper } from '../../modules/accounts';
import { codeExpired, eraseCodes } from '../../modules/codes';
import { queueMail, sendMail } from '../../modules/mail';
import { invalid } from '../../refusal';
import { issueCode, redeemCode } from './one-time-codes';
import { profileOf } from './profile';
import { type Caller, withPassword } from './proofs';

export async function startEmailChange(
  ctx: Context,
  caller: Caller,
  { email, password, requestKey }: Received<'POST /account/email', 'body'>,
): Promise<Attempt> {
  const attempt = await withPassword(ctx, caller, password, (tx, shopper) => {
    if (email === shopper.email)
      throw invalid({ email: 'email_unchanged' }, 'This is already the address of the account');
    return issueCode(
      tx,
      ctx,
      { purpose: 'emailChange', email, userId: shopper.id, language: shopper.language, requestKey },
      caller.ip,
    );
  });
  ctx.jobs.wake(sendMail.name);
  return attempt;
}

export async function finishEmailChange(
  ctx: Context,
  { userId, ip }: Caller,
  proof: Received<'POST /account/email/verify', 'body'>,
): Promise<Profile> {
  const profile = await redeemCode(ctx, { purpose: 'emailChange', ...proof, userId, ip }, async (tx, { email }) => {
    const { email: oldEmail, name, language } = await readShopper(tx, userId);
    const shopper = await moveToEmail(tx, userId, email);
    if (!shopper) throw codeExpired();
    // Codes that went to the old address must no longer open the account.
    await eraseCodes(tx, userId, oldEmail);
    await queueMail(tx, ctx, { kind: 'emailChanged', to: oldEmail, name, language });
    return profileOf(tx, shopper);
  });
  ctx.jobs.wake(sendMail.name);
  return profile;
}
