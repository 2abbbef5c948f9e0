import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageChoices } from '@/domains/identity/LanguageChoices';
import { Screen } from '@/components/layout/Screen';

export default function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('auth.language')} testID="language-screen">
      <LanguageChoices />
    </Screen>
  );
}
