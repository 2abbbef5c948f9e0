import { LANGUAGE_NAMES, LANGUAGES } from '@core/rules/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setLanguage, usePreferences } from '@/state/preferences';
import { ChoiceRow } from '@/components/lists/ChoiceRow';
import { RowGroup } from '@/components/lists/RowGroup';

/** Every language by its own name. Choosing one changes the app at once. */
export function LanguageChoices({ onChosen }: { onChosen?: () => void }): ReactElement {
  const { t } = useTranslation();
  const chosen = usePreferences((preferences) => preferences.language);
  return (
    <RowGroup choiceLabel={t('auth.language')}>
      {LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          label={LANGUAGE_NAMES[language]}
          selected={language === chosen}
          onPress={() => {
            setLanguage(language);
            onChosen?.();
          }}
          testID={`language-${language}`}
        />
      ))}
    </RowGroup>
  );
}
