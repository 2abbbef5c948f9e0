import type { Profile, SignedIn } from '@core/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { callPublic, callSignedIn } from '@/api/client';
import { onConnectivityChange } from '@/api/connectivity';
import type { Refused } from '@/api/errors';
import { closeKeyring, openKeyring } from '@/api/tokens';
import { tagCrashReports } from '@/platform/crash-reports';
import { restartWhenStored } from '@/platform/other-windows';
import { hasSecureStore } from '@/platform/secure-store';
import { restoreCodeAttempts } from './code-attempts';
import { eraseSecrets, wipeDevice } from './device-storage';
import { dropOwedCookieSignOut, oweSignOut, sendOwedSignOut } from './owed-sign-out';
import { usePreferences } from './preferences';

/** "refused" means that the server ended the sign-in. */
type SignOutReason = 'signedOut' | 'refused' | 'deleted';

interface StoredSession {
  profile: Profile | null;
  /** The id of this device's biometric secret, when biometric unlock is on. */
  biometricSecretId: string | null;
  /** The device's biometrics changed while the sign-in was locked, so only the password opens the app. */
  needsPassword: boolean;
  /** A deletion got no answer. If the server now refuses this sign-in, it went through. */
  mayBeDeleted: boolean;
}

interface Session extends StoredSession {
  /** "locked" is a stored sign-in that waits for biometrics or the password. */
  status: 'restoring' | 'guest' | 'locked' | 'signedIn';
  /** Why the last sign-in ended, until Welcome is left. */
  endedBy: SignOutReason | null;
  /** A deletion is on its way. The order stream may hear of it first, or the app be killed before the reply. */
  isDeleting: boolean;
}

const STORAGE_KEY = 'session';
const NOBODY = {
  profile: null,
  biometricSecretId: null,
  needsPassword: false,
  mayBeDeleted: false,
  endedBy: null,
  isDeleting: false,
};

export const useSession = create<Session>(() => ({ status: 'restoring', ...NOBODY }));

/** The signed-in shopper, or null for a guest and while locked. */
export function useProfile(): Profile | null {
  return useSession((session) => (session.status === 'signedIn' ? session.profile : null));
}

function awaitsDeletion({ isDeleting, mayBeDeleted }: Session): boolean {
  return isDeleting || mayBeDeleted;
}

export async function amendSession(changes: Partial<Session>): Promise<void> {
  useSession.setState(changes);
  const session = useSession.getState();
  const { profile, biometricSecretId, needsPassword } = session;
  const stored: StoredSession = { profile, biometricSecretId, needsPassword, mayBeDeleted: awaitsDeletion(session) };
  if (profile) await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, ...stored }));
}

function onRefused({ details }: Refused): void {
  void endSession(details.deleted || awaitsDeletion(useSession.getState()) ? 'deleted' : 'refused');
}

/** Reads only the device, so that a start without a network is still signed in. */
export async function restoreSession(): Promise<void> {
  const [json] = await Promise.all([AsyncStorage.getItem(STORAGE_KEY), restoreCodeAttempts()]);
  if (json) {
    const stored = JSON.parse(json) as StoredSession;
    useSession.setState(stored);
    if (stored.biometricSecretId || stored.needsPassword) useSession.setState({ status: 'locked' });
    else await unlockSession();
  } else {
    useSession.setState({ status: 'guest' });
    // iOS keeps the keychain after an uninstall.
    await eraseSecrets();
  }
  void sendOwedSignOut();
}

export async function unlockSession(): Promise<void> {
  await openKeyring(useSession.getState().profile?.id, onRefused);
  useSession.setState({ status: 'signedIn' });
}

/** Device secrets belong to the sign-in that made them, so the password reopens a locked one that still works. */
async function reopenLockedSession({ profile, refreshToken }: SignedIn): Promise<boolean> {
  const locked = useSession.getState();
  if (locked.profile?.id !== profile.id || !locked.biometricSecretId) return false;
  await openKeyring(profile.id, closeKeyring);
  try {
    await callSignedIn('GET /profile');
    await callPublic('POST /auth/logout', { body: { refreshToken } });
  } catch {
    return false;
  }
  await unlockSession();
  return true;
}

/** Signs in with whichever request gives tokens. A guest's cart stays; what another shopper left behind goes. */
export async function beginSession(request: () => Promise<SignedIn>, { isNewAccount = false } = {}): Promise<Profile> {
  // In a browser, a sign-out that went out later would carry the new cookie.
  await sendOwedSignOut();
  const signedIn = await request();
  const { profile, ...tokens } = signedIn;
  if (await reopenLockedSession(signedIn)) return profile;

  const previous = useSession.getState().profile;
  if (previous) await oweSignOut();
  await (previous && previous.id !== profile.id ? wipeDevice() : eraseSecrets());
  await dropOwedCookieSignOut();
  await openKeyring(profile.id, onRefused, tokens);
  // A new account takes on this device's choices. An old one brings its own.
  usePreferences.setState({
    hasSeenWelcome: true,
    ...(!isNewAccount && { language: profile.language, theme: profile.theme }),
  });
  await amendSession({ ...NOBODY, status: 'signedIn', profile });
  void sendOwedSignOut();
  return profile;
}

/** Wipes the device at once, whether or not the server can be reached. */
export async function endSession(reason: SignOutReason): Promise<void> {
  closeKeyring();
  // Only the server can take its cookie out of a browser.
  if (reason === 'signedOut' || !hasSecureStore) await oweSignOut();
  useSession.setState({ ...NOBODY, status: 'guest', endedBy: reason });
  await wipeDevice();
  void sendOwedSignOut();
}

// A sign-out in another tab reaches this one through the server. A sign-in there must not be taken for this shopper's.
restartWhenStored(
  STORAGE_KEY,
  (json) => json !== null && (JSON.parse(json) as StoredSession).profile?.id !== useSession.getState().profile?.id,
);
useSession.subscribe(({ profile }) => tagCrashReports(profile?.id));
onConnectivityChange((online) => {
  if (online) void sendOwedSignOut();
});
