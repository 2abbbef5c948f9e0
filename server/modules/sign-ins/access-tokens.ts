import { createHmac, webcrypto } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { errors, jwtVerify, SignJWT } from 'jose';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import { perDatabase } from '../../db/prepared';
import { signIns } from '../../db/schema';

export interface SignIn {
  userId: string;
  signInId: string;
}

const LIFETIME_SECONDS = 600;
const signingKeys = new Map<string, Promise<webcrypto.CryptoKey>>();

function signingKey(secret: string): Promise<webcrypto.CryptoKey> {
  const key =
    signingKeys.get(secret) ??
    webcrypto.subtle.importKey(
      'raw',
      createHmac('sha256', secret).update('access-token').digest(),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  signingKeys.set(secret, key);
  return key;
}

export async function issueAccessToken(ctx: Context, { userId, signInId }: SignIn): Promise<string> {
  const now = ctx.clock.now();
  return new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(secondsAfter(now, LIFETIME_SECONDS))
    .sign(await signingKey(ctx.deployment.secret));
}

const liveSignIn = perDatabase((db) =>
  db
    .select({ userId: signIns.userId, signInId: signIns.id })
    .from(signIns)
    .where(eq(signIns.id, sql.placeholder('id')))
    .prepare('live_sign_in'),
);

/** The sign-in behind a token, or null if the token is forged or expired or the sign-in has ended. */
export async function checkAccessToken(ctx: Context, token: string): Promise<SignIn | null> {
  try {
    const key = await signingKey(ctx.deployment.secret);
    const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: ctx.clock.now() });
    const [signIn] = await liveSignIn(ctx.db).execute({ id: payload.sid });
    return signIn ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
