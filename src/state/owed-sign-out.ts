import AsyncStorage from '@react-native-async-storage/async-storage';
import { callPublic } from '@/api/client';
import { eraseSecret, hasSecureStore, readSecret, writeSecret } from '@/platform/secure-store';
import { SIGN_OUT_OWED } from './device-storage';

let sending: Promise<void> | undefined;

/** Sets aside what the server needs to end this sign-in, so that the device can be wiped without waiting for it. */
export async function oweSignOut(): Promise<void> {
  const refreshToken = await readSecret('refresh-token');
  if (refreshToken) await writeSecret('ended-refresh-token', refreshToken);
  await AsyncStorage.setItem(SIGN_OUT_OWED, 'yes');
}

async function sendIfOwed(): Promise<void> {
  if (!(await AsyncStorage.getItem(SIGN_OUT_OWED))) return;
  const refreshToken = (await readSecret('ended-refresh-token')) ?? undefined;
  await callPublic('POST /auth/logout', { body: { refreshToken } });
  await Promise.all([AsyncStorage.removeItem(SIGN_OUT_OWED), eraseSecret('ended-refresh-token')]);
}

/** Never fails: what could not be sent stays owed, and goes out when the server is next reached. */
export function sendOwedSignOut(): Promise<void> {
  sending ??= sendIfOwed()
    .catch(() => undefined)
    .finally(() => (sending = undefined));
  return sending;
}

/** In a browser a new sign-in replaces the cookie, and the owed sign-out would end the new one. */
export async function dropOwedCookieSignOut(): Promise<void> {
  if (!hasSecureStore) await AsyncStorage.removeItem(SIGN_OUT_OWED);
}
