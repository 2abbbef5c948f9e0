import { useEffect } from 'react';
import { useOnline } from '@/api/connectivity';
import { useAction } from '@/components/feedback/use-action';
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
  const { run: save } = useAction(changeProfile, { quiet: true });
  const newLanguage = profile && profile.language !== language ? language : undefined;
  const newTheme = profile && profile.theme !== theme ? theme : undefined;

  useEffect(() => {
    if (online && newLanguage) save({ language: newLanguage });
  }, [online, newLanguage, save]);
  useEffect(() => {
    if (online && newTheme) save({ theme: newTheme });
  }, [online, newTheme, save]);
}
