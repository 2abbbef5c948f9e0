import type { Tokens } from '@core/contract/accounts';
import { jwtDecode } from 'jwt-decode';
import { readSecret, writeSecret } from '@/platform/secure-store';
import { isRefusal, Refused } from './errors';
import { send } from './send';

const REFRESH_EARLY_MS = 30_000;

/** Replaced whole at every sign-in and sign-out, so that a late reply can never touch the next shopper's tokens. */
interface Keyring {
  access?: { token: string; refreshAt: number };
  refreshing?: Promise<string>;
  userId: string | undefined;
  onRefused: (refusal: Refused) => void;
}

let keyring: Keyring | null = null;

function notSignedIn(): Refused {
  return new Refused({ code: 'not_signed_in', message: 'Nobody is signed in' });
}

async function keep(owner: Keyring, { accessToken, refreshToken }: Tokens): Promise<string> {
  if (owner !== keyring) throw notSignedIn();
  if (refreshToken) await writeSecret('refresh-token', refreshToken);
  // Timed from the token's lifetime, not its expiry date, since the device's clock may be wrong.
  const { exp = 0, iat = 0 } = jwtDecode(accessToken);
  owner.access = { token: accessToken, refreshAt: Date.now() + (exp - iat) * 1000 - REFRESH_EARLY_MS };
  return accessToken;
}

async function refresh(owner: Keyring): Promise<string> {
  try {
    const refreshToken = (await readSecret('refresh-token')) ?? undefined;
    return await keep(
      owner,
      (await send('POST /auth/refresh', { body: { refreshToken, userId: owner.userId } })) as Tokens,
    );
  } finally {
    owner.refreshing = undefined;
  }
}

/** Starts using new tokens or, without any, the stored sign-in. `onRefused` runs if the server ends that sign-in. */
export async function openKeyring(
  userId: string | undefined,
  onRefused: Keyring['onRefused'],
  tokens?: Tokens,
): Promise<void> {
  keyring = { userId, onRefused };
  if (tokens) await keep(keyring, tokens);
}

export function hasKeyring(): boolean {
  return keyring !== null;
}

/** It may have expired. */
export function heldAccessToken(): string | undefined {
  return keyring?.access?.token;
}

export function closeKeyring(): void {
  keyring = null;
}

function freshToken(owner: Keyring, rejected?: string): string | Promise<string> {
  const { access } = owner;
  if (access && access.token !== rejected && Date.now() < access.refreshAt) return access.token;
  owner.refreshing ??= refresh(owner);
  return owner.refreshing;
}

/** Runs a request with a fresh access token. A 401 gets one refresh; a 401 that survives it ends the sign-in. */
export async function withAccessToken<Result>(request: (accessToken: string) => Promise<Result>): Promise<Result> {
  const owner = keyring;
  if (!owner) throw notSignedIn();
  try {
    const token = await freshToken(owner);
    return await request(token).catch(async (error: unknown) => {
      if (!isRefusal(error, 'not_signed_in') || owner !== keyring) throw error;
      return request(await freshToken(owner, token));
    });
  } catch (error) {
    if (isRefusal(error, 'not_signed_in') && owner === keyring) owner.onRefused(error);
    throw error;
  }
}
