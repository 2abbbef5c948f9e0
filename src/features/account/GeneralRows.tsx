import { LANGUAGE_NAMES } from '@core/rules/languages';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { AvoidedAllergensSheet } from '@/domains/catalogue/AvoidedAllergensSheet';
import { joinFacts } from '@/domains/formats/join-facts';
import { useAvoidedAllergens } from '@/state/avoided-allergens';
import { useServerConfig } from '@/queries/config';
import { usePreferences } from '@/state/preferences';
import { useProfile } from '@/state/session';
import { ProgressMailRow } from './ProgressMailRow';

/** The groups that a guest has too. */
export function GeneralRows(): ReactElement {
  const { t } = useTranslation();
  const { language, theme } = usePreferences();
  const signedIn = useProfile() !== null;
  const avoided = useAvoidedAllergens();
  const [choosingAllergens, setChoosingAllergens] = useState(false);
  const { documents = [] } = useServerConfig();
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
        <Row
          icon="warning-outline"
          label={t('product.avoid.title')}
          detail={joinFacts(...avoided.map((allergen) => t(`product.allergen.${allergen}`)))}
          onPress={() => setChoosingAllergens(true)}
          testID="account-allergens"
        />
        {signedIn && <ProgressMailRow />}
      </RowGroup>
      {choosingAllergens && <AvoidedAllergensSheet onClose={() => setChoosingAllergens(false)} />}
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
        {documents.map((name) => (
          <Row
            key={name}
            icon="document-text-outline"
            label={t(`account.documents.${name}`)}
            onPress={() => router.push(`/document/${name}`)}
            testID={`account-${name}`}
          />
        ))}
      </RowGroup>
    </>
  );
}
