import type { Profile, SignedIn } from '@core/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { onConnectivityChange } from '@/api/connectivity';
import { closeKeyring, openKeyring } from '@/api/tokens';
import { eraseSecrets, wipeDevice } from './device-storage';
import { dropOwedCookieSignOut, oweSignOut, sendOwedSignOut } from './owed-sign-out';

/** "refused" means that the server ended the sign-in. */
export type SignOutReason = 'signedOut' | 'refused' | 'deleted';

interface StoredSession {
  profile: Profile;
  /** The id of this device's biometric secret, when biometric unlock is on. */
  biometricSecretId: string | null;
}

interface Session {
  /** "locked" is a stored sign-in that waits for biometrics or the password. */
  status: 'restoring' | 'guest' | 'locked' | 'signedIn';
  profile: Profile | null;
  biometricSecretId: string | null;
  /** Why the last sign-in ended, until somebody signs in again. */
  endedBy: SignOutReason | null;
}

const STORAGE_KEY = 'session';
const NOBODY = { profile: null, biometricSecretId: null, endedBy: null };

export const useSession = create<Session>(() => ({ status: 'restoring', ...NOBODY }));

/** The signed-in shopper, or null for a guest and while locked. */
export function useProfile(): Profile | null {
  return useSession((session) => (session.status === 'signedIn' ? session.profile : null));
}

async function store(changes: Partial<Session>): Promise<void> {
  useSession.setState(changes);
  const { profile, biometricSecretId } = useSession.getState();
  if (profile) await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, profile, biometricSecretId }));
}

function onRefused(): void {
  void endSession('refused');
}

/** Reads only the device, so that a start without a network is still signed in. */
export async function restoreSession(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json) {
    const { profile, biometricSecretId } = JSON.parse(json) as StoredSession;
    useSession.setState({ profile, biometricSecretId, ...(biometricSecretId && { status: 'locked' }) });
    if (!biometricSecretId) await unlockSession();
  } else {
    // iOS keeps the keychain after an uninstall.
    await eraseSecrets();
    useSession.setState({ status: 'guest' });
  }
  void sendOwedSignOut();
}

export async function unlockSession(): Promise<void> {
  await openKeyring(onRefused);
  useSession.setState({ status: 'signedIn' });
}

/** Takes a new sign-in. A guest's cart stays; what another shopper left behind goes. */
export async function beginSession({ profile, ...tokens }: SignedIn): Promise<void> {
  const previous = useSession.getState().profile;
  if (previous) await oweSignOut();
  if (previous && previous.id !== profile.id) await wipeDevice();
  // Device secrets belong to the sign-in that made them.
  else await eraseSecrets();
  await dropOwedCookieSignOut();
  await openKeyring(onRefused, tokens);
  await store({ ...NOBODY, status: 'signedIn', profile });
  void sendOwedSignOut();
}

/** Wipes the device at once, whether or not the server can be reached. */
export async function endSession(reason: SignOutReason): Promise<void> {
  closeKeyring();
  if (reason === 'signedOut') await oweSignOut();
  useSession.setState({ ...NOBODY, status: 'guest', endedBy: reason });
  await wipeDevice();
  void sendOwedSignOut();
}

export async function rememberProfile(profile: Profile): Promise<void> {
  if (useSession.getState().profile?.id === profile.id) await store({ profile });
}

export function rememberBiometricSecret(biometricSecretId: string | null): Promise<void> {
  return store({ biometricSecretId });
}

onConnectivityChange((online) => {
  if (online) void sendOwedSignOut();
});
