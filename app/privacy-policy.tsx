import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyPolicy } from '@/features/support/PrivacyPolicy';
import { Screen } from '@/components/layout/Screen';

export default function PrivacyPolicyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('support.privacyPolicy')} testID="privacy-screen">
      <PrivacyPolicy />
    </Screen>
  );
}
