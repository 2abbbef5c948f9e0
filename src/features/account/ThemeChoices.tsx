import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/lists/ChoiceRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { setTheme, usePreferences } from '@/state/preferences';

const THEMES = [
  { theme: 'system', icon: 'phone-portrait-outline' },
  { theme: 'light', icon: 'sunny-outline' },
  { theme: 'dark', icon: 'moon-outline' },
] as const;

export function ThemeChoices(): ReactElement {
  const { t } = useTranslation();
  const chosen = usePreferences((preferences) => preferences.theme);
  return (
    <RowGroup choiceLabel={t('account.theme.title')}>
      {THEMES.map(({ theme, icon }) => (
        <ChoiceRow
          key={theme}
          icon={icon}
          label={t(`account.theme.${theme}`)}
          selected={theme === chosen}
          onPress={() => setTheme(theme)}
          testID={`theme-${theme}`}
        />
      ))}
    </RowGroup>
  );
}
