import { useEffect } from 'react';
import { i18n, showLanguage } from '@/i18n';
import { applyShellLanguage, applyShellTheme } from '@/platform/shell';
import { usePreferences } from '@/state/preferences';
import { showToast } from '@/state/toast';
import { useDirection, useLanguage } from '@/i18n/use-language';
import { useTheme } from '@/components/layout/use-theme';

const RETRY_EVERY_MS = 3000;

/** Carries the chosen language and theme to i18next and to the system around the app. */
export function useAppliedPreferences(): void {
  const chosenLanguage = usePreferences((preferences) => preferences.language);
  const followsSystem = usePreferences((preferences) => preferences.theme === 'system');
  const language = useLanguage();
  const direction = useDirection();
  const theme = useTheme();

  // The web build fetches a language, which can fail.
  useEffect(() => {
    const show = (): Promise<void> => showLanguage(chosenLanguage);
    show().catch(() => showToast(i18n.t('common.languageFailed'), 'caution'));
    if (chosenLanguage === language) return;
    const timer = setInterval(() => show().catch(() => {}), RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [chosenLanguage, language]);

  useEffect(() => applyShellLanguage(language, direction), [language, direction]);
  useEffect(() => applyShellTheme(theme, followsSystem), [theme, followsSystem]);
}
