import { useEffect } from 'react';
import { useOnline } from '@/api/connectivity';
import { i18n, showLanguage } from '@/i18n';
import { applyShellLanguage, applyShellTheme } from '@/platform/shell';
import { usePreferences } from '@/state/preferences';
import { showToast } from '@/state/toast';
import { useDirection, useLanguage } from './use-language';
import { useTheme } from './use-theme';

/** Carries the chosen language and theme to i18next and to the system around the app. */
export function useAppliedPreferences(): void {
  const chosenLanguage = usePreferences((preferences) => preferences.language);
  const followsSystem = usePreferences((preferences) => preferences.theme === 'system');
  const language = useLanguage();
  const direction = useDirection();
  const theme = useTheme();
  const online = useOnline();

  // The web build fetches a language, so it tries again when the connection changes.
  useEffect(() => {
    showLanguage(chosenLanguage).catch(() => showToast(i18n.t('common.languageFailed'), 'caution'));
  }, [chosenLanguage, online]);

  useEffect(() => applyShellLanguage(language, direction), [language, direction]);
  useEffect(() => applyShellTheme(theme, followsSystem), [theme, followsSystem]);
}
