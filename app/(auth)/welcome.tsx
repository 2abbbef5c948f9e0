import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '@/components/BrandMark';
import { Screen } from '@/components/Screen';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header="none" title={t('common.appName')} testID="welcome-screen">
      <BrandMark />
    </Screen>
  );
}
