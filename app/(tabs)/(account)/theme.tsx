import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeChoices } from '@/features/account/ThemeChoices';
import { Screen } from '@/components/layout/Screen';

export default function ThemeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.theme.title')} testID="theme-screen">
      <ThemeChoices />
    </Screen>
  );
}
