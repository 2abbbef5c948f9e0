import type { ReactElement, ReactNode } from 'react';
import { LanguageContext } from '@/i18n/use-language';
import { ThemeContext } from '@/components/layout/use-theme';
import { useShownLanguage } from '@/i18n';
import { useSystemIsDark } from '@/platform/system-scheme';
import { usePreferences } from '@/state/preferences';
import { themes } from '@/theme';

/** Provides theme and language through context. Nearly every view reads them, and a subscription each would cost more. */
export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useSystemIsDark() ? 'dark' : 'light';
  const language = useShownLanguage((shown) => shown.language);
  return (
    <ThemeContext value={themes[choice === 'system' ? system : choice]}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </ThemeContext>
  );
}
