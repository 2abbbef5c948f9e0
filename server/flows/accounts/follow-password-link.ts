import type { Language } from '../../../core/rules/languages';
import type { Context } from '../../context';
import { createShopper, findShopperByEmail, readShopper } from '../../modules/accounts';
import { hashNewPassword } from '../../modules/accounts/passwords';
import { codeExpired } from '../../modules/codes';
import { findPassHolder, issuePass } from '../../modules/codes/passes';
import { sendMail } from '../../modules/mail';
import { hashReplacement, resetPassword } from './change-password';
import { findOpenLink, type OpenLink, partsOfLink } from './mailed-links';
import { redeemCode } from './one-time-codes';

const purpose = 'passwordLink';

export async function readPasswordLink(ctx: Context, link: string): Promise<OpenLink | 'used' | 'expired'> {
  const open = await findOpenLink(ctx, purpose, link);
  const signedUpSince = open && !open.attempt.userId && (await findShopperByEmail(ctx.db, open.attempt.email));
  if (open && !signedUpSince) return open;
  return (await findPassHolder(ctx.db, ctx, purpose, partsOfLink(link).secret)) ? 'used' : 'expired';
}

/** Resets the password, or makes the account. Nothing is taken from the request that caused the link. */
export async function followPasswordLink(
  ctx: Context,
  { attempt: { id: attemptId, userId, email }, secret }: OpenLink,
  { password, ...details }: { name: string; password: string; language: Language },
  ip: string,
): Promise<void> {
  const passwordHash = await (userId ? hashReplacement(ctx, userId, password) : hashNewPassword(password));
  await redeemCode(ctx, { purpose, attemptId, code: secret, ip }, async (tx) => {
    const shopper = userId
      ? await readShopper(tx, userId)
      : await createShopper(tx, { ...details, email, passwordHash, createdAt: ctx.clock.now() });
    if (!shopper) throw codeExpired();
    if (userId) await resetPassword(tx, ctx, shopper, passwordHash, ip);
    // This pass opens nothing. It lets the page tell a link that has just been used from one that has expired.
    await issuePass(tx, ctx, purpose, shopper.id, secret);
  });
  ctx.jobs.wake(sendMail.name);
}
