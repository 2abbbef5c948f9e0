import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/BackButton';
import { PinSetup } from '@/domains/identity/PinSetup';
import { hasSecureStore } from '@/platform/secure-store';
import { showToast } from '@/state/toast';

export function PinChange(): ReactElement {
  const { t } = useTranslation();
  if (!hasSecureStore) return <Redirect href="/account" />;
  return (
    <PinSetup
      onSet={() => {
        showToast(t('auth.proof.pinSaved'));
        goBack('/account');
      }}
    />
  );
}
