import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/api/connectivity';
import { changeProfile, useProfileRefresh } from '@/queries/profile';
import { usePreferences } from '@/state/preferences';
import { useProfile } from '@/state/session';

/** Keeps the profile fresh, and sends it a language or theme that was chosen here, as soon as the server is reached. */
export function useProfileSync(): void {
  useProfileRefresh();
  const profile = useProfile();
  const language = usePreferences((preferences) => preferences.language);
  const theme = usePreferences((preferences) => preferences.theme);
  const online = useOnline();
  // One scope sends quick changes in the order they were made.
  const { mutate } = useMutation({ mutationFn: changeProfile, scope: { id: 'preferences' } });
  const newLanguage = profile && profile.language !== language ? language : undefined;
  const newTheme = profile && profile.theme !== theme ? theme : undefined;

  useEffect(() => {
    if (online && newLanguage) mutate({ language: newLanguage });
  }, [online, newLanguage, mutate]);
  useEffect(() => {
    if (online && newTheme) mutate({ theme: newTheme });
  }, [online, newTheme, mutate]);
}
