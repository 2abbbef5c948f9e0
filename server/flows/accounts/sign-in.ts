import type { Received } from '../../../core/contract';
import type { Profile } from '../../../core/contract/accounts';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findShopperByEmail, isDeleted, lockShopperByEmail, type Shopper } from '../../modules/accounts';
import { passwordMatches } from '../../modules/accounts/passwords';
import { checkLimits, countUse, isUsedUp, type Limit, resetLimit } from '../../modules/limits';
import { readRefreshToken, refreshSignIn, startSignIn, type TokenPair } from '../../modules/sign-ins';
import { Refusal } from '../../refusal';
import { profileOf } from './profile';

export type NewSignIn = TokenPair & { profile: Profile };

/** Wrong passwords allowed in one window. */
export const WRONG_PASSWORDS = {
  windowSeconds: 900,
  oneCaller: 10,
  oneIp: 100,
  oneEmail: 30,
  /** Once an account or an IP has had its share, each pair of them still gets these, so that others lock nobody out. */
  oneCallerAfterThat: 2,
  /** Far more than neighbours mistype. It stops one password from being tried on every account. */
  oneIpAtMost: 1000,
};

function wrongPasswords(subject: string, scope: string, max: number): Limit {
  return { subject, name: `wrong passwords ${scope}`, max, windowSeconds: WRONG_PASSWORDS.windowSeconds };
}

export async function signInAs(tx: Db, ctx: Context, shopper: Shopper, device = ''): Promise<NewSignIn> {
  return { ...(await startSignIn(tx, ctx, shopper.id, device)), profile: await profileOf(tx, shopper) };
}

/** A deleted account has no sign-ins left to look up, so a device sends its `userId` to learn of the deletion. */
export async function staySignedIn(ctx: Context, refreshToken: string, userId?: string): Promise<TokenPair> {
  try {
    return await refreshSignIn(ctx, refreshToken);
  } catch (error) {
    const deleted = userId && readRefreshToken(ctx, refreshToken) && (await isDeleted(ctx.db, userId));
    throw deleted ? new Refusal('not_signed_in', 'This account has been deleted', { deleted }) : error;
  }
}

export function forgiveWrongPasswords(tx: Db, ctx: Context, email: string, ip: string): Promise<void> {
  return resetLimit(tx, ctx, wrongPasswords(email, ip, WRONG_PASSWORDS.oneCaller));
}

export async function logIn(
  ctx: Context,
  { email, password, device }: Received<'POST /auth/login', 'body'>,
  ip: string,
): Promise<NewSignIn> {
  const { db } = ctx;
  const { oneCaller, oneIp, oneEmail, oneCallerAfterThat, oneIpAtMost } = WRONG_PASSWORDS;
  const forEmail = wrongPasswords(email, 'anywhere', oneEmail);
  const fromIp = wrongPasswords(ip, 'for anyone', oneIp);
  const known = await findShopperByEmail(db, email);
  const matches = await passwordMatches(password, known?.passwordHash, {
    async before() {
      const isUnderAttack = (await isUsedUp(db, ctx, forEmail)) || (await isUsedUp(db, ctx, fromIp));
      const tries = isUnderAttack ? oneCallerAfterThat : oneCaller;
      await checkLimits(db, ctx, [wrongPasswords(email, ip, tries), { ...fromIp, max: oneIpAtMost }]);
    },
    onWrong: () => countUse(db, ctx, [forEmail, wrongPasswords(email, ip, oneCaller), fromIp]),
  });
  const refusal = new Refusal('bad_credentials', 'The e-mail address or the password is wrong');
  if (!matches) throw refusal;

  return db.transaction(async (tx) => {
    const shopper = await lockShopperByEmail(tx, email);
    // A reset or a deletion may have come while the hash was being checked.
    if (!shopper || shopper.passwordHash !== known?.passwordHash) throw refusal;
    await forgiveWrongPasswords(tx, ctx, email, ip);
    return signInAs(tx, ctx, shopper, device);
  });
}
