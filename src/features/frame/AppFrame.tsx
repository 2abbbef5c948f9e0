import { DefaultTheme, LocaleProvider, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useDirection, useLanguage } from '@/i18n/use-language';
import { useTheme } from '@/components/layout/use-theme';
import { DialogHost } from '@/components/feedback/DialogHost';
import { Directed } from '@/components/layout/Directed';
import { ToastHost } from '@/components/feedback/ToastHost';
import { i18n, showLanguage } from '@/i18n';
import { applyShellLanguage, applyShellTheme } from '@/platform/shell';
import { usePreferences } from '@/state/preferences';
import { showToast } from '@/state/toast';

const RETRY_EVERY_MS = 3000;

/** Carries the chosen language and theme to i18next and to the system around the app. */
function useAppliedPreferences(): void {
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

/** Gives all screens their theme and direction, and holds toasts and dialogs above them. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { scheme, colors } = useTheme();
  const direction = useDirection();
  const dark = scheme === 'dark';
  useAppliedPreferences();
  useEffect(() => SplashScreen.hide(), []);
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <LocaleProvider direction={direction}>
        <Directed direction={direction} style={{ flex: 1, backgroundColor: colors.page }}>
          <StatusBar style={dark ? 'light' : 'dark'} />
          {children}
          <ToastHost />
          <DialogHost />
        </Directed>
      </LocaleProvider>
    </ThemeProvider>
  );
}
