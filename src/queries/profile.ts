import type { Attempt, Profile } from '@core/contract/accounts';
import type { RequestOf } from '@core/contract';
import { useQuery } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { sendOnce } from '@/api/send-once';
import { usePreferences } from '@/state/preferences';
import { amendSession, useSession } from '@/state/session';
import { queryClient } from './client';
import { shopperKey, useShopperScope } from './shopper-scope';

type ProfileChanges = RequestOf<'PATCH /profile'>['body'];

/** Keeps the server's profile. A language or theme chosen on another device is taken on, unless one chosen here is newer. */
async function remember(profile: Profile, justSent: ProfileChanges = {}): Promise<void> {
  const known = useSession.getState().profile;
  if (known?.id !== profile.id) return;
  const here = usePreferences.getState();
  const follows = (key: 'language' | 'theme'): boolean => here[key] === known[key] && !(key in justSent);
  usePreferences.setState({
    ...(follows('language') && { language: profile.language }),
    ...(follows('theme') && { theme: profile.theme }),
  });
  await amendSession({ profile, mayBeDeleted: false });
}

/** Keeps `useProfile()` fresh. A request that is overtaken by a change is dropped. */
export function useProfileRefresh(): void {
  useQuery({
    ...useShopperScope('profile'),
    async queryFn({ signal }) {
      const profile = await callSignedIn('GET /profile');
      if (!signal.aborted) await remember(profile);
      return null;
    },
    refetchOnReconnect: 'always',
  });
}

export function refreshProfile(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: shopperKey('profile') });
}

async function rememberChange(profile: Profile, justSent?: ProfileChanges): Promise<void> {
  await queryClient.cancelQueries({ queryKey: shopperKey('profile') });
  await remember(profile, justSent);
}

export async function changeProfile(body: ProfileChanges): Promise<void> {
  await rememberChange(await callSignedIn('PATCH /profile', { body }), body);
}

export function requestNewEmail(body: RequestOf<'POST /account/email'>['body']): Promise<Attempt> {
  return callSignedIn('POST /account/email', { body });
}

export async function confirmNewEmail(body: { attemptId: string; code: string }, email?: string): Promise<void> {
  const findChanged = (): Promise<Profile | undefined> =>
    callSignedIn('GET /profile').then((profile) => (profile.email === email ? profile : undefined));
  await rememberChange(
    await sendOnce('email', () => callSignedIn('POST /account/email/verify', { body }), findChanged),
  );
}

export async function changePassword({
  currentPassword,
  password,
}: RequestOf<'POST /account/password'>['body']): Promise<void> {
  const changeFrom = (old: string): Promise<boolean> =>
    callSignedIn('POST /account/password', { body: { currentPassword: old, password } }).then(() => true);
  // Changing the new password to itself is always refused. The reason shows whether it is already in place.
  const findChanged = (): Promise<boolean | undefined> =>
    changeFrom(password).catch((error: unknown) => {
      if (!isRefusal(error, 'password_wrong', 'invalid')) throw error;
      const isInPlace = error.details.fields?.password === 'password_unchanged';
      return (isInPlace && password !== currentPassword) || undefined;
    });
  await sendOnce('password', () => changeFrom(currentPassword), findChanged);
}
