import { createHmac, webcrypto } from 'node:crypto';
import { errors, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { Lru } from 'toad-cache';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import { batchedRead } from '../../db/batched-read';
import { isAmong, perDatabase } from '../../db/prepared';
import { signIns } from './schema';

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

const liveSignIns = perDatabase((db) =>
  db
    .select({ userId: signIns.userId, signInId: signIns.id })
    .from(signIns)
    .where(isAmong(signIns.id, 'ids'))
    .prepare('live_sign_ins'),
);

/** Null once it has ended. */
export const findSignIn = batchedRead<string, SignIn | null>(async (db, ids) => {
  const live = new Map((await liveSignIns(db).execute({ ids })).map((signIn) => [signIn.signInId, signIn]));
  return ids.map((id) => live.get(id) ?? null);
});

/** A token comes with every request for ten minutes, and its signature needs checking only once. */
const genuineTokens = new Lru<{ secret: string; claims: JWTPayload }>(10_000);

/** Null for a forged or expired token. It does not ask the database whether the sign-in has ended. */
export async function readClaims(
  { clock, deployment: { secret } }: Context,
  token: string,
): Promise<JWTPayload | null> {
  const now = clock.now();
  const known = genuineTokens.get(token);
  if (known?.secret === secret && now.getTime() < known.claims.exp! * 1000) return known.claims;
  try {
    const { payload } = await jwtVerify(token, await signingKey(secret), { algorithms: ['HS256'], currentDate: now });
    genuineTokens.set(token, { secret, claims: payload });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** The sign-in behind a token, or null if the token is forged or expired or the sign-in has ended. */
export async function checkAccessToken(ctx: Context, token: string): Promise<SignIn | null> {
  const claims = await readClaims(ctx, token);
  return claims && findSignIn(ctx.db, claims.sid as string);
}
