import { LANGUAGE_NAMES } from '@core/rules/languages';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { usePreferences } from '@/state/preferences';

/** The rows that a guest has too. */
export function GeneralRows(): ReactElement {
  const { t } = useTranslation();
  const { language, theme } = usePreferences();
  return (
    <>
      <RowGroup heading={t('account.groups.preferences')}>
        <Row
          icon="language"
          label={t('auth.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => router.push('/language')}
          testID="account-language"
        />
        <Row
          icon="contrast-outline"
          label={t('account.theme.title')}
          value={t(`account.theme.${theme}`)}
          onPress={() => router.push('/theme')}
          testID="account-theme"
        />
      </RowGroup>
      <RowGroup heading={t('account.groups.help')}>
        <Row
          icon="help-buoy-outline"
          label={t('support.title')}
          onPress={() => router.push('/support')}
          testID="account-support"
        />
        <Row
          icon="shield-checkmark-outline"
          label={t('support.privacyPolicy')}
          onPress={() => router.push('/privacy-policy')}
          testID="account-privacy"
        />
      </RowGroup>
    </>
  );
}
